import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { type Reply, startServer } from '../support';

const server = await startServer();
afterAll(server.close);
const isp = await server.addIsp();

const atOnce = (count: number, call: (index: number) => Promise<Reply>) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));
const successes = (replies: Reply[]) => replies.filter(reply => reply.status === 200).length;

it('lets one of ten simultaneous moves through', async () => {
  const path = `/tickets/${(await isp.addTicket()).id}`;
  const replies = await atOnce(10, () =>
    isp.technician.post(`${path}/status`, { clientId: randomUUID(), status: 'in_progress' }),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([200, ...Array(9).fill(409)]);
  expect((await isp.manager.ok.get(path)).events).toHaveLength(1);
});

it('keeps five notes once each when every one is sent twice at the same time', async () => {
  const path = `/tickets/${(await isp.addTicket()).id}`;
  const ids = Array.from({ length: 5 }, () => randomUUID());
  const replies = await atOnce(10, index =>
    isp.technician.post(`${path}/notes`, { clientId: ids[index % 5], text: 'Note' }),
  );
  expect(successes(replies)).toBe(10);
  expect((await isp.manager.ok.get(path)).events).toHaveLength(5);
});

it('loses none of the ticks that reach one checklist together', async () => {
  const checklist = Array.from({ length: 8 }, (_, i) => ({ label: `Step ${i}`, done: false }));
  const path = `/visits/${(await isp.addVisit({ checklist })).id}`;
  await atOnce(8, index =>
    isp.technician.post(`${path}/checklist`, { clientId: randomUUID(), index, done: true }),
  );
  expect((await isp.manager.ok.get(path)).checklist).toEqual(
    checklist.map(step => ({ ...step, done: true })),
  );
});
