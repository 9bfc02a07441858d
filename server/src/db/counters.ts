import { sql } from 'kysely';
import type { Tx } from './queryBuilder';

/** The organisation's next number, from 1, with no gaps: the row stays locked until the commit. */
export async function nextNumber(tx: Tx, name: 'ticket' | 'receipt'): Promise<number> {
  const { value } = await tx
    .insertInto('counters')
    .values({ name, value: 1 })
    .onConflict(conflict =>
      conflict.columns(['orgId', 'name']).doUpdateSet({ value: sql`counters.value + 1` }),
    )
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
