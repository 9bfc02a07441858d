import type { DutySession } from './schemas';
import { hourLimitOf } from './stop';

type Counted = Pick<DutySession, 'day' | 'startAt' | 'endAt' | 'autoStopHours'>;

/** Time on duty. An open session counts up to now, and never past its hour limit. */
export function workedMs(session: Counted, now: number): number {
  const end =
    session.endAt === null ? Math.min(now, hourLimitOf(session)) : Date.parse(session.endAt);
  return Math.max(0, end - Date.parse(session.startAt));
}

export const totalWorkedMs = (sessions: readonly Counted[], now: number): number =>
  sessions.reduce((sum, session) => sum + workedMs(session, now), 0);

export interface DutyDay<Session> {
  day: string;
  sessions: Session[];
  totalMs: number;
}

/** Newest day first. A night shift counts whole under the day that it started. */
export function groupByDay<Session extends Counted>(
  sessions: readonly Session[],
  now: number,
): DutyDay<Session>[] {
  const days = new Map<string, DutyDay<Session>>();
  for (const session of sessions) {
    const entry = days.get(session.day) ?? { day: session.day, sessions: [], totalMs: 0 };
    entry.sessions.push(session);
    entry.totalMs += workedMs(session, now);
    days.set(session.day, entry);
  }
  return [...days.values()].sort((a, b) => (a.day < b.day ? 1 : -1));
}
