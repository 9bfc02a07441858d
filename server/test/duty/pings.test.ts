import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { type Json, startServer } from '../support';
import { FENCE, HOUR, MINUTE, dutyOf, monday, onDuty, ping, pings, plus } from './support';

const server = await startServer();
afterAll(server.close);

// Far from a fence the batch is judged; with none it takes the one-trip path.
describe.each([
  ['no fence', null],
  ['a fence elsewhere', { ...FENCE, lng: FENCE.lng + 1 }],
])('with %s', (_name, geofence) => {
  test('three pings, the second at latitude 91: two stored, one rejected', async () => {
    const { duty, id } = await onDuty(server, { geofence });
    server.clock.set(monday('08:15'));
    const batch = pings('08:05', '08:15');
    batch[1].lat = 91;
    const reply = await duty.upload(id, batch);
    expect(reply.rejected).toEqual([{ id: batch[1].id, code: 'bad_position' }]);
    expect(reply.session).toEqual(await duty.read(id));
    expect(await duty.trail(id)).toMatchObject([
      { ...batch[0], sessionId: id, recordedOffline: true, receivedAt: monday('08:15') },
      { ...batch[2], recordedOffline: false },
    ]);
  });

  test('each bad ping gets its code and blocks no other', async () => {
    const { duty, id } = await onDuty(server, { geofence });
    const at = monday('08:10');
    server.clock.set(at);
    const [old, good] = [ping(monday('08:05')), ping(at, 0, { lat: 5e-324, accuracyM: 1e-7 })];
    await duty.upload(id, [old]);
    const bad = {
      future_time: ping(plus(at, 2 * MINUTE + 1)),
      wrong_session: ping(at, 0, { sessionId: randomUUID() }),
      before_check_in: ping(monday('07:57')),
      malformed: ping('yesterday'),
      bad_position: ping(at, 0, { accuracyM: -1 }),
    };
    const { rejected } = await duty.upload(id, [...Object.values(bad), null, good, good, old]);
    expect(rejected).toHaveLength(8);
    expect(rejected).toEqual(
      expect.arrayContaining([
        ...Object.entries(bad).map(([code, one]) => ({ id: one.id, code })),
        { id: null, code: 'malformed' },
        { id: good.id, code: 'duplicate' },
        { id: old.id, code: 'duplicate' },
      ]),
    );
    expect(await duty.trail(id)).toMatchObject([{ id: old.id }, { id: good.id }]);
  });

  test('a batch sent again over a slower link changes nothing', async () => {
    const { duty, id } = await onDuty(server, { geofence });
    server.clock.set(monday('08:20'));
    const batch = pings('08:05', '08:20');
    const first = await duty.upload(id, batch, { sentAt: monday('08:20') });
    const trail = await duty.trail(id);
    server.clock.advance(20_000);
    const again = await duty.upload(id, batch, { sentAt: monday('08:20') });
    expect(again.session).toEqual(first.session);
    expect(again.rejected).toEqual(batch.map(one => ({ id: one.id, code: 'duplicate' })));
    expect(await duty.trail(id)).toEqual(trail);
  });
});

test("times are shifted by the phone's clock error, and a first ping is moved up to the start", async () => {
  const { duty, id } = await onDuty(server);
  server.clock.set(monday('08:10'));
  await duty.upload(id, [ping(monday('06:59:45')), ping(monday('07:05:00.007'))], {
    sentAt: monday('07:10'),
  });
  expect((await duty.trail(id)).map((one: Json) => one.at)).toEqual([
    monday('08:00'),
    monday('08:05:00.007'),
  ]);
});

test('late pings inside a closed session are kept; later ones are acknowledged and dropped', async () => {
  const { duty, id } = await onDuty(server);
  server.clock.set(monday('08:10'));
  await duty.checkOut(id);
  server.clock.set(monday('09:00'));
  const reply = await duty.upload(id, pings('08:05', '08:30'));
  expect(reply).toMatchObject({ rejected: [], session: { endAt: monday('08:10') } });
  expect(await duty.trail(id)).toHaveLength(2);
});

test('one mocked ping marks the session', async () => {
  const { live } = await onDuty(server);
  expect((await live([ping(monday('08:05'))])).mocked).toBe(false);
  const batch = [ping(monday('08:10'), 0, { mocked: true }), ping(monday('08:15'))];
  expect((await live(batch)).mocked).toBe(true);
});

test('a gap of more than 30 minutes is a silent stretch, until late pings fill it', async () => {
  const { duty, id, live } = await onDuty(server);
  expect((await live([ping(monday('08:30')), ping(monday('09:00'))])).silences).toEqual([]);
  expect((await live([ping(monday('10:00'))])).silences).toEqual([
    { from: monday('09:00'), to: monday('10:00') },
  ]);
  expect((await duty.upload(id, [ping(monday('09:30'))])).session.silences).toEqual([]);
  server.clock.set(monday('10:31'));
  expect((await duty.checkOut(id)).silences).toEqual([
    { from: monday('10:00'), to: monday('10:31') },
  ]);
});

test('a batch and a session each have a size limit', async () => {
  const { duty, id, technician, organisation } = await onDuty(server);
  const many = Array.from({ length: 501 }, () => ping(monday('08:00')));
  expect((await technician.post('/duty/pings', { sessionId: id, pings: many })).status).toBe(400);
  expect((await duty.upload(id, many.slice(1))).rejected).toEqual([]);
  expect((await duty.upload(id, [])).session.id).toBe(id);

  const ids = new Set();
  for (let cursor = ''; cursor !== null;) {
    const page = await technician.ok.get(`/duty/sessions/${id}/pings?limit=200&cursor=${cursor}`);
    page.items.forEach((one: Json) => ids.add(one.id));
    cursor = page.nextCursor;
  }
  expect(ids.size).toBe(500);

  await server.sql(organisation.id, sql`update duty_sessions set ping_count = 19999`);
  const last = [ping(monday('08:00')), ping(monday('08:01'))];
  expect((await duty.upload(id, last)).rejected).toEqual([
    { id: last[1].id, code: 'too_many_pings' },
  ]);
});

test("old pings are deleted by each organisation's own setting; the evidence stays", async () => {
  const usual = await onDuty(server);
  await usual.live(pings('08:05', '08:10'));
  await usual.duty.checkOut(usual.id);
  const brief = await onDuty(server, { geofence: FENCE, pingRetentionDays: 7 });
  const stopped = await brief.live(pings('08:05', '08:40', 900));

  server.clock.set(plus(stopped.endAt, 7 * 24 * HOUR));
  await server.jobs.run('pingRetention');
  expect(await brief.duty.trail(brief.id)).toHaveLength(8);

  server.clock.advance(1);
  await server.jobs.run('pingRetention');
  await brief.duty.upload(brief.id, [ping(monday('08:07'))]);
  expect(await brief.duty.trail(brief.id)).toEqual([]);
  expect(await dutyOf(brief.manager).read(brief.id)).toEqual({ ...stopped, trailDeleted: true });
  expect(await usual.duty.trail(usual.id)).toHaveLength(2);

  server.clock.advance(83 * 24 * HOUR);
  await server.jobs.run('pingRetention');
  expect(await server.sql(usual.organisation.id, sql`select id from pings`)).toEqual([]);
});

test.each([null, FENCE])('the usual upload takes one transaction (fence: %j)', async geofence => {
  const { duty, id } = await onDuty(server, { geofence });
  server.clock.set(monday('09:00'));
  const connect = vi.spyOn(server.keeper.engine, 'connect');
  const { session } = await duty.upload(id, pings('08:05', '09:00', 150));
  expect([connect.mock.calls.length, session.lastPingAt]).toEqual([1, monday('09:00')]);
  connect.mockRestore();
});
