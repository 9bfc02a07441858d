import { planPrayerReminders, PRAYER_LABELS, PRAYER_REMINDER_ID_PREFIX } from '@workforce/domain';
import type { PlannedReminder, PrayerContext, PrayerReminder } from '@workforce/domain';
import { notifications } from '../device/notifications';
import { permissions } from '../device/permissions';
import type { Notice } from '../device/types';
import type { ReminderTrouble } from './prayerStore';

export interface ReminderRequest {
  /** Null while no position is known. */
  context: PrayerContext | null;
  reminders: readonly PrayerReminder[];
  timeText: (at: number) => string;
}

function noticeFor({ id, prayer, offsetMin }: PlannedReminder, time: string): Notice {
  const name = PRAYER_LABELS[prayer];
  return {
    id,
    channel: 'prayer',
    title: offsetMin === 0 ? `Time for ${name}` : `${name} in ${offsetMin} min`,
    body: `${name} is at ${time}.`,
    data: { kind: 'prayer' },
  };
}

async function apply(request: ReminderRequest): Promise<ReminderTrouble | null> {
  const { context, reminders, timeText } = request;
  const wanted = reminders.some(({ enabled }) => enabled);
  const plan = context && wanted ? planPrayerReminders(context, reminders, Date.now()) : [];
  const planned = new Set(plan.map(({ id }) => id));
  const scheduled = await notifications.scheduledIds();
  await notifications.cancel(
    scheduled.filter(id => id.startsWith(PRAYER_REMINDER_ID_PREFIX) && !planned.has(id)),
  );
  if (!wanted) {
    return null;
  }

  // Listed ones are set again too: a force-stop drops Android's alarms but not the list.
  let exact = true;
  for (const reminder of plan) {
    const notice = noticeFor(reminder, timeText(reminder.at));
    const outcome = await notifications.schedule(notice, new Date(reminder.fireAt));
    exact &&= outcome !== 'inexact';
  }
  if ((await permissions.check('notifications')) !== 'granted') {
    return 'not_allowed';
  }
  return exact ? null : 'inexact';
}

let latest: ReminderRequest | undefined;
let queue: Promise<ReminderTrouble | null> = Promise.resolve(null);

/**
 * Makes the phone's pending reminders match the request. Runs take turns, so an older plan cannot
 * land after a newer one, and a run that was overtaken while it waited is skipped.
 */
export function scheduleReminders(request: ReminderRequest): Promise<ReminderTrouble | null> {
  latest = request;
  queue = queue
    .then(trouble => (latest === request ? apply(request) : trouble))
    .catch(() => 'failed' as const);
  return queue;
}
