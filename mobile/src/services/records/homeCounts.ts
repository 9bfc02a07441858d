import { type HomeCounts, isVisitUnfinished } from '@workforce/domain';
import { useMemo } from 'react';
import type { Loaded } from '../api';
import type { Table } from '../copy';
import { selectOverlays } from '../outbox';
import { type RootState, useAppSelector } from '../state';
import { type ListSources, composeList } from './compose';
import type { Viewer } from './filters';
import { refreshCopy } from './refresh';
import { useCopyFreshness, useViewer } from './useRecords';
import { taskView, ticketView, visitView } from './views';

type Overlays = ListSources<unknown>['overlays'];

/** Counted from the copy, so that the figures agree with the lists and follow waiting work. */
export function countWork(copy: RootState['copy'], overlays: Overlays, viewer: Viewer): HomeCounts {
  const { tables, sweeps, counts, unreadAlerts } = copy;
  const from = <Row>(held: Table<Row>): ListSources<Row> => ({
    pages: undefined,
    held,
    unsent: [],
    overlays,
  });
  const tickets = composeList(from(tables.ticket), ticketView, { active: true }, viewer);
  const visits = composeList(from(tables.visit), visitView, {}, viewer).filter(isVisitUnfinished);
  const tasks = composeList(from(tables.task), taskView, {}, viewer);
  const local = { openTickets: tickets.length, visitsToday: visits.length, unreadAlerts };
  if (!counts) {
    return { ...local, pendingTasks: tasks.length };
  }
  const doneSinceCount = Object.values(tables.task).filter(({ record, fetchedAt }) =>
    record.status === 'pending' ? overlays.has(record.id) : fetchedAt > counts.fetchedAt,
  ).length;
  return {
    ...local,
    openTickets: sweeps.ticket?.whole ? tickets.length : counts.record.openTickets,
    pendingTasks: sweeps.task?.whole
      ? tasks.length
      : Math.max(tasks.length, counts.record.pendingTasks - doneSinceCount),
  };
}

export function useHomeCounts(): Loaded<HomeCounts> {
  const copy = useAppSelector(state => state.copy);
  const overlays = useAppSelector(selectOverlays);
  const viewer = useViewer();
  const parts = [useCopyFreshness('ticket'), useCopyFreshness('visit'), useCopyFreshness('task')];
  const counts = useMemo(() => countWork(copy, overlays, viewer), [copy, overlays, viewer]);
  const error = parts.find(part => part.error)?.error ?? null;
  const loading = !error && parts.some(part => part.loading);
  return {
    data: error || loading ? undefined : counts,
    loading,
    error,
    refreshing: parts.some(part => part.refreshing),
    stale: parts.find(part => part.stale)?.stale ?? null,
    fetchedAt: parts[0]?.fetchedAt ?? null,
    async refresh(): Promise<void> {
      await Promise.all([...parts.map(part => part.refresh()), refreshCopy(['session'])]);
    },
  };
}

export const useUnreadAlerts = (): number => useAppSelector(state => state.copy.unreadAlerts);
