import {
  type Page,
  type PageQuery,
  type User,
  idSchema,
  optionalText,
  refuse,
  refusePeople,
} from '@workforce/domain';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';
import { type Tables, type Tx, readCursor, toPage } from '../../db';

const CURSOR = z.tuple([optionalText(120), idSchema]);

function users(tx: Tx): SelectQueryBuilder<Tables, 'users', User> {
  return tx
    .selectFrom('users')
    .select(['id', 'orgId', 'name', 'phone', 'email', 'role', 'active', 'fenceExempt'])
    .select(
      sql<string[]>`array(select team_id::text from team_members
        where user_id = users.id order by team_id)`.as('teamIds'),
    );
}

export async function listUsers(tx: Tx, { limit, cursor }: PageQuery): Promise<Page<User>> {
  const after = readCursor(cursor, CURSOR);
  const rows = await users(tx)
    .where(after ? sql<boolean>`(name, id) > (${after[0]}, ${after[1]})` : sql.lit(true))
    .orderBy('name')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, user => [user.name, user.id]);
}

export function requireUser(tx: Tx, id: string): Promise<User> {
  return users(tx)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => refuse.notFound('Person'));
}

/** Someone who can be given work: 404 if unknown, 422 if disabled. */
export async function requireActiveUser(tx: Tx, id: string): Promise<User> {
  const user = await requireUser(tx, id);
  if (!user.active) {
    throw refusePeople.inactiveUser(user.name);
  }
  return user;
}
