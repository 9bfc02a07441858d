import type { ScreenEntry } from '../../shared';

declare global {
  interface AppRoutes {
    VisitDetail: { visitId: string };
    VisitEdit: { visitId?: string; ticketId?: string; customerId?: string } | undefined;
  }
}

export const visitsScreens: ScreenEntry[] = [];
