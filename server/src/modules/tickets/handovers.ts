import {
  type Actor,
  NO_ID,
  type TicketDetail,
  type TicketStatus,
  maySeeTicket,
} from '@workforce/domain';
import { sql } from 'kysely';
import type { Tx } from '../../db';
import { detailOf, findTicket } from './queries';

/** Remembers who is losing a ticket: one person, the members of a team, or both. */
export async function recordHandover(
  tx: Tx,
  ticketId: string,
  from: { userId: string | null; teamId?: string },
): Promise<void> {
  await sql`
    insert into ticket_handovers (ticket_id, user_id, status)
    select tickets.id, loser, status from tickets, (
      select ${from.userId}::uuid as loser
      union select user_id from team_members where team_id = ${from.teamId ?? null}::uuid
    ) losers
    where tickets.id = ${ticketId} and loser is not null
    on conflict (org_id, ticket_id, user_id) do update set status = excluded.status`.execute(tx);
}

/** The ticket's status when it was taken from this person; undefined if it never was. */
export async function statusAtHandover(
  tx: Tx,
  ticketId: string,
  userId: string,
): Promise<TicketStatus | undefined> {
  const handover = await tx
    .selectFrom('ticketHandovers')
    .select('status')
    .where(row => row.and({ ticketId, userId }))
    .executeTakeFirst();
  return handover?.status;
}

/**
 * The answer to an action that is on record. One who may no longer see the ticket gets what never
 * changes on it and their own events, so that their phone can tell that nothing was lost.
 */
export async function answerAction(tx: Tx, ticketId: string, actor: Actor): Promise<TicketDetail> {
  const ticket = (await findTicket(tx, ticketId))!;
  const detail = await detailOf(tx, ticket);
  if (maySeeTicket(ticket, actor)) {
    return detail;
  }
  const events = detail.events.filter(event => event.userId === actor.id);
  const ownLastMove = events.filter(event => event.toStatus).at(-1)?.toStatus;
  return {
    ...detail,
    status: (await statusAtHandover(tx, ticketId, actor.id)) ?? ownLastMove ?? 'open',
    assigneeId: null,
    assigneeName: null,
    teamId: NO_ID,
    teamName: '',
    updatedAt: events.at(-1)?.receivedAt ?? detail.createdAt,
    events,
    withdrawn: true,
  };
}
