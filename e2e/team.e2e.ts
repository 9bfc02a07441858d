import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { FENCE, HOUR, MINUTE, dutyOf, north, ping } from '../server/test/duty/support';
import { DHAKA, type Person } from '../server/test/support';
import { type Device, setUpProduct } from './support';

const product = setUpProduct();

const ago = (ms: number) => new Date(Date.now() - ms).toISOString();
const toggle = (device: Device, name: string) => device.page.getByRole('switch', { name });
const choose = (device: Device, name: string) => device.page.getByRole('radio', { name }).click();

/** The date and the time of day on Dhaka's clocks. */
const wallClock = (time: string) =>
  new Date(Date.parse(time) + 6 * HOUR).toISOString().slice(0, 16).split('T') as [string, string];

async function fillTime(device: Device, label: string, time: string) {
  const [date, clock] = wallClock(time);
  await device.field(`${label} date`).fill(date);
  await device.field(`${label} time`).fill(clock);
}

async function look(device: Device, name: string) {
  await device.screenshot(name);
  expect(await device.accessibilityProblems()).toEqual([]);
}

async function work(
  person: Person,
  sinceMs: number,
  trail: [minutesAgo: number, metres: number][],
) {
  const duty = dutyOf(person);
  const { id } = await duty.checkIn({ at: ago(sinceMs) });
  await duty.upload(
    id,
    trail.map(([minutes, metres]) => ping(ago(minutes * MINUTE), metres)),
  );
  return id as string;
}

test('a manager sees who is on duty, follows a trail, and ends a forgotten session', async () => {
  const isp = await product.server.addIsp();
  await isp.owner.ok.patch('/organisation', { geofence: FENCE, pauseFenceDuringVisits: true });
  const rahim = await isp.addStaff('technician', { name: 'Rahim Uddin' });
  const silent = await isp.addStaff('contractor', {
    name: 'Mosammat Nusrat Jahan Chowdhury Priya',
  });
  const visit = await isp.addVisit({ technicianId: rahim.id });
  const step = { clientId: randomUUID(), status: 'travelling', at: ago(25 * MINUTE) };
  await rahim.ok.post(`/visits/${visit.id}/status`, step);
  await work(rahim, 40 * MINUTE, [
    [30, 20],
    [20, 600],
    [3, 1400],
  ]);
  const forgotten = await work(silent, 5 * HOUR, [
    [280, 10],
    [125, 40],
  ]);
  await dutyOf(isp.technician).checkIn({ mocked: true });

  const phone = await product.signedIn(isp.manager);
  await phone.openTab('More');
  await phone.tap(/Team board/);
  await phone.see('Travelling to Test Customer');
  await phone.see('1.2 km outside the work area');
  await phone.see(/Last seen .* 2 h ago/);
  await phone.see('Mocked position');
  await look(phone, 'board');

  await phone.tap(/Rahim Uddin/);
  await look(phone, 'person');
  await phone.tap('Session and trail');
  await phone.see('Distance from the work area');
  await phone.screenshot('trail');
  await phone.tap('Back');

  await phone.tap(/Nusrat/);
  await phone.tap('Correct or end');
  await choose(phone, 'End earlier');
  await phone.see('2 h 55 min');
  await phone.tap('End session');
  await phone.see('Required');
  await phone.field('Reason').fill('Went home ill');
  await look(phone, 'end-session');
  await phone.tap('End session');
  await phone.see('Correction saved');
  await phone.seeNo(/Nusrat/);
  const ended = await dutyOf(silent).read(forgotten);
  expect(ended).toMatchObject({
    endAt: ended.lastPingAt,
    corrections: [{ reason: 'Went home ill' }],
  });

  await phone.openTab('Off duty');
  await phone.see(/Ended by a manager/);
  await look(phone, 'board-off');
  await phone.tap(/Nusrat/);
  await phone.tap('Duty history');
  await phone.see(/2 h 55 min/);
});

test('a correction that overlaps is refused beside its field, and nothing typed is lost', async () => {
  const isp = await product.server.addIsp();
  const duty = dutyOf(isp.technician);
  const first = await duty.checkIn({ at: ago(20 * HOUR) });
  await duty.checkIn({ at: ago(6 * HOUR) });

  const phone = await product.signedIn(isp.manager, { size: 'small' });
  await phone.goto(`duty/sessions/${first.id}`);
  await phone.tap('Correct');
  await phone.field('Reason').fill('Fibre cut, worked late');
  await fillTime(phone, 'End', ago(5 * HOUR));
  await phone.tap('Save correction');
  await phone.see(/^That time overlaps another duty session: .*M to now$/);
  await look(phone, 'correction-refused');

  await fillTime(phone, 'End', ago(7 * HOUR));
  await phone.setOffline(true);
  await phone.tap('Save correction');
  await phone.page.getByRole('alert').first().waitFor();
  await phone.setOffline(false);
  await phone.tap('Save correction');
  await phone.see('Corrected by The Manager');
  expect(await duty.read(first.id)).toMatchObject({
    startAt: first.startAt,
    corrections: [{ reason: 'Fibre cut, worked late', before: { endAt: first.endAt } }],
  });
});

test("a period's hours are saved as a CSV file, with names as text", async () => {
  const isp = await product.server.addIsp();
  for (const name of ['=2+2', 'রহিম']) {
    await dutyOf(await isp.addStaff('field', { name })).checkIn({ at: ago(13 * HOUR) });
  }
  const desk = await product.signedIn(isp.manager, { size: 'desk' });
  await desk.goto('team');
  await desk.see('Nobody is on duty');
  await look(desk, 'board-empty');
  await desk.tap('Export hours');
  await desk.field('First day').fill('2020-01-01');
  await desk.tap('Export CSV');
  await desk.see('A period can be at most 93 days');
  await choose(desk, 'Last 7 days');
  await look(desk, 'export');

  const [download] = await Promise.all([
    desk.page.waitForEvent('download'),
    desk.tap('Export CSV'),
  ]);
  expect(download.suggestedFilename()).toMatch(/^hours-per-person-.*\.csv$/);
  const text = await readFile(await download.path(), 'utf8');
  expect(text).toMatch(/^\uFEFFName,Contact,Days/);
  expect(text).toMatch(/\n'=2\+2,[^,]+,1,1,12\.00,/);
  expect(text).toContain('\nরহিম,');
});

test('the owner draws a work area, is told who lies outside it, and exempts someone', async () => {
  const isp = await product.server.addIsp();
  for (const place of [north(100), north(900), north(5000), { lat: null, lng: null }]) {
    await isp.addCustomer(place);
  }
  const saved = async () => (await isp.owner.ok.get('/me')).organisation;
  const phone = await product.signedIn(isp.owner, { position: DHAKA });
  await phone.openTab('More');
  await phone.tap(/Duty settings/);
  await phone.field('Hour limit').fill('30');
  await toggle(phone, 'Stop duty outside a work area').click();
  await phone.tap('Save settings');
  await phone.see('Must be a whole number from 1 to 24 hours');
  await phone.see('Latitude must be from -90 to 90');
  await look(phone, 'settings-refused');

  await phone.field('Hour limit').fill('১০');
  await phone.tap('Use my position');
  await phone.see('2 of 3 customers lie outside this area');
  await phone.field('Radius in metres').fill('1000');
  await phone.see('1 of 3 customers lies outside this area');
  await phone.tap('Move pin north');
  await phone.field('Longitude').fill('90.413');
  await toggle(phone, 'Pause during visits').click();
  await phone.see(/Visits to them will not count/);
  await look(phone, 'settings-fence');

  await phone.tap(/Exempt staff/);
  await toggle(phone, 'The Technician').click();
  await expect.poll(async () => (await isp.technician.ok.get('/me')).user.fenceExempt).toBe(true);
  await look(phone, 'exemptions');
  await phone.tap('Back');
  await phone.see('1 exempt');

  await phone.field('Days to keep positions').fill('30');
  await phone.tap('Save settings');
  await phone.see(/1 more has no location yet\. Positions older than 30 days/);
  await look(phone, 'settings-confirm');
  expect((await saved()).geofence).toBeNull();
  await phone.tap('Save');
  await phone.see('Duty settings saved');
  expect(await saved()).toMatchObject({
    autoStopHours: 10,
    geofence: { lat: expect.closeTo(north(5).lat, 5), lng: 90.413, radiusM: 1000 },
    pauseFenceDuringVisits: true,
    pingRetentionDays: 30,
  });

  await toggle(phone, 'Stop duty outside a work area').click();
  await phone.tap('Save settings');
  await expect.poll(async () => (await saved()).geofence).toBeNull();
  await expect.poll(() => phone.button('Save settings').getAttribute('aria-busy')).not.toBe('true');
  await phone.tap('Back');
  await phone.see(/Team board/);
});
