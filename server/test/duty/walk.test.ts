import { afterAll, expect, test } from 'vitest';
import { startServer } from '../support';
import { FENCE, MINUTE, monday, onDuty, ping, plus } from './support';

const server = await startServer();
afterAll(server.close);

// Seconds since the start and metres from it, along a real 3.7-hour walk with a long gap. Derived
// from korita-zbevnica.gpx in tkrajina/gpxpy (Apache-2.0): points five or more minutes apart.
const SECONDS = [
  0, 723, 1076, 1378, 1682, 1997, 2305, 2833, 3134, 3446, 3788, 4121, 4445, 4840, 5839, 6191, 6552,
  6862, 9100, 9406, 9708, 10009, 10313, 10618, 10918, 11223, 11532, 11836, 12137, 12442, 12763,
  13066, 13381,
];
const METRES = [
  0, 18, 188, 424, 580, 761, 1046, 1296, 1390, 1426, 1460, 1323, 1199, 1160, 1152, 1057, 992, 873,
  767, 777, 717, 626, 642, 695, 877, 964, 1105, 1043, 880, 825, 482, 141, 16,
];
const WALK = SECONDS.map((second, index) =>
  ping(plus(monday('08:00'), second * 1000), METRES[index]),
);

test.each([
  [200, '57.4'],
  [500, '63.1'],
  [2000, null],
])('sent ping by ping with a %d m radius, it stops after %s minutes', async (radiusM, minutes) => {
  const { live } = await onDuty(server, { geofence: { ...FENCE, radiusM } });
  const { startAt, endAt } = await live(WALK);
  expect(endAt && ((Date.parse(endAt) - Date.parse(startAt)) / MINUTE).toFixed(1)).toBe(minutes);
});

test('sent as one batch it never stops, because the walker is back by the end', async () => {
  const { duty, id } = await onDuty(server, { geofence: FENCE });
  server.clock.set(WALK.at(-1).at);
  expect((await duty.upload(id, WALK)).session).toMatchObject({
    status: 'open',
    lateExcursions: [{ from: WALK[3].at, to: WALK[30].at }],
    silences: [{ from: WALK[17].at, to: WALK[18].at }],
  });
});
