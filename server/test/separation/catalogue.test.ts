import { afterAll, expect, test } from 'vitest';
import { rowsOf, withConnection } from '../../src/db/engines/engine';
import { tenantTable } from '../../src/db/migrations/walls';
import { findWallGaps } from '../../src/db/wallCheck';
import { POSTGRES_URL, openTestEngine, startServer } from '../support';

const engine = await openTestEngine();
const server = await startServer({ engine });
afterAll(server.close);

const gapsAfter = (change: string, findGaps = findWallGaps) =>
  withConnection(engine, async connection => {
    await connection.script(`begin; ${change}`);
    const gaps = await findGaps(connection);
    await connection.script('rollback');
    return gaps;
  });

test('every table has forced row-level security, its policy and organisation-first keys', async () => {
  expect(await gapsAfter('')).toEqual([]);
});

test.each([
  ['drop policy tenant on tickets', 'tickets lacks the tenant policy'],
  ['alter policy tenant on tickets using (true)', 'tickets lacks the tenant policy'],
  ['alter policy tenant on tickets with check (true)', 'tickets lacks the tenant policy'],
  ['create policy extra on tickets using (true)', 'tickets has the extra policy extra'],
  ['alter table tickets no force row level security', 'tickets lacks forced row-level security'],
  ['create table fresh (id uuid primary key)', 'fresh lacks forced row-level security'],
  [tenantTable('fresh', 'id uuid'), 'fresh has no primary key'],
  [tenantTable('fresh', 'id uuid primary key'), 'The key fresh_pkey does not start with org_id'],
  ['create unique index one on customers (account_no)', 'The key one does not start with org_id'],
  [
    `alter table customers add unique (id);
     alter table tickets add constraint plain foreign key (customer_id) references customers (id)`,
    'The foreign key plain does not start with org_id',
  ],
  ['create view everyone as select * from users', 'everyone is a view'],
  ['grant truncate on tickets to workforce_tenant', 'more rights on tickets'],
  ['grant select on customers to workforce_crossing', 'more rights on customers'],
  [
    'create function peek() returns bigint language sql security definer return 1',
    "peek runs with its owner's rights",
  ],
])('the check catches: %s', async (change, gap) => {
  expect((await gapsAfter(change)).join('\n')).toContain(gap);
});

/** Ids that no foreign key could hold: a row's own, or one that may be of any table. */
const FREE_IDS = ['org_id', 'id', 'key', 'client_id', 'target_id', 'run_id'];

/** Columns whose migration says why they have no foreign key. No caller's id ever reaches them. */
const UNKEYED = ['customer_terms.customer_id'];

async function findUnkeyedIds(connection) {
  const rows = await rowsOf<{ name: string }>(
    connection,
    `select relname || '.' || attname as name from pg_class t join pg_attribute on attrelid = t.oid
     where relkind = 'r' and relnamespace = 'public'::regnamespace and atttypid = 'uuid'::regtype
       and attname::text <> all ($1::text[]) and not exists (select from pg_constraint
         where conrelid = t.oid and contype = 'f' and attnum = any (conkey))`,
    [FREE_IDS],
  );
  return rows.map(row => row.name).filter(name => !UNKEYED.includes(name));
}

test('every id that points at a row is in a composite key, and a dropped key is caught', async () => {
  expect(await gapsAfter('', findUnkeyedIds)).toEqual([]);
  const drop = 'alter table tickets drop constraint tickets_org_id_customer_id_fkey';
  expect(await gapsAfter(drop, findUnkeyedIds)).toEqual(['tickets.customer_id']);
});

test('a working role that could bypass the policies is caught, or cannot be made', async () => {
  const outcome = await gapsAfter('alter role workforce_tenant bypassrls').catch(error => [
    error.message,
  ]);
  expect(outcome.join()).toMatch(POSTGRES_URL ? /superuser|permission denied/ : /could bypass/);
});

test('with no organisation set, the working role sees no row of any table', async () => {
  await (await server.addIsp()).addVisit();
  await withConnection(engine, async connection => {
    const tables = await rowsOf<{ tablename: string }>(
      connection,
      `select tablename from pg_tables where schemaname = 'public'`,
    );
    expect(tables.length).toBeGreaterThan(10);
    await connection.script('begin; set local role workforce_tenant');
    for (const { tablename } of tables) {
      expect(await rowsOf(connection, `select from ${tablename}`), tablename).toEqual([]);
    }
    await connection.script('rollback');
  });
});

test.each([
  ['drop policy tenant on customers', 'customers lacks the tenant policy'],
  [`insert into platform.migrations values ('2099-01-01-future')`, 'A newer release wrote'],
])('the server refuses to start after: %s', async (change, message) => {
  const other = await openTestEngine();
  await startServer({ engine: other });
  await withConnection(other, connection => connection.script(change));
  await expect(startServer({ engine: other })).rejects.toThrow(message);
  await other.close();
});
