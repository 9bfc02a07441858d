import type { ScreenEntry } from '../../shared';

declare global {
  interface AppRoutes {
    Alerts: undefined;
  }
}

export const alertsScreens: ScreenEntry[] = [];
