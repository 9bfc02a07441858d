import {
  type Board,
  type BoardEntry,
  type BoardQuery,
  type DutySession,
  type FencePreview,
  type Geofence,
  SILENCE_MS,
  idSchema,
  optionalText,
  toInstant,
} from '@workforce/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import { type Tx, prepared, readCursor, toPage } from '../../../db';
import { NEWEST_FIRST, SESSION_COLUMNS, type SessionRow, toSession } from './sessionRow';
import { distanceSql, within } from './statements';

const NIL = '00000000-0000-0000-0000-000000000000';
const CURSOR = z.tuple([optionalText(120), idSchema]);

type Person = Pick<BoardEntry, 'userId' | 'name' | 'role' | 'phone' | 'active'>;

const people = prepared<Person>(`
  select id as "userId", name, role, phone, active from users u
  where (name, id) > ($1, $2) and strpos(lower(name), lower($3)) > 0
    and $4 = ((select 1 from duty_sessions where user_id = u.id and end_at is null) is not null)
  order by name, id limit $5`);

const latest = prepared<SessionRow & Pick<BoardEntry, 'lastPosition' | 'visit'>>(`
  select ${SESSION_COLUMNS},
    case when s.end_at is null then coalesce(
      (select json_build_object('at', iso(at), 'lat', lat, 'lng', lng, 'accuracyM', accuracy_m,
          'mocked', mocked)
        from pings where session_id = s.id order by at desc limit 1),
      json_build_object('at', iso(s.start_at), 'lat', s.start_lat, 'lng', s.start_lng,
        'accuracyM', s.start_accuracy_m, 'mocked', s.start_mocked)
    ) end as "lastPosition",
    (select json_build_object('id', v.id, 'status', v.status, 'customerName',
        (select name from customers where id = v.customer_id))
      from visits v
      where s.end_at is null and technician_id = s.user_id and finished_at is null
        and travel_started_at is not null and v.status in ('travelling', 'on_site')
      order by travel_started_at desc limit 1) as visit
  from unnest($1::uuid[]) as person (id), lateral (
    select * from duty_sessions s where user_id = person.id order by ${NEWEST_FIRST} limit 1
  ) s`);

const counts = prepared<Board['counts'] & { overdue: boolean }>(`
  select count(*) as "onDuty",
    (select count(*) from users where active) - count(*) as "offDuty",
    count(*) filter (where coalesce(last_ping_at, start_at) < $1) as silent,
    bool_or(settle_at <= $2) is true as overdue
  from duty_sessions where end_at is null`);

/** `overdue` says that some session shown as open has yet to be settled. */
export async function readBoard(
  tx: Tx,
  query: BoardQuery,
  now: number,
): Promise<{ board: Board; overdue: boolean }> {
  const run = within(tx);
  const { limit, search = '', show } = query;
  const [name, id] = readCursor(query.cursor, CURSOR) ?? ['', NIL];
  const rows = await run(people(name, id, search, show === 'on', limit + 1));
  const { items, nextCursor } = toPage(rows, limit, row => [row.name, row.userId]);
  const sessions = await run(latest(items.map(person => person.userId)));
  const byUser = new Map(sessions.map(row => [row.userId, row]));
  const { overdue, ...totals } = (
    await run(counts(toInstant(now - SILENCE_MS), toInstant(now)))
  )[0]!;
  const board = {
    items: items.map(person => {
      const row = byUser.get(person.userId);
      return {
        ...person,
        session: row ? toSession(row) : null,
        lastPosition: row?.lastPosition ?? null,
        visit: row?.visit ?? null,
      };
    }),
    nextCursor,
    counts: totals,
  };
  return { board, overdue };
}

export interface StaffHours {
  id: string;
  name: string;
  contact: string;
  sessions: DutySession[];
}

const startedWithin = prepared<SessionRow>(`
  select ${SESSION_COLUMNS} from duty_sessions s
  where user_id = any($1) and start_at >= $2 and start_at < $3 order by start_at, end_at`);

/** The next people by name, disabled ones too, each with the sessions that started in the span. */
export async function readHours(
  tx: Tx,
  span: { start: string; end: string; userId?: string },
  after: StaffHours | undefined,
  limit: number,
): Promise<StaffHours[]> {
  const staff = await tx
    .selectFrom('users')
    .select(['id', 'name', sql<string>`coalesce(email, phone)`.as('contact')])
    .where(sql<boolean>`(name, id) > (${after?.name ?? ''}, ${after?.id ?? NIL})`)
    .$if(span.userId !== undefined, query => query.where('id', '=', span.userId!))
    .orderBy('name')
    .orderBy('id')
    .limit(limit)
    .execute();
  const hours = new Map<string, StaffHours>(staff.map(row => [row.id, { ...row, sessions: [] }]));
  for (const row of await within(tx)(startedWithin([...hours.keys()], span.start, span.end))) {
    hours.get(row.userId)!.sessions.push(toSession(row));
  }
  return [...hours.values()];
}

const preview = prepared<FencePreview>(`
  select count(*) filter (where not beyond) as inside, count(*) filter (where beyond) as outside,
    count(*) filter (where beyond is null) as unlocated
  from (
    select case when lat is not null
      then ${distanceSql('$1::float8', '$2::float8', 'lat', 'lng')} > $3 end as beyond
    from customers where active offset 0
  ) c`);

export async function previewFence(tx: Tx, fence: Geofence): Promise<FencePreview> {
  return (await within(tx)(preview(fence.lat, fence.lng, fence.radiusM)))[0]!;
}
