import {
  type Page,
  type PageQuery,
  type Team,
  optionalText,
  refuse,
  refusePeople,
} from '@workforce/domain';
import { z } from 'zod';
import { type Tx, brokenConstraint, readCursor, toPage } from '../../db';

const COLUMNS = ['id', 'orgId', 'name'] as const;
const CURSOR = z.tuple([optionalText(80)]);

function nameTaken(error: unknown): never {
  throw brokenConstraint(error) === 'teams_name_taken' ? refusePeople.teamNameTaken() : error;
}

export async function listTeams(tx: Tx, { limit, cursor }: PageQuery): Promise<Page<Team>> {
  const rows = await tx
    .selectFrom('teams')
    .select(COLUMNS)
    .where('name', '>', readCursor(cursor, CURSOR)?.[0] ?? '')
    .orderBy('name')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, team => [team.name]);
}

export function addTeam(tx: Tx, name: string): Promise<Team> {
  return tx
    .insertInto('teams')
    .values({ name })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow()
    .catch(nameTaken);
}

export function renameTeam(tx: Tx, id: string, name: string): Promise<Team> {
  return tx
    .updateTable('teams')
    .set({ name })
    .where('id', '=', id)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow(() => refuse.notFound('Team'))
    .catch(nameTaken);
}

/** The teams with these ids, or 404 if any is unknown. */
export async function requireTeams(tx: Tx, ids: readonly string[]): Promise<Team[]> {
  const teams =
    ids.length === 0
      ? []
      : await tx.selectFrom('teams').select(COLUMNS).where('id', 'in', ids).execute();
  if (teams.length < new Set(ids).size) {
    throw refuse.notFound('Team');
  }
  return teams;
}
