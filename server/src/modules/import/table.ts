import {
  HEADER_SEARCH_ROWS,
  type Header,
  type ImportQuery,
  Refusal,
  type SheetRow,
  codePageOf,
  findHeader,
  refuseImport,
} from '@workforce/domain';
import type { Sheet } from './sheet';
import { textSheets } from './textSheets';
import { isWorkbook, workbookSheets } from './workbookSheets';

/** The customers' table in a file. */
export interface Table extends Sheet {
  header: Header;
  /** The names of a workbook's sheets that hold anything. */
  sheets: string[];
  /** The other sheets that may hold customers too. */
  passedOver: string[];
}

interface Candidate {
  sheet: Sheet;
  header: Header | undefined;
  fault?: Refusal;
}

/** A fault may only mean that the separator is the wrong one; in the right one it comes again. */
async function lookAt(sheet: Sheet): Promise<Candidate> {
  const top: SheetRow[] = [];
  try {
    for await (const row of sheet.rows()) {
      if (top.push(row) === HEADER_SEARCH_ROWS) {
        break;
      }
    }
    return { sheet, header: findHeader(top) };
  } catch (fault) {
    if (fault instanceof Refusal) {
      return { sheet, header: findHeader(top), fault };
    }
    throw fault;
  }
}

async function* rowsBelow(header: Header, sheet: Sheet): AsyncGenerator<SheetRow> {
  for await (const row of sheet.rows()) {
    if (row.row > header.row) {
      yield row;
    }
  }
}

/** Reads the file by whichever separator, or from whichever sheet, shows the best headings. */
export async function openTable(
  bytes: Buffer,
  query: ImportQuery,
  country: string,
): Promise<Table> {
  if (bytes.length === 0) {
    throw refuseImport.empty();
  }
  const all = isWorkbook(bytes)
    ? await workbookSheets(bytes)
    : textSheets(bytes, codePageOf(country).encoding, query.encoding);
  const sheets = all.flatMap(({ name }) => name ?? []);
  if (query.sheet !== undefined && !sheets.includes(query.sheet)) {
    throw refuseImport.noSuchSheet();
  }
  const candidates: Candidate[] = [];
  for (const sheet of all.filter(({ name }) => name === (query.sheet ?? name))) {
    const candidate = await lookAt(sheet);
    if (candidate.fault?.status === 413) {
      throw candidate.fault;
    }
    candidates.push(candidate);
  }
  const [best, ...others] = candidates.sort(
    (one, other) => (other.header?.score ?? 0) - (one.header?.score ?? 0),
  );
  if (best?.fault && !best.header?.recognised) {
    throw best.fault;
  }
  if (!best?.header) {
    throw refuseImport.noTable();
  }
  const { sheet, header } = best;
  const passedOver = others
    .filter(other => other.header?.recognised === header.recognised)
    .flatMap(other => other.sheet.name ?? []);
  return { ...sheet, header, sheets, passedOver, rows: () => rowsBelow(header, sheet) };
}
