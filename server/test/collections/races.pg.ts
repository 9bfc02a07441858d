import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { DHAKA, openTestEngine, startServer } from '../support';

const server = await startServer({ engine: await openTestEngine('postgresql') });
afterAll(server.close);

const fifty = <Value>(make: (index: number) => Promise<Value>) =>
  Promise.all(Array.from({ length: 50 }, (_, index) => make(index)));

const payment = (customerId: string, amountMinor: number) => ({
  clientId: randomUUID(),
  customerId,
  amountMinor,
  method: 'cash',
});

test('50 simultaneous sends of one clientId give one receipt', async () => {
  const { technician, addCustomer } = await server.addIsp();
  const customer = await addCustomer({ balanceDueMinor: 200_000 });
  const sent = payment(customer.id, 150_000);

  const receipts = await fifty(() => technician.ok.post('/collections', sent));

  const { items } = await technician.ok.get('/collections');
  expect(items).toMatchObject([{ receiptNo: '000001' }]);
  expect(receipts).toEqual(Array(50).fill(items[0]));
  expect((await technician.ok.get(`/customers/${customer.id}`)).balanceDueMinor).toBe(50_000);
});

test('50 different ones give 50 consecutive numbers and the right balance', async () => {
  const { technician, manager, addCustomer } = await server.addIsp();
  const customer = await addCustomer({ balanceDueMinor: 200_000 });

  const receipts = await fifty(index =>
    (index % 2 ? technician : manager).ok.post('/collections', payment(customer.id, 100 + index)),
  );

  let due = 200_000;
  receipts.sort((a, b) => a.receiptNo - b.receiptNo);
  for (const [index, receipt] of receipts.entries()) {
    due -= receipt.amountMinor;
    expect([Number(receipt.receiptNo), receipt.remainingDueMinor]).toEqual([index + 1, due]);
  }
  expect(due).toBe(200_000 - 6225);
  expect((await technician.ok.get(`/customers/${customer.id}`)).balanceDueMinor).toBe(due);
});

test('of 50 captures among payments and edits of one customer, one wins and none fails', async () => {
  const { technician, manager, owner, addCustomer } = await server.addIsp();
  const customer = await addCustomer({ lat: null, lng: null });
  const [task] = (await technician.ok.get('/tasks')).items;

  const replies = await fifty(async index => {
    const place = { clientId: randomUUID(), ...DHAKA, lat: index, accuracyM: 10 };
    const [reply] = await Promise.all([
      technician.post(`/tasks/${task.id}/capture`, place),
      manager.ok.post('/collections', payment(customer.id, 100)),
      owner.ok.patch(`/customers/${customer.id}`, { name: `Name ${index}` }),
    ]);
    return reply;
  });

  expect(replies.map(reply => reply.status).sort()).toEqual([200, ...Array(49).fill(409)]);
  expect(await owner.ok.get(`/customers/${customer.id}`)).toMatchObject({
    lat: replies.findIndex(reply => reply.status === 200),
    balanceDueMinor: 195_000,
  });
});
