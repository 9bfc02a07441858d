import { HOUR_MS, MINUTE_MS, dayOf } from '@workforce/domain';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { DHAKA, type Person } from '../server/test/support';
import { setUpProduct, type Device } from './support';

const product = setUpProduct();

const office = { lat: DHAKA.lat, lng: DHAKA.lng, accuracyM: 12 };
const north = (metres: number) => ({ ...office, lat: office.lat + metres / 111_195 });
const geofence = { lat: office.lat, lng: office.lng, radiusM: 200 };
const ago = (minutes: number) => product.server.clock.iso(-minutes * MINUTE_MS);

const sessionsOf = async (person: Person) => (await person.ok.get('/duty/sessions')).items;

const checkInAt = (person: Person, at: string) =>
  person.ok.post('/duty/checkin', { clientId: randomUUID(), at, ...office });

async function onDutyTab(person: Person, options: Parameters<typeof product.signedIn>[1]) {
  const device = await product.signedIn(person, options);
  await device.openTab('Duty');
  return device;
}

/** The button ignores taps for a second after it has changed. */
const letButtonSettle = (device: Device) => device.page.waitForTimeout(1100);

it('acceptance check 3: a tap opens a session whose timer runs, and the next closes it as manual', async () => {
  const { technician } = await product.server.addIsp();
  const device = await onDutyTab(technician, { position: office });
  await device.see('Off duty');
  await device.screenshot('duty-off');

  await device.tap('Check in');
  await device.see('On duty');
  await device.see(/^00:00:0[2-9]$/);
  await expect
    .poll(() => sessionsOf(technician))
    .toMatchObject([{ status: 'open', startAccuracyM: 12, mocked: false }]);
  await device.see(/^Stops by itself at/);
  await device.see(`${office.lat.toFixed(5)}, ${office.lng.toFixed(5)}`);
  await device.screenshot('duty-on');
  expect(await device.accessibilityProblems()).toEqual([]);

  await device.openTab('Home');
  await device.see(/^00:0\d:\d\d$/);
  await device.screenshot('duty-home');
  await device.openTab('Duty');
  await device.tap('Check out');
  await device.see('Off duty');
  await expect
    .poll(() => sessionsOf(technician))
    .toMatchObject([{ status: 'closed', endReason: 'manual' }]);
});

it('acceptance check 4: with the permission revoked, check-in is blocked with "Location needed"', async () => {
  const { technician } = await product.server.addIsp();
  const device = await onDutyTab(technician, { position: office });
  await device.tap('Check in');
  await device.see('On duty');

  await device.allowLocation(false);
  await device.goto('duty');
  await device.see(/You are still on duty, but no pings are being sent/);
  await device.screenshot('duty-revoked');
  await device.tap('Check out');
  await device.see('Off duty');
  await letButtonSettle(device);

  await device.tap('Check in');
  await device.see('Location needed');
  await device.see('Off duty');
  expect(await device.button('Use a simulated position').count()).toBe(0);
  await device.screenshot('duty-blocked');
  await expect.poll(() => sessionsOf(technician)).toMatchObject([{ status: 'closed' }]);

  await device.allowLocation(true);
  await device.tap('Try again');
  await device.see('On duty');
});

it('acceptance check 5: after 12 h 5 min the session is closed with auto_time, and an alert arrives', async () => {
  const { server } = product;
  const { technician } = await server.addIsp();
  const device = await onDutyTab(technician, { position: office });
  await device.tap('Check in');
  await expect.poll(() => sessionsOf(technician)).toHaveLength(1);

  server.clock.advance(12 * HOUR_MS + 5 * MINUTE_MS);
  await server.jobs.run('autoStop');
  // Coming back to the app is what makes it look.
  await device.page.evaluate("document.dispatchEvent(new Event('visibilitychange'))");
  await device.see('Off duty');
  await device.see('Duty stopped automatically');
  const [stopped] = await sessionsOf(technician);
  expect(stopped.endReason).toBe('auto_time');
  expect(Date.parse(stopped.endAt) - Date.parse(stopped.startAt)).toBe(12 * HOUR_MS);
  await device.screenshot('duty-stopped');

  await device.goto('alerts');
  await device.tap(/12-hour limit/);
  await device.see('What happened');
  await device.see(/^Duty stopped at .* because it reached the 12-hour limit\.$/);
  await device.screenshot('duty-session-time');
  await device.tap('Check in again');
  await device.see('On duty');
  await expect
    .poll(() => sessionsOf(technician))
    .toMatchObject([{ status: 'open' }, { id: stopped.id }]);
});

it('two taps on Check in, 200 ms apart on a slow link, leave one session, still open', async () => {
  const { technician } = await product.server.addIsp();
  const device = await onDutyTab(technician, { position: office });
  await device.page.route('**/duty/check*', async route => {
    await new Promise(resolve => setTimeout(resolve, 1500));
    await route.continue();
  });
  await device.button('Check in').waitFor();
  // Timed inside the page, so that a busy machine cannot stretch the gap.
  await device.button('Check in').evaluate(async (button: HTMLElement) => {
    button.click();
    await new Promise(resolve => setTimeout(resolve, 200));
    button.click();
  });

  await expect.poll(() => sessionsOf(technician), { timeout: 15_000 }).toHaveLength(1);
  await device.seeNo(/Waiting to send/);
  await device.button('Check out').waitFor();
  expect(await sessionsOf(technician)).toMatchObject([{ status: 'open' }]);
});

it('waits through a poor fix with its accuracy showing, and checks in when it improves', async () => {
  const { technician } = await product.server.addIsp();
  const device = await onDutyTab(technician, {
    position: { ...office, accuracyM: 640 },
    size: 'small',
  });
  await device.tap('Check in');
  await device.see('Accurate to 640 m so far. 100 m or better is needed.');
  await device.screenshot('duty-waiting-small');
  await device.moveTo({ ...office, accuracyM: 60 });
  await expect.poll(() => sessionsOf(technician)).toMatchObject([{ startAccuracyM: 60 }]);
});

it('warns outside the work area, then explains the geofence stop that its own pings caused', async () => {
  const { server } = product;
  const { owner, technician } = await server.addIsp();
  await owner.ok.patch('/organisation', { geofence });
  const device = await product.open({ position: office });
  await device.page.clock.install();
  await device.goto('');
  await device.signIn({ identifier: technician.email!, password: technician.password });
  // This test moves the server's clock, but not the Date header that the app would correct by.
  await device.page.route('**/*', async route => {
    const response = await route.fetch();
    const date = new Date(server.clock.iso()).toUTCString();
    await route.fulfill({ response, headers: { ...response.headers(), date } });
  });
  await device.openTab('Duty');
  await device.tap('Check in');
  await device.see('No ping sent yet');
  await expect.poll(() => sessionsOf(technician)).toHaveLength(1);
  const [{ id }] = await sessionsOf(technician);

  let sent = 0;
  async function fiveMinutesAt(metres: number) {
    await device.moveTo(north(metres));
    server.clock.advance(5 * MINUTE_MS);
    await device.page.clock.fastForward(5 * MINUTE_MS);
    sent += 1;
    await expect
      .poll(async () => (await technician.ok.get(`/duty/sessions/${id}/pings`)).items, {
        timeout: 15_000,
      })
      .toHaveLength(sent);
    await device.seeNo(/waiting to be sent/);
  }

  for (const metres of [20, 60, 150, 500, 900, 1400, 1600, 1700]) {
    await fiveMinutesAt(metres);
  }
  await device.see(/^Outside the work area for/);
  await device.see(/^Last ping sent at/);
  await device.screenshot('duty-outside');
  while ((await sessionsOf(technician))[0].status === 'open') {
    await fiveMinutesAt(1700);
  }

  await device.see('Off duty');
  await device.tap('See details');
  await device.see(
    /outside the work area for more than 30 minutes, since .*, and was 1\.5 km beyond its edge\.$/,
  );
  await device.see(/^[78] of 1[01] pings were outside the work area.*stopped duty\.$/);
  await device.page.getByRole('img', { name: 'Distance from the work area over time' }).waitFor();
  await device.screenshot('duty-session-fence');
  expect(await sessionsOf(technician)).toMatchObject([{ endReason: 'auto_geofence' }]);
});

it("shows a manager the marks and the original times of someone's corrected session", async () => {
  const { owner, manager, technician } = await product.server.addIsp();
  await owner.ok.patch('/organisation', { geofence });
  const { id } = await checkInAt(technician, ago(300));
  const pings = [295, 290, 285, 200, 195, 190].map((minutes, index) => ({
    id: randomUUID(),
    at: ago(minutes),
    ...north(index * 45),
    mocked: index === 4,
  }));
  await technician.ok.post('/duty/pings', { sessionId: id, pings });
  await technician.ok.post('/duty/checkout', {
    clientId: randomUUID(),
    sessionId: id,
    at: ago(185),
  });
  const reason = 'Stayed to finish the splice';
  await manager.ok.post(`/duty/sessions/${id}/corrections`, {
    clientId: randomUUID(),
    reason,
    endAt: ago(120),
  });

  const device = await product.signedIn(manager);
  await device.goto(`duty/sessions/${id}`);
  for (const text of [
    '3 h',
    'Recorded offline',
    'Mocked position',
    'Silent stretch',
    /^End was: /,
    /^6 pings, 1 mocked/,
  ]) {
    await device.see(text);
  }
  await device.see(`Duty session: ${technician.name}`);
  expect(await device.button('Check in again').count()).toBe(0);
  expect(await device.accessibilityProblems()).toEqual([]);
  await device.page.setViewportSize({ width: 390, height: 1700 });
  await device.screenshot('duty-session-manager');
  await device.tap('Correct');
  await device.page.waitForURL(url => !url.pathname.endsWith(`/duty/sessions/${id}`));
});

it('lists a night shift whole under the day that it started, with daily and period totals', async () => {
  const { server } = product;
  const { technician, organisation } = await server.addIsp({ timeZone: 'Asia/Dhaka' });
  const shifts = [
    ['2026-07-13T09:00', '2026-07-13T10:30'],
    ['2026-07-13T22:00', '2026-07-14T06:00'],
    ['2026-07-15T08:00', null],
  ].map(times => times.map(time => time && new Date(`${time}+06:00`).toISOString()));
  for (const [start, end] of shifts) {
    server.clock.set(start!);
    const { id } = await checkInAt(technician, start!);
    server.clock.set(end ?? '2026-07-16T04:00:00Z');
    await technician.ok.post('/duty/checkout', { clientId: randomUUID(), sessionId: id });
  }
  expect(dayOf(server.clock.iso(), organisation.timeZone)).toBe('2026-07-16');

  const device = await product.open({ timeZone: 'America/New_York' });
  await device.page.clock.setFixedTime(server.clock.iso());
  await device.signIn({ identifier: technician.email!, password: technician.password });
  await device.openTab('Duty');
  await device.tap('Duty history');
  for (const text of [
    'July 2026',
    '21 h 30 min',
    'Mon 13 Jul',
    '9 h 30 min',
    '10:00 PM – 6:00 AM next day',
    /^Hour limit/,
  ]) {
    await device.see(text);
  }
  expect(await device.text('Tue 14 Jul').count()).toBe(0);
  expect(await device.accessibilityProblems()).toEqual([]);
  await device.screenshot('duty-history');
  await device.tap('Previous month');
  await device.see('No duty in this month');
});

it('sends no pings from a desk browser for a session that was begun on a phone', async () => {
  const { technician } = await product.server.addIsp();
  await checkInAt(technician, ago(20));
  const device = await onDutyTab(technician, { position: office, size: 'desk', dark: true });
  await device.see('Pings come from the device that you checked in on');
  await device.screenshot('duty-desk-dark');
  expect(await sessionsOf(technician)).toMatchObject([{ lastPingAt: null }]);
});

it('offers a simulated position with sample data, and records it as mocked', async () => {
  const { technician, organisation } = await product.server.addIsp();
  const position = JSON.stringify(DHAKA);
  await product.server.sql(
    organisation.id,
    sql`update organisations set sample_position = ${position}::text::jsonb`,
  );
  const device = await onDutyTab(technician, { position: { ...north(9000), accuracyM: 2400 } });
  await device.tap('Check in');
  await device.see(/^Accurate to 2\.4 km so far/);
  await device.screenshot('duty-simulated');
  await device.tap('Use a simulated position');

  await device.see('Every 5 minutes, from the simulated position');
  await expect
    .poll(() => sessionsOf(technician))
    .toMatchObject([{ mocked: true, startLat: DHAKA.lat }]);
});
