import { type Customer, idSchema, instantSchema } from '@workforce/domain';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';
import { readCursor } from '../db';

/** The whole customer that a row's `customer_id` names. */
export const customerJson = sql<Customer>`(
  select json_build_object('id', c.id, 'orgId', c.org_id, 'name', c.name, 'accountNo', c.account_no,
    'phone', c.phone, 'addressText', c.address_text, 'lat', c.lat, 'lng', c.lng,
    'balanceDueMinor', c.balance_due_minor, 'active', c.active)
  from customers c where c.id = customer_id)`;

const TIME_CURSOR = z.tuple([instantSchema, idSchema]);

/** The rows that follow a cursor, in a list that runs by a time and then by id. */
export function pastCursor(
  cursor: string | undefined,
  column: string,
  order: 'asc' | 'desc',
): RawBuilder<boolean> {
  const last = readCursor(cursor, TIME_CURSOR);
  const beyond = sql.raw(order === 'asc' ? '>' : '<');
  return last ? sql`(${sql.id(column)}, id) ${beyond} (${last[0]}, ${last[1]})` : sql.lit(true);
}
