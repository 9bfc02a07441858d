import { z } from 'zod';
import { idSchema, instantSchema, pageQuerySchema, pageSchema } from '../common';

export const NOTIFICATION_TARGETS = [
  'ticket',
  'visit',
  'receipt',
  'duty',
  'task',
  'general',
] as const;
export type NotificationTarget = (typeof NOTIFICATION_TARGETS)[number];

export const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  title: z.string(),
  body: z.string(),
  targetType: z.enum(NOTIFICATION_TARGETS),
  targetId: idSchema.nullable(),
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type StaffNotification = z.infer<typeof notificationSchema>;

export const notificationQuerySchema = pageQuerySchema.extend({ after: instantSchema.optional() });
export type NotificationQuery = z.infer<typeof notificationQuerySchema>;

export const notificationPageSchema = pageSchema(notificationSchema).extend({
  unreadCount: z.number().int(),
  /** The next poll's `after`. Polls overlap so that none is missed; tell repeats by `id`. */
  nextAfter: instantSchema,
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;

export const homeCountsSchema = z.object({
  openTickets: z.number().int(),
  visitsToday: z.number().int(),
  pendingTasks: z.number().int(),
  unreadAlerts: z.number().int(),
});
export type HomeCounts = z.infer<typeof homeCountsSchema>;
