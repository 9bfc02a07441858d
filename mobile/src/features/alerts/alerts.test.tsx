import { act, screen, waitFor } from '@testing-library/react-native';
import type { StaffNotification } from '@workforce/domain';
import { randomUUID } from 'node:crypto';
import { page, phone, testApp } from '../../../test/app';
import { pushChannel } from '../../services/push';
import { POLL_EVERY_MS } from '../../services/push/pollingChannel';
import { signOut } from '../../services/session';

const OVERLAP_MS = 60_000;

/** An app whose server keeps alerts as the real one does: newest first, with polls that overlap. */
function appWithAlerts() {
  const app = testApp();
  const alerts: StaffNotification[] = [];
  const readNow = (alert: StaffNotification) =>
    Object.assign(alert, { readAt: new Date().toISOString() });
  app.server.on('GET /notifications', ({ query }) => ({
    ...page(alerts.filter(({ createdAt }) => createdAt > (query.after ?? ''))),
    unreadCount: alerts.filter(({ readAt }) => !readAt).length,
    nextAfter: new Date(Date.now() - OVERLAP_MS).toISOString(),
  }));
  app.server.on('GET /home', () => ({
    ...{ openTickets: 0, visitsToday: 0, pendingTasks: 0 },
    unreadAlerts: alerts.filter(({ readAt }) => !readAt).length,
  }));
  app.server.on('POST /notifications/:id/read', ({ params }) =>
    readNow(alerts.find(({ id }) => id === params.id)!),
  );
  app.server.on('POST /notifications/read', () => alerts.forEach(readNow));

  function send(fields: Partial<StaffNotification> = {}) {
    const alert: StaffNotification = {
      id: randomUUID(),
      userId: app.account.user.id,
      title: 'Ticket #7 is yours',
      body: 'No internet',
      targetType: 'ticket',
      targetId: randomUUID(),
      createdAt: new Date().toISOString(),
      readAt: null,
      ...fields,
    };
    alerts.unshift(alert);
    return alert;
  }
  return { ...app, send };
}

const poll = () => act(() => pushChannel.poll());
const tray = () => phone.notifee.displayed().map(({ title }) => title);

describe('the list', () => {
  test.each([
    ['ticket', 'TicketDetail', 'ticketId'],
    ['visit', 'VisitDetail', 'visitId'],
    ['receipt', 'Receipt', 'collectionId'],
    ['duty', 'DutySession', 'sessionId'],
    ['task', 'LocationDetail', 'taskId'],
  ] as const)('a tap on a %s alert opens %s and marks it read', async (targetType, name, param) => {
    const app = appWithAlerts();
    const alert = app.send({ targetType, title: 'Look at this' });
    await app.start('Alerts');

    await app.tap(/Look at this/);

    expect(app.currentRoute()).toMatchObject({ name, params: { [param]: alert.targetId } });
    await waitFor(() => expect(alert.readAt).not.toBeNull());
  });

  test('the badge on Home counts unread alerts, and marking all read clears it', async () => {
    const app = appWithAlerts();
    app.send();
    app.send();
    await app.start();

    await app.tap('Alerts, 2 unread');
    await app.tap('Mark all read');
    await waitFor(() => expect(screen.queryAllByText('New')).toEqual([]));
    await app.tap('Back');

    expect(await screen.findByRole('button', { name: 'Alerts' })).toBeOnTheScreen();
  });

  test('a failed load says so and can be tried again', async () => {
    const app = appWithAlerts();
    await app.start();
    app.server.offline = true;
    await app.open('Alerts');
    await screen.findByText('Could not load this');

    app.server.offline = false;
    await app.tap('Try again');

    expect(await screen.findByText('No alerts')).toBeOnTheScreen();
  });

  test('says when notifications are turned off', async () => {
    phone.permissions.set('notifications', 'blocked');
    await appWithAlerts().start('Alerts');

    expect(await screen.findByRole('button', { name: 'Turn on notifications' })).toBeOnTheScreen();
  });
});

describe('system notifications', () => {
  async function started() {
    const app = appWithAlerts();
    app.send({ title: 'From before this phone' });
    await app.start();
    await poll();
    return app;
  }

  test('each new alert shows once, through overlapping polls and a restart', async () => {
    const app = await started();
    app.send({ title: 'First' });
    app.send({ title: 'Second' });

    await act(() => Promise.all([pushChannel.poll(), pushChannel.poll()]));
    await poll();
    expect(tray()).toEqual(['First', 'Second']);
    await app.launch();
    await screen.findByText('Off duty');
    await poll();

    expect(phone.notifee.shownCount()).toBe(2);
  });

  test('a launch and a return to the app each check at once, asking only for what is new', async () => {
    const app = await started();
    app.send({ title: 'While closed' });
    await app.launch();
    await waitFor(() => expect(tray()).toEqual(['While closed']));
    await poll();

    await app.moveTo('background');
    app.send({ title: 'While away' });
    await app.moveTo('active');

    await waitFor(() => expect(tray()).toEqual(['While closed', 'While away']));
    expect(app.server.callsTo('GET /notifications').at(-1)?.query).toEqual({
      after: expect.any(String),
    });
  });

  test('the timer polls in front, and spares the data of a phone in a pocket', async () => {
    const timers = jest.spyOn(globalThis, 'setInterval');
    const app = await started();
    const [tick] = timers.mock.calls.filter(([, ms]) => ms === POLL_EVERY_MS)[0];
    timers.mockRestore();
    app.send({ title: 'In front' });
    await act(async () => tick());
    await app.moveTo('background');
    app.send({ title: 'In a pocket' });
    await act(async () => tick());

    expect(tray()).toEqual(['In front']);
  });

  test('a poll with no signal loses nothing', async () => {
    const app = await started();
    app.send({ title: 'Missed' });
    app.server.offline = true;
    await poll();

    app.server.offline = false;
    await poll();

    expect(tray()).toEqual(['Missed']);
  });

  test('a full phone still shows an alert only once', async () => {
    const app = await started();
    phone.storage.failWrites(true);
    app.send();

    await poll();
    await poll();

    expect(phone.notifee.shownCount()).toBe(1);
  });

  test('an alert already read on another device makes no sound', async () => {
    const app = await started();
    app.send({ readAt: new Date().toISOString() });

    await poll();

    expect(tray()).toEqual([]);
  });

  test('a tap opens the record', async () => {
    const app = await started();
    const alert = app.send({ targetType: 'visit' });
    await poll();

    await act(async () => phone.notifee.tap(alert.id));

    expect(app.currentRoute()).toMatchObject({
      name: 'VisitDetail',
      params: { visitId: alert.targetId },
    });
  });

  test('a tap that comes before the app is open is followed once it is', async () => {
    const app = await started();
    const alert = app.send();
    await poll();

    screen.unmount();
    phone.notifee.tap(alert.id);
    await app.launch();

    await waitFor(() => expect(app.currentRoute()?.name).toBe('TicketDetail'));
  });

  test('signing out takes the alerts down, and stops the polls', async () => {
    const app = await started();
    app.send();
    await poll();
    expect(tray()).toHaveLength(1);

    await act(() => signOut());
    const polls = app.server.callsTo('GET /notifications').length;
    await poll();

    await waitFor(() => expect(tray()).toEqual([]));
    expect(app.server.callsTo('GET /notifications')).toHaveLength(polls);
  });
});
