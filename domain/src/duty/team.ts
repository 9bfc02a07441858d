import { z } from 'zod';
import {
  DAY_MS,
  daySchema,
  fixSchema,
  idSchema,
  instantSchema,
  optionalText,
  pageQuerySchema,
  pageSchema,
} from '../common';
import { type Actor, ROLES, isManager } from '../people';
import { dutySessionSchema } from './schemas';

/** A person's sessions and trail are for that person and for managers only. */
export const maySeeDutyOf = (actor: Actor, userId: string): boolean =>
  actor.id === userId || isManager(actor.role);

export const boardQuerySchema = pageQuerySchema.extend({
  show: z.enum(['on', 'off']).default('on'),
  search: optionalText(120).optional(),
});
export type BoardQuery = z.infer<typeof boardQuerySchema>;

export const boardEntrySchema = z.object({
  userId: idSchema,
  name: z.string(),
  role: z.enum(ROLES),
  phone: z.string().nullable(),
  active: z.boolean(),
  /** The open session, or else the newest one. */
  session: dutySessionSchema.nullable(),
  /** The newest ping, or the check-in before there is one. Nobody off duty has a position. */
  lastPosition: fixSchema.extend({ at: instantSchema }).nullable(),
  visit: z
    .object({ id: idSchema, status: z.enum(['travelling', 'on_site']), customerName: z.string() })
    .nullable(),
});
export type BoardEntry = z.infer<typeof boardEntrySchema>;

export const boardSchema = pageSchema(boardEntrySchema).extend({
  counts: z.object({ onDuty: z.number(), offDuty: z.number(), silent: z.number() }),
});
export type Board = z.infer<typeof boardSchema>;

export const LONGEST_EXPORT_DAYS = 93;

export const hoursQuerySchema = z
  .object({
    from: daySchema,
    to: daySchema,
    per: z.enum(['session', 'person']).default('session'),
    userId: idSchema.optional(),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'Cannot be before the first day' })
  .refine(({ from, to }) => Date.parse(to) - Date.parse(from) < LONGEST_EXPORT_DAYS * DAY_MS, {
    path: ['to'],
    error: `A period can be at most ${LONGEST_EXPORT_DAYS} days`,
  });
export type HoursQuery = z.infer<typeof hoursQuerySchema>;

/** The active customers, as a proposed fence would find them. */
export const fencePreviewSchema = z.object({
  inside: z.number(),
  outside: z.number(),
  unlocated: z.number(),
});
export type FencePreview = z.infer<typeof fencePreviewSchema>;
