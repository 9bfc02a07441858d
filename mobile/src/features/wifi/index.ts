import type { ScreenEntry } from '../../shared';
import { WifiReportScreen } from './screens/WifiReportScreen';
import { WifiReportsScreen } from './screens/WifiReportsScreen';
import { WifiScanScreen } from './screens/WifiScanScreen';

declare global {
  interface AppRoutes {
    WifiScan: undefined;
    WifiReports: undefined;
    WifiReport: { reportId: string };
  }
}

export const wifiScreens: ScreenEntry[] = [
  { name: 'WifiScan', path: 'wifi', title: 'Wi-Fi scan', component: WifiScanScreen },
  {
    name: 'WifiReports',
    path: 'wifi/reports',
    title: 'Network reports',
    component: WifiReportsScreen,
  },
  {
    name: 'WifiReport',
    path: 'wifi/reports/:reportId',
    title: 'Network report',
    component: WifiReportScreen,
  },
];
