import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refuse, type TicketDetail } from '@workforce/domain';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import { anAccount, page, phone, testApp } from '../../../test/app';
import { aTicket } from '../../../test/jobs';

function appWith(fields: Partial<TicketDetail> = {}, account = anAccount()) {
  const app = testApp(account);
  const ticket = aTicket(account, fields);
  app.server.on('GET /tickets', page([ticket]));
  app.server.on('GET /tickets/:id', ticket);
  return { ...app, ticket, show: () => app.start('TicketDetail', { ticketId: ticket.id }) };
}

test('a row shows the number, customer, subject, status and age', async () => {
  await appWith().start('Tickets');
  expect(await screen.findByRole('button', { name: /No internet/ })).toHaveTextContent(
    /#12 · Rahima Begum.*3 h.*Open/,
  );
});

test('a list of 5,000 tickets mounts only what is in view', async () => {
  const app = appWith();
  const many = Array.from({ length: 5000 }, (_, index) => ({
    ...app.ticket,
    id: randomUUID(),
    number: 9000 - index,
    subject: 'Fault',
  }));
  app.server.on('GET /tickets', ({ query }) => page(query.scope === 'team' ? many : []));
  await app.start('Tickets');
  await screen.findByText('No tickets');
  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Team' })));
  expect((await screen.findAllByText('Fault')).length).toBeLessThan(30);
});

test('a list that cannot be loaded says so, and loads on a second try', async () => {
  const app = appWith();
  app.server.refuse('GET /tickets', refuse.unavailable());
  await app.start('Tickets');
  await screen.findByText('Could not load this');
  app.server.on('GET /tickets', page([app.ticket]));
  await app.tap('Try again');
  expect(await screen.findByText('No internet')).toBeVisible();
});

test.each([
  ['open', 'technician', ['Start work']],
  ['in_progress', 'technician', ['Hold', 'Resolve']],
  ['on_hold', 'technician', ['Resume work']],
  ['resolved', 'technician', ['Reopen']],
  ['resolved', 'manager', ['Reassign', 'Reopen', 'Close ticket']],
  ['closed', 'manager', []],
] as const)('a ticket that is %s offers a %s %j', async (status, role, offered) => {
  await appWith({ status }, anAccount({ role })).show();
  await screen.findByText('Ticket #12');
  const name = /^(Reassign|Start work|Hold|Resolve|Resume work|Reopen|Close ticket)$/;
  expect(
    screen.queryAllByRole('button', { name }).map(button => button.props.accessibilityLabel),
  ).toEqual(offered);
});

test('offline, a move shows at once as waiting, and a second tap does not resolve', async () => {
  const app = appWith();
  await app.show();
  await screen.findByText('Ticket #12');
  app.server.offline = true;
  const timers = jest.useFakeTimers();
  try {
    await app.tap('Start work');
    await app.tap('Resolve');
  } finally {
    timers.useRealTimers();
  }
  expect(screen.getByText('Started work')).toBeVisible();
  expect(screen.getAllByText('Waiting').length).toBeGreaterThan(0);
  expect(screen.queryByText('Marked as resolved')).toBeNull();
});

test('a note that the phone cannot store stays in its field', async () => {
  const app = appWith();
  await app.show();
  await app.tap('Add note');
  await app.type('Note', 'Spliced the drop cable');
  phone.storage.failWrites(true);
  await app.tap('Save note');
  expect(await screen.findByText(/^Not saved/)).toBeVisible();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Spliced the drop cable');
});

test('a half-written note survives a restart', async () => {
  const app = appWith();
  await app.show();
  await app.tap('Add note');
  await app.type('Note', 'Half a thought');
  await app.launch();
  await screen.findByRole('tab', { name: 'Home' });
  await app.open('TicketDetail', { ticketId: app.ticket.id });
  await app.tap('Finish note');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
});

test('Navigate and Call hand the customer to other apps', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const app = appWith();
  await app.show();
  await app.tap('Navigate');
  await app.tap('Call');
  expect(openURL.mock.calls).toEqual([
    [expect.stringContaining('23.8103%2C90.4125')],
    ['tel:01700000001'],
  ]);
});

test('a ticket that has gone to someone else says so', async () => {
  const app = appWith();
  app.server.refuse('GET /tickets/:id', refuse.notFound('Ticket'));
  await app.show();
  expect(await screen.findByText('This ticket is not available')).toBeVisible();
});

test('a failed raise keeps the form, and its second try carries the same clientId', async () => {
  const app = appWith({}, anAccount({ teamIds: [randomUUID()] }));
  app.server.refuse('POST /tickets', refuse.unavailable());
  await app.start('TicketNew', { customerId: app.ticket.customerId });
  await app.type('Subject', 'Cable down');
  await app.tap('Raise ticket');
  await screen.findByText(/cannot do this right now/);
  app.server.on('POST /tickets', app.ticket);
  await app.tap('Raise ticket');
  await waitFor(() => expect(app.currentRoute()?.name).toBe('TicketDetail'));
  await act(async () => {});
  const [first, second] = app.server.callsTo('POST /tickets').map(call => call.body);
  expect(first).toMatchObject({ subject: 'Cable down', clientId: expect.any(String) });
  expect(second).toEqual(first);
});
