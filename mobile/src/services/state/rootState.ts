import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { LinkState } from '../api/link';
import type { serverApi } from '../api/serverApi';
import type { CopyState } from '../copy/slice';
import type { OutboxState } from '../outbox/slice';
import type { SessionState } from '../session/slice';

export interface RootState {
  session: SessionState;
  link: LinkState;
  outbox: OutboxState;
  copy: CopyState;
  server: ReturnType<typeof serverApi.reducer>;
}

export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
