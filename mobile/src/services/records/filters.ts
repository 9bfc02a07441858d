// The server's list filters and orders, for lists that are made up on the phone.
import {
  ACTIVE_TICKET_STATUSES,
  type Account,
  type Collection,
  type CollectionQuery,
  type DutySession,
  type LocationTask,
  type TaskQuery,
  type Ticket,
  type TicketQuery,
  type Visit,
  type VisitQuery,
  addDays,
  dayOf,
  isManager,
  isVisitUnfinished,
  maySeeTask,
} from '@workforce/domain';

export interface SessionFilter {
  from?: string;
  to?: string;
  userId?: string;
}
export type TicketFilter = Partial<TicketQuery>;
export type VisitFilter = Partial<VisitQuery>;
export type TaskFilter = Partial<TaskQuery>;
export type CollectionFilter = Partial<CollectionQuery>;

export interface Viewer extends Account {
  today: string;
}

export const viewerOf = (account: Account, now: number): Viewer => ({
  ...account,
  today: dayOf(now, account.organisation.timeZone),
});

export interface ListRules<Filter, Row> {
  matches(row: Row, filter: Filter, viewer: Viewer): boolean;
  compare(a: Row, b: Row): number;
  /** Whether what is fetched ahead can stand in for the server's list. */
  isFetchedAhead(filter: Filter, viewer: Viewer): boolean;
}

const fits = <Value>(wanted: Value | undefined, value: Value): boolean =>
  wanted === undefined || wanted === value;

const byTime = (a: string, b: string): number => Date.parse(a) - Date.parse(b);

const isRecent = (day: string | undefined, { today }: Viewer): boolean =>
  day === undefined || day >= addDays(today, -1);

export const sessionRules: ListRules<SessionFilter, DutySession> = {
  matches: ({ userId, day }, filter, { user }) =>
    userId === (filter.userId ?? user.id) &&
    day >= (filter.from ?? day) &&
    day <= (filter.to ?? day),
  compare: (a, b) => byTime(b.startAt, a.startAt),
  isFetchedAhead: ({ userId, to }, viewer) => fits(userId, viewer.user.id) && isRecent(to, viewer),
};

function isInScope(ticket: Ticket, { scope }: TicketFilter, { user }: Viewer): boolean {
  if (scope === 'team') {
    return isManager(user.role) || user.teamIds.includes(ticket.teamId);
  }
  if (scope === 'raised') {
    // Only a detail says who raised it; a row is there because the server listed it.
    return !('raisedBy' in ticket) || ticket.raisedBy === user.id;
  }
  return ticket.assigneeId === user.id;
}

export const ticketRules: ListRules<TicketFilter, Ticket> = {
  matches: (ticket, filter, viewer) =>
    !('withdrawn' in ticket) &&
    isInScope(ticket, filter, viewer) &&
    fits(filter.active, ACTIVE_TICKET_STATUSES.includes(ticket.status)) &&
    fits(filter.status, ticket.status) &&
    fits(filter.priority, ticket.priority) &&
    fits(filter.customerId, ticket.customerId) &&
    fits<string | null>(filter.assigneeId, ticket.assigneeId),
  compare: (a, b) => b.number - a.number,
  isFetchedAhead: ({ scope, status, active }) =>
    fits(scope, 'mine') &&
    fits(active, true) &&
    (!status || ACTIVE_TICKET_STATUSES.includes(status)),
};

function isDue(visit: Visit, when: VisitFilter['when'], viewer: Viewer): boolean {
  const day = dayOf(visit.scheduledAt, viewer.organisation.timeZone);
  switch (when ?? 'today') {
    case 'today':
      return day === viewer.today || (day < viewer.today && isVisitUnfinished(visit));
    case 'upcoming':
      return day > viewer.today;
    case 'unfinished':
      return isVisitUnfinished(visit);
    default:
      return true;
  }
}

export const visitRules: ListRules<VisitFilter, Visit> = {
  matches: (visit, filter, viewer) =>
    !visit.withdrawn &&
    fits<string | null>(filter.ticketId, visit.ticketId) &&
    (filter.scope === 'team' || visit.technicianId === viewer.user.id) &&
    fits(filter.customerId, visit.customerId) &&
    fits(filter.technicianId, visit.technicianId) &&
    isDue(visit, filter.when, viewer),
  compare: (a, b) => byTime(a.scheduledAt, b.scheduledAt),
  isFetchedAhead: ({ scope, when }) => scope !== 'team' && when !== 'all',
};

export const taskRules: ListRules<TaskFilter, LocationTask> = {
  matches: (task, filter, { user }) =>
    task.status === (filter.status ?? 'pending') &&
    (filter.scope === 'mine' ? task.assigneeId === user.id : maySeeTask(task, user)) &&
    fits(filter.customerId, task.customerId),
  compare: (a, b) => byTime(b.changedAt, a.changedAt),
  isFetchedAhead: ({ status }) => fits(status, 'pending'),
};

/** A manager's list is everyone's unless it asks for their own. */
const isOwnList = ({ scope }: CollectionFilter, { user }: Viewer): boolean =>
  scope === 'mine' || !isManager(user.role);

export const collectionRules: ListRules<CollectionFilter, Collection> = {
  matches(collection, filter, viewer) {
    const own = isOwnList(filter, viewer);
    if (!own && collection.syncState !== 'synced') {
      return false;
    }
    return (
      collection.syncState === 'rejected' ||
      (fits(own ? viewer.user.id : filter.collectorId, collection.collectorId) &&
        fits(filter.day, dayOf(collection.createdAt, viewer.organisation.timeZone)))
    );
  },
  compare: (a, b) => byTime(b.createdAt, a.createdAt),
  isFetchedAhead: (filter, viewer) => isOwnList(filter, viewer) && isRecent(filter.day, viewer),
};
