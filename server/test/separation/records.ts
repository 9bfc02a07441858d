import sharp from 'sharp';
import { DHAKA, type Json, PASSWORD, type Person } from '../support';
import type { World } from './world';

const JPEG = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

export function photoForm() {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(JPEG)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export const action = (w: World) => ({ clientId: w.newId() });

export const staffFields = (w: World) => ({
  name: `Person ${w.next()}`,
  phone: `0171${String(w.next()).padStart(7, '0')}`,
  role: 'field',
  teamIds: [w.team.id],
  password: PASSWORD,
});

export const customerFields = (w: World) => ({
  name: `Customer ${w.next()}`,
  accountNo: `A-${w.next()}`,
  ...DHAKA,
});

export const customer = (w: World, fields: Json = {}) =>
  w.addCustomer({ ...customerFields(w), ...fields });

export const ticket = async (w: World, me: Person) =>
  w.addTicket({ customerId: (await customer(w)).id, assigneeId: me.id });

export async function visitFields(w: World, me: Person) {
  const { id, customerId } = await ticket(w, me);
  const checklist = [{ label: 'Test the line', done: false }];
  return {
    customerId,
    ticketId: id,
    technicianId: me.id,
    scheduledAt: w.server.clock.iso(),
    checklist,
  };
}

export const visit = async (w: World, me: Person) => w.addVisit(await visitFields(w, me));

export const photo = async (me: Person) => (await me.ok.post('/photos', photoForm())).key;

export async function task(w: World) {
  const { id } = await customer(w, { lat: null, lng: null });
  return (await w.manager.ok.get(`/tasks?customerId=${id}`)).items[0];
}

export const collectionFields = async (w: World) => ({
  ...action(w),
  customerId: (await customer(w)).id,
  amountMinor: 150_000,
  method: 'cash',
  note: 'For January',
});

export const collection = async (w: World, me: Person) =>
  me.ok.post('/collections', await collectionFields(w));

export const fix = { ...DHAKA, accuracyM: 10 };

export const ping = (w: World) => ({ id: w.newId(), at: w.server.clock.iso(), ...fix });

export async function offDuty(w: World, me: Person) {
  const { items } = await me.ok.get('/duty/sessions?limit=200');
  for (const { id } of items.filter((one: Json) => one.status === 'open')) {
    await me.ok.post('/duty/checkout', { ...action(w), sessionId: id });
  }
}

/** A new open session with one ping. */
export async function session(w: World, me: Person) {
  await offDuty(w, me);
  const opened = await me.ok.post('/duty/checkin', { ...action(w), ...fix });
  await me.ok.post('/duty/pings', { sessionId: opened.id, pings: [ping(w)] });
  return opened;
}

export async function alert(w: World, me: Person) {
  const assigner = me === w.manager ? w.owner : w.manager;
  const { id } = await w.addTicket({ customerId: (await customer(w)).id, assigneeId: null });
  await assigner.ok.post(`/tickets/${id}/assign`, { ...action(w), assigneeId: me.id });
  return (await me.ok.get('/notifications?limit=200')).items.find(
    (one: Json) => one.targetId === id,
  );
}
