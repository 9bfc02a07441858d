import { connect } from 'node:net';
import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';
import { prepared } from '../../src/db';
import { rowsOf } from '../../src/db/engines/engine';
import { openTestEngine, startServer } from '../support';

// One connection, so that every call inherits it from the call before.
const server = await startServer({ engine: await openTestEngine(undefined, 1) });
afterAll(server.close);
const [ours, theirs] = [await server.addIsp(), await server.addIsp()];
const gate = server.crossings.gateOf(ours.organisation.id);

async function expectCleanConnection() {
  const [state] = await server.keeper.borrow('test', connection =>
    rowsOf(
      connection,
      `select current_org() as org, current_user = session_user as "ownRole",
      now() = statement_timestamp() or pg_current_xact_id_if_assigned() is null as "noWrites"`,
    ),
  );
  expect(state).toEqual({ org: null, ownRole: true, noWrites: true });
  expect((await theirs.owner.ok.get('/teams')).items).toEqual([theirs.team]);
  expect((await ours.owner.ok.get('/teams')).items).toEqual([ours.team]);
}

test('a query with no WHERE clause reads and changes only its own organisation', async () => {
  const rows = await server.sql(
    ours.organisation.id,
    sql`update users set name = name returning org_id`,
  );
  expect(rows).toEqual(Array(3).fill({ orgId: ours.organisation.id }));
  await expectCleanConnection();
});

test("a row cannot be written into, or made to point at, another's organisation", async () => {
  const attempt = query => server.sql(ours.organisation.id, query);
  await expect(
    attempt(sql`insert into teams (org_id, name) values (${theirs.organisation.id}, 'Planted')`),
  ).rejects.toThrow('row-level security');
  await expect(
    attempt(
      sql`insert into team_members (user_id, team_id) values (${ours.owner.id}, ${theirs.team.id})`,
    ),
  ).rejects.toThrow('foreign key');
  await expectCleanConnection();
});

test('nothing carries over after the work throws', async () => {
  const work = gate.transaction(async tx => {
    await tx.insertInto('teams').values({ name: 'Half done' }).execute();
    throw new Error('halfway');
  });
  await expect(work).rejects.toThrow('halfway');
  await expectCleanConnection();
});

test('a swallowed database error fails the transaction instead of seeming to succeed', async () => {
  const work = gate.transaction(async tx => {
    await tx.insertInto('teams').values({ name: 'Half done' }).execute();
    await sql`select 1 / 0`.execute(tx).catch(() => undefined);
  });
  await expect(work).rejects.toThrow('division by zero');
  await expectCleanConnection();
});

test('nothing carries over after a one-trip statement fails', async () => {
  await expect(gate.trip(prepared('select 1 / $1::int')(0))).rejects.toThrow('division by zero');
  await expectCleanConnection();
});

test('nothing carries over after a statement times out', async () => {
  const work = gate.transaction(async tx => {
    await sql`set local statement_timeout = 20`.execute(tx);
    // PGlite has no timer, so there the statement raises the timeout's error by itself.
    await sql`do $$ begin perform pg_sleep(0.2); raise query_canceled; end $$`.execute(tx);
  });
  await expect(work).rejects.toMatchObject({ code: '57014' });
  await expectCleanConnection();
});

test('a handle that outlives its transaction is dead', async () => {
  const { leaked } = await gate.transaction(async tx => ({ leaked: tx }));
  await expect(leaked.selectFrom('teams').selectAll().execute()).rejects.toThrow('has ended');
});

test('nothing carries over after a caller hangs up', async () => {
  const { port } = new URL(await server.listen());
  const borrow = vi.spyOn(server.keeper, 'borrow');
  for (let i = 0; i < 20; i += 1) {
    const socket = connect(Number(port), '127.0.0.1');
    const request = `GET /users HTTP/1.1\r\nhost: test\r\nauthorization: Bearer ${ours.owner.token}\r\n\r\n`;
    await new Promise(resolve => socket.write(request, resolve));
    socket.destroy();
    await expectCleanConnection();
  }
  expect(
    borrow.mock.calls.filter(([lane]) => lane === ours.organisation.id).length,
  ).toBeGreaterThan(40);
});
