import fs from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test } from 'vitest';
import { version } from '../../../package.json';
import { EMBEDDED_MAJOR_VERSION, openEmbedded } from '../../src/db/engines/embedded';
import { rowsOf, withConnection } from '../../src/db/engines/engine';
import { MIGRATIONS } from '../../src/db/migrations';
import { newFolder } from '../faults/support/store';
import { type Client, clientOf, openTestEngine, signIn, startServer } from '../support';

const RELEASES = fs.readdirSync(import.meta.dirname).filter(name => /^\d/.test(name));

test('this version has a stored sample', () => {
  expect(RELEASES).toContain(version);
});

describe.each(RELEASES)('what release %s stored', release => {
  const read = (name: string) =>
    fs.readFileSync(path.join(import.meta.dirname, release, name), 'utf8');
  const { now, email, token, answers } = JSON.parse(read('answers.jsonl'));

  async function expectSameAnswers(client: Client) {
    for (const [call, answer] of Object.entries<object>(answers)) {
      expect(await client.ok.get(call), call).toMatchObject(answer);
    }
  }

  test('its migrations are unchanged and still run first: add a new one instead', () => {
    const blocks = /^-- (\d{4}-\S+)\n([^]*?);\ninsert into platform\.migrations/gm;
    const released = [...read('database.sql').matchAll(blocks)].map(block => block.slice(1));
    expect(released.length).toBeGreaterThan(0);
    expect(Object.entries(MIGRATIONS).slice(0, released.length)).toEqual(released);
  });

  test('its database opens, with its tokens still good', async () => {
    const engine = await openTestEngine();
    await withConnection(engine, async connection => {
      // Roles belong to the cluster, so a dump does not hold them.
      for (const role of ['workforce_tenant', 'workforce_crossing']) {
        await connection.script(`do $$ begin create role ${role}; grant ${role} to current_user;
          exception when duplicate_object or unique_violation then null; end $$`);
      }
      await connection.script(read('database.sql'));
    });
    const server = await startServer({ engine });
    onTestFinished(server.close);
    server.clock.set(now);
    await expectSameAnswers(clientOf(server.app, token));
  });

  test('its archive restores', async () => {
    const server = await startServer();
    onTestFinished(server.close);
    server.clock.set(now);
    const archive = gzipSync(read('organisation.jsonl'));
    await server.operator.ok.post('/operator/organisations/restore', archive);
    await expectSameAnswers(await signIn(server.app, email));
  });
});

test("PGlite's major version is the stored one, and a folder of another is refused", async () => {
  const engine = await openTestEngine('embedded');
  const text = `select current_setting('server_version_num')::int / 10000 as major`;
  expect(await rowsOf(await engine.connect(), text)).toEqual([{ major: +EMBEDDED_MAJOR_VERSION }]);
  await engine.close();

  const dataDir = newFolder();
  fs.mkdirSync(path.join(dataDir, 'database'));
  fs.writeFileSync(path.join(dataDir, 'database/PG_VERSION'), '17\n');
  await expect(openEmbedded(dataDir)).rejects.toThrow('holds a PostgreSQL 17 database');
  expect(fs.readdirSync(path.join(dataDir, 'database'))).toEqual(['PG_VERSION']);
});
