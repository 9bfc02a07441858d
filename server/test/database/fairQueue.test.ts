import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { FairQueue } from '../../src/db/fairQueue';

beforeEach(() => vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] }));
afterEach(() => vi.useRealTimers());

const busy = (ms: number) => () => new Promise(resolve => setTimeout(resolve, ms));

function flood(queue: FairQueue, count: number) {
  const progress = { done: 0 };
  for (let i = 0; i < count; i += 1) {
    void queue.run('flood', busy(10)).then(() => (progress.done += 1));
  }
  return progress;
}

test('a newcomer goes before the backlog of another lane', async () => {
  const queue = new FairQueue({ slots: 1, share: 0.25 });
  const progress = flood(queue, 100);
  const doneBefore = queue.run('quiet', async () => progress.done);
  await vi.advanceTimersByTimeAsync(30);
  expect(await doneBefore).toBeLessThanOrEqual(2);
});

test('a lane on its own runs at full speed, in a quarter of the slots', async () => {
  const progress = flood(new FairQueue({ slots: 8, share: 0.25 }), 1000);
  await vi.advanceTimersByTimeAsync(2000);
  expect(progress.done).toBe(400);
});

test.each([1, 8])('beside a quiet lane, a flood in %i slots rests but finishes', async slots => {
  const queue = new FairQueue({ slots, share: 0.25 });
  const progress = flood(queue, 1000);
  const seconds = async (count: number) => {
    for (let tick = 0; tick < count * 10; tick += 1) {
      void queue.run('quiet', busy(1));
      await vi.advanceTimersByTimeAsync(100);
    }
  };
  await seconds(2);
  const before = progress.done;
  await seconds(4);
  expect((progress.done - before) * 10).toBeCloseTo(1000 * Math.ceil(slots / 4), -2);
  await vi.advanceTimersByTimeAsync(20_000);
  expect(progress.done).toBe(1000);
});

test('a backlog past the limit is refused at once', async () => {
  const queue = new FairQueue({ slots: 1, share: 0.25 });
  flood(queue, 2001);
  await expect(queue.run('flood', busy(1))).rejects.toMatchObject({ status: 429 });
});
