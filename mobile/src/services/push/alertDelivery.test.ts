import type { Account } from '@workforce/domain';
import { randomUUID } from 'node:crypto';
import { anAccount, page, phone, testApp } from '../../../test/app';
import { createAppStore } from '../../app/store';
import { leaveLock, setBiometricLock, signIn } from '../session';
import { pushChannel, startAlertDelivery } from '.';

const settle = () => new Promise(resolve => setImmediate(resolve));
const tray = () => phone.notifee.displayed().map(({ title }) => title);

let kill = () => {};
afterEach(() => kill());

async function signInAs(account: Account) {
  const { server } = testApp(account);
  await signIn({ identifier: 'someone@example.com', password: 'a password' });
  await settle();
  return server;
}

async function launch() {
  const store = createAppStore();
  const stop = startAlertDelivery();
  kill = () => {
    stop();
    store.close();
  };
  await settle();
}

/** Leaves an alert of this account in the tray, and relaunches to the password screen. */
async function lockWithAlert(account: Account) {
  await launch();
  const server = await signInAs(account);
  await setBiometricLock(true);
  const now = new Date().toISOString();
  const alert = {
    ...{ id: randomUUID(), userId: account.user.id, title: 'Ticket #7', body: 'Karim, Road 5' },
    ...{ targetType: 'general', targetId: null, createdAt: now, readAt: null },
  };
  server.on('GET /notifications', { ...page([alert]), unreadCount: 1, nextAfter: now });
  await pushChannel.poll();

  // A killed app runs no code, so the tray stays as it was.
  const shown = new Map(phone.notifee.state.displayed);
  kill();
  await settle();
  phone.notifee.state.displayed = shown;

  await launch();
  leaveLock();
  expect(tray()).toEqual(['Ticket #7']);
}

test("another person's sign-in at the lock takes the last one's alerts down", async () => {
  await lockWithAlert(anAccount());

  await signInAs(anAccount());

  expect(tray()).toEqual([]);
});

test("the same person's sign-in at the lock leaves them up", async () => {
  const account = anAccount();
  await lockWithAlert(account);

  await signInAs(account);

  expect(tray()).toEqual(['Ticket #7']);
});
