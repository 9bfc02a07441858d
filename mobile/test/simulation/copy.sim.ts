import { HOUR_MS, dayOf } from '@workforce/domain';
import { describe, expect, test } from 'vitest';
import { clientOf } from '../../../server/test/support';
import type { Phone } from './phone';
import { gate, setUpScenes } from './scene';
import { FIX, screensOf } from './worker';

const { server, scene } = await setUpScenes();

function countsOf({ app, state }: Phone) {
  const account = state().session.account!;
  const today = dayOf(server.clock.now(), account.organisation.timeZone);
  return app.countWork(state().copy, app.selectOverlays(state()), { ...account, today });
}

describe('the copy', () => {
  test('with no network the app opens signed in, with work that no screen ever opened', async () => {
    const { phone, worker, isp, ticket, collect } = await scene();
    const sessionId = await phone.app.queueWork({ kind: 'checkIn', fix: FIX });
    const receipt = await collect(100);
    await phone.settle();
    const fetchedAt = server.clock.now();
    server.clock.advance(2 * HOUR_MS);
    await phone.setOnline(false);
    await phone.launch();

    const shown = screensOf(phone);
    const { session, copy } = phone.state();
    expect(session).toMatchObject({ phase: 'signedIn', account: { user: { id: worker.id } } });
    expect(shown.session?.id).toBe(sessionId);
    expect(shown.ticket(ticket.id)).toMatchObject({ customer: worker.customer, events: [] });
    expect(shown.visit(worker.visit.id)).toMatchObject({ customer: worker.customer });
    expect(shown.task(worker.task.id)?.status).toBe('pending');
    expect([Object.keys(copy.tables.collection), Object.keys(copy.tables.team)]).toEqual([
      [receipt],
      [isp.team.id],
    ]);
    expect(copy.sweeps.ticket?.at).toBe(fetchedAt);
  });

  test("Home's counts are the server's, and follow waiting work", async () => {
    const { phone, worker, ticket } = await scene();
    const { queueWork, request } = phone.app;
    expect(countsOf(phone)).toEqual(await request({ url: '/home' }));
    await phone.setOnline(false);
    await queueWork({ kind: 'ticketMove', ticket, status: 'in_progress' });
    await queueWork({ kind: 'ticketMove', ticket, status: 'resolved' });
    const step = { status: 'failed', failReason: 'Nobody home' } as const;
    await queueWork({ kind: 'visitStep', visit: worker.visit, step });
    await queueWork({ kind: 'capture', task: worker.task, place: FIX });
    const offline = countsOf(phone);
    expect(offline).toMatchObject({ openTickets: 1, visitsToday: 0, pendingTasks: 0 });
    await phone.setOnline(true);
    expect(offline).toEqual(await request({ url: '/home' }));
  });

  test('an alert fetches the new ticket ahead, and a refresh drops one that was taken away', async () => {
    const { phone, isp, office, worker, ticket } = await scene();
    const { nextAfter } = await phone.app.pollAlerts();
    server.clock.advance(60_000);
    const assignment = { clientId: crypto.randomUUID(), assigneeId: isp.manager.id };
    await office.post(`/tickets/${ticket.id}/assign`, assignment);
    const fresh = await isp.addTicket({ assigneeId: worker.id });
    await phone.app.pollAlerts(nextAfter);
    await phone.settle();
    await phone.setOnline(false);
    await phone.launch();
    expect(screensOf(phone).ticket(fresh.id)?.customer.addressText).toBe('House 1, Road 2');
    expect(screensOf(phone).ticket(ticket.id)).toBeUndefined();
  });

  test('a refresh never hides a waiting change', async () => {
    const { phone, ticket, worker } = await scene();
    phone.network.fault = call => (call.method === 'POST' ? 'lostRequest' : undefined);
    await phone.app.queueWork({ kind: 'ticketMove', ticket, status: 'in_progress' });
    await phone.app.queueWork({ kind: 'visitTick', visit: worker.visit, index: 1, done: true });
    await phone.app.refreshRecords();
    expect(screensOf(phone).ticket(ticket.id)).toMatchObject({
      status: 'in_progress',
      waiting: true,
    });
    expect(screensOf(phone).visit(worker.visit.id)?.checklist[1]?.done).toBe(true);
  });

  test('a slow read from before a write cannot put the old state back, even for one frame', async () => {
    const { phone, worker } = await scene();
    const slow = gate();
    phone.network.hold = call => (call.method === 'GET' ? slow.opened : undefined);
    const refreshing = phone.app.refreshRecords();
    await phone.settle();
    const step = { status: 'travelling' } as const;
    await phone.app.queueWork({ kind: 'visitStep', visit: worker.visit, step });
    await phone.app.queueWork({ kind: 'checkIn', fix: FIX });
    const frames = new Set<string>();
    phone.store.subscribe(() => {
      const shown = screensOf(phone);
      frames.add(`${shown.visit(worker.visit.id)?.status}, ${shown.session?.status}`);
    });
    await phone.settle();
    slow.open();
    await refreshing;
    await phone.setOnline(false);
    expect([...frames]).toEqual(['travelling, open']);
    await phone.launch();
    expect(screensOf(phone).visit(worker.visit.id)?.status).toBe('travelling');
  });

  test('coming to the front shows a stop that the server made meanwhile', async () => {
    const { phone } = await scene();
    await phone.app.queueWork({ kind: 'checkIn', fix: FIX });
    await phone.settle();
    server.clock.advance(13 * HOUR_MS);
    expect(screensOf(phone).session).not.toBeNull();
    await phone.comeToFront();
    expect(screensOf(phone).session).toBeNull();
  });
});

describe('the sign-in', () => {
  test('a 401 opens sign-in and clears the token and the cache, but not the outbox', async () => {
    const { phone, worker, office, collect } = await scene();
    await clientOf(server.app, JSON.parse(phone.vault()!).token).ok.post('/auth/logout');
    const id = await collect(100);
    await phone.settle();
    expect(phone.state().session).toEqual({ phase: 'signedOut', account: null, expired: true });
    expect(phone.vault()).toBeNull();
    expect([...phone.disk.keys()]).toEqual([expect.stringMatching(`/outbox/${id}$`)]);
    await phone.signIn(worker);
    expect(await office.get(`/collections/${id}`)).toMatchObject({ collectorId: worker.id });
  });

  test('signing out revokes the token and stops what was started for the account', async () => {
    const { phone, worker } = await scene();
    const told: string[] = [];
    phone.app.whileSignedIn(({ user }) => {
      told.push(`start ${user.id}`);
      return () => told.push('stop');
    });
    const { token } = JSON.parse(phone.vault()!);
    const signingOut = phone.app.signOut();
    expect(told).toEqual([`start ${worker.id}`, 'stop']);
    await signingOut;
    await phone.settle();
    expect((await clientOf(server.app, token).get('/me')).status).toBe(401);
  });

  test('behind the biometric lock nothing of the account is loaded or sent', async () => {
    const { phone, worker, collect, summary } = await scene();
    await phone.app.setBiometricLock(true);
    await phone.setOnline(false);
    await collect(100);
    await phone.settle();
    phone.network.fault = () => undefined;
    phone.network.log.length = 0;
    await phone.launch();
    expect(phone.state().session.phase).toBe('locked');
    expect(JSON.stringify(phone.state())).not.toContain(worker.id);
    expect(phone.network.log).toEqual([]);

    phone.app.leaveLock();
    expect(phone.state().session.phase).toBe('signedOut');
    await phone.launch();
    await phone.app.unlock();
    await phone.settle();
    expect([phone.state().session.phase, summary().waiting]).toEqual(['signedIn', 0]);
  });
});
