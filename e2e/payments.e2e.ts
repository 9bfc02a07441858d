import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@workforce/domain';
import { expect, test } from 'vitest';
import { type Device, setUpProduct } from './support';

const product = setUpProduct();

async function fillPayment(phone: Device, search: string, name: string, amount: string) {
  await phone.tap(/^Customer/);
  await phone.page.getByRole('searchbox', { name: 'Search customers' }).fill(search);
  await phone.tap(new RegExp(name));
  await phone.field('Amount (BDT)').fill(amount);
  await phone.tap('Continue');
}

/** At Collections, with the customers on the phone and no network. */
async function offlineAtCollections(phone: Device, customerName: string) {
  await phone.goto('collections');
  await phone.see('No collections yet');
  await phone.tap('Collect payment');
  await phone.tap(/^Customer/);
  await phone.see(customerName);
  await phone.tap('Close');
  await phone.setOffline(true);
}

test('acceptance check 8: an offline collection of 1500.00 is PENDING, then gets its number, once', async () => {
  const { technician, addCustomer } = await product.server.addIsp();
  const customer = await addCustomer({ name: 'Rahim Uddin', accountNo: 'PN-1042' });
  await addCustomer({ name: 'Karim Mia' });
  const phone = await product.signedIn(technician);
  await offlineAtCollections(phone, 'Rahim Uddin');

  await fillPayment(phone, '1042', 'Rahim Uddin', '1500.00');
  await phone.see('BDT 1,500.00');
  await phone.tap('Confirm');
  await phone.see('Receipt PENDING');
  await phone.see('BDT 500.00');
  expect(await phone.accessibilityProblems()).toEqual([]);
  expect((await technician.ok.get('/collections')).items).toEqual([]);

  // The first reply is lost on its way back, so the phone sends the payment again.
  let lostStatus: number | undefined;
  await phone.page.route(
    '**/collections',
    async route => {
      lostStatus = (await route.fetch()).status();
      await route.abort();
    },
    { times: 1 },
  );
  await phone.setOffline(false);
  await phone.see('Receipt 000001');
  await phone.seeNo('Receipt PENDING');
  expect(lostStatus).toBe(200);

  await phone.tap('Back');
  await phone.see('1 receipt · 1,500.00 cash');
  expect(await phone.text('Rahim Uddin').count()).toBe(1);
  expect(await phone.accessibilityProblems()).toEqual([]);
  expect((await technician.ok.get('/collections')).items).toMatchObject([{ amountMinor: 150_000 }]);
  expect((await technician.ok.get(`/customers/${customer.id}`)).balanceDueMinor).toBe(50_000);

  await phone.tap('Collect payment');
  await fillPayment(phone, 'rah', 'Rahim Uddin', '600');
  await phone.see('BDT 100.00 more than is due. It is kept as credit.');
});

test('a rejected collection stays in red with the reason, and can be sent again', async () => {
  const { technician, manager, addCustomer } = await product.server.addIsp();
  const customer = await addCustomer({ name: 'Rahim Uddin' });
  const phone = await product.signedIn(technician);
  await offlineAtCollections(phone, 'Rahim Uddin');
  await fillPayment(phone, 'rahim', 'Rahim Uddin', '1,500');
  await phone.tap('Confirm');
  await phone.see('Receipt PENDING');

  await manager.ok.patch(`/customers/${customer.id}`, { active: false });
  await phone.setOffline(false);
  await phone.see('Receipt REJECTED');
  await phone.goto('collections');
  await phone.see('BDT 1,500.00 rejected');
  await phone.see(/This customer is inactive/);

  await manager.ok.patch(`/customers/${customer.id}`, { active: true });
  await phone.tap(/Rahim Uddin/);
  await phone.tap('Send again');
  await phone.see('Receipt 000001');
});

test('a bad amount is refused with its reason, and a good one is shown as understood', async () => {
  const { technician, addCustomer } = await product.server.addIsp();
  const customer = await addCustomer();
  const phone = await product.signedIn(technician);
  await phone.goto(`collect?customerId=${customer.id}`);
  await phone.see('BDT 2,000.00');

  for (const [typed, reason] of [
    ['0', 'The amount must be more than 0'],
    ['100000.01', 'One payment can be at most BDT 100,000.00'],
    ['-5', 'The amount must be more than 0'],
    ['10.005', 'The amount can have at most 2 decimals'],
  ] as const) {
    await phone.field('Amount (BDT)').fill(typed);
    await phone.tap('Continue');
    await phone.see(reason);
  }
  expect(await phone.accessibilityProblems()).toEqual([]);

  await phone.field('Amount (BDT)').fill('১৫০০');
  await phone.tap('Continue');
  await phone.see('BDT 1,500.00');
  await phone.tap('Confirm');
  await phone.see('Receipt 000001');
  await phone.tap('Print');
  await phone.see('Printing needs the phone app');
});

test('a manager reviews collections by day and collector', async () => {
  const { technician, manager, addStaff, addCustomer } = await product.server.addIsp();
  const colleague = await addStaff('field', { name: 'Salma Akter' });
  const { id: customerId } = await addCustomer();
  const pay = (who: typeof manager, amountMinor: number, at?: string) =>
    who.ok.post('/collections', {
      clientId: randomUUID(),
      customerId,
      amountMinor,
      method: 'cash',
      at,
    });
  await pay(technician, 10_000);
  await pay(colleague, 25_000);
  await pay(colleague, 70_000, product.server.clock.iso(-DAY_MS));
  const desk = await product.signedIn(manager, { size: 'desk' });

  await desk.goto('collections/review');
  await desk.see('BDT 350.00');
  await desk.tap(/^Collector/);
  await desk.tap(/^Salma Akter/);
  await desk.see('BDT 250.00');
  await desk.see(/No. 000002/);
  await desk.seeNo(/No. 000001/);
  expect(await desk.accessibilityProblems()).toEqual([]);

  await desk.tap('Previous day');
  await desk.see('BDT 700.00');
  await desk.tap(/No. 000003/);
  await desk.see(/Recorded offline. Reached the server/);
});
