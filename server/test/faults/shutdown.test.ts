import { once } from 'node:events';
import net from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { clientOf } from '../support';
import { startCrew, until } from './support/crew';
import { newStore, serve } from './support/store';

async function connect(url: string) {
  const socket = net.connect(Number(new URL(url).port), '127.0.0.1');
  await once(socket, 'connect');
  return socket;
}

test('SIGTERM finishes the requests in flight, and waits for no idle connection', async () => {
  const store = await newStore();
  const server = await serve(store);
  const crew = await startCrew(server.url);
  const { token } = crew.isp.owner;

  const silent = await connect(server.url);
  const keptAlive = await connect(server.url);
  keptAlive.write('GET /health HTTP/1.1\r\nhost: x\r\n\r\n');
  await once(keptAlive, 'data');
  const slow = await connect(server.url);
  const body = JSON.stringify({ name: 'Late team' });
  slow.write(
    `POST /teams HTTP/1.1\r\nhost: x\r\nauthorization: Bearer ${token}\r\nexpect: 100-continue\r\n` +
      `content-type: application/json\r\ncontent-length: ${body.length}\r\n\r\n`,
  );
  await once(slow, 'data');
  slow.pause();
  await crew.sees('acknowledged', 20);

  const exited = server.stop('SIGTERM');
  await Promise.all([text(silent), text(keptAlive)]);
  await until(() => connect(server.url).then(socket => !socket.destroy(), Boolean));
  // Had the idle ones been held to the end of the grace period, this one would have gone with them.
  slow.write(body);
  expect(await text(slow)).toMatch(/^HTTP\/1.1 200[^]*Late team/);
  expect(await exited).toBe(0);
  expect(crew.counts.unavailable).toBe(0);

  const next = await serve(store);
  crew.moveTo(next.url);
  await crew.expectNothingLost();
  const { items } = await clientOf(next.url, token).ok.get('/teams');
  expect(items).toContainEqual(expect.objectContaining({ name: 'Late team' }));
});
