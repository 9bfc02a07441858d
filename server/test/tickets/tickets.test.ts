import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { type Isp, type Json, type Person, startServer } from '../support';

const server = await startServer();
afterAll(server.close);
afterEach(() => {
  server.clock.release();
});

let isp: Isp;
beforeEach(async () => {
  isp = await server.addIsp();
});

const act = (person: Person, ticket: Json, call: string, body: Json) =>
  person.post(`/tickets/${ticket.id}/${call}`, { clientId: randomUUID(), ...body });
const read = (ticket: Json) => isp.manager.ok.get(`/tickets/${ticket.id}`);
const alertsOf = async (person: Person) =>
  (await person.ok.get('/notifications')).items.filter((a: Json) => a.targetType === 'ticket');

async function fields(extra: Json = {}) {
  const { id: customerId } = await isp.addCustomer();
  return { customerId, subject: 'Slow', priority: 'low', teamId: isp.team.id, ...extra };
}

describe('raising', () => {
  it('numbers tickets from 1 and tells the assignee', async () => {
    const first = await isp.addTicket({ priority: 'urgent' });
    const second = await isp.addTicket({ assigneeId: null });
    expect([first.number, second.number]).toEqual([1, 2]);
    expect(first).toMatchObject({ status: 'open', events: [], raisedByName: 'The Manager' });
    expect(await alertsOf(isp.technician)).toMatchObject([
      { title: 'Urgent ticket #1 assigned to you', targetId: first.id },
    ]);
  });

  it('raises one ticket for a repeated clientId', async () => {
    const body = await fields({ clientId: randomUUID(), assigneeId: isp.technician.id });
    const first = await isp.manager.ok.post('/tickets', body);
    expect(await isp.manager.ok.post('/tickets', body)).toEqual(first);
    expect(await alertsOf(isp.technician)).toHaveLength(1);
    expect((await isp.technician.post('/tickets', body)).body.code).toBe('client_id_reused');
  });

  it('lets staff take a ticket but not give it away', async () => {
    const raise = async (assigneeId: string) =>
      (await isp.technician.post('/tickets', await fields({ assigneeId }))).status;
    expect(await raise(isp.technician.id)).toBe(200);
    expect(await raise(isp.manager.id)).toBe(403);
  });

  it('refuses bad input with a code and uses up no number', async () => {
    const cases: [Json, number][] = [
      [{ subject: '  ' }, 400],
      [{ subject: 'a\0b' }, 400],
      [{ subject: 'x'.repeat(201) }, 400],
      [{ priority: 'asap' }, 400],
      [{ customerId: 7 }, 400],
      [{ customerId: randomUUID() }, 404],
      [{ teamId: randomUUID() }, 404],
      [{ assigneeId: randomUUID() }, 404],
    ];
    for (const [extra, status] of cases) {
      expect(await isp.manager.post('/tickets', await fields(extra))).toMatchObject({
        status,
        body: { code: expect.any(String), message: expect.any(String) },
      });
    }
    expect((await isp.addTicket()).number).toBe(1);
  });
});

describe('who sees a ticket', () => {
  it('is its assignee, its raiser, its team, its visitors and managers', async () => {
    const outsider = () => isp.addStaff('field', { teamIds: [] });
    const [assignee, raiser, visitor, stranger] = [
      await outsider(),
      await outsider(),
      await outsider(),
      await outsider(),
    ] as const;
    const ticket = await raiser.ok.post('/tickets', await fields());
    await act(isp.manager, ticket, 'assign', { assigneeId: assignee.id });
    await isp.addVisit({ ticketId: ticket.id, technicianId: visitor.id });
    for (const person of [assignee, raiser, visitor, isp.technician, isp.owner]) {
      expect((await person.get(`/tickets/${ticket.id}`)).status).toBe(200);
    }
    const at = server.clock.iso(-600_000);
    for (const reply of [
      await stranger.get(`/tickets/${ticket.id}`),
      await act(stranger, ticket, 'status', { status: 'in_progress' }),
      await act(stranger, ticket, 'notes', { text: 'Hello', at }),
      await act(stranger, ticket, 'assign', { assigneeId: stranger.id }),
    ]) {
      expect(reply).toMatchObject({ status: 404, body: { message: 'Ticket not found' } });
    }
  });
});

describe('moves and notes', () => {
  it('writes an event for each, once, and moves updatedAt on', async () => {
    server.clock.set(Date.now());
    const ticket = await isp.addTicket();
    const move = { clientId: randomUUID(), status: 'in_progress' };
    const moved = await act(isp.technician, ticket, 'status', move);
    expect((await act(isp.technician, ticket, 'status', move)).body).toEqual(moved.body);
    const { body } = await act(isp.technician, ticket, 'notes', { text: '<b>Spliced</b>' });
    expect(body.events).toMatchObject([
      { id: move.clientId, type: 'status', fromStatus: 'open', toStatus: 'in_progress' },
      { type: 'note', text: '<b>Spliced</b>', userName: 'The Technician', photoKeys: [] },
    ]);
    expect(new Set([ticket.updatedAt, moved.body.updatedAt, body.updatedAt]).size).toBe(3);
  });

  it('names the current status for an illegal move, and keeps closing for managers', async () => {
    const ticket = await isp.addTicket();
    expect(await act(isp.technician, ticket, 'status', { status: 'resolved' })).toMatchObject({
      status: 409,
      body: { code: 'illegal_move', currentStatus: 'open' },
    });
    await act(isp.technician, ticket, 'status', { status: 'in_progress' });
    await act(isp.technician, ticket, 'status', { status: 'resolved' });
    expect((await act(isp.technician, ticket, 'status', { status: 'closed' })).status).toBe(403);
    expect((await act(isp.manager, ticket, 'status', { status: 'closed' })).status).toBe(200);
    expect((await read(ticket)).events).toHaveLength(3);
  });

  it('changes nothing for a bad note', async () => {
    const ticket = await isp.addTicket();
    const keys = (count: number) => Array.from({ length: count }, () => randomUUID());
    const cases: [Json, number][] = [
      [{ text: '' }, 400],
      [{ text: 'a', clientId: 'abc' }, 400],
      [{ text: 'a', at: 'yesterday' }, 400],
      [{ text: 'a', photoKeys: keys(4) }, 400],
      [{ text: 'a', photoKeys: keys(1) }, 404],
      [{ text: 'a', at: server.clock.iso(600_000) }, 422],
    ];
    for (const [body, status] of cases) {
      expect((await act(isp.technician, ticket, 'notes', body)).status).toBe(status);
    }
    expect(await read(ticket)).toEqual(ticket);
  });

  it('records the true time of a note from a phone whose clock is an hour fast', async () => {
    server.clock.set(Date.now());
    const ticket = await isp.addTicket();
    const note = {
      text: 'a',
      at: server.clock.iso(1_800_000),
      sentAt: server.clock.iso(3_600_000),
    };
    expect((await act(isp.technician, ticket, 'notes', note)).body.events).toMatchObject([
      { at: server.clock.iso(-1_800_000), receivedAt: server.clock.iso(), recordedOffline: true },
    ]);
  });

  it("keeps one person's events in order when network delay swaps their times", async () => {
    server.clock.set(Date.now());
    const ticket = await isp.addTicket();
    await act(isp.technician, ticket, 'notes', { text: 'first', at: server.clock.iso(-1000) });
    await act(isp.technician, ticket, 'notes', { text: 'second', at: server.clock.iso(-9000) });
    expect((await read(ticket)).events.map((event: Json) => event.text)).toEqual([
      'first',
      'second',
    ]);
  });
});

describe('reassigning', () => {
  it('is for managers, and tells the new assignee', async () => {
    const ticket = await isp.addTicket();
    const next = await isp.addStaff('field');
    const body = { assigneeId: next.id };
    expect((await act(isp.technician, ticket, 'assign', body)).status).toBe(403);
    await act(isp.manager, ticket, 'assign', body);
    await act(isp.manager, ticket, 'assign', body);
    expect(await read(ticket)).toMatchObject({
      assigneeName: 'The Field',
      events: [{ type: 'assign', text: 'Assigned to The Field' }],
    });
    expect(await alertsOf(next)).toHaveLength(1);
  });

  it('refuses a disabled person', async () => {
    const ticket = await isp.addTicket({ assigneeId: null });
    await isp.owner.ok.patch(`/users/${isp.technician.id}`, { active: false });
    const reply = await act(isp.manager, ticket, 'assign', { assigneeId: isp.technician.id });
    expect(reply.body.code).toBe('user_disabled');
  });

  async function takeAway(ticket: Json) {
    const south = await isp.owner.ok.post('/teams', { name: 'South' });
    await act(isp.manager, ticket, 'assign', { assigneeId: isp.owner.id, teamId: south.id });
    await act(isp.owner, ticket, 'notes', { text: 'Confidential' });
  }

  it('keeps the offline notes of those who lost the ticket, and shows them nothing new', async () => {
    const teammate = await isp.addStaff('support');
    const ticket = await isp.addTicket();
    await takeAway(ticket);
    await act(isp.owner, ticket, 'status', { status: 'in_progress' });
    for (const person of [isp.technician, teammate]) {
      const note = { text: `From ${person.name}`, at: server.clock.iso(-600_000) };
      const { body } = await act(person, ticket, 'notes', note);
      expect(body).toMatchObject({
        withdrawn: true,
        status: 'open',
        events: [{ text: note.text }],
      });
      expect(JSON.stringify(body)).not.toMatch(/Confidential|South|The Owner/);
      expect((await person.get(`/tickets/${ticket.id}`)).status).toBe(404);
      expect((await act(person, ticket, 'notes', { text: 'Not queued' })).status).toBe(404);
      expect((await act(person, ticket, 'status', { status: 'on_hold' })).status).toBe(404);
    }
    expect((await read(ticket)).events).toHaveLength(5);
  });

  it('keeps the offline note of a technician whose linked visit was given away', async () => {
    const visitor = await isp.addStaff('contractor', { teamIds: [] });
    const ticket = await isp.addTicket();
    const visit = await isp.addVisit({ ticketId: ticket.id, technicianId: visitor.id });
    await isp.manager.ok.patch(`/visits/${visit.id}`, { technicianId: isp.technician.id });
    await act(visitor, ticket, 'notes', { text: 'Kept', at: server.clock.iso(-600_000) });
    expect((await read(ticket)).events).toMatchObject([{ text: 'Kept' }]);
  });

  it('answers a repeat whose reply was lost before the ticket moved away', async () => {
    const ticket = await isp.addTicket();
    const move = { clientId: randomUUID(), status: 'in_progress' };
    await act(isp.technician, ticket, 'status', move);
    await takeAway(ticket);
    expect(await act(isp.technician, ticket, 'status', move)).toMatchObject({
      status: 200,
      body: { status: 'in_progress', assigneeId: null, events: [{ id: move.clientId }] },
    });
  });
});
