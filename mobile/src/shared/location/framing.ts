import { toRadians, type Point } from '@workforce/domain';
import type { MapContent } from '../../services/device/types';

/** South-west and north-east. */
export type Bounds = [Point, Point];

const METRES_PER_DEGREE = 111_195;
const SMALLEST_REACH_M = 60;

const metresPerLngDegree = (lat: number): number =>
  METRES_PER_DEGREE * Math.max(Math.cos(toRadians(lat)), 0.01);

export function shifted(point: Point, eastM: number, northM: number): Point {
  return {
    lat: point.lat + northM / METRES_PER_DEGREE,
    lng: point.lng + eastM / metresPerLngDegree(point.lat),
  };
}

/** A place that can be stored: on the globe, and to about 10 cm. */
export function tidied({ lat, lng }: Point): Point {
  return {
    lat: Number(Math.max(-90, Math.min(90, lat)).toFixed(6)),
    lng: Number((lng - 360 * Math.round(lng / 360)).toFixed(6)),
  };
}

function offsetM(from: Point, to: Point): { east: number; north: number } {
  return {
    east: (to.lng - from.lng) * metresPerLngDegree(from.lat),
    north: (to.lat - from.lat) * METRES_PER_DEGREE,
  };
}

const square = (centre: Point, reachM: number): Bounds => [
  shifted(centre, -reachM, -reachM),
  shifted(centre, reachM, reachM),
];

function enclose(points: Point[]): Bounds {
  const corner = (pick: (a: number, b: number) => number): Point =>
    points.reduce((a, b) => ({ lat: pick(a.lat, b.lat), lng: pick(a.lng, b.lng) }));
  return [corner(Math.min), corner(Math.max)].map(({ lat, lng }) => ({ lat, lng })) as Bounds;
}

const centreOf = ([a, b]: Bounds): Point => ({
  lat: (a.lat + b.lat) / 2,
  lng: (a.lng + b.lng) / 2,
});

function extentOf({ pins = [], trail = [], circle, draggable }: MapContent): Bounds | null {
  const ring = circle ? square(circle, circle.radiusM) : [];
  const points = [...pins, ...trail, ...ring, ...(draggable ? [draggable] : [])];
  return points.length > 0 ? enclose(points) : null;
}

/**
 * What to keep in view. It is `previous` itself for as long as that still suits the content, so
 * that a dragged pin moves and the ground under it stays.
 */
export function frame(content: MapContent, previous: Bounds | null): Bounds | null {
  const extent = extentOf(content);
  if (!extent) {
    return null;
  }
  const centre = centreOf(extent);
  const { east, north } = offsetM(centre, extent[1]);
  const room = content.draggable ? 1.6 : 1.1;
  const [eastM, northM] = [east, north].map(m => Math.max(m * room, SMALLEST_REACH_M)) as [
    number,
    number,
  ];
  const fresh: Bounds = [shifted(centre, -eastM, -northM), shifted(centre, eastM, northM)];
  if (!previous) {
    return fresh;
  }
  const holdsAll = JSON.stringify(enclose([...previous, ...extent])) === JSON.stringify(previous);
  const reach = offsetM(centreOf(previous), previous[1]);
  const tooWide = Math.max(reach.east, reach.north) > 3 * Math.max(eastM, northM);
  return holdsAll && !tooWide ? previous : fresh;
}

export interface Projection {
  metresPerDp: number;
  toScreen(point: Point): { x: number; y: number };
}

export function project(bounds: Bounds, width: number, height: number): Projection {
  // A pin stands above its point and needs this much room at the edge.
  const margin = 30;
  const centre = centreOf(bounds);
  const reach = offsetM(centre, bounds[1]);
  const metresPerDp = Math.max(
    reach.east / Math.max(width / 2 - margin, 1),
    reach.north / Math.max(height / 2 - margin, 1),
  );
  return {
    metresPerDp,
    toScreen(point: Point): { x: number; y: number } {
      const { east, north } = offsetM(centre, point);
      return { x: width / 2 + east / metresPerDp, y: height / 2 + 8 - north / metresPerDp };
    },
  };
}
