import { Coordinates, Qibla } from 'adhan';
import { model } from 'geomagnetism';

/** The Earth's field where the user stands, from the World Magnetic Model. */
export interface EarthField {
  /** Degrees that magnetic north lies east of true north. */
  declination: number;
  strengthMicroTesla: number;
  horizontalMicroTesla: number;
}

/** Degrees clockwise from true north, along the great circle to the Kaaba. */
export function qiblaBearing(lat: number, lng: number): number {
  return Qibla(new Coordinates(lat, lng));
}

export function earthFieldAt(lat: number, lng: number, now: number): EarthField {
  const { decl, f, h } = model(new Date(now), { allowOutOfBoundsModel: true }).point([lat, lng]);
  return { declination: decl, strengthMicroTesla: f / 1000, horizontalMicroTesla: h / 1000 };
}

/** The shorter turn between two directions: negative is to the left, from -180 up to 180. */
export function turnBetween(from: number, to: number): number {
  return ((((to - from) % 360) + 540) % 360) - 180;
}
