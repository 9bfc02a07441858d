import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startCrew } from './support/crew';
import { newStore, serve } from './support/store';

const KILLS = Number(process.env.KILLS ?? 3);

test(
  `every acknowledged write outlives ${KILLS} kills`,
  async ({ annotate }) => {
    const store = await newStore();
    let server = await serve(store);
    const crew = await startCrew(server.url);
    for (const delayMs of fc.sample(fc.noBias(fc.nat(300)), { seed: 9, numRuns: KILLS })) {
      await crew.sees('acknowledged', 12);
      await sleep(delayMs);
      await server.stop('SIGKILL');
      server = await serve(store);
      crew.moveTo(server.url);
    }
    await crew.expectNothingLost();
    expect(crew.counts.unanswered).toBeGreaterThanOrEqual(KILLS);
    await annotate(`${crew.counts.acknowledged} acknowledged writes`);
  },
  120_000 + KILLS * 20_000,
);
