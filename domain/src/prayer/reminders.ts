import { DAY_MS, MINUTE_MS } from '../common';
import type { PrayerReminder } from './settings';
import { upcomingPrayers } from './times';
import type { PrayerContext, PrayerTime } from './times';

const REMINDER_DAYS = 7;
const HORIZON_MS = REMINDER_DAYS * DAY_MS;

export const PRAYER_REMINDER_ID_PREFIX = 'prayer-';

export interface PlannedReminder extends PrayerTime {
  /** One per prayer and day, so scheduling it again replaces it. */
  id: string;
  offsetMin: number;
  fireAt: number;
}

/** Every reminder due in the seven days after `now`, soonest first. */
export function planPrayerReminders(
  context: PrayerContext,
  reminders: readonly PrayerReminder[],
  now: number,
): PlannedReminder[] {
  return upcomingPrayers(context, now, REMINDER_DAYS + 1)
    .flatMap(time => {
      const reminder = reminders.find(({ prayer, enabled }) => enabled && prayer === time.prayer);
      if (!reminder) {
        return [];
      }
      const id = `${PRAYER_REMINDER_ID_PREFIX}${time.day}-${time.prayer}`;
      const { offsetMin } = reminder;
      return [{ ...time, id, offsetMin, fireAt: time.at - offsetMin * MINUTE_MS }];
    })
    .filter(({ fireAt }) => fireAt > now && fireAt <= now + HORIZON_MS);
}
