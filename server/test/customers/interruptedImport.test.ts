import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { type Client, addIsp, clientOf, spawnServer, startServer } from '../support';
import { csv, customerRows } from './files';

const ROWS = 3000;
const file = csv(customerRows(ROWS));

const underWay = (client: Client) =>
  vi.waitUntil(async () => (await client.ok.get('/customers/import')).done > 0, {
    timeout: 60_000,
    interval: 10,
  });

test('a killed import leaves whole customers, and running it again finishes the job', async () => {
  const DATA_DIR = fs.mkdtempSync(path.join(os.tmpdir(), 'import-'));
  let server = await spawnServer({ DATA_DIR });
  onTestFinished(async () => {
    await server.stop();
    fs.rmSync(DATA_DIR, { recursive: true });
  });
  const { manager } = await addIsp(server.url);
  const killed = expect(manager.post('/customers/import', file)).rejects.toThrow();
  await underWay(manager);
  expect((await manager.post('/customers/import', Buffer.from('account,name'))).body.code).toBe(
    'import_running',
  );
  await server.stop('SIGKILL');
  await killed;

  server = await spawnServer({ DATA_DIR });
  const again = clientOf(server.url, manager.token);
  const { done } = await again.ok.get('/customers/import');
  expect(done).toBeLessThan(ROWS);
  const found = async (place: number) =>
    (await again.ok.get(`/customers?search=AC${String(place).padStart(7, '0')}`)).items.length;
  expect([await found(done - 1), await found(done)]).toEqual([1, 0]);
  expect(await again.ok.post('/customers/import', file)).toMatchObject({
    created: ROWS - done,
    updated: done,
    unchanged: done,
  });
}, 180_000);

test('a slice that fails at its last write leaves none of its customers', async () => {
  const server = await startServer();
  onTestFinished(server.close);
  const { manager, organisation } = await server.addIsp();
  const alter = (change: string) =>
    server.keeper.borrow('test', connection => connection.script(change));
  const counts = () =>
    server.sql(
      organisation.id,
      sql`select (select count(*) from customers) as customers,
      (select count(distinct customer_id) from customer_terms) as searchable,
      (select count(*) from location_tasks) as tasks`,
    );

  await alter(`create sequence writes; grant usage on sequence writes to public;
    alter table location_tasks add constraint disk_full check (nextval('writes') < 150)`);
  const small = csv(customerRows(500));
  expect((await manager.post('/customers/import', small)).status).toBe(500);
  expect(await counts()).toEqual([{ customers: 200, searchable: 200, tasks: 100 }]);

  await alter('alter table location_tasks drop constraint disk_full');
  expect(await manager.ok.post('/customers/import', small)).toMatchObject({
    created: 300,
    unchanged: 200,
  });
  expect(await counts()).toEqual([{ customers: 500, searchable: 500, tasks: 250 }]);
});
