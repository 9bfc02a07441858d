import { randomUUID } from 'node:crypto';
import { HOUR_MS, SKIP_MS } from '@workforce/domain';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { DHAKA, startServer } from '../support';

const server = await startServer();
afterAll(server.close);
afterEach(() => server.clock.release());

const UNPLACED = { lat: null, lng: null };
const action = (fields = {}) => ({ clientId: randomUUID(), ...fields });
const fix = (fields = {}) => action({ ...DHAKA, accuracyM: 20, ...fields });

async function setUp() {
  const isp = await server.addIsp();
  const customer = await isp.addCustomer(UNPLACED);
  const listed = async (who = isp.technician, query = '') =>
    (await who.ok.get(`/tasks?${query}`)).items;
  const [task] = await listed();
  const edit = (changes: object) => isp.manager.ok.patch(`/customers/${customer.id}`, changes);
  const stored = () => isp.manager.ok.get(`/customers/${customer.id}`);
  return { ...isp, customer, task, path: `/tasks/${task.id}`, listed, edit, stored };
}

test('exactly the active customers without coordinates have a pending task', async () => {
  const { customer, addCustomer, listed, edit } = await setUp();
  await addCustomer();
  await addCustomer({ ...UNPLACED, active: false });
  expect(await listed()).toMatchObject([{ status: 'pending', assigneeId: null, customer }]);

  const steps = [
    [{ name: 'Renamed' }, 1],
    [{ active: false }, 0],
    [{ active: true }, 1],
    [DHAKA, 0],
    [UNPLACED, 1],
  ] as const;
  for (const [changes, pending] of steps) {
    await edit(changes);
    expect(await listed()).toHaveLength(pending);
  }
});

describe('capturing', () => {
  test('places the customer, and phones hear of it', async () => {
    const { technician, path, listed, stored } = await setUp();
    const { since } = await technician.ok.get('/customers/changes');

    const task = await technician.ok.post(`${path}/capture`, fix({ accuracyM: 50, mocked: true }));

    expect(task).toMatchObject({
      status: 'captured',
      capturedLat: DHAKA.lat,
      capturedLng: DHAKA.lng,
      capturedAccuracyM: 50,
      capturedBy: technician.id,
      placedByHand: false,
      mocked: true,
      customer: DHAKA,
    });
    expect(await stored()).toMatchObject(DHAKA);
    expect(await listed()).toEqual([]);
    expect(await listed(technician, 'status=captured')).toEqual([task]);
    expect((await technician.ok.get(`/customers/changes?since=${since}`)).items).toHaveLength(1);
  });

  test('a poor or impossible fix changes nothing', async () => {
    const { technician, path, listed, stored } = await setUp();
    const cases = [
      [{ accuracyM: 50.1 }, 422, 'poor_accuracy'],
      [{ accuracyM: undefined }, 400, 'malformed'],
      [{ lat: 91 }, 400, 'malformed'],
    ] as const;

    for (const [fields, status, code] of cases) {
      const reply = await technician.post(`${path}/capture`, fix(fields));
      expect([reply.status, reply.body.code]).toEqual([status, code]);
    }
    expect(await stored()).toMatchObject(UNPLACED);
    expect(await listed()).toHaveLength(1);
  });

  test("a manager resolves anyone's task with a pin, stored as placed by hand", async () => {
    const { manager, technician, path } = await setUp();
    await manager.ok.post(`${path}/assign`, { assigneeId: technician.id });

    expect(await manager.ok.post(`${path}/capture`, fix({ placedByHand: true }))).toMatchObject({
      placedByHand: true,
      capturedAccuracyM: null,
      capturedByName: manager.name,
    });
  });

  test('a repeat is answered, but a second capture does not move the customer', async () => {
    const { technician, manager, path, stored } = await setUp();
    const sent = fix();
    const first = await technician.ok.post(`${path}/capture`, sent);

    expect(await technician.ok.post(`${path}/capture`, sent)).toEqual(first);
    expect((await manager.post(`${path}/capture`, fix({ lat: 1 }))).body).toMatchObject({
      code: 'illegal_move',
      currentStatus: 'captured',
    });
    expect((await manager.post(`${path}/assign`, { assigneeId: null })).status).toBe(409);
    expect(await stored()).toMatchObject(DHAKA);
  });

  test('clearing captured coordinates raises a new task', async () => {
    const { technician, task, path, listed, edit } = await setUp();
    await technician.ok.post(`${path}/capture`, fix());
    await edit(UNPLACED);

    expect(await listed()).toMatchObject([{ id: expect.not.stringMatching(task.id) }]);
  });
});

describe('skipping', () => {
  test('sets the task aside for a week, then offers it to everyone with the reason', async () => {
    const { technician, manager, path, listed, edit } = await setUp();
    await manager.ok.post(`${path}/assign`, { assigneeId: technician.id });
    await technician.ok.post(`${path}/skip`, action({ reason: 'Gate locked' }));
    await edit({ name: 'Renamed' });

    server.clock.advance(SKIP_MS - HOUR_MS);
    await server.jobs.run('skippedTasks');
    expect(await listed(manager)).toEqual([]);
    expect(await listed(manager, 'status=skipped')).toMatchObject([{ skippedBy: technician.id }]);

    server.clock.advance(HOUR_MS);
    await server.jobs.run('skippedTasks');
    expect(await listed()).toMatchObject([{ assigneeId: null, skipReason: 'Gate locked' }]);
  });

  test('a skipped task can be captured, but not skipped again', async () => {
    const { technician, path } = await setUp();
    await technician.ok.post(`${path}/skip`, action());

    expect((await technician.post(`${path}/skip`, action())).status).toBe(409);
    expect((await technician.ok.post(`${path}/capture`, fix())).status).toBe('captured');
  });

  test('a repeat changes nothing after the task has gone to someone else', async () => {
    const { technician, manager, owner, path } = await setUp();
    const sent = action();
    await technician.ok.post(`${path}/skip`, sent);
    await manager.ok.post(`${path}/assign`, { assigneeId: owner.id });

    expect(await technician.ok.post(`${path}/skip`, sent)).toMatchObject({ status: 'pending' });
  });

  test.each([DHAKA, { active: false }])(
    'a repeat is answered after the office has set %j',
    async changes => {
      const { technician, manager, path, listed, edit } = await setUp();
      const sent = action({ reason: 'Gate locked' });
      const { customer, ...first } = await technician.ok.post(`${path}/skip`, sent);
      await edit(changes);

      expect(await technician.ok.post(`${path}/skip`, sent)).toEqual({
        ...first,
        customer: { ...customer, ...changes },
      });
      expect((await manager.get(path)).status).toBe(404);
      expect((await technician.post(`${path}/capture`, fix({ lat: 1 }))).status).toBe(404);
      server.clock.advance(SKIP_MS);
      await server.jobs.run('skippedTasks');
      expect([await listed(manager), await listed(manager, 'status=skipped')]).toEqual([[], []]);

      await edit({ ...UNPLACED, active: true });
      expect(await listed()).toMatchObject([{ status: 'pending', skipReason: null }]);
    },
  );
});

test.each(['capture', 'skip'])('a queued %s is marked, with both times', async verb => {
  const { technician, manager, path } = await setUp();
  server.clock.advance(0);
  const at = server.clock.iso(-HOUR_MS);
  await technician.ok.post(`${path}/${verb}`, fix({ at }));

  expect(await manager.ok.get(path)).toMatchObject({
    changedAt: at,
    receivedAt: server.clock.iso(),
    recordedOffline: true,
  });
});

describe('assigning', () => {
  test('alerts the assignee once and hides the task from their colleagues', async () => {
    const { technician, manager, addStaff, task, path, listed } = await setUp();
    const colleague = await addStaff('field');
    await manager.ok.post(`${path}/assign`, { assigneeId: colleague.id });
    await manager.ok.post(`${path}/assign`, { assigneeId: colleague.id });

    expect((await colleague.ok.get('/notifications')).items).toMatchObject([
      { targetType: 'task', targetId: task.id },
    ]);
    expect(await listed(colleague, 'scope=mine')).toMatchObject([{ assigneeName: colleague.name }]);
    expect(await listed(manager)).toHaveLength(1);
    expect(await listed(technician)).toEqual([]);
    expect((await technician.get(path)).status).toBe(404);
    expect((await technician.post(`${path}/capture`, fix())).status).toBe(404);
    expect((await technician.post(`${path}/skip`, action())).status).toBe(404);
  });

  test('is for managers, and needs a known, active person', async () => {
    const { technician, manager, owner, addStaff, path } = await setUp();
    const gone = await addStaff('field');
    await owner.ok.patch(`/users/${gone.id}`, { active: false });
    const status = async (who: typeof manager, assigneeId: string) =>
      (await who.post(`${path}/assign`, { assigneeId })).status;

    expect(await status(technician, technician.id)).toBe(403);
    expect(await status(manager, randomUUID())).toBe(404);
    expect(await status(manager, gone.id)).toBe(422);
    expect(await status(manager, manager.id)).toBe(200);
    expect(await status(technician, technician.id)).toBe(404);
  });
});

test("pages and Home's count hold one's own and unassigned tasks, each once", async () => {
  const { technician, manager, owner, customer, addCustomer, listed } = await setUp();
  for (let i = 0; i < 5; i++) {
    await addCustomer(UNPLACED);
  }
  const [hidden, ...others] = await listed();
  await manager.ok.post(`/tasks/${hidden.id}/assign`, { assigneeId: owner.id });
  for (const task of others.slice(0, 2)) {
    await manager.ok.post(`/tasks/${task.id}/assign`, { assigneeId: technician.id });
  }

  const first = await technician.ok.get('/tasks?limit=3');
  const second = await technician.ok.get(`/tasks?limit=3&cursor=${first.nextCursor}`);

  const ids = (tasks: { id: string }[]) => tasks.map(task => task.id).sort();
  expect(ids([...first.items, ...second.items])).toEqual(ids(others));
  expect(await listed(technician, `customerId=${customer.id}`)).toMatchObject([{ customer }]);
  expect((await technician.ok.get('/home')).pendingTasks).toBe(5);
  expect((await manager.ok.get('/home')).pendingTasks).toBe(6);
});
