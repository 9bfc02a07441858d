import { DAY_MS } from '@workforce/domain';
import { sql } from 'kysely';
import { afterAll, afterEach, expect, test } from 'vitest';
import { PASSWORD, clientOf, signIn, startServer } from '../support';

const server = await startServer();
afterAll(server.close);
afterEach(server.clock.release);
const [isp, rival] = [
  await server.addIsp({ name: 'Alpha' }),
  await server.addIsp({ name: 'Beta' }),
];

const login = (identifier: string, password = PASSWORD, accountId?: string) =>
  server.anonymous.post('/auth/login', { identifier, password, accountId });

test('an identifier is accepted as people type it', async () => {
  const { id } = await isp.addStaff('field', { phone: '01712-345678', email: 'Rina@Example.com' });
  for (const typed of [
    'rina@example.com',
    '  RINA@example.COM ',
    '01712345678',
    '01712 345-678',
    '+8801712345678',
    '+880 1712-345678',
    '8801712345678',
    '008801712345678',
    '০১৭১২৩৪৫৬৭৮',
    '٠١٧١٢٣٤٥٦٧٨',
    '\u202a+880 1712 345678\u202c',
  ]) {
    expect((await login(typed)).body.user?.id, typed).toBe(id);
  }
  expect((await login('01812345678')).status).toBe(401);
  expect((await login('neither')).body).toMatchObject({ code: 'malformed', field: 'identifier' });
});

test('an unknown identifier is answered like a wrong password, also once throttled', async () => {
  const known = await isp.addStaff('field');
  const answers = async (identifier: string) => {
    const seen = [];
    for (let attempt = 0; attempt < 11; attempt += 1) {
      const { status, body } = await login(identifier, 'wrong password');
      seen.push([status, body.code, status === 401 && body.message]);
    }
    return seen;
  };
  const wrong = await answers(known.email);
  expect(wrong[0]).toEqual([401, 'incorrect_credentials', 'Incorrect credentials']);
  expect(wrong.map(([status]) => status)).toEqual([...Array(10).fill(401), 429]);
  expect(await answers('nobody@example.com')).toEqual(wrong);
});

test("wrong passwords throttle every spelling of one number, and no colleague's", async () => {
  await isp.addStaff('field', { phone: '01755500001' });
  await isp.addStaff('field', { phone: '01855500001' });
  for (let attempt = 0; attempt < 10; attempt += 1) {
    await login('01755500001', 'wrong password');
  }
  const refused = await login('+880 1755-500001');
  expect(refused.status).toBe(429);
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  expect((await login('01855500001')).status).toBe(200);
});

test("signing in to one's own account does not reset the count on a shared number", async () => {
  await isp.addStaff('contractor', { phone: '01755500002' });
  await rival.addStaff('contractor', { phone: '01755500002', password: 'my own password' });
  for (let attempt = 0; attempt < 10; attempt += 1) {
    expect((await login('01755500002', 'my own password')).status).toBe(200);
    await login('01755500002', 'a guess at the other');
  }
  expect((await login('01755500002', 'one more guess')).status).toBe(429);
});

test('one phone at two ISPs offers a choice only among the accounts that the password opens', async () => {
  const phone = '01755500003';
  const here = await isp.addStaff('contractor', { phone });
  const there = await rival.addStaff('contractor', { phone });

  const choice = await login(phone);
  expect(choice.status).toBe(409);
  expect(choice.body).toMatchObject({
    code: 'choose_account',
    accounts: [
      { id: here.id, organisationName: 'Alpha' },
      { id: there.id, organisationName: 'Beta' },
    ],
  });
  expect((await login(phone, PASSWORD, there.id)).body.organisation.name).toBe('Beta');
  expect((await login(phone, 'wrong password')).body).not.toHaveProperty('accounts');

  await rival.owner.ok.patch(`/users/${there.id}`, { password: 'another password' });
  expect((await login(phone)).body.user.id).toBe(here.id);
  expect((await login(phone, PASSWORD, there.id)).status).toBe(401);
});

test('"Account disabled" is said only after a correct password', async () => {
  const person = await isp.addStaff('support');
  await isp.owner.ok.patch(`/users/${person.id}`, { active: false });
  expect((await login(person.email, 'wrong password')).status).toBe(401);
  expect(await login(person.email)).toMatchObject({
    status: 403,
    body: { code: 'account_disabled', message: 'Account disabled, contact your manager' },
  });
});

test('sign-out revokes that token alone', async () => {
  const phone = await isp.addStaff('field');
  const desk = await signIn(server.app, phone.email);
  await phone.ok.post('/auth/logout');
  expect((await phone.get('/me')).status).toBe(401);
  expect((await desk.get('/me')).status).toBe(200);
});

test.each([{ active: false }, { password: 'a fresh password' }])(
  'the change %o revokes every token on its next request',
  async change => {
    const phone = await isp.addStaff('field');
    const desk = await signIn(server.app, phone.email);
    await Promise.all([phone.ok.get('/me'), desk.ok.get('/tickets')]);
    await isp.owner.ok.patch(`/users/${phone.id}`, change);
    expect((await phone.get('/me')).status).toBe(401);
    expect((await desk.get('/tickets')).status).toBe(401);
  },
);

test('a token is stored hashed and lasts 30 days', async () => {
  server.clock.set(Date.now());
  const person = await isp.addStaff('field');
  const stored = await server.sql(isp.organisation.id, sql`select * from tokens`);
  expect(JSON.stringify(stored)).not.toContain(person.token);
  server.clock.advance(30 * DAY_MS - 1);
  expect((await person.get('/me')).status).toBe(200);
  server.clock.advance(1);
  expect((await person.get('/me')).status).toBe(401);
  expect((await clientOf(server.app, 'made-up').get('/me')).status).toBe(401);
});

test("changing one's password needs the current one and signs out the other devices", async () => {
  const phone = await isp.addStaff('field');
  const desk = await signIn(server.app, phone.email);
  const newPassword = 'a fresh password';
  const slip = await phone.post('/auth/password', { currentPassword: 'slip', newPassword });
  expect(slip).toMatchObject({ status: 422, body: { code: 'wrong_password' } });

  await phone.ok.post('/auth/password', { currentPassword: PASSWORD, newPassword });
  expect((await phone.get('/me')).status).toBe(200);
  expect((await desk.get('/me')).status).toBe(401);
  expect((await login(phone.email)).status).toBe(401);
  expect((await login(phone.email, newPassword)).status).toBe(200);
});

test('right passwords sent at once are all let in, and use up no later attempt', async () => {
  const { email } = await isp.addStaff('field');
  const burst = await Promise.all(Array.from({ length: 22 }, () => login(email)));
  expect(burst.map(({ status }) => status)).toEqual(Array(22).fill(200));
  expect((await login(email)).status).toBe(200);
});

test('wrong passwords sent at once get no more than ten answers', async () => {
  const { email } = await isp.addStaff('field');
  const burst = await Promise.all(Array.from({ length: 14 }, () => login(email, 'wrong password')));
  expect(burst.filter(({ status }) => status === 401)).toHaveLength(10);
  expect((await login(email)).status).toBe(429);
});

test("an account under a neighbour's number gives no endless tries at their password", async () => {
  const phone = '01755500009';
  await isp.addStaff('contractor', { phone });
  const own = await rival.addStaff('contractor', { phone, password: 'my own password' });
  for (let attempt = 0; attempt < 50; attempt += 1) {
    expect((await login(phone, 'my own password')).status).toBe(200);
  }
  await rival.owner.ok.patch(`/users/${own.id}`, { password: PASSWORD });
  expect((await login(phone)).body).toMatchObject({ user: { id: own.id } });
});
