import { HOUR_MS, MINUTE_MS } from '@workforce/domain';
import { describe, expect, test } from 'vitest';
import { MORNING, gate, setUpScenes } from './scene';
import { FIX, screensOf } from './worker';

const { server, scene } = await setUpScenes();

describe('queueing', () => {
  test('the rules are applied first, and refused work leaves nothing behind', async () => {
    const { phone, worker, ticket, collect, note, writes } = await scene();
    const { queueWork } = phone.app;
    await phone.setOnline(false);
    const { visit, task } = worker;
    await queueWork({ kind: 'visitStep', visit, step: { status: 'travelling' } });
    const refusals = await Promise.all(
      [
        queueWork({ kind: 'checkIn', fix: { ...FIX, accuracyM: 101 } }),
        queueWork({ kind: 'checkOut' }),
        queueWork({ kind: 'ticketMove', ticket, status: 'resolved' }),
        queueWork({ kind: 'visitStep', visit, step: { status: 'on_site', lat: 24, lng: 90 } }),
        queueWork({ kind: 'capture', task, place: { ...FIX, accuracyM: 51 } }),
        collect(0),
        note('  '),
        note('Four photos', 4),
      ].map(refused => refused.catch(error => phone.app.toFailure(error).code)),
    );
    expect(refusals).toEqual([
      ...['poor_accuracy', 'off_duty', 'illegal_move', 'too_far', 'poor_accuracy'],
      ...['amount_not_positive', 'malformed', 'malformed'],
    ]);
    expect(phone.state().outbox.items).toHaveLength(1);
    expect(new Set(writes())).toEqual(new Set(['status']));
  });

  test('a full phone says that the work was not saved, and neither shows nor sends it', async () => {
    const { phone, ticket, note, collect, writes } = await scene();
    phone.diskFull = true;
    await expect(note('Fibre cut', 1)).rejects.toMatchObject({ code: 'not_saved' });
    await expect(collect(100)).rejects.toMatchObject({ code: 'not_saved' });
    await phone.settle();
    expect([screensOf(phone).ticket(ticket.id)?.events, writes()]).toEqual([[], []]);
  });

  test('a second pending receipt counts the first', async () => {
    const { phone, collect } = await scene();
    await phone.setOnline(false);
    await Promise.all([collect(50_000), collect(30_000)]);
    expect(phone.state().outbox.items).toMatchObject([
      { receipt: { remainingDueMinor: 150_000 } },
      { receipt: { remainingDueMinor: 120_000 } },
    ]);
  });

  test('unreadable items stay on disk and do not take the others with them', async () => {
    const { phone, office, collect, summary } = await scene();
    await phone.setOnline(false);
    const ids = await Promise.all([1, 2, 3, 4, 5].map(amount => collect(amount)));
    const keys = ids.map(id => [...phone.disk.keys()].find(key => key.endsWith(id))!);
    phone.disk.set(keys[1]!, '{"v":1,"id":');
    phone.disk.set(keys[2]!, phone.disk.get(keys[2]!)!.replace('"v":1', '"v":2'));
    phone.badRows.add(keys[3]!);
    phone.network.fault = () => undefined;
    await phone.launch();
    const { items } = await office.get('/collections');
    expect(items.map((one: { amountMinor: number }) => one.amountMinor).sort()).toEqual([1, 5]);
    expect(summary()).toMatchObject({ waiting: 0, unreadable: 3 });
    expect(keys.filter(key => phone.disk.has(key))).toEqual(keys.slice(1, 4));
  });
});

describe('time', () => {
  test('a phone set an hour wrong records the true time', async () => {
    const { phone, phoneClock, office } = await scene();
    phoneClock.errorMs = HOUR_MS;
    await phone.setOnline(false);
    const id = await phone.app.queueWork({ kind: 'checkIn', fix: FIX });
    server.clock.advance(3 * HOUR_MS);
    await phone.setOnline(true);
    expect(await office.get(`/duty/sessions/${id}`)).toMatchObject({ startAt: MORNING });
  });

  test('uneven network delays move the times, but break neither the order nor the rules', async () => {
    const { phone, office, worker, ticket, note, summary } = await scene();
    await phone.setOnline(false);
    for (const kind of ['checkIn', 'ping', 'checkOut', 'checkIn'] as const) {
      await phone.app.queueWork({ kind, fix: FIX });
      server.clock.advance(1000);
    }
    await note('First');
    await note('Second');
    await phone.settle();
    const delays = [19_000, 0, 15_000, 0, 19_000, 0];
    phone.network.fault = () => {
      server.clock.advance(delays.shift() ?? 0);
      return undefined;
    };
    await phone.app.flushOutbox();
    expect(summary()).toMatchObject({ waiting: 0, pings: 0, rejected: 0 });
    const [second, first] = (await office.get(`/duty/sessions?userId=${worker.id}`)).items;
    expect([first.status, second.status]).toEqual(['closed', 'open']);
    expect((await office.get(`/duty/sessions/${first.id}/pings`)).items).toHaveLength(1);
    const { events } = await office.get(`/tickets/${ticket.id}`);
    expect(events).toMatchObject([{ text: 'First' }, { text: 'Second' }]);
  });

  test('a clock set back while work waits neither reorders it nor has it refused', async () => {
    const { phone, phoneClock, office, ticket, note, summary } = await scene();
    await phone.setOnline(false);
    await note('First');
    phoneClock.errorMs = -HOUR_MS;
    await note('Second');
    phone.network.fault = () => undefined;
    await phone.launch();
    expect(summary()).toMatchObject({ waiting: 0, rejected: 0 });
    const { events } = await office.get(`/tickets/${ticket.id}`);
    expect(events).toMatchObject([{ text: 'First' }, { text: 'Second' }]);
  });
});

describe('sending', () => {
  test('a flush sends with every timer frozen and no word from the network', async () => {
    const { phone, collect, summary } = await scene();
    phone.network.fault = () => 'lostRequest';
    await collect(100);
    await phone.app.flushOutbox();
    phone.network.fault = () => undefined;
    await phone.app.flushOutbox();
    expect(summary().waiting).toBe(0);
  });

  test('left alone, it tries again at growing intervals of at most five minutes', async () => {
    const { phone, collect, writes } = await scene();
    phone.inForeground = false;
    phone.network.fault = () => 'gateway502';
    await collect(100);
    await phone.settle();
    const triesIn = async (seconds: number) => {
      const before = writes().length;
      for (let second = 0; second < seconds; second += 1) {
        server.clock.advance(1000);
        await phone.runTimers();
      }
      return writes().length - before;
    };
    expect(await triesIn(14)).toBeGreaterThanOrEqual(3);
    await triesIn(600);
    const later = await triesIn(900);
    expect(later).toBeGreaterThanOrEqual(3);
    expect(later).toBeLessThanOrEqual(6);
  });

  test('after a 429 nothing is sent until Retry-After has passed', async () => {
    const { phone, collect, writes, summary } = await scene();
    phone.network.fault = () => 'tooMany429';
    await collect(100);
    await phone.settle();
    phone.network.fault = () => undefined;
    server.clock.advance(29_000);
    await collect(200);
    await phone.app.flushOutbox();
    expect(writes()).toHaveLength(1);
    server.clock.advance(1000);
    await phone.app.flushOutbox();
    expect(summary().waiting).toBe(0);
  });

  test.each(['portalPage', 'portalRefusal', 'portalJson'] as const)(
    'a captive portal (%s) counts as no network',
    async fault => {
      const { phone, ticket, collect, summary } = await scene();
      phone.network.fault = () => fault;
      await collect(100);
      await phone.app.refreshRecords();
      await phone.settle();
      expect(summary()).toMatchObject({ waiting: 1, rejected: 0, problem: { code: 'no_network' } });
      expect(screensOf(phone).ticket(ticket.id)).toBeDefined();
    },
  );

  test('a slow photo holds up its own ticket, but not cash or pings', async () => {
    const { phone, ticket, note, collect, writes, summary } = await scene();
    const slow = gate();
    phone.network.hold = call => (call.path === '/photos' ? slow.opened : undefined);
    await phone.app.queueWork({ kind: 'checkIn', fix: FIX });
    await note('See the photo', 1);
    await phone.app.queueWork({ kind: 'ticketMove', ticket, status: 'in_progress' });
    await collect(100);
    await phone.app.queueWork({ kind: 'ping', fix: FIX });
    await phone.app.flushOutbox();
    expect(writes().sort()).toEqual(['checkin', 'collections', 'photos', 'pings']);
    slow.open();
    await phone.settle();
    expect(writes().slice(4)).toEqual(['notes', 'status']);
    expect([summary().waiting, phone.photos.size]).toEqual([0, 0]);
  });

  test('an item that always meets a 500 holds up only its own record', async () => {
    const { phone, ticket, note, collect } = await scene();
    phone.network.fault = call => (call.path.endsWith('/notes') ? 'error500' : undefined);
    await note('Stuck');
    await phone.app.queueWork({ kind: 'ticketMove', ticket, status: 'in_progress' });
    await collect(100);
    await phone.app.flushOutbox();
    expect(phone.state().outbox.items).toMatchObject([
      { kind: 'ticketNote' },
      { kind: 'ticketMove' },
    ]);
  });

  test('pings wait for the visit step that excuses them', async () => {
    const { phone, isp, office, worker } = await scene();
    const geofence = { lat: FIX.lat, lng: FIX.lng, radiusM: 200 };
    await isp.owner.ok.patch('/organisation', { geofence, pauseFenceDuringVisits: true });
    await phone.launch();
    const id = await phone.app.queueWork({ kind: 'checkIn', fix: FIX });
    phone.network.fault = call => (call.path.startsWith('/visits/') ? 'error500' : undefined);
    const step = { status: 'travelling' } as const;
    await phone.app.queueWork({ kind: 'visitStep', visit: worker.visit, step });
    for (let count = 0; count < 10; count += 1) {
      await phone.settle();
      server.clock.advance(5 * MINUTE_MS);
      await phone.app.queueWork({ kind: 'ping', fix: { ...FIX, lat: 24 } });
    }
    await phone.settle();
    phone.network.fault = () => undefined;
    await phone.app.flushOutbox();
    expect((await office.get(`/duty/sessions/${id}/pings`)).items).toHaveLength(10);
    expect(await office.get(`/duty/sessions/${id}`)).toMatchObject({ status: 'open' });
  });
});

describe('rejections', () => {
  test('rejected cash keeps its reason through a restart, cannot be discarded, and can be retried', async () => {
    const { phone, office, worker, collect, note, summary } = await scene();
    await office.patch(`/customers/${worker.customer.id}`, { active: false });
    const id = await collect(100);
    await note('The rest goes on');
    await phone.settle();
    await phone.app.discardItem(id);
    await phone.launch();
    expect(phone.state().outbox.items).toMatchObject([
      { id, rejection: { code: 'customer_inactive' } },
    ]);
    await office.patch(`/customers/${worker.customer.id}`, { active: true });
    await phone.app.retryItem(id);
    await phone.settle();
    expect(summary()).toMatchObject({ waiting: 0, rejected: 0 });
    expect(await office.get(`/collections/${id}`)).toMatchObject({ amountMinor: 100 });
  });

  test("a check-in that is too old is rejected with its session's work, and discarded with it", async () => {
    const { phone, summary } = await scene();
    await phone.setOnline(false);
    const id = await phone.app.queueWork({ kind: 'checkIn', fix: FIX });
    await phone.app.queueWork({ kind: 'ping', fix: FIX });
    await phone.app.queueWork({ kind: 'ping', fix: FIX });
    server.clock.advance(73 * HOUR_MS);
    await phone.setOnline(true);
    expect([summary().rejected, screensOf(phone).session]).toEqual([2, null]);
    await phone.app.discardItem(id);
    expect(summary().rejected).toBe(0);
  });

  test('a note is kept although the ticket has gone to someone else, which then leaves the phone', async () => {
    const { phone, isp, office, ticket, note } = await scene();
    await phone.setOnline(false);
    await note('Written in the stairwell', 1);
    const assignment = { clientId: crypto.randomUUID(), assigneeId: isp.manager.id };
    await office.post(`/tickets/${ticket.id}/assign`, assignment);
    await phone.setOnline(true);
    const { events } = await office.get(`/tickets/${ticket.id}`);
    expect(events).toContainEqual(expect.objectContaining({ text: 'Written in the stairwell' }));
    expect(phone.state().outbox.items).toEqual([]);
    expect(screensOf(phone).ticket(ticket.id)).toBeUndefined();
  });
});
