import { setImmediate as tick } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { batched } from '../../src/db/batched';

test('those who ask during a look-up share the next one, even if it failed', async () => {
  const asked: number[][] = [];
  let fail!: (error: Error) => void;
  const double = batched(async (keys: number[]) => {
    if (asked.push(keys) === 1) {
      await new Promise((_, reject) => (fail = reject));
    }
    return new Map(keys.filter(key => key > 0).map(key => [key, 2 * key]));
  });
  const first = double(1);
  await tick();
  const later = [double(2), double(0), double(3)];
  await tick();
  expect(asked).toEqual([[1]]);

  fail(new Error('Lost'));
  await expect(first).rejects.toThrow('Lost');
  expect(await Promise.all(later)).toEqual([4, undefined, 6]);
  expect(asked).toEqual([[1], [2, 0, 3]]);
});
