import { isAscii } from 'node:buffer';
import { Readable, pipeline } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { type SheetRow, isEmptyRow, refuseImport } from '@workforce/domain';
import chardet from 'chardet';
import { CsvError, parse } from 'csv-parse';
import iconv from 'iconv-lite';
import type { Sheet } from './sheet';

const SEPARATORS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 16 * 1024;
const MAX_ROW_BYTES = 256 * 1024;

/** A spreadsheet's own limit, which bounds the work that empty rows can cause. */
const MAX_ROWS_WITH_EMPTY = 1_048_576;

/** With lenient quoting, one stray quotation mark swallows the rows up to the next one. */
const hasSwallowedRows = (cell: string): boolean => cell.startsWith('"') && /[\r\n]/.test(cell);

async function* rowsOf(
  bytes: Buffer,
  encoding: string,
  delimiter: string,
): AsyncGenerator<SheetRow> {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  });
  let row = 0;
  let bytesInRow = 0;

  async function* chunks(): AsyncGenerator<Buffer> {
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
      bytesInRow = parser.readableLength > 0 ? 0 : bytesInRow + CHUNK_BYTES;
      if (bytesInRow > MAX_ROW_BYTES) {
        throw refuseImport.longRow(row + 1);
      }
      yield bytes.subarray(start, start + CHUNK_BYTES);
      await nextTurn();
    }
  }

  // A failure anywhere in the pipeline is thrown by the loop below.
  pipeline(
    Readable.from(chunks(), { highWaterMark: 1 }),
    iconv.decodeStream(encoding),
    parser,
    () => undefined,
  );
  try {
    for await (const cells of parser as AsyncIterable<string[]>) {
      bytesInRow = 0;
      if (++row > MAX_ROWS_WITH_EMPTY) {
        throw refuseImport.tooManyRows();
      }
      if (cells.some(hasSwallowedRows)) {
        throw refuseImport.openQuote(row);
      }
      if (!isEmptyRow(cells)) {
        yield { row, cells };
      }
    }
  } catch (error) {
    throw error instanceof CsvError ? refuseImport.openQuote(parser.info.records + 1) : error;
  }
}

/** Text is the same in every encoding up to its first byte outside ASCII, so the sample starts near it. */
function sampleOf(bytes: Buffer): Buffer {
  const firstOutside = bytes.findIndex(byte => byte > 0x7f);
  const start = Math.max(0, Math.floor(firstOutside / 1024) - 1) * 1024;
  return bytes.subarray(start, start + 2 * CHUNK_BYTES);
}

/** The library tells Unicode reliably, but not one code page from another. It gives 10 for "perhaps". */
const unicodeOf = (bytes: Buffer): string | undefined =>
  chardet
    .analyse(sampleOf(bytes))
    .find(({ name, confidence }) => name.startsWith('UTF') && confidence > 10)?.name;

export function textSheets(bytes: Buffer, codePage: string, chosenEncoding?: string): Sheet[] {
  const encoding = chosenEncoding || (unicodeOf(bytes) ?? codePage);
  if (!iconv.encodingExists(encoding)) {
    throw refuseImport.badEncoding();
  }
  return SEPARATORS.map(separator => ({
    name: null,
    legacyEncoding: /^utf/i.test(encoding) || isAscii(bytes) ? null : encoding,
    rows: () => rowsOf(bytes, encoding, separator),
  }));
}
