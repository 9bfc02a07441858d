import {
  idParamsSchema,
  pageQuerySchema,
  pageSchema,
  teamInputSchema,
  teamSchema,
} from '@workforce/domain';
import { type Route, route } from '../../http';
import { addTeam, listTeams, renameTeam } from './queries';

export const teamRoutes: Route[] = [
  route({
    call: 'GET /teams',
    summary: 'List teams by name',
    access: 'staff',
    query: pageQuerySchema,
    returns: pageSchema(teamSchema),
    handle: ({ tx, query }) => listTeams(tx, query),
  }),
  route({
    call: 'POST /teams',
    summary: 'Add a team',
    access: 'owner',
    body: teamInputSchema,
    returns: teamSchema,
    handle: ({ tx, body }) => addTeam(tx, body.name),
  }),
  route({
    call: 'PATCH /teams/:id',
    summary: 'Rename a team',
    access: 'owner',
    params: idParamsSchema,
    body: teamInputSchema,
    returns: teamSchema,
    handle: ({ tx, params, body }) => renameTeam(tx, params.id, body.name),
  }),
];
