import type { ScreenEntry } from '../../shared';
import { SyncQueueScreen } from './screens/SyncQueueScreen';

export { DataAgeLine } from './components/DataAgeLine';
export { RejectedNotice } from './components/RejectedNotice';
export { SignOutDialog } from './components/SignOutDialog';
export { WaitingLine } from './components/WaitingLine';
export { WaitingMark } from './components/WaitingMark';

declare global {
  interface AppRoutes {
    SyncQueue: undefined;
  }
}

export const syncScreens: ScreenEntry[] = [
  { name: 'SyncQueue', path: 'sync', title: 'Sync', component: SyncQueueScreen },
];
