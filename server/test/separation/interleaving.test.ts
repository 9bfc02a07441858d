import { MINUTE_MS } from '@workforce/domain';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { rowsOf } from '../../src/db/engines/engine';
import { startServer } from '../support';
import { CASES } from './cases';
import { addWorld, rowsOfOrganisation, send, shapeOf } from './world';

const server = await startServer();
afterAll(server.close);

const ORGANISATIONS = [0, 1, 2];
const START = Date.parse('2027-01-04T02:00:00Z');

const move = fc.record({
  call: fc.constantFrom(...Object.keys(CASES).filter(call => !call.includes('/auth/'))),
  by: fc.constantFrom('owner' as const, 'manager' as const, 'technician' as const),
});

/** In each round the clock moves on, the stop job runs, and the organisations act at once. */
const round = fc.record({
  minutes: fc.constantFrom(1, 30, 13 * 60),
  moves: fc.tuple(...ORGANISATIONS.map(() => fc.option(move, { freq: 4 }))),
});

/** The same clientIds in every organisation, as are its account numbers, phones and team names. */
function countingIds() {
  let count = 0;
  return () => `00000000-0000-4000-8000-${String((count += 1)).padStart(12, '0')}`;
}

async function play(rounds, present: number[]) {
  await server.keeper.borrow('test', async connection => {
    const tables = await rowsOf<{ tablename: string }>(
      connection,
      `select tablename from pg_tables where schemaname = 'public'`,
    );
    await connection.script(`truncate ${tables.map(table => table.tablename).join()}`);
  });
  server.clock.set(START);
  const players = await Promise.all(
    present.map(async index => ({
      index,
      world: await addWorld(server, countingIds()),
      answers: [] as unknown[],
    })),
  );
  for (const { minutes, moves } of rounds) {
    server.clock.advance(minutes * MINUTE_MS);
    await server.jobs.run('autoStop');
    await Promise.all(
      players.map(async ({ index, world, answers }) => {
        if (moves[index]) {
          const { call, by } = moves[index];
          const { status, body } = await send(
            world[by],
            call,
            await CASES[call]!(world, world[by]),
          );
          answers.push({ call, status, body: shapeOf(body) });
        }
      }),
    );
  }
  return Promise.all(
    players.map(async ({ world, answers }) => ({
      answers,
      rows: shapeOf(await rowsOfOrganisation(server, world.organisation.id)),
    })),
  );
}

test('among neighbours, each organisation is answered and ends as it would have alone', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(round, { minLength: 25, maxLength: 35 }), async rounds => {
      const together = await play(rounds, ORGANISATIONS);
      for (const index of ORGANISATIONS) {
        expect(together[index]).toEqual((await play(rounds, [index]))[0]);
      }
    }),
    { seed: 2027, numRuns: 4, endOnFailure: true },
  );
});
