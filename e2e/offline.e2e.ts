import sharp from 'sharp';
import { expect, it } from 'vitest';
import { DHAKA, type Json } from '../server/test/support';
import { type Device, setUpProduct } from './support';

const product = setUpProduct();
const patiently = { timeout: 30_000 };

async function addNote(phone: Device, text: string, withPhoto: boolean) {
  await phone.tap('Add note');
  await phone.field('Note').fill(text);
  if (withPhoto) {
    const picture = { width: 640, height: 480, channels: 3, background: 'teal' } as const;
    const buffer = await sharp({ create: picture }).jpeg().toBuffer();
    const chooser = phone.page.waitForEvent('filechooser');
    await phone.tap('Add photo');
    await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    await phone.button('Remove photo 1').waitFor();
  }
  await phone.tap('Save note');
  await phone.see('Note added');
}

it('keeps a day with no signal through a closed page: each action once, in order, at its own time', async () => {
  const { server } = product;
  const isp = await server.addIsp();
  const ticket = await isp.addTicket();
  const visit = await isp.addVisit({ checklist: [{ label: 'Test the signal', done: false }] });
  const phone = await product.signedIn(isp.technician, { position: DHAKA });
  await phone.button('1 Visits today').waitFor();
  await phone.setOffline(true);

  // The device's clock jumps between actions, so that a time recorded on arrival would stand out.
  const times: number[] = [];
  async function later(action: () => Promise<void>) {
    times.push(Date.now() + times.length * 10 * 60_000);
    await phone.context.clock.setSystemTime(times.at(-1)!);
    await phone.moveTo(DHAKA);
    await action();
  }
  await phone.openTab('Duty');
  await later(() => phone.tap('Check in').then(() => phone.button('Check out').waitFor()));
  await phone.openTab('Tickets');
  await phone.see(/^Offline · updated/);
  await phone.tap(/No internet/);
  await later(() => phone.tap('Start work').then(() => phone.see('Started work')));
  await later(() => addNote(phone, 'Water in the splice box', true));
  await phone.see('Waiting');
  await phone.screenshot('offline-ticket');
  await phone.tap('Back');
  await phone.openTab('Visits');
  await phone.tap(/Test Customer/);
  await later(() => phone.tap('Start travel').then(() => phone.button('Arrived').waitFor()));
  await later(() => phone.tap('Arrived').then(() => phone.see('0 of 1 done')));
  await phone.page.getByRole('checkbox', { name: 'Test the signal' }).click();
  await phone.tap('Complete visit');
  await phone.field('What was done').fill('Resealed');
  await later(() => phone.tap('Complete').then(() => phone.see('Completed')));
  await phone.tap('Back');
  await phone.openTab('Duty');
  await later(() => phone.tap('Check out').then(() => phone.button('Check in').waitFor()));
  await phone.openTab('Home');
  await phone.screenshot('offline-home');
  await phone.tap(/^8 changes.* waiting to send/);
  await phone.see('Note with 1 photo');
  await phone.screenshot('offline-queue');
  expect(await phone.accessibilityProblems()).toEqual([]);
  await phone.page.close();

  const office = isp.manager.ok;
  const sessions = async () =>
    (await office.get(`/duty/sessions?userId=${isp.technician.id}`)).items;
  expect(await sessions()).toEqual([]);
  const evening = times.at(-1)! + 3_600_000;
  await phone.setOffline(false);
  const page = await phone.context.newPage();
  await phone.context.clock.setFixedTime(server.clock.set(evening));
  await page.goto('sync');
  await page.getByText('Nothing is waiting').waitFor(patiently);

  const [session, ...others] = await sessions();
  const { events } = await office.get(`/tickets/${ticket.id}`);
  const done = await office.get(`/visits/${visit.id}`);
  expect(others).toEqual([]);
  expect(session).toMatchObject({ endReason: 'manual', recordedOffline: true });
  expect(events).toMatchObject([
    { toStatus: 'in_progress', recordedOffline: true },
    { text: 'Water in the splice box', photoKeys: [expect.any(String)] },
  ]);
  expect(done).toMatchObject({
    status: 'completed',
    note: 'Resealed',
    checklist: [{ done: true }],
  });
  const photo = await isp.manager.get(`/photos/${events[1].photoKeys[0]}`);
  expect(await sharp(photo.bytes).metadata()).toMatchObject({ width: 640, height: 480 });

  const recorded = [
    session.startAt,
    ...events.map((event: Json) => event.at),
    ...[done.travelStartedAt, done.arrivedAt, done.finishedAt, session.endAt],
  ];
  const minutesOff = recorded.map((at, index) =>
    Math.floor((Date.parse(at) - times[index]!) / 60_000),
  );
  expect(minutesOff).toEqual([0, 0, 0, 0, 0, 0, 0]);
});

it('opens signed in with its work when the server cannot be reached, and shows what is then rejected', async () => {
  const isp = await product.server.addIsp();
  const ticket = await isp.addTicket();
  const phone = await product.signedIn(isp.technician, { size: 'small' });
  await phone.button('1 Open tickets').waitFor();
  const isApi = (url: URL) => !url.pathname.startsWith('/app/') && url.protocol === 'http:';
  await phone.context.route(isApi, route =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Log in to the Wi-Fi</h1>' }),
  );

  await phone.goto(`tickets/${ticket.id}`);
  await phone.see('The router shows a red light.');
  await phone.see(/^Offline · updated/);
  await phone.tap('Start work');
  await phone.see('Started work');
  const move = { clientId: crypto.randomUUID(), status: 'in_progress' };
  await isp.manager.ok.post(`/tickets/${ticket.id}/status`, move);

  await phone.context.unroute(isApi);
  await phone.see('1 change rejected');
  await phone.screenshot('offline-rejected-ticket');
  await phone.tap('Review');
  await phone.see('This ticket is in progress, so it cannot be set to in progress');
  await phone.screenshot('offline-rejected');
  expect(await phone.accessibilityProblems()).toEqual([]);
  await phone.tap('Discard');
  await phone.tap('Discard');
  await phone.see('Nothing is waiting');
});
