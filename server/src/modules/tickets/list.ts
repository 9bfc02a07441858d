import {
  ACTIVE_TICKET_STATUSES,
  type Actor,
  PRIORITIES,
  TICKET_STATUSES,
  type Ticket,
  type TicketQuery,
  type TicketStatus,
  isManager,
  wholeNumber,
} from '@workforce/domain';
import { z } from 'zod';
import {
  type Gate,
  type JsonSql,
  type Query,
  jsonObject,
  jsonText,
  jsonValue,
  jsonWord,
  prepared,
  readCursor,
  writeCursor,
} from '../../db';
import { RawJson } from '../../http';

const MAX_NUMBER = 2 ** 31 - 1;
const CURSOR = z.tuple([wholeNumber(1, MAX_NUMBER)]);

const TICKET_JSON = jsonText(
  jsonObject({
    id: jsonWord('id'),
    orgId: jsonWord('org_id'),
    number: ['number'],
    customerId: jsonWord('customer_id'),
    customer: jsonObject({
      id: jsonWord('customer_id'),
      name: jsonValue('(select name from customers where id = page.customer_id)'),
    }),
    subject: jsonValue('subject'),
    description: jsonValue('description'),
    priority: jsonWord('priority'),
    status: jsonWord('status'),
    assigneeId: jsonValue('assignee_id'),
    teamId: jsonWord('team_id'),
    createdAt: jsonWord('iso(created_at)'),
    updatedAt: jsonWord('iso(updated_at)'),
  } satisfies Record<keyof Ticket, JsonSql>),
);

interface PageRow {
  items: string | null;
  last: number | null;
}

interface Reader {
  userId: string;
  gate: Gate;
  identify(): Promise<Actor>;
}

/** One statement per shape of query. The shapes are few: only fixed words go into their text. */
const statements = new Map<string, (...values: unknown[]) => Query<PageRow>>();

function statusesOf({ status, active }: TicketQuery): TicketStatus[] {
  return TICKET_STATUSES.filter(
    candidate =>
      (status ?? candidate) === candidate &&
      (active === undefined || active === ACTIVE_TICKET_STATUSES.includes(candidate)),
  );
}

/**
 * A filter as runs of an index, each already in order of number. Merging them reads one page of
 * rows, however rare the match and however long the history.
 */
function runsOf(query: TicketQuery): string[] {
  const statuses = statusesOf(query);
  if (statuses.length === 0) {
    return ['false'];
  }
  if (statuses.length === TICKET_STATUSES.length && !query.priority) {
    return ['true'];
  }
  const priorities = PRIORITIES.filter(candidate => (query.priority ?? candidate) === candidate);
  return statuses.flatMap(status =>
    priorities.map(priority => `status = '${status}' and priority = '${priority}'`),
  );
}

/** $1 is the page size and $2 the number to start below. `teams` names an array of team ids. */
function pageSql(conditions: string[], runs: string[], teams: string | undefined): string {
  const newest = 'order by number desc limit $1::int + 1';
  const where = [...conditions, 'number < $2::int', ...(teams ? ['team_id = team'] : [])];
  const branches = runs.map(
    run => `(select * from tickets where ${[...where, run].join(' and ')} ${newest})`,
  );
  const merged = `select * from (${branches.join(' union all ')}) runs ${newest}`;
  const page = teams
    ? `select found.* from unnest(${teams}::uuid[]) team, lateral (${merged}) found ${newest}`
    : merged;
  return `
    select string_agg(${TICKET_JSON}, ',') filter (where place <= $1::int) as items,
      case when count(*) > $1::int then min(number) filter (where place <= $1::int) end as last
    from (select *, row_number() over () as place from (${page}) found) page`;
}

/** Newest first. One round trip, but for the team's list, which first asks who the caller is. */
export async function listTickets(reader: Reader, query: TicketQuery): Promise<RawJson> {
  const values: unknown[] = [query.limit, readCursor(query.cursor, CURSOR)?.[0] ?? MAX_NUMBER];
  const bind = (value: unknown): string => `$${values.push(value)}`;
  const conditions: string[] = [];
  const match = (column: string, id: string | undefined): void => {
    if (id) {
      conditions.push(`${column} = ${bind(id)}::uuid`);
    }
  };
  match('assignee_id', query.assigneeId);
  match('customer_id', query.customerId);

  let teams: string | undefined;
  if (query.scope === 'team') {
    const { role, teamIds } = await reader.identify();
    teams = isManager(role) ? undefined : bind(teamIds);
  } else {
    match(query.scope === 'mine' ? 'assignee_id' : 'raised_by', reader.userId);
  }

  const shape = [conditions, teams, query.status, query.active, query.priority].join('|');
  let statement = statements.get(shape);
  if (!statement) {
    statement = prepared<PageRow>(pageSql(conditions, runsOf(query), teams));
    statements.set(shape, statement);
  }
  const { items, last } = (await reader.gate.trip(statement(...values)))[0]!;
  const nextCursor = last === null ? null : writeCursor([last]);
  return new RawJson(`{"items":[${items ?? ''}],"nextCursor":${JSON.stringify(nextCursor)}}`);
}
