import {
  type Actor,
  type LocationTask,
  type Page,
  type Point,
  type TaskQuery,
  type TaskStatus,
  isManager,
  refuse,
  toInstant,
} from '@workforce/domain';
import { type SelectQueryBuilder, sql } from 'kysely';
import { type Tables, type Tx, toPage } from '../../db';
import { customerJson, pastCursor } from '../sharedSql';

const COLUMNS = [
  'id',
  'customerId',
  'assigneeId',
  'changedAt',
  'capturedLat',
  'capturedLng',
  'capturedAccuracyM',
  'placedByHand',
  'mocked',
  'recordedOffline',
  'receivedAt',
  'capturedBy',
  'capturedByName',
  'capturedAt',
  'skippedBy',
  'skippedByName',
  'skippedAt',
  'skipReason',
] as const;

const assigneeName = sql<string | null>`(select u.name from users u where u.id = assignee_id)`;

/** Only the repeat of a skip ever reads a dropped task. */
const shownStatus = sql<TaskStatus>`case status when 'dropped' then 'skipped' else status end`;

type Tasks<Row> = SelectQueryBuilder<Tables, 'locationTasks', Row>;

function tasks(tx: Tx): Tasks<LocationTask> {
  return tx
    .selectFrom('locationTasks')
    .select(COLUMNS)
    .select([
      shownStatus.as('status'),
      customerJson.as('customer'),
      assigneeName.as('assigneeName'),
    ]);
}

/** What a person may see, in parts that each read one index in order. */
function visibleParts<Row>(all: Tasks<Row>, actor: Actor, scope?: 'mine' | 'all'): Tasks<Row>[] {
  const assigned = all.where('assigneeId', '=', actor.id);
  if (scope === 'mine') {
    return [assigned];
  }
  return isManager(actor.role) ? [all] : [assigned, all.where('assigneeId', 'is', null)];
}

export async function listTasks(
  tx: Tx,
  actor: Actor,
  { status, scope, customerId, limit, cursor }: TaskQuery,
): Promise<Page<LocationTask>> {
  const matching = tasks(tx)
    .where(row => row.and({ status, customerId }))
    .where(pastCursor(cursor, 'changed_at', 'desc'))
    .orderBy('changedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  const { rows } = await sql<LocationTask>`
    select * from (${sql.join(visibleParts(matching, actor, scope), sql` union all `)}) as parts
    order by changed_at desc, id desc limit ${limit + 1}`.execute(tx);
  return toPage(rows, limit, task => [task.changedAt, task.id]);
}

export async function countPendingTasks(tx: Tx, actor: Actor): Promise<number> {
  const pending = tx
    .selectFrom('locationTasks')
    .select(row => row.fn.countAll<number>().as('count'))
    .where('status', '=', 'pending');
  const { rows } = await sql<{ count: number }>`
    select ${sql.join(visibleParts(pending, actor), sql` + `)} as count`.execute(tx);
  return rows[0]!.count;
}

/** Any task of the organisation; the caller decides who may see it. */
export function readTask(tx: Tx, id: string): Promise<LocationTask> {
  return tasks(tx)
    .where('id', '=', id)
    .where('status', '<>', 'dropped')
    .executeTakeFirstOrThrow(() => refuse.notFound('Task'));
}

/** The task of an action that is on record, even if the office has since made it needless. */
export function readActedTask(tx: Tx, id: string): Promise<LocationTask> {
  return tasks(tx).where('id', '=', id).executeTakeFirstOrThrow();
}

/** Whatever changes a customer's task holds that customer's row, as an edit or an import does. */
export async function lockTask(tx: Tx, id: string): Promise<LocationTask> {
  await tx
    .selectFrom('customers')
    .select('id')
    .where('id', '=', tx.selectFrom('locationTasks').select('customerId').where('id', '=', id))
    .forNoKeyUpdate()
    .execute();
  return readTask(tx, id);
}

export async function changeTask(
  tx: Tx,
  id: string,
  changes: Partial<Omit<LocationTask, 'customer' | 'assigneeName'>>,
): Promise<void> {
  await tx.updateTable('locationTasks').set(changes).where('id', '=', id).execute();
}

export async function placeCustomer(
  tx: Tx,
  customerId: string,
  { lat, lng }: Point,
  now: number,
): Promise<void> {
  await tx
    .updateTable('customers')
    .set({ lat, lng, revision: sql`next_customer_revision()`, updatedAt: toInstant(now) })
    .where('id', '=', customerId)
    .execute();
}
