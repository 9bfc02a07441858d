import {
  type NewUser,
  type User,
  type UserChanges,
  normaliseEmail,
  normalisePhone,
  refuse,
  refusePeople,
} from '@workforce/domain';
import { type Tx, brokenConstraint } from '../../db';
import { requireTeams } from '../teams';
import { requireUser } from './queries';

type Contact = Pick<User, 'email' | 'phone'>;

/**
 * Gives the organisation's country, and makes changes to its staff take turns, so that two cannot
 * undo each other or each leave the other's owner last.
 */
async function lockStaff(tx: Tx): Promise<string> {
  const { country } = await tx
    .selectFrom('organisations')
    .select('country')
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return country;
}

function readContact({ email, phone }: Partial<Contact>, country: string): Contact {
  const contact = {
    email: email ? normaliseEmail(email) : null,
    phone: phone ? normalisePhone(phone, country) : null,
  };
  if (phone && !contact.phone) {
    throw refuse.malformed('Not a whole mobile number. Start a foreign one with +', 'phone');
  }
  if (!contact.email && !contact.phone) {
    throw refusePeople.contactNeeded();
  }
  return contact;
}

function contactTaken(error: unknown): never {
  const field = /^users_(email|phone)_taken$/.exec(brokenConstraint(error))?.[1];
  throw field ? refusePeople.contactTaken(field as keyof Contact) : error;
}

async function setTeams(tx: Tx, userId: string, teamIds: string[]): Promise<void> {
  const teams = await requireTeams(tx, teamIds);
  await tx.deleteFrom('teamMembers').where('userId', '=', userId).execute();
  if (teams.length > 0) {
    const members = teams.map(team => ({ userId, teamId: team.id }));
    await tx.insertInto('teamMembers').values(members).execute();
  }
}

export async function addUser(
  tx: Tx,
  input: Omit<NewUser, 'password'>,
  passwordHash: string,
): Promise<User> {
  const { name, role, fenceExempt } = input;
  const { id } = await tx
    .insertInto('users')
    .values({ name, role, fenceExempt, passwordHash, ...readContact(input, await lockStaff(tx)) })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(contactTaken);
  await setTeams(tx, id, input.teamIds ?? []);
  return requireUser(tx, id);
}

/** A new password, or disabling, signs the person out everywhere. */
export async function changeUser(
  tx: Tx,
  id: string,
  changes: Omit<UserChanges, 'password'>,
  passwordHash?: string,
): Promise<User> {
  const { name, role, active, fenceExempt, teamIds } = changes;
  const country = await lockStaff(tx);
  const contact = readContact({ ...(await requireUser(tx, id)), ...changes }, country);
  await tx
    .updateTable('users')
    .set({ name, role, active, fenceExempt, passwordHash, ...contact })
    .where('id', '=', id)
    .execute()
    .catch(contactTaken);
  await tx
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'owner')
    .where('active', '=', true)
    .limit(1)
    .executeTakeFirstOrThrow(() => refusePeople.lastOwner());
  if (teamIds) {
    await setTeams(tx, id, teamIds);
  }
  if (passwordHash || active === false) {
    await tx.deleteFrom('tokens').where('userId', '=', id).execute();
  }
  return requireUser(tx, id);
}
