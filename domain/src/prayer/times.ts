import { CalendarDate, IslamicUmalquraCalendar, toCalendar } from '@internationalized/date';
import { CalculationMethod, Coordinates, HighLatitudeRule, Madhab, PrayerTimes } from 'adhan';
import type { CalculationParameters } from 'adhan';
import moment from 'moment-timezone';
import { dayOf } from '../common';
import type { Point } from '../common';
import { PRAYERS } from './settings';
import type { PrayerConvention, PrayerName } from './settings';

const MS_PER_DEGREE_OF_LONGITUDE = 240_000;
const ALL_NIGHT_TWILIGHT_LATITUDE = 48;
const RAMADAN = 9;
const RAMADAN_ISHA_INTERVAL_MIN = 120;

export interface PrayerContext extends PrayerConvention, Point {
  /** The IANA zone whose calendar says which day is today. */
  timeZone: string;
}

export interface PrayerTime {
  prayer: PrayerName;
  /** YYYY-MM-DD of the timetable that it belongs to. A late Isha can fall after midnight. */
  day: string;
  /** Epoch milliseconds. */
  at: number;
}

/** Whether summer twilight can last all night, so that Fajr and Isha may be set by rule. */
export function isHighLatitude(lat: number): boolean {
  return Math.abs(lat) > ALL_NIGHT_TWILIGHT_LATITUDE;
}

/** A Hijri day starts at sunset, so tonight belongs to tomorrow's date. */
function isRamadanNight(date: Date): boolean {
  const today = new CalendarDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
  return toCalendar(today.add({ days: 1 }), new IslamicUmalquraCalendar()).month === RAMADAN;
}

function parametersFor(context: PrayerContext, date: Date): CalculationParameters {
  const parameters = CalculationMethod[context.method]();
  parameters.madhab = context.asrSchool === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  parameters.highLatitudeRule = isHighLatitude(context.lat)
    ? HighLatitudeRule.SeventhOfTheNight
    : HighLatitudeRule.MiddleOfTheNight;
  if (context.method === 'UmmAlQura' && isRamadanNight(date)) {
    parameters.ishaInterval = RAMADAN_ISHA_INTERVAL_MIN;
  }
  return parameters;
}

/**
 * adhan counts days by the sun at the longitude, which near the date line is a day off the
 * calendar. It reads that day from a Date's local fields.
 */
function solarDate(civilNoon: number, lng: number): Date {
  const solar = new Date(civilNoon + lng * MS_PER_DEGREE_OF_LONGITUDE);
  return new Date(solar.getUTCFullYear(), solar.getUTCMonth(), solar.getUTCDate(), 12);
}

/**
 * The five times of the day `daysAhead` after the one that holds `now`. Empty in or beside a polar
 * day or night, when the sun's course does not give five times in their order.
 */
export function prayerTimesOn(context: PrayerContext, now: number, daysAhead = 0): PrayerTime[] {
  const noon = moment.tz(now, context.timeZone).startOf('day').hour(12).add(daysAhead, 'days');
  const date = solarDate(noon.valueOf(), context.lng);
  const place = new Coordinates(context.lat, context.lng);
  const computed = new PrayerTimes(place, date, parametersFor(context, date));
  const day = dayOf(noon.valueOf(), context.timeZone);
  const times = PRAYERS.map(prayer => ({ prayer, day, at: computed[prayer].getTime() }));
  // An invalid date is NaN, which fails every comparison.
  const inOrder = times.every(({ at }, i) => at > (times[i - 1]?.at ?? -Infinity));
  return inOrder ? times : [];
}

/** The prayers after `now`, soonest first, up to the end of the day `daysAhead` from today. */
export function upcomingPrayers(
  context: PrayerContext,
  now: number,
  daysAhead: number,
): PrayerTime[] {
  return Array.from({ length: daysAhead + 2 }, (_, i) => prayerTimesOn(context, now, i - 1))
    .flat()
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at);
}

export interface PrayerOutlook {
  today: PrayerTime[];
  /** Null when neither today nor tomorrow has a time left. */
  next: PrayerTime | null;
  /** When this stops being true: at the next prayer or at midnight. */
  validUntil: number;
}

export function prayerOutlook(context: PrayerContext, now: number): PrayerOutlook {
  const next = upcomingPrayers(context, now, 1)[0] ?? null;
  const midnight = moment.tz(now, context.timeZone).endOf('day').valueOf() + 1;
  return {
    today: prayerTimesOn(context, now),
    next,
    validUntil: Math.min(next?.at ?? Infinity, midnight),
  };
}
