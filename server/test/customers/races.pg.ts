import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startServer } from '../support';
import { csv, customerRows } from './files';

const server = await startServer();
afterAll(server.close);

test('a copy kept by the feed misses nothing while payments, edits and an import race', async () => {
  const isp = await server.addIsp();
  const rows = customerRows(600);
  await isp.manager.ok.post('/customers/import', csv(rows.slice(0, 41)));
  const ids: string[] = (await isp.manager.ok.get('/customers')).items.map(
    ({ id }: { id: string }) => id,
  );

  const copy = new Map<string, unknown>();
  let since = '';
  async function refresh() {
    const page = await isp.technician.ok.get(`/customers/changes?since=${since}`);
    page.items.forEach((packed: [string]) => copy.set(packed[0], packed));
    since = page.since;
  }
  let writing = true;
  const following = (async () => {
    while (writing) {
      await refresh();
    }
  })();
  const write = (id: string, place: number) =>
    place % 2 === 0
      ? isp.manager.ok.patch(`/customers/${id}`, { name: `Edited ${place}` })
      : isp.technician.ok.post('/collections', {
          clientId: randomUUID(),
          customerId: id,
          amountMinor: 100,
          method: 'cash',
        });
  await Promise.all([
    isp.manager.ok.post('/customers/import', csv(rows)),
    ...[0, 1, 2, 3].map(async lane => {
      for (const [place, id] of ids.entries()) {
        await write(id, place + lane);
      }
    }),
  ]).finally(() => (writing = false));
  await following;
  await refresh();

  const { items } = await isp.technician.ok.get('/customers/changes');
  expect(items).toHaveLength(600);
  expect(copy).toEqual(new Map(items.map((packed: [string]) => [packed[0], packed])));
});
