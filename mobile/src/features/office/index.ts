import type { ScreenEntry } from '../../shared';
import { ChecklistScreen } from './screens/ChecklistScreen';
import { CustomerEditScreen } from './screens/CustomerEditScreen';
import { CustomerScreen } from './screens/CustomerScreen';
import { CustomersScreen } from './screens/CustomersScreen';
import { ImportScreen } from './screens/ImportScreen';
import { StaffEditScreen } from './screens/StaffEditScreen';
import { StaffMemberScreen } from './screens/StaffMemberScreen';
import { StaffScreen } from './screens/StaffScreen';
import { TeamsScreen } from './screens/TeamsScreen';

declare global {
  interface AppRoutes {
    OfficeStaff: undefined;
    OfficeStaffMember: { userId: string };
    OfficeStaffEdit: { userId?: string } | undefined;
    OfficeTeams: undefined;
    OfficeCustomers: undefined;
    OfficeCustomer: { customerId: string };
    OfficeCustomerEdit: { customerId?: string } | undefined;
    OfficeChecklist: undefined;
    OfficeImport: undefined;
  }
}

const forOwners: ScreenEntry[] = [
  { name: 'OfficeStaff', path: 'staff', title: 'Staff', component: StaffScreen },
  {
    name: 'OfficeStaffMember',
    path: 'staff/:userId',
    title: 'Staff member',
    component: StaffMemberScreen,
  },
  { name: 'OfficeStaffEdit', path: 'edit-staff', title: 'Staff', component: StaffEditScreen },
  { name: 'OfficeTeams', path: 'teams', title: 'Teams', component: TeamsScreen },
  {
    name: 'OfficeChecklist',
    path: 'checklist',
    title: 'Visit checklist',
    component: ChecklistScreen,
  },
];

const forManagers: ScreenEntry[] = [
  { name: 'OfficeCustomers', path: 'customers', title: 'Customers', component: CustomersScreen },
  {
    name: 'OfficeCustomer',
    path: 'customers/:customerId',
    title: 'Customer',
    component: CustomerScreen,
  },
  {
    name: 'OfficeCustomerEdit',
    path: 'edit-customer',
    title: 'Customer',
    component: CustomerEditScreen,
  },
  { name: 'OfficeImport', path: 'import', title: 'Import customers', component: ImportScreen },
];

export const officeScreens: ScreenEntry[] = [
  ...forOwners.map((screen): ScreenEntry => ({ ...screen, access: 'owner' })),
  ...forManagers.map((screen): ScreenEntry => ({ ...screen, access: 'manager' })),
];
