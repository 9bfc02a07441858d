import { once } from 'node:events';
import net from 'node:net';
import { afterAll, expect, test } from 'vitest';
import { MAX_JSON_DEPTH, MAX_JSON_ITEMS } from '../../src/http/json';
import { startServer } from '../support';

const server = await startServer();
const port = Number(new URL(await server.listen()).port);
const { owner } = await server.addIsp();
afterAll(server.close);

/** Sends the start of a request, never its end, and gives the answer. */
async function answerTo(...parts: Array<string | Buffer>) {
  const socket = net.connect(port, '127.0.0.1');
  parts.forEach(part => socket.write(part));
  const answer = String((await once(socket, 'data'))[0]);
  socket.destroy();
  const body = JSON.parse(answer.slice(answer.indexOf('{')));
  expect(body.message).toEqual(expect.any(String));
  return [Number(answer.split(' ')[1]), body.code];
}

const head = (path: string, type: string, length: string, token = owner.token) =>
  `POST ${path} HTTP/1.1\r\nhost: x\r\nauthorization: Bearer ${token}\r\n` +
  `content-type: ${type}\r\n${length}\r\n\r\n`;

const FILE_PART = '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n';

test.each([
  ['/teams', 'application/json', 300_000],
  ['/photos', 'multipart/form-data; boundary=b', 11 * 2 ** 20],
  ['/customers/import', 'application/octet-stream', 21 * 2 ** 20],
])('%s refuses a huge body without waiting for it', async (path, type, tooMany) => {
  const declared = 'content-length: 10000000000';
  expect((await answerTo(head(path, type, declared)))[0]).toBe(413);
  expect((await answerTo(head(path, type, declared, 'nobody')))[0]).toBe(401);
  const endless = `${head(path, type, 'transfer-encoding: chunked')}fffffff\r\n${FILE_PART}`;
  expect((await answerTo(endless, Buffer.alloc(tooMany, 'x')))[0]).toBe(413);
});

test('broken HTTP is answered in the same format', async () => {
  const long = `GET /${'x'.repeat(20_000)} HTTP/1.1\r\n`;
  expect(await answerTo(long)).toEqual([431, 'too_large']);
  expect(await answerTo('hello\r\n\r\n')).toEqual([400, 'malformed']);
});

test('JSON is taken up to its limits of depth and length, and refused past them', async () => {
  const nested = (depth: number) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));
  const statusWith = async (extra: unknown) =>
    (await owner.post('/teams', { name: crypto.randomUUID(), extra })).status;
  expect(await statusWith(nested(MAX_JSON_DEPTH - 1))).toBe(200);
  expect(await statusWith(nested(MAX_JSON_DEPTH))).toBe(400);
  expect(await statusWith(Array(MAX_JSON_ITEMS).fill(0))).toBe(200);
  expect(await statusWith(Array(MAX_JSON_ITEMS + 1).fill(0))).toBe(400);
});
