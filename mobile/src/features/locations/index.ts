import type { ScreenEntry } from '../../shared';

declare global {
  interface AppRoutes {
    Locations: undefined;
    LocationDetail: { taskId: string };
  }
}

export const locationsScreens: ScreenEntry[] = [];
