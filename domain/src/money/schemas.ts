import { z } from 'zod';
import {
  actionSchema,
  daySchema,
  idSchema,
  instantSchema,
  optionalText,
  pageQuerySchema,
} from '../common';
import { customerSchema } from '../customers';

export const MAX_COLLECTION_MINOR = 10_000_000;

export const PAYMENT_METHODS = ['cash', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const collectionSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  clientId: idSchema,
  customerId: idSchema,
  customer: customerSchema.pick({ id: true, name: true, accountNo: true }),
  collectorId: idSchema,
  collectorName: z.string(),
  amountMinor: z.number().int(),
  currency: z.string(),
  method: z.enum(PAYMENT_METHODS),
  note: z.string().nullable(),
  receiptNo: z.string(),
  /** What was still due when the receipt was issued, floored at 0. */
  remainingDueMinor: z.number().int(),
  createdAt: instantSchema,
  receivedAt: instantSchema,
  recordedOffline: z.boolean(),
  syncState: z.enum(['pending', 'synced', 'rejected']),
});
export type Collection = z.infer<typeof collectionSchema>;

export const newCollectionSchema = actionSchema.extend({
  customerId: idSchema,
  amountMinor: z.number(),
  method: z.enum(PAYMENT_METHODS),
  note: optionalText(500).nullish(),
});
export type NewCollection = z.infer<typeof newCollectionSchema>;

export const collectionQuerySchema = pageQuerySchema.extend({
  scope: z.enum(['mine', 'all']).optional(),
  day: daySchema.optional(),
  collectorId: idSchema.optional(),
});
export type CollectionQuery = z.infer<typeof collectionQuerySchema>;

export const dayTotalsQuerySchema = collectionQuerySchema.pick({
  scope: true,
  day: true,
  collectorId: true,
});
export type DayTotalsQuery = z.infer<typeof dayTotalsQuerySchema>;

const takingsSchema = z.object({
  count: z.number().int(),
  totalMinor: z.number().int(),
  cashMinor: z.number().int(),
});
export type Takings = z.infer<typeof takingsSchema>;

export const dayTotalsSchema = takingsSchema.extend({
  day: daySchema,
  collectors: z.array(takingsSchema.extend({ collectorId: idSchema, collectorName: z.string() })),
});
export type DayTotals = z.infer<typeof dayTotalsSchema>;
