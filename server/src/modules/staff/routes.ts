import {
  idParamsSchema,
  newUserSchema,
  pageQuerySchema,
  pageSchema,
  userChangesSchema,
  userSchema,
} from '@workforce/domain';
import { type Route, route, stagedRoute } from '../../http';
import { endDutyOfDisabledUser } from '../duty';
import { addUser, changeUser } from './accounts';
import { hashPassword } from './passwords';
import { listUsers, requireUser } from './queries';

export const staffRoutes: Route[] = [
  route({
    call: 'GET /users',
    summary: 'List staff by name',
    access: 'manager',
    query: pageQuerySchema,
    returns: pageSchema(userSchema),
    handle: ({ tx, query }) => listUsers(tx, query),
  }),
  route({
    call: 'GET /users/:id',
    summary: 'Read one member of staff',
    access: 'manager',
    params: idParamsSchema,
    returns: userSchema,
    handle: ({ tx, params }) => requireUser(tx, params.id),
  }),
  stagedRoute({
    call: 'POST /users',
    summary: 'Add a member of staff',
    access: 'owner',
    body: newUserSchema,
    returns: userSchema,
    async handle({ gate, caller, body }) {
      const passwordHash = await hashPassword(caller.orgId, body.password);
      return gate.transaction(tx => addUser(tx, body, passwordHash));
    },
  }),
  stagedRoute({
    call: 'PATCH /users/:id',
    summary: 'Edit, disable or reset the password of a member of staff',
    access: 'owner',
    params: idParamsSchema,
    body: userChangesSchema,
    returns: userSchema,
    async handle({ gate, caller, params, body, now }) {
      const passwordHash = body.password && (await hashPassword(caller.orgId, body.password));
      return gate.transaction(async tx => {
        const user = await changeUser(tx, params.id, body, passwordHash);
        if (body.active === false) {
          await endDutyOfDisabledUser(tx, user.id, caller, now);
        }
        return user;
      });
    },
  }),
];
