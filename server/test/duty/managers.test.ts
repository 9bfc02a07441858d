import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { afterAll, describe, expect, test } from 'vitest';
import { DHAKA, type Json, startServer } from '../support';
import { FENCE, HOUR, dutyOf, monday, north, onDuty, ping, plus } from './support';

const server = await startServer();
afterAll(server.close);

describe('the team board', () => {
  test('shows who is on duty, where, and at which visit', async () => {
    const { id, live, manager, owner, technician, addVisit } = await onDuty(server);
    await dutyOf(owner).checkIn();
    const visit = await addVisit({ scheduledAt: monday('09:00') });
    const step = { clientId: randomUUID(), status: 'travelling' };
    await technician.ok.post(`/visits/${visit.id}/status`, step);
    await live([ping(monday('08:45'), 500)]);

    expect(await manager.ok.get('/duty/team')).toMatchObject({
      counts: { onDuty: 2, offDuty: 1, silent: 1 },
      items: [
        { userId: owner.id, lastPosition: { at: monday('08:00'), ...DHAKA }, visit: null },
        {
          name: 'The Technician',
          session: { id },
          lastPosition: { at: monday('08:45'), ...north(500) },
          visit: { id: visit.id, status: 'travelling', customerName: 'Test Customer' },
        },
      ],
    });
    const first = await manager.ok.get('/duty/team?limit=1');
    const second = await manager.ok.get(`/duty/team?limit=1&cursor=${first.nextCursor}`);
    expect(second).toMatchObject({ items: [{ userId: technician.id }], nextCursor: null });
    expect((await manager.ok.get('/duty/team?search=TECH')).items).toHaveLength(1);
    expect((await technician.get('/duty/team')).status).toBe(403);
  });

  test('gives no position for someone off duty', async () => {
    const { duty, id, live, manager } = await onDuty(server);
    await live([ping(monday('08:05'))]);
    await duty.checkOut(id);
    expect((await manager.ok.get('/duty/team?show=off')).items).toMatchObject([
      { session: null },
      { session: null },
      { session: { id, status: 'closed' }, lastPosition: null },
    ]);
  });
});

describe('corrections', () => {
  test('keep the original and the evidence, and tell the person once', async () => {
    const { duty, id, manager } = await onDuty(server);
    server.clock.set(monday('22:00'));
    const change = { clientId: randomUUID(), endAt: monday('21:30') };
    const { body } = await dutyOf(manager).correct(id, change);
    expect(body).toMatchObject({
      endAt: monday('21:30'),
      endReason: 'auto_time',
      evidence: { at: monday('20:00') },
      corrections: [
        { byName: 'The Manager', before: { startAt: monday('08:00'), endAt: monday('20:00') } },
      ],
    });
    expect((await dutyOf(manager).correct(id, change)).body).toEqual(body);
    expect((await duty.alerts()).map((alert: Json) => alert.body).sort()).toEqual([
      'Duty stopped at 8:00 PM because it reached the 12-hour limit.',
      'The Manager changed the end from 8:00 PM to 9:30 PM: “Agreed by phone”',
    ]);
  });

  test("a manager's end stands, and an earlier queued check-out is shown beside it", async () => {
    const { duty, id, manager } = await onDuty(server);
    server.clock.set(monday('18:00'));
    await dutyOf(manager).correct(id, { endAt: 'now' });
    expect((await dutyOf(manager).correct(id, { endAt: 'now' })).body.code).toBe('already_ended');
    expect(await duty.checkOut(id, { at: monday('17:00') })).toMatchObject({
      endAt: monday('18:00'),
      endReason: 'manual',
      checkOut: { at: monday('17:00') },
    });
  });

  test('moving the start of an open session moves its day and its limit', async () => {
    const { duty, id, manager } = await onDuty(server);
    const { body } = await dutyOf(manager).correct(id, { startAt: plus(monday('00:00'), -HOUR) });
    expect(body).toMatchObject({ status: 'open', day: '2027-01-03' });
    server.clock.set(monday('11:01'));
    expect((await duty.read(id)).endAt).toBe(monday('11:00'));
  });

  test('may touch a neighbouring session, but never overlap it', async () => {
    const { duty, id, manager } = await onDuty(server);
    server.clock.set(monday('15:00'));
    await duty.checkOut(id, { at: monday('10:00') });
    const next = await duty.checkIn({ at: monday('12:00') });
    const { correct } = dutyOf(manager);
    const refused = [
      await correct(id, { endAt: monday('12:01') }),
      await correct(id, { startAt: monday('13:00'), endAt: monday('14:00') }),
      await correct(next.id, { startAt: monday('09:59') }),
      await correct(next.id, { startAt: monday('07:00') }),
    ];
    expect(refused.map(reply => reply.body.code)).toEqual(Array(4).fill('overlaps_session'));
    expect((await correct(id, { endAt: monday('12:00') })).status).toBe(200);
  });

  test('an open session cannot be left behind an earlier one', async () => {
    const { duty, id, manager, technician } = await onDuty(server);
    server.clock.set(monday('15:00'));
    await duty.checkOut(id, { at: monday('10:00') });
    const next = await duty.checkIn({ at: monday('12:00') });
    const before = { startAt: monday('05:00'), endAt: monday('06:00') };
    expect((await dutyOf(manager).correct(next.id, before)).status).toBe(200);
    const body = { clientId: randomUUID(), ...DHAKA, accuracyM: 5, at: monday('09:00') };
    expect((await technician.post('/duty/checkin', body)).body.code).toBe('overlaps_session');
  });

  test.each([
    [{ endAt: monday('07:00') }, 'bad_times'],
    [{ endAt: monday('13:00') }, 'bad_times'],
    [{ startAt: plus(monday('08:00'), -50 * HOUR) }, 'bad_times'],
    [{ startAt: monday('08:00') }, 'nothing_changed'],
    [{ endAt: 'now', reason: ' ' }, 'malformed'],
  ])('refuse %j', async (change, code) => {
    const { duty, id, manager } = await onDuty(server);
    server.clock.set(monday('12:00'));
    expect((await dutyOf(manager).correct(id, change)).body.code).toBe(code);
    expect(await duty.read(id)).toMatchObject({ status: 'open', corrections: [] });
  });

  test("are for this organisation's managers", async () => {
    const { duty, id, addStaff } = await onDuty(server);
    const stranger = dutyOf((await server.addIsp()).manager);
    const colleague = dutyOf(await addStaff('field'));
    expect((await duty.correct(id, { endAt: 'now' })).status).toBe(403);
    expect((await colleague.correct(id, { endAt: 'now' })).status).toBe(404);
    expect((await stranger.correct(id, { endAt: 'now' })).status).toBe(404);
  });
});

describe('the hours export', () => {
  const PERIOD = '/duty/hours?from=2027-01-04&to=2027-01-04';
  const rowsOf = (text: string): Json[] => parse(text, { bom: true, columns: true });

  test('lists sessions and totals; an open session adds no hours', async () => {
    const { duty, id, manager, technician } = await onDuty(server);
    server.clock.set(monday('23:00'));
    await dutyOf(manager).correct(id, { endAt: monday('16:15') });
    await duty.checkOut((await duty.checkIn({ at: monday('21:00') })).id, { at: monday('21:30') });
    await duty.checkIn();

    expect(rowsOf(await manager.ok.get(PERIOD))).toMatchObject([
      {
        Name: 'The Technician',
        Start: '2027-01-04 08:00:00',
        End: '2027-01-04 16:15:00',
        Hours: '8.25',
        Marks: 'Silent stretch; Corrected',
        'Original end': '2027-01-04 20:00:00',
      },
      { Duration: '0:30:00', Marks: 'Recorded offline' },
      { End: '', Hours: '', Status: 'On duty' },
    ]);
    expect(rowsOf(await manager.ok.get(`${PERIOD}&per=person`))).toMatchObject([
      { Contact: technician.email, Days: '1', Sessions: '3', Hours: '8.75', 'Still open': '1' },
    ]);
    expect(rowsOf(await manager.ok.get(`${PERIOD}&userId=${manager.id}`))).toEqual([]);
    expect((await technician.get(PERIOD)).status).toBe(403);
  });

  test('keeps every name as text, across more people than one slice holds', async () => {
    const { manager, addStaff } = await onDuty(server);
    const risky = ['=1+1', '+1', '-2+3', '@SUM(A1)', '007', '＝1'];
    const plain = ['রহিম', 'a,"b"', 'x;=1', ...Array.from({ length: 20 }, () => 'Same Name')];
    for (const name of [...risky, ...plain]) {
      await dutyOf(await addStaff('field', { name })).checkIn();
    }
    const { body, headers } = await manager.get(PERIOD);
    expect(headers['content-type']).toBe('text/csv; charset=utf-8');
    expect(body).toMatch(/^\uFEFFName,.*"x;=1"/s);
    const names = rowsOf(body).map(row => row.Name);
    expect(names.sort()).toEqual(
      [...risky.map(name => `'${name}`), ...plain, 'The Technician'].sort(),
    );
  });

  test('refuses a period that is backwards or too long', async () => {
    const { manager } = await server.addIsp();
    const get = (to: string) => manager.get(`/duty/hours?from=2027-01-01&to=${to}`);
    expect((await get('2026-12-31')).status).toBe(400);
    expect((await get('2027-04-03')).status).toBe(200);
    expect((await get('2027-04-04')).body.message).toContain('93 days');
  });
});

describe('settings', () => {
  test('a proposed fence counts the active customers that it leaves outside', async () => {
    const { owner, manager, addCustomer } = await server.addIsp();
    for (const place of [north(199.5), north(200.5), north(9000), { lat: null, lng: null }]) {
      await addCustomer(place);
    }
    const gone = await addCustomer(north(9000));
    await manager.ok.patch(`/customers/${gone.id}`, { active: false });
    expect(await owner.ok.post('/duty/fence-preview', FENCE)).toEqual({
      inside: 1,
      outside: 2,
      unlocated: 1,
    });
    expect((await manager.post('/duty/fence-preview', FENCE)).status).toBe(403);
  });

  test.each([
    [{ autoStopHours: 0 }, '1 to 24'],
    [{ geofence: { ...FENCE, radiusM: 1 } }, '50 to 500000'],
    [{ pingRetentionDays: 1 }, '7 to 3650'],
  ])('%j is refused with the allowed range', async (settings, range) => {
    const { owner } = await server.addIsp();
    expect((await owner.patch('/organisation', settings)).body.message).toContain(range);
  });
});
