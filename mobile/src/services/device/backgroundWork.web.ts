import { permissions } from './permissions';
import type { BackgroundWork, PowerLimits } from './types';

/** A page has no background service. The Duty screen says that it must stay open. */
export const backgroundWork: BackgroundWork = {
  survivesScreenOff: false,
  start: (): Promise<void> => Promise.resolve(),
  stop: (): Promise<void> => Promise.resolve(),
  powerLimits: async (): Promise<PowerLimits> => ({ batterySaver: false, powerManager: false }),
  openBatterySettings: (): Promise<void> => permissions.openSettings(),
  openPowerManager: (): Promise<void> => permissions.openSettings(),
};
