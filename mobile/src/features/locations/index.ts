import type { ScreenEntry } from '../../shared';
import { LocationDetailScreen } from './screens/LocationDetailScreen';
import { LocationsScreen } from './screens/LocationsScreen';

declare global {
  interface AppRoutes {
    Locations: undefined;
    LocationDetail: { taskId: string };
  }
}

export const locationsScreens: ScreenEntry[] = [
  { name: 'Locations', path: 'locations', title: 'Missing locations', component: LocationsScreen },
  {
    name: 'LocationDetail',
    path: 'locations/:taskId',
    title: 'Customer location',
    component: LocationDetailScreen,
  },
];
