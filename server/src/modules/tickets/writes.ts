import { randomUUID } from 'node:crypto';
import {
  type ActionFields,
  type Actor,
  type NewTicket,
  type TicketAssignInput,
  type TicketDetail,
  type TicketMoveInput,
  type TicketNoteInput,
  checkFirstAssignee,
  checkTicketMove,
  isManager,
  maySeeTicket,
  refuse,
  toInstant,
} from '@workforce/domain';
import { type Tx, isRepeat, nextNumber } from '../../db';
import { requireCustomer } from '../customers';
import { notify } from '../notifications';
import { requireActiveUser } from '../staff';
import { requireTeams } from '../teams';
import { attachPhotos, recordEvent } from './events';
import { answerAction, recordHandover, statusAtHandover } from './handovers';
import { type TicketRow, findTicket, lockTicket, requireTicket } from './queries';

interface Call<Body> {
  tx: Tx;
  caller: Actor;
  body: Body;
  now: number;
}

type TicketCall<Body> = Call<Body> & { params: { id: string } };

async function tellAssignee({ tx, caller, now }: Call<unknown>, ticketId: string): Promise<void> {
  const { assigneeId, number, subject, priority } = (await findTicket(tx, ticketId))!;
  if (assigneeId && assigneeId !== caller.id) {
    const title = `${priority === 'urgent' ? 'Urgent ticket' : 'Ticket'} #${number} assigned to you`;
    await notify(
      tx,
      [{ userId: assigneeId, title, body: subject, targetType: 'ticket', targetId: ticketId }],
      now,
    );
  }
}

export async function raiseTicket(call: Call<NewTicket>): Promise<TicketDetail> {
  const { tx, caller, now } = call;
  const { clientId, description = '', ...fields } = call.body;
  const id = clientId ?? randomUUID();
  const action = { clientId: id, userId: caller.id, kind: 'ticket.raise', targetId: id };
  if (!(await isRepeat(tx, action))) {
    await requireCustomer(tx, fields.customerId);
    await requireTeams(tx, [fields.teamId]);
    if (fields.assigneeId) {
      await requireActiveUser(tx, fields.assigneeId);
    }
    checkFirstAssignee(fields.assigneeId, caller);
    await tx
      .insertInto('tickets')
      .values({
        ...fields,
        id,
        description,
        number: await nextNumber(tx, 'ticket'),
        status: 'open',
        raisedBy: caller.id,
        createdAt: toInstant(now),
        updatedAt: toInstant(now),
      })
      .execute();
    await tellAssignee(call, id);
  }
  return answerAction(tx, id, caller);
}

/** Does the work once per clientId, with the ticket locked. */
async function once(
  kind: string,
  { tx, caller, params, body }: TicketCall<ActionFields>,
  work: () => Promise<void>,
): Promise<TicketDetail> {
  const action = { clientId: body.clientId, userId: caller.id, kind, targetId: params.id };
  if (!(await isRepeat(tx, action))) {
    await lockTicket(tx, params.id);
    await work();
  }
  return answerAction(tx, params.id, caller);
}

export function moveTicket(call: TicketCall<TicketMoveInput>): Promise<TicketDetail> {
  const { tx, caller, params, body, now } = call;
  return once('ticket.move', call, async () => {
    const ticket = await requireTicket(tx, params.id, caller);
    checkTicketMove(ticket.status, body.status, caller.role);
    const event = { type: 'status', fromStatus: ticket.status, toStatus: body.status } as const;
    const changes = { status: body.status };
    await recordEvent(tx, ticket, { userId: caller.id, action: body, event, changes }, now);
  });
}

/** A queued note (one that says when it was written) is also taken from a ticket's former holder. */
async function ticketForNote(call: TicketCall<TicketNoteInput>): Promise<TicketRow> {
  const { tx, caller, params, body } = call;
  const ticket = await findTicket(tx, params.id);
  if (
    ticket &&
    (maySeeTicket(ticket, caller) ||
      (body.at && (await statusAtHandover(tx, ticket.id, caller.id))))
  ) {
    return ticket;
  }
  throw refuse.notFound('Ticket');
}

export function addNote(call: TicketCall<TicketNoteInput>): Promise<TicketDetail> {
  const { tx, caller, body, now } = call;
  return once('ticket.note', call, async () => {
    const ticket = await ticketForNote(call);
    const photoKeys = [...new Set(body.photoKeys)];
    await attachPhotos(tx, ticket.id, caller.id, photoKeys);
    const event = { type: 'note', text: body.text, photoKeys } as const;
    await recordEvent(tx, ticket, { userId: caller.id, action: body, event }, now);
  });
}

export function assignTicket(call: TicketCall<TicketAssignInput>): Promise<TicketDetail> {
  const { tx, caller, params, body, now } = call;
  return once('ticket.assign', call, async () => {
    const ticket = await requireTicket(tx, params.id, caller);
    if (!isManager(caller.role)) {
      throw refuse.forbidden('Only a manager can reassign a ticket');
    }
    const { assigneeId, teamId = ticket.teamId } = body;
    const newPerson = assigneeId !== ticket.assigneeId;
    const newTeam = teamId !== ticket.teamId;
    if (!newPerson && !newTeam) {
      return;
    }
    const [team] = await requireTeams(tx, [teamId]);
    const person = newPerson && assigneeId ? await requireActiveUser(tx, assigneeId) : null;
    const text = [
      newPerson && (person ? `Assigned to ${person.name}` : 'Left unassigned'),
      newTeam && `Moved to team ${team!.name}`,
    ]
      .filter(Boolean)
      .join(' · ');
    await recordHandover(tx, ticket.id, {
      userId: ticket.assigneeId,
      teamId: newTeam ? ticket.teamId : undefined,
    });
    const event = { type: 'assign', text } as const;
    const changes = { assigneeId, teamId };
    await recordEvent(tx, ticket, { userId: caller.id, action: body, event, changes }, now);
    if (newPerson) {
      await tellAssignee(call, ticket.id);
    }
  });
}
