import { sql } from 'kysely';
import type { Tx } from '../../../db';

export interface ArchivedTable {
  name: string;
  columns: string[];
  /** The primary key's columns after `org_id`. */
  key: string[];
  parents: string[];
  holdsFiles: boolean;
}

/**
 * The tables of an archive, parents first, read from the database so that none can be forgotten.
 * Tokens stay behind: restoring an old archive must not revive one that was revoked since.
 */
export async function archivedTables(tx: Tx): Promise<ArchivedTable[]> {
  const { rows } = await sql<ArchivedTable>`
    select relname::text as name,
      array(select attname::text from pg_attribute
        where attrelid = t.oid and attnum > 0 and not attisdropped and attgenerated = ''
        order by attnum) as columns,
      array(select attname::text
        from pg_constraint, unnest(conkey) with ordinality as part (number, place), pg_attribute
        where conrelid = t.oid and contype = 'p' and place > 1
          and attrelid = t.oid and attnum = number
        order by place) as key,
      array(select confrelid::regclass::text from pg_constraint
        where conrelid = t.oid and contype = 'f') as parents,
      exists(select from pg_attribute
        where attrelid = t.oid and atttypid = 'bytea'::regtype) as holds_files
    from pg_class t
    where relkind = 'r' and relnamespace = 'public'::regnamespace and relname <> 'tokens'
    order by relname`.execute(tx);

  const ordered = new Set<ArchivedTable>();
  const place = (table: ArchivedTable): void => {
    rows.filter(other => table.parents.includes(other.name)).forEach(place);
    ordered.add(table);
  };
  rows.forEach(place);
  return [...ordered];
}
