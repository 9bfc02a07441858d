import {
  type DutySession,
  type Page,
  type PageQuery,
  type SessionTimes,
  type User,
  hourLimitOf,
  idSchema,
  instantSchema,
  refuse,
  toInstant,
} from '@workforce/domain';
import { type Updateable, sql } from 'kysely';
import { z } from 'zod';
import { type Tables, type Tx, prepared, readCursor, toPage } from '../../../db';
import { NEWEST_FIRST, SESSION_COLUMNS, type SessionRow, toSession } from './sessionRow';
import { within } from './statements';

const SELECT = `select ${SESSION_COLUMNS} from duty_sessions s`;
const END_OF_TIME = 'infinity';
const CURSOR = z.tuple([instantSchema, instantSchema.nullable(), idSchema]);

const byId = prepared<SessionRow>(`${SELECT} where id = $1`);
const lockedById = prepared<SessionRow>(`${SELECT} where id = $1 for no key update`);
const lockedLatest = prepared<SessionRow>(
  `${SELECT} where user_id = $1 order by ${NEWEST_FIRST} limit 1 for no key update`,
);
const page = prepared<SessionRow>(`${SELECT}
  where user_id = $1 and start_at >= $2 and start_at < $3 and start_at <= $4
    and (start_at, coalesce(end_at, 'infinity'), id) < ($4, $5, $6)
  order by ${NEWEST_FIRST} limit $7`);

function found([row]: SessionRow[]): SessionRow {
  if (!row) {
    throw refuse.notFound('Duty session');
  }
  return row;
}

export const readSession = async (tx: Tx, id: string): Promise<SessionRow> =>
  found(await within(tx)(byId(id)));

export const lockSession = async (tx: Tx, id: string): Promise<SessionRow> =>
  found(await within(tx)(lockedById(id)));

export const lockLatestSession = async (tx: Tx, userId: string): Promise<SessionRow | undefined> =>
  (await within(tx)(lockedLatest(userId)))[0];

type Person = Pick<User, 'id' | 'active' | 'fenceExempt'>;

/** Taken before anything that could make two of a person's sessions overlap, and before them. */
export function lockPerson(tx: Tx, userId: string): Promise<Person> {
  return tx
    .selectFrom('users')
    .select(['id', 'active', 'fenceExempt'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export async function requirePerson(tx: Tx, userId: string): Promise<void> {
  await tx
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => refuse.notFound('Staff member'));
}

const json = (value: object | null): string | null => value && JSON.stringify(value);

function changeable(session: DutySession): Updateable<Tables['dutySessions']> {
  return {
    day: session.day,
    startAt: session.startAt,
    settleAt: session.endAt === null ? toInstant(hourLimitOf(session) + 1) : null,
    endAt: session.endAt,
    endLat: session.endLat,
    endLng: session.endLng,
    endReason: session.endReason,
    recordedOffline: session.recordedOffline,
    checkOut: json(session.checkOut),
    evidence: json(session.evidence),
    corrections: JSON.stringify(session.corrections),
  };
}

export async function insertSession(tx: Tx, session: DutySession): Promise<void> {
  await tx
    .insertInto('dutySessions')
    .values({
      id: session.id,
      userId: session.userId,
      day: session.day,
      startAt: session.startAt,
      startLat: session.startLat,
      startLng: session.startLng,
      startAccuracyM: session.startAccuracyM,
      startMocked: session.mocked,
      receivedAt: session.receivedAt,
      recordedOffline: session.recordedOffline,
      autoStopHours: session.autoStopHours,
      geofence: json(session.geofence),
      pauseFenceDuringVisits: session.pauseFenceDuringVisits,
      corrections: '[]',
      lateExcursions: '[]',
      settleAt: changeable(session).settleAt,
    })
    .execute();
}

export async function saveSession(tx: Tx, session: DutySession): Promise<void> {
  await tx
    .updateTable('dutySessions')
    .set(changeable(session))
    .where('id', '=', session.id)
    .execute();
}

/** The person's other sessions that could touch these times: those within, and the one before. */
export async function sessionsAround(
  tx: Tx,
  { id, userId }: Pick<DutySession, 'id' | 'userId'>,
  { startAt, endAt }: SessionTimes,
): Promise<SessionTimes[]> {
  const others = sql`
    select start_at, end_at from duty_sessions s where user_id = ${userId} and id <> ${id}`;
  const { rows } = await sql<SessionTimes>`
    (${others} and start_at < ${startAt} order by ${sql.raw(NEWEST_FIRST)} limit 1)
    union all
    (${others} and start_at >= ${startAt} and start_at <= ${endAt ?? END_OF_TIME})`.execute(tx);
  return rows;
}

/** One person's sessions that started from `start` and before `end`, newest first. */
export async function listSessions(
  tx: Tx,
  userId: string,
  { start = toInstant(0), end = END_OF_TIME }: { start?: string; end?: string },
  { limit, cursor }: PageQuery,
): Promise<Page<DutySession>> {
  const [startAt, endAt, id] = readCursor(cursor, CURSOR) ?? [END_OF_TIME, null, userId];
  const rows = await within(tx)(
    page(userId, start, end, startAt, endAt ?? END_OF_TIME, id, limit + 1),
  );
  return toPage(rows.map(toSession), limit, row => [row.startAt, row.endAt, row.id]);
}
