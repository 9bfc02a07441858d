import { screen } from '@testing-library/react-native';
import { refusePeople, type Role } from '@workforce/domain';
import { anAccount, testApp } from '../../../test/app';
import { allScreens } from '../../app/navigation/screens';
import { menu } from './menu';

const shows = (name: string) => screen.queryByRole('button', { name }) !== null;

test.each<[Role, boolean, boolean]>([
  ['technician', false, false],
  ['support', false, false],
  ['manager', true, false],
  ['owner', true, true],
])('More offers a %s only what the role may do', async (role, manages, owns) => {
  await testApp(anAccount({ role })).start('More');

  expect(['Wi-Fi scan', 'Team board', 'Customers', 'Staff'].map(shows)).toEqual([
    true,
    manages,
    manages,
    owns,
  ]);
});

test('each entry of More leads to a screen that exists for the same roles', () => {
  const entries = menu.flatMap(group => group.entries);
  const access = new Map<string, string>(
    allScreens.map(entry => [entry.name, entry.access ?? 'staff']),
  );

  expect(entries.map(({ route }) => [route, access.get(route)])).toEqual(
    entries.map(({ route, rank = 'staff' }) => [route, rank]),
  );
});

test('the profile shows name, role, organisation, phone and e-mail', async () => {
  await testApp(anAccount({ role: 'field', email: null })).start('Profile');

  for (const text of ['Rafiq Islam', 'Field staff', 'Padma Net', '+8801712345678', 'Not set']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

describe('changing the password', () => {
  async function filledForm(next = 'new password', repeated = next) {
    const app = testApp();
    app.server.on('POST /auth/password', {});
    await app.start('ChangePassword');
    await app.type('Current password', 'old password');
    await app.type('New password', next);
    await app.type('Repeat new password', repeated);
    return app;
  }

  test('saves and leaves without a question', async () => {
    const app = await filledForm();

    await app.tap('Save password');

    await screen.findByText('Password changed');
    expect(app.server.callsTo('POST /auth/password').map(call => call.body)).toEqual([
      { currentPassword: 'old password', newPassword: 'new password' },
    ]);
    expect(app.currentRoute()?.name).toBe('Home');
  });

  test('a repeat that differs is refused on the phone', async () => {
    const app = await filledForm('new password', 'new passwort');

    await app.tap('Save password');

    await screen.findByText('The two passwords differ');
    expect(app.server.callsTo('POST /auth/password')).toEqual([]);
  });

  test('a wrong current password is shown, and the rest is kept', async () => {
    const app = await filledForm();
    app.server.refuse('POST /auth/password', refusePeople.wrongPassword());

    await app.tap('Save password');

    await screen.findByText('That is not your current password');
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('new password');
  });

  test('Back asks before typed text is lost', async () => {
    const app = await filledForm();

    await app.tap('Back');
    await app.tap('Keep editing');
    expect(app.currentRoute()?.name).toBe('ChangePassword');

    await app.tap('Back');
    await app.tap('Discard');
    expect(app.currentRoute()?.name).toBe('Home');
  });
});
