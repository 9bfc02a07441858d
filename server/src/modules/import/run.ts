import { randomUUID } from 'node:crypto';
import {
  type ImportEntry,
  type ImportProblem,
  type ImportQuery,
  type ImportResult,
  ImportSurvey,
  ImportTally,
  type Refusal,
  type SheetRow,
  columnsFault,
  refuseImport,
} from '@workforce/domain';
import type { Gate, Tx } from '../../db';
import { saveCustomers } from '../customers';
import { readOrganisation } from '../organisation';
import { findAlike, writeProgress } from './queries';
import { remarksOn } from './remarks';
import { type Table, openTable } from './table';

/** One transaction's worth. The embedded database answers nobody else while one runs. */
const SLICE_ROWS = 200;

interface Run {
  gate: Gate;
  query: ImportQuery;
  now: number;
}

async function* slicesOf(table: Table): AsyncGenerator<SheetRow[]> {
  let slice: SheetRow[] = [];
  for await (const row of table.rows()) {
    if (slice.push(row) === SLICE_ROWS) {
      yield slice;
      slice = [];
    }
  }
  yield slice;
}

async function settleSlice(
  tx: Tx,
  entries: ImportEntry[],
  tally: ImportTally,
  { query, now }: Run,
): Promise<void> {
  const alike = await findAlike(
    tx,
    entries.map(({ given }) => given.accountNo),
    !query.dryRun,
  );
  const changed = entries.flatMap((entry, place) => tally.settle(entry, alike[place]!));
  if (changed.length > 0 && !query.dryRun) {
    await saveCustomers(
      tx,
      changed.map(customer => ({ id: randomUUID(), ...customer })),
      now,
      'file',
    );
  }
}

async function settleRows(
  table: Table,
  total: number,
  tally: ImportTally,
  run: Run,
): Promise<void> {
  const { dryRun, runId = null } = run.query;
  let done = 0;
  for await (const slice of slicesOf(table)) {
    const entries = slice.flatMap(row => tally.read(row));
    done += slice.length;
    await run.gate.transaction(async tx => {
      // Written first: its row lock makes imports in different server processes take turns.
      if (!dryRun) {
        await writeProgress(tx, { runId, done, total });
      }
      await settleSlice(tx, entries, tally, run);
    });
  }
}

/**
 * Reads the whole file once without writing, so that one that is broken or too long changes
 * nothing, and then again to import it slice by slice.
 */
export async function importCustomers(bytes: Buffer, run: Run): Promise<ImportResult> {
  const { gate, query } = run;
  const organisation = await gate.transaction(readOrganisation);
  const table = await openTable(bytes, query, organisation.country);
  const survey = new ImportSurvey(table.header, query, organisation);
  for await (const row of table.rows()) {
    survey.see(row);
  }
  const rules = survey.rules();
  const tally = new ImportTally(rules, survey.accounts);

  const { legacyEncoding } = table;
  const odd = legacyEncoding && !query.encoding ? survey.firstOdd : undefined;
  const fault = columnsFault(survey.columns);
  const obstacles: ImportProblem[] = [];

  /** A preview lists what the import itself is refused for. */
  function object(row: number, refusal: Refusal): void {
    if (!query.dryRun) {
      throw refusal;
    }
    obstacles.push({ row, message: refusal.message });
  }

  if (legacyEncoding && odd) {
    object(odd.row, refuseImport.unclearEncoding(odd, legacyEncoding));
  }
  if (fault === undefined) {
    await settleRows(table, survey.rowCount, tally, run);
  } else {
    object(table.header.row, refuseImport.columns(fault));
  }
  return {
    ...tally.counts,
    preview: tally.preview,
    problems: [
      ...obstacles,
      ...remarksOn(table, survey, tally),
      ...tally.problems.sort((one, other) => one.row - other.row),
    ],
    columns: survey.columns,
    balance: rules.balance ?? null,
    decimalMarkUnclear: survey.amounts.isUnclear,
    legacyEncoding,
    textSample: survey.firstOdd ?? survey.firstAccented ?? null,
    encodingUnclear: odd !== undefined,
    sheet: table.name,
    sheets: table.sheets,
  };
}
