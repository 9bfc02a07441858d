import type { Generated } from 'kysely';
import type { TenantRow } from './columns';

export interface CustomerTables {
  customers: TenantRow & {
    id: Generated<string>;
    name: string;
    accountNo: string;
    phone: Generated<string>;
    addressText: Generated<string>;
    lat: number | null;
    lng: number | null;
    balanceDueMinor: Generated<number>;
    active: Generated<boolean>;
    updatedAt: string;
  };
}
