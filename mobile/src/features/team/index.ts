import type { ScreenEntry } from '../../shared';

declare global {
  interface AppRoutes {
    TeamBoard: undefined;
    DutyCorrection: { sessionId: string };
    DutySettings: undefined;
  }
}

export const teamScreens: ScreenEntry[] = [];
