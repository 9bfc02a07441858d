import {
  dayOf,
  groupByDay,
  totalWorkedMs,
  type DutyDay,
  type DutySession,
} from '@workforce/domain';
import moment from 'moment';
import { useEffect, useMemo, useState } from 'react';
import type { Listed } from '../../../services/api';
import { useSessions, type Shown } from '../../../services/records';
import { dutyNow } from '../../../services/tracking';
import { useNow, useOrgTime, useRefreshOnReturn } from '../../../shared';

export type PeriodUnit = 'week' | 'month';

export interface DutyHistoryView {
  sessions: Listed<Shown<DutySession>>;
  days: DutyDay<Shown<DutySession>>[];
  /** Undefined until every session of the period is here: part of a total would mislead. */
  totalMs: number | undefined;
  now: number;
  unit: PeriodUnit;
  periodName: string;
  setUnit(unit: PeriodUnit): void;
  showEarlier(): void;
  /** Null for the present period. */
  showLater: (() => void) | null;
}

const DAY = 'YYYY-MM-DD';

export function useDutyHistory(userId: string | undefined): DutyHistoryView {
  const [{ unit, back }, setPeriod] = useState({ unit: 'month' as PeriodUnit, back: 0 });
  const now = useNow(60_000);
  const start = moment.utc(dayOf(now, useOrgTime().zone)).subtract(back, unit).startOf(unit);
  const end = start.clone().endOf(unit);
  const sessions = useSessions({ from: start.format(DAY), to: end.format(DAY), userId });
  const { items, hasMore, loadingMore, loadMore, loading, error, stale } = sessions;
  useRefreshOnReturn(sessions.refresh);

  useEffect(() => {
    if (hasMore && !loadingMore && !stale) {
      loadMore();
    }
  }, [hasMore, loadingMore, stale, loadMore]);

  const running = items.find(session => session.status === 'open');
  const countedTo = running ? dutyNow(running, now) : now;
  const days = useMemo(() => groupByDay(items, countedTo), [items, countedTo]);
  const isWhole = !loading && !error && !hasMore && sessions.fetchedAt !== null;
  return {
    sessions,
    days,
    totalMs: isWhole ? totalWorkedMs(items, countedTo) : undefined,
    now,
    unit,
    periodName:
      unit === 'month'
        ? start.format('MMMM YYYY')
        : `${start.format('D MMM')} – ${end.format('D MMM YYYY')}`,
    setUnit: next => setPeriod({ unit: next, back: 0 }),
    showEarlier: () => setPeriod({ unit, back: back + 1 }),
    showLater: back > 0 ? () => setPeriod({ unit, back: back - 1 }) : null,
  };
}
