import { type Account, DAY_MS, type SignedIn, refusePeople, toInstant } from '@workforce/domain';
import type { SignInCandidate, Tx } from '../../db';
import { type Caller, hashToken, newSecret } from '../../http';
import { readOrganisation } from '../organisation';
import { requireUser } from '../staff';

const TOKEN_LIFE_MS = 30 * DAY_MS;

export async function readAccount(tx: Tx, userId: string): Promise<Account> {
  return { user: await requireUser(tx, userId), organisation: await readOrganisation(tx) };
}

export async function issueToken(tx: Tx, account: SignInCandidate, now: number): Promise<SignedIn> {
  const { userId, passwordHash } = account;
  // Locked and read again: a reset, disabling or suspension since the password check must win.
  await tx
    .selectFrom('organisations')
    .select('orgId')
    .where('suspended', '=', false)
    .forShare()
    .executeTakeFirstOrThrow(() => refusePeople.organisationSuspended());
  await tx
    .selectFrom('users')
    .select('id')
    .where(row => row.and({ id: userId, passwordHash, active: true }))
    .forShare()
    .executeTakeFirstOrThrow(() => refusePeople.incorrectCredentials());

  await tx
    .deleteFrom('tokens')
    .where('userId', '=', userId)
    .where('expiresAt', '<', toInstant(now))
    .execute();
  const token = newSecret();
  await tx
    .insertInto('tokens')
    .values({ hash: hashToken(token), userId, expiresAt: toInstant(now + TOKEN_LIFE_MS) })
    .execute();
  return { token, ...(await readAccount(tx, userId)) };
}

export async function revokeToken(tx: Tx, tokenHash: string): Promise<void> {
  await tx.deleteFrom('tokens').where('hash', '=', tokenHash).execute();
}

export async function readPasswordHash(tx: Tx, userId: string): Promise<string> {
  const { passwordHash } = await tx
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return passwordHash;
}

/** Signs the caller out everywhere else. */
export async function replacePassword(
  tx: Tx,
  caller: Caller,
  oldHash: string,
  newHash: string,
): Promise<void> {
  await tx
    .updateTable('users')
    .set({ passwordHash: newHash })
    .where(row => row.and({ id: caller.id, passwordHash: oldHash }))
    .returning('id')
    .executeTakeFirstOrThrow(() => refusePeople.wrongPassword());
  await tx
    .deleteFrom('tokens')
    .where('userId', '=', caller.id)
    .where('hash', '<>', caller.tokenHash)
    .execute();
}
