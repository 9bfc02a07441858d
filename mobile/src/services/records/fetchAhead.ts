// Fetches what a day's work needs before any screen asks for it.
import {
  DAY_MS,
  HOUR_MS,
  type Page,
  Refusal,
  type Ticket,
  homeCountsSchema,
  isVisitUnfinished,
  pageSchema,
  ticketSchema,
} from '@workforce/domain';
import { readPages, request } from '../api';
import {
  type Held,
  KINDS,
  type Kind,
  type Records,
  countsFetched,
  holdRecords,
  saveCounts,
  stampNow,
} from '../copy';
import type { AccountScope } from '../state';
import {
  type Viewer,
  collectionRules,
  sessionRules,
  taskRules,
  ticketRules,
  viewerOf,
  visitRules,
} from './filters';

const RECENT_SESSIONS = 10;
const RECENT_COLLECTIONS = 100;
/** A change to its customer does not move a ticket's `updatedAt`. */
const DETAIL_TRUSTED_MS = 6 * HOUR_MS;
/** How long a record outside the set stays after it was opened or finished. */
const OPENED_KEPT_MS = DAY_MS;

const ACTIVE_TICKETS = { scope: 'mine', active: true } as const;

/** Fetches one record into the copy, and forgets it if the server no longer shows it. */
export async function fetchRecord<K extends Kind>(
  scope: AccountScope,
  kind: K,
  id: string,
): Promise<Held<Records[K]>> {
  const { url, schema } = KINDS[kind];
  const stamp = stampNow();
  try {
    const record = await request({ url: `${url}/${encodeURIComponent(id)}`, reply: schema }, scope);
    await holdRecords(scope, kind, [record], stamp);
    return { ...stamp, record };
  } catch (error) {
    if (isNotFound(error)) {
      await holdRecords(scope, kind, [], stamp, { drop: held => held.record.id === id });
    }
    throw error;
  }
}

const isNotFound = (error: unknown): boolean => error instanceof Refusal && error.status === 404;

function list<K extends Kind>(
  scope: AccountScope,
  kind: K,
  params: object,
  maxPages: number = 1,
): Promise<Page<Records[K]>> {
  const { url, schema } = KINDS[kind];
  return readPages<Records[K]>(scope, { url, params, reply: pageSchema(schema) }, maxPages);
}

/** Replaces the records that `belongs` picks with those that the server now lists. */
async function sweep<K extends Kind>(
  scope: AccountScope,
  kind: K,
  read: () => Promise<Page<Records[K]>>,
  belongs: (record: Records[K], viewer: Viewer) => boolean,
): Promise<void> {
  const stamp = stampNow();
  const { items, nextCursor } = await read();
  const viewer = viewerOf(scope.account(), Date.now());
  await holdRecords(scope, kind, items, stamp, {
    drop: held => belongs(held.record, viewer) || Date.now() - held.fetchedAt > OPENED_KEPT_MS,
    sweep: { at: stamp.fetchedAt, whole: nextCursor === null },
  });
}

async function fetchTicketIfStale(scope: AccountScope, id: string, row?: Ticket): Promise<void> {
  const held = scope.getState().copy.tables.ticket[id];
  const isCurrent =
    held &&
    (!row || row.updatedAt === held.record.updatedAt) &&
    Math.abs(Date.now() - held.fetchedAt) < DETAIL_TRUSTED_MS;
  if (!isCurrent) {
    await fetchRecord(scope, 'ticket', id).catch((error: unknown) => {
      if (!isNotFound(error)) {
        throw error;
      }
    });
  }
}

async function fetchTickets(scope: AccountScope): Promise<void> {
  const stamp = stampNow();
  const call = { url: KINDS.ticket.url, params: ACTIVE_TICKETS, reply: pageSchema(ticketSchema) };
  const { items, nextCursor } = await readPages(scope, call, 1);
  for (const row of items) {
    await fetchTicketIfStale(scope, row.id, row);
  }
  const listed = new Set(items.map(row => row.id));
  const viewer = viewerOf(scope.account(), Date.now());
  await holdRecords(scope, 'ticket', [], stamp, {
    drop: ({ record, fetchedAt }) =>
      !listed.has(record.id) &&
      (ticketRules.matches(record, ACTIVE_TICKETS, viewer) ||
        Date.now() - fetchedAt > OPENED_KEPT_MS),
    sweep: { at: stamp.fetchedAt, whole: nextCursor === null },
  });
}

async function fetchVisits(scope: AccountScope): Promise<void> {
  const read = async (): Promise<Page<Records['visit']>> => {
    const today = await list(scope, 'visit', { when: 'today' });
    const later = await list(scope, 'visit', { when: 'upcoming' });
    const items = [...today.items, ...later.items];
    return { items, nextCursor: today.nextCursor ?? later.nextCursor };
  };
  await sweep(scope, 'visit', read, (visit, viewer) =>
    visitRules.matches(visit, { when: 'unfinished' }, viewer),
  );
  // Completing a visit offers to resolve its ticket, which may be someone else's.
  const { id: userId } = scope.account().user;
  for (const { record } of Object.values(scope.getState().copy.tables.visit)) {
    if (record.ticketId && record.technicianId === userId && isVisitUnfinished(record)) {
      await fetchTicketIfStale(scope, record.ticketId);
    }
  }
}

async function fetchCounts(scope: AccountScope): Promise<void> {
  const stamp = stampNow();
  const counts = {
    ...stamp,
    record: await request({ url: '/home', reply: homeCountsSchema }, scope),
  };
  scope.put(countsFetched(counts));
  await saveCounts(scope.account(), counts);
}

async function fetchTasks(scope: AccountScope): Promise<void> {
  const read = async (): Promise<Page<Records['task']>> => {
    const all = await list(scope, 'task', {});
    // Among thousands that are nobody's, one's own must not be the ones left out.
    const own = all.nextCursor ? (await list(scope, 'task', { scope: 'mine' })).items : [];
    return { ...all, items: [...all.items, ...own] };
  };
  await sweep(scope, 'task', read, (task, viewer) => taskRules.matches(task, {}, viewer));
  await fetchCounts(scope);
}

export const FETCH_AHEAD: Record<Kind, (scope: AccountScope) => Promise<void>> = {
  ticket: fetchTickets,
  visit: fetchVisits,
  task: fetchTasks,
  session: scope =>
    sweep(
      scope,
      'session',
      () => list(scope, 'session', { limit: RECENT_SESSIONS }),
      (session, viewer) => sessionRules.matches(session, {}, viewer),
    ),
  collection: scope =>
    sweep(
      scope,
      'collection',
      () => list(scope, 'collection', { scope: 'mine', limit: RECENT_COLLECTIONS }),
      (collection, viewer) => collectionRules.matches(collection, { scope: 'mine' }, viewer),
    ),
  team: scope =>
    sweep(
      scope,
      'team',
      () => list(scope, 'team', {}, Infinity),
      () => true,
    ),
};
