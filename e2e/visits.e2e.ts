import { DAY_MS, addDays, dayOf } from '@workforce/domain';
import { expect, it } from 'vitest';
import { DHAKA, type Json, type Person } from '../server/test/support';
import { setUpProduct } from './support';

const product = setUpProduct();

const onServer = (person: Person, path: string) =>
  expect.poll(() => person.ok.get(path), { timeout: 20_000 });
const steps = (...labels: string[]) => labels.map(label => ({ label, done: false }));

it('runs a whole visit at the door, and resolves its ticket', async () => {
  const isp = await product.server.addIsp();
  const { id: ticketId, customerId } = await isp.addTicket();
  const checklist = steps('Test the signal', 'Tidy the cable');
  const visit = await isp.addVisit({ ticketId, customerId, checklist });
  const phone = await product.signedIn(isp.technician, { position: DHAKA });
  await phone.openTab('Visits');
  await phone.tap(/Test Customer/);
  await phone.tap('Start travel');
  await phone.tap('Arrived');
  await phone.see('0 of 2 done');
  await phone.page.getByRole('checkbox', { name: 'Test the signal' }).click();
  await phone.tap('Complete visit');
  await phone.see('1 of 2 checklist steps not ticked');
  await phone.tap('Complete');
  await phone.see('Write a note on what was done');
  await phone.field('What was done').fill('New connector fitted');
  await phone.tap('Complete');
  await phone.tap('Resolve ticket');

  await onServer(isp.manager, `/visits/${visit.id}`).toMatchObject({
    status: 'completed',
    note: 'New connector fitted',
    arrivedLat: DHAKA.lat,
    overrideNote: null,
    checklist: [{ done: true }, { done: false }],
  });
  await onServer(isp.manager, `/tickets/${ticketId}`).toMatchObject({ status: 'resolved' });
  await phone.tap('Back');
  await phone.see('Completed');
});

it('runs a whole visit from 1.1 km away with an override that the manager sees', async () => {
  const isp = await product.server.addIsp();
  const visit = await isp.addVisit();
  const position = { ...DHAKA, lat: DHAKA.lat + 0.01 };
  const phone = await product.signedIn(isp.technician, { position });
  await phone.goto(`visits/${visit.id}`);
  await phone.tap('Start travel');
  await phone.tap('Arrived');
  await phone.see('You are 1.1 km from the customer');
  await phone.tap('Arrive anyway');
  await phone.see('Write a short note for your manager');
  await phone.field('Note for your manager').fill('The fault is at the junction box');
  await phone.tap('Arrive anyway');
  await phone.button('Complete visit').click();
  await phone.field('What was done').fill('Spliced');
  await phone.tap('Complete');
  await onServer(isp.manager, `/visits/${visit.id}`).toMatchObject({
    status: 'completed',
    overrideDistanceM: 1112,
  });

  const desk = await product.signedIn(isp.manager, { size: 'desk' });
  await desk.openTab('Visits');
  await desk.tap(/Test Customer/);
  await desk.see('Override: 1.1 km away');
  await desk.see('The fault is at the junction box');
});

it('marks an overdue visit in Today and on the map, and alerts managers when it fails', async () => {
  const isp = await product.server.addIsp();
  await isp.addVisit({ scheduledAt: product.server.clock.iso(-2 * DAY_MS) });
  const phone = await product.signedIn(isp.technician);
  await phone.openTab('Visits');
  await phone.see('Overdue');
  await phone.tap('Map');
  await phone.see('23.81030, 90.41250');
  await phone.tap(/Test Customer.*Overdue/);
  await phone.tap('Fail visit');
  await phone.page.getByRole('radio', { name: 'Customer not home' }).click();
  await phone.tap('Mark as failed');
  await onServer(isp.manager, '/notifications').toMatchObject({
    items: [{ body: 'The Technician: Customer not home' }],
  });
  await phone.tap('Back');
  await phone.see('No visits today');
});

it("schedules a ticket's visit on the organisation's clock, reassigns it and cancels it", async () => {
  const isp = await product.server.addIsp();
  const other = await isp.addStaff('field');
  const ticket = await isp.addTicket();
  const day = addDays(dayOf(Date.now(), 'Asia/Dhaka'), 2);
  const desk = await product.signedIn(isp.manager, { size: 'desk' });
  await desk.goto(`tickets/${ticket.id}`);
  await desk.tap('Schedule a visit');
  await desk.field('When date').fill(day);
  await desk.field('When time').fill('14:30');
  await desk.field('Checklist').fill('Test the signal\n\nTidy the cable');
  await desk.tap('Schedule visit');
  await desk.see('0 of 2 done');
  const upcoming = async (person: Person): Promise<Json[]> =>
    (await person.ok.get('/visits?when=upcoming')).items;
  expect(await upcoming(isp.technician)).toMatchObject([
    { ticketId: ticket.id, customerId: ticket.customerId, scheduledAt: `${day}T08:30:00.000Z` },
  ]);

  await desk.tap('Edit');
  await desk.tap('Technician: The Technician');
  await desk.tap(/The Field/);
  await desk.button('Save').click();
  await desk.tap('Cancel visit');
  await desk.see('The Field will be told. This cannot be undone.');
  await desk.tap('Cancel visit');
  await expect.poll(() => upcoming(other)).toMatchObject([{ status: 'cancelled' }]);
  expect(await upcoming(isp.technician)).toEqual([]);
  await desk.tap('Back');
  await desk.see('Ticket #1');
  await desk.see('Visit: cancelled');
});
