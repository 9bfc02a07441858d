import {
  ACTIVE_TICKET_STATUSES,
  type Actor,
  type TicketDetail,
  type TicketEvent,
  type TicketTies,
  maySeeTicket,
  refuse,
} from '@workforce/domain';
import { sql } from 'kysely';
import type { Tx } from '../../db';
import { requireCustomer } from '../customers';

export type TicketRow = Omit<TicketDetail, 'customer' | 'events' | 'withdrawn'> & TicketTies;

export function findTicket(tx: Tx, id: string): Promise<TicketRow | undefined> {
  return tx
    .selectFrom('tickets')
    .selectAll()
    .select([
      sql<string | null>`(select name from users where id = assignee_id)`.as('assigneeName'),
      sql<string>`(select name from users where id = raised_by)`.as('raisedByName'),
      sql<string>`(select name from teams where id = team_id)`.as('teamName'),
      sql<string[]>`array(select technician_id::text from visits where ticket_id = tickets.id)`.as(
        'visitorIds',
      ),
    ])
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function requireTicket(tx: Tx, id: string, actor: Actor): Promise<TicketRow> {
  const ticket = await findTicket(tx, id);
  if (!ticket || !maySeeTicket(ticket, actor)) {
    throw refuse.notFound('Ticket');
  }
  return ticket;
}

/** Its own statement, so that what is read next includes the work of whoever held the lock. */
export async function lockTicket(tx: Tx, id: string): Promise<void> {
  await tx.selectFrom('tickets').select('id').where('id', '=', id).forNoKeyUpdate().execute();
}

function listEvents(tx: Tx, ticketId: string): Promise<TicketEvent[]> {
  return tx
    .selectFrom('ticketEvents')
    .select(['id', 'ticketId', 'userId', 'type', 'text', 'fromStatus', 'toStatus', 'photoKeys'])
    .select(['at', 'receivedAt', 'recordedOffline'])
    .select(sql<string>`(select name from users where id = user_id)`.as('userName'))
    .where('ticketId', '=', ticketId)
    .orderBy('at')
    .orderBy('position')
    .execute();
}

export async function detailOf(tx: Tx, row: TicketRow): Promise<TicketDetail> {
  const { visitorIds: _visitorIds, ...ticket } = row;
  return {
    ...ticket,
    customer: await requireCustomer(tx, ticket.customerId),
    events: await listEvents(tx, ticket.id),
  };
}

export async function countOpenTickets(tx: Tx, userId: string): Promise<number> {
  const { open } = await tx
    .selectFrom('tickets')
    .select(row => row.fn.countAll<number>().as('open'))
    .where('assigneeId', '=', userId)
    // Spelt out, as in the partial index, so that the planner sees that it applies.
    .where(sql<boolean>`status in (${sql.join(ACTIVE_TICKET_STATUSES.map(sql.lit))})`)
    .executeTakeFirstOrThrow();
  return open;
}
