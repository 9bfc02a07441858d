import type { DutySession, LocationTask, Team, Ticket, Visit } from '@workforce/domain';
import { useMemo } from 'react';
import type { Listed, Loaded } from '../api';
import type { Kind, Records, Table } from '../copy';
import {
  type Shown,
  type ShownCollection,
  type ShownTicket,
  selectActions,
  selectOpenSession,
  showTicket,
  titleOf,
} from '../outbox';
import { useAccount, useAppSelector } from '../state';
import type {
  CollectionFilter,
  SessionFilter,
  TaskFilter,
  TicketFilter,
  VisitFilter,
} from './filters';
import { useCopyFreshness, useRecord, useRecordList } from './useRecords';
import { collectionView, sessionView, taskView, ticketView, visitView } from './views';

function useTable<K extends Kind>(kind: K): Table<Records[K]> {
  return useAppSelector(state => state.copy.tables[kind]);
}

/** The open session, or null when off duty. */
export function useCurrentSession(): Loaded<Shown<DutySession> | null> {
  const session = useAppSelector(selectOpenSession);
  const linkDown = useAppSelector(state => state.link.down);
  // With no word from the server and no way to get one, checking in must still be possible.
  const freshness = useCopyFreshness('session', session !== null || linkDown);
  return { ...freshness, data: freshness.loading || freshness.error ? undefined : session };
}

export const useSessions = (filter: SessionFilter = {}): Listed<Shown<DutySession>> =>
  useRecordList(sessionView, filter, useTable('session'));

export const useDutySession = (id: string | null): Loaded<Shown<DutySession>> =>
  useRecord(sessionView, sessionView.show, id);

export const useTickets = (filter: TicketFilter = {}): Listed<Shown<Ticket>> =>
  useRecordList<'ticket', TicketFilter, Ticket, Shown<Ticket>>(
    ticketView,
    filter,
    useTable('ticket'),
  );

export const useTicket = (id: string | null): Loaded<ShownTicket> =>
  useRecord({ kind: 'ticket' }, showTicket, id);

export const useVisits = (filter: VisitFilter = {}): Listed<Shown<Visit>> =>
  useRecordList(visitView, filter, useTable('visit'));

export const useVisit = (id: string | null): Loaded<Shown<Visit>> =>
  useRecord(visitView, visitView.show, id);

export const useTasks = (filter: TaskFilter = {}): Listed<Shown<LocationTask>> =>
  useRecordList(taskView, filter, useTable('task'));

export const useTask = (id: string | null): Loaded<Shown<LocationTask>> =>
  useRecord(taskView, taskView.show, id);

export const useCollections = (filter: CollectionFilter = {}): Listed<ShownCollection> =>
  useRecordList(collectionView, filter, useTable('collection'));

export const useCollection = (id: string | null): Loaded<ShownCollection> =>
  useRecord(collectionView, collectionView.show, id);

const WHOLE = { hasMore: false, loadingMore: false, loadMore: (): void => undefined };

export function useTeams(): Listed<Team> {
  const table = useTable('team');
  const items = useMemo(
    () =>
      Object.values(table)
        .map(held => held.record)
        .sort((a, b) => a.name.localeCompare(b.name)),
    [table],
  );
  return { ...useCopyFreshness('team'), ...WHOLE, items };
}

export interface Rejection {
  id: string;
  title: string;
  reason: string;
}

/** The server's refusals of queued work on one record. */
export function useRejections(recordId: string): Rejection[] {
  const actions = useAppSelector(selectActions);
  const { organisation } = useAccount();
  return useMemo(
    () =>
      actions.flatMap(item =>
        item.recordId === recordId && item.rejection
          ? [{ id: item.id, title: titleOf(item, organisation), reason: item.rejection.message }]
          : [],
      ),
    [actions, organisation, recordId],
  );
}
