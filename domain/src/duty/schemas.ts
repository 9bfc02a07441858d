import { z } from 'zod';
import {
  MINUTE_MS,
  actionSchema,
  daySchema,
  fixSchema,
  idSchema,
  instantSchema,
  latSchema,
  lngSchema,
} from '../common';
import { geofenceSchema } from '../people';

export const CHECK_IN_ACCURACY_M = 100;
export const PING_INTERVAL_MS = 5 * MINUTE_MS;
export const MAX_PINGS_PER_BATCH = 500;

export const END_REASONS = ['manual', 'auto_time', 'auto_geofence'] as const;
export type EndReason = (typeof END_REASONS)[number];

export const pingSchema = fixSchema.extend({ id: idSchema, at: instantSchema });
export type Ping = z.infer<typeof pingSchema>;

export const dutySessionSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  userId: idSchema,
  status: z.enum(['open', 'closed']),
  /** The organisation's day on which the session started. */
  day: daySchema,
  startAt: instantSchema,
  startLat: z.number(),
  startLng: z.number(),
  startAccuracyM: z.number(),
  endAt: instantSchema.nullable(),
  endLat: z.number().nullable(),
  endLng: z.number().nullable(),
  endReason: z.enum(END_REASONS).nullable(),
  /** The hour limit and the fence, as they stood at check-in. An exempt person has no fence. */
  autoStopHours: z.number(),
  geofence: geofenceSchema.nullable(),
  lastPingAt: instantSchema.nullable(),
  recordedOffline: z.boolean(),
  mocked: z.boolean(),
});
export type DutySession = z.infer<typeof dutySessionSchema>;

export const checkInSchema = actionSchema.extend(fixSchema.shape);
export type CheckInInput = z.infer<typeof checkInSchema>;

export const checkOutSchema = actionSchema.extend({
  sessionId: idSchema,
  lat: latSchema.nullish(),
  lng: lngSchema.nullish(),
});
export type CheckOutInput = z.infer<typeof checkOutSchema>;

export interface PingBatch {
  sessionId: string;
  sentAt?: string;
  pings: Ping[];
}

export const pingReplySchema = z.object({
  session: dutySessionSchema,
  rejected: z.array(z.object({ id: z.string().nullable(), code: z.string() })),
});
export type PingReply = z.infer<typeof pingReplySchema>;
