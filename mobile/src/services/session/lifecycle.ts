import {
  type Account,
  Refusal,
  type SignInInput,
  accountSchema,
  signInSchema,
  signedInSchema,
} from '@workforce/domain';
import { exchange, request, serverApi } from '../api';
import { readCopy } from '../copy';
import { readOutbox } from '../outbox';
import {
  type AppStore,
  accountClosed,
  accountOpened,
  beginScope,
  currentScope,
  endScope,
  getStore,
  requireScope,
} from '../state';
import { accountKey, bestEffort } from '../storage';
import { hasBiometricLock } from './biometricLock';
import {
  type SavedSignIn,
  forgetSignIn,
  readSignIn,
  readVault,
  saveProfile,
  saveSignIn,
} from './savedSignIn';
import { accountChanged, accountLocked } from './slice';

/** The last sign-out's clearing of storage, which must not run into the next sign-in's writes. */
let tidying: Promise<void> = Promise.resolve();

function revoke(token: string): void {
  bestEffort(exchange({ url: '/auth/logout', method: 'POST' }, token));
}

function closeAccount(store: AppStore, expired: boolean): Promise<void> {
  const scope = currentScope();
  endScope();
  store.dispatch(accountClosed({ expired }));
  store.dispatch(serverApi.util.resetApiState());
  if (scope) {
    tidying = forgetSignIn(accountKey(scope.account()), scope.token);
  }
  return tidying;
}

async function openAccount(store: AppStore, { account, token }: SavedSignIn): Promise<void> {
  const [outbox, copy] = await Promise.all([readOutbox(account), readCopy(account)]).catch(() => {
    throw new Refusal(0, 'storage_failed', "This device's storage cannot be read. Try again");
  });
  if (store === getStore() && !currentScope()) {
    store.dispatch(serverApi.util.resetApiState());
    beginScope(store, account, token, () => closeAccount(store, true));
    store.dispatch(accountOpened({ account, outbox, copy }));
  }
}

async function openSaved(store: AppStore, unlocked: boolean): Promise<void> {
  const saved = await readSignIn();
  if (saved && !unlocked && (await hasBiometricLock(saved.account))) {
    store.dispatch(accountLocked());
    return;
  }
  if (saved) {
    await bestEffort(openAccount(store, saved));
  }
  if (store.getState().session.phase !== 'signedIn') {
    store.dispatch(accountClosed({ expired: false }));
  }
}

/** Needs no network. */
export const restoreSession = (store: AppStore): Promise<void> => openSaved(store, false);

export const unlock = (): Promise<void> => openSaved(getStore(), true);

/** The token stays, so that a slip of the finger with no signal does not end the day's work. */
export function leaveLock(): void {
  if (getStore().getState().session.phase === 'locked') {
    getStore().dispatch(accountClosed({ expired: false }));
  }
}

export async function signIn(input: SignInInput): Promise<void> {
  const store = getStore();
  const { token, ...account } = await exchange({
    url: '/auth/login',
    method: 'POST',
    data: signInSchema.parse(input),
    reply: signedInSchema,
  });
  await (currentScope() ? signOut() : tidying);
  const behindLock = await readVault();
  if (behindLock) {
    revoke(behindLock.token);
    await forgetSignIn(behindLock.owner, behindLock.token);
  }
  await saveSignIn({ account, token });
  await openAccount(store, { account, token });
}

export function signOut(): Promise<void> {
  const scope = currentScope();
  if (scope) {
    revoke(scope.token);
  }
  return closeAccount(getStore(), false);
}

export async function refreshAccount(): Promise<void> {
  const scope = requireScope();
  const account: Account = await request({ url: '/me', reply: accountSchema }, scope);
  if (JSON.stringify(account) !== JSON.stringify(scope.account())) {
    scope.put(accountChanged(account));
    await saveProfile(account);
  }
}
