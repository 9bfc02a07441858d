import { act, fireEvent, screen } from '@testing-library/react-native';
import { Refusal } from '@workforce/domain';
import { testApp } from '../../../test/app';

async function filledForm(identifier = '01712 345678') {
  const app = testApp();
  await app.launch();
  await app.type('Mobile number or e-mail', identifier);
  await app.type('Password', 'a password');
  return app;
}

test.each(['', 'rafiq', 'rafiq@', '123'])(
  '"%s" is refused beside its field, with no call',
  async identifier => {
    const app = await filledForm(identifier);

    await app.tap('Sign in');

    expect(await screen.findByText('Enter your mobile number or e-mail')).toBeOnTheScreen();
    expect(app.server.calls).toEqual([]);
  },
);

test('with no signal the form says so, keeps its text, and works on the next try', async () => {
  const app = await filledForm();
  app.server.offline = true;
  await app.tap('Sign in');
  await screen.findByText(/No connection/);

  app.server.offline = false;
  await app.tap('Sign in');

  expect(await screen.findByText('Off duty')).toBeOnTheScreen();
});

test('a second submit during a slow sign-in sends nothing', async () => {
  const app = await filledForm();
  app.server.on('POST /auth/login', () => new Promise(() => {}));

  await app.tap('Sign in');
  await act(async () => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));

  expect(app.server.callsTo('POST /auth/login')).toHaveLength(1);
});

test('a 401 under an open form opens sign-in without asking about the typed text', async () => {
  const app = testApp();
  await app.start('ChangePassword');
  app.server.refuse('POST /.*', new Refusal(401, 'signed_out', 'Sign in again'));
  await app.type('Current password', 'old password');
  await app.type('New password', 'new password');
  await app.type('Repeat new password', 'new password');

  await app.tap('Save password');

  expect(await screen.findByText(/Your sign-in has ended/)).toBeOnTheScreen();
  expect(screen.queryByText('Discard what you typed?')).toBeNull();
});
