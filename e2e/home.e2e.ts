import { expect, test } from 'vitest';
import { DHAKA, PASSWORD } from '../server/test/support';
import { setUpProduct } from './support';

const product = setUpProduct();

test("Home counts the person's own work, and a count opens its list", async () => {
  const isp = await product.server.addIsp();
  await isp.addTicket();
  await isp.addTicket();
  await isp.addTicket({ assigneeId: isp.manager.id });
  await isp.addVisit();
  await isp.addCustomer({ name: 'Unmapped Customer', lat: undefined, lng: undefined });
  const phone = await product.signedIn(isp.technician, { position: DHAKA });

  await phone.button('2 Open tickets').waitFor();
  await phone.button('1 Visits today').waitFor();
  await phone.button('Alerts, 3 unread').waitFor();
  await phone.tap('1 Missing locations');

  await phone.see('Unmapped Customer');
});

test('an alert that arrives while the app is open raises the badge and opens its ticket', async () => {
  const isp = await product.server.addIsp();
  const phone = await product.open();
  await phone.page.clock.install();
  const firstPoll = phone.page.waitForResponse(/\/notifications/);
  await phone.signIn({ identifier: isp.technician.email, password: PASSWORD });
  await firstPoll;
  await phone.button('0 Open tickets').waitFor();

  const ticket = await isp.addTicket({ description: 'The cable is cut at the pole.' });
  await phone.page.clock.fastForward('01:00');
  await phone.button('1 Open tickets').waitFor();
  await phone.tap('Alerts, 1 unread');
  await phone.tap(/Ticket #1/);

  await phone.see(ticket.description);
  await expect
    .poll(async () => (await isp.technician.ok.get('/notifications')).unreadCount)
    .toBe(0);
});

test('a changed password is the one that signs in next', async () => {
  const { technician } = await product.server.addIsp();
  const phone = await product.signedIn(technician);
  await phone.goto('profile');
  await phone.tap('Change password');
  await phone.field('Current password').fill(PASSWORD);
  await phone.field('New password').fill('a newer password');
  await phone.field('Repeat new password').fill('a newer password');
  await phone.tap('Save password');
  await phone.see('Password changed');

  await phone.tap('Sign out');
  await phone.tap('Sign out');
  await phone.signIn({ identifier: technician.email, password: 'a newer password' });

  await phone.see('Off duty');
  expect(await phone.page.title()).toMatch(/^Home/);
});

test("the browser's Back asks before typed text is lost", async () => {
  const { technician } = await product.server.addIsp();
  const desk = await product.signedIn(technician, { size: 'desk' });
  await desk.goto('profile');
  await desk.tap('Change password');
  await desk.field('New password').fill('half typed');

  await desk.page.goBack();
  await desk.tap('Keep editing');
  expect(await desk.field('New password').inputValue()).toBe('half typed');

  await desk.tap('Back');
  await desk.tap('Discard');
  await desk.see('Biometric unlock');
  await expect.poll(() => new URL(desk.page.url()).pathname).toBe('/app/profile');
});

test("a manager's address gives a technician Home", async () => {
  const { technician } = await product.server.addIsp();
  const phone = await product.signedIn(technician);

  await phone.goto('team');

  await phone.see('Off duty');
  expect(await phone.page.title()).toMatch(/^Home/);
});

test.each([false, true])(
  'the main screens pass the accessibility checks at 320 wide (dark: %s)',
  async dark => {
    const isp = await product.server.addIsp();
    await isp.addTicket({ assigneeId: isp.owner.id });
    const phone = await product.signedIn(isp.owner, { size: 'small', dark });
    const landmarks = {
      '': 'Off duty',
      alerts: 'New',
      more: 'My work',
      profile: 'This needs the phone app',
      'profile/password': 'Save password',
    };

    for (const [path, text] of Object.entries(landmarks)) {
      await phone.goto(path);
      await phone.see(text);
      expect(await phone.accessibilityProblems(), `at /${path}`).toEqual([]);
    }
  },
);
