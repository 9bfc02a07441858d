import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CLOCK_TOLERANCE_MS, resolveActionTime } from './actionTime';
import { DAY_MS, HOUR_MS, addDays, dayOf, daySpan, isTimeZone, toInstant } from './calendar';
import { distanceM } from './geo';

const SEEDED = { seed: 2027, numRuns: 300 };
const NOW = Date.parse('2027-01-04T06:00:00Z');

describe('the time of an action', () => {
  const from = (offset?: number) => (offset === undefined ? undefined : toInstant(NOW + offset));

  test.each([
    ['no times', undefined, undefined, 0, false],
    ['only a time of sending', undefined, HOUR_MS, 0, false],
    ['no time of sending', -HOUR_MS, undefined, -HOUR_MS, true],
    ['a phone an hour fast', HOUR_MS, HOUR_MS, 0, false],
    ['exactly two minutes late', -CLOCK_TOLERANCE_MS, 0, -CLOCK_TOLERANCE_MS, false],
    ['a moment later', -CLOCK_TOLERANCE_MS - 1, 0, -CLOCK_TOLERANCE_MS - 1, true],
    ['exactly two minutes ahead', CLOCK_TOLERANCE_MS, 0, CLOCK_TOLERANCE_MS, false],
  ])('%s', (_name, at, sentAt, expected, recordedOffline) => {
    expect(resolveActionTime({ at: from(at), sentAt: from(sentAt) }, NOW)).toEqual({
      at: from(expected),
      receivedAt: from(0),
      recordedOffline,
    });
  });

  test('more than two minutes ahead is refused', () => {
    expect(() => resolveActionTime({ at: from(CLOCK_TOLERANCE_MS + 1) }, NOW)).toThrow(
      expect.objectContaining({ status: 422, code: 'future_time' }),
    );
  });

  test("does not depend on the error of the phone's clock", () => {
    const errors = fc.integer({ min: -3650 * DAY_MS, max: 3650 * DAY_MS });
    fc.assert(
      fc.property(fc.nat(20 * DAY_MS), errors, (waited, error) => {
        const action = { at: from(error - waited), sentAt: from(error) };
        expect(resolveActionTime(action, NOW).at).toBe(from(-waited));
      }),
      SEEDED,
    );
  });
});

describe('the calendar', () => {
  test.each([
    ['2027-01-04', 'Asia/Dhaka', '2027-01-03T18:00:00.000Z', 24],
    ['2027-01-04', 'Asia/Kathmandu', '2027-01-03T18:15:00.000Z', 24],
    ['2027-03-28', 'Europe/London', '2027-03-28T00:00:00.000Z', 23],
    ['2027-10-31', 'Europe/London', '2027-10-30T23:00:00.000Z', 25],
    // The clocks go forward at midnight, so this day has no 00:00.
    ['2027-04-30', 'Africa/Cairo', '2027-04-29T22:00:00.000Z', 23],
  ])('%s in %s starts at %s and lasts %i hours', (day, zone, start, hours) => {
    const end = toInstant(Date.parse(start) + hours * HOUR_MS);
    expect(daySpan(day, zone)).toEqual({ start, end });
  });

  test.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
  ])('%s and %i day is %s', (day, days, expected) => {
    expect(addDays(day, days)).toBe(expected);
  });

  test('every instant lies within the span of its day', () => {
    const zones = fc.constantFrom('Asia/Dhaka', 'Africa/Cairo', 'America/Havana', 'Asia/Beirut');
    fc.assert(
      fc.property(fc.nat(2 * 365 * 24), zones, (hours, zone) => {
        const time = toInstant(NOW + hours * HOUR_MS);
        const { start, end } = daySpan(dayOf(time, zone), zone);
        return start <= time && time < end;
      }),
      SEEDED,
    );
  });

  test.each([
    ['Asia/Dhaka', true],
    ['UTC', true],
    ['Dhaka', false],
    ['+06:00', false],
    ['constructor', false],
  ])('%s is a time zone: %s', (name, expected) => {
    expect(isTimeZone(name)).toBe(expected);
  });
});

test.each([
  [{ lat: 23, lng: 90 }, { lat: 24, lng: 90 }, 111_195],
  [{ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111_195],
  [{ lat: 90, lng: 0 }, { lat: -90, lng: 0 }, 20_015_114],
])('from %j to %j is %i m', (a, b, metres) => {
  expect(Math.round(distanceM(a, b))).toBe(metres);
});
