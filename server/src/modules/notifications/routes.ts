import {
  idParamsSchema,
  notificationPageSchema,
  notificationQuerySchema,
  notificationSchema,
} from '@workforce/domain';
import { z } from 'zod';
import { type Route, route } from '../../http';
import { listNotifications, markAllRead, markRead } from './queries';

export const notificationRoutes: Route[] = [
  route({
    call: 'GET /notifications',
    summary: "List one's own alerts, newest first",
    access: 'staff',
    query: notificationQuerySchema,
    returns: notificationPageSchema,
    handle: ({ tx, caller, query, now }) => listNotifications(tx, caller.id, query, now),
  }),
  route({
    call: 'POST /notifications/:id/read',
    summary: 'Mark an alert as read',
    access: 'staff',
    params: idParamsSchema,
    returns: notificationSchema,
    handle: ({ tx, caller, params, now }) => markRead(tx, caller.id, params.id, now),
  }),
  route({
    call: 'POST /notifications/read',
    summary: "Mark all of one's alerts as read",
    access: 'staff',
    returns: z.object({}),
    async handle({ tx, caller, now }) {
      await markAllRead(tx, caller.id, now);
      return {};
    },
  }),
];
