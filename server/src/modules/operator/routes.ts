import { randomUUID } from 'node:crypto';
import {
  idParamsSchema,
  idSchema,
  instantSchema,
  newOrganisationSchema,
  organisationSchema,
  pageSchema,
  passwordSchema,
  requiredText,
  userSchema,
} from '@workforce/domain';
import { z } from 'zod';
import { type Route, platformRoute } from '../../http';
import { hashPassword } from '../staff';
import { exportOrganisation } from './archive/export';
import { restoreOrganisation } from './archive/restore';
import { createOrganisation, resetOwner, setSuspended } from './queries';

const entrySchema = z.object({
  id: idSchema,
  name: z.string(),
  country: z.string(),
  suspended: z.boolean(),
  createdAt: instantSchema,
});

function suspensionRoute(verb: 'suspend' | 'resume', summary: string): Route {
  return platformRoute({
    call: `POST /operator/organisations/:id/${verb}`,
    summary,
    access: 'operator',
    params: idParamsSchema,
    returns: entrySchema,
    handle: ({ crossings, params }) =>
      crossings.gateOf(params.id).transaction(tx => setSuspended(tx, verb === 'suspend')),
  });
}

export const operatorRoutes: Route[] = [
  platformRoute({
    call: 'POST /operator/organisations',
    summary: 'Create an organisation and its first owner',
    access: 'operator',
    body: newOrganisationSchema,
    returns: z.object({ organisation: organisationSchema, owner: userSchema }),
    async handle({ crossings, body, now }) {
      const passwordHash = await hashPassword('operator', body.owner.password);
      return crossings
        .gateOf(randomUUID())
        .transaction(tx => createOrganisation(tx, body, passwordHash, now));
    },
  }),
  platformRoute({
    call: 'GET /operator/organisations',
    summary: 'List every organisation, in one page',
    access: 'operator',
    returns: pageSchema(entrySchema),
    handle: async ({ crossings }) => ({ items: await crossings.organisations(), nextCursor: null }),
  }),
  suspensionRoute('suspend', 'Sign everyone out and refuse sign-in'),
  suspensionRoute('resume', 'Allow sign-in again'),
  platformRoute({
    call: 'POST /operator/organisations/:id/reset-owner',
    summary: "Set an owner's password",
    access: 'operator',
    params: idParamsSchema,
    body: z.object({ identifier: requiredText(300).optional(), password: passwordSchema }),
    returns: userSchema,
    async handle({ crossings, params, body }) {
      const passwordHash = await hashPassword('operator', body.password);
      return crossings
        .gateOf(params.id)
        .transaction(tx => resetOwner(tx, body.identifier, passwordHash));
    },
  }),
  platformRoute({
    call: 'GET /operator/organisations/:id/export',
    summary: "Download an organisation's archive",
    access: 'operator',
    params: idParamsSchema,
    async handle({ crossings, params, reply }) {
      const archive = await exportOrganisation(crossings, params.id);
      return reply.type('application/gzip').send(archive);
    },
  }),
  platformRoute({
    call: 'POST /operator/organisations/restore',
    summary: 'Restore an organisation from its archive',
    access: 'operator',
    upload: 'bytes',
    returns: organisationSchema,
    handle: ({ crossings, request }) => restoreOrganisation(crossings, request.raw),
  }),
];
