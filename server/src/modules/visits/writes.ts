import { randomUUID } from 'node:crypto';
import {
  type ActionFields,
  type NewVisit,
  UNSTARTED_VISIT,
  type Visit,
  type VisitChanges,
  type VisitStepInput,
  type VisitTickInput,
  isManager,
  refuse,
  resolveActionTime,
  restartsVisit,
  takeVisitStep,
  tickVisitChecklist,
} from '@workforce/domain';
import type { Updateable } from 'kysely';
import { type Tables, type Tx, isRepeat } from '../../db';
import type { Caller } from '../../http';
import { requireCustomer } from '../customers';
import { readOrganisation } from '../organisation';
import { requireActiveUser } from '../staff';
import { requireTicket } from '../tickets';
import { answerAction, recordLosses } from './handovers';
import { tellOfChange, tellOfEnd, tellTechnician } from './notices';
import { findVisit, requireLockedVisit, requireVisit } from './queries';

interface Call<Body> {
  tx: Tx;
  caller: Caller;
  body: Body;
  now: number;
}

type VisitCall<Body> = Call<Body> & { params: { id: string } };

async function requireLinks({ tx, caller, body }: Call<VisitChanges>, had?: Visit): Promise<void> {
  if (body.customerId) {
    await requireCustomer(tx, body.customerId);
  }
  if (body.technicianId && body.technicianId !== had?.technicianId) {
    await requireActiveUser(tx, body.technicianId);
  }
  if (body.ticketId) {
    await requireTicket(tx, body.ticketId, caller);
  }
}

async function save(tx: Tx, id: string, changes: Updateable<Tables['visits']>): Promise<Visit> {
  await tx.updateTable('visits').set(changes).where('id', '=', id).execute();
  return (await findVisit(tx, id))!;
}

export async function scheduleVisit(call: Call<NewVisit>): Promise<Visit> {
  const { tx, caller } = call;
  const { clientId, checklist, ...fields } = call.body;
  const id = clientId ?? randomUUID();
  const action = { clientId: id, userId: caller.id, kind: 'visit.schedule', targetId: id };
  if (await isRepeat(tx, action)) {
    return requireVisit(tx, id, caller);
  }
  await requireLinks(call);
  const steps =
    checklist ?? (await readOrganisation(tx)).visitChecklist.map(label => ({ label, done: false }));
  await tx
    .insertInto('visits')
    .values({ ...fields, ...UNSTARTED_VISIT, id, checklist: JSON.stringify(steps) })
    .execute();
  const visit = await requireVisit(tx, id, caller);
  await tellTechnician(call, visit, 'Visit assigned to you');
  return visit;
}

export async function changeVisit(call: VisitCall<VisitChanges>): Promise<Visit> {
  const { tx, caller, params, body } = call;
  const before = await requireLockedVisit(tx, params.id, caller);
  if (!isManager(caller.role)) {
    throw refuse.forbidden('Only a manager can change a visit');
  }
  await requireLinks(call, before);
  const after = await save(tx, before.id, {
    ...body,
    ...(restartsVisit(before, body) && { ...UNSTARTED_VISIT, receivedLate: '{}' }),
    checklist: JSON.stringify(body.checklist ?? before.checklist),
  });
  await recordLosses(tx, before, after);
  await tellOfChange(call, before, after);
  return after;
}

/** Does the work once per clientId, with the visit locked. */
async function once(
  kind: string,
  { tx, caller, params, body }: VisitCall<ActionFields>,
  work: (visit: Visit) => Promise<Visit>,
): Promise<Visit> {
  const action = { clientId: body.clientId, userId: caller.id, kind, targetId: params.id };
  return (await isRepeat(tx, action))
    ? answerAction(tx, params.id, caller)
    : work(await requireLockedVisit(tx, params.id, caller));
}

export function stepVisit(call: VisitCall<VisitStepInput>): Promise<Visit> {
  const { tx, caller, body, now } = call;
  return once('visit.step', call, async visit => {
    const { at, receivedAt, recordedOffline } = resolveActionTime(body, now);
    const late = { ...visit.receivedLate, ...(recordedOffline && { [body.status]: receivedAt }) };
    const after = await save(tx, visit.id, {
      ...takeVisitStep(visit, body, caller, at),
      receivedLate: JSON.stringify(late),
    });
    await tellOfEnd(call, after);
    return after;
  });
}

export function tickVisit(call: VisitCall<VisitTickInput>): Promise<Visit> {
  const { tx, caller, body, now } = call;
  return once('visit.tick', call, visit => {
    // A tick's time is not kept, but one from the future is refused like any other action.
    resolveActionTime(body, now);
    const { checklist } = tickVisitChecklist(visit, body, caller);
    return save(tx, visit.id, { checklist: JSON.stringify(checklist) });
  });
}
