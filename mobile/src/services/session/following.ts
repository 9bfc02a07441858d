import type { Account } from '@workforce/domain';
import { type RootState, currentScope, useAppSelector, watchState } from '../state';
import type { SessionState } from './slice';

export const useSession = (): SessionState => useAppSelector(state => state.session);

export const currentAccount = (): Account | null => currentScope()?.account() ?? null;

/** Runs `start` for each account that opens, and what it returns when that account closes. */
export function whileSignedIn(start: (account: Account) => (() => void) | void): () => void {
  let stop: (() => void) | void;
  const finish = (): void => {
    const stopping = stop;
    stop = undefined;
    stopping?.();
  };
  const unwatch = watchState(
    (state: RootState) => (state.session.account ? currentScope() : null),
    scope => {
      finish();
      if (scope) {
        stop = start(scope.account());
      }
    },
  );
  return () => {
    unwatch();
    finish();
  };
}
