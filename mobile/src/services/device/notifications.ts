import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  Notice,
  NoticeChannel,
  NoticeData,
  Notifications,
  ScheduleOutcome,
  Unsubscribe,
} from './types';

export type { Notice, NoticeChannel } from './types';

/** In android/app/src/main/res/drawable. */
export const STATUS_BAR_ICON = 'ic_notification';

const CHANNEL_NAMES: Record<NoticeChannel, string> = {
  alerts: 'Work alerts',
  duty: 'Duty warnings',
  prayer: 'Prayer reminders',
};

const tapListeners = new Set<(data: NoticeData) => void>();
// A tap can come before any screen is there to answer it.
let unansweredTap: NoticeData | null = null;
let launchTapRead = false;

function deliverTap(notification: Notification | undefined): void {
  const entries = Object.entries(notification?.data ?? {});
  const data = Object.fromEntries(entries.map(([key, value]) => [key, String(value)]));
  unansweredTap = tapListeners.size === 0 ? data : null;
  tapListeners.forEach(listener => listener(data));
}

async function onEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    // Android reports the tap that launched the app both here and as the initial notification.
    launchTapRead = true;
    deliverTap(detail.notification);
  }
}

notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent(onEvent);

async function deliverLaunchTap(): Promise<void> {
  const launch = await notifee.getInitialNotification();
  if (launch && !launchTapRead) {
    launchTapRead = true;
    deliverTap(launch.notification);
  }
}

async function toNotification({ channel, data = {}, ...text }: Notice): Promise<Notification> {
  await notifee.createChannel({
    id: channel,
    name: CHANNEL_NAMES[channel],
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  // Android reads a notification's text as HTML.
  const plain = (words: string): string =>
    Platform.OS === 'android' ? words.replace(/&/g, '&amp;').replace(/</g, '&lt;') : words;
  return {
    id: text.id,
    title: plain(text.title),
    body: plain(text.body),
    data,
    android: { channelId: channel, smallIcon: STATUS_BAR_ICON, pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  };
}

async function exactAlarmsAllowed(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

export const notifications: Notifications = {
  canSchedule: true,
  exactAlarmsAllowed,

  async show(notice: Notice): Promise<void> {
    await notifee.displayNotification(await toNotification(notice));
  },

  async schedule(notice: Notice, at: Date): Promise<ScheduleOutcome> {
    const [notification, exact] = await Promise.all([toNotification(notice), exactAlarmsAllowed()]);
    if (at.getTime() <= Date.now()) {
      return 'past';
    }
    // Without the grant an exact alarm is dropped in silence, and the default type sleeps in Doze.
    const type = exact
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: at.getTime(),
      alarmManager: { type },
    });
    return exact ? 'exact' : 'inexact';
  },

  async cancel(ids: string[]): Promise<void> {
    await Promise.all(ids.map(id => notifee.cancelNotification(id)));
  },

  scheduledIds: (): Promise<string[]> => notifee.getTriggerNotificationIds(),
  openExactAlarmSettings: (): Promise<void> => notifee.openAlarmPermissionSettings(),

  onTap(listener: (data: NoticeData) => void): Unsubscribe {
    tapListeners.add(listener);
    if (unansweredTap) {
      listener(unansweredTap);
      unansweredTap = null;
    } else if (Platform.OS === 'android' && !launchTapRead) {
      deliverLaunchTap().catch(console.warn);
    }
    return () => {
      tapListeners.delete(listener);
    };
  },
};
