import { dayOf } from '@workforce/domain';
import { DHAKA, PASSWORD, type Person, signIn } from '../support';
import * as make from './records';
import type { Request, World } from './world';

/** Makes the records that a call needs, and gives a request that succeeds if `me` has the rank. */
export type Case = (w: World, me: Person) => Promise<Request>;

const bare: Case = async () => ({});
const at = async (record: Promise<{ id: string }>, body?: object) => ({
  params: { id: (await record).id },
  body,
});
const today = (w: World) => dayOf(w.server.clock.now(), w.organisation.timeZone);

/** One for every staff route, with every id that the route takes. */
export const CASES: Record<string, Case> = {
  'POST /auth/logout': async (w, me) => ({ client: await signIn(w.server.app, me.email) }),
  'POST /auth/password': async () => ({
    body: { currentPassword: PASSWORD, newPassword: PASSWORD },
  }),
  'GET /me': bare,
  'GET /home': bare,
  'PATCH /organisation': async () => ({
    body: { autoStopHours: 10, geofence: { ...DHAKA, radiusM: 500 }, visitChecklist: ['Test'] },
  }),

  'GET /teams': bare,
  'POST /teams': async w => ({ body: { name: `Team ${w.next()}` } }),
  'PATCH /teams/:id': async w => ({
    params: { id: w.team.id },
    body: { name: `Team ${w.next()}` },
  }),
  'GET /users': bare,
  'GET /users/:id': async w => ({ params: { id: w.technician.id } }),
  'POST /users': async w => ({ body: make.staffFields(w) }),
  'PATCH /users/:id': async w =>
    at(w.owner.ok.post('/users', make.staffFields(w)), { ...make.staffFields(w), active: false }),

  'GET /customers': async w => {
    await make.customer(w);
    return { query: { search: 'customer' } };
  },
  'GET /customers/changes': async w => {
    await make.customer(w);
    return {};
  },
  'GET /customers/:id': w => at(make.customer(w)),
  'POST /customers': async w => ({ body: make.customerFields(w) }),
  'PATCH /customers/:id': w => at(make.customer(w), make.customerFields(w)),
  'POST /customers/import': async w => ({
    query: { runId: w.newId() },
    body: Buffer.from(`account,name\nA-${w.next()},Imported Customer\n`),
  }),
  'GET /customers/import': async w => {
    await w.manager.ok.post('/customers/import', Buffer.from('account,name\nB-1,Imported\n'));
    return {};
  },

  'POST /duty/checkin': async (w, me) => {
    await make.offDuty(w, me);
    return { body: { ...make.action(w), ...make.fix } };
  },
  'POST /duty/pings': async (w, me) => ({
    body: { sessionId: (await make.session(w, me)).id, pings: [make.ping(w)] },
  }),
  'POST /duty/checkout': async (w, me) => ({
    body: { ...make.action(w), sessionId: (await make.session(w, me)).id, ...DHAKA },
  }),
  'GET /duty/sessions': async (w, me) => ({
    query: { userId: (await make.session(w, me)).userId },
  }),
  'GET /duty/sessions/:id': (w, me) => at(make.session(w, me)),
  'GET /duty/sessions/:id/pings': (w, me) => at(make.session(w, me)),
  'POST /duty/sessions/:id/corrections': (w, me) =>
    at(make.session(w, me), { ...make.action(w), reason: 'Left early', endAt: 'now' }),
  'GET /duty/team': async w => {
    await make.session(w, w.technician);
    return {};
  },
  'GET /duty/hours': async (w, me) => ({
    query: { from: today(w), to: today(w), userId: (await make.session(w, me)).userId },
  }),
  'POST /duty/fence-preview': async () => ({ body: { lat: 0, lng: 0, radiusM: 200 } }),

  'GET /tickets': async (w, me) => ({
    query: { scope: 'team', customerId: (await make.ticket(w, me)).customerId, assigneeId: me.id },
  }),
  'POST /tickets': async (w, me) => ({
    body: {
      ...make.action(w),
      customerId: (await make.customer(w)).id,
      subject: 'Slow',
      priority: 'low',
      teamId: w.team.id,
      assigneeId: me.id,
    },
  }),
  'GET /tickets/:id': (w, me) => at(make.ticket(w, me)),
  'POST /tickets/:id/status': (w, me) =>
    at(make.ticket(w, me), { ...make.action(w), status: 'in_progress' }),
  'POST /tickets/:id/notes': async (w, me) => {
    const body = { ...make.action(w), text: 'Seen', photoKeys: [await make.photo(me)] };
    return at(make.ticket(w, me), body);
  },
  'POST /tickets/:id/assign': (w, me) =>
    at(make.ticket(w, me), { ...make.action(w), assigneeId: w.technician.id, teamId: w.team.id }),
  'POST /photos': async w => ({ query: make.action(w), body: make.photoForm() }),
  'GET /photos/:key': async (_w, me) => ({ params: { key: await make.photo(me) } }),

  'GET /visits': async (w, me) => {
    const { customerId, technicianId, ticketId } = await make.visit(w, me);
    return { query: { when: 'all', customerId, technicianId, ticketId } };
  },
  'POST /visits': async (w, me) => ({
    body: { ...make.action(w), ...(await make.visitFields(w, me)) },
  }),
  'GET /visits/:id': (w, me) => at(make.visit(w, me)),
  'PATCH /visits/:id': async (w, me) => {
    const body = await make.visitFields(w, w.technician);
    return at(make.visit(w, me), body);
  },
  'POST /visits/:id/status': (w, me) =>
    at(make.visit(w, me), { ...make.action(w), status: 'travelling' }),
  'POST /visits/:id/checklist': (w, me) =>
    at(make.visit(w, me), { ...make.action(w), index: 0, done: true }),

  'GET /tasks': async w => ({ query: { customerId: (await make.task(w)).customerId } }),
  'GET /tasks/:id': w => at(make.task(w)),
  'POST /tasks/:id/capture': w => at(make.task(w), { ...make.action(w), ...make.fix }),
  'POST /tasks/:id/skip': w => at(make.task(w), { ...make.action(w), reason: 'Gate locked' }),
  'POST /tasks/:id/assign': w => at(make.task(w), { assigneeId: w.technician.id }),

  'POST /collections': async w => ({ body: await make.collectionFields(w) }),
  'GET /collections': async (w, me) => ({
    query: { collectorId: (await make.collection(w, me)).collectorId },
  }),
  'GET /collections/totals': async (w, me) => ({
    query: { day: today(w), collectorId: (await make.collection(w, me)).collectorId },
  }),
  'GET /collections/:id': (w, me) => at(make.collection(w, me)),

  // One page, since alerts of the same instant fall on either side of a page's end at random.
  'GET /notifications': async (w, me) => {
    await make.alert(w, me);
    return { query: { limit: '200' } };
  },
  'POST /notifications/:id/read': (w, me) => at(make.alert(w, me)),
  'POST /notifications/read': async (w, me) => {
    await make.alert(w, me);
    return {};
  },
};
