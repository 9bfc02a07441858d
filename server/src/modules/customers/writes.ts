import { randomUUID } from 'node:crypto';
import {
  BLANK_CUSTOMER,
  type Customer,
  type CustomerChanges,
  type CustomerFields,
  type NewCustomer,
  customerTerms,
  editCustomer,
  refuseCustomer,
  toInstant,
} from '@workforce/domain';
import { type RawBuilder, sql } from 'kysely';
import { type Tx, brokenConstraint } from '../../db';
import { syncLocationTasks } from '../tasks';
import { lockCustomer, readCountry, requireCustomer } from './queries';
import { addTerms, dropTerms, fromSearchText, toSearchText } from './termIndex';

export type SavedCustomer = CustomerFields & { id: string };

const RECORD = sql.raw(`id uuid, name text, "accountNo" text, phone text, "addressText" text,
  lat float8, lng float8, "balanceDueMinor" bigint, active boolean, "searchText" text`);

const asTable = (rows: readonly object[]): RawBuilder<unknown> =>
  sql`json_to_recordset(${JSON.stringify(rows)}::text::json) given (${RECORD})`;

function accountTaken(error: unknown): never {
  throw brokenConstraint(error) === 'customers_account_taken'
    ? refuseCustomer.accountTaken()
    : error;
}

/**
 * Writes whole customers, new ones or ones that the caller has locked, together with their search
 * terms and missing-location tasks.
 */
export async function saveCustomers(
  tx: Tx,
  customers: readonly SavedCustomer[],
  now: number,
  source: 'staff' | 'file' = 'staff',
): Promise<void> {
  const country = await readCountry(tx);
  const rows = customers.map(customer => ({
    ...customer,
    searchText: toSearchText(customerTerms(customer, country)),
  }));
  const ids = rows.map(row => row.id);
  const { rows: before } = await sql<{ id: string; searchText: string }>`
    select old.* from unnest(${ids}::uuid[]) wanted,
      lateral (select id, search_text from customers where id = wanted limit 1) old`.execute(tx);
  await sql`
    insert into customers (id, name, account_no, phone, address_text, lat, lng, balance_due_minor,
      active, search_text, place_imported, revision, updated_at)
    select given.*, ${source === 'file'} and lat is not null, (select next_customer_revision()),
      ${toInstant(now)}
    from ${asTable(rows)}
    on conflict (org_id, id) do update set name = excluded.name, account_no = excluded.account_no,
      phone = excluded.phone, address_text = excluded.address_text, lat = excluded.lat,
      lng = excluded.lng, balance_due_minor = excluded.balance_due_minor, active = excluded.active,
      search_text = excluded.search_text, revision = excluded.revision,
      updated_at = excluded.updated_at,
      place_imported = case when (customers.lat, customers.lng) = (excluded.lat, excluded.lng)
        then customers.place_imported else excluded.place_imported end`
    .execute(tx)
    .catch(accountTaken);

  const oldTexts = new Map(before.map(({ id, searchText }) => [id, searchText]));
  const reworded = rows.filter(row => row.searchText !== oldTexts.get(row.id));
  await dropTerms(
    tx,
    reworded.flatMap(({ id }) =>
      oldTexts.has(id) ? [{ id, terms: fromSearchText(oldTexts.get(id)!) }] : [],
    ),
  );
  await addTerms(
    tx,
    reworded.map(({ id, searchText }) => ({ id, terms: fromSearchText(searchText) })),
  );
  const mayHaveTask = rows.filter(({ id, lat }) => lat === null || oldTexts.has(id));
  await syncLocationTasks(
    tx,
    mayHaveTask.map(({ id }) => id),
    now,
  );
}

export async function addCustomer(tx: Tx, fields: NewCustomer, now: number): Promise<Customer> {
  const id = randomUUID();
  await saveCustomers(tx, [editCustomer({ ...BLANK_CUSTOMER, id }, fields)], now);
  return requireCustomer(tx, id);
}

export async function changeCustomer(
  tx: Tx,
  id: string,
  changes: CustomerChanges,
  now: number,
): Promise<Customer> {
  const customer = editCustomer(await lockCustomer(tx, id), changes);
  await saveCustomers(tx, [customer], now);
  return customer;
}

/** Adds to what a customer owes, and gives the new balance. A payment's delta is negative. */
export async function adjustBalance(
  tx: Tx,
  id: string,
  deltaMinor: number,
  now: number,
): Promise<number> {
  const balanceDueMinor = (await lockCustomer(tx, id)).balanceDueMinor + deltaMinor;
  await tx
    .updateTable('customers')
    .set({ balanceDueMinor, revision: sql`next_customer_revision()`, updatedAt: toInstant(now) })
    .where('id', '=', id)
    .execute();
  return balanceDueMinor;
}
