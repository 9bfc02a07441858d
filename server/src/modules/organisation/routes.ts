import { organisationChangesSchema, organisationSchema } from '@workforce/domain';
import { type Route, route } from '../../http';
import { changeOrganisation, readOrganisation } from './queries';

export const organisationRoutes: Route[] = [
  route({
    call: 'PATCH /organisation',
    summary: "Change the organisation's settings",
    access: 'owner',
    body: organisationChangesSchema,
    returns: organisationSchema,
    async handle({ tx, body }) {
      await changeOrganisation(tx, body);
      return readOrganisation(tx);
    },
  }),
];
