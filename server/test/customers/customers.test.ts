import { randomUUID } from 'node:crypto';
import { unpackCustomer } from '@workforce/domain';
import { afterAll, expect, test } from 'vitest';
import { DHAKA, startServer } from '../support';

const server = await startServer();
afterAll(server.close);

const isp = await server.addIsp();

test('everyone reads customers, and only managers write them', async () => {
  const customer = await isp.addCustomer();
  const path = `/customers/${customer.id}`;
  expect(await isp.technician.ok.get(path)).toEqual(customer);
  expect((await isp.technician.patch(path, { name: 'X' })).status).toBe(403);
  expect((await isp.technician.post('/customers', { name: 'X', accountNo: 'X' })).status).toBe(403);
  expect((await isp.manager.patch(`/customers/${randomUUID()}`, { name: 'X' })).status).toBe(404);
});

test.each([
  { name: ' ' },
  { lat: 91, lng: 0 },
  { lat: 23 },
  { lat: null, lng: 90 },
  { balanceDueMinor: 1.5 },
  { name: 'a\0' },
])('%j is malformed', async fields => {
  const reply = await isp.manager.post('/customers', { name: 'Ana', accountNo: 'M1', ...fields });
  expect(reply.status).toBe(400);
});

test('half of a surrogate pair is stored as a replacement character or refused, never a 500', async () => {
  const { status } = await isp.manager.post('/customers', { name: 'Ana \ud83d', accountNo: 'S1' });
  expect([200, 400]).toContain(status);
});

test('an account number belongs to one customer, in whichever digits', async () => {
  await isp.addCustomer({ accountNo: '120' });
  const other = await isp.addCustomer();
  const taken = { status: 409, body: { code: 'account_taken', field: 'accountNo' } };
  expect(await isp.manager.post('/customers', { name: 'Bo', accountNo: '১২০' })).toMatchObject(
    taken,
  );
  expect(await isp.manager.patch(`/customers/${other.id}`, { accountNo: '120' })).toMatchObject(
    taken,
  );
});

test('an edit keeps what it does not give, and cannot undo a payment that it has not seen', async () => {
  const { id } = await isp.addCustomer({ balanceDueMinor: 2000 });
  await isp.technician.ok.post('/collections', {
    clientId: randomUUID(),
    customerId: id,
    amountMinor: 500,
    method: 'cash',
  });
  expect(await isp.manager.ok.patch(`/customers/${id}`, { name: 'New' })).toMatchObject({
    ...DHAKA,
    balanceDueMinor: 1500,
  });
  expect(
    await isp.manager.patch(`/customers/${id}`, {
      balanceDueMinor: 2100,
      expectedBalanceMinor: 2000,
    }),
  ).toMatchObject({
    status: 409,
    body: { code: 'balance_changed', balanceDueMinor: 1500 },
  });
});

test('the list pages through namesakes in order', async () => {
  const own = await server.addIsp();
  for (const name of ['Bo', 'Ana', 'Bo', 'Bo']) {
    await own.addCustomer({ name });
  }
  const first = await own.manager.ok.get('/customers?limit=2');
  const second = await own.manager.ok.get(`/customers?limit=2&cursor=${first.nextCursor}`);
  const items = [...first.items, ...second.items];
  expect(items.map(customer => customer.name)).toEqual(['Ana', 'Bo', 'Bo', 'Bo']);
  expect(new Set(items.map(customer => customer.id)).size).toBe(4);
  expect(second.nextCursor).toBeNull();
});

test('the feed carries an import, a payment, a capture and a deactivation, each once', async () => {
  const own = await server.addIsp();
  let since = '';
  async function news() {
    const customers = [];
    for (let more = true; more;) {
      const page = await own.technician.ok.get(`/customers/changes?limit=2&since=${since}`);
      customers.push(
        ...page.items.map((packed: never) => unpackCustomer(packed, own.organisation.id)),
      );
      ({ since, more } = page);
    }
    return customers;
  }

  await own.manager.ok.post('/customers/import', Buffer.from('account,name\n1,Ana\n2,Bo\n3,Cy'));
  const [{ id }, ...others] = await news();
  expect(others).toHaveLength(2);
  expect(await news()).toEqual([]);

  await own.technician.ok.post('/collections', {
    clientId: randomUUID(),
    customerId: id,
    amountMinor: 500,
    method: 'cash',
  });
  expect(await news()).toMatchObject([{ id, balanceDueMinor: -500 }]);

  const [task] = (await own.technician.ok.get('/tasks')).items;
  await own.technician.ok.post(`/tasks/${task.id}/capture`, {
    clientId: randomUUID(),
    ...DHAKA,
    accuracyM: 10,
  });
  expect(await news()).toMatchObject([{ id: task.customerId, ...DHAKA }]);

  await own.manager.ok.patch(`/customers/${id}`, { active: false });
  expect(await news()).toMatchObject([{ id, active: false }]);
});

test('a phone that is ahead of a restored server is told to begin again', async () => {
  const { since } = await isp.technician.ok.get('/customers/changes');
  const restored = await server.addIsp();
  await restored.addCustomer();
  expect(await restored.technician.ok.get(`/customers/changes?since=${since}`)).toMatchObject({
    restarted: true,
    items: [expect.anything()],
  });
});
