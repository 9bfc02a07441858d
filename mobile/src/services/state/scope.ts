import type { UnknownAction } from '@reduxjs/toolkit';
import { type Account, refuse } from '@workforce/domain';
import type { AppStore } from './currentStore';
import type { RootState } from './rootState';

/**
 * One stretch of being signed in. Work that awaits anything holds on to the scope that it began in,
 * so it can neither use the next account's token nor put a late result into its state.
 */
export interface AccountScope {
  readonly token: string;
  /** Aborted when the scope ends. */
  readonly signal: AbortSignal;
  account(): Account;
  getState(): RootState;
  /** Does nothing once the scope has ended. */
  put(action: UnknownAction): void;
  /** Reports that the server no longer accepts the token. */
  expire(): void;
}

let open: { scope: AccountScope; ending: AbortController } | null = null;

export function beginScope(
  store: AppStore,
  account: Account,
  token: string,
  onExpired: () => void,
): AccountScope {
  endScope();
  const ending = new AbortController();
  const { signal } = ending;
  const scope: AccountScope = {
    token,
    signal,
    account: () => (signal.aborted ? account : (store.getState().session.account ?? account)),
    getState: store.getState,
    put(action: UnknownAction): void {
      if (!signal.aborted) {
        store.dispatch(action);
      }
    },
    expire(): void {
      if (!signal.aborted) {
        onExpired();
      }
    },
  };
  open = { scope, ending };
  return scope;
}

export function endScope(): void {
  const ending = open?.ending;
  open = null;
  ending?.abort();
}

export const currentScope = (): AccountScope | null => open?.scope ?? null;

export function requireScope(): AccountScope {
  if (!open) {
    throw refuse.signedOut();
  }
  return open.scope;
}
