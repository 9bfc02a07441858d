import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { anAccount, phone, testApp } from '../../../test/app';
import * as appText from '../../shared/components/AppText';

const DHAKA = { lat: 23.8103, lng: 90.4125, accuracyM: 900 };
const dhaka = (clock: string, day = '06') => Date.parse(`2027-01-${day}T${clock}+06:00`);
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function press(role: 'switch' | 'radio', name: string) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
  await wait(0);
}

async function openPrayer(app = testApp(), place = DHAKA) {
  phone.permissions.set('location', 'granted');
  phone.gps.moveTo(place);
  await app.start('Prayer');
  await screen.findByText('Current location');
  return app;
}

beforeEach(() => jest.useFakeTimers({ now: dhaka('11:00:00') }));
const realOs = Platform.OS;
afterEach(() => {
  Platform.OS = realOs;
});

describe('prayer times', () => {
  test('default to Karachi and Hanafi in Bangladesh, and follow a lasting choice', async () => {
    const app = await openPrayer();
    for (const time of ['5:22 AM', '12:05 PM', '3:50 PM', '5:26 PM', '6:46 PM']) {
      expect(screen.getByText(time)).toBeOnTheScreen();
    }
    await press('radio', 'Standard');
    await app.tap('Method: Karachi');
    await app.tap('Egyptian Authority');

    await app.launch();
    await screen.findByRole('tab', { name: 'Home' });
    await app.open('Prayer');
    expect(await screen.findByText('5:15 AM')).toBeOnTheScreen();
    expect(screen.getByText('3:06 PM')).toBeOnTheScreen();
  });

  test("count down each second and roll past Isha to tomorrow's Fajr, also on Home", async () => {
    const app = await openPrayer();
    jest.setSystemTime(dhaka('18:45:56'));
    await wait(1000);
    expect(screen.getByText('Isha in')).toBeOnTheScreen();
    const before = screen.getByText(/^00:00:0\d$/).props.children;
    await wait(1000);
    expect(screen.queryByText(before)).toBeNull();

    await wait(4000);
    expect(screen.getByText('Tomorrow, 5:22 AM')).toBeOnTheScreen();
    await app.tap('Back');
    expect(await screen.findByText('Next prayer · Tomorrow, 5:22 AM')).toBeOnTheScreen();
    expect(screen.getByText(/^10:35:5\d$/)).toBeOnTheScreen();
  });

  test.each(['Prayer', 'Home'])('the tick on %s renders only the countdown', async route => {
    // Every part of a screen draws its words through AppText.
    const drawn = jest.spyOn(appText, 'AppText');
    const app = await openPrayer();
    if (route === 'Home') await app.tap('Back');
    await wait(2000);
    drawn.mockClear();
    for (let second = 0; second < 5; second++) await wait(1000);
    expect(drawn.mock.calls.map(([props]) => props.role)).toEqual(Array(5).fill('timer'));
  });

  test('use the last known location when there is no fix', async () => {
    const app = await openPrayer();
    phone.permissions.set('location', 'blocked');
    jest.setSystemTime(dhaka('11:00:00', '08'));
    await app.launch();
    await screen.findByRole('tab', { name: 'Home' });
    await app.open('Prayer');
    expect(await screen.findByText('Last known location')).toBeOnTheScreen();
    expect(screen.getByText('Dhuhr in')).toBeOnTheScreen();
  });

  test('are withheld on a polar night, with the reason', async () => {
    const app = testApp(anAccount({}, { country: 'NO', timeZone: 'Europe/Oslo' }));
    await openPrayer(app, { lat: 69.65, lng: 18.96, accuracyM: 10 });
    expect(screen.getByText('No prayer times here today')).toBeOnTheScreen();
    expect(screen.queryByText(/\d:\d\d/)).toBeNull();
  });
});

describe('prayer reminders', () => {
  test('acceptance check 11: a reminder with a 10-minute offset fires 10 minutes before the next prayer', async () => {
    const app = await openPrayer();
    expect(screen.getByText('Dhuhr in')).toBeOnTheScreen();
    expect(screen.getByText('Today, 12:05 PM')).toBeOnTheScreen();
    await press('switch', 'Dhuhr reminder');
    await app.tap(/^Dhuhr reminder: /);
    await press('radio', '5');
    await app.tap('Dhuhr reminder: 5 min before');
    await press('radio', '10');
    await app.moveTo('background');

    jest.setSystemTime(dhaka('11:54:59'));
    expect(phone.notifee.displayed()).toEqual([]);
    jest.setSystemTime(dhaka('11:55:00'));
    expect(phone.notifee.displayed()).toMatchObject([
      { title: 'Dhuhr in 10 min', body: 'Dhuhr is at 12:05 PM.' },
    ]);

    await app.moveTo('active');
    await wait(0);
    jest.setSystemTime(dhaka('13:00:00'));
    phone.notifee.displayed();
    expect(phone.notifee.shownCount()).toBe(1);
  });

  test('cover seven days, topped up at each launch and return, never doubled', async () => {
    const days = () => phone.notifee.scheduled().map(({ id }) => id!.slice(15, 17));
    const app = await openPrayer();
    await press('switch', 'Asr reminder');
    expect(days().join(' ')).toBe('06 07 08 09 10 11 12');

    jest.setSystemTime(dhaka('16:00:00', '08'));
    await app.launch();
    await screen.findByRole('tab', { name: 'Home' });
    await wait(0);
    expect(days().join(' ')).toBe('09 10 11 12 13 14 15');

    await app.moveTo('background');
    jest.setSystemTime(dhaka('16:00:00', '09'));
    await app.moveTo('active');
    await wait(0);
    expect(days().join(' ')).toBe('10 11 12 13 14 15 16');
  });

  test('move with the Asr school and with the phone, and go when switched off', async () => {
    const first = () => phone.notifee.scheduled()[0]?.at;
    const app = await openPrayer();
    await press('switch', 'Asr reminder');
    expect(first()).toBe(dhaka('15:40:00'));
    await press('radio', 'Standard');
    expect(first()).toBe(dhaka('14:56:00'));

    await app.moveTo('background');
    phone.gps.moveTo({ ...DHAKA, lng: DHAKA.lng + 1 });
    await app.moveTo('active');
    await wait(0);
    expect(first()).toBe(dhaka('14:52:00'));

    await press('switch', 'Asr reminder');
    expect(phone.notifee.scheduled()).toEqual([]);
  });

  test('say so when notifications are refused, until they are allowed', async () => {
    phone.permissions.set('notifications', 'blocked');
    const app = await openPrayer();
    await press('switch', 'Fajr reminder');
    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();

    phone.permissions.set('notifications', 'granted');
    await app.moveTo('active');
    await wait(0);
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('are still set, with a warning, when exact alarms are refused', async () => {
    Platform.OS = 'android';
    phone.notifee.setExactAlarms(false);
    await openPrayer();
    await press('switch', 'Fajr reminder');
    expect(await screen.findByText('Reminders may come late')).toBeOnTheScreen();
    expect(phone.notifee.scheduled()).toHaveLength(7);
  });

  test('say so when the choice could not be saved', async () => {
    await openPrayer();
    phone.storage.failWrites(true);
    await press('switch', 'Fajr reminder');
    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  });
});
