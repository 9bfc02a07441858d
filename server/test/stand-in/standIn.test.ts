import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { afterAll, afterEach, expect, test } from 'vitest';
import { type Person, clientOf, signIn, spawnCommand, startServer } from '../support';

const child = spawnCommand([], { PORT: '0' }, ['--import', 'tsx', 'server/stand-in/main.ts']);
const exited = once(child, 'exit');
afterAll(async () => {
  child.kill();
  await exited;
});

const banner = await new Promise<string>((resolve, reject) => {
  let printed = '';
  child.stderr.on('data', chunk => (printed += chunk));
  child.stdout.on('data', chunk => /serving at \S+\n/.test((printed += chunk)) && resolve(printed));
  exited.then(() => reject(new Error(printed)));
});
const url = /serving at (\S+)/.exec(banner)![1]!;
const password = /Password for all: (\S+)/.exec(banner)![1]!;
const [one, other] = (await Promise.all(
  banner.match(/technician@\S+/g)!.map(email => signIn(url, email, password)),
)) as [Person, Person];

const setFault = (fault: object) => clientOf(url).send('PUT', '/stand-in/fault', fault);
afterEach(() => clientOf(url).send('DELETE', '/stand-in/fault'));

test('a token sees one organisation', async () => {
  const [ticket] = (await one.ok.get('/tickets')).items;
  expect(one.orgId).not.toBe(other.orgId);
  expect((await other.get(`/tickets/${ticket.id}`)).status).toBe(404);
});

test('it fails only the calls that it is aimed at, as many times as asked', async () => {
  await setFault({ mode: 'fail', path: '/tickets', method: 'GET', times: 2 });
  const statuses = [];
  for (const path of ['/tickets', '/me', '/tickets', '/tickets']) {
    statuses.push((await one.get(path)).status);
  }
  expect(statuses).toEqual([503, 200, 503, 200]);
});

test('it refuses with the given reason until it is cleared', async () => {
  await setFault({ mode: 'refuse', status: 409, code: 'busy', message: 'Not now' });
  expect(await one.get('/me')).toMatchObject({
    status: 409,
    body: { code: 'busy', message: 'Not now' },
  });
  await clientOf(url).send('DELETE', '/stand-in/fault');
  expect((await one.get('/me')).status).toBe(200);
});

test('a delayed call is overtaken by a later one', async () => {
  await setFault({ mode: 'delay', path: '/me', ms: 4000 });
  const slow = one.ok.get('/me').then(() => 'slow');
  expect(await Promise.race([slow, one.ok.get('/teams').then(() => 'quick')])).toBe('quick');
  expect(await slow).toBe('slow');
});

test('it does the work and drops the reply', async () => {
  const [{ customerId }] = (await one.ok.get('/tickets')).items;
  const clientId = randomUUID();
  await setFault({ mode: 'drop_reply', path: '/collections', times: 1 });
  await expect(
    one.post('/collections', { clientId, customerId, amountMinor: 500, method: 'cash' }),
  ).rejects.toThrow('fetch failed');
  expect(await one.ok.get(`/collections/${clientId}`)).toMatchObject({ amountMinor: 500 });
});

test('a fault that it does not know is refused and changes nothing', async () => {
  expect((await setFault({ mode: 'explode' })).status).toBe(400);
  expect(await clientOf(url).ok.get('/stand-in/fault')).toEqual({ fault: null });
});

test('the real server has no switch', async () => {
  const real = await startServer();
  const { status } = await real.anonymous.send('PUT', '/stand-in/fault', { mode: 'fail' });
  await real.close();
  expect(status).toBe(404);
});
