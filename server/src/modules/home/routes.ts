import { homeCountsSchema } from '@workforce/domain';
import { type Route, route } from '../../http';
import { countUnread } from '../notifications';
import { countPendingTasks } from '../tasks';
import { countOpenTickets } from '../tickets';
import { countVisitsDue } from '../visits';

export const homeRoutes: Route[] = [
  route({
    call: 'GET /home',
    summary: "Count one's open tickets, visits due, pending tasks and unread alerts",
    access: 'staff',
    returns: homeCountsSchema,
    handle: async ({ tx, caller, now }) => ({
      openTickets: await countOpenTickets(tx, caller.id),
      visitsToday: await countVisitsDue(tx, caller, now),
      pendingTasks: await countPendingTasks(tx, caller),
      unreadAlerts: await countUnread(tx, caller.id),
    }),
  }),
];
