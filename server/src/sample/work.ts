import { randomUUID } from 'node:crypto';
import {
  type Customer,
  DAY_MS,
  HOUR_MS,
  type Page,
  type Role,
  type Ticket,
  type Visit,
  dayOf,
  daySpan,
  toInstant,
} from '@workforce/domain';
import type { Call } from './caller';
import { SAMPLE_TICKETS, type SampleIsp } from './content';

export const SAMPLE_ZONE = 'Asia/Dhaka';

export type Crew = Record<Role, { id: string; call: Call }>;

const CUSTOMERS_WITH_COORDINATES = 9;

/** The first two live within the arrival radius of the office, where the simulated position is. */
export async function addCustomers(isp: SampleIsp, { manager }: Crew): Promise<Customer[]> {
  const customers: Customer[] = [];
  for (const [index, [name, addressText]] of isp.customers.entries()) {
    const degrees = 0.001 * (index < 2 ? index + 1 : 2 * index);
    const place = {
      lat: Number((isp.office.lat + degrees * Math.cos(index * 2.4)).toFixed(5)),
      lng: Number((isp.office.lng + degrees * Math.sin(index * 2.4)).toFixed(5)),
    };
    customers.push(
      await manager.call('POST', '/customers', {
        name,
        addressText,
        accountNo: `${isp.accountPrefix}-${1001 + index}`,
        phone: `019000003${String(index).padStart(2, '0')}`,
        balanceDueMinor: [200_000, 120_000, 0, 80_000][index % 4],
        ...(index < CUSTOMERS_WITH_COORDINATES && place),
      }),
    );
  }
  return customers;
}

/** `backdate` sets when a ticket was raised, which the API does not let a caller choose. */
export async function addTickets(
  crew: Crew,
  customers: Customer[],
  teamIds: string[],
  backdate: (ticket: Ticket, hours: number) => Promise<unknown>,
): Promise<void> {
  const oldestFirst = [...SAMPLE_TICKETS.entries()].sort(([, a], [, b]) => b.ageHours - a.ageHours);
  for (const [index, { assignee, ageHours, moves = [], note, ...fields }] of oldestFirst) {
    const ticket = await crew.manager.call<Ticket>('POST', '/tickets', {
      ...fields,
      customerId: customers[index]!.id,
      teamId: teamIds[assignee === 'contractor' || assignee === 'field' ? 1 : 0],
      assigneeId: assignee && crew[assignee].id,
    });
    await backdate(ticket, ageHours);
    const { call } = crew[assignee ?? 'manager'];
    for (const status of moves) {
      await call('POST', `/tickets/${ticket.id}/status`, { clientId: randomUUID(), status });
    }
    if (note) {
      await call('POST', `/tickets/${ticket.id}/notes`, { clientId: randomUUID(), text: note });
    }
  }
}

/** Who goes, to which of the sample tickets, how many days from today and at what hour. */
const VISITS: Array<[Role, number, number, number]> = [
  ['technician', 0, 0, 10],
  ['technician', 1, 0, 13],
  ['technician', 2, 0, 16],
  ['contractor', 4, 0, 11],
  ['field', 6, 0, 17],
  ['technician', 3, 2, 11],
];

/** Does nothing while there are visits today, so a later start finds a day's work too. */
export async function scheduleToday(crew: Crew, now: number): Promise<void> {
  const { call } = crew.manager;
  if ((await call<Page<Visit>>('GET', '/visits?scope=team&when=today')).items.length > 0) {
    return;
  }
  const { items: tickets } = await call<Page<Ticket>>('GET', '/tickets?scope=team&limit=200');
  const midnight = Date.parse(daySpan(dayOf(now, SAMPLE_ZONE), SAMPLE_ZONE).start);
  for (const [role, index, days, hour] of VISITS) {
    const ticket = tickets.find(({ subject }) => subject === SAMPLE_TICKETS[index]!.subject);
    if (ticket) {
      await call('POST', '/visits', {
        customerId: ticket.customerId,
        ticketId: ticket.id,
        technicianId: crew[role].id,
        scheduledAt: toInstant(midnight + days * DAY_MS + hour * HOUR_MS),
      });
    }
  }
}
