import type { ScreenEntry } from '../../shared';
import { DutyHistoryScreen } from './screens/DutyHistoryScreen';
import { DutyScreen } from './screens/DutyScreen';
import { DutySessionScreen } from './screens/DutySessionScreen';

export { DutyCard } from './components/DutyCard';

declare global {
  interface AppRoutes {
    DutyHistory: { userId?: string; name?: string } | undefined;
    DutySession: { sessionId: string };
  }
}

export const dutyScreens: ScreenEntry[] = [
  { name: 'Duty', path: 'duty', title: 'Duty', component: DutyScreen },
  {
    name: 'DutyHistory',
    path: 'duty/history',
    title: 'Duty history',
    component: DutyHistoryScreen,
  },
  {
    name: 'DutySession',
    path: 'duty/sessions/:sessionId',
    title: 'Duty session',
    component: DutySessionScreen,
  },
];
