import { type Actor, NO_ID, type Visit, maySeeVisit, refuse } from '@workforce/domain';
import type { Tx } from '../../db';
import { recordHandover } from '../tickets';
import { findVisit } from './queries';

/** Remembers what a visit's technician loses by a change: the visit, its ticket, or both. */
export async function recordLosses(tx: Tx, before: Visit, after: Visit): Promise<void> {
  const userId = before.technicianId;
  const reassigned = after.technicianId !== userId;
  if (reassigned) {
    const visit = JSON.stringify(before);
    await tx
      .insertInto('visitHandovers')
      .values({ visitId: before.id, userId, visit })
      .onConflict(conflict =>
        conflict.columns(['orgId', 'visitId', 'userId']).doUpdateSet({ visit }),
      )
      .execute();
  }
  if (before.ticketId && (reassigned || after.ticketId !== before.ticketId)) {
    await recordHandover(tx, before.ticketId, { userId });
  }
}

/** The answer to an action that is on record, also for one who has since lost the visit. */
export async function answerAction(tx: Tx, visitId: string, actor: Actor): Promise<Visit> {
  const current = (await findVisit(tx, visitId))!;
  if (maySeeVisit(current, actor)) {
    return current;
  }
  const { visit } = await tx
    .selectFrom('visitHandovers')
    .select('visit')
    .where(row => row.and({ visitId, userId: actor.id }))
    .executeTakeFirstOrThrow(() => refuse.notFound('Visit'));
  return { ...visit, technicianId: NO_ID, technicianName: '', withdrawn: true };
}
