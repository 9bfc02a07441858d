import type { ImportProgress, KnownCustomer } from '@workforce/domain';
import { sql } from 'kysely';
import type { Tx } from '../../db';
import { CUSTOMER_COLUMNS, type SavedCustomer } from '../customers';

type StoredCustomer = SavedCustomer & KnownCustomer;

/** For each account number, the customers who have it but for letter case and leading zeros. */
export async function findAlike(
  tx: Tx,
  accountNos: readonly string[],
  lock: boolean,
): Promise<StoredCustomer[][]> {
  const columns = CUSTOMER_COLUMNS.filter(column => column !== 'orgId').map(column =>
    sql.ref(column),
  );
  const { rows } = await sql<StoredCustomer & { place: number }>`
    with wanted as materialized (
      select place, lower(ltrim(account collate "C", '0')) as key
      from unnest(${accountNos}::text[]) with ordinality given (account, place))
    select wanted.place, customer.* from wanted, lateral (
      select ${sql.join(columns)}, place_imported from customers
      where account_key = wanted.key and account_no <> ''
      order by account_no offset 0 ${sql.raw(lock ? 'for no key update' : '')}) customer`.execute(
    tx,
  );
  const alike = accountNos.map((): StoredCustomer[] => []);
  for (const { place, ...customer } of rows) {
    alike[place - 1]!.push(customer);
  }
  return alike;
}

export async function writeProgress(tx: Tx, progress: ImportProgress): Promise<void> {
  await tx
    .insertInto('importProgress')
    .values(progress)
    .onConflict(conflict => conflict.column('orgId').doUpdateSet(progress))
    .execute();
}

export async function readProgress(tx: Tx): Promise<ImportProgress> {
  const progress = await tx
    .selectFrom('importProgress')
    .select(['runId', 'done', 'total'])
    .executeTakeFirst();
  return progress ?? { runId: null, done: 0, total: 0 };
}
