import { screen, waitFor } from '@testing-library/react-native';
import { DAY_MS, type Visit } from '@workforce/domain';
import { randomUUID } from 'node:crypto';
import { anAccount, page, phone, testApp } from '../../../test/app';
import { SITE, aTicket, aVisit } from '../../../test/jobs';

/** The server takes each step at its word. */
function appWith(fields: Partial<Visit> = {}, account = anAccount()) {
  const app = testApp(account);
  let visit = aVisit(account, fields);
  app.server.on('GET /visits', ({ query }) => page(query.when === 'upcoming' ? [] : [visit]));
  app.server.on('GET /visits/:id', () => visit);
  app.server.on(
    'POST /visits/:id/status',
    ({ body }) => (visit = { ...visit, status: body.status }),
  );
  return {
    ...app,
    visit,
    show: () => app.start('VisitDetail', { visitId: visit.id }),
    steps: () => app.server.callsTo(`POST /visits/${visit.id}/status`).map(call => call.body),
  };
}

test('an empty day says so', async () => {
  await testApp().start('Visits');
  expect(await screen.findByText('No visits today')).toBeVisible();
});

test("yesterday's unfinished visit is marked overdue", async () => {
  await appWith({ scheduledAt: new Date(Date.now() - DAY_MS).toISOString() }).start('Visits');
  expect(await screen.findByRole('button', { name: /Rahima/ })).toHaveTextContent(/Overdue/);
});

test('arriving sends the position, and whether it was mocked', async () => {
  const app = appWith({ status: 'travelling' });
  await app.show();
  phone.gps.moveTo({ ...SITE, accuracyM: 15, mocked: true });
  await app.tap('Arrived');
  await screen.findByRole('button', { name: 'Complete visit' });
  await waitFor(() =>
    expect(app.steps()).toMatchObject([
      { status: 'on_site', ...SITE, accuracyM: 15, mocked: true },
    ]),
  );
});

test('the distance rule warns with no network too', async () => {
  const app = appWith({ status: 'travelling' });
  await app.show();
  await screen.findByText('Travelling');
  app.server.offline = true;
  phone.gps.moveTo({ ...SITE, lat: SITE.lat + 0.004, accuracyM: 15 });
  await app.tap('Arrived');
  await screen.findByText('You are 445 m from the customer');
  await app.type('Note for your manager', 'At the pole');
  await app.tap('Arrive anyway');
  expect(await screen.findByText('Override: 445 m away')).toBeVisible();
  expect(screen.getByText('Waiting')).toBeVisible();
});

test('without location, arriving takes a note', async () => {
  const app = appWith({ status: 'travelling' });
  phone.permissions.set('location', 'blocked');
  await app.show();
  await app.tap('Arrived');
  await screen.findByText('Location needed');
  await app.tap('Go on without a position');
  await app.type('Note for your manager', 'GPS is broken');
  await app.tap('Arrive anyway');
  await waitFor(() => expect(app.steps()).toMatchObject([{ overrideNote: 'GPS is broken' }]));
  expect(app.steps()[0]).not.toHaveProperty('lat');
});

test('a visit cannot fail without a reason', async () => {
  const app = appWith();
  await app.show();
  await app.tap('Fail visit');
  await app.tap('Mark as failed');
  expect(await screen.findByText('Say why the visit failed')).toBeVisible();
  expect(app.steps()).toEqual([]);
});

test('completing offers to resolve the ticket, by way of in progress', async () => {
  const account = anAccount();
  let ticket = aTicket(account, { status: 'on_hold' });
  const app = appWith({ status: 'on_site', ticketId: ticket.id, ticketNumber: 12 }, account);
  app.server.on('GET /tickets/:id', () => ticket);
  app.server.on(
    'POST /tickets/:id/status',
    ({ body }) => (ticket = { ...ticket, status: body.status }),
  );
  await app.show();
  await app.tap('Complete visit');
  await app.type('What was done', 'New connector');
  await app.tap('Complete');
  await app.tap('Resolve ticket');
  await waitFor(() =>
    expect(app.server.callsTo(`POST /tickets/${ticket.id}/status`)).toMatchObject([
      { body: { status: 'in_progress' } },
      { body: { status: 'resolved' } },
    ]),
  );
  expect(screen.queryByRole('button', { name: 'Resolve ticket' })).toBeNull();
});

describe("a manager, on someone else's visit", () => {
  const arrivedAt = new Date().toISOString();
  const managerApp = () =>
    appWith(
      {
        technicianId: randomUUID(),
        status: 'on_site',
        arrivedAt,
        mocked: true,
        receivedLate: { on_site: arrivedAt },
        checklist: [{ label: 'Test the signal', done: true }],
      },
      anAccount({ role: 'manager' }),
    );

  test('sees mocked and offline facts, and has no steps to take', async () => {
    await managerApp().show();
    expect(await screen.findByText('Mocked position')).toBeVisible();
    expect(screen.getByText(/recorded offline, received Today/)).toBeVisible();
    expect(screen.getByRole('checkbox')).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Complete visit' })).toBeNull();
  });

  test('sends only what was edited, and keeps the ticks', async () => {
    const app = managerApp();
    app.server.on('PATCH /visits/:id', app.visit);
    await app.show();
    await app.tap('Edit');
    await app.type('Checklist', 'Test the signal\nTidy up');
    await app.tap('Save');
    await waitFor(() => expect(app.currentRoute()?.name).toBe('VisitDetail'));
    expect(app.server.callsTo(`PATCH /visits/${app.visit.id}`)[0]?.body).toEqual({
      checklist: [
        { label: 'Test the signal', done: true },
        { label: 'Tidy up', done: false },
      ],
    });
  });
});
