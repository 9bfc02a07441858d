import { act, renderHook } from '@testing-library/react-native';
import { Refusal, type PackedCustomer } from '@workforce/domain';
import { randomUUID } from 'node:crypto';
import { testApp, type Call } from '../../../test/app';
import { createAppStore } from '../../app/store';
import { queueWork } from '../outbox';
import { signIn } from '../session';
import { refreshCustomers, useCustomer, useCustomerCopy, useCustomerMatches } from '.';

const settle = () => act(() => new Promise(resolve => setImmediate(resolve)));

let close = () => {};
afterEach(() => close());

/** A phone that holds one customer, who owes 2,000. */
async function withCustomer() {
  const { server, account } = testApp();
  const karim = { id: randomUUID(), name: 'Karim', accountNo: 'A-1', due: 200_000, active: true };
  const feed = () => {
    const { id, name, accountNo, due, active } = karim;
    const packed: PackedCustomer = [
      id,
      name,
      accountNo,
      '+8801712345678',
      'Road 5',
      null,
      null,
      due,
      active,
    ];
    return { items: [packed], since: `${due}-${active}`, more: false, restarted: false };
  };
  function receipt({ body }: Call) {
    karim.due -= body.amountMinor;
    return {
      ...{
        ...body,
        id: body.clientId,
        orgId: account.organisation.id,
        customer: karim,
        note: null,
      },
      ...{ collectorId: account.user.id, collectorName: account.user.name, currency: 'BDT' },
      ...{ receiptNo: '000001', remainingDueMinor: karim.due, syncState: 'synced' },
      ...{ createdAt: body.at, receivedAt: body.at, recordedOffline: false },
    };
  }
  server.on('GET /customers/changes', feed);

  const store = createAppStore();
  await signIn({ identifier: 'someone@example.com', password: 'a password' });
  const { result, unmount } = renderHook(() => {
    useCustomerCopy();
    return { one: useCustomer(karim.id), found: useCustomerMatches('Karim').items?.[0] };
  });
  close = () => {
    unmount();
    store.close();
  };
  await settle();

  async function pay(amountMinor: number) {
    const customer = result.current.one!;
    await act(() => queueWork({ kind: 'collection', customer, amountMinor, method: 'cash' }));
    await settle();
  }
  return { server, karim, receipt, result, pay };
}

test('a receipt lowers the amount due even if the signal drops right after it', async () => {
  const { server, karim, receipt, result, pay } = await withCustomer();
  server.on('POST /collections', (call: Call) => {
    server.offline = true;
    return receipt(call);
  });

  await pay(150_000);
  expect(result.current.one?.balanceDueMinor).toBe(50_000);
  expect(result.current.found?.balanceDueMinor).toBe(50_000);

  karim.due = 130_000;
  server.offline = false;
  await act(refreshCustomers);
  expect(result.current.one?.balanceDueMinor).toBe(130_000);
});

test('a rejected payment leaves the amount due, and fetches what changed', async () => {
  const { server, karim, result, pay } = await withCustomer();
  server.on('POST /collections', async () => {
    await new Promise(resolve => setImmediate(resolve));
    karim.active = false;
    throw new Refusal(422, 'customer_inactive', 'This customer is inactive');
  });

  await pay(150_000);
  await settle();

  expect(result.current.one).toMatchObject({ balanceDueMinor: 200_000, active: false });
});
