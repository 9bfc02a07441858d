import { expect } from 'vitest';
import { clientOf, type Isp, type TestServer } from '../../../server/test/support';
import type { Work } from '../../src/services/outbox';
import { type Deed, checkServerHolds } from './ledger';
import { simulatedPhone } from './phone';
import type { Schedule, Step } from './schedule';
import { type Worker, addWorker, chooseWork, screensOf } from './worker';

const STEP_MS = 20_000;

export interface Tally {
  accepted: number;
  rejected: number;
  kills: number;
  faults: number;
}

/** Plays one schedule on a phone that two people share, then checks what the server holds. */
export async function runSchedule(server: TestServer, isps: Isp[], plan: Schedule, tally: Tally) {
  const { clock } = server;
  const workers = [await addWorker(isps[0]!, clock.iso())];
  const now = () => clock.now() + plan.clockErrorMinutes * 60_000;
  const phone = simulatedPhone(server.app, { now });
  const deeds: Deed[] = [];
  const oversights: string[] = [];
  let worker = workers[0]!;
  let copyIsOnDisk = true;

  /** Runs at every change of state: no frame may show a stranger's data or lose accepted work. */
  function watchScreens() {
    const { session, outbox, copy } = phone.state();
    const own = workers.find(({ id }) => id === session.account?.user.id);
    const visible = new Set([
      ...outbox.items.flatMap(item => [item.id, item.recordId]),
      ...Object.values(copy.tables).flatMap(table => Object.keys(table)),
    ]);
    for (const other of workers.filter(one => one !== own)) {
      const ids = [other.visit, other.task, ...other.tickets, ...deeds.filter(d => d.by === other)];
      if (ids.some(({ id }) => visible.has(id))) oversights.push("Another account's data showed");
    }
    if (!own || plan.officeActs || !copyIsOnDisk) return;
    const shown = screensOf(phone);
    const accepted = deeds.filter(deed => deed.by === own && deed.accepted);
    for (const { id, work } of accepted) {
      const events = 'ticket' in work ? shown.ticket(work.ticket.id)?.events : undefined;
      if (events && events.filter(event => event.id === id).length !== 1) {
        oversights.push(`A ${work.kind} did not show exactly once`);
      }
    }
  }

  async function launch() {
    await phone.launch();
    phone.store.subscribe(watchScreens);
  }

  async function beSignedIn() {
    if (phone.isDead()) {
      tally.kills += 1;
      await phone.settle();
      await launch();
    }
    if (phone.state().session.account?.user.id !== worker.id) {
      await phone.signIn(worker).catch(() => phone.settle());
    }
    return !phone.isDead() && phone.state().session.account?.user.id === worker.id;
  }

  async function doWork(work: Work) {
    const at = clock.now();
    const sessionId = screensOf(phone).session?.id;
    const before = new Set(phone.disk.keys());
    const id = await phone.unlessKilled(phone.app.queueWork(work)).catch((error: unknown) => {
      const excuses = ['not_saved', 'signed_out', ...(plan.officeActs ? ['illegal_move'] : [])];
      expect(excuses).toContain(phone.app.toFailure(error).code);
    });
    // Killed after the write and before the screen heard of it: not accepted, but it will be sent.
    const written = [...phone.disk.keys()].find(
      key => key.includes('/outbox/') && !before.has(key),
    );
    if (id || (written && phone.isDead())) {
      const deed = { work, at, sessionId, by: worker, accepted: Boolean(id) };
      deeds.push({ ...deed, id: id || written!.split('/').pop()! });
    }
  }

  async function officeActs({ deed, pick }: Extract<Step, { type: 'office' }>) {
    const { manager } = worker.isp;
    const ticket = `/tickets/${worker.tickets[pick % 2].id}`;
    const clientId = crypto.randomUUID();
    await {
      move: () => manager.post(`${ticket}/status`, { clientId, status: 'in_progress' }),
      reassign: () => manager.post(`${ticket}/assign`, { clientId, assigneeId: manager.id }),
      cancel: () =>
        manager.post(`/visits/${worker.visit.id}/status`, { clientId, status: 'cancelled' }),
      deactivate: () => manager.patch(`/customers/${worker.customer.id}`, { active: pick > 8 }),
    }[deed]();
  }

  async function play(step: Step) {
    const signedIn = await beSignedIn();
    const { app } = phone;
    if (step.type === 'work' && signedIn) {
      const work = chooseWork(phone, worker, step.deed, step.pick);
      if (work) await doWork(work);
    } else if (step.type === 'signal') {
      const fates = [...step.fates];
      phone.network.fault = () => {
        const fate = fates.length > 0 || !step.thenOffline ? fates.shift() : 'lostRequest';
        tally.faults += fate ? 1 : 0;
        return fate;
      };
    } else if (step.type === 'kill') {
      phone.killAfter(step.afterSteps);
    } else if (step.type === 'expireToken' && phone.vault()) {
      await clientOf(server.app, JSON.parse(phone.vault()!).token).post('/auth/logout');
    } else if (step.type === 'switchAccount') {
      await phone.unlessKilled(app.signOut());
      workers[1] ??= await addWorker(isps[plan.sameOrganisation ? 0 : 1]!, clock.iso());
      worker = workers.find(one => one !== worker)!;
    } else if (step.type === 'wake' && signedIn) {
      await {
        location: () => phone.unlessKilled(app.flushOutbox()),
        foreground: phone.comeToFront,
        timer: phone.runTimers,
        alert: () => phone.unlessKilled(app.refreshRecords()),
      }[step.by]();
    } else if (step.type === 'fullDisk') {
      phone.diskFull = step.full;
      copyIsOnDisk &&= !step.full;
    } else if (step.type === 'office' && plan.officeActs) {
      await officeActs(step);
    } else if (step.type === 'retry' && signedIn) {
      const rejected = phone.state().outbox.items.filter(item => item.rejection);
      const item = rejected[step.pick % rejected.length];
      if (item) await phone.unlessKilled(app.retryItem(item.id));
    }
    // The clock stands still while a request is in flight, so that times can be compared exactly.
    if (step.type !== 'work' || !step.hurry) {
      await phone.settle();
      await phone.network.deliverLate();
      clock.advance(STEP_MS);
    }
  }

  /** A clear line, and the person's own sign-in. Returns the ids of what shows as rejected. */
  async function finish(who: Worker) {
    worker = who;
    expect(await beSignedIn()).toBe(true);
    await phone.app.flushOutbox();
    await phone.settle();
    // An expired token shows only now.
    expect(await beSignedIn()).toBe(true);
    const { items } = phone.state().outbox;
    expect(items.filter(item => !item.rejection?.message)).toEqual([]);
    return new Set(items.map(item => item.id));
  }

  await launch();
  for (const step of plan.steps) await play(step);
  await phone.settle();
  await phone.network.deliverLate();
  clock.advance(STEP_MS);
  phone.network.fault = () => undefined;
  phone.diskFull = false;
  await launch();

  for (const who of [worker, ...workers.filter(one => one !== worker)]) {
    const own = deeds.filter(deed => deed.by === who);
    const rejected = own.length > 0 ? await finish(who) : new Set<string>();
    if (!plan.officeActs) expect([...rejected]).toEqual([]);
    await checkServerHolds(server, who, own, rejected, !plan.officeActs);
    tally.rejected += rejected.size;
  }
  expect(oversights).toEqual([]);
  tally.accepted += deeds.filter(deed => deed.accepted).length;
}
