import { type Fix, MINUTE_MS, distanceM } from '../common';
import type { Geofence } from '../people';

export const OUTSIDE_LIMIT_MS = 30 * MINUTE_MS;
export const OUTSIDE_WARNING_MS = 15 * MINUTE_MS;
/** Silence is not evidence: a longer gap between two pings counts as this much. */
export const LONGEST_COUNTED_GAP_MS = 10 * MINUTE_MS;

/** A position as the fence reads it. `duringVisit` is set only under "pause during visits". */
export interface Sighting extends Fix {
  at: string;
  duringVisit?: boolean;
}

/** How far a fix is from a point, once every doubt about it is settled in the person's favour. */
export function certainDistanceM(from: Pick<Fix, 'lat' | 'lng'>, fix: Fix): number {
  return distanceM(from, fix) - 2 * fix.accuracyM;
}

export function isOutside(fence: Geofence, ping: Omit<Sighting, 'at'>): boolean {
  return !ping.duringVisit && certainDistanceM(fence, ping) > fence.radiusM;
}

export interface VisitSpan {
  travelStartedAt: string;
  finishedAt: string | null;
}

/** Whether the person was then travelling to, or working at, one of these visits. */
export const isDuringVisit = (at: string, visits: readonly VisitSpan[]): boolean =>
  visits.some(
    ({ travelStartedAt, finishedAt }) => travelStartedAt <= at && at <= (finishedAt ?? at),
  );

/** An unbroken run of outside pings. */
export interface Run<Item> {
  pings: Item[];
  countedMs: number;
  /** The ping that took the run over the limit, if one did. */
  tipping: { index: number; countedMs: number } | null;
  /** No later ping shows the person back. */
  current: boolean;
}

/** Every run, oldest first. The order of `pings` is of no account. */
export function outsideRuns<Item extends Sighting>(
  fence: Geofence,
  pings: readonly Item[],
): Run<Item>[] {
  const ordered = pings
    .map(ping => ({ ping, time: Date.parse(ping.at), outside: isOutside(fence, ping) }))
    // Of two pings at one instant, the inside one has the last word.
    .sort(
      (a, b) =>
        a.time - b.time ||
        Number(b.outside) - Number(a.outside) ||
        a.ping.lat - b.ping.lat ||
        a.ping.lng - b.ping.lng,
    );
  const runs: Run<Item>[] = [];
  let run: Run<Item> | null = null;
  let previous = 0;
  for (const { ping, time, outside } of ordered) {
    if (!outside) {
      run = null;
    } else if (run) {
      run.countedMs += Math.min(time - previous, LONGEST_COUNTED_GAP_MS);
      if (!run.tipping && run.countedMs > OUTSIDE_LIMIT_MS) {
        run.tipping = { index: run.pings.length, countedMs: run.countedMs };
      }
      run.pings.push(ping);
    } else {
      run = { pings: [ping], countedMs: 0, tipping: null, current: false };
      runs.push(run);
    }
    previous = time;
  }
  if (run) {
    run.current = true;
  }
  return runs;
}

/** The run that ends at the last ping, or null when that ping is not outside. */
export function currentRun<Item extends Sighting>(
  fence: Geofence | null,
  pings: readonly Item[],
): Run<Item> | null {
  return (fence && outsideRuns(fence, pings).find(run => run.current)) ?? null;
}

export const deservesWarning = (run: Pick<Run<Sighting>, 'countedMs'> | null): boolean =>
  run !== null && run.countedMs >= OUTSIDE_WARNING_MS;
