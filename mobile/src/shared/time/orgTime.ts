import { DAY_MS } from '@workforce/domain';
import moment, { type Moment } from 'moment-timezone';
import { createContext, useContext } from 'react';
import { ageText } from './durations';

/** An ISO time, a `YYYY-MM-DD` day, milliseconds or a Date. */
type Instant = string | number | Date;

export interface OrgTime {
  zone: string;
  at: (instant: Instant) => Moment;
  /** `2:05 PM` */
  time: (instant: Instant) => string;
  /** `6 Jan 2027` */
  date: (instant: Instant) => string;
  /** `Today`, `Yesterday`, `Tomorrow` or `Wed 6 Jan`, with the year when it is another. */
  day: (instant: Instant) => string;
  /** `Today, 2:05 PM` */
  dayAndTime: (instant: Instant) => string;
  /** `2027-01-06` */
  dayKey: (instant: Instant) => string;
  /** `Just now`, `5 min ago` */
  ago: (instant: Instant) => string;
}

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const dayNumber = (local: Moment): number =>
  Date.UTC(local.year(), local.month(), local.date()) / DAY_MS;

export function orgTime(zone: string, now: () => number = () => Date.now()): OrgTime {
  // moment reads a text by trying format after format, which shows on a screen full of times.
  const at = (instant: Instant): Moment =>
    moment.tz(
      typeof instant === 'string' && instant.endsWith('Z') ? Date.parse(instant) : instant,
      zone,
    );
  const time = (instant: Instant): string => at(instant).format('h:mm A');

  function day(instant: Instant): string {
    const [today, then] = [at(now()), at(instant)];
    return (
      NEAR_DAYS[dayNumber(then) - dayNumber(today)] ??
      then.format(then.year() === today.year() ? 'ddd D MMM' : 'D MMM YYYY')
    );
  }

  return {
    zone,
    at,
    time,
    day,
    date: instant => at(instant).format('D MMM YYYY'),
    dayAndTime: instant => `${day(instant)}, ${time(instant)}`,
    dayKey: instant => at(instant).format('YYYY-MM-DD'),
    ago: instant => {
      const ms = now() - at(instant).valueOf();
      return ms < 60_000 ? 'Just now' : `${ageText(ms)} ago`;
    },
  };
}

export const OrgTimeContext = createContext<OrgTime>(orgTime('UTC'));

/** Times as the signed-in organisation's clocks show them, wherever the phone is. */
export function useOrgTime(): OrgTime {
  return useContext(OrgTimeContext);
}
