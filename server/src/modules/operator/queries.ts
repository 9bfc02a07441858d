import {
  type NewOrganisation,
  type Organisation,
  type User,
  refuse,
  toInstant,
} from '@workforce/domain';
import type { Tx } from '../../db';
import { readOrganisation } from '../organisation';
import { addUser } from '../staff';

/** From the CLDR data that Node carries. */
function decimalsOf(currency: string): number {
  if (!Intl.supportedValuesOf('currency').includes(currency)) {
    throw refuse.malformed('currency: Not an ISO 4217 code, such as BDT', 'currency');
  }
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits!;
}

export async function createOrganisation(
  tx: Tx,
  { owner, ...fields }: NewOrganisation,
  passwordHash: string,
  now: number,
): Promise<{ organisation: Organisation; owner: User }> {
  await tx
    .insertInto('organisations')
    .values({ ...fields, currencyDecimals: decimalsOf(fields.currency), createdAt: toInstant(now) })
    .execute();
  return {
    organisation: await readOrganisation(tx),
    owner: await addUser(tx, { ...owner, role: 'owner' }, passwordHash),
  };
}
