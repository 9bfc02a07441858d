import type { Account } from '@workforce/domain';
import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, RootState } from './rootState';

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

export const selectAccount = (state: RootState): Account | null => state.session.account;

export function useAccount(): Account {
  const account = useAppSelector(selectAccount);
  if (!account) {
    throw new Error('useAccount() is for screens that show only when signed in');
  }
  return account;
}
