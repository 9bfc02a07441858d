import { CLOCK_TOLERANCE_MS, clockShiftMs, idSchema, isInFuture } from '../common';
import { type DutySession, pingSchema } from './schemas';
import { hourLimitOf } from './stop';

/** One every four seconds of the longest shift. It bounds the work of judging a session. */
export const MAX_PINGS_PER_SESSION = 20_000;

export type PingCode =
  | 'malformed'
  | 'bad_position'
  | 'future_time'
  | 'duplicate'
  | 'wrong_session'
  | 'before_check_in'
  | 'too_many_pings';

/** A well-formed ping at its true time, in ms. */
export interface TimedPing {
  id: string;
  time: number;
  lat: number;
  lng: number;
  accuracyM: number;
  mocked: boolean;
}

export interface Sifted {
  pings: TimedPing[];
  rejected: { id: string | null; code: PingCode }[];
}

const POSITION_FIELDS: readonly unknown[] = ['lat', 'lng', 'accuracyM'];

const fieldOf = (value: unknown, name: string): unknown =>
  (value as Record<string, unknown> | null | undefined)?.[name];

/** Parts a batch into the pings that can be true and those that cannot. */
export function siftPings(
  batch: { sessionId: string; sentAt?: string; pings: readonly unknown[] },
  now: number,
): Sifted {
  const shift = clockShiftMs(batch.sentAt, now);
  const sifted: Sifted = { pings: [], rejected: [] };
  const seen = new Set<string>();
  for (const raw of batch.pings) {
    const { data, error } = pingSchema.safeParse(raw);
    if (!data) {
      const misplaced = error.issues.every(({ path }) => POSITION_FIELDS.includes(path[0]));
      const id = idSchema.safeParse(fieldOf(raw, 'id')).data ?? null;
      sifted.rejected.push({ id, code: misplaced ? 'bad_position' : 'malformed' });
      continue;
    }
    const { id, lat, lng, accuracyM, mocked = false } = data;
    const time = Date.parse(data.at) + shift;
    const claimed = fieldOf(raw, 'sessionId');
    if (claimed != null && idSchema.safeParse(claimed).data !== batch.sessionId) {
      sifted.rejected.push({ id, code: 'wrong_session' });
    } else if (isInFuture(time, now)) {
      sifted.rejected.push({ id, code: 'future_time' });
    } else if (seen.has(id)) {
      sifted.rejected.push({ id, code: 'duplicate' });
    } else {
      seen.add(id);
      sifted.pings.push({ id, time, lat, lng, accuracyM, mocked });
    }
  }
  return sifted;
}

/** Keeps the pings within a settled session's span. Later ones are dropped without complaint. */
export function fitPings(session: DutySession, pings: readonly TimedPing[], held: number): Sifted {
  const start = Date.parse(session.startAt);
  const end = session.endAt === null ? hourLimitOf(session) : Date.parse(session.endAt);
  const fitted: Sifted = { pings: [], rejected: [] };
  for (const ping of session.trailDeleted ? [] : pings.filter(({ time }) => time <= end)) {
    // Network delay can put the first ping a few seconds before its check-in.
    if (start - ping.time > CLOCK_TOLERANCE_MS) {
      fitted.rejected.push({ id: ping.id, code: 'before_check_in' });
    } else if (held + fitted.pings.length >= MAX_PINGS_PER_SESSION) {
      fitted.rejected.push({ id: ping.id, code: 'too_many_pings' });
    } else {
      fitted.pings.push({ ...ping, time: Math.max(ping.time, start) });
    }
  }
  return fitted;
}
