import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { type Client, DHAKA, type Json, addIsp, clientOf } from '../../support';

const OPENING_BALANCE = 1e9;
const FIX = { ...DHAKA, accuracyM: 10 };

export const until = (condition: () => unknown) =>
  expect.poll(condition, { timeout: 60_000, interval: 10 }).toBeTruthy();

/** One stretch of duty, holding only what the server has acknowledged. */
interface Shift {
  sessionId: string;
  pingIds: string[];
  note?: { ticketId: string; text: string };
  receipt?: { id: string; receiptNo: string };
}

async function everyItem(client: Client, path: string) {
  const items: Json[] = [];
  for (let cursor: string | null = ''; cursor !== null;) {
    const page = await client.ok.get(`${path}?limit=200${cursor && `&cursor=${cursor}`}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

/**
 * An ISP whose technicians check in, ping, write notes and take cash without a pause. As a phone
 * does, each repeats a call that got no answer or a 503. Any other refusal fails the test.
 */
export async function startCrew(firstUrl: string, size = 4) {
  const isp = await addIsp(firstUrl);
  const customer = await isp.addCustomer({ balanceDueMinor: OPENING_BALANCE });
  const shifts: Shift[] = [];
  const counts = { acknowledged: 0, unavailable: 0, unanswered: 0 };
  let url = firstUrl;
  let state: 'working' | 'finishing' | 'abandoned' = 'working';
  let failure: unknown;

  async function deliver(token: string, path: string, fields: Json) {
    const body = { clientId: randomUUID(), ...fields };
    while (state !== 'abandoned') {
      const reply = await clientOf(url, token)
        .post(path, body)
        .catch(() => undefined);
      if (reply?.status === 200) {
        counts.acknowledged += 1;
        return reply.body;
      }
      if (reply && !(reply.status === 503 && reply.headers['retry-after'])) {
        throw new Error(`${path} answered ${reply.status} ${JSON.stringify(reply.body)}`);
      }
      counts[reply ? 'unavailable' : 'unanswered'] += 1;
      await sleep(50);
    }
    throw new Error('The test has ended');
  }

  async function workShift(token: string) {
    const { id: sessionId } = await deliver(token, '/duty/checkin', FIX);
    const shift: Shift = { sessionId, pingIds: [] };
    shifts.push(shift);
    const pings = [1, 2, 3].map(() => ({ id: randomUUID(), at: new Date().toISOString(), ...FIX }));
    const { rejected } = await deliver(token, '/duty/pings', { sessionId, pings });
    // A batch that was stored but whose answer was lost comes back as duplicates.
    expect(rejected.filter(({ code }: Json) => code !== 'duplicate')).toEqual([]);
    shift.pingIds = pings.map(ping => ping.id);
    const ticket = {
      customerId: customer.id,
      subject: 'Slow',
      priority: 'low',
      teamId: isp.team.id,
    };
    const note = { ticketId: (await deliver(token, '/tickets', ticket)).id, text: randomUUID() };
    await deliver(token, `/tickets/${note.ticketId}/notes`, note);
    shift.note = note;
    const cash = { customerId: customer.id, amountMinor: 100, method: 'cash' };
    const { id, receiptNo } = await deliver(token, '/collections', cash);
    shift.receipt = { id, receiptNo };
    await deliver(token, '/duty/checkout', { sessionId });
  }

  async function work(token: string) {
    while (state === 'working') {
      await workShift(token);
    }
  }

  const people = await Promise.all(Array.from({ length: size }, () => isp.addStaff('technician')));
  const done = Promise.all(people.map(({ token }) => work(token))).catch(
    error => (failure = error),
  );
  onTestFinished(() => {
    state = 'abandoned';
  });

  /** Resolves once a count has grown by so many. */
  async function sees(kind: keyof typeof counts, more = 1) {
    const wanted = counts[kind] + more;
    await until(() => failure ?? counts[kind] >= wanted);
    expect(failure).toBeUndefined();
  }

  /** The given shifts are all there, and the cash adds up. Gives the number of receipts. */
  async function expectStored(manager: Client, expected: Shift[]) {
    const receipts = await everyItem(manager, '/collections');
    const receiptNos = new Map(receipts.map(({ id, receiptNo }) => [id, receiptNo]));
    for (const { sessionId, pingIds, note, receipt } of expected) {
      const pings = await everyItem(manager, `/duty/sessions/${sessionId}/pings`);
      expect(pings.map(ping => ping.id)).toEqual(expect.arrayContaining(pingIds));
      if (note) {
        const { events } = await manager.ok.get(`/tickets/${note.ticketId}`);
        expect(events.filter((event: Json) => event.text === note.text)).toHaveLength(1);
      }
      if (receipt) {
        expect(receiptNos.get(receipt.id)).toBe(receipt.receiptNo);
      }
    }
    const numbers = receipts.map(({ receiptNo }) => Number(/\d+$/.exec(receiptNo)![0]));
    expect(numbers.sort((a, b) => a - b)).toEqual(numbers.map((_, index) => index + 1));
    const { balanceDueMinor } = await manager.ok.get(`/customers/${customer.id}`);
    expect(balanceDueMinor).toBe(OPENING_BALANCE - 100 * receipts.length);
    return receipts.length;
  }

  async function finish() {
    state = 'finishing';
    await done;
    expect(failure).toBeUndefined();
  }

  return {
    isp,
    customer,
    counts,
    sees,
    finish,
    expectStored,
    acknowledgedSoFar: () => structuredClone(shifts),
    moveTo: (next: string) => (url = next),
    /** Ends the work, and finds each acknowledged write stored exactly once. */
    async expectNothingLost() {
      await finish();
      expect(await expectStored(clientOf(url, isp.manager.token), shifts)).toBe(shifts.length);
    },
  };
}
