import { z } from 'zod';
import {
  accuracySchema,
  actionSchema,
  idSchema,
  instantSchema,
  latSchema,
  lngSchema,
  optionalText,
  pageQuerySchema,
  wholeNumber,
} from '../common';
import { customerSchema } from '../customers';
import { MAX_CHECKLIST_ITEMS, checklistLabelSchema } from '../people';

export const VISIT_STATUSES = [
  'scheduled',
  'travelling',
  'on_site',
  'completed',
  'failed',
  'cancelled',
] as const;
export type VisitStatus = (typeof VISIT_STATUSES)[number];

export const UNFINISHED_VISIT_STATUSES: readonly VisitStatus[] = [
  'scheduled',
  'travelling',
  'on_site',
];

export const checklistSchema = z
  .array(z.object({ label: checklistLabelSchema, done: z.boolean() }))
  .max(MAX_CHECKLIST_ITEMS, `At most ${MAX_CHECKLIST_ITEMS} steps`);
export type Checklist = z.infer<typeof checklistSchema>;

/** Lists, detail and every write answer with the whole visit, so a list is enough offline. */
export const visitSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  customerId: idSchema,
  customer: customerSchema,
  ticketId: idSchema.nullable(),
  ticketNumber: z.number().int().nullable(),
  technicianId: idSchema,
  technicianName: z.string(),
  scheduledAt: instantSchema,
  status: z.enum(VISIT_STATUSES),
  checklist: checklistSchema,
  travelStartedAt: instantSchema.nullable(),
  arrivedAt: instantSchema.nullable(),
  finishedAt: instantSchema.nullable(),
  arrivedLat: z.number().nullable(),
  arrivedLng: z.number().nullable(),
  arrivedAccuracyM: z.number().nullable(),
  /** The phone reported the arrival's position as mocked. */
  mocked: z.boolean(),
  overrideDistanceM: z.number().nullable(),
  overrideNote: z.string().nullable(),
  note: z.string().nullable(),
  failReason: z.string().nullable(),
  recordedOffline: z.boolean(),
  /** When the server heard of each step that was recorded offline, by the status it led to. */
  receivedLate: z.partialRecord(z.enum(VISIT_STATUSES), instantSchema),
  /** The answer to a technician who has lost the visit: how it stood when they last had it. */
  withdrawn: z.literal(true).optional(),
});
export type Visit = z.infer<typeof visitSchema>;

export const newVisitSchema = z.object({
  /** Makes the call safe to repeat. */
  clientId: idSchema.optional(),
  customerId: idSchema,
  technicianId: idSchema,
  scheduledAt: instantSchema,
  ticketId: idSchema.nullish(),
  checklist: checklistSchema.optional(),
});
export type NewVisit = z.infer<typeof newVisitSchema>;

export const visitChangesSchema = newVisitSchema.omit({ clientId: true }).partial();
export type VisitChanges = z.infer<typeof visitChangesSchema>;

export const visitQuerySchema = pageQuerySchema.extend({
  when: z.enum(['today', 'upcoming', 'unfinished', 'all']).default('today'),
  scope: z.enum(['mine', 'team']).default('mine'),
  customerId: idSchema.optional(),
  technicianId: idSchema.optional(),
  ticketId: idSchema.optional(),
});
export type VisitQuery = z.infer<typeof visitQuerySchema>;

export const visitStepSchema = actionSchema.extend({
  status: z.enum(VISIT_STATUSES),
  lat: latSchema.optional(),
  lng: lngSchema.optional(),
  accuracyM: accuracySchema.optional(),
  mocked: z.boolean().optional(),
  overrideNote: optionalText(1000).optional(),
  note: optionalText(4000).optional(),
  failReason: optionalText(1000).optional(),
});
export type VisitStepInput = z.infer<typeof visitStepSchema>;

export const visitTickSchema = actionSchema.extend({
  index: wholeNumber(0, MAX_CHECKLIST_ITEMS - 1),
  done: z.boolean(),
});
export type VisitTickInput = z.infer<typeof visitTickSchema>;
