import { type Point, pointSchema, toLatinDigits } from '../common';

const PAIR = /^\(?([-+]?\d{1,3}\.\d+)[\s,;،]+([-+]?\d{1,3}\.\d+)\)?$/;

/** Reads "23.8103, 90.4125", as maps apps copy it. Whole degrees are too coarse to be meant. */
export function parseCoordinates(text: string): Point | null {
  const [, lat, lng] = PAIR.exec(toLatinDigits(text).trim()) ?? [];
  return pointSchema.safeParse({ lat: Number(lat), lng: Number(lng) }).data ?? null;
}
