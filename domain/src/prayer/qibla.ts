import { Coordinates, Qibla } from 'adhan';
import geomagnetism from 'geomagnetism';
import type { Point } from '../common';

/** The Earth's field where the user stands, from the World Magnetic Model. */
export interface EarthField {
  /** Degrees that magnetic north lies east of true north. */
  declination: number;
  strengthMicroTesla: number;
  horizontalMicroTesla: number;
}

/** Degrees clockwise from true north, along the great circle to the Kaaba. */
export function qiblaBearing({ lat, lng }: Point): number {
  return Qibla(new Coordinates(lat, lng));
}

export function earthFieldAt({ lat, lng }: Point, now: number): EarthField {
  const model = geomagnetism.model(new Date(now), { allowOutOfBoundsModel: true });
  const { decl, f, h } = model.point([lat, lng]);
  return { declination: decl, strengthMicroTesla: f / 1000, horizontalMicroTesla: h / 1000 };
}

/** The shorter turn between two directions: negative is to the left, from -180 up to 180. */
export function turnBetween(from: number, to: number): number {
  return ((((to - from) % 360) + 540) % 360) - 180;
}
