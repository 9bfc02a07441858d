import { HOUR_MS, toInstant } from '@workforce/domain';
import pLimit from 'p-limit';
import type { DueSession } from '../../db';
import { loggable } from '../../http';
import type { Job, JobContext } from '../../jobs';
import { expireTrails } from './queries/pings';
import { settleDue } from './settle';

const SESSIONS_PER_SEARCH = 2000;
const SESSIONS_PER_WRITE = 250;
const ORGANISATIONS_AT_ONCE = 4;
const TRAILS_PER_WRITE = 50;

/** Cuts sessions that come sorted by organisation into runs of one organisation each. */
function batchesOf(due: DueSession[]): { orgId: string; ids: string[] }[] {
  const batches: { orgId: string; ids: string[] }[] = [];
  for (const { orgId, id } of due) {
    const last = batches.at(-1);
    if (last?.orgId === orgId && last.ids.length < SESSIONS_PER_WRITE) {
      last.ids.push(id);
    } else {
      batches.push({ orgId, ids: [id] });
    }
  }
  return batches;
}

/** A batch that fails is halved until the session at fault stands alone; the next pass retries it. */
async function settleBatch(
  context: JobContext,
  orgId: string,
  ids: string[],
  now: number,
): Promise<void> {
  if (context.signal.aborted) {
    return;
  }
  try {
    await settleDue(context.crossings.gateOf(orgId).trip, { ids }, now);
  } catch (error) {
    if (ids.length === 1) {
      const failure = { orgId, sessionId: ids[0], error: loggable(error) };
      context.log.error(failure, 'a duty session could not be stopped');
      return;
    }
    const half = Math.ceil(ids.length / 2);
    await settleBatch(context, orgId, ids.slice(0, half), now);
    await settleBatch(context, orgId, ids.slice(half), now);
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
      // Each alert is dated as it is written, or a phone that polls meanwhile would look past it.
      await Promise.all(
        batchesOf(due).map(({ orgId, ids }) =>
          limit(() => settleBatch(context, orgId, ids, context.clock())),
        ),
      );
    } while (due.length === SESSIONS_PER_SEARCH && !context.signal.aborted);
  },
};

export const pingRetention: Job = {
  name: 'pingRetention',
  everyMs: HOUR_MS,
  async run({ crossings, clock, log, signal }) {
    for (const { id: orgId } of await crossings.organisations()) {
      try {
        let more = true;
        while (more && !signal.aborted) {
          const expired = await crossings
            .gateOf(orgId)
            .trip(expireTrails(clock(), TRAILS_PER_WRITE));
          more = expired.length === TRAILS_PER_WRITE;
        }
      } catch (error) {
        log.error({ orgId, error: loggable(error) }, 'old pings could not be deleted');
      }
    }
  },
};
