import { afterAll } from 'vitest';
import { startServer } from '../../../server/test/support';
import type { Exchange } from './network';
import { simulatedPhone } from './phone';
import { addWorker } from './worker';

export const MORNING = '2027-03-01T03:00:00.000Z';

export const isWrite = (call: Exchange) => call.method === 'POST' && !call.path.startsWith('/auth');

export function gate() {
  let open = () => {};
  const opened = new Promise<void>(resolve => (open = resolve));
  return { open, opened };
}

/** One real server for a test file. Each scene is a new ISP, and a technician signed in on a phone. */
export async function setUpScenes() {
  const server = await startServer();
  afterAll(server.close);

  async function scene(startAt = MORNING) {
    server.clock.set(startAt);
    const isp = await server.addIsp();
    const worker = await addWorker(isp, server.clock.iso());
    const phoneClock = { errorMs: 0 };
    const phone = simulatedPhone(server.app, {
      now: () => server.clock.now() + phoneClock.errorMs,
    });
    await phone.launch();
    await phone.signIn(worker);
    const [ticket, otherTicket] = worker.tickets;
    return {
      ...{ isp, worker, phone, phoneClock, ticket, otherTicket },
      office: isp.manager.ok,
      summary: () => phone.app.selectOutboxSummary(phone.state()),
      writes: () => phone.network.log.filter(isWrite).map(call => call.path.split('/').pop()),
      collect: (amountMinor: number, customer = worker.customer) =>
        phone.app.queueWork({ kind: 'collection', customer, amountMinor, method: 'cash' }),
      note: (text: string, photos = 0) =>
        phone.app.queueWork({
          kind: 'ticketNote',
          ticket,
          text,
          photos: Array.from({ length: photos }, () => ({ uri: 'file:///photo.jpg' })),
        }),
    };
  }

  return { server, scene };
}
