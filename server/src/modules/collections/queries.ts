import {
  type Collection,
  type DayTotals,
  type Page,
  type PageQuery,
  refuse,
} from '@workforce/domain';
import { type Insertable, type SelectQueryBuilder, type Selectable, sql } from 'kysely';
import { type Tables, type Tx, toPage } from '../../db';
import { pastCursor } from '../sharedSql';

type Row = Tables['collections'];

export interface CollectionFilter {
  collectorId: string | null;
  span: { start: string; end: string } | null;
}

function toCollection({ customerName, accountNo, ...row }: Selectable<Row>): Collection {
  return {
    ...row,
    clientId: row.id,
    customer: { id: row.customerId, name: customerName, accountNo },
    syncState: 'synced',
  };
}

function matching(
  tx: Tx,
  { collectorId, span }: CollectionFilter,
): SelectQueryBuilder<Tables, 'collections', object> {
  const all = tx.selectFrom('collections');
  const theirs = collectorId ? all.where('collectorId', '=', collectorId) : all;
  return span
    ? theirs.where('createdAt', '>=', span.start).where('createdAt', '<', span.end)
    : theirs;
}

export async function listCollections(
  tx: Tx,
  filter: CollectionFilter,
  { limit, cursor }: PageQuery,
): Promise<Page<Collection>> {
  const rows = await matching(tx, filter)
    .selectAll()
    .where(pastCursor(cursor, 'created_at', 'desc'))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows.map(toCollection), limit, row => [row.createdAt, row.id]);
}

export function takingsByCollector(
  tx: Tx,
  filter: CollectionFilter,
): Promise<DayTotals['collectors']> {
  return matching(tx, filter)
    .select([
      'collectorId',
      sql<string>`(select name from users where users.id = collector_id)`.as('collectorName'),
      sql<number>`count(*)`.as('count'),
      sql<number>`sum(amount_minor)`.as('totalMinor'),
      sql<number>`coalesce(sum(amount_minor) filter (where method = 'cash'), 0)`.as('cashMinor'),
    ])
    .groupBy('collectorId')
    .orderBy('totalMinor', 'desc')
    .orderBy('collectorId')
    .execute();
}

export async function readCollection(tx: Tx, id: string): Promise<Collection> {
  return toCollection(
    await tx
      .selectFrom('collections')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => refuse.notFound('Receipt')),
  );
}

export async function insertCollection(tx: Tx, row: Insertable<Row>): Promise<Collection> {
  return toCollection(
    await tx.insertInto('collections').values(row).returningAll().executeTakeFirstOrThrow(),
  );
}
