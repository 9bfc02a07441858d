import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, toInstant } from '../common';
import { beginSession } from './checkIn';
import { applyCheckOut } from './checkOut';
import { applyCorrection } from './corrections';
import { endLabelOf, explainSession } from './explain';
import { currentRun, deservesWarning, isOutside } from './fence';
import { findSilences, marksOf } from './marks';
import { fenceSeries } from './plot';
import { decideStop, findLateExcursions } from './stop';
import { groupByDay, totalWorkedMs } from './totals';

const ZONE = 'Asia/Dhaka';
const START = Date.parse('2027-01-04T08:00+06:00');
const FENCE = { lat: 0, lng: 179.999, radiusM: 200 };
const minute = (count: number) => START + count * MINUTE_MS;
const timeAt = (count: number, received = count) => ({
  at: toInstant(minute(count)),
  receivedAt: toInstant(minute(received)),
  recordedOffline: received > count + 2,
});

const begin = (startMinute = 0) =>
  beginSession({
    id: 'session',
    fix: { ...FENCE, accuracyM: 10 },
    time: timeAt(startMinute),
    user: { id: 'user', fenceExempt: false },
    organisation: {
      id: 'isp',
      timeZone: ZONE,
      autoStopHours: 12,
      geofence: FENCE,
      pauseFenceDuringVisits: false,
    },
  });
const session = begin();

const ping = (at: number, metres: number, accuracyM = 15) => ({
  id: `${at}/${metres}`,
  at: toInstant(minute(at)),
  lat: metres / 111_195.08,
  lng: FENCE.lng,
  accuracyM,
});
const outsideAt = (...minutes: number[]) => minutes.map(at => ping(at, 900));

describe('the stop rule', () => {
  test.each([
    ['exactly 30 minutes', outsideAt(0, 10, 20, 30), null],
    ['31 minutes', outsideAt(0, 10, 20, 30, 31, 40), 31],
    ['long gaps count ten minutes each', outsideAt(0, 60, 120, 180), null],
    ['a fifth sparse ping', outsideAt(0, 60, 120, 180, 240), 240],
    ['back by the last ping', [...outsideAt(0, 10, 20, 30, 40), ping(45, 0)], null],
    ['inside and outside at one instant', [ping(40, 0), ...outsideAt(0, 10, 20, 30, 40)], null],
    ['excused', outsideAt(0, 10, 20, 30, 40).map(one => ({ ...one, duringVisit: true })), null],
  ])('%s', (_name, pings, endMinute) => {
    const stop = decideStop(session, pings, minute(300));
    expect(stop && stop.at).toBe(endMinute && toInstant(minute(endMinute)));
  });

  test('when both rules are due, the earlier end wins', () => {
    const late = minute(800);
    expect(decideStop(session, outsideAt(680, 690, 700, 710, 719), late)).toMatchObject({
      reason: 'auto_geofence',
      at: toInstant(minute(719)),
    });
    expect(decideStop(session, outsideAt(690, 700, 710, 720, 721), late)).toMatchObject({
      reason: 'auto_time',
      at: toInstant(minute(720)),
    });
  });

  test('the date line is no distance', () => {
    expect(isOutside(FENCE, { lat: 0, lng: -179.9995, accuracyM: 0 })).toBe(false);
  });

  test('evidence from very frequent pings is thinned, and keeps both ends', () => {
    const dense = outsideAt(...Array.from({ length: 2000 }, (_, second) => second / 60));
    const stop = decideStop(session, dense, minute(40));
    const kept = stop?.reason === 'auto_geofence' ? stop.pings : [];
    expect([kept.length, kept[0]?.at, kept[199]?.at]).toEqual([200, session.startAt, stop?.at]);
  });

  const trail = fc
    .uniqueArray(fc.tuple(fc.nat(120), fc.constantFrom(0, 900, 900, 1200, 1500, 3000)), {
      maxLength: 20,
      size: 'max',
      selector: String,
    })
    .map(pairs => pairs.map(([at, metres]) => ping(at, metres)));

  test('the order of the pings changes nothing', () => {
    const shuffled = trail.chain(pings =>
      fc.tuple(fc.constant(pings), fc.shuffledSubarray(pings, { minLength: pings.length })),
    );
    fc.assert(
      fc.property(shuffled, ([a, b]) => {
        expect(decideStop(session, b, minute(120))).toEqual(decideStop(session, a, minute(120)));
        expect(findLateExcursions(session, b)).toEqual(findLateExcursions(session, a));
      }),
      { seed: 4, numRuns: 300 },
    );
  });

  test('noticing later moves no end, and pings before the last one inside do not matter', () => {
    fc.assert(
      fc.property(trail, fc.nat(5000), (pings, delay) => {
        const stop = decideStop(session, pings, minute(721));
        const run = currentRun(FENCE, pings)?.pings ?? [];
        expect(decideStop(session, run, minute(721 + delay))).toEqual(stop);
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});

test('the warning comes after 15 counted minutes outside', () => {
  const warns = (...minutes: number[]) => deservesWarning(currentRun(FENCE, outsideAt(...minutes)));
  expect([warns(), warns(0, 5, 14), warns(0, 60), warns(0, 5, 15)]).toEqual([
    false,
    false,
    false,
    true,
  ]);
});

test('the plot tells each ping apart, and survives their deletion', () => {
  const pings = [
    ping(1, 50),
    ping(2, 900, 2000),
    { ...ping(3, 900), duringVisit: true },
    ...outsideAt(10, 20, 30, 40, 50),
  ];
  const stopped = { ...session, evidence: decideStop(session, pings, minute(50)) };
  expect(fenceSeries(stopped, pings).slice(0, 4)).toMatchObject([
    { beyondM: -150, verdict: 'inside' },
    { verdict: 'doubtful' },
    { verdict: 'visit', counted: false },
    { beyondM: 700, verdict: 'outside', counted: true },
  ]);
  expect(fenceSeries(stopped, [])).toEqual(fenceSeries(stopped, pings).slice(3));
});

test('a check-out from a clock that runs ahead adds nothing beyond the limit', () => {
  expect(applyCheckOut(session, timeAt(721, 719.5), null).endAt).toBe(toInstant(minute(720)));
});

test("a manager's end is explained and marked", () => {
  const correction = { id: 'c', at: '', byId: 'm', byName: 'Mita', reason: 'Went home' };
  const after = { startAt: toInstant(minute(-540)), endAt: toInstant(minute(120)) };
  const ended = applyCorrection(session, { ...correction, after }, ZONE);
  expect(endLabelOf(ended)).toBe('Ended by a manager');
  expect(explainSession(ended, ZONE)).toBe(
    'Mita changed the start from 4 Jan, 8:00 AM to 3 Jan, 11:00 PM and ended this session at ' +
      '10:00 AM: “Went home”',
  );
  expect(marksOf(applyCheckOut(ended, timeAt(60, 200), null), minute(200))).toEqual([
    'offline',
    'corrected',
    'earlier_check_out',
  ]);
});

test('silences are cut to the session', () => {
  const times = { startAt: toInstant(minute(10)), endAt: toInstant(minute(100)) };
  const heard = [
    [minute(0), minute(5)],
    [minute(50), minute(60)],
    [minute(200), minute(210)],
  ] as const;
  expect(findSilences(times, heard)).toEqual([
    { from: toInstant(minute(10)), to: toInstant(minute(50)) },
    { from: toInstant(minute(60)), to: toInstant(minute(100)) },
  ]);
});

test('totals count a night whole under its first day, and an open session up to its limit', () => {
  const closed = (from: number, to: number) => applyCheckOut(begin(from), timeAt(to), null);
  const sessions = [begin(24 * 60), closed(14 * 60, 22 * 60), closed(0, 60)];
  expect(groupByDay(sessions, minute(25 * 60))).toMatchObject([
    { day: '2027-01-05', totalMs: HOUR_MS },
    { day: '2027-01-04', totalMs: 9 * HOUR_MS },
  ]);
  expect(totalWorkedMs(sessions, minute(90 * 60))).toBe(21 * HOUR_MS);
});
