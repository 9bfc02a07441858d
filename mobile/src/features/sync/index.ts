import type { ScreenEntry } from '../../shared';

declare global {
  interface AppRoutes {
    SyncQueue: undefined;
  }
}

export const syncScreens: ScreenEntry[] = [];
