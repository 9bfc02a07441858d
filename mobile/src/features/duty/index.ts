import type { ScreenEntry } from '../../shared';

declare global {
  interface AppRoutes {
    DutyHistory: { userId?: string; name?: string } | undefined;
    DutySession: { sessionId: string };
  }
}

export const dutyScreens: ScreenEntry[] = [];
