import moment from 'moment-timezone';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const toInstant = (ms: number): string => new Date(ms).toISOString();

export const isTimeZone = (name: string): boolean => moment.tz.zone(name) !== null;

/** The calendar day, as YYYY-MM-DD, on which a time falls in a zone. */
export function dayOf(time: number | string, timeZone: string): string {
  return moment.tz(time, timeZone).locale('en').format('YYYY-MM-DD');
}

export function addDays(day: string, days: number): string {
  return toInstant(Date.parse(day) + days * DAY_MS).slice(0, 10);
}

/** The first instant of a day and of the next; 23 or 25 hours apart when the clocks change. */
export function daySpan(day: string, timeZone: string): { start: string; end: string } {
  return {
    start: moment.tz(day, timeZone).toISOString(),
    end: moment.tz(addDays(day, 1), timeZone).toISOString(),
  };
}
