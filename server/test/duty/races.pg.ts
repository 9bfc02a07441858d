import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { openPostgresql } from '../../src/db/engines/postgresql';
import { type Json, clientOf, createDatabase, spawnServer, startServer } from '../support';
import { FENCE, HOUR, MINUTE, checkInBody, dutyOf, monday, onDuty, ping } from './support';

const database = await createDatabase();
const server = await startServer({ engine: openPostgresql(database.url, 32) });
afterAll(async () => {
  await server.close();
  await database.drop();
});

test('twenty simultaneous check-ins by one person leave one open session', async () => {
  const { technician } = await server.addIsp();
  const replies = await Promise.all(
    Array.from({ length: 20 }, () => technician.post('/duty/checkin', checkInBody())),
  );
  expect(replies.map(({ body }) => body.code ?? body.status).sort()).toEqual([
    ...Array(19).fill('already_on_duty'),
    'open',
  ]);
  expect(await dutyOf(technician).history()).toHaveLength(1);
});

test('simultaneous uploads are each counted once', async () => {
  const { duty, id, organisation } = await onDuty(server);
  server.clock.set(monday('09:00'));
  const trail = Array.from({ length: 21 }, (_, ago) => ping(server.clock.iso(-ago * MINUTE)));
  await Promise.all(trail.slice(1).map((one, index) => duty.upload(id, [one, trail[index]])));
  expect(await server.sql(organisation.id, sql`select ping_count from duty_sessions`)).toEqual([
    { pingCount: 21 },
  ]);
  expect((await duty.read(id)).lastPingAt).toBe(monday('09:00'));
});

test('a correction racing a check-in leaves no overlap', async () => {
  for (let round = 0; round < 5; round += 1) {
    const { duty, id, manager, technician } = await onDuty(server);
    server.clock.set(monday('12:00'));
    await duty.checkOut(id, { at: monday('09:00') });
    const replies = await Promise.all([
      dutyOf(manager).correct(id, { endAt: monday('11:00') }),
      technician.post('/duty/checkin', checkInBody({ at: monday('10:00') })),
    ]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 422]);
  }
});

test('two processes race check-outs, uploads and jobs, and one is killed', async () => {
  const now = Date.now();
  const before = (ms: number) => new Date(now - ms).toISOString();
  const away = [40, 30, 20, 10, 5].map(ago => ping(before(ago * MINUTE), 900));
  const stories = [
    { since: 13 * HOUR, endAt: before(HOUR), endReason: 'auto_time', out: before(0) },
    { since: 13 * HOUR, endAt: before(3 * HOUR), endReason: 'manual', out: before(3 * HOUR) },
    { since: HOUR, endAt: before(5 * MINUTE), endReason: 'auto_geofence' },
    { since: HOUR, endAt: before(15 * MINUTE), endReason: 'manual', out: before(15 * MINUTE) },
  ];
  const shifts: Json[] = [];
  for (let count = 0; count < 3; count += 1) {
    server.clock.set(now - 13 * HOUR);
    const isp = await server.addIsp();
    await isp.owner.ok.patch('/organisation', { geofence: FENCE });
    for (const story of [...stories, ...stories, ...stories]) {
      server.clock.set(now - story.since);
      const person = await isp.addStaff('field');
      shifts.push({ ...story, person, id: (await dutyOf(person).checkIn()).id });
    }
  }

  // A process runs the job as it starts, so the sessions are kept from it until the race begins.
  const hold = (change: ReturnType<typeof sql>) =>
    Promise.all(
      shifts.map(({ person, id }) =>
        server.sql(
          person.orgId,
          sql`update duty_sessions set settle_at = ${change} where id = ${id}`,
        ),
      ),
    );
  await hold(sql`settle_at + interval '1 day'`);
  const start = () => spawnServer({ DATABASE_URL: database.url, DATABASE_POOL_SIZE: '8' });
  const [victim, survivor] = await Promise.all([start(), start()]);
  await hold(sql`settle_at - interval '1 day'`);
  server.clock.release();

  let answered = 0;
  let cutOff = 0;
  try {
    const calls = shifts.flatMap(({ person, id, out }) =>
      [
        ['/duty/pings', { sessionId: id, pings: away }],
        ...(out ? [['/duty/checkout', { clientId: randomUUID(), sessionId: id, at: out }]] : []),
      ].flatMap(([path, body]) =>
        [victim, survivor].map(async ({ url }) => {
          const reply = await clientOf(url, person.token)
            .post(path as string, body)
            .catch(() => null);
          if (url === victim.url && (answered += 1) === 10) {
            victim.child.kill('SIGKILL');
          }
          cutOff += Number(reply === null);
          expect(reply?.status ?? url).toBe(reply ? 200 : victim.url);
        }),
      ),
    );
    await Promise.all([...calls, server.jobs.run('autoStop'), server.jobs.run('autoStop')]);
  } finally {
    await Promise.all([victim.stop('SIGKILL'), survivor.stop()]);
  }

  expect(cutOff).toBeGreaterThan(0);
  for (const { person, endAt, endReason } of shifts) {
    expect(await dutyOf(person).history()).toMatchObject([{ endAt, endReason }]);
    expect(await dutyOf(person).alerts()).toHaveLength(endReason === 'manual' ? 0 : 1);
  }
}, 180_000);
