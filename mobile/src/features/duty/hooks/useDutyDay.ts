import { dayOf, type DutySession } from '@workforce/domain';
import type { Loaded } from '../../../services/api';
import { useCurrentSession, useSessions, type Shown } from '../../../services/records';
import { useAppSelector } from '../../../services/state';
import { selectActions } from '../../../services/outbox';
import { useNow, useOrgTime, useRefreshOnReturn } from '../../../shared';

/** After this long, a stop is history and no longer the reason for being off duty. */
const STOP_IS_NEWS_MS = 12 * 3_600_000;

export interface DutyDayView {
  current: Loaded<Shown<DutySession> | null>;
  /** Newest first, with a night shift that is still running. */
  today: Shown<DutySession>[];
  /** The latest session, while it is one that the server stopped not long ago. */
  recentStop: DutySession | null;
  /** The sessions whose check-in or check-out the server refused. */
  refusedIds: string[];
  now: number;
  refresh(): Promise<unknown>;
}

export function useDutyDay(): DutyDayView {
  const current = useCurrentSession();
  const recent = useSessions();
  const actions = useAppSelector(selectActions);
  const now = useNow(15_000);
  const day = dayOf(now, useOrgTime().zone);
  useRefreshOnReturn(current.refresh);

  const [latest] = recent.items;
  const isNews = latest?.evidence && now - Date.parse(latest.evidence.at) < STOP_IS_NEWS_MS;
  const refused = actions.filter(
    ({ kind, rejection }) => rejection && (kind === 'checkIn' || kind === 'checkOut'),
  );
  return {
    current,
    today: recent.items.filter(session => session.day === day || session.status === 'open'),
    recentStop: isNews && !current.data && latest.endReason !== 'manual' ? latest : null,
    refusedIds: [...new Set(refused.map(item => item.recordId))],
    now,
    refresh: recent.refresh,
  };
}
