import { z } from 'zod';
import {
  accuracySchema,
  actionSchema,
  idSchema,
  instantSchema,
  optionalText,
  pageQuerySchema,
  pointSchema,
} from '../common';
import { customerSchema } from '../customers';

export const CAPTURE_ACCURACY_M = 50;

export const TASK_STATUSES = ['pending', 'captured', 'skipped'] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const locationTaskSchema = z.object({
  id: idSchema,
  customerId: idSchema,
  customer: customerSchema,
  assigneeId: idSchema.nullable(),
  assigneeName: z.string().nullable(),
  status: z.enum(TASK_STATUSES),
  /** When it was last raised, assigned, skipped or captured. Lists run newest first by this. */
  changedAt: instantSchema,
  capturedLat: z.number().nullable(),
  capturedLng: z.number().nullable(),
  capturedAccuracyM: z.number().nullable(),
  placedByHand: z.boolean(),
  capturedBy: idSchema.nullable(),
  capturedByName: z.string().nullable(),
  capturedAt: instantSchema.nullable(),
  mocked: z.boolean(),
  /** Of the last capture or skip: whether it was queued, and when it reached the server. */
  recordedOffline: z.boolean(),
  receivedAt: instantSchema.nullish(),
  /** The last skip, kept after the task returns so that the next person can read it. */
  skippedBy: idSchema.nullable(),
  skippedByName: z.string().nullable(),
  skippedAt: instantSchema.nullable(),
  skipReason: z.string().nullable(),
});
export type LocationTask = z.infer<typeof locationTaskSchema>;

export const captureSchema = actionSchema.extend({
  ...pointSchema.shape,
  accuracyM: accuracySchema.optional(),
  placedByHand: z.boolean().optional(),
  mocked: z.boolean().optional(),
});
export type CaptureInput = z.infer<typeof captureSchema>;

export const skipSchema = actionSchema.extend({ reason: optionalText(500).optional() });
export type SkipInput = z.infer<typeof skipSchema>;

export const taskAssignmentSchema = z.object({ assigneeId: idSchema.nullable() });
export type TaskAssignment = z.infer<typeof taskAssignmentSchema>;

export const taskQuerySchema = pageQuerySchema.extend({
  status: z.enum(TASK_STATUSES).default('pending'),
  /** `mine` is those assigned to the caller; otherwise all that the caller may see. */
  scope: z.enum(['mine', 'all']).optional(),
  customerId: idSchema.optional(),
});
export type TaskQuery = z.infer<typeof taskQuerySchema>;
