import { allowedTicketMoves, type VisitStatus } from '@workforce/domain';
import { DHAKA, type Isp, PASSWORD } from '../../../server/test/support';
import type { Work } from '../../src/services/outbox';
import type { Phone } from './phone';
import type { Deed } from './schedule';

export const FIX = { ...DHAKA, accuracyM: 12 };
export const OPENING_BALANCE = 200_000;

/** A new technician with two tickets, a visit and a customer who has no location. */
export async function addWorker(isp: Isp, scheduledAt: string) {
  const email = `${crypto.randomUUID()}@example.com`;
  const user = await isp.owner.ok.post('/users', {
    name: 'Field Worker',
    email,
    role: 'technician',
    password: PASSWORD,
  });
  const customer = await isp.addCustomer({ balanceDueMinor: OPENING_BALANCE });
  const job = { customerId: customer.id };
  const tickets = [
    await isp.addTicket({ ...job, assigneeId: user.id }),
    await isp.addTicket({ ...job, assigneeId: user.id }),
  ];
  const checklist = ['Test the line', 'Check the router'].map(label => ({ label, done: false }));
  const visit = await isp.addVisit({ ...job, technicianId: user.id, scheduledAt, checklist });
  const unplaced = await isp.addCustomer({ lat: null, lng: null });
  const [found] = (await isp.manager.ok.get(`/tasks?customerId=${unplaced.id}`)).items;
  const task = await isp.manager.ok.post(`/tasks/${found.id}/assign`, { assigneeId: user.id });
  return { isp, id: user.id as string, email, password: PASSWORD, customer, tickets, visit, task };
}

export type Worker = Awaited<ReturnType<typeof addWorker>>;

/** The records as the screens would show them, or undefined for one that the phone does not hold. */
export function screensOf({ app, state }: Phone) {
  const { copy, session } = state();
  const itemsOf = (id: string) => app.selectOverlays(state()).get(id) ?? [];
  const { ticket, visit, task } = copy.tables;
  return {
    session: app.selectOpenSession(state()),
    ticket: (id: string) =>
      ticket[id] && app.showTicket(ticket[id].record, itemsOf(id), session.account!),
    visit: (id: string) =>
      visit[id] && app.showVisit(visit[id].record, itemsOf(id), session.account!),
    task: (id: string) => task[id] && app.showTask(task[id].record, itemsOf(id), session.account!),
  };
}

const NEXT_STEP: Partial<Record<VisitStatus, VisitStatus>> = {
  scheduled: 'travelling',
  travelling: 'on_site',
  on_site: 'completed',
};

/** What the person would do next from what the phone shows, if it offers that at all. */
export function chooseWork(phone: Phone, worker: Worker, deed: Deed, pick: number) {
  const shown = screensOf(phone);
  const ticket = shown.ticket(worker.tickets[pick % 2].id);
  const visit = shown.visit(worker.visit.id);
  const task = shown.task(worker.task.id);
  const dutyKnown = phone.state().copy.sweeps.session !== undefined;
  const moves = ticket ? allowedTicketMoves(ticket.status, 'technician') : [];
  const next = visit && NEXT_STEP[visit.status];
  const checkIn = dutyKnown && ({ kind: 'checkIn', fix: FIX } as const);
  const choices: Record<Deed, Work | false | undefined> = {
    duty: shown.session ? { kind: 'checkOut', point: DHAKA } : checkIn,
    ping: shown.session ? { kind: 'ping', fix: FIX } : checkIn,
    move: ticket &&
      moves.length > 0 && {
        kind: 'ticketMove',
        ticket,
        status: moves[Math.floor(pick / 2) % moves.length]!,
      },
    note: ticket && {
      kind: 'ticketNote',
      ticket,
      text: `Note ${pick}`,
      photos: Array.from({ length: [0, 0, 1, 2][pick % 4]! }, () => ({ uri: 'file:///photo.jpg' })),
    },
    step: next && {
      kind: 'visitStep',
      visit,
      step:
        pick === 11
          ? { status: 'failed', failReason: 'Nobody home' }
          : { status: next, ...FIX, note: 'Done' },
    },
    tick: next && { kind: 'visitTick', visit, index: pick % 2, done: pick < 8 },
    cash: {
      kind: 'collection',
      customer: worker.customer,
      amountMinor: 100 + pick,
      method: 'cash',
    },
    locate:
      task && task.status !== 'captured'
        ? pick % 3 === 0 && task.status === 'pending'
          ? { kind: 'skip', task, reason: 'Gate locked' }
          : { kind: 'capture', task, place: FIX }
        : false,
  };
  return choices[deed] || undefined;
}
