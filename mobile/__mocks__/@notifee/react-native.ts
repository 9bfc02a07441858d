import type { Event, Notification, TimestampTrigger } from '@notifee/react-native';
import { Platform } from 'react-native';
import { gps } from '../../test/phone/gps';
import { notifee } from '../../test/phone/notifee';
import { permissions } from '../../test/phone/permissions';

export const EventType = { DISMISSED: 0, PRESS: 1 };
export const TriggerType = { TIMESTAMP: 0 };
export const AndroidImportance = { LOW: 2, DEFAULT: 3, HIGH: 4 };
export const AndroidNotificationSetting = { NOT_SUPPORTED: -1, DISABLED: 0, ENABLED: 1 };
export const AndroidForegroundServiceType = { FOREGROUND_SERVICE_TYPE_LOCATION: 8 };
export const AlarmType = {
  SET: 0,
  SET_AND_ALLOW_WHILE_IDLE: 1,
  SET_EXACT: 2,
  SET_EXACT_AND_ALLOW_WHILE_IDLE: 3,
};

const { state } = notifee;
const onAndroid = () => Platform.OS === 'android';
const open = (page: string) => async () => {
  state.opened.push(page);
};
let runner: ((notification: Notification) => Promise<void>) | undefined;

function canShow({ android }: Notification) {
  const refused = ['denied', 'blocked'].includes(permissions.state.grants.notifications);
  return !refused && (!onAndroid() || state.channels.has(android?.channelId ?? ''));
}

function startService(notification: Notification) {
  if (gps.state.screenOff || !permissions.mayLocate() || !runner) {
    throw new Error('Starting a location foreground service is not allowed now.');
  }
  state.service = notification;
  runner(notification);
}

export default {
  async createChannel({ id }: { id: string }) {
    state.channels.add(id);
    return id;
  },

  async displayNotification(notification: Notification & { id: string }) {
    if (onAndroid() && notification.android?.asForegroundService) {
      startService(notification);
    } else if (canShow(notification)) {
      state.displayed.set(notification.id, { ...notification, at: Date.now() });
      state.shownCount += 1;
    }
    return notification.id;
  },

  async createTriggerNotification(
    notification: Notification & { id: string },
    { timestamp: at, alarmManager }: TimestampTrigger,
  ) {
    if (at <= Date.now()) {
      throw new Error("'trigger.timestamp' date must be in the future.");
    }
    const alarmType = typeof alarmManager === 'object' ? alarmManager.type : undefined;
    const dropped = onAndroid() && !state.exactAlarms && (alarmType ?? 0) >= AlarmType.SET_EXACT;
    const others = notifee.scheduled().filter(({ id }) => id !== notification.id);
    if (!dropped && others.length < (onAndroid() ? 50 : 64) && canShow(notification)) {
      state.scheduled.set(notification.id, { ...notification, at, alarmType });
    }
    return notification.id;
  },

  async cancelNotification(id: string) {
    state.scheduled.delete(id);
    state.displayed.delete(id);
  },

  getTriggerNotificationIds: async () => notifee.scheduled().map(({ id }) => id),
  getInitialNotification: async () => null,
  getNotificationSettings: async () => ({
    android: { alarm: onAndroid() && !state.exactAlarms ? 0 : 1 },
  }),

  onForegroundEvent(listener: (event: Event) => void) {
    state.listeners.add(listener);
    return () => {
      state.listeners.delete(listener);
    };
  },
  onBackgroundEvent: jest.fn(),

  registerForegroundService: (task: typeof runner) => {
    runner = task;
  },
  stopForegroundService: async () => {
    state.service = null;
  },

  isBatteryOptimizationEnabled: async () => onAndroid() && state.batterySaver,
  getPowerManagerInfo: async () => ({ activity: null }),
  openAlarmPermissionSettings: open('alarms'),
  openBatteryOptimizationSettings: open('battery'),
  openPowerManagerSettings: open('power manager'),
};
