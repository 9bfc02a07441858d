import {
  idParamsSchema,
  newVisitSchema,
  pageSchema,
  visitChangesSchema,
  visitQuerySchema,
  visitSchema,
  visitStepSchema,
  visitTickSchema,
} from '@workforce/domain';
import { type Route, route } from '../../http';
import { listVisits, requireVisit } from './queries';
import { changeVisit, scheduleVisit, stepVisit, tickVisit } from './writes';

const oneVisit = { access: 'staff', params: idParamsSchema, returns: visitSchema } as const;

export const visitRoutes: Route[] = [
  route({
    call: 'GET /visits',
    summary: "List one's own visits, or as a manager everyone's, in time order",
    access: 'staff',
    query: visitQuerySchema,
    returns: pageSchema(visitSchema),
    handle: ({ tx, caller, query, now }) => listVisits(tx, caller, query, now),
  }),
  route({
    call: 'POST /visits',
    summary: 'Schedule a visit',
    access: 'manager',
    body: newVisitSchema,
    returns: visitSchema,
    handle: scheduleVisit,
  }),
  route({
    ...oneVisit,
    call: 'GET /visits/:id',
    summary: 'Read a visit',
    handle: ({ tx, caller, params }) => requireVisit(tx, params.id, caller),
  }),
  route({
    ...oneVisit,
    call: 'PATCH /visits/:id',
    summary: 'Reschedule or reassign an unfinished visit (managers only)',
    body: visitChangesSchema,
    handle: changeVisit,
  }),
  route({
    ...oneVisit,
    call: 'POST /visits/:id/status',
    summary: 'Start travel, arrive, complete, fail or cancel',
    body: visitStepSchema,
    handle: stepVisit,
  }),
  route({
    ...oneVisit,
    call: 'POST /visits/:id/checklist',
    summary: 'Tick or untick a step of the checklist',
    body: visitTickSchema,
    handle: tickVisit,
  }),
];
