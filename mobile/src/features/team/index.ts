import type { ScreenEntry } from '../../shared';
import { DutyCorrectionScreen } from './screens/DutyCorrectionScreen';
import { DutyExemptionsScreen } from './screens/DutyExemptionsScreen';
import { DutySettingsScreen } from './screens/DutySettingsScreen';
import { HoursExportScreen } from './screens/HoursExportScreen';
import { TeamBoardScreen } from './screens/TeamBoardScreen';

declare global {
  interface AppRoutes {
    TeamBoard: undefined;
    HoursExport: undefined;
    DutyCorrection: { sessionId: string };
    DutySettings: undefined;
    DutyExemptions: undefined;
  }
}

export const teamScreens: ScreenEntry[] = [
  {
    name: 'TeamBoard',
    path: 'team',
    title: 'Team board',
    component: TeamBoardScreen,
    access: 'manager',
  },
  {
    name: 'HoursExport',
    path: 'team/hours',
    title: 'Export hours',
    component: HoursExportScreen,
    access: 'manager',
  },
  {
    name: 'DutyCorrection',
    path: 'team/sessions/:sessionId/correct',
    title: 'Correct a session',
    component: DutyCorrectionScreen,
    access: 'manager',
  },
  {
    name: 'DutySettings',
    path: 'team/settings',
    title: 'Duty settings',
    component: DutySettingsScreen,
    access: 'owner',
  },
  {
    name: 'DutyExemptions',
    path: 'team/exemptions',
    title: 'Exempt staff',
    component: DutyExemptionsScreen,
    access: 'owner',
  },
];
