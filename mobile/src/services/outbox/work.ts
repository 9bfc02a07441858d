import {
  type Account,
  type CapturedPlace,
  type Customer,
  type DutySession,
  type Fix,
  type LocationTask,
  MAX_NOTE_PHOTOS,
  type PaymentMethod,
  type Point,
  Refusal,
  type Ticket,
  type TicketStatus,
  type Visit,
  type VisitStep,
  admitCheckIn,
  captureSchema,
  captureTask,
  checkCollectionAmount,
  checkTicketMove,
  fixSchema,
  newCollectionSchema,
  pointSchema,
  refuse,
  remainingDue,
  skipSchema,
  skipTask,
  takeVisitStep,
  tickVisitChecklist,
  ticketNoteSchema,
  visitStepSchema,
  visitTickSchema,
} from '@workforce/domain';
import type { Kind, Records } from '../copy';
import type { CapturedPhoto } from '../device/types';
import type { RootState } from '../state';
import type { ItemKind, ItemOf, OutboxItem } from './items';
import { showTask, showTicketRow, showVisit, timeOf } from './overlay';
import { selectOpenSession, selectUnsentMinor } from './selectors';

export type Work =
  | { kind: 'checkIn'; fix: Fix }
  | { kind: 'ping'; fix: Fix }
  | { kind: 'checkOut'; point?: Point | null }
  | { kind: 'ticketMove'; ticket: Ticket; status: TicketStatus }
  | { kind: 'ticketNote'; ticket: Ticket; text: string; photos?: CapturedPhoto[] }
  | { kind: 'visitStep'; visit: Visit; step: VisitStep }
  | { kind: 'visitTick'; visit: Visit; index: number; done: boolean }
  | {
      kind: 'collection';
      customer: Pick<Customer, 'id' | 'name' | 'accountNo' | 'balanceDueMinor'>;
      amountMinor: number;
      method: PaymentMethod;
      note?: string | null;
    }
  | {
      kind: 'capture';
      task: LocationTask;
      place: CapturedPlace;
    }
  | { kind: 'skip'; task: LocationTask; reason?: string };

type WorkOf<K extends ItemKind> = Extract<Work, { kind: K }>;
type Draft = { [K in ItemKind]: Omit<ItemOf<K>, 'v' | 'id' | 'seq' | 'at'> }[ItemKind];

interface Moment {
  state: RootState;
  account: Account;
  id: string;
  at: string;
}

const ACTION_FIELDS = { clientId: true, at: true, sentAt: true } as const;
const noteText = ticketNoteSchema.pick({ text: true });
const stepFields = visitStepSchema.omit(ACTION_FIELDS);
const tickFields = visitTickSchema.omit(ACTION_FIELDS);
const collectionFields = newCollectionSchema.omit(ACTION_FIELDS);
const captureFields = captureSchema.omit(ACTION_FIELDS);
const skipFields = skipSchema.omit(ACTION_FIELDS);

function waitingOn({ state }: Moment, recordId: string): OutboxItem[] {
  return state.outbox.actions.filter(item => item.recordId === recordId && !item.rejection);
}

function held<K extends Kind>({ state }: Moment, kind: K, id: string): Records[K] | undefined {
  return state.copy.tables[kind][id]?.record;
}

function openSession({ state }: Moment): DutySession {
  const session = selectOpenSession(state);
  if (!session) {
    throw new Refusal(409, 'off_duty', 'You are not on duty');
  }
  return session;
}

function draftDuty(work: WorkOf<'checkIn' | 'ping' | 'checkOut'>, now: Moment): Draft {
  const subject = 'Duty';
  if (work.kind === 'checkOut') {
    const body = work.point ? pointSchema.parse(work.point) : {};
    return { kind: work.kind, recordId: openSession(now).id, subject, body };
  }
  const body = fixSchema.parse(work.fix);
  if (work.kind === 'ping') {
    return { kind: work.kind, recordId: openSession(now).id, subject, body };
  }
  // Only an open session counts: a closed one's end is by the server's clock, not this phone's.
  admitCheckIn({ fix: body, time: timeOf(now.at), latest: selectOpenSession(now.state) });
  return { kind: work.kind, recordId: now.id, subject, body };
}

function draftTicket(work: WorkOf<'ticketMove' | 'ticketNote'>, now: Moment): Draft {
  const { id, number, customer } = work.ticket;
  const about = { recordId: id, subject: `Ticket #${number}, ${customer.name}` };
  if (work.kind === 'ticketNote') {
    if ((work.photos?.length ?? 0) > MAX_NOTE_PHOTOS) {
      throw refuse.malformed(`At most ${MAX_NOTE_PHOTOS} photos`, 'photos');
    }
    const body = { ...noteText.parse(work), photoKeys: [] };
    return { kind: work.kind, ...about, body, uploaded: [] };
  }
  const known = held(now, 'ticket', id) ?? work.ticket;
  const { status } = showTicketRow(known, waitingOn(now, id), now.account);
  checkTicketMove(status, work.status, now.account.user.role);
  return { kind: work.kind, ...about, body: { status: work.status } };
}

function draftVisit(work: WorkOf<'visitStep' | 'visitTick'>, now: Moment): Draft {
  const { id, customer } = work.visit;
  const about = { recordId: id, subject: `Visit to ${customer.name}` };
  const visit = showVisit(held(now, 'visit', id) ?? work.visit, waitingOn(now, id), now.account);
  if (work.kind === 'visitTick') {
    const body = tickFields.parse(work);
    tickVisitChecklist(visit, body, now.account.user);
    return { kind: work.kind, ...about, body };
  }
  const body = stepFields.parse(work.step);
  takeVisitStep(visit, body, now.account.user, now.at);
  return { kind: work.kind, ...about, body };
}

function draftCollection(work: WorkOf<'collection'>, now: Moment): Draft {
  const { id: customerId, name, accountNo, balanceDueMinor } = work.customer;
  const body = collectionFields.parse({ ...work, customerId });
  checkCollectionAmount(body.amountMinor, now.account.organisation);
  const unsent = selectUnsentMinor(now.state, customerId);
  const remainingDueMinor = remainingDue(balanceDueMinor, unsent + body.amountMinor);
  const receipt = { accountNo, remainingDueMinor };
  return { kind: work.kind, recordId: now.id, subject: name, body, receipt };
}

function draftTask(work: WorkOf<'capture' | 'skip'>, now: Moment): Draft {
  const { id, customer } = work.task;
  const about = { recordId: id, subject: customer.name };
  const task = showTask(held(now, 'task', id) ?? work.task, waitingOn(now, id), now.account);
  if (work.kind === 'skip') {
    const body = skipFields.parse(work);
    skipTask(task, body, now.account.user, now.at);
    return { kind: work.kind, ...about, body };
  }
  const body = captureFields.parse(work.place);
  captureTask(task, body, now.account.user, now.at);
  return { kind: work.kind, ...about, body };
}

/** The item for a piece of work. Throws what the server would answer, as far as the phone knows. */
export function draftItem(work: Work, now: Moment): Draft {
  switch (work.kind) {
    case 'checkIn':
    case 'ping':
    case 'checkOut':
      return draftDuty(work, now);
    case 'ticketMove':
    case 'ticketNote':
      return draftTicket(work, now);
    case 'visitStep':
    case 'visitTick':
      return draftVisit(work, now);
    case 'collection':
      return draftCollection(work, now);
    case 'capture':
    case 'skip':
      return draftTask(work, now);
  }
}
