import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { spawnCommand, spawnServer } from '../server/test/support';
import { launchChromium } from './support/chromium';
import { Device } from './support/device';
import { chooseFile } from './support/files';

const CUSTOMERS = [
  'Customers, January',
  'id;username;fullname;address;phonenumber;password;balance',
  '1;0041;Rahim Uddin;House 1, Road 2;01712345678;hunter2;1.500,00',
  '2;0042;সালমা বেগম;Mirpur 10;01811000222;hunter3;0,00',
].join('\r\n');

test('from the command line to a technician who finds their ticket and visit', async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'new-isp-'));
  const server = await spawnServer({ DATA_DIR, APP_DIR: process.env.APP_DIR ?? 'dist/app' });
  const browser = await launchChromium();
  onTestFinished(async () => {
    await browser.close();
    await server.stop();
    rmSync(DATA_DIR, { recursive: true });
  });

  const command = `org create --name Linkup --currency BDT --time-zone Asia/Dhaka --country BD --owner-name Nadia --owner-email nadia@example.com --url ${server.url}`;
  const printed = await text(spawnCommand(command.split(' '), {}).stdout);
  const password = /^Password: (.+)$/m.exec(printed)![1]!;

  const owner = await Device.open(browser, server.url, { size: 'desk' });
  await owner.signIn({ identifier: 'nadia@example.com', password });
  await owner.openTab('More');

  await owner.tap('Teams');
  await owner.tap('Add team');
  await owner.field('Team name').fill('Mirpur');
  await owner.tap('Save');
  await owner.see('0 people');
  await owner.tap('Back');

  await owner.tap('Staff');
  await owner.tap('Add staff');
  await owner.field('Name').fill('Tariq Hasan');
  await owner.field('Mobile number').fill('01912 000111');
  await owner.field('Password').fill('a long ladder');
  await owner.page.getByRole('checkbox', { name: 'Mirpur' }).click();
  await owner.tap('Save');
  await owner.see('Technician · Mirpur');
  await owner.tap('Back');

  await owner.tap('Import customers');
  await chooseFile(owner, 'Choose a file', 'customers.csv', CUSTOMERS);
  await owner.page.getByRole('radio', { name: 'Owed by the customer' }).click();
  await owner.see('BDT 1,500.00 due');
  await owner.tap('Import 2 customers');
  await owner.tap('See customers');
  await owner.tap(/Rahim Uddin/);

  await owner.tap('Raise a ticket');
  await owner.field('Subject').fill('Red light on the router');
  await owner.field('Description').fill('Since the storm.');
  await owner.tap(/^Team:/);
  await owner.tap(/Mirpur/);
  await owner.tap(/^Assigned to:/);
  await owner.tap(/Tariq Hasan/);
  await owner.tap('Raise ticket');
  await owner.button('Start work').waitFor();
  await owner.tap('Back');

  await owner.tap('Schedule a visit');
  await owner.tap(/^Technician:/);
  await owner.tap(/Tariq Hasan/);
  await owner.field('When date').fill(`${new Date().getFullYear() + 1}-06-01`);
  await owner.tap('Schedule visit');
  await owner.see('Scheduled');

  const technician = await Device.open(browser, server.url);
  await technician.signIn({ identifier: '+8801912000111', password: 'a long ladder' });
  await technician.openTab('Tickets');
  await technician.see('Red light on the router');
  await technician.openTab('Visits');
  await technician.openTab('Upcoming');
  await technician.see('House 1, Road 2');
  expect([...owner.faults, ...technician.faults]).toEqual([]);
}, 240_000);
