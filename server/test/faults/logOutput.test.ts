import { Writable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { MAX_UNWRITTEN_LOG, logOutput } from '../../src/cli/logOutput';
import { clientOf } from '../support';
import { newStore, serve } from './support/store';

test('a stalled reader costs a bounded amount, and logging goes on once it reads', async () => {
  const taken: string[] = [];
  const output = new Writable({
    write(chunk, _, done) {
      taken.push(String(chunk));
      done();
    },
  });
  const log = logOutput(output);
  const line = `${'x'.repeat(999)}\n`;
  output.cork();
  for (let turn = 0; turn < 200; turn += 1) {
    Array.from({ length: 100 }, () => log.write(line));
    await nextTurn();
  }
  expect(output.writableLength).toBeLessThanOrEqual(MAX_UNWRITTEN_LOG + line.length);

  output.uncork();
  await nextTurn();
  log.write('back\n');
  await nextTurn();
  expect(taken.at(-1)).toBe('back\n');
});

test.each(['pause', 'destroy'] as const)(
  "the server works and stops as usual after a %s of its log's reader",
  async fault => {
    const { url, child, stop } = await serve(await newStore());
    child.stdout[fault]();
    for (let round = 0; round < 100; round += 1) {
      await Promise.all(Array.from({ length: 25 }, () => clientOf(url).get('/nowhere')));
    }
    expect((await clientOf(url).get('/health')).status).toBe(200);
    expect(await stop()).toBe(0);
  },
);
