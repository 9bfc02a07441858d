import type { ScreenEntry } from '../../shared';

declare global {
  interface AppRoutes {
    Prayer: undefined;
    Qibla: undefined;
  }
}

export const prayerScreens: ScreenEntry[] = [];
