import { once } from 'node:events';
import { MAX_PHOTO_BYTES, refusePhoto } from '@workforce/domain';
import type { FastifyRequest } from 'fastify';

const LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 };

/** Room for the form's own headers and fields around the largest photo. */
const MAX_FORM_BYTES = MAX_PHOTO_BYTES + 64 * 1024;

function missing(): never {
  throw refusePhoto.missing();
}

export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > MAX_FORM_BYTES) {
    throw refusePhoto.tooLarge();
  }
  const part = await request.file({ limits: LIMITS, throwFileSizeLimit: false }).catch(missing);
  if (part?.fieldname !== 'file') {
    missing();
  }
  // An upload that names no length is refused as it passes the limit, not when it ends.
  const cut = once(part.file, 'limit').then(() => Buffer.alloc(0));
  const bytes = await Promise.race([part.toBuffer(), cut]).catch(missing);
  // Asked at the end: the library's own check misses a cut that falls between two chunks.
  if (part.file.truncated) {
    throw refusePhoto.tooLarge();
  }
  return bytes;
}
