import { CLOCK_TOLERANCE_MS } from '../common';

/**
 * Where an event goes on the timeline, given the same person's previous one. Each request's time
 * moves by its own network delay, so events sent in order can seem to have happened out of it.
 */
export function timelineTime(at: string, previousAt: string | undefined): string {
  const early = previousAt === undefined ? 0 : Date.parse(previousAt) - Date.parse(at);
  return previousAt && early > 0 && early <= CLOCK_TOLERANCE_MS ? previousAt : at;
}
