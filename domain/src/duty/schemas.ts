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
  pageQuerySchema,
  requiredText,
} from '../common';
import { geofenceSchema } from '../people';

export const CHECK_IN_ACCURACY_M = 100;
export const PING_INTERVAL_MS = 5 * MINUTE_MS;
export const MAX_PINGS_PER_BATCH = 500;

export const END_REASONS = ['manual', 'auto_time', 'auto_geofence'] as const;
export type EndReason = (typeof END_REASONS)[number];

export const pingSchema = fixSchema.extend({ id: idSchema, at: instantSchema });
export type Ping = z.infer<typeof pingSchema>;

export const storedPingSchema = pingSchema.extend({
  sessionId: idSchema,
  receivedAt: instantSchema,
  recordedOffline: z.boolean(),
  /** Beyond the fence, but excused by "pause during visits". */
  duringVisit: z.boolean(),
});
export type StoredPing = z.infer<typeof storedPingSchema>;

export const stretchSchema = z.object({ from: instantSchema, to: instantSchema });
export type Stretch = z.infer<typeof stretchSchema>;

/** Why the server stopped a session. It is kept with the session, so it outlives the pings. */
export const stopEvidenceSchema = z.discriminatedUnion('reason', [
  z.object({ reason: z.literal('auto_time'), at: instantSchema, limitHours: z.number() }),
  z.object({
    reason: z.literal('auto_geofence'),
    at: instantSchema,
    fence: geofenceSchema,
    countedMs: z.number(),
    pings: z.array(pingSchema.extend({ distanceM: z.number() })),
  }),
]);
export type StopEvidence = z.infer<typeof stopEvidenceSchema>;

const timesSchema = z.object({ startAt: instantSchema, endAt: instantSchema.nullable() });
export type SessionTimes = z.infer<typeof timesSchema>;

export const correctionSchema = z.object({
  id: idSchema,
  at: instantSchema,
  byId: idSchema,
  byName: z.string(),
  reason: z.string(),
  before: timesSchema,
  after: timesSchema,
});
export type Correction = z.infer<typeof correctionSchema>;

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
  /** `manual` also when a manager ended it; `corrections` then says who and why. */
  endReason: z.enum(END_REASONS).nullable(),
  /** The hour limit and the fence, as they stood at check-in. An exempt person has no fence. */
  autoStopHours: z.number(),
  geofence: geofenceSchema.nullable(),
  pauseFenceDuringVisits: z.boolean(),
  lastPingAt: instantSchema.nullable(),
  /** When the check-in reached the server. */
  receivedAt: instantSchema,
  /** The person's own check-out, and when it reached the server. */
  checkOut: z.object({ at: instantSchema, receivedAt: instantSchema }).nullable(),
  /** True of the check-in or the check-out. */
  recordedOffline: z.boolean(),
  /** True of the check-in or any ping. */
  mocked: z.boolean(),
  silences: z.array(stretchSchema),
  /** Runs outside the fence that would have stopped duty, had they been reported at the time. */
  lateExcursions: z.array(stretchSchema),
  evidence: stopEvidenceSchema.nullable(),
  /** Oldest first, so the first one's `before` holds the original times. */
  corrections: z.array(correctionSchema),
  trailDeleted: z.boolean(),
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

/** The pings are checked one by one later, so that a bad one never fails its batch. */
export const pingBatchSchema = z.object({
  sessionId: idSchema,
  sentAt: instantSchema.optional(),
  pings: z
    .array(z.unknown().describe('{id, at, lat, lng, accuracyM, mocked?}'))
    .max(MAX_PINGS_PER_BATCH, `At most ${MAX_PINGS_PER_BATCH} pings at a time`),
});

export const pingReplySchema = z.object({
  session: dutySessionSchema,
  rejected: z.array(z.object({ id: z.string().nullable(), code: z.string() })),
});
export type PingReply = z.infer<typeof pingReplySchema>;

export const sessionQuerySchema = pageQuerySchema.extend({
  from: z.union([daySchema, instantSchema], 'Not a date like 2027-01-31').optional(),
  to: z.union([daySchema, instantSchema], 'Not a date like 2027-01-31').optional(),
  userId: idSchema.optional(),
});
export type SessionQuery = z.infer<typeof sessionQuerySchema>;

export const correctionReasonSchema = requiredText(500);

export const correctionInputSchema = z.object({
  clientId: idSchema,
  reason: correctionReasonSchema,
  startAt: instantSchema.optional(),
  /** Giving one for an open session ends it. `now` is by the server's clock. */
  endAt: z.union([instantSchema, z.literal('now')], 'Not an ISO 8601 time').optional(),
});
export type CorrectionInput = z.infer<typeof correctionInputSchema>;
