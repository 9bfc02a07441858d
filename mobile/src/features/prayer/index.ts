import type { ScreenEntry } from '../../shared';
import { PrayerScreen } from './screens/PrayerScreen';
import { QiblaScreen } from './screens/QiblaScreen';

export { NextPrayerCard } from './components/NextPrayerCard';
export { usePrayerReminders } from './hooks/usePrayerReminders';

declare global {
  interface AppRoutes {
    Prayer: undefined;
    Qibla: undefined;
  }
}

export const prayerScreens: ScreenEntry[] = [
  { name: 'Prayer', path: 'prayer', title: 'Prayer times', component: PrayerScreen },
  { name: 'Qibla', path: 'qibla', title: 'Qibla', component: QiblaScreen },
];
