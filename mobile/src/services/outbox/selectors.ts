import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { DutySession } from '@workforce/domain';
import { shallowEqual } from 'react-redux';
import type { Failure } from '../api';
import { type RootState, selectAccount } from '../state';
import type { OutboxItem } from './items';
import { type Shown, sessionFrom, showSession } from './overlay';

export const selectItems = (state: RootState): OutboxItem[] => state.outbox.items;

export const selectActions = (state: RootState): OutboxItem[] => state.outbox.actions;

/** Cash taken from a customer that the server's balance may not show yet. */
export const selectUnsentMinor = (state: RootState, customerId: string): number =>
  state.outbox.actions.reduce(
    (sum, item) =>
      item.kind === 'collection' && !item.rejection && item.body.customerId === customerId
        ? sum + item.body.amountMinor
        : sum,
    0,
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

export const selectOpenSession = createSelector(
  [
    selectAccount,
    (state: RootState) => state.copy.tables.session,
    (state: RootState) => state.outbox.dutyChanges,
  ],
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
  ({ items, actions, rejected, unreadable, senders }): OutboxSummary => {
    const waiting = actions.length - rejected.filter(item => item.kind !== 'ping').length;
    const pings = items.length - rejected.length - waiting;
    return {
      waiting,
      pings,
      rejected: new Set(rejected.map(entryKeyOf)).size,
      unreadable,
      sending: senders.actions.sending || senders.photos.sending,
      problem: waiting + pings > 0 ? (senders.actions.problem ?? senders.photos.problem) : null,
    };
  },
);

/** Items with the same key are listed, retried and discarded as one. */
export const entryKeyOf = (item: OutboxItem): string =>
  item.kind === 'ping' ? `${item.recordId}/${item.rejection ? 'rejected' : 'waiting'}` : item.id;
