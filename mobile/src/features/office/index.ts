import type { ScreenEntry } from '../../shared';

declare global {
  interface AppRoutes {
    OfficeStaff: undefined;
    OfficeTeams: undefined;
    OfficeCustomers: undefined;
    OfficeCustomer: { customerId: string };
    OfficeChecklist: undefined;
    OfficeImport: undefined;
  }
}

export const officeScreens: ScreenEntry[] = [];
