import { z } from 'zod';
import {
  accuracySchema,
  actionSchema,
  idSchema,
  instantSchema,
  optionalText,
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
  status: z.enum(TASK_STATUSES),
  capturedLat: z.number().nullable(),
  capturedLng: z.number().nullable(),
  capturedAccuracyM: z.number().nullable(),
  placedByHand: z.boolean(),
  capturedBy: idSchema.nullable(),
  capturedAt: instantSchema.nullable(),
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
