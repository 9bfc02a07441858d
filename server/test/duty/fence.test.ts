import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { type Json, startServer } from '../support';
import { FENCE, MINUTE, dutyOf, monday, north, onDuty, ping, pings, plus } from './support';

const server = await startServer();
afterAll(server.close);

const fenced = (settings: Json = {}) => onDuty(server, { geofence: FENCE, ...settings });

test('exactly 30 minutes outside does not stop duty; the next ping does, with evidence', async () => {
  const { duty, id, live } = await fenced();
  const run = [...pings('10:00', '10:30', 900), ping(plus(monday('10:30'), 1), 1400)];
  expect((await live([ping(monday('09:55')), ...run.slice(0, -1)])).status).toBe('open');
  await server.jobs.run('autoStop');
  const stopped = await live(run.slice(-1));
  expect(stopped).toMatchObject({
    endAt: run[7].at,
    endLat: north(1400).lat,
    endReason: 'auto_geofence',
    lateExcursions: [],
    evidence: { fence: FENCE, countedMs: 30 * MINUTE + 1, pings: run },
  });
  expect(await duty.alerts()).toMatchObject([
    {
      targetId: id,
      body:
        'Duty stopped at 10:30 AM because the phone had been outside the work area for more than ' +
        '30 minutes, since 10:00 AM, and was 1.2 km beyond its edge.',
    },
  ]);
  expect(await live([ping(monday('10:35'))])).toEqual(stopped);
  expect((await duty.checkIn()).status).toBe('open');
});

test.each([
  [900, 2000, null],
  [50_000, 2000, 'auto_geofence'],
  [229.5, 15, null],
  [230.5, 15, 'auto_geofence'],
])('40 minutes of pings %d m out, accuracy %d m: %s', async (metres, accuracyM, endReason) => {
  const { live } = await fenced();
  expect((await live(pings('10:00', '10:40', metres, { accuracyM }))).endReason).toBe(endReason);
});

test('one ping inside starts the count again', async () => {
  const { live } = await fenced();
  const day = [
    ...pings('10:00', '10:30', 900),
    ping(monday('10:35')),
    ...pings('10:40', '11:10', 900),
  ];
  expect(await live(day)).toMatchObject({ status: 'open', lateExcursions: [] });
  expect((await live([ping(monday('11:15'), 900)])).evidence.pings[0].at).toBe(monday('10:40'));
});

test('10:45 (inside) arrives before 10:00 to 10:40 (outside): on duty, marked', async () => {
  const { duty, id, live, manager } = await fenced();
  await live([ping(monday('10:45'), 10)]);
  const { session } = await duty.upload(id, pings('10:00', '10:40', 900));
  expect(session).toMatchObject({
    status: 'open',
    lastPingAt: monday('10:45'),
    lateExcursions: [{ from: monday('10:00'), to: monday('10:40') }],
  });
  const [entry] = (await manager.ok.get('/duty/team')).items;
  expect(entry.lastPosition).toMatchObject({ at: monday('10:45'), ...north(10) });

  expect((await live([ping(monday('10:50'), 900)])).lateExcursions).toHaveLength(1);
  const filled = await duty.upload(id, [ping(monday('10:22'))]);
  expect(filled.session.lateExcursions).toEqual([]);
});

test('one ping outside, then silence until 12:00: on duty, last seen 10:00', async () => {
  const { duty, id, live } = await fenced();
  await live([ping(monday('10:00'), 900)]);
  server.clock.set(monday('12:00'));
  await server.jobs.run('autoStop');
  expect(await duty.read(id)).toMatchObject({ status: 'open', lastPingAt: monday('10:00') });
  expect((await live(pings('12:00', '12:20', 900))).status).toBe('open');
  expect((await live([ping(monday('12:25'), 900)])).endAt).toBe(monday('12:25'));
});

test('a backlog that ends outside stops duty where it went over, and later pings go', async () => {
  const { duty, id } = await fenced();
  server.clock.set(monday('12:00'));
  const { session } = await duty.upload(id, pings('10:00', '12:00', 900).reverse());
  expect(session).toMatchObject({ endAt: monday('10:35'), lastPingAt: monday('10:35') });
  expect(await duty.trail(id)).toHaveLength(8);
});

test('a backlog of more than one batch, sent newest first, stops nobody who is back', async () => {
  const { duty, id } = await fenced();
  server.clock.set(monday('18:00'));
  const day = Array.from({ length: 600 }, (_, minute) =>
    ping(plus(monday('08:00'), minute * MINUTE), minute > 30 && minute < 550 ? 900 : 0),
  );
  await duty.upload(id, day.slice(100));
  await server.jobs.run('autoStop');
  expect((await duty.upload(id, day.slice(0, 100))).session).toMatchObject({
    status: 'open',
    lateExcursions: [{ from: monday('08:31'), to: monday('17:09') }],
  });
});

test.each([true, false])(
  'a backlog after the hour limit is marked and takes no hours (job ran: %s)',
  async jobRan => {
    const { duty, id } = await fenced();
    server.clock.set(monday('21:00'));
    if (jobRan) {
      await server.jobs.run('autoStop');
    }
    expect((await duty.upload(id, pings('15:00', '20:00', 900))).session).toMatchObject({
      endAt: monday('20:00'),
      endReason: 'auto_time',
      lateExcursions: [{ from: monday('15:00'), to: monday('20:00') }],
    });
    expect(await duty.alerts()).toHaveLength(1);
  },
);

test('a check-out from before the fence stop replaces it', async () => {
  const { duty, id, live } = await fenced();
  await live(pings('10:00', '10:35', 900));
  expect(await duty.checkOut(id, { at: monday('10:12') })).toMatchObject({
    endReason: 'manual',
    endLat: null,
    evidence: null,
    lateExcursions: [],
    lastPingAt: monday('10:10'),
  });
  expect(await duty.alerts()).toEqual([]);
});

test('the fence is frozen at check-in, and an exempt person has none', async () => {
  const { duty, owner, live, addStaff } = await onDuty(server);
  await owner.ok.patch('/organisation', { geofence: FENCE });
  const exempt = await addStaff('contractor', { fenceExempt: true });
  expect((await dutyOf(exempt).checkIn()).geofence).toBeNull();
  const session = await live(pings('10:00', '10:40', 900));
  expect(session.status).toBe('open');
  await duty.checkOut(session.id);
  expect((await duty.checkIn()).geofence).toEqual(FENCE);
});

describe('pause during visits', () => {
  async function travelling(pauseFenceDuringVisits: boolean) {
    const shift = await fenced({ pauseFenceDuringVisits });
    const visit = await shift.addVisit({ scheduledAt: monday('10:00') });
    const step = (status: string, at: string) =>
      shift.technician.ok.post(`/visits/${visit.id}/status`, {
        clientId: randomUUID(),
        status,
        at: monday(at),
        ...(status === 'failed' && { failReason: 'Nobody home' }),
      });
    return { ...shift, visit, step };
  }

  test('is off unless the owner switches it on', async () => {
    const { step, live } = await travelling(false);
    await step('travelling', '08:00');
    expect((await live(pings('10:00', '10:35', 900))).endReason).toBe('auto_geofence');
  });

  test('steps and pings queued together: the count starts when the visit ends', async () => {
    const { duty, id, step, live } = await travelling(true);
    server.clock.set(monday('12:00'));
    await step('travelling', '09:58');
    await step('failed', '11:27');
    const { session } = await duty.upload(id, pings('10:00', '12:00', 900));
    expect(session).toMatchObject({ status: 'open', lateExcursions: [] });
    expect((await duty.trail(id)).filter((one: Json) => one.duringVisit)).toHaveLength(18);
    expect((await live([ping(monday('12:05'), 900)])).evidence.pings[0].at).toBe(monday('11:30'));
  });

  test('a step that arrives after its pings still excuses the run so far', async () => {
    const { step, live } = await travelling(true);
    await live(pings('10:00', '10:30', 900));
    await step('travelling', '09:58');
    expect((await live([ping(monday('10:35'), 900)])).status).toBe('open');
  });

  test('reassigning the visit takes no excuse away', async () => {
    const { duty, id, step, live, visit, manager } = await travelling(true);
    await step('travelling', '08:00');
    await live(pings('10:00', '11:00', 900));
    await manager.ok.patch(`/visits/${visit.id}`, { technicianId: manager.id });
    await live([ping(monday('11:05'), 900)]);
    const { session } = await duty.upload(id, [ping(monday('09:00'), 900)]);
    expect(session).toMatchObject({ status: 'open', lateExcursions: [] });
  });
});
