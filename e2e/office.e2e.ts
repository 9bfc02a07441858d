import { randomUUID } from 'node:crypto';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { csv, customerRows, workbook } from '../server/test/customers/files';
import { DHAKA } from '../server/test/support';
import { type Device, setUpProduct } from './support';
import { chooseFile } from './support/files';

const product = setUpProduct();

describe.each(['phone', 'desk'] as const)('the back office on a %s', size => {
  async function look(device: Device, name: string) {
    await device.screenshot(`office-${size}-${name}`);
    expect(await device.accessibilityProblems()).toEqual([]);
  }

  async function ownerAt(path: string) {
    const isp = await product.server.addIsp();
    const device = await product.signedIn(isp.owner, { size });
    await device.goto(path);
    return { isp, device };
  }

  test('an owner edits someone, resets their password, and sees their work on disabling them', async () => {
    const { isp, device } = await ownerAt('staff');
    await isp.addTicket();
    await isp.addVisit();
    await device.see('Technician · North');
    await look(device, 'staff');
    await device.tap(/The Technician/);

    await device.tap('Edit');
    await device.field('E-mail').fill(isp.manager.email);
    await device.page.getByRole('radio', { name: 'Contractor' }).click();
    await device.tap('Save');
    await device.see('A colleague already has this e-mail');
    await look(device, 'staff-form');
    await device.field('E-mail').fill(isp.technician.email);
    await device.tap('Save');
    await device.see('Contractor · North');

    await device.tap('Reset password');
    await device.field('New password').fill('a new password');
    await look(device, 'reset');
    await device.tap('Reset');
    await device.see('Password reset');
    const signIn = () =>
      product.server.anonymous.post('/auth/login', {
        identifier: isp.technician.email,
        password: 'a new password',
      });
    expect((await signIn()).status).toBe(200);

    await device.tap('Disable account');
    await device.tap('Disable');
    await device.see('The Technician still holds this work');
    await device.see('No internet');
    await device.see('Scheduled');
    await look(device, 'held-work');
    expect((await signIn()).body.code).toBe('account_disabled');
  });

  test('an owner renames a team and sets the checklist that new visits start from', async () => {
    const { isp, device } = await ownerAt('teams');
    await device.tap(/North/);
    await device.field('Team name').fill('North side');
    await device.tap('Save');
    await device.see('North side');
    await look(device, 'teams');

    await device.goto('checklist');
    for (const [place, label] of ['Test the speed', 'Check the light level'].entries()) {
      await device.tap('Add step');
      await device.field(`Step ${place + 1}`).fill(label);
    }
    await device.tap('Move step 2 up');
    await look(device, 'checklist');
    await device.tap('Save checklist');
    await device.see('Checklist saved');
    expect((await isp.addVisit()).checklist).toMatchObject([
      { label: 'Check the light level' },
      { label: 'Test the speed' },
    ]);
  });

  test('an edit of a customer keeps a place and a payment that came in meanwhile', async () => {
    const { isp, device } = await ownerAt('customers');
    await device.see('No customers yet');
    await device.tap('Add customer');
    await device.field('Name').fill('আব্দুর রহিম');
    await device.field('Account number').fill('0042');
    await device.field('Phone').fill('01712345678');
    await device.field('Coordinates').fill('23.8');
    await device.field('Balance due (BDT)').fill('2,000');
    await device.tap('Save');
    await device.see(/is not a latitude and a longitude/);
    await look(device, 'customer-form');
    await device.field('Coordinates').fill('');
    await device.tap('Save');
    await device.see('BDT 2,000.00 due');

    await device.tap('Edit');
    await device.field('Address').fill('Lake Road');
    const [{ id: taskId, customerId }] = (await isp.technician.ok.get('/tasks')).items;
    const collect = () =>
      isp.technician.ok.post('/collections', {
        clientId: randomUUID(),
        customerId,
        amountMinor: 50_000,
        method: 'cash',
      });
    await isp.technician.ok.post(`/tasks/${taskId}/capture`, {
      clientId: randomUUID(),
      ...DHAKA,
      accuracyM: 9,
    });
    await collect();
    await isp.addTicket({ customerId });
    await isp.addVisit({ customerId });
    await device.tap('Save');
    await device.see('BDT 1,500.00 due');
    await device.see('23.81030, 90.41250');
    await device.see('No internet');
    await device.see('Scheduled');
    await look(device, 'customer');

    await device.tap('Edit');
    await device.field('Balance due (BDT)').fill('1600');
    await collect();
    await device.tap('Save');
    await device.see(/It is now BDT 1,000.00/);
    await device.tap('Save');
    await device.see('BDT 1,600.00 due');

    await device.tap('Deactivate');
    await device.tap('Deactivate');
    await device.see('Reactivate');
    await isp.addCustomer({ name: 'Someone Else' });
    await device.goto('customers');
    await device.see('Someone Else');
    await look(device, 'customers');
    await device.page.getByRole('searchbox').fill('রহিম');
    await device.seeNo('Someone Else');
    await device.see('Inactive');
  });

  test('a workbook with an unknown heading is mapped, previewed and imported', async () => {
    const { isp, device } = await ownerAt('import');
    await device.see('Bring in your customer list');
    await look(device, 'import-start');
    const rows = [
      ['Line', 'Name', 'Mobile', 'Password', 'Balance'],
      ['007', 'Rahim Uddin', '01712345678', 'hunter2', 300],
      ['008', null, '01811000222', 'hunter3', 0],
    ];
    await chooseFile(device, 'Choose a file', 'customers.xlsx', workbook({ Sheet1: rows }));
    await device.see('Say what the balance means');
    await look(device, 'import-questions');
    await device.page.getByRole('radio', { name: 'On deposit' }).click();
    await device.seeNo('Say what the balance means');
    await device.tap(/^Line/);
    await device.tap('Account number');
    await device.see('The row has no name');
    await device.text('BDT 300.00 in credit').scrollIntoViewIfNeeded();
    await look(device, 'import-preview');
    await device.tap('Import 1 customer');
    await device.see('Import finished');
    await look(device, 'import-done');
    expect((await isp.owner.ok.get('/customers')).items).toMatchObject([
      { accountNo: '007', balanceDueMinor: -30_000 },
    ]);
  });

  test('text in an unexpected encoding is shown as it reads, and waits for an answer', async () => {
    const { isp, device } = await ownerAt('import');
    const file = iconv.encode('Account,Name\n1,José\n2,Łukasz Wałęsa', 'windows-1250');
    await chooseFile(device, 'Choose a file', 'customers.csv', file);
    await device.see(/Row 3 reads "£ukasz Wa³êsa"/);
    expect(await device.button('Import 2 customers').isDisabled()).toBe(true);
    await look(device, 'import-encoding');
    await device.tap(/^Text encoding/);
    await device.tap('Central European');
    await device.see(/Row 3 reads "Łukasz Wałęsa"/);
    await look(device, 'import-encoding-chosen');
    await device.tap('Import 2 customers');
    await device.see('Import finished');
    expect((await isp.owner.ok.get('/customers?search=walesa')).items).toMatchObject([
      { name: 'Łukasz Wałęsa' },
    ]);
  });
});

test('an import that cannot be sent is offered again, and then shows its progress', async () => {
  const isp = await product.server.addIsp();
  const device = await product.signedIn(isp.manager);
  await device.goto('import');
  await chooseFile(device, 'Choose a file', 'customers.csv', csv(customerRows(12_000)));
  await device.button('Import 12,000 customers').waitFor();
  await device.setOffline(true);
  await device.tap('Import 12,000 customers');
  await device.see(/Import again to finish/);
  await device.setOffline(false);
  await device.tap('Import 12,000 customers');
  await device.see(/of 12,000 rows/);
  await device.screenshot('office-phone-import-progress');
  await device.text('Import finished').waitFor({ timeout: 90_000 });
  await device.see('12,000');
}, 150_000);
