import { randomUUID } from 'node:crypto';
import { ACTIVE_TICKET_STATUSES, PRIORITIES, TICKET_STATUSES } from '@workforce/domain';
import { sql } from 'kysely';
import { afterAll, expect, it } from 'vitest';
import { type Json, type Person, startServer } from '../support';

const server = await startServer();
afterAll(server.close);

const isp = await server.addIsp();
const south = await isp.owner.ok.post('/teams', { name: 'South' });
const east = await isp.owner.ok.post('/teams', { name: 'East' });
const worker = await isp.addStaff('support', { teamIds: [isp.team.id, south.id] });
const customers = [await isp.addCustomer({ name: 'Rahim "R" রহিম' }), await isp.addCustomer()];

const all = Array.from({ length: 120 }, (_, i) => ({
  number: i + 1,
  status: TICKET_STATUSES[i % 5]!,
  priority: PRIORITIES[i % 4]!,
  team_id: [isp.team, south, east][i % 3].id,
  assignee_id: [worker.id, worker.id, isp.technician.id, null][(i % 7) % 4],
  raised_by: i % 11 < 5 ? worker.id : isp.manager.id,
  customer_id: customers[(i % 13) % 2].id,
})).reverse();
await server.sql(
  isp.organisation.id,
  sql`insert into tickets (number, status, priority, team_id, assignee_id, raised_by, customer_id,
        subject, description, created_at, updated_at)
      select number, status, priority, team_id, assignee_id, raised_by, customer_id, 'S', '', now(), now()
      from jsonb_populate_recordset(null::tickets, ${JSON.stringify(all)}::jsonb)`,
);

async function numbers(person: Person, query: string) {
  const found: number[] = [];
  let cursor = '';
  do {
    const page = await person.ok.get(`/tickets?limit=16&${query}&cursor=${cursor}`);
    found.push(...page.items.map((ticket: Json) => ticket.number));
    cursor = page.nextCursor;
  } while (cursor);
  return found;
}

type Test = (ticket: (typeof all)[number]) => boolean;
const isActive: Test = ticket => ACTIVE_TICKET_STATUSES.includes(ticket.status);

const SCOPES: [string, string, Person, Test][] = [
  ['own', 'scope=mine', worker, ticket => ticket.assignee_id === worker.id],
  ['raised', 'scope=raised', worker, ticket => ticket.raised_by === worker.id],
  ["two teams'", 'scope=team', worker, ticket => ticket.team_id !== east.id],
  ["a manager's team", 'scope=team', isp.manager, () => true],
];
const FILTERS: [string, Test][] = [
  ['', () => true],
  ['status=on_hold', ticket => ticket.status === 'on_hold'],
  ['priority=urgent', ticket => ticket.priority === 'urgent'],
  ['status=open&priority=low', ticket => ticket.status === 'open' && ticket.priority === 'low'],
  ['active=true', isActive],
  ['active=false&priority=high', ticket => !isActive(ticket) && ticket.priority === 'high'],
  ['active=true&status=closed', () => false],
  [`customerId=${customers[0].id}`, ticket => ticket.customer_id === customers[0].id],
  [`assigneeId=${isp.technician.id}`, ticket => ticket.assignee_id === isp.technician.id],
  [`customerId=${randomUUID()}`, () => false],
];

it.each(SCOPES)('pages %s tickets, newest first, under every filter', async (...scope) => {
  const [, query, person, inScope] = scope;
  for (const [filter, matches] of FILTERS) {
    const expected = all.filter(ticket => inScope(ticket) && matches(ticket));
    expect(await numbers(person, `${query}&${filter}`), filter).toEqual(
      expected.map(ticket => ticket.number),
    );
  }
});

it("gives fifty of one's own by default, as the detail has them", async () => {
  const { items } = await worker.ok.get('/tickets');
  expect(items).toHaveLength(50);
  const row = items.find((ticket: Json) => ticket.customerId === customers[0].id);
  expect(row.customer.name).toBe('Rahim "R" রহিম');
  expect(await worker.ok.get(`/tickets/${row.id}`)).toMatchObject(row);
});

it('shows no team tickets to someone without a team', async () => {
  const loner = await isp.addStaff('contractor', { teamIds: [] });
  expect(await loner.ok.get('/tickets?scope=team')).toEqual({ items: [], nextCursor: null });
});

it.each(['limit=0', 'limit=201', 'cursor=abc', 'cursor=WzFlOTld', 'scope=all', "status=open'--"])(
  'refuses %s',
  async query => {
    expect((await worker.get(`/tickets?${query}`)).body.code).toBe('malformed');
  },
);

it('counts only open assigned tickets on Home', async () => {
  const open = all.filter(ticket => ticket.assignee_id === worker.id && isActive(ticket));
  expect((await worker.ok.get('/home')).openTickets).toBe(open.length);
});
