import { createHash } from 'node:crypto';
import type { Statement } from './engines/engine';

/** A statement whose rows have a known shape. Column names come back exactly as written. */
export interface Query<Row> extends Statement {
  readonly row?: Row;
}

/** Fixed SQL for a hot path, planned once per connection. Declare it at module level. */
export function prepared<Row = never>(text: string): (...values: unknown[]) => Query<Row> {
  const name = createHash('sha256').update(text).digest('base64url').slice(0, 16);
  return (...values) => ({ name, text, values });
}
