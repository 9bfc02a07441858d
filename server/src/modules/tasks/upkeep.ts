import { HOUR_MS, SKIP_MS, toInstant } from '@workforce/domain';
import { sql } from 'kysely';
import type { Tx } from '../../db';
import { type Job, inEachOrganisation } from '../../jobs';

/**
 * Gives each of these customers that is active and has no coordinates one open task, and drops
 * the open task of any other. Call it after writing the customers, in the same transaction.
 * Its condition is the unique index's, put as `not in` so that the planner expects many rows.
 */
export async function syncLocationTasks(
  tx: Tx,
  customerIds: readonly string[],
  now: number,
): Promise<void> {
  await sql`
    with changed as materialized (
      select id, active and lat is null as missing from customers
      where id = any(${customerIds}::uuid[])
    ), dropped as (
      update location_tasks set status = 'dropped'
      where status not in ('captured', 'dropped')
        and customer_id = any(array(select id from changed where not missing))
    )
    insert into location_tasks (customer_id, changed_at)
    select id, ${toInstant(now)}::timestamptz from changed where missing
    on conflict do nothing`.execute(tx);
}

/** They return unassigned, since whoever skipped one has already tried. */
async function bringBackSkipped(tx: Tx, now: number): Promise<void> {
  await tx
    .updateTable('locationTasks')
    .set({ status: 'pending', assigneeId: null, changedAt: toInstant(now) })
    .where('status', '=', 'skipped')
    .where('changedAt', '<=', toInstant(now - SKIP_MS))
    .execute();
}

export const taskJobs: Job[] = [
  {
    name: 'skippedTasks',
    everyMs: HOUR_MS,
    run: context =>
      inEachOrganisation(context, 'skipped tasks could not be brought back', async gate => {
        await gate.transaction(tx => bringBackSkipped(tx, context.clock()));
        return false;
      }),
  },
];
