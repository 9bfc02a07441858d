import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';
import { STATUS_BAR_ICON } from './notifications';
import type { BackgroundWork, Notice, PowerLimits } from './types';

const ON_DUTY = 'on-duty';

let endTask: (() => void) | undefined;

// Android looks for the runner as soon as the service starts, so it is registered on import, which
// the entry file causes. The service lives until this promise settles.
notifee.registerForegroundService(
  () =>
    new Promise<void>(resolve => {
      endTask = resolve;
    }),
);

/** Android's location foreground service. On iOS the running watch keeps the app awake by itself. */
export const backgroundWork: BackgroundWork = {
  survivesScreenOff: true,

  /** Android allows this only while the app is visible and after the location is granted. */
  async start(notice: Pick<Notice, 'title' | 'body' | 'data'>): Promise<void> {
    if (Platform.OS !== 'android') {
      return;
    }
    await notifee.createChannel({
      id: ON_DUTY,
      name: 'On duty',
      importance: AndroidImportance.LOW,
    });
    await notifee.displayNotification({
      ...notice,
      id: ON_DUTY,
      android: {
        channelId: ON_DUTY,
        smallIcon: STATUS_BAR_ICON,
        asForegroundService: true,
        foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
        ongoing: true,
        autoCancel: false,
        pressAction: { id: 'default' },
      },
    });
  },

  async stop(): Promise<void> {
    await notifee.stopForegroundService();
    endTask?.();
  },

  async powerLimits(): Promise<PowerLimits> {
    const [batterySaver, manager] = await Promise.all([
      notifee.isBatteryOptimizationEnabled(),
      notifee.getPowerManagerInfo(),
    ]);
    return { batterySaver, powerManager: Boolean(manager.activity) };
  },

  openBatterySettings: (): Promise<void> => notifee.openBatteryOptimizationSettings(),
  openPowerManager: (): Promise<void> => notifee.openPowerManagerSettings(),
};
