import {
  type NewOrganisation,
  type Organisation,
  type User,
  normaliseEmail,
  normalisePhone,
  refuse,
  refuseOperator,
  toInstant,
} from '@workforce/domain';
import type { OrganisationEntry, Tx } from '../../db';
import { readOrganisation } from '../organisation';
import { addUser, changeUser } from '../staff';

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

export async function setSuspended(tx: Tx, suspended: boolean): Promise<OrganisationEntry> {
  const entry = await tx
    .updateTable('organisations')
    .set({ suspended })
    .returning(['orgId as id', 'name', 'country', 'suspended', 'createdAt'])
    .executeTakeFirstOrThrow(() => refuse.notFound('Organisation'));
  if (suspended) {
    await tx.deleteFrom('tokens').execute();
  }
  return entry;
}

/** The identifier is needed only where the organisation has several active owners. */
export async function resetOwner(
  tx: Tx,
  identifier: string | undefined,
  passwordHash: string,
): Promise<User> {
  const { country } = await tx
    .selectFrom('organisations')
    .select('country')
    .executeTakeFirstOrThrow(() => refuse.notFound('Organisation'));
  const owners = await tx
    .selectFrom('users')
    .select(['id', 'email', 'phone'])
    .where(row => row.and({ role: 'owner', active: true }))
    .orderBy('name')
    .execute();
  const contact = identifier && (normaliseEmail(identifier) ?? normalisePhone(identifier, country));
  const named = owners.filter(
    ({ email, phone }) => !identifier || (contact && [email, phone].includes(contact)),
  );
  if (named.length !== 1) {
    throw refuseOperator.chooseOwner(owners.map(owner => owner.email ?? owner.phone!));
  }
  return changeUser(tx, named[0]!.id, {}, passwordHash);
}
