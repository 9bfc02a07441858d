import {
  type Customer,
  type CustomerFeed,
  type CustomerFeedQuery,
  type Page,
  type PageQuery,
  idSchema,
  optionalText,
  packCustomer,
  refuse,
} from '@workforce/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import { type Tx, readCursor, toPage, writeCursor } from '../../db';

export const CUSTOMER_COLUMNS = [
  'id',
  'orgId',
  'name',
  'accountNo',
  'phone',
  'addressText',
  'lat',
  'lng',
  'balanceDueMinor',
  'active',
] as const;

export const FIRST_ID = '00000000-0000-0000-0000-000000000000';

const NAME_CURSOR = z.tuple([optionalText(200), idSchema]);
const FEED_CURSOR = z.tuple([z.int().min(0), idSchema]);

export function requireCustomer(tx: Tx, id: string): Promise<Customer> {
  return tx
    .selectFrom('customers')
    .select(CUSTOMER_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => refuse.notFound('Customer'));
}

/** Like `requireCustomer`, and nobody else can change the customer until the transaction ends. */
export function lockCustomer(tx: Tx, id: string): Promise<Customer> {
  return tx
    .selectFrom('customers')
    .select(CUSTOMER_COLUMNS)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => refuse.notFound('Customer'));
}

export async function readCountry(tx: Tx): Promise<string> {
  return (await tx.selectFrom('organisations').select('country').executeTakeFirstOrThrow()).country;
}

export async function listCustomers(tx: Tx, { limit, cursor }: PageQuery): Promise<Page<Customer>> {
  const [name, id] = readCursor(cursor, NAME_CURSOR) ?? ['', FIRST_ID];
  const rows = await tx
    .selectFrom('customers')
    .select(CUSTOMER_COLUMNS)
    .where(sql<boolean>`name <> '' and (name, id) > (${name}, ${id})`)
    .orderBy('name')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, customer => [customer.name, customer.id]);
}

export async function readFeed(tx: Tx, { since, limit }: CustomerFeedQuery): Promise<CustomerFeed> {
  const given = readCursor(since, FEED_CURSOR);
  const latest = await tx
    .selectFrom('counters')
    .select('value')
    .where('name', '=', 'customer')
    .executeTakeFirst();
  const restarted = given !== undefined && given[0] > (latest?.value ?? 0);
  const [revision, id] = given && !restarted ? given : [0, FIRST_ID];
  const rows = await tx
    .selectFrom('customers')
    .select([...CUSTOMER_COLUMNS, 'revision'])
    .where(sql<boolean>`revision >= 0 and (revision, id) > (${revision}, ${id})`)
    .orderBy('revision')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const page = rows.slice(0, limit);
  const last = page.at(-1) ?? { revision, id };
  return {
    items: page.map(packCustomer),
    since: writeCursor([last.revision, last.id]),
    more: rows.length > limit,
    restarted,
  };
}
