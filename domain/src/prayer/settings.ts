import { z } from 'zod';

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type PrayerName = (typeof PRAYERS)[number];

export const PRAYER_LABELS: Record<PrayerName, string> = {
  fajr: 'Fajr',
  dhuhr: 'Dhuhr',
  asr: 'Asr',
  maghrib: 'Maghrib',
  isha: 'Isha',
};

export const PRAYER_METHODS = [
  'Karachi',
  'MuslimWorldLeague',
  'UmmAlQura',
  'Egyptian',
  'Dubai',
  'Kuwait',
  'Qatar',
  'Singapore',
  'Turkey',
  'Tehran',
  'NorthAmerica',
  'MoonsightingCommittee',
] as const;
export type PrayerMethod = (typeof PRAYER_METHODS)[number];

export const PRAYER_METHOD_LABELS: Record<PrayerMethod, string> = {
  Karachi: 'Karachi',
  MuslimWorldLeague: 'Muslim World League',
  UmmAlQura: 'Umm al-Qura, Makkah',
  Egyptian: 'Egyptian Authority',
  Dubai: 'Dubai',
  Kuwait: 'Kuwait',
  Qatar: 'Qatar',
  Singapore: 'Singapore, Malaysia, Indonesia',
  Turkey: 'Diyanet, Türkiye',
  Tehran: 'Tehran',
  NorthAmerica: 'North America (ISNA)',
  MoonsightingCommittee: 'Moonsighting Committee',
};

export const ASR_SCHOOLS = ['standard', 'hanafi'] as const;
export type AsrSchool = (typeof ASR_SCHOOLS)[number];

export const MAX_REMINDER_OFFSET_MIN = 30;

const prayerReminderSchema = z.object({
  prayer: z.enum(PRAYERS),
  enabled: z.boolean(),
  offsetMin: z.number().int().min(0).max(MAX_REMINDER_OFFSET_MIN),
});
export type PrayerReminder = z.infer<typeof prayerReminderSchema>;

const prayerSettingsSchema = z.object({
  method: z.enum(PRAYER_METHODS),
  asrSchool: z.enum(ASR_SCHOOLS),
  reminders: z.array(prayerReminderSchema),
});
export type PrayerSettings = z.infer<typeof prayerSettingsSchema>;
export type PrayerConvention = Pick<PrayerSettings, 'method' | 'asrSchool'>;

/** What the user has chosen. The rest follows the organisation's country. */
export const prayerChoicesSchema = prayerSettingsSchema.partial();
export type PrayerChoices = z.infer<typeof prayerChoicesSchema>;

const METHOD_BY_COUNTRY: Record<string, PrayerMethod> = {
  AE: 'Dubai',
  AF: 'Karachi',
  BD: 'Karachi',
  BN: 'Singapore',
  CA: 'NorthAmerica',
  EG: 'Egyptian',
  GB: 'MoonsightingCommittee',
  ID: 'Singapore',
  IN: 'Karachi',
  IR: 'Tehran',
  KW: 'Kuwait',
  MY: 'Singapore',
  NP: 'Karachi',
  PK: 'Karachi',
  QA: 'Qatar',
  SA: 'UmmAlQura',
  SD: 'Egyptian',
  SG: 'Singapore',
  TR: 'Turkey',
  US: 'NorthAmerica',
};

export function resolvePrayerSettings(choices: PrayerChoices, country: string): PrayerSettings {
  const localMethod = METHOD_BY_COUNTRY[country] ?? 'MuslimWorldLeague';
  return {
    method: choices.method ?? localMethod,
    // The countries that follow Karachi's angles also print the Hanafi Asr in their timetables.
    asrSchool: choices.asrSchool ?? (localMethod === 'Karachi' ? 'hanafi' : 'standard'),
    reminders: PRAYERS.map(
      prayer =>
        choices.reminders?.find(reminder => reminder.prayer === prayer) ?? {
          prayer,
          enabled: false,
          offsetMin: 10,
        },
    ),
  };
}
