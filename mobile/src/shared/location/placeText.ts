import type { Point } from '@workforce/domain';

export function coordinatesText({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** The largest 1, 2 or 5 times a power of ten that is no more than `metres`. */
export function roundLength(metres: number): number {
  const power = 10 ** Math.floor(Math.log10(metres));
  return power * ([5, 2].find(step => step * power <= metres) ?? 1);
}
