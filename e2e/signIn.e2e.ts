import { expect, test } from 'vitest';
import { DHAKA, PASSWORD } from '../server/test/support';
import { setUpProduct } from './support';

const product = setUpProduct();

function signal() {
  let resolve = () => {};
  const promise = new Promise<void>(done => (resolve = done));
  return { promise, resolve };
}

test('acceptance check 1: an active account signs in by e-mail and Home shows "Off duty"', async () => {
  const { technician } = await product.server.addIsp();
  const phone = await product.open();

  await phone.submitSignIn({ identifier: technician.email, password: PASSWORD });

  await phone.see('Off duty');
  expect(await phone.page.title()).toMatch(/^Home/);
});

test('acceptance check 2: a disabled account is told "Account disabled"', async () => {
  const { owner, technician } = await product.server.addIsp();
  await owner.ok.patch(`/users/${technician.id}`, { active: false });
  const phone = await product.open();

  await phone.submitSignIn({ identifier: technician.email, password: PASSWORD });

  expect(await phone.page.getByRole('alert').innerText()).toContain(
    'Account disabled, contact your manager',
  );
});

test('a wrong password says "Incorrect credentials" and keeps what was typed', async () => {
  const { technician } = await product.server.addIsp();
  const phone = await product.open();

  await phone.submitSignIn({ identifier: technician.email, password: 'not the password' });

  await phone.see('Incorrect credentials');
  expect(await phone.field('Mobile number or e-mail').inputValue()).toBe(technician.email);
  expect(await phone.accessibilityProblems()).toEqual([]);
});

test('one phone at two ISPs chooses an organisation, and gets that one alone', async () => {
  for (const name of ['Padma Net', 'Meghna Fibre']) {
    const isp = await product.server.addIsp({ name });
    await isp.addStaff('contractor', { phone: '01712345678' });
  }
  const phone = await product.open();

  await phone.submitSignIn({ identifier: '০১৭১২-৩৪৫ ৬৭৮', password: PASSWORD });
  await phone.see('Padma Net');
  await phone.tap('Meghna Fibre');

  await phone.see('Off duty');
  await phone.see('Meghna Fibre');
  expect(await phone.page.content()).not.toContain('Padma Net');
});

test('a revoked sign-in opens the sign-in screen from wherever the person is', async () => {
  const { owner, technician } = await product.server.addIsp();
  const phone = await product.signedIn(technician);
  await phone.see('Off duty');

  await owner.ok.patch(`/users/${technician.id}`, { password: 'a different password' });
  await phone.goto('alerts');

  await phone.see(/Your sign-in has ended/);
  expect(await phone.page.content()).not.toContain(technician.name);
});

test('a pasted link opens after sign-in, and Back leads to Home', async () => {
  const { technician } = await product.server.addIsp();
  const phone = await product.open();
  await phone.goto('profile');

  await phone.signIn({ identifier: technician.email, password: PASSWORD });
  await phone.see(technician.email);
  await phone.tap('Back');

  await phone.see('Off duty');
  await expect.poll(() => new URL(phone.page.url()).pathname).toMatch(/^\/app\/?$/);
});

test('after a sign-out, nothing of that account enters the page again, even from a late reply', async () => {
  const first = await product.server.addIsp({ name: 'Secret Broadband' });
  const second = await product.server.addIsp({ name: 'Other Online' });
  await first.addTicket({ subject: 'Secret fault' });
  const phone = await product.signedIn(first.technician, { position: DHAKA });
  await phone.openTab('Tickets');
  await phone.see(/Secret fault/);

  const late = signal();
  const held = signal();
  await phone.page.route(
    '**/notifications*',
    async route => {
      const response = await route.fetch();
      held.resolve();
      await late.promise;
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  await phone.openTab('More');
  await phone.tap(/^Alerts/);
  await held.promise;
  await phone.tap('Back');
  await phone.tap(/Profile and settings/);
  await phone.tap('Sign out');
  await phone.tap('Sign out');
  await phone.see('Sign in to start your day');

  await phone.page.evaluate(`{
    const look = () => { window.leaked ||= document.documentElement.textContent.includes('Secret'); };
    look();
    new MutationObserver(look).observe(document, { subtree: true, childList: true, characterData: true });
  }`);
  await phone.signIn({ identifier: second.technician.email, password: PASSWORD });
  await phone.see('Off duty');
  late.resolve();
  await phone.openTab('Tickets');
  await phone.see('No tickets');
  await phone.openTab('More');
  await phone.tap(/^Alerts/);
  await phone.see('No alerts');

  expect(await phone.page.evaluate('window.leaked')).toBe(false);
});
