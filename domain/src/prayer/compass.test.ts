import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createCompassFilter, earthFieldAt, magneticHeading, qiblaBearing, turnBetween } from '.';
import type { CompassSample, Vector3 } from '.';

const earth = { declination: 0, strengthMicroTesla: 50, horizontalMicroTesla: 40 };

/** What the sensors read on a phone turned to `heading`, its top raised, then rolled sideways. */
function held(heading: number, pitch = 0, roll = 0, scale = 1): CompassSample {
  const [h, p, r] = [heading, pitch, roll].map(d => (d * Math.PI) / 180) as [
    number,
    number,
    number,
  ];
  const inPhoneAxes = (north: number, up: number): Vector3 => {
    const right = -north * Math.sin(h);
    const ahead = north * Math.cos(h);
    const out = up * Math.cos(p) - ahead * Math.sin(p);
    return {
      x: right * Math.cos(r) - out * Math.sin(r),
      y: ahead * Math.cos(p) + up * Math.sin(p),
      z: right * Math.sin(r) + out * Math.cos(r),
    };
  };
  return { up: inPhoneAxes(0, 9.81), field: inPhoneAxes(40 * scale, -30 * scale) };
}

const repeat = (count: number, sample: (i: number) => CompassSample) =>
  Array.from({ length: count }, (_, i) => sample(i));

describe('the Qibla', () => {
  // Bearings from batoulapps/adhan-js (test/qibla.test.ts, MIT).
  it.each([
    ['Islamabad', 33.7294, 73.0931, 255.882],
    ['London', 51.5074, -0.1278, 118.987],
    ['Anchorage', 61.2181, -149.9003, 350.883],
    ['Sydney', -33.8688, 151.2093, 277.4996],
  ])('from %s', (_place, lat, lng, bearing) => {
    expect(qiblaBearing({ lat, lng })).toBeCloseTo(bearing, 2);
  });
});

describe('the heading', () => {
  it('is east for a flat phone that has north on its left', () => {
    const sample = { up: { x: 0, y: 0, z: 1 }, field: { x: -40, y: 0, z: -30 } };
    expect(magneticHeading(sample)).toBeCloseTo(90);
  });

  it('does not change with tilt', () => {
    const tilt = fc.integer({ min: -65, max: 65 });
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 359 }), tilt, tilt, (heading, pitch, roll) => {
        expect(turnBetween(heading, magneticHeading(held(heading, pitch, roll)))).toBeCloseTo(0);
      }),
      { seed: 8 },
    );
  });

  it.each([75, 90, 105])('holds for a phone raised to %i degrees', pitch => {
    expect(magneticHeading(held(278, pitch))).toBeCloseTo(278);
  });

  it('is from true north: 13 degrees more than the magnetic one in Sydney', () => {
    const sydney = earthFieldAt({ lat: -33.8688, lng: 151.2093 }, Date.UTC(2027, 0));
    expect(Math.round(createCompassFilter(sydney)(held(350)).heading)).toBe(3);
  });

  it('smooths a wobble across north without swinging round', () => {
    const readings = repeat(60, i => held(i % 2 ? 357.5 : 2.5)).map(createCompassFilter(earth));
    for (const { heading, reliable } of readings.slice(20)) {
      expect(Math.abs(turnBetween(0, heading))).toBeLessThan(0.5);
      expect(reliable).toBe(true);
    }
  });
});

describe('the reliability of the heading', () => {
  const verdicts = (samples: CompassSample[], field = earth) =>
    samples.map(createCompassFilter(field)).map(({ reliable }) => reliable);

  it('survives a brisk turn', () => {
    expect(verdicts(repeat(40, i => held(i * 9)))).not.toContain(false);
  });

  it('is lost beside a magnet and regained away from it', () => {
    const seen = verdicts(repeat(60, i => held(90, 0, 0, i < 30 ? 2 : 1)));
    expect([seen[29], seen[59]]).toEqual([false, true]);
  });

  it('is lost when the readings shake', () => {
    expect(verdicts(repeat(30, i => held(i % 2 ? 80 : 100))).at(-1)).toBe(false);
  });

  it('is lost on the zero field of an uncalibrated iPhone', () => {
    expect(verdicts([held(90, 0, 0, 0)])).toEqual([false]);
  });

  it('is lost at a magnetic pole', () => {
    expect(verdicts([held(90)], { ...earth, horizontalMicroTesla: 1 })).toEqual([false]);
  });
});
