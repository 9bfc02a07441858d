import { type PayloadAction, createSlice } from '@reduxjs/toolkit';
import type { Account } from '@workforce/domain';
import { accountClosed, accountOpened } from '../state';

export interface SessionState {
  phase: 'starting' | 'signedOut' | 'locked' | 'signedIn';
  /** Null in every phase but `signedIn`. */
  account: Account | null;
  /** The server ended the last sign-in. */
  expired: boolean;
}

const initialState: SessionState = { phase: 'starting', account: null, expired: false };

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    accountLocked(state: SessionState): void {
      state.phase = 'locked';
    },
    accountChanged(state: SessionState, { payload }: PayloadAction<Account>): void {
      state.account = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountOpened, (_state, { payload: { account } }) => ({
        phase: 'signedIn',
        account,
        expired: false,
      }))
      .addCase(accountClosed, (_state, { payload: { expired } }) => ({
        phase: 'signedOut',
        account: null,
        expired,
      })),
});

export const sessionReducer = slice.reducer;
export const { accountLocked, accountChanged } = slice.actions;
