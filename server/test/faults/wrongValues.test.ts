import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { CASES, type Case } from '../separation/cases';
import { type Request, addWorld } from '../separation/world';
import { type Client, type Json, PASSWORD, startServer } from '../support';
import { BROKEN_BODIES, mutate, mutationsOf, toJson } from './support/wrongValues';

const seed = Number(process.env.WRONG_SEED ?? 9);
/** For each route. WRONG_VALUES=10000 sends them all. */
const MOST = Number(process.env.WRONG_VALUES ?? 60);

const server = await startServer();
afterAll(server.close);

const ofNewIsp =
  (body?: Json): Case =>
  async w => ({ params: { id: w.organisation.id }, body });

const PLATFORM_CASES: Record<string, Case> = {
  'POST /auth/login': async w => ({ body: { identifier: w.owner.email, password: PASSWORD } }),
  'POST /operator/organisations': async () => ({
    body: {
      ...{ name: 'New ISP', currency: 'BDT', timeZone: 'Asia/Dhaka', country: 'BD' },
      owner: { name: 'Owner', email: `${randomUUID()}@example.com`, password: PASSWORD },
    },
  }),
  'POST /operator/organisations/:id/reset-owner': ofNewIsp({ password: PASSWORD }),
};

/** Half a character goes as the bytes that a careless client would send. */
const escape = (value: Json) =>
  (typeof value === 'string' ? value : String(JSON.stringify(value)))
    .split(/\p{Surrogate}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');

function send(client: Client, call: string, { params, query = {}, body, headers }: Request) {
  const [method, pattern] = call.split(' ') as [string, string];
  const path = pattern.replace(/:(\w+)/g, (_, name) => escape(params![name]));
  const pairs = Object.entries(query).flatMap(([key, value]) =>
    value === undefined ? [] : `${key}=${escape(value)}`,
  );
  const url = `${path}?${pairs.join('&')}`;
  return body === undefined || body instanceof Buffer || body instanceof FormData
    ? client.send(method, url, body, headers)
    : client.send(method, url, Buffer.from(toJson(body)), { 'content-type': 'application/json' });
}

test.each(server.routes)('$call answers wrong values without a 500', async route => {
  const w = await addWorld(server);
  const isStaff = route.access !== 'operator' && route.access !== 'public';
  const valid = () => (CASES[route.call] ?? PLATFORM_CASES[route.call] ?? ofNewIsp())(w, w.owner);
  const faults: string[] = [];
  let request = await valid();

  async function attempt(label: string, wrong: Request) {
    const client = wrong.client ?? (isStaff ? w.owner : server.operator);
    const { status, body } = await send(client, route.call, wrong);
    const isRefusal = status < 500 && typeof body.code === 'string' && body.message?.length > 0;
    if (status !== 200 && !isRefusal) {
      faults.push(`${label.slice(0, 120)}: ${status} ${JSON.stringify(body)}`);
    }
    // A call that went through has used up its record and its clientId.
    if (status === 200 && !route.call.startsWith('GET')) {
      request = await valid();
    }
    return status;
  }

  // The request that gets mutated is a good one, so only the mutation keeps it from the handler.
  if (!route.call.endsWith('/restore')) {
    expect(await attempt('valid', request)).toBe(200);
  }

  const all = mutationsOf(route);
  const count = Math.min(MOST, all.length);
  const chosen = fc.shuffledSubarray(all, { minLength: count, maxLength: count });
  for (const { path, value } of fc.sample(chosen, { seed, numRuns: 1 })[0]!) {
    await attempt(`${path.join('.')} = ${JSON.stringify(value)}`, mutate(request, path, value));
  }
  for (const [type, text] of route.call.startsWith('GET') ? [] : BROKEN_BODIES) {
    const headers = { 'content-type': type };
    await attempt(`${type} ${text}`, { ...request, headers, body: Buffer.from(text) });
  }
  await attempt('unknown field', { ...request, query: { ...request.query, unknown: '\0\ud800' } });
  expect(faults).toEqual([]);
});
