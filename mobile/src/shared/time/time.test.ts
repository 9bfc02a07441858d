import { ageText, clockText, durationText } from './durations';
import { orgTime } from './orgTime';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

test.each([
  [-5_000, '00:00:00', '0 min', '0 min'],
  [59_999, '00:00:59', '0 min', '0 min'],
  [7 * HOUR + 5 * MINUTE + 9_000, '07:05:09', '7 h 5 min', '7 h'],
  [160 * HOUR, '160:00:00', '160 h', '6 d'],
  [1000 * HOUR + MINUTE, '1000:01:00', '1000 h 1 min', '41 d'],
])('%d ms reads as %s, %s and %s', (ms, clock, duration, age) => {
  expect([clockText(ms), durationText(ms), ageText(ms)]).toEqual([clock, duration, age]);
});

describe("on Dhaka's clock, at 00:30 on 2 January there", () => {
  const time = orgTime('Asia/Dhaka', () => Date.parse('2027-01-01T18:30:00Z'));

  test.each([
    ['2027-01-01T18:00:00Z', 'Today, 12:00 AM'],
    ['2027-01-01T17:59:00Z', 'Yesterday, 11:59 PM'],
    ['2027-01-03T04:00:00Z', 'Tomorrow, 10:00 AM'],
    ['2027-01-05T04:00:00Z', 'Tue 5 Jan, 10:00 AM'],
    ['2026-12-30T04:00:00Z', '30 Dec 2026, 10:00 AM'],
  ])('%s is %s', (instant, text) => {
    expect(time.dayAndTime(instant)).toBe(text);
  });

  test('a bare day is that day in Dhaka', () => {
    expect(time.at('2027-01-02').toISOString()).toBe('2027-01-01T18:00:00.000Z');
    expect(time.dayKey('2027-01-01T18:00:00Z')).toBe('2027-01-02');
  });
});
