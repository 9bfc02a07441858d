import { z } from 'zod';
import { idSchema, isTimeZone, pointSchema, requiredText, wholeNumber } from '../common';
import { isCountry } from './identifiers';
import { newOwnerSchema } from './staff';

const RADIUS = 'The radius must be from 50 to 500000 m';

export const geofenceSchema = pointSchema.extend({
  radiusM: z.number(RADIUS).min(50, RADIUS).max(500_000, RADIUS),
});
export type Geofence = z.infer<typeof geofenceSchema>;

export const MAX_CHECKLIST_ITEMS = 50;
export const checklistLabelSchema = requiredText(200);

const settingsSchema = z.object({
  name: requiredText(120),
  autoStopHours: wholeNumber(1, 24, 'hours'),
  geofence: geofenceSchema.nullable(),
  pauseFenceDuringVisits: z.boolean(),
  pingRetentionDays: wholeNumber(7, 3650, 'days'),
  /** The labels that a new visit's checklist starts from. */
  visitChecklist: z
    .array(checklistLabelSchema)
    .max(MAX_CHECKLIST_ITEMS, `At most ${MAX_CHECKLIST_ITEMS} steps`),
});

export const organisationSchema = settingsSchema.extend({
  id: idSchema,
  currency: z.string(),
  currencyDecimals: z.number().int(),
  timeZone: z.string(),
  country: z.string(),
  /** Only sample organisations have one: the simulated position that the app may offer. */
  samplePosition: pointSchema.nullable(),
});
export type Organisation = z.infer<typeof organisationSchema>;

export const organisationChangesSchema = settingsSchema.partial();
export type OrganisationChanges = z.infer<typeof organisationChangesSchema>;

export const newOrganisationSchema = z.object({
  name: requiredText(120),
  currency: requiredText(3).toUpperCase(),
  timeZone: requiredText(64).refine(isTimeZone, 'Not an IANA time zone, such as Asia/Dhaka'),
  country: requiredText(2).toUpperCase().refine(isCountry, 'Not a country code, such as BD'),
  owner: newOwnerSchema,
});
export type NewOrganisation = z.infer<typeof newOrganisationSchema>;
