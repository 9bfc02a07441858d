import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DHAKA } from '../server/test/support';
import { setUpProduct } from './support';

const product = setUpProduct();

const MARKUP = '<img data-x src=x onerror=alert(1)><b data-x>&amp;';

test('markup in names and notes stays text, and no screen breaks the policy', async () => {
  const isp = await product.server.addIsp({ name: MARKUP });
  const me = await isp.addStaff('owner', { name: MARKUP });
  const act = (path: string, body: object) => me.ok.post(path, { clientId: randomUUID(), ...body });
  await me.ok.post('/teams', { name: MARKUP });
  const customer = await isp.addCustomer({
    name: MARKUP,
    addressText: MARKUP,
    lat: null,
    lng: null,
  });
  const customerId = customer.id;
  const ticket = await isp.addTicket({
    customerId,
    subject: MARKUP,
    description: MARKUP,
    assigneeId: me.id,
  });
  await act(`/tickets/${ticket.id}/notes`, { text: MARKUP });
  const checklist = [{ label: MARKUP, done: false }];
  const visit = await isp.addVisit({ customerId, technicianId: me.id, checklist });
  const receipt = await act('/collections', {
    customerId,
    amountMinor: 100,
    method: 'cash',
    note: MARKUP,
  });
  await act('/duty/checkin', { ...DHAKA, accuracyM: 10 });

  const phone = await product.signedIn(me, { position: DHAKA });
  const lists = [
    'tickets',
    'visits',
    'locations',
    'collections',
    'alerts',
    'team',
    'staff',
    'teams',
    'customers',
  ];
  const details = [
    `tickets/${ticket.id}`,
    `visits/${visit.id}`,
    `receipts/${receipt.id}`,
    `customers/${customerId}`,
  ];
  for (const path of ['', 'profile', ...lists, ...details]) {
    await phone.goto(path);
    await phone.see(/<img data-x src=x onerror=alert\(1\)><b data-x>&amp;/);
    expect(await phone.page.locator('[data-x]').count(), path).toBe(0);
  }
});

test('the policy stops an inline script, and the breach is noticed', async () => {
  const phone = await product.open();
  await phone.page.evaluate(`document.head.append(
    Object.assign(document.createElement('script'), { textContent: 'window.ran = true' }))`);
  expect(await phone.page.evaluate('window.ran')).toBeUndefined();
  await expect.poll(() => phone.faults.join()).toContain('Content Security Policy');
  phone.faults.length = 0;
});
