import { randomUUID } from 'node:crypto';
import { decideStop, findLateExcursions } from '@workforce/domain';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { type Json, startServer } from '../support';
import { FENCE, MINUTE, checkInBody, dutyOf, monday, ping } from './support';

const server = await startServer();
afterAll(server.close);

server.clock.set(monday('00:00'));
const isp = await server.addIsp();
await isp.owner.ok.patch('/organisation', { geofence: FENCE, autoStopHours: 2 });
const runJob = () => server.jobs.run('autoStop');

/** Uploads of [minutes ago, metres out] pings, each some minutes after the one before. */
const uploads = fc.array(
  fc.record({
    wait: fc.integer({ min: 1, max: 35 }),
    pings: fc.array(fc.tuple(fc.nat(45), fc.constantFrom(0, 900, 900, 900, 900)), { maxLength: 5 }),
    jobs: fc.nat(2),
  }),
  { minLength: 3, maxLength: 8 },
);

test('repeats, order within a batch and the timing of the job change nothing', async () => {
  const [plain, noisy] = [dutyOf(isp.technician), dutyOf(await isp.addStaff('field'))];
  const reasons = new Set<string>();
  let marked = 0;

  await fc.assert(
    fc.asyncProperty(uploads, async steps => {
      const start = server.clock.now();
      let time = start;
      const batches = steps.map(({ wait, pings, jobs }) => {
        time += wait * MINUTE;
        const at = (ago: number) => new Date(Math.max(start, time - ago * MINUTE)).toISOString();
        return { time, jobs, pings: pings.map(([ago, metres]) => ping(at(ago), metres)) };
      });

      // The first run never sees the job, and is held to the pure rule over the whole trail.
      const first = await plain.checkIn();
      const sent: Json[] = [];
      let expected: Json = null;
      for (const batch of batches) {
        server.clock.set(batch.time);
        expected ??= decideStop(first, sent, batch.time);
        sent.push(...batch.pings);
        expected ??= decideStop(first, sent, batch.time);
        expect((await plain.upload(first.id, batch.pings)).session.endAt).toBe(
          expected?.at ?? null,
        );
      }
      server.clock.set(start + 300 * MINUTE);
      const a = await plain.read(first.id);
      const trail = await plain.trail(first.id);
      expect(a.lateExcursions).toEqual(findLateExcursions(a, trail));

      server.clock.set(start);
      const second = await noisy.checkIn();
      for (const [index, batch] of batches.entries()) {
        server.clock.set(batch.time);
        for (let pass = 0; pass < batch.jobs; pass += 1) {
          await runJob();
        }
        const repeats = [...batch.pings, ...(batches[index - 1]?.pings ?? [])];
        await noisy.upload(second.id, [...batch.pings, ...repeats].reverse());
      }
      server.clock.set(start + 300 * MINUTE);
      await runJob();
      expect(await noisy.read(second.id)).toMatchObject({
        endAt: a.endAt,
        endReason: a.endReason,
        lastPingAt: a.lastPingAt,
        silences: a.silences,
        lateExcursions: a.lateExcursions,
      });
      expect((await noisy.trail(second.id)).map((one: Json) => one.id)).toEqual(
        trail.map((one: Json) => one.id),
      );
      reasons.add(a.endReason);
      marked += a.lateExcursions.length;
    }),
    { seed: 4, numRuns: 30, endOnFailure: true },
  );
  expect([...reasons].sort()).toEqual(['auto_geofence', 'auto_time']);
  expect(marked).toBeGreaterThan(0);
}, 120_000);

const moves = fc.array(
  fc.record({
    kind: fc.constantFrom('in', 'in', 'out', 'pings', 'start', 'end', 'job'),
    wait: fc.nat(70),
    ago: fc.nat(150),
    pick: fc.nat(2),
  }),
  { minLength: 16, maxLength: 16 },
);

test('whatever is sent, sessions never overlap or reopen, and no stop alerts twice', async () => {
  let most = 0;
  await fc.assert(
    fc.asyncProperty(moves, async steps => {
      const person = await isp.addStaff('field');
      const duty = dutyOf(person);
      const closed = new Set<string>();
      let sessions: Json[] = [];
      for (const { kind, wait, ago, pick } of steps) {
        server.clock.advance(wait * MINUTE);
        const at = server.clock.iso(-ago * MINUTE);
        const sessionId = (sessions[pick] ?? sessions[0])?.id ?? randomUUID();
        const away = [0, 10, 20, 30, 40].map(back => ping(server.clock.iso(-back * MINUTE), 900));
        const calls = {
          in: () => person.post('/duty/checkin', checkInBody({ at })),
          out: () => person.post('/duty/checkout', { clientId: randomUUID(), sessionId, at }),
          pings: () => person.post('/duty/pings', { sessionId, pings: away }),
          start: () => dutyOf(isp.manager).correct(sessionId, { startAt: at }),
          end: () => dutyOf(isp.manager).correct(sessionId, { endAt: at }),
          job: () => runJob().then(() => ({ status: 200 })),
        };
        expect((await calls[kind]()).status).toBeLessThan(500);

        sessions = await duty.history();
        for (const [index, { id, startAt, endAt, status }] of sessions.entries()) {
          const before = sessions[index + 1];
          expect(!before || (before.endAt !== null && before.endAt <= startAt)).toBe(true);
          expect(status === 'open' ? !closed.has(id) : endAt >= startAt).toBe(true);
          if (status === 'closed') {
            closed.add(id);
          }
        }
      }
      const alerts = (await duty.alerts()).filter((alert: Json) => /stopped/.test(alert.title));
      expect(alerts.map((alert: Json) => alert.targetId).sort()).toEqual(
        sessions.flatMap(session => (session.evidence ? [session.id] : [])).sort(),
      );
      most = Math.max(most, sessions.length);
    }),
    { seed: 4, numRuns: 12, endOnFailure: true },
  );
  expect(most).toBeGreaterThan(2);
}, 120_000);
