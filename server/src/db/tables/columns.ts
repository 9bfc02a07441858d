import type { ColumnType, GeneratedAlways } from 'kysely';

export interface TenantRow {
  orgId: GeneratedAlways<string>;
}

/** A jsonb column: read as a value, written as `JSON.stringify(value)`. */
export type Json<Value, Written = string> = ColumnType<Value, Written, Exclude<Written, undefined>>;
