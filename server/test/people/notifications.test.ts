import { MINUTE_MS } from '@workforce/domain';
import { afterAll, expect, test } from 'vitest';
import { startServer } from '../support';

const server = await startServer();
afterAll(server.close);

test('alerts are counted until read, and only their owner can read them', async () => {
  const { technician, manager, addTicket } = await server.addIsp();
  await addTicket();
  server.clock.advance(1000);
  const ticket = await addTicket();
  const { items, unreadCount } = await technician.ok.get('/notifications');
  expect(unreadCount).toBe(2);
  expect(items[0]).toMatchObject({ targetType: 'ticket', targetId: ticket.id, readAt: null });

  expect((await manager.post(`/notifications/${items[0].id}/read`)).status).toBe(404);
  const read = await technician.ok.post(`/notifications/${items[0].id}/read`);
  server.clock.advance(1000);
  expect(await technician.ok.post(`/notifications/${items[0].id}/read`)).toEqual(read);
  expect((await technician.ok.get('/notifications')).unreadCount).toBe(1);

  await technician.ok.post('/notifications/read');
  expect((await technician.ok.get('/notifications')).unreadCount).toBe(0);
});

test('a poll brings what is new, also an alert dated just before the last poll', async () => {
  const { technician, addTicket } = await server.addIsp();
  await addTicket();
  server.clock.advance(10 * MINUTE_MS);
  const { nextAfter } = await technician.ok.get('/notifications');
  server.clock.advance(-5000);
  const late = await addTicket();
  const { items } = await technician.ok.get(`/notifications?after=${nextAfter}`);
  expect(items.map(item => item.targetId)).toEqual([late.id]);
});
