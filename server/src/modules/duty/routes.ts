import {
  checkInSchema,
  checkOutSchema,
  daySchema,
  daySpan,
  dutySessionSchema,
  idParamsSchema,
  maySeeDutyOf,
  pageQuerySchema,
  pageSchema,
  pingBatchSchema,
  pingReplySchema,
  refuse,
  sessionQuerySchema,
  storedPingSchema,
} from '@workforce/domain';
import { type Route, hotRoute, route } from '../../http';
import { listPings } from './queries/pings';
import { listSessions, requirePerson } from './queries/sessions';
import { within } from './queries/statements';
import { settleDue } from './settle';
import { checkIn, checkOut, viewSession } from './shifts';
import { uploadPings } from './upload';

/** A day stands for all of itself in the organisation's zone; a time stands for itself. */
const boundOf = (
  value: string | undefined,
  edge: 'start' | 'end',
  zone: string,
): string | undefined =>
  value && daySchema.safeParse(value).success
    ? daySpan(value, zone)[edge]
    : value && new Date(value).toISOString();

export const ownDutyRoutes: Route[] = [
  route({
    call: 'POST /duty/checkin',
    summary: "Start duty. The session's id is the clientId",
    access: 'staff',
    body: checkInSchema,
    returns: dutySessionSchema,
    handle: ({ tx, caller, body, now }) => checkIn(tx, caller, body, now),
  }),
  hotRoute({
    call: 'POST /duty/pings',
    summary: 'Upload positions. A bad one never fails its batch',
    access: 'staff',
    body: pingBatchSchema,
    returns: pingReplySchema,
    handle: context => uploadPings(context, context.body, context.now),
  }),
  route({
    call: 'POST /duty/checkout',
    summary: 'End duty. An earlier time replaces an automatic end',
    access: 'staff',
    body: checkOutSchema,
    returns: dutySessionSchema,
    handle: ({ tx, caller, body, now }) => checkOut(tx, caller, body, now),
  }),
  route({
    call: 'GET /duty/sessions',
    summary: "One's own sessions by their start, newest first. Managers may name a user",
    access: 'staff',
    query: sessionQuerySchema,
    returns: pageSchema(dutySessionSchema),
    async handle({ tx, caller, query, now }) {
      const { userId = caller.id, from, to } = query;
      if (!maySeeDutyOf(caller, userId)) {
        throw refuse.forbidden();
      }
      if (userId !== caller.id) {
        await requirePerson(tx, userId);
      }
      await settleDue(within(tx), { userId }, now);
      const { timeZone } = caller;
      const span = { start: boundOf(from, 'start', timeZone), end: boundOf(to, 'end', timeZone) };
      return listSessions(tx, userId, span, query);
    },
  }),
  route({
    call: 'GET /duty/sessions/:id',
    summary: 'A session, with its marks, evidence and corrections',
    access: 'staff',
    params: idParamsSchema,
    returns: dutySessionSchema,
    handle: ({ tx, caller, params, now }) => viewSession(tx, caller, params.id, now),
  }),
  route({
    call: 'GET /duty/sessions/:id/pings',
    summary: "A session's trail, oldest first",
    access: 'staff',
    params: idParamsSchema,
    query: pageQuerySchema,
    returns: pageSchema(storedPingSchema),
    async handle({ tx, caller, params, query, now }) {
      await viewSession(tx, caller, params.id, now);
      return listPings(tx, params.id, query);
    },
  }),
];
