import type { ScreenEntry } from '../../shared';
import { TicketDetailScreen } from './screens/TicketDetailScreen';
import { TicketNewScreen } from './screens/TicketNewScreen';
import { TicketsScreen } from './screens/TicketsScreen';

export { TicketCard } from './components/TicketCard';

declare global {
  interface AppRoutes {
    TicketDetail: { ticketId: string };
    TicketNew: { customerId?: string } | undefined;
  }
}

export const ticketsScreens: ScreenEntry[] = [
  { name: 'Tickets', path: 'tickets', title: 'Tickets', component: TicketsScreen },
  {
    name: 'TicketDetail',
    path: 'tickets/:ticketId',
    title: 'Ticket',
    component: TicketDetailScreen,
  },
  { name: 'TicketNew', path: 'raise-ticket', title: 'Raise a ticket', component: TicketNewScreen },
];
