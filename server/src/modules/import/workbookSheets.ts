import { type ExecFileException, execFile } from 'node:child_process';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { type SheetRow, isEmptyRow, refuseImport } from '@workforce/domain';
import type { Sheet } from './sheet';

const READER = fileURLToPath(new URL('./workbookReader.js', import.meta.url));

const MB = 1024 * 1024;
const MAX_UNPACKED_BYTES = 200 * MB;
const MAX_VALUE_BYTES = 80 * MB;
const MAX_HEAP_MB = 512;
const MAX_READ_MS = 60_000;
const TOO_LARGE_EXIT_CODE = 20;
const ROWS_PER_TURN = 500;

/** An xlsx file is a zip archive. */
export const isWorkbook = (bytes: Buffer): boolean =>
  bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

const outgrewLimits = ({ code, signal }: ExecFileException): boolean =>
  Boolean(signal) || code === TOO_LARGE_EXIT_CODE || code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER';

/**
 * The library holds a whole workbook in memory and never pauses, and one cell far from the rest
 * makes it fill in every cell between. In a process of its own, none of that touches the server.
 */
function runReader(bytes: Buffer): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const { stdin } = execFile(
      process.execPath,
      [
        `--max-old-space-size=${MAX_HEAP_MB}`,
        READER,
        `${MAX_UNPACKED_BYTES}`,
        `${TOO_LARGE_EXIT_CODE}`,
      ],
      { encoding: 'buffer', env: {}, maxBuffer: MAX_VALUE_BYTES, timeout: MAX_READ_MS },
      (error, lines) => {
        if (error) {
          reject(
            outgrewLimits(error) ? refuseImport.workbookTooLarge() : refuseImport.badWorkbook(),
          );
        } else {
          resolve(lines);
        }
      },
    );
    // A reader that ends early breaks the pipe; its exit says why.
    stdin?.on('error', () => undefined).end(bytes);
  });
}

async function* rowsOf(lines: Buffer): AsyncGenerator<SheetRow> {
  for (let start = 0, count = 1; start < lines.length; count++) {
    const end = lines.indexOf('\n', start);
    const row: SheetRow = JSON.parse(lines.toString('utf8', start, end));
    start = end + 1;
    if (!isEmptyRow(row.cells)) {
      yield row;
    }
    if (count % ROWS_PER_TURN === 0) {
      await nextTurn();
    }
  }
}

export async function workbookSheets(bytes: Buffer): Promise<Sheet[]> {
  const lines = await runReader(bytes);
  const sheets: Sheet[] = [];
  for (let start = 0; start < lines.length;) {
    const nameEnd = lines.indexOf('\n', start);
    const end = lines.indexOf('\n"', nameEnd) + 1 || lines.length;
    const body = lines.subarray(nameEnd + 1, end);
    if (body.length > 0) {
      const name: string = JSON.parse(lines.toString('utf8', start, nameEnd));
      sheets.push({ name, legacyEncoding: null, rows: () => rowsOf(body) });
    }
    start = end;
  }
  return sheets;
}
