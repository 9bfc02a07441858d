import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { DHAKA, type Json, signIn, startServer } from '../support';
import { HOUR, MINUTE, checkInBody, dutyOf, monday, onDuty, pings, plus } from './support';

const server = await startServer();
afterAll(server.close);

describe('check-in', () => {
  test('opens a session under its clientId, and check-out needs no location', async () => {
    const { duty, id, technician } = await onDuty(server);
    expect(await duty.read(id)).toMatchObject({
      userId: technician.id,
      status: 'open',
      day: '2027-01-04',
      startAt: monday('08:00'),
      startLat: DHAKA.lat,
      recordedOffline: false,
      autoStopHours: 12,
    });
    server.clock.set(monday('08:20'));
    expect(await duty.checkOut(id)).toMatchObject({
      status: 'closed',
      endAt: monday('08:20'),
      endReason: 'manual',
      endLat: null,
    });
    expect(await duty.alerts()).toEqual([]);
  });

  test('two taps leave one session, still open', async () => {
    const { technician } = await server.addIsp();
    const first = checkInBody();
    const replies = await Promise.all(
      [first, first, checkInBody()].map(body => technician.post('/duty/checkin', body)),
    );
    const sessions = await dutyOf(technician).history();
    expect(sessions).toMatchObject([{ status: 'open' }]);
    for (const { status, body } of replies) {
      expect(body).toMatchObject(status === 200 ? sessions[0] : { code: 'already_on_duty' });
    }
    expect(replies.map(reply => reply.status)).toContain(409);
  });

  test.each([
    [{ accuracyM: 100.5 }, 422, 'poor_accuracy'],
    [{ lat: 91 }, 400, 'malformed'],
    [{ at: plus(monday('08:00'), 2 * MINUTE + 1) }, 422, 'future_time'],
    [{ at: plus(monday('08:00'), -72 * HOUR - 1) }, 422, 'too_old'],
  ])('refuses %j and changes nothing', async (fields, status, code) => {
    server.clock.set(monday('08:00'));
    const { technician } = await server.addIsp();
    const reply = await technician.post('/duty/checkin', checkInBody(fields));
    expect(reply).toMatchObject({ status, body: { code } });
    expect(await dutyOf(technician).history()).toEqual([]);
  });

  test('a phone set an hour wrong records the true time, marked as offline', async () => {
    server.clock.set(monday('09:00'));
    const { technician } = await server.addIsp();
    const queued = { at: monday('09:30'), sentAt: monday('10:00'), accuracyM: 100, mocked: true };
    expect(await dutyOf(technician).checkIn(queued)).toMatchObject({
      startAt: monday('08:30'),
      receivedAt: monday('09:00'),
      recordedOffline: true,
      mocked: true,
    });
  });

  test("a colleague's clientId reveals nothing", async () => {
    const { id, manager } = await onDuty(server);
    const reply = await manager.post('/duty/checkin', checkInBody({ clientId: id }));
    expect(reply).toMatchObject({ status: 409, body: { code: 'client_id_reused' } });
  });

  test('network delay is forgiven, a real overlap is not', async () => {
    const { duty, id, technician } = await onDuty(server);
    server.clock.set(monday('12:00'));
    await duty.checkOut(id);
    const overlap = await technician.post('/duty/checkin', checkInBody({ at: monday('11:57') }));
    expect(overlap).toMatchObject({ status: 422, body: { code: 'overlaps_session' } });

    const next = await duty.checkIn({ at: monday('11:59:45') });
    expect(next.startAt).toBe(monday('12:00'));
    const early = { clientId: randomUUID(), sessionId: next.id, at: monday('11:50') };
    expect((await technician.post('/duty/checkout', early)).body.code).toBe('before_check_in');
    expect((await duty.checkOut(next.id, { at: monday('11:59:50') })).endAt).toBe(monday('12:00'));

    const third = await duty.checkIn();
    expect((await duty.history()).map((session: Json) => session.id)).toEqual([
      third.id,
      next.id,
      id,
    ]);
  });
});

describe('check-out', () => {
  test('a repeat changes nothing, and never ends the next session', async () => {
    const { duty, id } = await onDuty(server);
    server.clock.set(monday('09:00'));
    const fields = { clientId: randomUUID(), ...DHAKA };
    const closed = await duty.checkOut(id, fields);
    expect(closed.endLat).toBe(DHAKA.lat);
    server.clock.set(monday('10:00'));
    const next = await duty.checkIn();
    expect(await duty.checkOut(id, fields)).toEqual(closed);
    expect(await duty.checkOut(id, { at: monday('08:30') })).toEqual(closed);
    expect((await duty.read(next.id)).status).toBe('open');
  });

  test('positions from after a queued check-out are not kept', async () => {
    const { duty, id, live } = await onDuty(server);
    await live(pings('08:05', '08:30'));
    expect(await duty.checkOut(id, { at: monday('08:12') })).toMatchObject({
      lastPingAt: monday('08:10'),
      recordedOffline: true,
      checkOut: { at: monday('08:12'), receivedAt: monday('08:30') },
    });
    expect(await duty.trail(id)).toHaveLength(2);
  });
});

describe('history', () => {
  test('a night shift is eight hours under the day that it started', async () => {
    server.clock.set('2027-07-13T22:00+06:00');
    const duty = dutyOf((await server.addIsp()).technician);
    const { id } = await duty.checkIn();
    server.clock.set('2027-07-14T06:00+06:00');
    await duty.checkOut(id);
    const [night] = await duty.history('from=2027-07-13&to=2027-07-13');
    expect(night.day).toBe('2027-07-13');
    expect(Date.parse(night.endAt) - Date.parse(night.startAt)).toBe(8 * HOUR);
    expect(await duty.history('from=2027-07-14')).toEqual([]);
  });

  test("midnight is the organisation's, and pages miss nothing", async () => {
    server.clock.set(plus(monday('00:00'), -1));
    const { technician } = await server.addIsp();
    const duty = dutyOf(technician);
    const ids = [];
    for (const step of [1, 0, 0, HOUR, HOUR]) {
      const { id } = await duty.checkIn();
      server.clock.advance(step);
      await duty.checkOut(id);
      ids.push(id);
    }
    expect(await duty.history('to=2027-01-03')).toMatchObject([{ id: ids[0], day: '2027-01-03' }]);
    expect(await duty.history(`from=${monday('00:30')}`)).toMatchObject([{ id: ids[4] }]);
    const seen = [];
    let cursor = '';
    do {
      const page = await technician.ok.get(
        `/duty/sessions?from=2027-01-04&limit=1&cursor=${cursor}`,
      );
      seen.push(page.items[0].id);
      cursor = page.nextCursor;
    } while (cursor);
    expect(seen.sort()).toEqual(ids.slice(1).sort());
  });
});

test('a session and its trail are for the person and for managers only', async () => {
  const { id, technician, manager, addStaff } = await onDuty(server);
  const colleague = await addStaff('technician');
  const stranger = (await server.addIsp()).owner;
  const statuses = async (person: typeof manager, sessionId: string) =>
    [
      await person.get(`/duty/sessions/${sessionId}`),
      await person.get(`/duty/sessions/${sessionId}/pings`),
      await person.post('/duty/pings', { sessionId, pings: pings('08:00', '08:00') }),
      await person.post('/duty/checkout', { clientId: randomUUID(), sessionId }),
      await person.get(`/duty/sessions?userId=${technician.id}`),
    ].map(reply => reply.status);

  expect(await statuses(manager, id)).toEqual([200, 200, 403, 403, 200]);
  expect(await statuses(colleague, id)).toEqual([404, 404, 404, 404, 403]);
  expect(await statuses(stranger, id)).toEqual([404, 404, 404, 404, 404]);
  expect(await statuses(technician, randomUUID())).toEqual([404, 404, 404, 404, 200]);
  expect(await dutyOf(technician).read(id)).toMatchObject({ status: 'open', lastPingAt: null });
});

describe('disabling an account', () => {
  test('ends its session, and says who did', async () => {
    const { id, owner, technician } = await onDuty(server);
    server.clock.set(monday('11:00'));
    await owner.ok.patch(`/users/${technician.id}`, { active: false });
    expect(await dutyOf(owner).read(id)).toMatchObject({
      endAt: monday('11:00'),
      endReason: 'manual',
      corrections: [{ byId: owner.id, reason: 'Account disabled' }],
    });
    const batch = { sessionId: id, pings: pings('10:00', '10:00') };
    expect((await technician.post('/duty/pings', batch)).status).toBe(401);

    await owner.ok.patch(`/users/${technician.id}`, { active: true });
    const back = await signIn(server.app, technician.email);
    expect((await back.ok.post('/duty/pings', batch)).session.lastPingAt).toBe(monday('10:00'));
  });

  test('adds no hours to a session that was already overdue', async () => {
    const { id, owner, technician } = await onDuty(server);
    server.clock.set(monday('23:00'));
    await owner.ok.patch(`/users/${technician.id}`, { active: false });
    expect(await dutyOf(owner).read(id)).toMatchObject({
      endAt: monday('20:00'),
      endReason: 'auto_time',
    });
  });
});

describe('a day queued on a phone that was away while another phone was used', () => {
  const tuesday = (clock: string) => plus(monday(clock), 24 * HOUR);

  async function setUp() {
    server.clock.set(tuesday('08:00'));
    const { technician } = await server.addIsp();
    const duty = dutyOf(technician);
    const newer = await duty.checkIn();
    server.clock.set(tuesday('17:00'));
    const send = (at: string) => technician.post('/duty/checkin', checkInBody({ at }));
    return { duty, newer, send };
  }

  test('is recorded before the newer session', async () => {
    const { duty, newer } = await setUp();
    await duty.checkOut(newer.id);
    for (const [from, to] of [
      ['08:00', '12:00'],
      ['13:00', '17:00'],
    ]) {
      const { id } = await duty.checkIn({ at: monday(from!) });
      await duty.checkOut(id, { at: monday(to!) });
    }

    expect(await duty.history()).toMatchObject([
      { startAt: tuesday('08:00'), endAt: tuesday('17:00') },
      { startAt: monday('13:00'), endAt: monday('17:00'), endReason: 'manual' },
      { startAt: monday('08:00'), endAt: monday('12:00'), endReason: 'manual' },
    ]);
    expect(await duty.alerts()).toEqual([]);
  });

  test('waits for an open session, and is refused where it could run into another', async () => {
    const { duty, newer, send } = await setUp();
    expect((await send(monday('08:00'))).body.code).toBe('already_on_duty');
    await duty.checkOut(newer.id);

    expect((await send(monday('20:01'))).body.code).toBe('overlaps_session');
    expect((await send(monday('20:00'))).body).toMatchObject({ endAt: tuesday('08:00') });
    expect((await send(monday('21:00'))).body.code).toBe('overlaps_session');
  });
});
