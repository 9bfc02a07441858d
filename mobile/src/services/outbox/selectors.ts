import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { DutySession } from '@workforce/domain';
import { shallowEqual } from 'react-redux';
import type { Failure } from '../api';
import { type RootState, selectAccount } from '../state';
import type { OutboxItem } from './items';
import { type Shown, sessionFrom, showSession } from './overlay';

export const selectItems = (state: RootState): OutboxItem[] => state.outbox.items;

/** Everything but pings. It keeps its identity when a ping is added, so no screen redraws for one. */
export const selectActions = createSelector(
  [selectItems],
  items => items.filter(item => item.kind !== 'ping'),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** The items that change how a record shows, by its id. A rejected collection is still listed. */
export const selectOverlays = createSelector([selectActions], actions => {
  const byRecord = new Map<string, OutboxItem[]>();
  for (const item of actions) {
    if (!item.rejection || item.kind === 'collection') {
      const items = byRecord.get(item.recordId) ?? [];
      items.push(item);
      byRecord.set(item.recordId, items);
    }
  }
  return byRecord;
});

const selectDutyActions = createSelector(
  [selectActions],
  actions =>
    actions.filter(
      ({ kind, rejection }) => !rejection && (kind === 'checkIn' || kind === 'checkOut'),
    ),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectOpenSession = createSelector(
  [selectAccount, (state: RootState) => state.copy.tables.session, selectDutyActions],
  (account, table, actions): Shown<DutySession> | null => {
    if (!account) {
      return null;
    }
    const sessions = [
      ...actions.flatMap(item =>
        item.kind === 'checkIn' && !table[item.id] ? [sessionFrom(item, account)] : [],
      ),
      ...Object.values(table).map(held => held.record),
    ];
    const itemsOf = (id: string): OutboxItem[] => actions.filter(item => item.recordId === id);
    return (
      sessions
        .filter(({ userId, status }) => userId === account.user.id && status === 'open')
        .map(session => showSession(session, itemsOf(session.id), account))
        .find(session => session.status === 'open') ?? null
    );
  },
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export interface OutboxSummary {
  /** Waiting actions; pings are counted apart. */
  waiting: number;
  pings: number;
  /** Rejected actions, with each session's rejected pings as one. */
  rejected: number;
  unreadable: number;
  sending: boolean;
  problem: Failure | null;
}

export const selectOutboxSummary = createSelector(
  [(state: RootState) => state.outbox],
  ({ items, unreadable, senders: { actions, photos } }): OutboxSummary => {
    const waiting = items.filter(item => !item.rejection);
    const pings = waiting.filter(item => item.kind === 'ping').length;
    const rejected = items.filter(item => item.rejection);
    return {
      waiting: waiting.length - pings,
      pings,
      rejected: new Set(rejected.map(entryKeyOf)).size,
      unreadable,
      sending: actions.sending || photos.sending,
      problem: waiting.length > 0 ? (actions.problem ?? photos.problem) : null,
    };
  },
);

/** Items with the same key are listed, retried and discarded as one. */
export const entryKeyOf = (item: OutboxItem): string =>
  item.kind === 'ping' ? `${item.recordId}/${item.rejection ? 'rejected' : 'waiting'}` : item.id;
