import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { OPERATOR_TOKEN, addIsp, clientOf } from '../support';
import { startCrew, until } from './support/crew';
import { COMMAND, newFolder, serve } from './support/store';
import { SET_UP, WORKING_ROLES, mountSmallDisk, startPostgres } from './support/system';

test('the embedded engine on a full disk gives 503, and has lost nothing afterwards', async () => {
  const disk = await mountSmallDisk();
  const env = { DATA_DIR: disk.folder };
  let server = await serve(env);
  const crew = await startCrew(server.url);
  await crew.sees('acknowledged', 50);

  disk.fill();
  await crew.sees('unavailable', 40);
  disk.free();
  await crew.sees('acknowledged', 50);

  disk.fill();
  await crew.sees('unavailable', 10);
  await server.stop('SIGKILL');
  disk.free();
  server = await serve(env);
  crew.moveTo(server.url);
  await crew.sees('acknowledged', 50);
  await crew.expectNothingLost();
});

test('PostgreSQL on a full disk gives 503, and has lost nothing afterwards', async () => {
  const disk = await mountSmallDisk();
  const postgres = await startPostgres(disk.folder);
  await postgres.administer(...SET_UP, ...WORKING_ROLES);
  const { url } = await serve({ DATABASE_URL: postgres.urlOf('workforce') });
  const crew = await startCrew(url);
  await crew.sees('acknowledged', 50);

  disk.fill();
  await crew.sees('unavailable', 40);
  await postgres.halt();
  disk.free();
  await postgres.start();
  await crew.sees('acknowledged', 50);
  await crew.expectNothingLost();
  expect(crew.counts.unanswered).toBe(0);
});

test('a full disk under the log and the temporary folder stops only what needs it', async () => {
  const disk = await mountSmallDisk();
  const logFile = path.join(disk.folder, 'server.log');
  const log = fs.openSync(logFile, 'a');
  const env = { PORT: '0', DATA_DIR: newFolder(), TMPDIR: disk.folder, OPERATOR_TOKEN };
  const child = spawn(process.execPath, [...COMMAND, 'serve'], {
    env,
    stdio: ['ignore', log, log],
  });
  onTestFinished(() => {
    child.kill('SIGKILL');
  });
  const logged = (pattern: RegExp) => pattern.exec(fs.readFileSync(logFile, 'utf8'));
  await until(() => logged(/serving at (\S+)\n/));
  const url = logged(/serving at (\S+)\n/)![1]!;
  const { organisation, technician } = await addIsp(url);
  const archive = () =>
    clientOf(url, OPERATOR_TOKEN).get(`/operator/organisations/${organisation.id}/export`);

  disk.fill();
  for (let call = 0; call < 100; call += 1) {
    await technician.ok.get('/me');
  }
  expect((await archive()).status).toBe(503);
  disk.free();
  expect((await archive()).status).toBe(200);
  await technician.ok.get('/home');
  await until(() => logged(/"route":"\/home"/));

  disk.fill();
  for (let call = 0; call < 100; call += 1) {
    await technician.ok.get('/me');
  }
  child.kill('SIGTERM');
  expect((await once(child, 'exit'))[0]).toBe(0);
});
