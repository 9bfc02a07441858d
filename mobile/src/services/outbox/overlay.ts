// Waiting work, laid over the server's records. After a lost reply the server's record already
// holds a change that is still waiting, so each of these gives the same result when applied twice.
import {
  type Account,
  type ActionTime,
  type Collection,
  type DutySession,
  type LocationTask,
  type Ticket,
  type TicketDetail,
  type TicketEvent,
  type Visit,
  applyCheckOut,
  beginSession,
  captureTask,
  pointOf,
  skipTask,
  takeVisitStep,
} from '@workforce/domain';
import { type ItemOf, type OutboxItem, photosOf } from './items';

export type Shown<Value> = Value & { waiting: boolean };
export type ShownTicket = Shown<Omit<TicketDetail, 'events'> & { events: Shown<TicketEvent>[] }>;
export type ShownCollection = Shown<Collection> & { rejection: string | null };

/** `items` are the record's own waiting items, in order. */
export type Overlay<Value, Result = Shown<Value>> = (
  record: Value,
  items: readonly OutboxItem[],
  account: Account,
) => Result;

export const PENDING_RECEIPT = 'PENDING';

/** A waiting action's time, as if the server had heard of it at once. */
export const timeOf = (at: string): ActionTime => ({ at, receivedAt: at, recordedOffline: false });

export const sessionFrom = ({ id, at, body }: ItemOf<'checkIn'>, account: Account): DutySession =>
  beginSession({ ...account, id, fix: body, time: timeOf(at) });

export const showSession: Overlay<DutySession> = (session, items) => {
  const waiting = items.length > 0;
  const out = items.find(item => item.kind === 'checkOut');
  if (!out) {
    return { ...session, waiting };
  }
  // By a slow clock, the check-out can come before the start that the server has corrected.
  const at = out.at > session.startAt ? out.at : session.startAt;
  return { ...applyCheckOut(session, timeOf(at), pointOf(out.body)), waiting };
};

export const showTicketRow: Overlay<Ticket> = (ticket, items) => ({
  ...ticket,
  status: items.filter(item => item.kind === 'ticketMove').pop()?.body.status ?? ticket.status,
  waiting: items.length > 0,
});

export const showTicket: Overlay<TicketDetail, ShownTicket> = (ticket, items, { user }) => {
  const events = ticket.events.map(event => ({ ...event, waiting: false }));
  const recorded = new Set(events.map(event => event.id));
  let { status } = ticket;
  for (const item of items.filter(({ id }) => !recorded.has(id))) {
    const toStatus = item.kind === 'ticketMove' ? item.body.status : null;
    events.push({
      id: item.id,
      ticketId: ticket.id,
      userId: user.id,
      userName: user.name,
      type: toStatus ? 'status' : 'note',
      text: item.kind === 'ticketNote' ? item.body.text : null,
      fromStatus: toStatus && status,
      toStatus,
      photoKeys: photosOf(item),
      ...timeOf(item.at),
      waiting: true,
    });
    status = toStatus ?? status;
  }
  return { ...ticket, status, events, waiting: items.length > 0 };
};

function visitChange(visit: Visit, item: OutboxItem, { user }: Account): Partial<Visit> {
  if (item.kind === 'visitTick') {
    const { index, done } = item.body;
    return {
      checklist: visit.checklist.map((step, i) => (i === index ? { ...step, done } : step)),
    };
  }
  if (item.kind !== 'visitStep') {
    return {};
  }
  try {
    return takeVisitStep(visit, item.body, user, item.at);
  } catch {
    // The visit changed under the step. It shows until the server has said what becomes of it.
    return { status: item.body.status };
  }
}

export const showVisit: Overlay<Visit> = (visit, items, account) => ({
  ...items.reduce((now, item) => ({ ...now, ...visitChange(now, item, account) }), visit),
  waiting: items.length > 0,
});

function taskChange(task: LocationTask, item: OutboxItem, { user }: Account): LocationTask {
  // It was allowed when it was queued, whatever the task has become since.
  const pending = { status: 'pending' } as const;
  if (item.kind === 'capture') {
    const customer = { ...task.customer, lat: item.body.lat, lng: item.body.lng };
    return { ...task, ...captureTask(pending, item.body, user, item.at), customer };
  }
  return item.kind === 'skip' ? { ...task, ...skipTask(pending, item.body, user, item.at) } : task;
}

export const showTask: Overlay<LocationTask> = (task, items, account) => ({
  ...items.reduce((now, item) => taskChange(now, item, account), task),
  waiting: items.length > 0,
});

export const showCollection: Overlay<Collection, ShownCollection> = (collection, items) => ({
  ...collection,
  waiting: collection.syncState === 'pending',
  rejection: collection.syncState === 'rejected' ? (items[0]?.rejection?.message ?? null) : null,
});

export function collectionFrom(
  item: ItemOf<'collection'>,
  { user, organisation }: Account,
): Collection {
  const { customerId, amountMinor, method, note } = item.body;
  return {
    id: item.id,
    orgId: organisation.id,
    clientId: item.id,
    customerId,
    customer: { id: customerId, name: item.subject, accountNo: item.receipt.accountNo },
    collectorId: user.id,
    collectorName: user.name,
    amountMinor,
    currency: organisation.currency,
    method,
    note: note || null,
    receiptNo: PENDING_RECEIPT,
    remainingDueMinor: item.receipt.remainingDueMinor,
    createdAt: item.at,
    receivedAt: item.at,
    recordedOffline: false,
    syncState: item.rejection ? 'rejected' : 'pending',
  };
}
