export { useAccount } from '../state';
export { accountKey } from '../storage';
export { readBiometricLock, setBiometricLock } from './biometricLock';
export { currentAccount, useSession, whileSignedIn } from './following';
export { leaveLock, refreshAccount, restoreSession, signIn, signOut, unlock } from './lifecycle';
export { type SessionState, sessionReducer } from './slice';
export { type Draft, useDraft } from './useDraft';
