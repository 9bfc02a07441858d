import type { ScreenEntry } from '../../shared';
import { AccountScreen } from './screens/AccountScreen';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { MoreScreen } from './screens/MoreScreen';

declare global {
  interface AppRoutes {
    Profile: undefined;
    ChangePassword: undefined;
  }
}

export const profileScreens: ScreenEntry[] = [
  { name: 'More', path: 'more', title: 'More', component: MoreScreen },
  { name: 'Profile', path: 'profile', title: 'Profile', component: AccountScreen },
  {
    name: 'ChangePassword',
    path: 'profile/password',
    title: 'Change password',
    component: ChangePasswordScreen,
  },
];
