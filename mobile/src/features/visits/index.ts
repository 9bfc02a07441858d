import type { ScreenEntry } from '../../shared';
import { VisitDetailScreen } from './screens/VisitDetailScreen';
import { VisitEditScreen } from './screens/VisitEditScreen';
import { VisitsScreen } from './screens/VisitsScreen';

export { TicketVisits } from './components/TicketVisits';
export { VisitCard } from './components/VisitCard';

declare global {
  interface AppRoutes {
    VisitDetail: { visitId: string };
    VisitEdit: { visitId?: string; ticketId?: string; customerId?: string } | undefined;
  }
}

export const visitsScreens: ScreenEntry[] = [
  { name: 'Visits', path: 'visits', title: 'Visits', component: VisitsScreen },
  { name: 'VisitDetail', path: 'visits/:visitId', title: 'Visit', component: VisitDetailScreen },
  {
    name: 'VisitEdit',
    path: 'schedule-visit',
    title: 'Schedule a visit',
    component: VisitEditScreen,
    access: 'manager',
  },
];
