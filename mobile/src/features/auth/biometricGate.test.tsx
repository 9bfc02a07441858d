import { act, screen } from '@testing-library/react-native';
import { Refusal } from '@workforce/domain';
import { AppState } from 'react-native';
import { phone, testApp } from '../../../test/app';

async function appWithBiometricsOn() {
  const app = testApp();
  phone.biometrics.enrol();
  await app.start('Profile');
  phone.biometrics.touch(['right']);
  await app.flip('Biometric unlock');
  await screen.findByRole('switch', { name: 'Biometric unlock', checked: true });
  return app;
}

const touch = (...touches: Parameters<typeof phone.biometrics.touch>[0]) =>
  act(async () => phone.biometrics.touch(touches));

test('acceptance check 12: with biometrics on, a relaunch and three failures show the password sign-in', async () => {
  const app = await appWithBiometricsOn();

  await app.launch();
  await screen.findByText('Unlock');
  await touch('wrong', 'wrong');
  expect(screen.queryByLabelText('Password')).toBeNull();
  await touch('wrong');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  expect(screen.queryByText(app.account.user.name)).toBeNull();
});

test('nothing of the account shows or is fetched until the right finger opens Home', async () => {
  const app = await appWithBiometricsOn();

  await app.launch();
  app.server.calls.length = 0;
  await screen.findByText('Unlock');
  await touch('wrong');
  expect(JSON.stringify(screen.toJSON())).not.toMatch(/Rafiq|Padma/);
  expect(app.server.calls).toEqual([]);
  await touch('right');

  expect(await screen.findByText('Off duty')).toBeOnTheScreen();
});

test.each(['cancel', 'lockout'] as const)('a %s leads to the password', async answer => {
  const app = await appWithBiometricsOn();

  await app.launch();
  await touch(answer);

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('the right finger does not replace a token that has expired', async () => {
  const app = await appWithBiometricsOn();
  app.server.refuse('GET /.*', new Refusal(401, 'signed_out', 'Sign in again'));

  await app.launch();
  await touch('right');

  expect(await screen.findByText(/Your sign-in has ended/)).toBeOnTheScreen();
});

test('a launch out of sight keeps its prompt until the app is in front', async () => {
  const app = await appWithBiometricsOn();
  const before = phone.biometrics.prompts();
  AppState.currentState = 'background';

  await app.launch();
  await screen.findByText('Unlock');
  expect(phone.biometrics.prompts()).toBe(before);
  await app.moveTo('active');
  await app.moveTo('active');

  expect(phone.biometrics.prompts()).toBe(before + 1);
});

test('the setting stays off unless a finger is recognised, and then no gate appears', async () => {
  const app = testApp();
  phone.biometrics.enrol();
  await app.start('Profile');

  phone.biometrics.touch(['cancel']);
  await app.flip('Biometric unlock');
  await screen.findByText(/stays off/);
  await app.launch();

  expect(await screen.findByText('Off duty')).toBeOnTheScreen();
});

test('a phone with no fingerprint says how to get one', async () => {
  await testApp().start('Profile');

  await screen.findByText(/Add a fingerprint or face/);
  expect(screen.getByRole('switch', { name: 'Biometric unlock' })).toBeDisabled();
});
