import fc from 'fast-check';
import moment from 'moment-timezone';
import { describe, expect, it } from 'vitest';
import {
  planPrayerReminders,
  PRAYER_METHODS,
  prayerChoicesSchema,
  prayerOutlook,
  PRAYERS,
  prayerTimesOn,
  resolvePrayerSettings,
} from '.';
import type { PrayerContext, PrayerMethod } from '.';

const MINUTE = 60_000;
const place = (
  lat: number,
  lng: number,
  timeZone: string,
  method: PrayerMethod,
): PrayerContext => ({
  lat,
  lng,
  timeZone,
  method,
  asrSchool: 'standard',
});
const dhaka = { ...place(23.8103, 90.4125, 'Asia/Dhaka', 'Karachi'), asrSchool: 'hanafi' as const };
const makkah = place(21.427009, 39.828685, 'Asia/Riyadh', 'UmmAlQura');
const london = place(51.507194, -0.116711, 'Europe/London', 'MoonsightingCommittee');
const tromso = place(69.65, 18.96, 'Europe/Oslo', 'MuslimWorldLeague');
const at = (context: PrayerContext, local: string) => moment.tz(local, context.timeZone).valueOf();

describe('prayer times', () => {
  // Timetable rows and their allowed variance are from batoulapps/adhan-js (Shared/Times, MIT).
  it.each([
    [makkah, '2016-04-03', '04:55 12:24 15:50 18:36 20:06', 0],
    [{ ...london, asrSchool: 'hanafi' as const }, '2016-04-01', '04:59 13:09 17:32 19:37 20:49', 0],
    [
      place(25.263056, 55.297222, 'Asia/Dubai', 'Dubai'),
      '2016-04-01',
      '04:53 12:25 15:54 18:38 19:53',
      1,
    ],
    [
      place(39.939382, 32.819713, 'Europe/Istanbul', 'Turkey'),
      '2019-02-15',
      '06:11 13:08 16:02 18:30 19:49',
      2,
    ],
  ])('agree with published timetable %#', (context, day, row, varianceMin) => {
    const times = prayerTimesOn(context, at(context, day));
    row.split(' ').forEach((clock, i) => {
      const error = Math.abs(times[i]!.at - at(context, `${day} ${clock}`));
      expect(error).toBeLessThanOrEqual(varianceMin * MINUTE);
    });
  });

  it("count down to tomorrow's Fajr at 22:00 in Dhaka, while still listing today", () => {
    const { today, next, validUntil } = prayerOutlook(dhaka, at(dhaka, '2027-01-06 22:00'));
    expect(today.map(({ day }) => day)).toEqual(Array(5).fill('2027-01-06'));
    expect(next).toMatchObject({ prayer: 'fajr', day: '2027-01-07' });
    expect(validUntil).toBe(at(dhaka, '2027-01-07'));
  });

  it('go from Fajr to Dhuhr at the very second, passing over sunrise', () => {
    const fajr = prayerTimesOn(dhaka, at(dhaka, '2027-01-06'))[0]!.at;
    expect(prayerOutlook(dhaka, fajr - 1).next?.prayer).toBe('fajr');
    expect(prayerOutlook(dhaka, fajr).next?.prayer).toBe('dhuhr');
  });

  it("still wait for yesterday's Isha when it falls after midnight", () => {
    const reykjavik = place(64.15, -21.94, 'Atlantic/Reykjavik', 'MuslimWorldLeague');
    const { next } = prayerOutlook(reykjavik, at(reykjavik, '2027-06-22 00:15'));
    expect(next).toMatchObject({ prayer: 'isha', day: '2027-06-21' });
  });

  it.each([
    ['2027-02-06', 90],
    ['2027-02-07', 120],
    ['2027-03-07', 120],
    ['2027-03-08', 90],
  ])("put Umm al-Qura's Isha on %s at %i minutes after Maghrib", (day, minutes) => {
    const [, , , maghrib, isha] = prayerTimesOn(makkah, at(makkah, day));
    expect(isha!.at - maghrib!.at).toBe(minutes * MINUTE);
  });

  it.each(['2027-06-21', '2027-12-21'])('are withheld in Tromsø on %s', day => {
    expect(prayerOutlook(tromso, at(tromso, day))).toMatchObject({ today: [], next: null });
  });

  it("fall on today's date on both sides of the date line, all year, by every method", () => {
    const places = fc.constantFrom(
      dhaka,
      london,
      place(-13.83, -171.76, 'Pacific/Apia', 'Karachi'),
      place(-18.14, 178.44, 'Pacific/Fiji', 'Karachi'),
      place(21.31, -157.86, 'Pacific/Honolulu', 'Karachi'),
    );
    const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) });
    fc.assert(
      fc.property(places, fc.constantFrom(...PRAYER_METHODS), instants, (where, method, now) => {
        const dayOf = (time: number) => moment.tz(time, where.timeZone).format('YYYY-MM-DD');
        const { today, next } = prayerOutlook({ ...where, method }, now);
        expect(today.map(time => dayOf(time.at))).toEqual(Array(5).fill(dayOf(now)));
        expect(next!.at - now).toBeGreaterThan(0);
        expect(next!.at - now).toBeLessThan(14 * 60 * MINUTE);
      }),
      { seed: 8, numRuns: 200 },
    );
  });
});

describe('prayer settings', () => {
  it.each([
    ['BD', 'Karachi', 'hanafi'],
    ['PK', 'Karachi', 'hanafi'],
    ['ID', 'Singapore', 'standard'],
    ['KE', 'MuslimWorldLeague', 'standard'],
  ])('default in %s to %s and %s', (country, method, asrSchool) => {
    expect(resolvePrayerSettings({}, country)).toMatchObject({ method, asrSchool });
  });

  it('keep the local Asr school when only the method is chosen', () => {
    expect(resolvePrayerSettings({ method: 'Egyptian' }, 'BD')).toMatchObject({
      method: 'Egyptian',
      asrSchool: 'hanafi',
    });
  });

  it.each([-1, 31, 2.5])('refuse an offset of %d minutes', offsetMin => {
    const reminders = [{ prayer: 'asr', enabled: true, offsetMin }];
    expect(prayerChoicesSchema.safeParse({ reminders }).success).toBe(false);
  });
});

describe('planned reminders', () => {
  it('skip today when the offset has passed, though the prayer has not', () => {
    const dhuhr = prayerTimesOn(dhaka, at(dhaka, '2027-01-06'))[1]!.at;
    const reminders = [
      { prayer: 'dhuhr' as const, enabled: true, offsetMin: 10 },
      { prayer: 'asr' as const, enabled: false, offsetMin: 10 },
    ];
    const ids = planPrayerReminders(dhaka, reminders, dhuhr - 5 * MINUTE).map(({ id }) => id);
    expect(ids).toEqual(
      ['07', '08', '09', '10', '11', '12', '13'].map(day => `prayer-2027-01-${day}-dhuhr`),
    );
  });

  it("cover seven days, never doubled, never past, within the phones' limit of 50", () => {
    const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) });
    const offsets = fc.integer({ min: 0, max: 30 });
    fc.assert(
      fc.property(fc.constantFrom(dhaka, london), instants, offsets, (context, now, offsetMin) => {
        const reminders = PRAYERS.map(prayer => ({ prayer, enabled: true, offsetMin }));
        const plan = planPrayerReminders(context, reminders, now);
        expect(Math.abs(plan.length - 35)).toBeLessThanOrEqual(1);
        expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length);
        expect(plan.every(r => r.fireAt > now && r.at - r.fireAt === offsetMin * MINUTE)).toBe(
          true,
        );
      }),
      { seed: 8 },
    );
  });
});
