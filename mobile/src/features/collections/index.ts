import type { ScreenEntry } from '../../shared';

declare global {
  interface AppRoutes {
    Collections: undefined;
    CollectPayment: { customerId?: string } | undefined;
    Receipt: { collectionId: string };
    CollectionsReview: undefined;
    PrinterSettings: undefined;
  }
}

export const collectionsScreens: ScreenEntry[] = [];
