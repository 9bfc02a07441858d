import { refuse } from '@workforce/domain';
import type { Tx } from './queryBuilder';

export interface Action {
  clientId: string;
  userId: string;
  /** What is being done, such as `ticket.note`. */
  kind: string;
  /** The record that it is done to. */
  targetId: string;
}

/**
 * Claims a clientId, and says whether the action was already carried out. A simultaneous repeat
 * waits here for the first; a refused action rolls its claim back and may be tried again.
 */
export async function isRepeat(tx: Tx, action: Action): Promise<boolean> {
  const claimed = await tx
    .insertInto('actions')
    .values(action)
    .onConflict(conflict => conflict.doNothing())
    .returning('clientId')
    .executeTakeFirst();
  if (claimed) {
    return false;
  }
  await tx
    .selectFrom('actions')
    .select('clientId')
    .where(row => row.and(action))
    .executeTakeFirstOrThrow(() => refuse.clientIdReused());
  return true;
}
