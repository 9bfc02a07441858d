import {
  type Geofence,
  type Organisation,
  type OrganisationChanges,
  geofenceSchema,
  organisationSchema,
  toLatinDigits,
} from '@workforce/domain';
import { z } from 'zod';

const USUAL_RADIUS_M = 500;

/** Text that is not a plain number becomes NaN, which each rule answers with its allowed range. */
const typed = (rule: z.ZodNumber): z.ZodType<number, string> =>
  z
    .string()
    .transform(text => toLatinDigits(text).trim())
    .transform(text => (/^[-+]?\d+(\.\d+)?$/.test(text) ? Number(text) : NaN))
    .pipe(rule);

const typedFence = z.object({
  lat: typed(geofenceSchema.shape.lat),
  lng: typed(geofenceSchema.shape.lng),
  radiusM: typed(geofenceSchema.shape.radiusM),
});

export const settingsFormSchema = z.object({
  autoStopHours: typed(organisationSchema.shape.autoStopHours),
  geofence: z.discriminatedUnion('on', [
    typedFence.extend({ on: z.literal(true) }),
    z.object({ on: z.literal(false), lat: z.string(), lng: z.string(), radiusM: z.string() }),
  ]),
  pauseFenceDuringVisits: z.boolean(),
  pingRetentionDays: typed(organisationSchema.shape.pingRetentionDays),
});
export type TypedSettings = z.input<typeof settingsFormSchema>;
export type Settings = z.output<typeof settingsFormSchema>;

export function typedSettingsOf(organisation: Organisation): TypedSettings {
  const { geofence } = organisation;
  return {
    autoStopHours: String(organisation.autoStopHours),
    geofence: {
      on: geofence !== null,
      lat: String(geofence?.lat ?? ''),
      lng: String(geofence?.lng ?? ''),
      radiusM: String(geofence?.radiusM ?? USUAL_RADIUS_M),
    },
    pauseFenceDuringVisits: organisation.pauseFenceDuringVisits,
    pingRetentionDays: String(organisation.pingRetentionDays),
  };
}

/** The fence as far as it has been typed, or null while it is off or incomplete. */
export const fenceOf = (fields: TypedSettings['geofence']): Geofence | null =>
  (fields.on && typedFence.safeParse(fields).data) || null;

/** Only what differs, so that saving does not undo another owner's change to something else. */
export function changesOf(organisation: Organisation, settings: Settings): OrganisationChanges {
  const geofence = settings.geofence.on ? geofenceSchema.parse(settings.geofence) : null;
  const current = {
    ...organisation,
    geofence: organisation.geofence && geofenceSchema.parse(organisation.geofence),
  };
  return Object.fromEntries(
    Object.entries({ ...settings, geofence }).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(current[key as keyof Settings]),
    ),
  );
}
