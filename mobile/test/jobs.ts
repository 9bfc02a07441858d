import { UNSTARTED_VISIT, type Account, type TicketDetail, type Visit } from '@workforce/domain';
import { randomUUID } from 'node:crypto';

export const SITE = { lat: 23.8103, lng: 90.4125 };

const customerOf = ({ organisation }: Account) => ({
  id: randomUUID(),
  orgId: organisation.id,
  name: 'Rahima Begum',
  accountNo: 'A-1001',
  phone: '01700-000001',
  addressText: 'House 1, Road 2',
  balanceDueMinor: 0,
  active: true,
  ...SITE,
});

/** An open ticket that is assigned to the account's user, unless told otherwise. */
export function aTicket(account: Account, fields: Partial<TicketDetail> = {}): TicketDetail {
  const customer = fields.customer ?? customerOf(account);
  const createdAt = new Date(Date.now() - 3.5 * 3_600_000).toISOString();
  return {
    id: randomUUID(),
    orgId: account.organisation.id,
    number: 12,
    customerId: customer.id,
    customer,
    subject: 'No internet',
    description: 'The router shows a red light.',
    priority: 'normal',
    status: 'open',
    assigneeId: account.user.id,
    assigneeName: account.user.name,
    teamId: randomUUID(),
    teamName: 'North',
    raisedBy: randomUUID(),
    raisedByName: 'Nasrin Akter',
    createdAt,
    updatedAt: createdAt,
    events: [],
    ...fields,
  };
}

/** A visit of the account's user that is due now, unless told otherwise. */
export function aVisit(account: Account, fields: Partial<Visit> = {}): Visit {
  const customer = fields.customer ?? customerOf(account);
  return {
    ...UNSTARTED_VISIT,
    id: randomUUID(),
    orgId: account.organisation.id,
    customerId: customer.id,
    customer,
    ticketId: null,
    ticketNumber: null,
    technicianId: account.user.id,
    technicianName: account.user.name,
    scheduledAt: new Date().toISOString(),
    checklist: [],
    recordedOffline: false,
    receivedLate: {},
    ...fields,
  };
}
