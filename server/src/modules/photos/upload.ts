import { MAX_PHOTO_BYTES, refusePhoto } from '@workforce/domain';
import type { FastifyRequest } from 'fastify';

const LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 };

/** Room for the form's own headers and fields around the largest photo. */
const MAX_FORM_BYTES = MAX_PHOTO_BYTES + 64 * 1024;

export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > MAX_FORM_BYTES) {
    throw refusePhoto.tooLarge();
  }
  const { RequestFileTooLargeError } = request.server.multipartErrors;
  const bytes = await request
    .file({ limits: LIMITS })
    .then(part => (part?.fieldname === 'file' ? part.toBuffer() : undefined))
    .catch((error: unknown) => {
      throw error instanceof RequestFileTooLargeError
        ? refusePhoto.tooLarge()
        : refusePhoto.missing();
    });
  if (!bytes) {
    throw refusePhoto.missing();
  }
  return bytes;
}
