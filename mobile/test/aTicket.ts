import type { Account, TicketDetail } from '@workforce/domain';
import { randomUUID } from 'node:crypto';

/** An open ticket that is assigned to the account's user, unless told otherwise. */
export function aTicket({ user }: Account, fields: Partial<TicketDetail> = {}): TicketDetail {
  const customer = {
    id: randomUUID(),
    orgId: user.orgId,
    name: 'Nasrin Akter',
    accountNo: 'A-1',
    phone: '01700000001',
    addressText: 'House 1, Road 2',
    lat: 23.81,
    lng: 90.41,
    balanceDueMinor: 200_000,
    active: true,
  };
  const createdAt = new Date().toISOString();
  return {
    id: randomUUID(),
    orgId: user.orgId,
    number: 1,
    customerId: customer.id,
    customer,
    subject: 'No internet',
    description: '',
    priority: 'normal',
    status: 'open',
    assigneeId: user.id,
    assigneeName: user.name,
    teamId: randomUUID(),
    teamName: 'North',
    raisedBy: user.id,
    raisedByName: user.name,
    createdAt,
    updatedAt: createdAt,
    events: [],
    ...fields,
  };
}
