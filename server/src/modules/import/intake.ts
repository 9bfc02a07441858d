import type { Readable } from 'node:stream';
import { MAX_IMPORT_BYTES, refuse, refuseImport } from '@workforce/domain';

/** Each import holds its file in memory, so only a few are worked on at once. */
const MAX_RUNNING = 4;
const RETRY_AFTER_S = 30;

/** Lets each organisation run one import at a time in this process. */
export class Intake {
  private readonly running = new Set<string>();

  async admit<Result>(orgId: string, work: () => Promise<Result>): Promise<Result> {
    if (this.running.has(orgId)) {
      throw refuseImport.running();
    }
    if (this.running.size >= MAX_RUNNING) {
      throw refuse.tooFast(RETRY_AFTER_S);
    }
    this.running.add(orgId);
    try {
      return await work();
    } finally {
      this.running.delete(orgId);
    }
  }
}

/** Refuses a file that is too large by its declared length, or else as soon as it grows past the limit. */
export async function readUpload(body: Readable, declaredBytes: number): Promise<Buffer> {
  if (declaredBytes > MAX_IMPORT_BYTES) {
    throw refuseImport.tooManyBytes();
  }
  const chunks: Buffer[] = [];
  let size = 0;
  try {
    // Destroying the stream would close the connection before the refusal is sent.
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      size += chunk.length;
      if (size > MAX_IMPORT_BYTES) {
        break;
      }
      chunks.push(chunk);
    }
  } catch {
    throw refuse.malformed('The upload was cut off');
  }
  if (size > MAX_IMPORT_BYTES) {
    body.resume();
    throw refuseImport.tooManyBytes();
  }
  return Buffer.concat(chunks);
}
