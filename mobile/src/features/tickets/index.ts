import type { ScreenEntry } from '../../shared';

declare global {
  interface AppRoutes {
    TicketDetail: { ticketId: string };
    TicketNew: { customerId?: string } | undefined;
  }
}

export const ticketsScreens: ScreenEntry[] = [];
