import { HOUR_MS, toInstant } from '@workforce/domain';
import pLimit from 'p-limit';
import type { DueSession } from '../../db';
import { loggable } from '../../http';
import { type Job, type JobContext, inEachOrganisation } from '../../jobs';
import { expireTrails } from './queries/pings';
import { applyStops } from './settle';

const SESSIONS_PER_SEARCH = 5000;
const SESSIONS_PER_WRITE = 250;
const ORGANISATIONS_AT_ONCE = 6;
const TRAILS_PER_WRITE = 50;

/** Cuts sessions that come sorted by organisation into runs of one organisation each. */
function batchesOf(due: DueSession[]): DueSession[][] {
  const batches: DueSession[][] = [];
  for (const session of due) {
    const last = batches.at(-1);
    if (last?.[0]?.orgId === session.orgId && last.length < SESSIONS_PER_WRITE) {
      last.push(session);
    } else {
      batches.push([session]);
    }
  }
  return batches;
}

/** A batch that fails is halved until the session at fault stands alone; the next pass retries it. */
async function settleBatch(context: JobContext, batch: DueSession[]): Promise<void> {
  const { crossings, clock, log, signal } = context;
  const { orgId, id } = batch[0]!;
  if (signal.aborted) {
    return;
  }
  try {
    // No ping waits to be judged, so the search has no need to read a fence across organisations.
    const sessions = batch.map(session => ({ ...session, geofence: null }));
    // An alert is dated as it is written, or a phone that polls meanwhile would look past it.
    await applyStops(crossings.gateOf(orgId).trip, sessions, clock());
  } catch (error) {
    if (batch.length === 1) {
      log.error({ orgId, sessionId: id, error: loggable(error) }, 'a session could not be stopped');
      return;
    }
    const half = Math.ceil(batch.length / 2);
    await settleBatch(context, batch.slice(0, half));
    await settleBatch(context, batch.slice(half));
  }
}

/** Looks for everything that is overdue, however long ago, so downtime loses nothing. */
export const autoStop: Job = {
  name: 'autoStop',
  everyMs: 15_000,
  async run(context) {
    const limit = pLimit(ORGANISATIONS_AT_ONCE);
    const startedAt = toInstant(context.clock());
    let due: DueSession[] = [];
    do {
      due = await context.crossings.dueSessions(startedAt, SESSIONS_PER_SEARCH, due.at(-1));
      await Promise.all(batchesOf(due).map(batch => limit(() => settleBatch(context, batch))));
    } while (due.length === SESSIONS_PER_SEARCH && !context.signal.aborted);
  },
};

export const pingRetention: Job = {
  name: 'pingRetention',
  everyMs: HOUR_MS,
  run: context =>
    inEachOrganisation(context, 'old pings could not be deleted', async gate => {
      const expired = await gate.trip(expireTrails(context.clock(), TRAILS_PER_WRITE));
      return expired.length === TRAILS_PER_WRITE;
    }),
};
