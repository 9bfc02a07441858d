import {
  type JudgedPing,
  MAX_PINGS_PER_SESSION,
  type Page,
  type PageQuery,
  type StoredPing,
  type Stretch,
  type TimedPing,
  type VisitSpan,
  certainDistanceM,
  isReceivedLate,
  toInstant,
} from '@workforce/domain';
import { sql } from 'kysely';
import { type Query, type Tx, prepared, toPage } from '../../../db';
import { pastCursor } from '../../sharedSql';
import { HEARD, SESSION_COLUMNS, type SessionRow } from './sessionRow';
import { distanceSql, within } from './statements';

/** The session after an upload. `storedIds` is null when every ping was new. */
export type UploadRow = SessionRow & { storedIds: string | null };

// `is true` leaves the primary key as the only index that the planner can choose.
const store = (condition: string, clearAt: string): string => `
  with target as (
    select id from duty_sessions where id = $1 and (user_id = $2 and ${condition}) is true
    for no key update
  ), stored as (
    insert into pings (session_id, received_at, id, at, lat, lng, accuracy_m, mocked)
    select target.id, $3, p.id, to_timestamp(p.ms / 1000), p.lat, p.lng, p.accuracy_m, p.mocked
    from target, unnest($4::uuid[], $5::float8[], $6::float8[], $7::float8[], $8::float8[],
      $9::boolean[]) as p (id, ms, lat, lng, accuracy_m, mocked)
    on conflict do nothing
    returning id, at, mocked
  ), batch as (
    select count(*) as count, max(at) as last_at, bool_or(mocked) as mocked, ${HEARD} as heard,
      array_agg(id) as ids
    from stored
  )
  update duty_sessions s
  set ping_count = s.ping_count + batch.count, heard = s.heard + batch.heard,
    last_ping_at = greatest(s.last_ping_at, batch.last_at), clear_at = ${clearAt},
    pings_mocked = s.pings_mocked or batch.mocked is true
  from batch where s.id = (select id from target)
  returning ${SESSION_COLUMNS},
    case when batch.count < cardinality($4) then coalesce(batch.ids, '{}')::text end as "storedIds"`;

const FENCE_TO_FIRST_PING = distanceSql(
  `(geofence->'lat')::float8`,
  `(geofence->'lng')::float8`,
  '($6::float8[])[1]',
  '($7::float8[])[1]',
);

// $10 and $11 are the batch's first and last time. No ping is surely further than $12 from the
// first one, so by the triangle inequality, with a metre to spare, none of them is outside.
const storePlain = prepared<UploadRow>(
  store(
    `settle_at > greatest($3::timestamptz, to_timestamp($11::float8 / 1000))
      and start_at <= to_timestamp($10::float8 / 1000)
      and ping_count + cardinality($4::uuid[]) <= ${MAX_PINGS_PER_SESSION}
      and (geofence is null or (
        ${FENCE_TO_FIRST_PING} + $12 + 1 < (geofence->'radiusM')::float8
        and (late_excursions = '[]' or last_ping_at < to_timestamp($10::float8 / 1000))))`,
    'greatest(s.clear_at, batch.last_at)',
  ),
);
const storeAny = prepared<UploadRow>(store('true', 's.clear_at'));

export interface Upload {
  sessionId: string;
  userId: string;
  pings: TimedPing[];
}

const FIELDS = ['id', 'time', 'lat', 'lng', 'accuracyM', 'mocked'] as const;

/** The values are checked ids, numbers and flags, so the array literals need no quoting. */
const valuesOf = ({ sessionId, userId, pings }: Upload, now: number): string[] => [
  sessionId,
  userId,
  toInstant(now),
  ...FIELDS.map(field => `{${pings.map(ping => ping[field]).join()}}`),
];

/**
 * Stores a batch that needs no judging: the caller's open session, not overdue, every ping within
 * its span and surely not outside its fence. Any other batch gets no row and changes nothing.
 */
export function plainUpload(upload: Upload, now: number): Query<UploadRow> {
  const { pings } = upload;
  const times = pings.map(ping => ping.time);
  const reach = Math.max(...pings.map(ping => certainDistanceM(pings[0]!, ping)));
  return storePlain(...valuesOf(upload, now), Math.min(...times), Math.max(...times), reach);
}

/** For a session that this transaction has locked, and will judge. */
export async function storePings(tx: Tx, upload: Upload, now: number): Promise<UploadRow> {
  return (await within(tx)(storeAny(...valuesOf(upload, now))))[0]!;
}

const COLUMNS = ['id', 'at', 'lat', 'lng', 'accuracyM', 'mocked', 'duringVisit'] as const;

export function pingsAfter(tx: Tx, sessionId: string, after: string | null): Promise<JudgedPing[]> {
  return tx
    .selectFrom('pings')
    .select(COLUMNS)
    .where('sessionId', '=', sessionId)
    .where('at', '>', after ?? toInstant(0))
    .orderBy('at')
    .execute();
}

/** The times at which a person was travelling to or working at a visit, from `since` on. */
export async function visitSpansOf(tx: Tx, userId: string, since: string): Promise<VisitSpan[]> {
  const started = sql`
    select travel_started_at, finished_at from visits
    where technician_id = ${userId} and travel_started_at is not null`;
  const { rows } = await sql<VisitSpan>`
    ${started} and finished_at is null union all ${started} and finished_at >= ${since}`.execute(
    tx,
  );
  return rows;
}

/** Written down, so that reassigning the visit later cannot take the excuse away. */
export async function excusePings(tx: Tx, sessionId: string, ids: string[]): Promise<void> {
  await sql`update pings set during_visit = true
    where session_id = ${sessionId} and id = any(${ids})`.execute(tx);
}

export async function saveJudgement(
  tx: Tx,
  sessionId: string,
  clearAt: string | null,
  lateExcursions: Stretch[],
): Promise<void> {
  await tx
    .updateTable('dutySessions')
    .set({ clearAt, lateExcursions: JSON.stringify(lateExcursions) })
    .where('id', '=', sessionId)
    .execute();
}

/** Positions from after the end were taken off duty, so they are not kept. */
export async function dropPingsAfter(tx: Tx, sessionId: string, endAt: string): Promise<boolean> {
  const { numDeletedRows } = await tx
    .deleteFrom('pings')
    .where('sessionId', '=', sessionId)
    .where('at', '>', endAt)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) {
    await sql`
      update duty_sessions set (ping_count, last_ping_at, pings_mocked, heard) = (
        select count(*), max(at), bool_or(mocked) is true, ${sql.raw(HEARD)}
        from pings where session_id = ${sessionId}
      ) where id = ${sessionId}`.execute(tx);
  }
  return numDeletedRows > 0;
}

export async function listPings(
  tx: Tx,
  sessionId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<StoredPing>> {
  const rows = await tx
    .selectFrom('pings')
    .select([...COLUMNS, 'sessionId', 'receivedAt'])
    .where('sessionId', '=', sessionId)
    .where(pastCursor(cursor, 'at', 'asc'))
    .orderBy('at')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const pings = rows.map(row => ({
    ...row,
    recordedOffline: isReceivedLate(Date.parse(row.at), Date.parse(row.receivedAt)),
  }));
  return toPage(pings, limit, ping => [ping.at, ping.id]);
}

// A session's trail goes as a whole, once its last moment is older than the organisation allows.
const expire = prepared<{ id: string }>(`
  with expired as (
    update duty_sessions set trail_deleted = true
    where id = any(array(
      select id from duty_sessions
      where not trail_deleted and end_at < (
        select $1::timestamptz - make_interval(hours => 24 * ping_retention_days) from organisations)
      order by end_at limit $2 for no key update skip locked))
    returning id
  ), deleted as (
    delete from pings where session_id = any(array(select id from expired))
  )
  select id from expired`);

export const expireTrails = (now: number, limit: number): Query<{ id: string }> =>
  expire(toInstant(now), limit);
