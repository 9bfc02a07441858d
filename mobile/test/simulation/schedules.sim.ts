import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startServer } from '../../../server/test/support';
import { runSchedule } from './run';
import { scheduleArbitrary } from './schedule';

const SCHEDULES = Number(process.env.OUTBOX_SCHEDULES ?? 200);
const SEED = Number(process.env.OUTBOX_SEED ?? 1);
/** `2/4` plays the second quarter of the same schedules. */
const [SHARD = 1, SHARDS = 1] = process.env.OUTBOX_SHARD?.split('/').map(Number) ?? [];

const server = await startServer();
afterAll(server.close);

test(
  'every accepted action ends as one server record or one visible rejection, under its own user',
  { timeout: 0 },
  async () => {
    const tally = { accepted: 0, rejected: 0, kills: 0, faults: 0 };
    const schedules = fc.sample(scheduleArbitrary, { seed: SEED, numRuns: SCHEDULES });
    const own = [...schedules.entries()].filter(([index]) => index % SHARDS === SHARD - 1);
    let isps = [];
    for (const [turn, [index, schedule]] of own.entries()) {
      server.clock.set('2027-03-01T03:00:00Z');
      if (turn % 50 === 0) isps = [await server.addIsp(), await server.addIsp()];
      await runSchedule(server, isps, schedule, tally).catch((error: Error) => {
        const again = `OUTBOX_SEED=${SEED} OUTBOX_SCHEDULES=${SCHEDULES} OUTBOX_SHARD=${index + 1}/${SCHEDULES}`;
        error.message += `\nPlay it alone with ${again}\n${JSON.stringify(schedule)}`;
        throw error;
      });
    }
    console.log(`${own.length} schedules from seed ${SEED}:`, tally);
    // Guards against schedules that pass by doing nothing.
    expect(tally.accepted).toBeGreaterThanOrEqual(own.length < 20 ? 0 : own.length * 3);
  },
);
