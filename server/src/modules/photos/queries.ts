import { type Actor, maySeeTicket, refuse, toInstant } from '@workforce/domain';
import type { Tx } from '../../db';
import { findTicket } from '../tickets';

/** A key that the same person has already used keeps its first photo. */
export async function storePhoto(
  tx: Tx,
  photo: { key: string; uploadedBy: string; jpeg: Buffer },
  now: number,
): Promise<void> {
  await tx
    .insertInto('photos')
    .values({ ...photo, uploadedAt: toInstant(now) })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await tx
    .selectFrom('photos')
    .select('key')
    .where(row => row.and({ key: photo.key, uploadedBy: photo.uploadedBy }))
    .executeTakeFirstOrThrow(() => refuse.clientIdReused());
}

export async function readPhoto(tx: Tx, key: string, actor: Actor): Promise<Buffer> {
  const notFound = (): Error => refuse.notFound('Photo');
  const photo = tx.selectFrom('photos').where('key', '=', key);
  const { uploadedBy, ticketId } = await photo
    .select(['uploadedBy', 'ticketId'])
    .executeTakeFirstOrThrow(notFound);
  if (uploadedBy !== actor.id) {
    const ticket = ticketId && (await findTicket(tx, ticketId));
    if (!ticket || !maySeeTicket(ticket, actor)) {
      throw notFound();
    }
  }
  return (await photo.select('jpeg').executeTakeFirstOrThrow(notFound)).jpeg;
}

/** Deletes up to `limit` photos that no note has claimed, and says how many. */
export async function dropUnattached(tx: Tx, before: number, limit: number): Promise<number> {
  const stray = tx
    .selectFrom('photos')
    .select('key')
    .where('ticketId', 'is', null)
    .where('uploadedAt', '<', toInstant(before))
    .limit(limit);
  const { numDeletedRows } = await tx
    .deleteFrom('photos')
    .where('key', 'in', stray)
    // Checked again on the row itself, which a note may claim while this runs.
    .where('ticketId', 'is', null)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}
