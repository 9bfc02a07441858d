import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { PASSWORD, signIn, startServer } from '../support';
import { runCommand } from './command';

const [server, other] = [await startServer(), await startServer()];
const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'workforce-'));
afterAll(async () => {
  await Promise.all([server.close(), other.close()]);
  fs.rmSync(folder, { recursive: true });
});
const url = await server.listen();
const org = (...args: string[]) => runCommand(url, ['org', ...args]);

const CREATE = ['--name', 'Padma', '--currency', 'bdt', '--country', 'BD', '--owner-name', 'Owner'];
const passwordIn = (out: string) => /Password: (\S+)/.exec(out)![1]!;

test('create prints a sign-in that works, and list shows the organisation', async () => {
  const { out } = await org(
    'create',
    ...CREATE,
    '--time-zone',
    'Asia/Dhaka',
    '--owner-phone',
    '01712345678',
  );
  const owner = await signIn(url, '01712345678', passwordIn(out));
  expect(owner.role).toBe('owner');
  expect((await org('list')).out).toMatch(new RegExp(`${owner.orgId} +active +BD +Padma`));
});

test('suspend revokes every token and refuses sign-in until resume', async () => {
  const [{ organisation, technician }, neighbour] = [await server.addIsp(), await server.addIsp()];
  const login = (password: string) =>
    server.anonymous.post('/auth/login', { identifier: technician.email, password });

  expect((await org('suspend', organisation.id)).out).toContain('is suspended');
  expect((await technician.get('/tickets')).status).toBe(401);
  expect((await login('wrong password')).status).toBe(401);
  expect((await login(PASSWORD)).body.code).toBe('organisation_suspended');
  expect((await neighbour.technician.get('/me')).status).toBe(200);

  await org('resume', organisation.id);
  expect((await technician.get('/me')).status).toBe(401);
  expect((await login(PASSWORD)).status).toBe(200);
});

test('reset-owner asks which owner when there are several', async () => {
  const { organisation, owner, addStaff } = await server.addIsp();
  const partner = await addStaff('owner');
  expect(await org('reset-owner', organisation.id)).toMatchObject({
    code: 1,
    err: expect.stringContaining(partner.email),
  });
  const { out } = await org('reset-owner', organisation.id, '--owner', owner.email);
  expect((await owner.get('/me')).status).toBe(401);
  expect((await signIn(url, owner.email, passwordIn(out))).id).toBe(owner.id);
  expect((await partner.get('/me')).status).toBe(200);
});

test('export and restore move an organisation to another server', async () => {
  const { organisation, technician, addTicket } = await server.addIsp();
  const ticket = await addTicket();
  const file = path.join(folder, 'moved.jsonl.gz');
  await org('export', organisation.id, file);
  expect((await org('restore', file)).err).toContain('already on the server');

  const otherUrl = await other.listen();
  expect((await runCommand(otherUrl, ['org', 'restore', file])).code).toBe(0);
  expect(await (await signIn(otherUrl, technician.email)).ok.get(`/tickets/${ticket.id}`)).toEqual(
    ticket,
  );
});

test('each mistake gets a message that names it, and a failing exit', async () => {
  const missing = path.join(folder, 'missing.jsonl.gz');
  const outcomes = await Promise.all([
    org('create', ...CREATE, '--time-zone', 'Dacca/Nowhere', '--owner-email', 'a@example.com'),
    org('create', ...CREATE, '--time-zone', 'Asia/Dhaka'),
    org('export', randomUUID(), missing),
    org('restore', missing),
    runCommand(url, ['org', 'list'], { OPERATOR_TOKEN: 'wrong' }),
  ]);
  expect(outcomes).toMatchObject(
    [
      /IANA time zone/,
      /mobile number or an e-mail/,
      /Organisation not found/,
      /No such file/,
      /OPERATOR_TOKEN/,
    ].map(message => ({ code: 1, err: expect.stringMatching(message) })),
  );
  expect(fs.readdirSync(folder).filter(name => name.startsWith('missing'))).toEqual([]);
});
