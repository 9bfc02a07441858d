import type { ScreenEntry } from '../../shared';
import { OverviewScreen } from './screens/OverviewScreen';

export const homeScreens: ScreenEntry[] = [
  { name: 'Home', path: '', title: 'Home', component: OverviewScreen },
];
