export { accountClosed, accountOpened } from './accountEvents';
export { type AppStore, getStore, installStore, watchState } from './currentStore';
export { selectAccount, useAccount, useAppDispatch, useAppSelector } from './hooks';
export type { AppDispatch, RootState } from './rootState';
export { type AccountScope, beginScope, currentScope, endScope, requireScope } from './scope';
