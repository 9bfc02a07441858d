import fs from 'node:fs';
import { randomUUID } from 'node:crypto';
import { ROLES } from '@workforce/domain';
import { afterAll, expect, test } from 'vitest';
import { startServer } from '../support';
import { CASES } from './cases';
import { staffRoutesOf } from './routeTable';
import { addWorld, send } from './world';

/** The manual's table of calls is the one statement of who may call what. */
const manual = fs.readFileSync(new URL('../../../docs/api.md', import.meta.url), 'utf8');
const WHO = Object.fromEntries(
  [...manual.matchAll(/^\| `([A-Z]+ \/\S*)`[^|]*\| (\w+) +\|/gm)].map(([, call, who]) => [
    call,
    who,
  ]),
);
const ALLOWED = { Staff: ROLES, Manager: ['owner', 'manager'], Owner: ['owner'] };

const server = await startServer();
afterAll(server.close);
const world = await addWorld(server);
const people = [world.owner, world.manager, world.technician];
for (const role of ['support', 'contractor', 'field'] as const) {
  people.push(await world.addStaff(role));
}
const anyId = { params: { id: world.organisation.id, key: randomUUID() } };

test("the manual lists exactly the server's routes, and the server has no others", () => {
  const served = Object.entries(server.app.swagger().paths!).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      method => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  expect(server.routes.map(route => route.call).sort()).toEqual(Object.keys(WHO).sort());
  expect(served.sort()).toEqual(Object.keys(WHO).sort());
  expect(people.map(person => person.role).sort()).toEqual([...ROLES].sort());
});

test.each(staffRoutesOf(server).map(route => route.call))(
  '%s admits the roles listed',
  async call => {
    for (const person of people) {
      const { status, body } = await send(person, call, await CASES[call]!(world, person));
      const expected = ALLOWED[WHO[call]].includes(person.role) ? 200 : 403;
      expect(status, `${person.role}: ${JSON.stringify(body)}`).toBe(expected);
    }
    expect((await send(server.anonymous, call, anyId)).status).toBe(401);
    expect((await send(server.operator, call, anyId)).status).toBe(401);
  },
);

test.each(Object.keys(WHO).filter(call => WHO[call] === 'Operator'))(
  '%s admits no member of staff',
  async call => {
    for (const client of [...people, server.anonymous]) {
      expect((await send(client, call, anyId)).status).toBe(401);
    }
  },
);

test('only sign-in and the health check need no token', () => {
  const open = ['GET /health', 'POST /auth/login'];
  expect(
    Object.keys(WHO)
      .filter(call => WHO[call] === 'Anyone')
      .sort(),
  ).toEqual(open);
  expect(server.routes.filter(route => route.access === 'public').map(route => route.call)).toEqual(
    open,
  );
});
