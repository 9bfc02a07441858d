import {
  captureSchema,
  idParamsSchema,
  locationTaskSchema,
  pageSchema,
  skipSchema,
  taskAssignmentSchema,
  taskQuerySchema,
} from '@workforce/domain';
import { type Route, route } from '../../http';
import { assign, capture, skip, visible } from './actions';
import { listTasks, readTask } from './queries';

export const taskRoutes: Route[] = [
  route({
    call: 'GET /tasks',
    summary: 'List missing-location tasks of one status, newest first',
    access: 'staff',
    query: taskQuerySchema,
    returns: pageSchema(locationTaskSchema),
    handle: ({ tx, caller, query }) => listTasks(tx, caller, query),
  }),
  route({
    call: 'GET /tasks/:id',
    summary: 'Read a missing-location task',
    access: 'staff',
    params: idParamsSchema,
    returns: locationTaskSchema,
    handle: async ({ tx, caller, params }) => visible(await readTask(tx, params.id), caller),
  }),
  route({
    call: 'POST /tasks/:id/capture',
    summary: "Save a customer's location, from a fix of 50 m or better or placed by hand",
    access: 'staff',
    params: idParamsSchema,
    body: captureSchema,
    returns: locationTaskSchema,
    handle: capture,
  }),
  route({
    call: 'POST /tasks/:id/skip',
    summary: 'Set a task aside until a manager assigns it or a week has passed',
    access: 'staff',
    params: idParamsSchema,
    body: skipSchema,
    returns: locationTaskSchema,
    handle: skip,
  }),
  route({
    call: 'POST /tasks/:id/assign',
    summary: 'Give a pending or skipped task to someone, or with null to anyone (managers only)',
    access: 'staff',
    params: idParamsSchema,
    body: taskAssignmentSchema,
    returns: locationTaskSchema,
    handle: ({ tx, caller, params, body, now }) =>
      assign(tx, caller, params.id, body.assigneeId, now),
  }),
];
