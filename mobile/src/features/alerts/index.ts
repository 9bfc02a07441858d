import type { ScreenEntry } from '../../shared';
import { AlertsScreen } from './screens/AlertsScreen';

export { useSystemNotifications } from './hooks/useSystemNotifications';

declare global {
  interface AppRoutes {
    Alerts: undefined;
  }
}

export const alertsScreens: ScreenEntry[] = [
  { name: 'Alerts', path: 'alerts', title: 'Alerts', component: AlertsScreen },
];
