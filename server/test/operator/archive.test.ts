import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { startServer } from '../support';
import { addFilledIsp, archivedRows, exportOf, restoreTo } from './filled';

const [source, target] = [await startServer(), await startServer()];
afterAll(() => Promise.all([source.close(), target.close()]));
const isp = await addFilledIsp(source);
const neighbour = await source.addIsp();
await neighbour.addTicket();
const resident = await target.addIsp();

const orgId = isp.organisation.id;
const archive = await exportOf(source, orgId);
const lines = gunzipSync(archive).toString().trimEnd().split('\n');
const packed = (changed: string[]) => gzipSync(changed.join('\n'));
const edited = (from: string, to: string) => packed(lines.map(line => line.replace(from, to)));

test('an archive holds no neighbour and no token', () => {
  expect(lines.join()).not.toContain(neighbour.organisation.id);
  expect(lines.join()).not.toContain('"table":"tokens"');
});

test.each([
  ['empty', Buffer.alloc(0)],
  ['not an archive', Buffer.from('account,name\n1,A\n')],
  ['cut short', archive.subarray(0, archive.length / 2)],
  ['cut at its checksum', archive.subarray(0, -4)],
  ['flipped in one byte', Buffer.from(archive).fill(255 - archive[3000]!, 3000, 3001)],
  ['without its end', packed(lines.slice(0, -1))],
  ['without its last slice', packed(lines.toSpliced(-2, 1))],
  ['with a slice twice', packed(lines.toSpliced(3, 0, lines[2]!))],
  ['with an unknown table', edited('"table":"teams"', '"table":"pg_authid"')],
  ['with a wrong value', edited('"role":"owner"', '"role":"king"')],
  [
    "with another organisation's rows",
    packed(
      lines.map(line =>
        line.includes('Extra ') ? line.replaceAll(orgId, resident.organisation.id) : line,
      ),
    ),
  ],
])('an archive that is %s is refused and leaves nothing', async (_damage, bytes) => {
  const before = await archivedRows(target, resident.organisation.id);
  expect(await restoreTo(target, bytes)).toMatchObject({
    status: 422,
    body: { code: 'damaged_archive' },
  });
  expect(Object.values(await archivedRows(target, orgId)).flat()).toEqual([]);
  expect(await archivedRows(target, resident.organisation.id)).toEqual(before);
});

test("a newer release's archive is refused", async () => {
  const newer = edited('"migrations":[', '"migrations":["2099-01-01-future",');
  expect((await restoreTo(target, newer)).body.code).toBe('newer_archive');
});

test('every row of every table comes back, once', async () => {
  const rows = await archivedRows(source, orgId);
  expect(Object.keys(rows).filter(table => rows[table]!.length === 0)).toEqual([]);
  expect((await restoreTo(target, archive)).status).toBe(200);
  expect((await restoreTo(target, archive)).body.code).toBe('organisation_exists');
  expect(await archivedRows(target, orgId)).toEqual(rows);
});

test('an export taken during writes shows one moment, and the neighbour is served meanwhile', async () => {
  const customer = await isp.addCustomer({ balanceDueMinor: 0 });
  let exporting = true;
  let served = 0;
  const keepDoing = async (work: () => Promise<unknown>) => {
    while (exporting) {
      await work();
    }
  };
  const payment = { customerId: customer.id, amountMinor: 1, method: 'cash' };
  const traffic = [
    keepDoing(() => isp.technician.ok.post('/collections', { ...payment, clientId: isp.newId() })),
    keepDoing(() => neighbour.technician.ok.get('/tickets').then(() => (served += 1))),
  ];
  const bytes = await exportOf(source, orgId).finally(() => (exporting = false));
  await Promise.all(traffic);

  const slices = gunzipSync(bytes)
    .toString()
    .trimEnd()
    .split('\n')
    .map(line => JSON.parse(line));
  const rowsIn = (name: string) =>
    slices.filter(({ table }) => table === name).flatMap(({ rows }) => rows);
  const paid = rowsIn('collections').filter(row => row.customer_id === customer.id).length;
  expect(rowsIn('customers').find(row => row.id === customer.id).balance_due_minor + paid).toBe(0);
  expect(served).toBeGreaterThan(2);
});
