import { MINUTE_MS, toInstant } from '../common';
import type { DutySession, SessionTimes, Stretch } from './schemas';

/** A longer gap between pings is a silent stretch. */
export const SILENCE_MS = 30 * MINUTE_MS;

export const MARK_LABELS = {
  offline: 'Recorded offline',
  mocked: 'Mocked position',
  silent: 'Silent stretch',
  late_excursion: 'Excursion reported late',
  corrected: 'Corrected',
  earlier_check_out: 'Checked out earlier',
} as const;
export type DutyMark = keyof typeof MARK_LABELS;

/** The first and last ping, in ms, of a series with no silent stretch in it. */
export type HeardSpan = readonly [first: number, last: number];

/** The silent stretches, from spans in time order. One that is still going on is not listed. */
export function findSilences(session: SessionTimes, heard: readonly HeardSpan[]): Stretch[] {
  const end = session.endAt === null ? Infinity : Date.parse(session.endAt);
  const spans: readonly HeardSpan[] = end === Infinity ? heard : [...heard, [end, end]];
  const silences: Stretch[] = [];
  let from = Date.parse(session.startAt);
  for (const [first, last] of spans) {
    const to = Math.min(first, end);
    if (to - from > SILENCE_MS) {
      silences.push({ from: toInstant(from), to: toInstant(to) });
    }
    from = Math.max(from, last);
  }
  return silences;
}

export const lastSeenAt = (session: Pick<DutySession, 'startAt' | 'lastPingAt'>): string =>
  session.lastPingAt ?? session.startAt;

export const isSilentNow = (session: DutySession, now: number): boolean =>
  session.endAt === null && now - Date.parse(lastSeenAt(session)) > SILENCE_MS;

/** What a manager should know about a session. No mark changes its hours. */
export function marksOf(session: DutySession, now: number): DutyMark[] {
  const { checkOut, endAt } = session;
  const holds: Record<DutyMark, boolean> = {
    offline: session.recordedOffline,
    mocked: session.mocked,
    silent: session.silences.length > 0 || isSilentNow(session, now),
    late_excursion: session.lateExcursions.length > 0,
    corrected: session.corrections.length > 0,
    earlier_check_out: checkOut !== null && endAt !== null && checkOut.at < endAt,
  };
  return (Object.keys(holds) as DutyMark[]).filter(mark => holds[mark]);
}
