import { setTimeout as sleep } from 'node:timers/promises';
import {
  accountSchema,
  passwordChangeSchema,
  refusePeople,
  signInSchema,
  signedInSchema,
} from '@workforce/domain';
import { z } from 'zod';
import { type Route, platformRoute, route, stagedRoute } from '../../http';
import { hashPassword, passwordMatches } from '../staff';
import { Guesses } from './guesses';
import { issueToken, readAccount, readPasswordHash, replacePassword, revokeToken } from './queries';
import { findAccount } from './signIn';

export function authRoutes(): Route[] {
  const guesses = new Guesses();
  return [
    platformRoute({
      call: 'POST /auth/login',
      summary: 'Sign in with a mobile number or an e-mail',
      access: 'public',
      body: signInSchema,
      returns: signedInSchema,
      async handle({ crossings, limits, body, now, request }) {
        const floor = sleep(limits.signInFloorMs);
        try {
          const account = await findAccount(crossings, guesses, request.ip, body);
          return await crossings
            .gateOf(account.orgId)
            .transaction(tx => issueToken(tx, account, now));
        } finally {
          await floor;
        }
      },
    }),
    route({
      call: 'POST /auth/logout',
      summary: 'Revoke this token',
      access: 'staff',
      returns: z.object({}),
      async handle({ tx, caller }) {
        await revokeToken(tx, caller.tokenHash);
        return {};
      },
    }),
    stagedRoute({
      call: 'POST /auth/password',
      summary: "Change one's own password",
      access: 'staff',
      body: passwordChangeSchema,
      returns: z.object({}),
      async handle({ gate, caller, body }) {
        const oldHash = await gate.transaction(tx => readPasswordHash(tx, caller.id));
        const right = await guesses.attempt(caller.id, () =>
          passwordMatches(caller.orgId, body.currentPassword, oldHash),
        );
        if (!right) {
          throw refusePeople.wrongPassword();
        }
        const newHash = await hashPassword(caller.orgId, body.newPassword);
        await gate.transaction(tx => replacePassword(tx, caller, oldHash, newHash));
        return {};
      },
    }),
    route({
      call: 'GET /me',
      summary: 'The caller and their organisation',
      access: 'staff',
      returns: accountSchema,
      handle: ({ tx, caller }) => readAccount(tx, caller.id),
    }),
  ];
}
