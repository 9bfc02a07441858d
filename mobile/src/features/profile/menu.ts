import type { Rank } from '@workforce/domain';
import type { IconName } from '../../shared';
import type { Tone } from '../../theme';

/** A route that opens with no params. */
export type PlainRoute = {
  [Name in keyof AppRoutes]: undefined extends AppRoutes[Name] ? Name : never;
}[keyof AppRoutes];

export interface MenuEntry {
  route: PlainRoute;
  title: string;
  icon: IconName;
  rank?: Rank;
}

export interface MenuGroup {
  title: string;
  tone: Tone;
  entries: MenuEntry[];
}

export const menu: MenuGroup[] = [
  {
    title: 'My work',
    tone: 'accent',
    entries: [
      { route: 'Alerts', title: 'Alerts', icon: 'bell-outline' },
      { route: 'CollectPayment', title: 'Collect payment', icon: 'cash-plus' },
      { route: 'Collections', title: 'My collections', icon: 'receipt-text-outline' },
      { route: 'Locations', title: 'Missing locations', icon: 'map-marker-question-outline' },
      { route: 'SyncQueue', title: 'Sync', icon: 'cloud-sync-outline' },
    ],
  },
  {
    title: 'Team',
    tone: 'progress',
    entries: [
      { route: 'TeamBoard', title: 'Team board', icon: 'account-group-outline', rank: 'manager' },
      {
        route: 'CollectionsReview',
        title: 'Review collections',
        icon: 'cash-check',
        rank: 'manager',
      },
      { route: 'DutySettings', title: 'Duty settings', icon: 'timer-cog-outline', rank: 'owner' },
    ],
  },
  {
    title: 'Office',
    tone: 'info',
    entries: [
      { route: 'OfficeCustomers', title: 'Customers', icon: 'home-account', rank: 'manager' },
      {
        route: 'OfficeImport',
        title: 'Import customers',
        icon: 'file-upload-outline',
        rank: 'manager',
      },
      { route: 'OfficeStaff', title: 'Staff', icon: 'badge-account-outline', rank: 'owner' },
      { route: 'OfficeTeams', title: 'Teams', icon: 'account-multiple-outline', rank: 'owner' },
      {
        route: 'OfficeChecklist',
        title: 'Visit checklist',
        icon: 'format-list-checks',
        rank: 'owner',
      },
    ],
  },
  {
    title: 'Tools',
    tone: 'success',
    entries: [
      { route: 'WifiScan', title: 'Wi-Fi scan', icon: 'wifi' },
      { route: 'WifiReports', title: 'Network reports', icon: 'file-document-outline' },
      { route: 'Prayer', title: 'Prayer times', icon: 'mosque' },
      { route: 'Qibla', title: 'Qibla', icon: 'compass-outline' },
    ],
  },
];
