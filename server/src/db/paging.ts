import { type Page, refuse } from '@workforce/domain';
import type { z } from 'zod';

/** A cursor is the sort key of a page's last row, so it holds nothing that the page did not show. */
export function writeCursor(key: readonly unknown[]): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  try {
    return cursor ? key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString())) : undefined;
  } catch {
    throw refuse.malformed('The cursor is not one that this list gave out', 'cursor');
  }
}

/** Makes a page of rows that were fetched with a limit of `limit + 1`. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => readonly unknown[],
): Page<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? writeCursor(keyOf(items.at(-1)!)) : null };
}
