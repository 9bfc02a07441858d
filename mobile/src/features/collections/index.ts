import type { ScreenEntry } from '../../shared';
import { CollectionsReviewScreen } from './screens/CollectionsReviewScreen';
import { CollectionsScreen } from './screens/CollectionsScreen';
import { CollectPaymentScreen } from './screens/CollectPaymentScreen';
import { PrinterSettingsScreen } from './screens/PrinterSettingsScreen';
import { ReceiptScreen } from './screens/ReceiptScreen';

declare global {
  interface AppRoutes {
    Collections: undefined;
    CollectPayment: { customerId?: string } | undefined;
    Receipt: { collectionId: string };
    CollectionsReview: undefined;
    PrinterSettings: undefined;
  }
}

export const collectionsScreens: ScreenEntry[] = [
  {
    name: 'Collections',
    path: 'collections',
    title: 'My collections',
    component: CollectionsScreen,
  },
  {
    name: 'CollectPayment',
    path: 'collect',
    title: 'Collect payment',
    component: CollectPaymentScreen,
  },
  { name: 'Receipt', path: 'receipts/:collectionId', title: 'Receipt', component: ReceiptScreen },
  {
    name: 'CollectionsReview',
    path: 'collections/review',
    title: 'Review collections',
    component: CollectionsReviewScreen,
    access: 'manager',
  },
  {
    name: 'PrinterSettings',
    path: 'printer',
    title: 'Printer settings',
    component: PrinterSettingsScreen,
  },
];
