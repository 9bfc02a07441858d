import { randomUUID } from 'node:crypto';
import { idSchema, photoQuerySchema, photoReplySchema } from '@workforce/domain';
import { z } from 'zod';
import { type Route, route, stagedRoute } from '../../http';
import { toStoredPhoto } from './image';
import { readPhoto, storePhoto } from './queries';
import { readUpload } from './upload';

export const photoRoutes: Route[] = [
  stagedRoute({
    call: 'POST /photos',
    summary: 'Upload a JPEG, PNG or WebP photo for a ticket note, as the form field "file"',
    access: 'staff',
    upload: 'multipart',
    query: photoQuerySchema,
    returns: photoReplySchema,
    async handle({ gate, caller, query, request, now }) {
      const jpeg = await toStoredPhoto(caller.orgId, await readUpload(request));
      const key = query.clientId ?? randomUUID();
      await gate.transaction(tx => storePhoto(tx, { key, uploadedBy: caller.id, jpeg }, now));
      return { key };
    },
  }),
  route({
    call: 'GET /photos/:key',
    summary: 'Download a photo as JPEG',
    access: 'staff',
    params: z.object({ key: idSchema }),
    async handle({ tx, caller, params, reply }) {
      const jpeg = await readPhoto(tx, params.key, caller);
      reply.type('image/jpeg');
      return jpeg;
    },
  }),
];
