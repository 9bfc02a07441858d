import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { packCustomer, type Collection } from '@workforce/domain';
import { randomUUID } from 'node:crypto';
import { Platform, Share } from 'react-native';
import { phone, testApp } from '../../../../test/app';
import { readPaper } from '../../../../test/paper';
import { changePrinterConfig } from '../../../services/printing';

const { printer } = phone;

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

async function atReceipt(name = 'Rahim Uddin', note: string | null = null) {
  const app = testApp();
  const { user, organisation } = app.account;
  const [id, customerId] = ['3f9a1c20-0000-4000-8000-000000000001', randomUUID()];
  const collection: Collection = {
    id,
    clientId: id,
    orgId: organisation.id,
    customerId,
    customer: { id: customerId, name, accountNo: 'PN-1042' },
    collectorId: user.id,
    collectorName: user.name,
    amountMinor: 150_000,
    currency: 'BDT',
    method: 'cash',
    note,
    receiptNo: '000042',
    remainingDueMinor: 50_000,
    createdAt: '2027-01-05T08:05:00.000Z',
    receivedAt: '2027-01-05T08:05:00.000Z',
    recordedOffline: false,
    syncState: 'synced',
  };
  app.server.on('GET /collections/:id', collection);
  await app.start('Receipt', { collectionId: id });
  return app;
}

const paired = (paperMm: 58 | 80 = 58) =>
  changePrinterConfig({ deviceId: printer.uuid, name: printer.name, paperMm });

/** Taps, lays out each text that the app sets beside the screen, and tears the paper off. */
async function printed(app: ReturnType<typeof testApp>, button = 'Print') {
  await app.tap(button);
  await waitFor(() => {
    const sheet = screen.queryByTestId('text-picture', { includeHiddenElements: true });
    sheet?.props.onLayout();
    expect(printer.state.received.length).toBeGreaterThan(0);
    expect(screen.getByRole('button', { name: button, busy: false })).toBeTruthy();
  });
  return readPaper(printer.take());
}

test.each(['android', 'ios'] as const)(
  'acceptance check 9: with no printer Print opens its settings; with one, the receipt prints at the chosen width (%s)',
  async os => {
    jest.replaceProperty(Platform, 'OS', os);
    const app = await atReceipt();

    await app.tap('Print');
    await screen.findByText('No printer paired');
    expect(app.currentRoute()?.name).toBe('PrinterSettings');
    await app.tap('Search for printers');
    await app.tap(`Pair ${printer.name}`);
    await screen.findByText('Paired');
    await app.tap('Back');

    expect((await printed(app)).rows).toEqual([
      '           Padma Net',
      '        Payment receipt',
      '--------------------------------',
      'Receipt                   000042',
      'Paid                BDT 1,500.00',
      'Customer             Rahim Uddin',
      'Account                  PN-1042',
      'Still due             BDT 500.00',
      'Method                      Cash',
      'Collector            Rafiq Islam',
      'Time         5 Jan 2027, 2:05 PM',
      'Reference               3F9A1C20',
      '--------------------------------',
      '           Thank you',
    ]);

    await app.tap('Printer settings');
    const wide = await screen.findByRole('tab', { name: '80 mm' });
    await act(async () => {
      fireEvent.press(wide);
    });
    await app.tap('Back');

    expect((await printed(app)).rows.slice(2, 6)).toEqual([
      '------------------------------------------------',
      'Receipt                                   000042',
      'Paid                                BDT 1,500.00',
      'Customer                             Rahim Uddin',
    ]);
  },
);

test.each([
  [58, 384],
  [80, 576],
] as const)('রহিম and علی are printed as pictures on %i mm', async (paperMm, dots) => {
  await paired(paperMm);
  const app = await atReceipt('রহিম', 'علی\x1bp');

  const { pictures, rows } = await printed(app);

  expect(printer.state.drawn).toEqual(['রহিম', 'علی p']);
  expect(rows).toEqual(expect.arrayContaining(['Customer', 'Note']));
  expect(pictures).toHaveLength(2);
  for (const picture of pictures) {
    const inked = picture.filter(row => row.includes('#'));
    expect(new Set(picture.map(row => row.length))).toEqual(new Set([dots]));
    expect(inked.length).toBeGreaterThan(16);
    expect(Math.min(...inked.map(row => row.indexOf('#')))).toBeGreaterThan(dots / 2);
  }
});

test('the test page names the width and tries other scripts', async () => {
  await paired(80);
  const app = testApp();
  await app.start('PrinterSettings');

  const { rows, pictures } = await printed(app, 'Print a test page');

  expect(rows).toContain(`Paper${'80 mm'.padStart(43)}`);
  expect(pictures).toHaveLength(1);
});

test('a failed write shows "Printer not reachable", and the receipt stays to be printed again', async () => {
  await paired();
  printer.set({ diesAfterBytes: 0 });
  const app = await atReceipt();

  await app.tap('Print');
  await screen.findByText('Printer not reachable');
  expect(screen.getByText('Receipt 000042')).toBeTruthy();

  printer.set({ diesAfterBytes: Infinity, powered: true });
  expect((await printed(app)).cuts).toBe(1);
  expect(screen.queryByText('Printer not reachable')).toBeNull();
});

test("a refused Bluetooth permission leads to the phone's settings", async () => {
  phone.permissions.set('bluetooth', 'blocked');
  const app = testApp();
  await app.start('PrinterSettings');

  await app.tap('Search for printers');
  await app.tap('Open settings');

  expect(phone.permissions.settingsOpened()).toBe(1);
});

test('Share hands the receipt to the share sheet as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const app = await atReceipt('রহিম');

  await app.tap('Share');

  expect(share.mock.calls[0][0].message).toContain(
    'Receipt: 000042\nPaid: BDT 1,500.00\nCustomer: রহিম\nAccount: PN-1042\nStill due: BDT 500.00',
  );
});

test('a payment taken offline is one payment however often it is confirmed, and prints as PENDING', async () => {
  await paired();
  const app = testApp();
  const customer = {
    id: randomUUID(),
    orgId: app.account.organisation.id,
    name: 'Rahim Uddin',
    accountNo: 'PN-1042',
    phone: '',
    addressText: '',
    lat: null,
    lng: null,
    balanceDueMinor: 200_000,
    active: true,
  };
  const items = [packCustomer(customer)];
  app.server.on('GET /customers/changes', { items, since: '1', more: false, restarted: false });
  const store = await app.start('CollectPayment', { customerId: customer.id });
  await screen.findByText('BDT 2,000.00');
  app.server.offline = true;
  await app.type('Amount (BDT)', '১৫০০');
  await app.tap('Continue');
  const confirm = await screen.findByRole('button', { name: 'Confirm' });

  phone.storage.failWrites(true);
  await app.tap('Confirm');
  await screen.findByText(/not saved|could not be saved/i);
  expect(store.getState().outbox.items).toHaveLength(0);

  phone.storage.failWrites(false);
  await act(async () => {
    fireEvent.press(confirm);
    fireEvent.press(confirm);
  });
  await screen.findByText('Receipt PENDING');

  expect(store.getState().outbox.items).toHaveLength(1);
  expect((await printed(app)).rows).toEqual(
    expect.arrayContaining([
      'Receipt                  PENDING',
      'Paid                BDT 1,500.00',
      'Still due             BDT 500.00',
    ]),
  );
});
