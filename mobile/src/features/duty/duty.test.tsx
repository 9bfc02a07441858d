import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { anAccount, phone, testApp } from '../../../test/app';
import { scriptDuty } from '../../../test/dutyServer';
import { startTracking } from '../../services/tracking';

const office = { lat: 23.78, lng: 90.41, accuracyM: 15 };
// With these faked too, the next test hangs.
const doNotFake = ['nextTick' as const, 'setImmediate' as const, 'queueMicrotask' as const];
let stopTracking = () => {};

async function openDuty(account = anAccount()) {
  const app = testApp(account);
  const duty = scriptDuty(app.server, account);
  await app.start('Duty');
  stopTracking = startTracking();
  return { ...app, duty };
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
});
afterEach(async () => {
  await act(async () => stopTracking());
  jest.useRealTimers();
});

it.each(['blocked', 'approximate'] as const)(
  'acceptance check 4: check-in with location %s says "Location needed" and links to settings',
  async grant => {
    const { tap, server } = await openDuty();
    phone.permissions.set('location', grant);
    await tap('Check in');
    await screen.findByText('Location needed');
    expect(screen.queryByText('Use a simulated position')).toBeNull();
    await tap('Open settings');
    expect(phone.permissions.settingsOpened()).toBe(1);
    expect(server.callsTo('POST /duty/checkin')).toEqual([]);
  },
);

it('shows the live accuracy, gives up after 30 s, and checks in on a retry', async () => {
  const { tap, duty } = await openDuty();
  jest.useFakeTimers({ doNotFake });
  phone.gps.moveTo({ ...office, accuracyM: 100.2 });
  await tap('Check in');
  await screen.findByText('Accurate to 101 m so far. 100 m or better is needed.');
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await screen.findByText('Position not accurate enough');
  expect(duty.session).toBeNull();

  phone.gps.moveTo(office);
  await tap('Try again');
  await waitFor(() => expect(duty.session).toMatchObject({ status: 'open', startAccuracyM: 15 }));
});

it('says what to do about a battery saver and a withdrawn permission, and still checks out', async () => {
  const { tap, moveTo, duty } = await openDuty();
  phone.notifee.setBatterySaver(true);
  phone.gps.moveTo(office);
  await tap('Check in');
  await tap('Open battery settings');
  expect(phone.notifee.openedSettings()).toEqual(['battery']);

  phone.permissions.set('location', 'blocked');
  await moveTo('active');
  await screen.findByText(/You are still on duty, but no pings are being sent/);

  jest.useFakeTimers({ now: Date.now() + 2000, doNotFake });
  await tap('Check out');
  await waitFor(() => expect(duty.session?.endReason).toBe('manual'));
});

it('keeps the person off duty, and says why, when the check-in cannot be stored', async () => {
  const { tap } = await openDuty();
  phone.gps.moveTo(office);
  await screen.findByRole('button', { name: 'Check in' });
  phone.storage.failWrites(true);
  await tap('Check in');
  await screen.findByText(/Not saved/);
  expect(phone.notifee.foregroundService()).toBeNull();
});
