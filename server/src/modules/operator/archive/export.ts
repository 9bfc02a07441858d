import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { refuse } from '@workforce/domain';
import { sql } from 'kysely';
import { type Crossings, MIGRATIONS, type Tx } from '../../../db';
import { type ArchivedTable, archivedTables } from './catalogue';
import type { ArchiveHeader } from './format';
import { spool } from './spool';

const ROWS_PER_SLICE = 500;
const FILES_PER_SLICE = 2;

interface Slice {
  json: string;
  count: number;
  lastKey: string[];
}

async function* slicesOf(tx: Tx, table: ArchivedTable): AsyncGenerator<Slice> {
  const limit = table.holdsFiles ? FILES_PER_SLICE : ROWS_PER_SLICE;
  const key = (table.key.length > 0 ? table.key : ['org_id']).map(column => sql.id(column));
  let after: string[] | undefined;
  for (;;) {
    const { rows } = await sql<Slice>`
      with slice as (
        select ${sql.join(table.columns.map(column => sql.id(column)))} from ${sql.id(table.name)}
        where ${after ? sql`(${sql.join(key)}) > (${sql.join(after)})` : sql`true`}
        order by ${sql.join(key)} limit ${limit}
      )
      select array_to_json(array_agg(slice))::text as json, count(*) as count,
        (select array[${sql.join(key.map(column => sql`${column}::text`))}] from slice
          order by ${sql.join(key.map(column => sql`${column} desc`))} limit 1) as last_key
      from slice`.execute(tx);
    const slice = rows[0]!;
    if (slice.count > 0) {
      yield slice;
    }
    if (slice.count < limit) {
      return;
    }
    after = slice.lastKey;
  }
}

async function* linesOf(tx: Tx): AsyncGenerator<string> {
  const { orgId } = await tx
    .selectFrom('organisations')
    .select('orgId')
    .executeTakeFirstOrThrow(() => refuse.notFound('Organisation'));
  const migrations = Object.keys(MIGRATIONS);
  const header: ArchiveHeader = { format: 'isp-workforce-organisation', orgId, migrations };
  yield `${JSON.stringify(header)}\n`;
  let totalRows = 0;
  for (const table of await archivedTables(tx)) {
    for await (const { json, count } of slicesOf(tx, table)) {
      totalRows += count;
      yield `{"table":"${table.name}","rows":${json}}\n`;
    }
  }
  yield `${JSON.stringify({ totalRows })}\n`;
}

export function exportOrganisation(crossings: Crossings, orgId: string): Promise<Readable> {
  return spool(file =>
    crossings.snapshotOf(orgId, tx => pipeline(linesOf(tx), createGzip({ level: 1 }), file)),
  );
}
