import type { ScreenEntry } from '../../shared';

declare global {
  interface AppRoutes {
    WifiScan: undefined;
    WifiReports: undefined;
    WifiReport: { reportId: string };
  }
}

export const wifiScreens: ScreenEntry[] = [];
