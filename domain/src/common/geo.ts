import { z } from 'zod';

const LAT = 'Latitude must be from -90 to 90';
const LNG = 'Longitude must be from -180 to 180';
const ACCURACY = 'Accuracy must be from 0 to 10,000,000 m';

export const latSchema = z.number(LAT).min(-90, LAT).max(90, LAT);
export const lngSchema = z.number(LNG).min(-180, LNG).max(180, LNG);
export const accuracySchema = z.number(ACCURACY).min(0, ACCURACY).max(1e7, ACCURACY);

export const pointSchema = z.object({ lat: latSchema, lng: lngSchema });
export type Point = z.infer<typeof pointSchema>;

export const fixSchema = pointSchema.extend({
  accuracyM: accuracySchema,
  mocked: z.boolean().optional(),
});
export type Fix = z.infer<typeof fixSchema>;

const EARTH_RADIUS_M = 6_371_008.8;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Great-circle distance in metres. */
export function distanceM(from: Point, to: Point): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The coordinates of a record that may lack them. */
export function pointOf(place: { lat?: number | null; lng?: number | null }): Point | null {
  return place.lat == null || place.lng == null ? null : { lat: place.lat, lng: place.lng };
}
