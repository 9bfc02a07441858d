import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import type { Json } from '../support';
import { startServer } from '../support';
import { CASES } from './cases';
import { idSlotsOf, staffRoutesOf } from './routeTable';
import { type Request, UUIDS, addWorld, rowsOfOrganisation, send, shapeOf } from './world';

const server = await startServer();
afterAll(server.close);
server.clock.set('2027-01-04T02:00:00Z');

// The prober sends the victim's ids. Its twin does all the same with ids that nobody has.
const [victim, prober, twin] = [
  await addWorld(server),
  await addWorld(server),
  await addWorld(server),
];
const routes = staffRoutesOf(server);

/** Ids that the prober has sent itself. A clientId among them becomes the id of its own record. */
const sent = new Set<string>();

const standIns: Record<string, string> = {};
const unknownFor = (victimId: string) => (standIns[victimId] ??= randomUUID());

/** The ids in a request, by where they stand. */
function idsIn(value: Json, path: string[] = []): Record<string, string> {
  if (typeof value === 'string') {
    return value.match(UUIDS) ? { [path.join('.')]: value } : {};
  }
  const fields = value && !Buffer.isBuffer(value) ? Object.entries(value) : [];
  return Object.assign({}, ...fields.map(([key, field]) => idsIn(field, [...path, key])));
}

function withIds(request: Request, slots: string[], idFor: (slot: string) => string) {
  for (const slot of slots) {
    const keys = slot.split('.');
    keys.slice(0, -1).reduce((parent: Json, key) => parent[key], request)[keys.at(-1)!] =
      idFor(slot);
  }
  return request;
}

function namingOrganisation(request: Request, orgId: string): Request {
  const { body, query } = request;
  return {
    ...request,
    query: { ...query, orgId },
    body: body?.constructor === Object ? { ...body, orgId, org_id: orgId } : body,
    headers: { orgId, 'x-org-id': orgId },
  };
}

async function probe(call: string) {
  const fresh = (world: typeof victim) => CASES[call]!(world, world.owner);
  server.clock.advance(1000);
  const original = await fresh(victim);
  const own = await send(victim.owner, call, original);
  expect(own.status, JSON.stringify(own.body)).toBe(200);
  const before = await rowsOfOrganisation(server, victim.organisation.id);
  const secrets = new Set(JSON.stringify(before).match(UUIDS));

  async function expectSame(label: string, theirs: Request, unknown: Request) {
    const got = await send(prober.owner, call, theirs);
    const expected = await send(twin.owner, call, unknown);
    expect(got.status, label).toBeLessThan(500);
    expect(shapeOf([got.status, got.body]), label).toEqual(
      shapeOf([expected.status, expected.body]),
    );
    Object.values(idsIn(theirs)).forEach(id => sent.add(id));
    const seen = got.bytes.toString().match(UUIDS) ?? [];
    expect(
      seen.filter(id => secrets.has(id) && !sent.has(id)),
      label,
    ).toEqual([]);
  }

  const ids = idsIn(original);
  const slots = Object.keys(ids).filter(slot => !slot.startsWith('client.'));
  for (const chosen of [...slots.map(slot => [slot]), slots]) {
    server.clock.advance(1000);
    await expectSame(
      chosen.join(' and '),
      withIds(await fresh(prober), chosen, slot => ids[slot]!),
      withIds(await fresh(twin), chosen, slot => unknownFor(ids[slot]!)),
    );
  }
  server.clock.advance(1000);
  const named = namingOrganisation(await fresh(prober), victim.organisation.id);
  await expectSame('orgId', named, await fresh(twin));

  expect(await rowsOfOrganisation(server, victim.organisation.id)).toEqual(before);
  return slots;
}

test("every staff route in the server's table has a case", () => {
  expect(routes.map(route => route.call).sort()).toEqual(Object.keys(CASES).sort());
});

test.each(routes.map(route => [route.call, route] as const))(
  "%s answers a neighbour's ids as it answers unknown ones",
  async (call, route) => {
    expect(await probe(call)).toEqual(expect.arrayContaining(idSlotsOf(route)));
  },
);

test("a neighbour's cursor pages through one's own rows alone", async () => {
  const secrets = new Set(
    JSON.stringify(await rowsOfOrganisation(server, victim.organisation.id)).match(UUIDS),
  );
  for (const list of [
    '/users?',
    '/teams?',
    '/customers?',
    '/customers?search=customer',
    '/tickets?scope=team',
    '/visits?scope=team&when=all',
    '/tasks?',
    '/collections?',
    '/duty/sessions?',
    '/notifications?',
  ]) {
    const { nextCursor } = await victim.owner.ok.get(`${list}&limit=1`);
    expect(nextCursor, list).toBeTruthy();
    const { items } = await prober.owner.ok.get(`${list}&cursor=${nextCursor}`);
    const seen = JSON.stringify(items).match(UUIDS) ?? [];
    expect(
      seen.filter(id => secrets.has(id) && !sent.has(id)),
      list,
    ).toEqual([]);
  }
});

test('this proof fails when a policy is opened', async () => {
  await server.keeper.borrow('test', connection =>
    connection.script('alter policy tenant on customers using (true)'),
  );
  await expect(probe('GET /customers/:id')).rejects.toThrow('params.id');
});
