import type { TenantRow } from './columns';

export interface DutyTables {
  dutySessions: TenantRow & { id: string; userId: string; settleAt: string | null };
}
