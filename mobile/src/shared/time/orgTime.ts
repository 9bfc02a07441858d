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

export function orgTime(zone: string, now: () => number = () => Date.now()): OrgTime {
  const at = (instant: Instant): Moment => moment.tz(instant, zone);
  const time = (instant: Instant): string => at(instant).format('h:mm A');

  function day(instant: Instant): string {
    const today = at(now());
    const far = at(instant).isSame(today, 'year') ? 'ddd D MMM' : 'D MMM YYYY';
    return at(instant).calendar(today, {
      sameDay: '[Today]',
      lastDay: '[Yesterday]',
      nextDay: '[Tomorrow]',
      lastWeek: far,
      nextWeek: far,
      sameElse: far,
    });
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
