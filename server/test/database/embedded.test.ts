import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { openEmbedded } from '../../src/db/engines/embedded';
import { rowsOf } from '../../src/db/engines/engine';
import { addIsp, signIn, spawnServer } from '../support';

const root = fs.mkdtempSync(path.join(os.tmpdir(), 'workforce-'));
afterAll(() => fs.rmSync(root, { recursive: true }));

test('every commit reaches the disk through fsync', async () => {
  const engine = await openEmbedded(path.join(root, 'sync'));
  const connection = await engine.connect();
  await connection.script('create table notes (n integer)');
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let n = 0; n < 100; n += 1) {
    await rowsOf(connection, 'insert into notes values ($1)', [n]);
  }
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(100);
  fsync.mockRestore();
  await engine.close();
});

test('upkeep gathers statistics and moves the checkpoint on', async () => {
  const engine = await openEmbedded(path.join(root, 'sync'));
  const connection = await engine.connect();
  const checkpoint = () => rowsOf(connection, 'select redo_lsn::text from pg_control_checkpoint()');
  const before = await checkpoint();
  await connection.script('create table many as select generate_series(1, 5000) as n');
  await engine.tidy!(connection);
  expect(await rowsOf(connection, `select reltuples from pg_class where relname = 'many'`)).toEqual(
    [{ reltuples: 5000 }],
  );
  expect(await checkpoint()).not.toEqual(before);
  await engine.close();
});

test("a second server is refused the folder, and a killed one's lock clears itself", async () => {
  const env = { DATA_DIR: path.join(root, 'lock') };
  const first = await spawnServer(env);
  const { technician } = await addIsp(first.url);
  await expect(spawnServer(env)).rejects.toThrow('Another server is using');
  await first.stop('SIGKILL');

  const next = await spawnServer(env);
  expect((await signIn(next.url, technician.email)).id).toBe(technician.id);
  expect(await next.stop()).toBe(0);
});
