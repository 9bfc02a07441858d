import { sql } from 'kysely';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import type { Json, Person } from '../server/test/support';
import { setUpProduct } from './support';

const product = setUpProduct();

const patiently = { timeout: 20_000 };
const onServer = (person: Person, ticket: Json) =>
  expect.poll(() => person.ok.get(`/tickets/${ticket.id}`), patiently);

it('acceptance check 6: a move and a note both show on the timeline, and staff cannot close', async () => {
  const isp = await product.server.addIsp();
  const ticket = await isp.addTicket();
  const phone = await product.signedIn(isp.technician);
  await phone.openTab('Tickets');
  await phone.tap(/No internet/);

  await phone.button('Start work').dblclick();
  await phone.tap('Add note');
  await phone.field('Note').fill('Replaced the <b>drop</b> cable');
  await phone.tap('Save note');
  await phone.see('Note added');
  await phone.see('Started work');
  await phone.see('Replaced the <b>drop</b> cable');
  await onServer(isp.manager, ticket).toMatchObject({
    status: 'in_progress',
    events: [{ type: 'status' }, { type: 'note' }],
  });

  await phone.tap('Resolve');
  await phone.button('Reopen').waitFor();
  expect(await phone.button(/Close/).count()).toBe(0);
  await onServer(isp.manager, ticket).toMatchObject({ status: 'resolved' });

  const desk = await product.signedIn(isp.manager, { size: 'desk' });
  await desk.goto(`tickets/${ticket.id}`);
  await desk.tap('Close ticket');
  await desk.see('A closed ticket cannot be reopened.');
  await desk.tap('Close ticket');
  await onServer(isp.manager, ticket).toMatchObject({ status: 'closed' });
});

it('sends a note with three photos, which a manager can then open', async () => {
  const isp = await product.server.addIsp();
  const ticket = await isp.addTicket();
  const phone = await product.signedIn(isp.technician);
  await phone.goto(`tickets/${ticket.id}`);
  await phone.tap('Add note');
  for (const [index, background] of ['teal', 'orange', 'navy'].entries()) {
    const buffer = await sharp({ create: { width: 640, height: 480, channels: 3, background } })
      .jpeg()
      .toBuffer();
    const chooser = phone.page.waitForEvent('filechooser');
    await phone.tap('Add photo');
    await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    await phone.button(`Remove photo ${index + 1}`).waitFor();
  }
  expect(await phone.button('Add photo').count()).toBe(0);
  await phone.tap('Save note');
  await phone.see('Required');
  await phone.field('Note').fill('The splice box');
  await phone.tap('Save note');
  await onServer(isp.manager, ticket).toMatchObject({ events: [{ photoKeys: { length: 3 } }] });

  const desk = await product.signedIn(isp.manager, { size: 'desk' });
  await desk.goto(`tickets/${ticket.id}`);
  await desk.button('Photo 2').locator('img').waitFor({ state: 'attached' });
  await desk.tap('Photo 2');
  const enlarged = desk.page.getByRole('dialog').locator('img');
  await expect
    .poll(() => enlarged.evaluate(image => Reflect.get(image, 'naturalWidth')), patiently)
    .toBe(640);
});

it('raises a ticket, keeping the form through a failed try, and a manager assigns it', async () => {
  const isp = await product.server.addIsp();
  await isp.addCustomer({ name: 'Rahima Begum' });
  const raiser = await isp.addStaff('contractor', { teamIds: [] });
  const phone = await product.signedIn(raiser);
  await phone.openTab('Tickets');
  await phone.see('No tickets');
  await phone.tap('Raise a ticket');
  await phone.tap('Raise ticket');
  await phone.see('Choose a customer');
  await phone.tap(/^Customer:/);
  await phone.tap(/Rahima Begum/);
  await phone.field('Subject').fill('Cable hangs over the road');
  await phone.page.getByRole('radio', { name: 'Urgent' }).click();

  await phone.setOffline(true);
  await phone.tap('Raise ticket');
  await phone.see(/No connection/);
  await phone.setOffline(false);
  await phone.tap('Raise ticket');
  await phone.see('Ticket #1');
  await phone.tap('Back');
  await phone.openTab('Raised');
  await phone.see('Cable hangs over the road');

  const desk = await product.signedIn(isp.manager, { size: 'desk' });
  await desk.openTab('Tickets');
  await desk.tap(/Cable hangs over the road/);
  await desk.tap('Assign');
  await desk.tap('Assigned to: Unassigned');
  await desk.page.getByRole('button', { name: /The Technician/ }).click();
  await desk.button('Save').click();
  await desk.see('Assigned to The Technician');
  await desk.tap('Back');
  await desk.seeNo('Unassigned');
  expect((await isp.technician.ok.get('/tickets')).items).toMatchObject([
    { number: 1, priority: 'urgent' },
  ]);
});

it('filters by status and priority, and pages through a long list', async () => {
  const isp = await product.server.addIsp();
  await isp.addTicket({ subject: 'The oldest', priority: 'urgent' });
  await product.server.sql(
    isp.organisation.id,
    sql`insert into tickets (number, customer_id, subject, description, priority, status, team_id,
          raised_by, created_at, updated_at)
        select n, customer_id, 'Fault ' || n, '', 'low', case when n = 7 then 'closed' else 'open' end,
          team_id, raised_by, created_at, updated_at
        from tickets, generate_series(2, 130) n`,
  );
  const phone = await product.signedIn(isp.technician);
  await phone.openTab('Tickets');
  await phone.openTab('Team');
  await phone.see('Fault 130');
  await phone.page.mouse.move(200, 500);
  await expect
    .poll(
      async () => {
        await phone.page.mouse.wheel(0, 3000);
        return phone.text('The oldest').count();
      },
      { timeout: 60_000, interval: 100 },
    )
    .toBe(1);

  await phone.tap('Priority: any');
  await phone.tap('Urgent');
  await phone.seeNo(/^Fault/);
  await phone.page.getByRole('radio', { name: 'Closed' }).click();
  await phone.see('None match these filters.');
  await phone.tap('Priority: Urgent');
  await phone.tap('Low');
  await phone.see('Fault 7');
});
