import { randomUUID } from 'node:crypto';
import { newOrganisationSchema, organisationSchema, userSchema } from '@workforce/domain';
import { z } from 'zod';
import { type Route, platformRoute } from '../../http';
import { hashPassword } from '../staff';
import { createOrganisation } from './queries';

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
];
