import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, expect, test } from 'vitest';
import { DHAKA, PASSWORD, startServer } from '../support';
import { CASES } from './cases';
import { addWorld, send } from './world';

const lines: string[] = [];
const server = await startServer({ log: pino({}, { write: line => lines.push(line) }) });
afterAll(server.close);

test('logs name the organisation and hold no password, token or position', async () => {
  const world = await addWorld(server);
  const { owner, organisation } = world;
  for (const [call, prepare] of Object.entries(CASES)) {
    await send(owner, call, await prepare(world, owner));
  }
  // A database error quotes the failing row, and an address may hold anything.
  await server.keeper.borrow('test', connection =>
    connection.script('alter table customers add check (lat < 0) not valid'),
  );
  expect((await owner.post('/customers', { name: 'N', accountNo: 'N', ...DHAKA })).status).toBe(
    500,
  );
  await owner.get(`/customers?search=${DHAKA.lat}`);
  await owner.get(`/nowhere?token=${owner.token}`);

  const signedIn = lines
    .map(line => JSON.parse(line))
    .filter(({ route }) => route && !/login|operator/.test(route));
  expect(signedIn.length).toBeGreaterThan(100);
  expect(signedIn.filter(line => line.org !== organisation.id)).toEqual([]);
  const hashes = await server.sql(organisation.id, sql`select hash from tokens`);
  for (const secret of [
    PASSWORD,
    owner.token,
    DHAKA.lat,
    DHAKA.lng,
    ...hashes.map(row => row.hash),
  ]) {
    expect(lines.join()).not.toContain(String(secret));
  }
});
