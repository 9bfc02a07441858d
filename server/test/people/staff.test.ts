import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { PASSWORD, startServer } from '../support';

const server = await startServer();
afterAll(server.close);
const isp = await server.addIsp();

const newcomer = { name: 'Newcomer', role: 'field', password: PASSWORD };

test('a person is stored with a normalised number and never with a password', async () => {
  const user = await isp.owner.ok.post('/users', { ...newcomer, phone: '০১৭১১-২২২৩৩৩', email: '' });
  expect(user).toMatchObject({ phone: '+8801711222333', email: null, teamIds: [], active: true });
  expect(JSON.stringify(user)).not.toMatch(/password|argon/i);
});

test.each([
  [{}, 422, 'contact_needed'],
  [{ phone: '017123456789012' }, 400, 'malformed'],
  [{ email: 'not an address' }, 400, 'malformed'],
  [{ email: 'a@example.com', password: 'short' }, 400, 'malformed'],
  [{ email: 'a@example.com', role: 'king' }, 400, 'malformed'],
  [{ email: 'a@example.com', teamIds: [randomUUID()] }, 404, 'not_found'],
  [{ email: isp.manager.email.toUpperCase() }, 409, 'email_taken'],
])('adding a person with %o is refused and stores nothing', async (fields, status, code) => {
  const before = await isp.owner.ok.get('/users');
  expect(await isp.owner.post('/users', { ...newcomer, ...fields })).toMatchObject({
    status,
    body: { code },
  });
  expect(await isp.owner.ok.get('/users')).toEqual(before);
});

test('an edit changes only what it names, and a new role holds on the next request', async () => {
  const person = await isp.addStaff('field', { phone: '01711000111' });
  expect((await person.get('/users')).status).toBe(403);
  expect(await isp.owner.ok.patch(`/users/${person.id}`, { role: 'manager' })).toMatchObject({
    email: person.email,
    phone: '+8801711000111',
    teamIds: [isp.team.id],
  });
  expect((await person.get('/users')).status).toBe(200);
});

test('the last active owner cannot be disabled or demoted', async () => {
  const { owner } = await server.addIsp();
  for (const change of [{ active: false }, { role: 'manager' }]) {
    expect((await owner.patch(`/users/${owner.id}`, change)).body.code).toBe('last_owner');
  }
  expect((await owner.ok.get('/me')).user).toMatchObject({ role: 'owner', active: true });
});

test('two owners who step down at once leave one', async () => {
  const { owner, manager, addStaff } = await server.addIsp();
  const owners = [owner, await addStaff('owner')];
  await Promise.all(owners.map(one => one.patch(`/users/${one.id}`, { role: 'support' })));
  const { items } = await manager.ok.get('/users');
  expect(items.filter(user => user.role === 'owner')).toHaveLength(1);
});

test('lists page without gaps or repeats, and refuse a cursor that they did not give', async () => {
  await Promise.all(['East', 'West'].map(name => isp.owner.ok.post('/teams', { name })));
  for (const path of ['/users', '/teams']) {
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await isp.owner.ok.get(`${path}?limit=2&cursor=${cursor}`);
      seen.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(seen).toEqual((await isp.owner.ok.get(path)).items);
    expect((await isp.owner.get(`${path}?cursor=nonsense`)).status).toBe(400);
  }
});

test('settings change one at a time, and nonsense is refused with the allowed range', async () => {
  const geofence = { lat: 23.8, lng: 90.4, radiusM: 200 };
  await isp.owner.ok.patch('/organisation', { geofence });
  expect(await isp.owner.ok.patch('/organisation', { autoStopHours: 9 })).toMatchObject({
    geofence,
    autoStopHours: 9,
  });
  expect((await isp.owner.ok.patch('/organisation', { geofence: null })).geofence).toBeNull();

  const message = async (body: object) =>
    (await isp.owner.patch('/organisation', body)).body.message;
  expect(await message({ autoStopHours: 0 })).toContain('from 1 to 24');
  expect(await message({ pingRetentionDays: 1.5 })).toContain('from 7 to 3650');
  expect(await message({ geofence: { ...geofence, radiusM: -5 } })).toContain('from 50 to 500000');
});

test.each([
  ['BDT', 2],
  ['IDR', 0],
  ['KWD', 3],
])('an organisation in %s counts %i decimals', async (currency, currencyDecimals) => {
  expect((await server.addIsp({ currency })).organisation).toMatchObject({ currencyDecimals });
});

test('edits of one person that arrive together are all kept', async () => {
  const { id } = await isp.addStaff('field');
  const edits = [{ name: 'Renamed' }, { email: 'moved@example.com' }, { phone: '+8801766600001' }];
  await Promise.all(edits.map(edit => isp.owner.ok.patch(`/users/${id}`, edit)));
  expect(await isp.owner.ok.get(`/users/${id}`)).toMatchObject(Object.assign({}, ...edits));
});
