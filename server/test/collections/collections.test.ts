import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@workforce/domain';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { startServer } from '../support';

const server = await startServer();
afterAll(server.close);
afterEach(() => server.clock.release());

async function setUp(fields = {}) {
  const isp = await server.addIsp(fields);
  const customer = await isp.addCustomer({ name: 'রহিম', balanceDueMinor: 200_000 });
  const payment = (changes = {}) => ({
    clientId: randomUUID(),
    customerId: customer.id,
    amountMinor: 150_000,
    method: 'cash',
    ...changes,
  });
  const balance = async () =>
    (await isp.manager.ok.get(`/customers/${customer.id}`)).balanceDueMinor;
  return { ...isp, customer, payment, balance };
}

const idsOf = (page: { items: { id: string }[] }) => page.items.map(item => item.id);

describe('recording a payment', () => {
  test('issues a numbered receipt and lowers the balance', async () => {
    const { technician, customer, payment, balance } = await setUp();
    const sent = payment({ note: ' January ' });

    const receipt = await technician.ok.post('/collections', sent);

    expect(receipt).toMatchObject({
      id: sent.clientId,
      clientId: sent.clientId,
      receiptNo: '000001',
      customer: { name: 'রহিম', accountNo: customer.accountNo },
      collectorName: technician.name,
      amountMinor: 150_000,
      currency: 'BDT',
      note: 'January',
      remainingDueMinor: 50_000,
      recordedOffline: false,
      syncState: 'synced',
    });
    expect(await technician.ok.get(`/collections/${receipt.id}`)).toEqual(receipt);
    expect(await balance()).toBe(50_000);
  });

  test('1,500 sent twice under one clientId leaves one receipt and 500 due', async () => {
    const { technician, manager, customer, payment, balance } = await setUp();
    const sent = payment();
    const first = await technician.ok.post('/collections', sent);
    await manager.ok.patch(`/customers/${customer.id}`, { active: false });

    expect(await technician.ok.post('/collections', sent)).toEqual(first);
    expect(idsOf(await technician.ok.get('/collections'))).toEqual([first.id]);
    expect(await balance()).toBe(50_000);
  });

  test("a colleague's clientId neither shows their receipt nor takes money", async () => {
    const { technician, addStaff, payment, balance } = await setUp();
    const sent = payment();
    await technician.ok.post('/collections', sent);

    const reply = await (await addStaff('field')).post('/collections', sent);

    expect([reply.status, reply.body.code]).toEqual([409, 'client_id_reused']);
    expect(await balance()).toBe(50_000);
  });

  test('paying too much leaves credit, and an earlier receipt stays as issued', async () => {
    const { technician, manager, customer, payment, balance } = await setUp();
    const first = await technician.ok.post('/collections', payment());
    const second = await technician.ok.post('/collections', payment());
    await manager.ok.patch(`/customers/${customer.id}`, { name: 'Renamed' });

    expect(second).toMatchObject({ receiptNo: '000002', remainingDueMinor: 0 });
    expect(await balance()).toBe(-100_000);
    expect(await technician.ok.get(`/collections/${first.id}`)).toEqual(first);
  });

  test('a bad payment is refused with the reason and uses up no number', async () => {
    const { technician, addCustomer, payment, balance } = await setUp();
    const inactive = await addCustomer({ active: false });
    const cases = [
      [{ amountMinor: 0 }, 422, 'The amount must be more than 0'],
      [{ amountMinor: -5 }, 422, 'The amount must be more than 0'],
      [{ amountMinor: 10_000_001 }, 422, 'at most BDT 100,000.00'],
      [{ amountMinor: 1e300 }, 422, 'at most BDT 100,000.00'],
      [{ amountMinor: 10.5 }, 422, 'at most 2 decimals'],
      [{ customerId: inactive.id }, 422, 'inactive'],
      [{ at: server.clock.iso(HOUR_MS) }, 422, 'future'],
      [{ customerId: randomUUID() }, 404, 'Customer not found'],
      [{ amountMinor: '1500' }, 400, 'amountMinor'],
      [{ method: 'cheque' }, 400, 'method'],
      [{ note: 'x'.repeat(501) }, 400, '500'],
      [{ clientId: undefined }, 400, 'clientId'],
    ] as const;

    for (const [changes, status, reason] of cases) {
      const reply = await technician.post('/collections', payment(changes));
      expect([reply.status, reply.body.message]).toEqual([status, expect.stringContaining(reason)]);
    }
    expect(await balance()).toBe(200_000);
    expect(
      await technician.ok.post('/collections', payment({ amountMinor: 10_000_000 })),
    ).toMatchObject({ receiptNo: '000001' });
  });

  test('an old payment from a phone with a wrong clock keeps its true time, and alerts once', async () => {
    const { technician, payment } = await setUp();
    server.clock.set(server.clock.iso());
    const age = 90 * 24 * HOUR_MS;
    const sent = payment({
      at: server.clock.iso(HOUR_MS - age),
      sentAt: server.clock.iso(HOUR_MS),
    });

    const receipt = await technician.ok.post('/collections', sent);
    await technician.ok.post('/collections', sent);

    expect(receipt).toMatchObject({ createdAt: server.clock.iso(-age), recordedOffline: true });
    expect((await technician.ok.get('/notifications')).items).toMatchObject([
      { title: 'Receipt 000001 issued', targetType: 'receipt', targetId: receipt.id },
    ]);
  });
});

describe('reading collections', () => {
  test("staff see their own, and managers everyone's", async () => {
    const { technician, manager, addStaff, payment } = await setUp();
    const colleague = await addStaff('field');
    const own = await technician.ok.post('/collections', payment());
    const other = await colleague.ok.post('/collections', payment());

    expect(idsOf(await technician.ok.get('/collections'))).toEqual([own.id]);
    expect((await technician.ok.get('/collections/totals')).count).toBe(1);
    expect((await technician.get(`/collections/${other.id}`)).status).toBe(404);
    for (const path of ['/collections', '/collections/totals']) {
      expect((await technician.get(`${path}?scope=all`)).status).toBe(403);
      expect((await technician.get(`${path}?collectorId=${colleague.id}`)).status).toBe(403);
    }
    expect(idsOf(await manager.ok.get('/collections'))).toEqual([other.id, own.id]);
    expect(idsOf(await manager.ok.get('/collections?scope=mine'))).toEqual([]);
    expect(idsOf(await manager.ok.get(`/collections?collectorId=${technician.id}`))).toEqual([
      own.id,
    ]);
    expect(await manager.ok.get(`/collections/${other.id}`)).toEqual(other);
  });

  test("a day and its totals run from the organisation's midnight", async () => {
    const { technician, manager, payment } = await setUp();
    const pay = (who: typeof manager, at: string, amountMinor: number, method = 'cash') =>
      who.ok.post('/collections', payment({ at, amountMinor, method }));
    await pay(technician, '2026-03-09T17:59:59.999Z', 1);
    await pay(technician, '2026-03-09T18:00:00.000Z', 20);
    await pay(manager, '2026-03-10T06:00:00.000Z', 300);
    await pay(technician, '2026-03-10T17:59:59.999Z', 4000, 'other');
    await pay(technician, '2026-03-10T18:00:00.000Z', 50_000);

    expect((await manager.ok.get('/collections?day=2026-03-10')).items).toMatchObject([
      { amountMinor: 4000 },
      { amountMinor: 300 },
      { amountMinor: 20 },
    ]);
    expect(await manager.ok.get('/collections/totals?day=2026-03-10')).toMatchObject({
      count: 3,
      totalMinor: 4320,
      cashMinor: 320,
      collectors: [
        { collectorName: technician.name, count: 2, totalMinor: 4020, cashMinor: 20 },
        { collectorName: manager.name, count: 1, totalMinor: 300, cashMinor: 300 },
      ],
    });
    expect(await manager.ok.get('/collections/totals')).toMatchObject({ count: 0, collectors: [] });
  });

  test('pages hold each receipt once, even of one instant', async () => {
    const { technician, payment } = await setUp();
    const at = server.clock.iso();
    const sent = Array.from({ length: 5 }, () => payment({ at }));
    for (const body of sent) {
      await technician.ok.post('/collections', body);
    }

    const first = await technician.ok.get('/collections?limit=3');
    const second = await technician.ok.get(`/collections?limit=3&cursor=${first.nextCursor}`);

    expect([...idsOf(first), ...idsOf(second)].sort()).toEqual(sent.map(p => p.clientId).sort());
    expect(second.nextCursor).toBeNull();
  });
});
