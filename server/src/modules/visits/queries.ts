import {
  type Actor,
  type Page,
  UNFINISHED_VISIT_STATUSES,
  type Visit,
  type VisitQuery,
  dayOf,
  daySpan,
  isManager,
  maySeeVisit,
  refuse,
} from '@workforce/domain';
import { type RawBuilder, sql } from 'kysely';
import { type Tx, toPage } from '../../db';
import { customerJson, pastCursor } from '../sharedSql';

type Reader = Actor & { timeZone: string };

/** Spelt out, as in the partial indexes, so that the planner sees that they apply. */
const UNFINISHED = sql`status in (${sql.join(UNFINISHED_VISIT_STATUSES.map(sql.lit))})`;

/** Whole visits, for the rows of `visits` that a query gives. */
async function readVisits(tx: Tx, rows: RawBuilder<unknown>): Promise<Visit[]> {
  const result = await sql<Visit>`
    select visit.*, ${customerJson} as customer, received_late <> '{}' as recorded_offline,
      (select name from users where id = visit.technician_id) as technician_name,
      (select number from tickets where id = visit.ticket_id) as ticket_number
    from (${rows}) visit order by scheduled_at, id`.execute(tx);
  return result.rows;
}

export async function findVisit(tx: Tx, id: string): Promise<Visit | undefined> {
  return (await readVisits(tx, sql`select * from visits where id = ${id}`))[0];
}

export async function requireVisit(tx: Tx, id: string, actor: Actor): Promise<Visit> {
  const visit = await findVisit(tx, id);
  if (!visit || !maySeeVisit(visit, actor)) {
    throw refuse.notFound('Visit');
  }
  return visit;
}

export async function requireLockedVisit(tx: Tx, id: string, actor: Actor): Promise<Visit> {
  await tx.selectFrom('visits').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  return requireVisit(tx, id, actor);
}

/** A period as ranges that each follow one index. Today includes what earlier days left undone. */
function rangesOf(when: VisitQuery['when'], timeZone: string, now: number): RawBuilder<unknown>[] {
  const { start, end } = daySpan(dayOf(now, timeZone), timeZone);
  return {
    today: [
      sql`${UNFINISHED} and scheduled_at < ${start}`,
      sql`scheduled_at >= ${start} and scheduled_at < ${end}`,
    ],
    upcoming: [sql`scheduled_at >= ${end}`],
    unfinished: [UNFINISHED],
    all: [sql`true`],
  }[when];
}

export async function listVisits(
  tx: Tx,
  reader: Reader,
  query: VisitQuery,
  now: number,
): Promise<Page<Visit>> {
  if (query.scope === 'team' && !isManager(reader.role)) {
    throw refuse.forbidden("Only a manager can see the team's visits");
  }
  const conditions = [
    query.scope === 'mine' && sql`technician_id = ${reader.id}`,
    query.technicianId && sql`technician_id = ${query.technicianId}`,
    query.customerId && sql`customer_id = ${query.customerId}`,
    query.ticketId && sql`ticket_id = ${query.ticketId}`,
    pastCursor(query.cursor, 'scheduled_at', 'asc'),
  ].filter(Boolean);
  const earliest = sql`order by scheduled_at, id limit ${query.limit + 1}`;
  const parts = rangesOf(query.when, reader.timeZone, now).map(
    range =>
      sql`(select * from visits where ${sql.join([range, ...conditions], sql` and `)} ${earliest})`,
  );
  const rows = sql`select * from (${sql.join(parts, sql` union all `)}) parts ${earliest}`;
  return toPage(await readVisits(tx, rows), query.limit, visit => [visit.scheduledAt, visit.id]);
}

/** One's own visits that are still to do and are due today or earlier. */
export async function countVisitsDue(tx: Tx, reader: Reader, now: number): Promise<number> {
  const { end } = daySpan(dayOf(now, reader.timeZone), reader.timeZone);
  const { rows } = await sql<{ due: number }>`
    select count(*) as due from visits
    where technician_id = ${reader.id} and ${UNFINISHED} and scheduled_at < ${end}`.execute(tx);
  return rows[0]!.due;
}
