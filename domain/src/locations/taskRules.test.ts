import { expect, test } from 'vitest';
import { assignTask, captureTask, maySeeTask, skipTask } from './taskRules';

const BY = { id: 'me', name: 'Karim' };
const AT = '2027-01-06T08:00:00.000Z';
const PLACE = { lat: 23.8, lng: 90.4 };

const moves = {
  capture: (task: never) => captureTask(task, { ...PLACE, accuracyM: 20 }, BY, AT),
  skip: (task: never) => skipTask(task, {}, BY, AT),
  assign: (task: never) => assignTask(task, 'other', AT),
};

test.each([
  ['pending', 'capture', 'captured'],
  ['pending', 'skip', 'skipped'],
  ['pending', 'assign', 'pending'],
  ['skipped', 'capture', 'captured'],
  ['skipped', 'assign', 'pending'],
] as const)('%s, then %s, is %s', (status, move, next) => {
  expect(moves[move]({ status } as never)).toMatchObject({ status: next, changedAt: AT });
});

test.each([
  ['skipped', 'skip'],
  ['captured', 'capture'],
  ['captured', 'skip'],
  ['captured', 'assign'],
] as const)('%s, then %s, is refused', (status, move) => {
  expect(() => moves[move]({ status } as never)).toThrow(`already ${status}`);
});

test('a fix must be within 50 m, and a pin has no accuracy', () => {
  const capture = (fields: object) =>
    captureTask({ status: 'pending' }, { ...PLACE, ...fields }, BY, AT).capturedAccuracyM;

  expect(capture({ accuracyM: 50 })).toBe(50);
  expect(() => capture({ accuracyM: 50.01 })).toThrow('accurate to 51 m; 50 m or better');
  expect(() => capture({})).toThrow('accuracy');
  expect(capture({ accuracyM: 900, placedByHand: true })).toBeNull();
});

test.each([
  [null, 'field', true],
  ['me', 'field', true],
  ['other', 'field', false],
  ['other', 'manager', true],
] as const)('a task of %s is visible to a %s: %s', (assigneeId, role, seen) => {
  expect(maySeeTask({ assigneeId }, { id: 'me', role, teamIds: [] })).toBe(seen);
});
