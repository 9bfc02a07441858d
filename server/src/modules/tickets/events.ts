import {
  type ActionFields,
  type TicketEvent,
  refusePhoto,
  refuse,
  resolveActionTime,
  timelineTime,
  toInstant,
} from '@workforce/domain';
import { sql } from 'kysely';
import type { Tx } from '../../db';
import type { TicketRow } from './queries';

export interface Happening {
  userId: string;
  action: ActionFields;
  event: Pick<TicketEvent, 'type'> &
    Partial<Pick<TicketEvent, 'text' | 'fromStatus' | 'toStatus' | 'photoKeys'>>;
  changes?: Partial<Pick<TicketRow, 'status' | 'assigneeId' | 'teamId'>>;
}

/** Writes an event and the change that it stands for. The ticket must be locked. */
export async function recordEvent(
  tx: Tx,
  ticket: TicketRow,
  { userId, action, event, changes }: Happening,
  now: number,
): Promise<void> {
  const time = resolveActionTime(action, now);
  const earlier = tx.selectFrom('ticketEvents').where('ticketId', '=', ticket.id);
  const previous = await earlier
    .select('at')
    .where('userId', '=', userId)
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  await tx
    .insertInto('ticketEvents')
    .values({
      ...event,
      ...time,
      id: action.clientId,
      ticketId: ticket.id,
      userId,
      at: timelineTime(time.at, previous?.at),
      position: earlier.select(sql<number>`coalesce(max(position), 0) + 1`.as('next')),
      photoKeys: JSON.stringify(event.photoKeys ?? []),
    })
    .execute();
  const updatedAt = toInstant(Math.max(now, Date.parse(ticket.updatedAt) + 1));
  await tx
    .updateTable('tickets')
    .set({ ...changes, updatedAt })
    .where('id', '=', ticket.id)
    .execute();
}

/** Only one's own uploads can be attached, so a known key never opens someone else's photo. */
export async function attachPhotos(
  tx: Tx,
  ticketId: string,
  uploadedBy: string,
  keys: string[],
): Promise<void> {
  if (keys.length === 0) {
    return;
  }
  const photos = await tx
    .updateTable('photos')
    .set({ ticketId: sql`coalesce(ticket_id, ${ticketId})` })
    .where('key', 'in', keys)
    .where('uploadedBy', '=', uploadedBy)
    .returning('ticketId')
    .execute();
  if (photos.length < keys.length) {
    throw refuse.notFound('Photo');
  }
  if (photos.some(photo => photo.ticketId !== ticketId)) {
    throw refusePhoto.inUse();
  }
}
