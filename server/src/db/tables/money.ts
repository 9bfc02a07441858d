import type { PaymentMethod, TaskStatus } from '@workforce/domain';
import type { Generated } from 'kysely';
import type { TenantRow } from './columns';

export interface MoneyTables {
  /** A receipt is a document: its names and amounts stay as they were when it was issued. */
  collections: TenantRow & {
    id: string;
    receiptNo: string;
    customerId: string;
    customerName: string;
    accountNo: string;
    collectorId: string;
    collectorName: string;
    amountMinor: number;
    currency: string;
    method: PaymentMethod;
    note: string | null;
    remainingDueMinor: number;
    createdAt: string;
    receivedAt: string;
    recordedOffline: boolean;
  };
  locationTasks: TenantRow & {
    id: Generated<string>;
    customerId: string;
    assigneeId: string | null;
    status: Generated<TaskStatus | 'dropped'>;
    changedAt: string;
    receivedAt: string | null;
    capturedLat: number | null;
    capturedLng: number | null;
    capturedAccuracyM: number | null;
    placedByHand: Generated<boolean>;
    mocked: Generated<boolean>;
    recordedOffline: Generated<boolean>;
    capturedBy: string | null;
    capturedByName: string | null;
    capturedAt: string | null;
    skippedBy: string | null;
    skippedByName: string | null;
    skippedAt: string | null;
    skipReason: string | null;
  };
}
