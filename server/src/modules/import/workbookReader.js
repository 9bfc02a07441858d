/*
 * Run as a process of its own: reads a workbook from standard input and prints one JSON line for
 * each sheet's name, each followed by a line for every row that has a value. It is JavaScript so
 * that Node can run it as it stands.
 */
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';

const [maxUnpackedBytes, tooLargeExitCode] = process.argv.slice(2).map(Number);

/** 200,000 rows of 256 columns. */
const MAX_CELLS = 51_200_000;

/** Called before the library fills in every cell up to the farthest one. */
function onSheetSize(cells) {
  if (cells > MAX_CELLS) {
    process.exit(tooLargeExitCode);
  }
}

/** Formats such as 00000 or 00000-000000 show leading zeros that the number itself lacks. */
function parseNumber(text, format = '') {
  const width = /^0[-0\\ "]*$/.test(format) ? format.replace(/[^0]/g, '').length : 0;
  return /^\d+$/.test(text) && text.length < width ? text.padStart(width, '0') : Number(text);
}

function toCell(value) {
  if (value instanceof Date) {
    return value.toJSON()?.slice(0, 10) ?? '';
  }
  return Number.isFinite(value) ? value : String(value ?? '');
}

function* linesOf(sheets) {
  for (const { sheet, data } of sheets) {
    yield `${JSON.stringify(sheet)}\n`;
    for (const [place, values] of data.entries()) {
      if (values.some(value => value !== null)) {
        yield `${JSON.stringify({ row: place + 1, cells: values.map(toCell) })}\n`;
      }
    }
  }
}

const bytes = await buffer(process.stdin);

// The reader unpacks no more than the sizes that the archive declares.
let unpackedBytes = 0;
unzipSync(bytes, {
  filter(entry) {
    unpackedBytes += entry.originalSize;
    return false;
  },
});
if (unpackedBytes > maxUnpackedBytes) {
  process.exit(tooLargeExitCode);
}

await pipeline(linesOf(await readWorkbook(bytes, { parseNumber, onSheetSize })), process.stdout);
