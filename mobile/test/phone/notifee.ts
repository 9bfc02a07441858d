import type { Event, Notification } from '@notifee/react-native';
import { lasting } from './lasting';

export type Scheduled = Notification & { at: number; alarmType?: number };

const PRESS = 1;

const { state, reset } = lasting('notifee', () => ({
  channels: new Set<string>(),
  displayed: new Map<string, Notification & { at: number }>(),
  scheduled: new Map<string, Scheduled>(),
  shownCount: 0,
  listeners: new Set<(event: Event) => void>(),
  service: null as Notification | null,
  exactAlarms: true,
  batterySaver: false,
  opened: [] as string[],
}));

/** Alarms belong to the system, so they follow the clock and not the app's timers. */
function advanceTo(now: number) {
  for (const [id, notification] of state.scheduled) {
    if (notification.at <= now) {
      state.scheduled.delete(id);
      state.displayed.set(id, notification);
      state.shownCount += 1;
    }
  }
}

export const notifee = {
  state,
  reset() {
    // The app subscribes once, on import.
    const { listeners } = state;
    reset();
    state.listeners = listeners;
  },
  advanceTo,
  displayed() {
    advanceTo(Date.now());
    return [...state.displayed.values()];
  },
  scheduled() {
    advanceTo(Date.now());
    return [...state.scheduled.values()];
  },
  /** Counts each showing, also one that replaces a notification with the same id. */
  shownCount: () => state.shownCount,
  tap(id: string) {
    const notification = state.displayed.get(id);
    if (!notification) {
      throw new Error(`No notification "${id}" is showing.`);
    }
    state.displayed.delete(id);
    state.listeners.forEach(listener => listener({ type: PRESS, detail: { notification } }));
  },
  foregroundService: () => state.service,
  setExactAlarms: (allowed: boolean) => {
    state.exactAlarms = allowed;
  },
  setBatterySaver: (on: boolean) => {
    state.batterySaver = on;
  },
  openedSettings: () => state.opened,
};
