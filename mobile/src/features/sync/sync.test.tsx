import { act, screen, waitFor } from '@testing-library/react-native';
import { Refusal, beginSession } from '@workforce/domain';
import { randomUUID } from 'node:crypto';
import { Share } from 'react-native';
import { page, phone, testApp } from '../../../test/app';
import { aTicket } from '../../../test/aTicket';
import { flushOutbox, queueWork } from '../../services/outbox';
import { currentAccount } from '../../services/session';

const fix = { lat: 23.81, lng: 90.41, accuracyM: 10 };
const customer = { id: randomUUID(), name: 'Nasrin Akter', accountNo: 'A-1', balanceDueMinor: 0 };
const queue = (work: Parameters<typeof queueWork>[0]) => act(() => queueWork(work));

test('a quiet line counts waiting work and opens the list of it', async () => {
  const app = testApp();
  await app.start();
  expect(screen.queryByText(/waiting to send/)).toBeNull();
  app.server.offline = true;
  await queue({ kind: 'checkIn', fix });
  await queue({ kind: 'ping', fix });
  await queue({ kind: 'ping', fix });
  await queue({ kind: 'collection', customer, amountMinor: 150_000, method: 'cash' });
  await app.tap(/2 changes and \d positions waiting to send/);
  expect(await screen.findByText('Payment of BDT 1,500.00')).toBeOnTheScreen();
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getAllByText('Waiting')).toHaveLength(3);
});

test('a rejected note shows its reason and its text, and Retry sends it again', async () => {
  const app = testApp();
  const ticket = aTicket(app.account);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  app.server.refuse('POST /tickets/:id/notes', new Refusal(404, 'not_found', 'Ticket not found'));
  await app.start('SyncQueue');
  await queue({ kind: 'ticketNote', ticket, text: 'Spliced the drop fibre' });
  expect(await screen.findByText('Ticket not found')).toBeOnTheScreen();
  await app.tap('Copy text');
  expect(share.mock.calls[0]?.[0]).toMatchObject({ message: 'Spliced the drop fibre' });

  app.server.on('POST /tickets/:id/notes', ticket);
  await app.tap('Retry');
  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  const [first, second] = app.server.callsTo(`POST /tickets/${ticket.id}/notes`);
  expect(second?.body.clientId).toBe(first?.body.clientId);
});

test('a rejected note can be discarded after a question; rejected cash cannot', async () => {
  const app = testApp();
  app.server.refuse('POST /collections', new Refusal(422, 'customer_inactive', 'Inactive'));
  await app.start('SyncQueue');
  await queue({ kind: 'ticketNote', ticket: aTicket(app.account), text: 'Too late' });
  await queue({ kind: 'collection', customer, amountMinor: 100, method: 'cash' });
  await screen.findByText('Inactive');
  expect(screen.getAllByRole('button', { name: 'Discard' })).toHaveLength(1);
  await app.tap('Discard');
  await screen.findByText('Discard this item?');
  await app.tap('Discard');
  await waitFor(() => expect(screen.queryByText('Too late')).toBeNull());
  expect(screen.getByText('Inactive')).toBeOnTheScreen();
});

test('launched with no network, Home shows the saved duty state and says how old it is', async () => {
  const app = testApp();
  await app.start();
  await screen.findByText('Off duty');
  app.server.offline = true;
  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * 3_600_000 + 5000);
  await app.launch();
  expect(await screen.findByText(/^Offline · updated 2 h/)).toBeOnTheScreen();
  expect(screen.getByText('Off duty')).toBeOnTheScreen();
  later.mockRestore();
});

describe('signing out on duty', () => {
  async function atTheDialog() {
    const app = testApp();
    const at = new Date().toISOString();
    const time = { at, receivedAt: at, recordedOffline: false };
    const session = beginSession({ ...app.account, id: randomUUID(), fix, time });
    app.server.on('GET /duty/sessions', page([session]));
    const closed = { ...session, status: 'closed', endAt: at };
    app.server.on('POST /duty/checkout', closed);
    await app.start('Profile');
    await app.tap('Sign out');
    await screen.findByText(/You are still on duty/);
    return { ...app, closed };
  }

  test('offers to check out first', async () => {
    const app = await atTheDialog();
    await app.tap('Check out and sign out');
    await screen.findByLabelText('Password');
    expect(app.server.callsTo('POST /duty/checkout')).toHaveLength(1);
  });

  test('Cancel during a slow check-out keeps the person signed in', async () => {
    const app = await atTheDialog();
    let answer = () => {};
    app.server.on('POST /duty/checkout', async () => {
      await new Promise<void>(resolve => (answer = resolve));
      return app.closed;
    });
    await app.tap('Check out and sign out');
    await app.tap('Cancel');
    await act(async () => answer());
    await act(flushOutbox);
    expect(currentAccount()).toEqual(app.account);
  });

  test('with no signal it warns of the unsent check-out, which stays on the phone', async () => {
    const app = await atTheDialog();
    app.server.offline = true;
    await app.tap('Check out and sign out');
    expect(await screen.findByText('1 change not sent yet')).toBeOnTheScreen();
    await app.tap('Sign out');
    await screen.findByLabelText('Password');
    const keys = [...phone.storage.state.values.keys()];
    expect(keys.filter(key => key.includes('/outbox/'))).toHaveLength(1);
  });
});
