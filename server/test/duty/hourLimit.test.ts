import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, expect, test } from 'vitest';
import { startServer } from '../support';
import { HOUR, checkInBody, dutyOf, monday, onDuty, pings, plus } from './support';

const logged: string[] = [];
const server = await startServer({
  log: pino({ level: 'error' }, { write: line => logged.push(line) }),
});
afterAll(server.close);

const runJob = () => server.jobs.run('autoStop');

/** Read from the table, since any duty call would settle the session itself. */
const storedEnd = async (orgId: string, id: string) =>
  (await server.sql(orgId, sql`select end_at from duty_sessions where id = ${id}`))[0].endAt;

test('exactly the limit is still on duty; a moment later duty has ended at the limit', async () => {
  const { duty, id, organisation } = await onDuty(server);
  server.clock.set(monday('20:00'));
  await runJob();
  expect((await duty.read(id)).status).toBe('open');
  server.clock.advance(1);
  await runJob();
  expect(await storedEnd(organisation.id, id)).toBe(monday('20:00'));
  expect(await duty.read(id)).toMatchObject({
    endReason: 'auto_time',
    evidence: { reason: 'auto_time', limitHours: 12, at: monday('20:00') },
  });
  expect(JSON.stringify((await server.anonymous.get('/health')).body)).toContain(
    `"autoStop":"${server.clock.iso()}"`,
  );
});

test('down from Monday to Wednesday, then the job runs twice: Monday 20:00, one alert', async () => {
  const { duty, id, organisation } = await onDuty(server);
  server.clock.advance(50 * HOUR);
  await Promise.all([runJob(), runJob()]);
  await runJob();
  expect(await storedEnd(organisation.id, id)).toBe(monday('20:00'));
  expect(await duty.alerts()).toMatchObject([
    { targetId: id, body: 'Duty stopped at 8:00 PM because it reached the 12-hour limit.' },
  ]);
});

test('the limit is twelve real hours when the clocks change', async () => {
  server.clock.set('2027-03-27T22:00Z');
  const { technician } = await server.addIsp({ timeZone: 'Europe/London' });
  const duty = dutyOf(technician);
  const { id } = await duty.checkIn();
  server.clock.advance(13 * HOUR);
  await runJob();
  expect(await duty.read(id)).toMatchObject({
    day: '2027-03-27',
    endAt: '2027-03-28T10:00:00.000Z',
  });
  expect((await duty.alerts())[0].body).toContain('at 11:00 AM');
});

test('the limit is the one that held at check-in', async () => {
  const { duty, id, owner } = await onDuty(server, { autoStopHours: 8 });
  await owner.ok.patch('/organisation', { autoStopHours: 1 });
  server.clock.set(monday('15:00'));
  expect((await duty.read(id)).status).toBe('open');
  server.clock.set(monday('17:00'));
  expect((await duty.read(id)).endAt).toBe(monday('16:00'));
});

type Shift = Awaited<ReturnType<typeof onDuty>>;
test.each<[string, (shift: Shift) => Promise<unknown>]>([
  ['check-in', ({ duty }) => duty.checkIn()],
  ['an upload', ({ duty, id }) => duty.upload(id, pings('19:55', '20:05'))],
  ['check-out', ({ duty, id }) => duty.checkOut(id)],
  ['history', ({ duty }) => duty.history()],
  ['the session', ({ duty, id }) => duty.read(id)],
  ['the trail', ({ duty, id }) => duty.trail(id)],
  ['the board', ({ manager }) => manager.ok.get('/duty/team')],
  ['the export', ({ manager }) => manager.ok.get('/duty/hours?from=2027-01-04&to=2027-01-04')],
])('%s settles an overdue session without the job', async (_name, call) => {
  const shift = await onDuty(server);
  server.clock.set(monday('20:05'));
  await call(shift);
  expect(await storedEnd(shift.organisation.id, shift.id)).toBe(monday('20:00'));
  expect(await shift.duty.alerts()).toHaveLength(1);
});

test('a queued check-out earlier than the stop replaces it and withdraws the alert', async () => {
  const { duty, id, technician } = await onDuty(server);
  server.clock.set(monday('21:00'));
  await runJob();
  const early = await technician.post('/duty/checkin', checkInBody({ at: monday('13:00') }));
  expect(early.body.code).toBe('overlaps_session');

  expect(await duty.checkOut(id, { at: monday('12:00') })).toMatchObject({
    endAt: monday('12:00'),
    endReason: 'manual',
    evidence: null,
    recordedOffline: true,
  });
  expect(await duty.alerts()).toEqual([]);
  expect(await duty.checkIn({ at: monday('13:00') })).toMatchObject({ status: 'open' });
});

test('a later check-out changes nothing and succeeds', async () => {
  const { duty, id } = await onDuty(server);
  server.clock.set(monday('21:00'));
  const stopped = await duty.read(id);
  expect(await duty.checkOut(id, { at: plus(monday('20:00'), 1) })).toEqual(stopped);
  expect(await duty.alerts()).toHaveLength(1);
});

test('a whole day queued offline and sent two days later is recorded as it was worked', async () => {
  server.clock.set(plus(monday('08:00'), 48 * HOUR));
  const duty = dutyOf((await server.addIsp()).technician);
  const { id, endReason } = await duty.checkIn({ at: monday('08:00') });
  expect(endReason).toBe('auto_time');
  await duty.upload(id, pings('08:05', '16:55'));
  expect(await duty.checkOut(id, { at: monday('17:00') })).toMatchObject({
    endAt: monday('17:00'),
    endReason: 'manual',
    silences: [],
  });
  expect(await duty.alerts()).toEqual([]);
});

test('one failing session blocks neither its colleagues nor other organisations', async () => {
  const [a, b] = [await onDuty(server), await onDuty(server)];
  const colleagues = [await dutyOf(a.manager).checkIn(), await dutyOf(a.owner).checkIn()];
  const script = (text: string) => server.keeper.borrow('test', link => link.script(text));
  await script(`alter table notifications add constraint fault check (target_id <> '${a.id}')`);
  server.clock.set(monday('21:00'));
  await runJob();
  expect(await storedEnd(a.organisation.id, a.id)).toBeNull();
  for (const { orgId, id } of [...colleagues, { orgId: b.organisation.id, id: b.id }]) {
    expect(await storedEnd(orgId, id)).toBe(monday('20:00'));
  }
  expect(logged).toEqual([expect.stringContaining(a.id)]);

  await script('alter table notifications drop constraint fault');
  await runJob();
  expect(await a.duty.alerts()).toHaveLength(1);
});

test('a queued check-out keeps its time, and the alert of a correction, after the start has moved', async () => {
  const { duty, id, manager } = await onDuty(server);
  server.clock.set(monday('21:00'));
  await dutyOf(manager).correct(id, { startAt: monday('07:00') });

  const ended = await duty.checkOut(id, { at: monday('19:30') });
  expect.soft(ended).toMatchObject({ startAt: monday('07:00'), endAt: monday('19:30') });
  expect(await duty.alerts()).toMatchObject([{ title: 'Your duty hours were corrected' }]);
});
