import { permissions } from './permissions';
import type { Notice, NoticeData, Notifications, ScheduleOutcome, Unsubscribe } from './types';

const tapListeners = new Set<(data: NoticeData) => void>();
const shown = new Map<string, Notification>();

export const notifications: Notifications = {
  canSchedule: false,

  async show({ id, title, body, data = {} }: Notice): Promise<void> {
    // Chrome on Android shows notifications only from a service worker, and throws here.
    if (
      (await permissions.check('notifications')) !== 'granted' ||
      /Android/.test(navigator.userAgent)
    ) {
      return;
    }
    const notification = new Notification(title, { body, tag: id });
    shown.set(id, notification);
    notification.onclose = () => shown.delete(id);
    notification.onclick = () => {
      window.focus();
      tapListeners.forEach(listener => listener(data));
    };
  },

  async cancel(ids: string[]): Promise<void> {
    ids.forEach(id => shown.get(id)?.close());
  },

  schedule: async (): Promise<ScheduleOutcome> => 'needs_phone',
  scheduledIds: async (): Promise<string[]> => [],
  exactAlarmsAllowed: async (): Promise<boolean> => false,
  openExactAlarmSettings: (): Promise<void> => permissions.openSettings(),

  onTap(listener: (data: NoticeData) => void): Unsubscribe {
    tapListeners.add(listener);
    return () => {
      tapListeners.delete(listener);
    };
  },
};
