import { afterAll, expect, test } from 'vitest';
import { startServer } from '../support';

const server = await startServer({
  limits: { accountRequestsPerMinute: 20, organisationRequestsPerMinute: 50 },
});
afterAll(server.close);

const statuses = async (person, count: number) =>
  (await Promise.all(Array.from({ length: count }, () => person.get('/me')))).map(
    ({ status }) => status,
  );

test("one account's flood spends neither a colleague's budget nor the organisation's", async () => {
  const { technician, manager } = await server.addIsp();
  expect((await statuses(technician, 100)).filter(status => status === 200)).toHaveLength(20);
  const refused = await technician.get('/tickets');
  expect(refused).toMatchObject({ status: 429, body: { code: 'too_many_requests' } });
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  expect(await statuses(manager, 20)).toEqual(Array(20).fill(200));
});

test("one organisation's flood does not spend another's budget", async () => {
  const [loud, quiet] = [await server.addIsp(), await server.addIsp()];
  await Promise.all([loud.owner, loud.manager, loud.technician].map(one => statuses(one, 17)));
  expect((await loud.technician.get('/me')).status).toBe(429);
  expect(await statuses(quiet.technician, 20)).toEqual(Array(20).fill(200));
});
