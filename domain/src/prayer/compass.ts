import { toRadians } from '../common';
import { turnBetween } from './qibla';
import type { EarthField } from './qibla';

/** In the phone's axes: x to the right of the screen, y to its top, z out of it. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface CompassSample {
  /** Points away from the ground. Its length does not matter. */
  up: Vector3;
  /** In microtesla. */
  field: Vector3;
}

export interface CompassReading {
  /** Degrees clockwise from true north. */
  heading: number;
  reliable: boolean;
}

/** The filter's weights below are per sample, at this pace. */
export const COMPASS_INTERVAL_MS = 50;

const SMOOTHING = 0.2;
const DOUBT_SMOOTHING = 0.1;
const UPRIGHT = Math.sin(toRadians(70));
const MAX_STRENGTH_ERROR = 0.25;
const MAX_JITTER_DEGREES = 12;
/** The World Magnetic Model's blackout zone, around the magnetic poles. */
const MIN_HORIZONTAL_MICROTESLA = 2;
/** The doubt that ends a warning is lower than the one that starts it, so it does not flicker. */
const DOUBT_TO_RECOVER = 0.7;

const length = ({ x, y, z }: Vector3): number => Math.hypot(x, y, z);

const cross = (a: Vector3, b: Vector3): Vector3 => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

const blend = (from: Vector3, to: Vector3): Vector3 => ({
  x: from.x + (to.x - from.x) * SMOOTHING,
  y: from.y + (to.y - from.y) * SMOOTHING,
  z: from.z + (to.z - from.z) * SMOOTHING,
});

/**
 * Degrees clockwise from magnetic north of the phone's top edge, however it is tilted. Held
 * upright, that edge points at the sky, so the back of the phone gives the direction.
 */
export function magneticHeading({ up, field }: CompassSample): number {
  const east = cross(field, up);
  const north = cross(up, east);
  const scale = length(up);
  const radians =
    up.y > UPRIGHT * scale
      ? Math.atan2(-east.z * scale, -north.z)
      : Math.atan2(east.y * scale, north.y);
  return ((radians * 180) / Math.PI + 360) % 360;
}

/**
 * Turns raw samples into a steady true heading. The sensors give no accuracy, so a reading is
 * doubted when the field is not as strong as the Earth's here, or when it shakes.
 */
export function createCompassFilter(earth: EarthField): (sample: CompassSample) => CompassReading {
  let smooth: CompassSample | undefined;
  let lastHeading: number | undefined;
  let lastTurn = 0;
  let jitter = 0;
  let reliable = true;

  return sample => {
    smooth = smooth
      ? { up: blend(smooth.up, sample.up), field: blend(smooth.field, sample.field) }
      : sample;

    // A steady turn of the body is not jitter, so measure how the turn changes.
    const heading = magneticHeading({ up: smooth.up, field: sample.field });
    const turn = turnBetween(lastHeading ?? heading, heading);
    jitter += (Math.abs(turn - lastTurn) - jitter) * DOUBT_SMOOTHING;
    lastHeading = heading;
    lastTurn = turn;

    const strengthError = Math.abs(length(smooth.field) / earth.strengthMicroTesla - 1);
    const doubt = Math.max(strengthError / MAX_STRENGTH_ERROR, jitter / MAX_JITTER_DEGREES);
    reliable =
      earth.horizontalMicroTesla >= MIN_HORIZONTAL_MICROTESLA &&
      doubt < (reliable ? 1 : DOUBT_TO_RECOVER);

    return { heading: (magneticHeading(smooth) + earth.declination + 360) % 360, reliable };
  };
}
