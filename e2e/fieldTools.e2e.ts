import { expect, test } from 'vitest';
import { setUpProduct } from './support';

const DHAKA = { lat: 23.8103, lng: 90.4125, accuracyM: 2000 };
const product = setUpProduct();

test('prayer times and the Qibla bearing need no internet, and a choice outlasts a reload', async () => {
  const isp = await product.server.addIsp();
  const phone = await product.signedIn(isp.technician, { position: DHAKA });
  await phone.page.clock.setFixedTime(new Date('2027-01-06T22:00:00+06:00'));
  await phone.setOffline(true);

  await phone.tap(/Prayer times/);
  await phone.see('Tomorrow, 5:22 AM');
  await phone.see('07:22:00');
  await phone.see('3:50 PM');
  await phone.see('Reminders need the phone app.');
  expect(await phone.accessibilityProblems()).toEqual([]);
  await phone.page.getByRole('radio', { name: 'Standard' }).click();
  await phone.see('3:06 PM');

  await phone.tap('Qibla');
  await phone.see('278°');
  await phone.see('The needle needs the phone app');
  expect(await phone.accessibilityProblems()).toEqual([]);

  await phone.setOffline(false);
  await phone.allowLocation(false);
  await phone.goto('prayer');
  await phone.see('3:06 PM');
});

test('with no location, the prayer screen asks for one and explains a refusal', async () => {
  const isp = await product.server.addIsp();
  const phone = await product.signedIn(isp.technician);
  await phone.allowLocation(false);
  await phone.goto('prayer');
  await phone.tap('Use my location');
  await phone.see('Location needed');
  expect(await phone.accessibilityProblems()).toEqual([]);
});

test('a browser says that a Wi-Fi scan needs the phone app', async () => {
  const isp = await product.server.addIsp();
  const phone = await product.signedIn(isp.technician);
  await phone.goto('wifi');
  await phone.see('Scanning needs the phone app');
  await phone.tap('Saved reports');
  await phone.see('No reports yet');
  expect(await phone.accessibilityProblems()).toEqual([]);
});
