import { sql } from 'kysely';
import { expect } from 'vitest';
import type { Json, TestServer } from '../../../server/test/support';
import type { Work } from '../../src/services/outbox';
import { OPENING_BALANCE, type Worker } from './worker';

/** Something that a person did, as the test saw it from outside the app. */
export interface Deed {
  id: string;
  work: Work;
  by: Worker;
  /** The true time. */
  at: number;
  sessionId: string | undefined;
  accepted: boolean;
}

const iso = (ms: number) => new Date(ms).toISOString();
const sorted = (ids: string[]) => [...ids].sort();

const STEP_TIMES: Record<string, string> = {
  travelling: 'travelStartedAt',
  on_site: 'arrivedAt',
  completed: 'finishedAt',
  failed: 'finishedAt',
};

/**
 * Each deed that does not show as rejected is one record of this person's, and the server holds
 * nothing else of theirs. When nobody else acted, the order and the times are exact too.
 */
export async function checkServerHolds(
  server: TestServer,
  worker: Worker,
  all: Deed[],
  rejected: Set<string>,
  undisturbed: boolean,
) {
  const { get } = worker.isp.manager.ok;
  const deeds = all.filter(deed => !rejected.has(deed.id));
  const ofKind = <Kind extends Work['kind']>(...kinds: Kind[]) =>
    deeds.filter(deed => kinds.includes(deed.work.kind as Kind)) as (Deed & {
      work: Extract<Work, { kind: Kind }>;
    })[];
  expect(all.filter(deed => rejected.has(deed.id))).toHaveLength(rejected.size);

  const claims = await server.sql(
    worker.isp.organisation.id,
    sql`select client_id from actions where user_id = ${worker.id} and kind not like 'duty%'`,
  );
  const claimed = deeds.filter(({ work }) => !['checkIn', 'ping', 'checkOut'].includes(work.kind));
  expect(sorted(claims.map(row => row.clientId))).toEqual(sorted(claimed.map(deed => deed.id)));

  const sessions = (await get(`/duty/sessions?userId=${worker.id}`)).items;
  expect(sorted(sessions.map((one: Json) => one.id))).toEqual(
    sorted(ofKind('checkIn').map(deed => deed.id)),
  );
  for (const { id, at } of ofKind('checkIn')) {
    const out = ofKind('checkOut').find(deed => deed.sessionId === id);
    expect(sessions.find((one: Json) => one.id === id)).toMatchObject({
      startAt: iso(at),
      endAt: out ? iso(out.at) : null,
    });
    const pings = ofKind('ping').filter(deed => deed.sessionId === id);
    const held = (await get(`/duty/sessions/${id}/pings`)).items;
    expect(sorted(held.map((ping: Json) => `${ping.id} ${ping.at}`))).toEqual(
      sorted(pings.map(deed => `${deed.id} ${iso(deed.at)}`)),
    );
  }

  for (const { id } of worker.tickets) {
    const done = ofKind('ticketMove', 'ticketNote').filter(deed => deed.work.ticket.id === id);
    if (done.length === 0) continue;
    const events = (await get(`/tickets/${id}`)).events.filter((e: Json) => e.userId === worker.id);
    const expected = done.map(({ id: eventId, at, work }) => ({
      id: eventId,
      ...(undisturbed && { at: iso(at) }),
      ...(work.kind === 'ticketMove'
        ? { toStatus: work.status }
        : { text: work.text, photoKeys: work.photos!.map(() => expect.any(String)) }),
    }));
    const byId = (a: Json, b: Json) => (undisturbed ? 0 : a.id.localeCompare(b.id));
    expect(events.sort(byId)).toMatchObject(expected.sort(byId));
  }

  if (undisturbed && ofKind('visitStep', 'visitTick').length > 0) {
    const visit = await get(`/visits/${worker.visit.id}`);
    for (const { work, at } of ofKind('visitStep')) {
      expect(visit[STEP_TIMES[work.step.status]!]).toBe(iso(at));
    }
    const ticks = [0, 1].map(index => ofKind('visitTick').findLast(d => d.work.index === index));
    expect(visit.checklist).toMatchObject(ticks.map(tick => ({ done: tick?.work.done ?? false })));
  }

  const cash = ofKind('collection');
  if (cash.length > 0) {
    const receipts = (await get(`/collections?collectorId=${worker.id}`)).items;
    expect(sorted(receipts.map((r: Json) => `${r.id} ${r.amountMinor} ${r.createdAt}`))).toEqual(
      sorted(cash.map(({ id, work, at }) => `${id} ${work.amountMinor} ${iso(at)}`)),
    );
    const paid = cash.reduce((sum, deed) => sum + deed.work.amountMinor, 0);
    const { balanceDueMinor } = await get(`/customers/${worker.customer.id}`);
    expect(balanceDueMinor).toBe(OPENING_BALANCE - paid);
  }

  for (const { at } of ofKind('capture')) {
    expect(await get(`/tasks/${worker.task.id}`)).toMatchObject({
      capturedBy: worker.id,
      capturedAt: iso(at),
    });
  }
}
