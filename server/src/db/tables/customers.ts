import type { Generated, GeneratedAlways } from 'kysely';
import type { TenantRow } from './columns';

export interface CustomerTables {
  customers: TenantRow & {
    id: Generated<string>;
    name: string;
    accountNo: string;
    /** The account number without what a spreadsheet or a typist may change: zeros and case. */
    accountKey: GeneratedAlways<string>;
    phone: Generated<string>;
    addressText: Generated<string>;
    lat: number | null;
    lng: number | null;
    /** The coordinates came from a file, so a later file may replace them. */
    placeImported: Generated<boolean>;
    balanceDueMinor: Generated<number>;
    active: Generated<boolean>;
    /** The search terms, each after a space. */
    searchText: Generated<string>;
    /** Every write sets this to `next_customer_revision()`, or phones never see the change. */
    revision: Generated<number>;
    updatedAt: string;
  };
  customerTerms: TenantRow & { term: string; partner: string; customerId: string; head: boolean };
  importProgress: TenantRow & { runId: string | null; done: number; total: number };
}
