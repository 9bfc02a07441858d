import { HOUR_MS, MINUTE_MS, distanceM, toInstant } from '../common';
import type { Geofence } from '../people';
import { type Sighting, currentRun, outsideRuns } from './fence';
import type { DutySession, StopEvidence, Stretch } from './schemas';

export const LIMIT_WARNING_MS = 15 * MINUTE_MS;
const MOST_EVIDENCE_PINGS = 200;

export type StopTerms = Pick<DutySession, 'startAt' | 'autoStopHours' | 'geofence'>;
export type JudgedPing = Sighting & { id: string };

/** The last instant, in ms, at which the session may be open. */
export const hourLimitOf = (session: Pick<StopTerms, 'startAt' | 'autoStopHours'>): number =>
  Date.parse(session.startAt) + session.autoStopHours * HOUR_MS;

/** Evenly spread, with both ends. Only a client that pings every few seconds loses any. */
function thin<Item>(items: Item[]): Item[] {
  const count = Math.min(items.length, MOST_EVIDENCE_PINGS);
  const step = (items.length - 1) / (count - 1);
  return Array.from({ length: count }, (_, index) => items[Math.round(index * step)]!);
}

function fenceStop(fence: Geofence, pings: readonly JudgedPing[]): StopEvidence | null {
  const run = currentRun(fence, pings);
  if (!run?.tipping) {
    return null;
  }
  const counted = run.pings.slice(0, run.tipping.index + 1);
  return {
    reason: 'auto_geofence',
    at: run.pings[run.tipping.index]!.at,
    fence,
    countedMs: run.tipping.countedMs,
    pings: thin(counted).map(({ id, at, lat, lng, accuracyM, mocked = false }) => ({
      id,
      at,
      lat,
      lng,
      accuracyM,
      mocked,
      distanceM: Math.round(distanceM(fence, { lat, lng })),
    })),
  };
}

/**
 * The automatic stop: whether an open session has ended, when and why. `now` decides only whether
 * the limit has passed, never an end time. Pings before the last one inside may be left out.
 */
export function decideStop(
  session: StopTerms,
  pings: readonly JudgedPing[],
  now: number,
): StopEvidence | null {
  const start = Date.parse(session.startAt);
  const limit = hourLimitOf(session);
  const byFence =
    session.geofence &&
    fenceStop(
      session.geofence,
      pings.filter(({ at }) => Date.parse(at) >= start && Date.parse(at) <= limit),
    );
  if (byFence) {
    return byFence;
  }
  return now > limit
    ? { reason: 'auto_time', at: toInstant(limit), limitHours: session.autoStopHours }
    : null;
}

/** The runs that went over the limit and yet did not stop this session, as it stands once judged. */
export function findLateExcursions(
  { geofence, evidence }: Pick<DutySession, 'geofence' | 'evidence'>,
  pings: readonly Sighting[],
): Stretch[] {
  const stoppedAt = evidence?.reason === 'auto_geofence' ? evidence.at : null;
  return (geofence ? outsideRuns(geofence, pings) : [])
    .filter(run => run.tipping)
    .map(run => ({ from: run.pings[0]!.at, to: run.pings[run.pings.length - 1]!.at }))
    .filter(({ from, to }) => stoppedAt === null || stoppedAt < from || stoppedAt > to);
}
