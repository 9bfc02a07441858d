import { HOUR_MS, MINUTE_MS, type Organisation } from '@workforce/domain';
import { Platform } from 'react-native';
import { anAccount, phone, testApp } from '../../../test/app';
import { scriptDuty } from '../../../test/dutyServer';
import { createAppStore } from '../../app/store';
import { http } from '../api';
import { location } from '../device/location';
import { queueWork, selectOpenSession } from '../outbox';
import { startAlertDelivery } from '../push';
import { signIn, signOut } from '../session';
import { getStore } from '../state';
import { startTracking } from '.';

const START = Date.parse('2027-03-01T02:00:00Z');
const office = { lat: 23.78, lng: 90.41, accuracyM: 15 };
const faraway = { ...office, lat: 23.83 };
const geofence = { lat: office.lat, lng: office.lng, radiusM: 200 };

const realImmediate = setImmediate;
/** Lets every promise settle. No timer of the app ever fires in this file. */
const settle = () => new Promise(resolve => realImmediate(resolve));
const minutesIn = (at: number | string) => (new Date(at).getTime() - START) / MINUTE_MS;
const everyFive = (from: number, to: number) =>
  Array.from({ length: (to - from) / 5 + 1 }, (_, index) => from + index * 5);
const titles = () => phone.notifee.displayed().map(({ title }) => title);

let kill = () => {};

async function launch() {
  kill();
  const store = createAppStore();
  const stops = [startAlertDelivery(), startTracking()];
  kill = () => {
    store.close();
    stops.forEach(stop => stop());
  };
  await settle();
}

async function pass(minutes: number, stepMs = 20_000) {
  for (const until = Date.now() + minutes * MINUTE_MS; Date.now() < until;) {
    jest.setSystemTime(Date.now() + stepMs);
    phone.gps.tick();
    await settle();
  }
}

/** Checks in at the office, and puts the phone in a pocket. */
async function beginShift(organisation: Partial<Organisation> = {}, serverAheadMs = 0) {
  const app = testApp(anAccount({}, organisation));
  const serverNow = () => Date.now() + serverAheadMs;
  const duty = scriptDuty(app.server, app.account, serverNow);
  const answer = http.defaults.adapter as (config: unknown) => Promise<{ headers: object }>;
  http.defaults.adapter = (async (config: unknown) => {
    const reply = await answer(config);
    return { ...reply, headers: { ...reply.headers, date: new Date(serverNow()).toUTCString() } };
  }) as typeof http.defaults.adapter;

  async function screenOff(off: boolean) {
    phone.gps.setScreenOff(off);
    phone.storage.lockScreen(off);
    await app.moveTo(off ? 'background' : 'active');
    await settle();
  }

  phone.permissions.set('location', 'granted');
  phone.gps.moveTo(office);
  await launch();
  await signIn({ identifier: 'rafiq@example.com', password: 'a password' });
  await queueWork({ kind: 'checkIn', fix: office });
  await settle();
  await screenOff(true);
  return { ...app, duty, screenOff, pingMinutes: () => duty.pings.map(({ at }) => minutesIn(at)) };
}

function expectNoTracking() {
  expect(phone.gps.isWatching()).toBe(false);
  expect(phone.notifee.foregroundService()).toBeNull();
  expect(phone.notifee.scheduled()).toEqual([]);
}

beforeEach(() => {
  jest.useFakeTimers({ now: START, doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.replaceProperty(Platform, 'OS', 'android');
});

afterEach(async () => {
  kill();
  await settle();
  jest.useRealTimers();
});

it.each(['android', 'ios'] as const)(
  'a 12-hour shift on %s with timers frozen yields a ping every 5 minutes, and none after the stop',
  async os => {
    jest.replaceProperty(Platform, 'OS', os);
    const { duty, server, pingMinutes } = await beginShift();
    expect(phone.notifee.foregroundService()?.title).toBe(os === 'android' ? 'On duty' : undefined);

    await pass(11 * 60 + 44, MINUTE_MS);
    expect(titles()).toEqual([]);
    await pass(1, MINUTE_MS);
    expect(titles()).toEqual(['Duty stops soon']);
    await pass(75, MINUTE_MS);

    expect(pingMinutes()).toEqual(everyFive(5, 715));
    expect(server.callsTo('POST /duty/pings')).toHaveLength(143);
    expectNoTracking();
    expect(duty.session?.status).toBe('open');
  },
);

it('keeps a five-minute pace when fixes come every 20 s', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const { pingMinutes } = await beginShift();
  await pass(60);
  expect(pingMinutes().map(minute => Math.round(minute))).toEqual(everyFive(5, 60));
});

it('learns of the stop by time, and shows its alert, from a pocket', async () => {
  await beginShift({ autoStopHours: 1 });
  await pass(70, 61_000);
  expect(selectOpenSession(getStore().getState())).toBeNull();
  expect(titles()).toEqual(['Duty stopped']);
  expectNoTracking();
});

it('stops collecting at the hour limit with no signal, and sends what it kept afterwards', async () => {
  const { server, pingMinutes, screenOff } = await beginShift({ autoStopHours: 1 });
  server.offline = true;
  await pass(120);
  expectNoTracking();
  expect(selectOpenSession(getStore().getState())).not.toBeNull();

  server.offline = false;
  await screenOff(false);
  expect(pingMinutes()).toEqual(everyFive(5, 55));
  expect(selectOpenSession(getStore().getState())).toBeNull();
  expectNoTracking();
});

it('warns once after 15 minutes outside, and ends when a reply says that duty has stopped', async () => {
  const { duty, pingMinutes } = await beginShift({ geofence });
  await pass(6);
  phone.gps.moveTo(faraway);
  await pass(18);
  expect(titles()).toEqual([]);
  await pass(16);
  expect(phone.notifee.displayed().map(({ title, at }) => [title, minutesIn(at)])).toEqual([
    ['You are outside the work area', 25],
  ]);

  await pass(60);
  expect(duty.session?.endReason).toBe('auto_geofence');
  expect(pingMinutes()).toEqual(everyFive(5, 45));
  expect(titles()).toEqual(['Duty stopped']);
  expectNoTracking();
});

it('takes the warning down when the person is back, and gives none for rough fixes', async () => {
  await beginShift({ geofence });
  phone.gps.moveTo(faraway);
  await pass(21);
  expect(titles()).toEqual(['You are outside the work area']);
  phone.gps.moveTo({ ...faraway, accuracyM: 3000 });
  await pass(60);
  expect(titles()).toEqual([]);
});

it('gives the limit warning itself when an inexact alarm is late', async () => {
  phone.notifee.setExactAlarms(false);
  await beginShift({ autoStopHours: 1 });
  phone.notifee.state.scheduled.get('duty-limit')!.at += HOUR_MS;
  await pass(56);
  expect(titles()).toEqual(['Duty stops soon']);
  expect(phone.notifee.shownCount()).toBe(1);
});

it.each([
  ['check-out', () => queueWork({ kind: 'checkOut' })],
  ['sign-out', signOut],
  [
    "someone else's sign-in",
    () => {
      testApp(anAccount());
      return signIn({ identifier: 'other@example.com', password: 'a password' });
    },
  ],
])('ends at %s', async (_, leave) => {
  const { pingMinutes, screenOff } = await beginShift();
  await pass(11);
  await screenOff(false);
  await leave();
  await pass(20);
  expect(pingMinutes()).toEqual([5, 10]);
  expectNoTracking();
});

it('resumes when a killed app is opened with no signal, and remembers the time outside', async () => {
  const { server, screenOff } = await beginShift({ geofence });
  phone.gps.moveTo(faraway);
  await pass(16);
  kill();
  await pass(7);
  server.offline = true;
  await screenOff(false);
  await launch();

  expect(phone.notifee.foregroundService()?.title).toBe('On duty');
  expect(
    getStore()
      .getState()
      .outbox.items.map(({ at }) => minutesIn(at)),
  ).toEqual([23]);
  expect(titles()).toEqual(['You are outside the work area']);
});

it('carries on after a loss of signal, a full disk and a withdrawn permission', async () => {
  const { pingMinutes, screenOff } = await beginShift();
  phone.gps.loseSignal();
  await pass(7);
  phone.gps.moveTo(office);
  await settle();

  const warn = jest.spyOn(console, 'warn').mockImplementation();
  phone.storage.failWrites(true);
  await pass(6);
  phone.storage.failWrites(false);
  warn.mockRestore();
  await pass(5);

  phone.permissions.set('location', 'blocked');
  await screenOff(false);
  expect(phone.gps.isWatching()).toBe(false);
  await pass(12);
  phone.permissions.set('location', 'granted');
  await screenOff(false);
  expect(pingMinutes()).toEqual([7, 17, 30]);
});

it.each([3, -3])('pings up to the true limit when the server is %i hours ahead', async hours => {
  const { pingMinutes } = await beginShift({ autoStopHours: 2 }, hours * HOUR_MS);
  await pass(110, MINUTE_MS);
  expect(phone.notifee.displayed().map(({ at }) => minutesIn(at))).toEqual([105]);
  await pass(60, MINUTE_MS);
  expect(pingMinutes()).toEqual(everyFive(hours * 60 + 5, hours * 60 + 115));
});

it('does not show the next person where the last one was', async () => {
  await beginShift();
  await pass(6);
  expect(await location.lastKnown()).toMatchObject(office);

  await signOut();
  testApp(anAccount());
  await signIn({ identifier: 'other@example.com', password: 'a password' });

  expect(await location.lastKnown()).toBeNull();
});
