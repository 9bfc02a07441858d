import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { Readable, Writable } from 'node:stream';

/**
 * Fills a private temporary file and reads it back, so that a slow client never keeps a
 * transaction open. The file has no name, so it goes with the stream or with a killed process.
 */
export async function spool(fill: (file: Writable) => Promise<void>): Promise<Readable> {
  const name = path.join(os.tmpdir(), `isp-workforce-${randomUUID()}`);
  const writer = fs.createWriteStream(name, { fd: fs.openSync(name, 'wx', 0o600) });
  const reader = fs.createReadStream(name, { fd: fs.openSync(name, 'r') });
  fs.unlinkSync(name);
  try {
    await fill(writer);
    return reader;
  } catch (error) {
    writer.destroy();
    reader.destroy();
    throw error;
  }
}
