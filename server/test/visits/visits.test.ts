import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@workforce/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { DHAKA, type Isp, type Json, type Person, startServer } from '../support';

const server = await startServer();
afterAll(server.close);

let isp: Isp;
beforeEach(async () => {
  server.clock.set('2027-03-10T10:00:00+06:00');
  isp = await server.addIsp();
});

const FAR = { lat: DHAKA.lat + 0.01, lng: DHAKA.lng };

const step = (visit: Json, body: Json, person: Person = isp.technician) =>
  person.post(`/visits/${visit.id}/status`, { clientId: randomUUID(), ...body });
const tick = (visit: Json, index: number) =>
  isp.technician.post(`/visits/${visit.id}/checklist`, {
    clientId: randomUUID(),
    index,
    done: true,
  });
const read = (visit: Json) => isp.manager.ok.get(`/visits/${visit.id}`);
const alertsOf = async (person: Person) =>
  (await person.ok.get('/notifications')).items.filter((a: Json) => a.targetType === 'visit');
const titlesOf = async (person: Person) =>
  (await alertsOf(person)).map((a: Json) => a.title).sort();

async function underWay(fields: Json = {}) {
  const visit = await isp.addVisit(fields);
  await step(visit, { status: 'travelling' });
  return visit;
}

describe('scheduling', () => {
  it("starts from the organisation's checklist, tells the technician, and repeats safely", async () => {
    await isp.owner.ok.patch('/organisation', { visitChecklist: ['Test the line'] });
    const ticket = await isp.addTicket();
    const fields = {
      clientId: randomUUID(),
      customerId: ticket.customerId,
      ticketId: ticket.id,
      scheduledAt: '2027-03-11T14:30:00+06:00',
    };
    const visit = await isp.addVisit(fields);
    expect(visit).toMatchObject({
      status: 'scheduled',
      scheduledAt: '2027-03-11T08:30:00.000Z',
      checklist: [{ label: 'Test the line', done: false }],
      ticketNumber: 1,
      customer: ticket.customer,
    });
    expect(await isp.addVisit(fields)).toEqual(visit);
    expect(await alertsOf(isp.technician)).toMatchObject([
      { body: 'Test Customer, Thu 11 Mar, 2:30 PM', targetId: visit.id },
    ]);
  });

  it('refuses bad input and changes nothing', async () => {
    const visit = await isp.addVisit();
    const { customerId, technicianId, scheduledAt } = visit;
    const cases: [Json, number][] = [
      [{ scheduledAt: '2027-02-30T10:00:00Z' }, 400],
      [{ checklist: [{ label: '', done: false }] }, 400],
      [{ technicianId: null }, 400],
      [{ customerId: randomUUID() }, 404],
      [{ technicianId: randomUUID() }, 404],
      [{ ticketId: randomUUID() }, 404],
    ];
    for (const [wrong, status] of cases) {
      const body = { customerId, technicianId, scheduledAt, ...wrong };
      expect((await isp.manager.post('/visits', body)).status).toBe(status);
      expect((await isp.manager.patch(`/visits/${visit.id}`, wrong)).status).toBe(status);
    }
    expect((await isp.manager.ok.get('/visits?scope=team&when=all')).items).toEqual([visit]);
  });

  it('hides a visit from colleagues and keeps changes for managers', async () => {
    const visit = await isp.addVisit();
    const colleague = await isp.addStaff('field');
    const path = `/visits/${visit.id}`;
    expect((await colleague.get(path)).status).toBe(404);
    expect((await colleague.patch(path, {})).status).toBe(404);
    expect((await step(visit, { status: 'travelling' }, colleague)).status).toBe(404);
    expect((await isp.technician.patch(path, {})).status).toBe(403);
    expect((await isp.technician.get('/visits?scope=team')).status).toBe(403);
    expect((await step(visit, { status: 'cancelled' })).status).toBe(403);
    expect((await step(visit, { status: 'travelling' }, isp.manager)).status).toBe(403);
  });

  it('starts a reassigned visit over, and still answers the repeats of the one who lost it', async () => {
    const visit = await isp.addVisit();
    const travel = { clientId: randomUUID(), status: 'travelling' };
    await step(visit, travel);
    const next = await isp.addStaff('field');
    expect(
      await isp.manager.ok.patch(`/visits/${visit.id}`, { technicianId: next.id }),
    ).toMatchObject({ status: 'scheduled', travelStartedAt: null, technicianName: 'The Field' });
    expect(await titlesOf(next)).toEqual(['Visit assigned to you']);
    expect(await titlesOf(isp.technician)).toContain('Visit given to a colleague');
    await step(visit, { status: 'failed', failReason: 'Confidential' }, next);

    const { body } = await step(visit, travel);
    expect(body).toMatchObject({ status: 'travelling', withdrawn: true });
    expect(JSON.stringify(body)).not.toMatch(/Confidential|The Field/);
    expect((await step(visit, { status: 'on_site', ...DHAKA })).status).toBe(404);
  });

  it('tells the technician of a new time and of a cancellation, which is final', async () => {
    const visit = await underWay();
    const move = () =>
      isp.manager.patch(`/visits/${visit.id}`, { scheduledAt: server.clock.iso() });
    expect((await move()).body.status).toBe('travelling');
    await step(visit, { status: 'cancelled' }, isp.manager);
    expect(await titlesOf(isp.technician)).toEqual([
      'Visit assigned to you',
      'Visit cancelled',
      'Visit rescheduled',
    ]);
    expect(await move()).toMatchObject({ status: 409, body: { currentStatus: 'cancelled' } });
  });
});

describe('the job', () => {
  it('runs from travel to completion', async () => {
    const visit = await underWay({ checklist: [{ label: 'Splice', done: false }] });
    expect((await step(visit, { status: 'completed', note: 'Early' })).status).toBe(409);
    await step(visit, { status: 'on_site', ...DHAKA, accuracyM: 12 });
    expect((await tick(visit, 1)).body.code).toBe('no_such_step');
    await tick(visit, 0);
    expect((await step(visit, { status: 'completed', note: ' ' })).body.code).toBe('note_needed');
    const finish = { clientId: randomUUID(), status: 'completed', note: 'Done' };
    const { body } = await step(visit, finish);
    expect(body).toMatchObject({
      status: 'completed',
      arrivedLat: DHAKA.lat,
      arrivedAccuracyM: 12,
      checklist: [{ done: true }],
      overrideNote: null,
      mocked: false,
      recordedOffline: false,
    });
    expect((await step(visit, finish)).body).toEqual(body);
    expect((await tick(visit, 0)).status).toBe(409);
  });

  it('warns beyond 300 m, and shows managers the override and a mocked fix', async () => {
    const visit = await underWay();
    const arrive = { clientId: randomUUID(), status: 'on_site', ...FAR, mocked: true };
    expect(await step(visit, arrive)).toMatchObject({
      status: 422,
      body: { code: 'too_far', distanceM: 1112 },
    });
    await step(visit, { ...arrive, overrideNote: 'Pin is wrong' });
    expect(await read(visit)).toMatchObject({
      status: 'on_site',
      overrideDistanceM: 1112,
      overrideNote: 'Pin is wrong',
      mocked: true,
    });
  });

  it('keeps both times of an offline step, and keeps steps in order', async () => {
    const visit = await isp.addVisit();
    const at = server.clock.iso(-HOUR_MS);
    await step(visit, { status: 'travelling', at });
    await step(visit, { status: 'on_site', ...DHAKA, at: server.clock.iso(-HOUR_MS - 5000) });
    expect(await read(visit)).toMatchObject({
      travelStartedAt: at,
      arrivedAt: at,
      recordedOffline: true,
      receivedLate: { travelling: server.clock.iso(), on_site: server.clock.iso() },
    });
  });

  it('alerts each manager once when a visit fails', async () => {
    const visit = await isp.addVisit();
    expect((await step(visit, { status: 'failed' })).body.code).toBe('reason_needed');
    const fail = { clientId: randomUUID(), status: 'failed', failReason: 'Nobody home' };
    await step(visit, fail);
    await step(visit, fail);
    for (const manager of [isp.manager, isp.owner]) {
      expect(await alertsOf(manager)).toMatchObject([
        { body: 'The Technician: Nobody home', targetId: visit.id },
      ]);
    }
  });
});

it("lists by the organisation's day, with what earlier days left undone", async () => {
  const on = (time: string, fields = {}) =>
    isp.addVisit({ scheduledAt: `2027-03-${time}:00+06:00`, ...fields });
  const tomorrow = await on('11T00:00');
  const late = await on('10T23:59');
  const early = await on('10T00:00');
  const overdue = await on('08T09:00');
  const past = await on('09T23:59');
  const managers = await on('10T12:00', { technicianId: isp.manager.id });
  await step(past, { status: 'failed', failReason: 'Rain' });
  await step(early, { status: 'failed', failReason: 'Rain' });

  async function expectList(person: Person, query: string, visits: Json[]) {
    const ids: string[] = [];
    let cursor = '';
    do {
      const page = await person.ok.get(`/visits?limit=2&${query}&cursor=${cursor}`);
      ids.push(...page.items.map((visit: Json) => visit.id));
      cursor = page.nextCursor;
    } while (cursor);
    expect(ids).toEqual(visits.map(visit => visit.id));
  }
  await expectList(isp.technician, '', [overdue, early, late]);
  await expectList(isp.technician, 'when=upcoming', [tomorrow]);
  await expectList(isp.technician, 'when=unfinished', [overdue, late, tomorrow]);
  await expectList(isp.technician, `technicianId=${isp.manager.id}`, []);
  await expectList(isp.manager, 'scope=team', [overdue, early, managers, late]);
  await expectList(isp.manager, `scope=team&when=all&customerId=${past.customerId}`, [past]);
  expect(await isp.technician.ok.get('/home')).toEqual({
    openTickets: 0,
    visitsToday: 2,
    pendingTasks: 0,
    unreadAlerts: 5,
  });
});
