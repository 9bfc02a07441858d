import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { DHAKA, startServer } from '../support';

const server = await startServer();
afterAll(server.close);

test('a file replaces the coordinates that a file gave, and never those that staff set', async () => {
  const isp = await server.addIsp();
  const { manager, technician } = isp;
  const load = (rows: string) =>
    manager.ok.post('/customers/import', Buffer.from(`account,name,lat,lng\n${rows}`));
  const list = async () => (await manager.ok.get('/customers')).items;

  await load('1,Captured,,\n2,Edited,1,1\n3,Renamed,1,1');
  const [task] = (await technician.ok.get('/tasks')).items;
  await technician.ok.post(`/tasks/${task.id}/capture`, {
    clientId: randomUUID(),
    ...DHAKA,
    accuracyM: 8,
  });
  const [, edited, renamed] = await list();
  await manager.ok.patch(`/customers/${edited.id}`, { lat: 2, lng: 2 });
  await manager.ok.patch(`/customers/${renamed.id}`, { name: 'Renamed twice' });
  await isp.addCustomer({ accountNo: '4', name: 'Typed', lat: 4, lng: 4 });

  for (const place of [5, 6]) {
    const rows = ['Captured', 'Edited', 'Renamed', 'Typed'].map(
      (name, index) => `${index + 1},${name} ${place},${place},${place}`,
    );
    expect(await load(rows.join('\n'))).toMatchObject({
      updated: 4,
      locationsKept: 3,
      problems: [{ row: 2, message: expect.stringContaining('this row and 2 more are left out') }],
    });
    expect(await list()).toMatchObject([
      { name: `Captured ${place}`, ...DHAKA },
      { lat: 2, lng: 2 },
      { lat: place, lng: place },
      { lat: 4, lng: 4 },
    ]);
  }
});
