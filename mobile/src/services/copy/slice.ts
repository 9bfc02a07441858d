import { type PayloadAction, createSlice } from '@reduxjs/toolkit';
import type { HomeCounts } from '@workforce/domain';
import { notificationsApi } from '../api/endpoints/notifications.api';
import { accountClosed, accountOpened } from '../state';
import type { Held, Kind, Records } from './kinds';

export type Table<Value> = Record<string, Held<Value>>;

export interface Sweep {
  at: number;
  /** False when the server had more than the phone fetches ahead. */
  whole: boolean;
}

export interface CopyState {
  tables: { [K in Kind]: Table<Records[K]> };
  /** When each kind was last fetched ahead. */
  sweeps: Partial<Record<Kind, Sweep>>;
  counts: Held<HomeCounts> | null;
  unreadAlerts: number;
}

export const emptyCopy = (): CopyState => ({
  tables: { session: {}, ticket: {}, visit: {}, task: {}, collection: {}, team: {} },
  sweeps: {},
  counts: null,
  unreadAlerts: 0,
});

interface TableChange {
  kind: Kind;
  table: Table<Records[Kind]>;
  sweep?: Sweep;
}

const slice = createSlice({
  name: 'copy',
  initialState: emptyCopy,
  reducers: {
    tableChanged(state: CopyState, { payload }: PayloadAction<TableChange>): void {
      Object.assign(state.tables, { [payload.kind]: payload.table });
      if (payload.sweep) {
        state.sweeps[payload.kind] = payload.sweep;
      }
    },
    countsFetched(state: CopyState, { payload }: PayloadAction<Held<HomeCounts>>): void {
      state.counts = payload;
      state.unreadAlerts = payload.record.unreadAlerts;
    },
    unreadCounted(state: CopyState, { payload }: PayloadAction<number>): void {
      state.unreadAlerts = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountOpened, (_state, { payload }) => payload.copy)
      .addCase(accountClosed, emptyCopy)
      .addMatcher(notificationsApi.endpoints.alerts.matchFulfilled, (state, { payload }) => {
        state.unreadAlerts = payload.pages[0]?.unreadCount ?? state.unreadAlerts;
      }),
});

export const copyReducer = slice.reducer;
export const { tableChanged, countsFetched, unreadCounted } = slice.actions;
