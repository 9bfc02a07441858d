import type { ScreenEntry } from '../../shared';

declare global {
  interface AppRoutes {
    Profile: undefined;
    ChangePassword: undefined;
  }
}

export const profileScreens: ScreenEntry[] = [];
