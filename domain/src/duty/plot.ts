import { distanceM } from '../common';
import { type Sighting, isOutside } from './fence';
import type { DutySession } from './schemas';

export interface FencePoint {
  at: string;
  /** From the fence's edge; negative inside it. */
  beyondM: number;
  /** `doubtful` lies beyond the edge, but too roughly to count. `visit` is excused by a visit. */
  verdict: 'inside' | 'doubtful' | 'visit' | 'outside';
  /** One of the pings that stopped duty. */
  counted: boolean;
}

/** Distance from the fence over time. Once the pings are deleted, the evidence alone remains. */
export function fenceSeries(
  { geofence, evidence }: Pick<DutySession, 'geofence' | 'evidence'>,
  pings: readonly (Sighting & { id: string })[],
): FencePoint[] {
  if (!geofence) {
    return [];
  }
  const kept = evidence?.reason === 'auto_geofence' ? evidence.pings : [];
  const counted = new Set(kept.map(ping => ping.id));
  const all: (Sighting & { id: string })[] = [
    ...pings.filter(({ id }) => !counted.has(id)),
    ...kept,
  ];
  return all
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .map(ping => {
      const beyondM = distanceM(geofence, ping) - geofence.radiusM;
      const excuse = ping.duringVisit ? 'visit' : 'doubtful';
      return {
        at: ping.at,
        beyondM: Math.round(beyondM),
        verdict: isOutside(geofence, ping) ? 'outside' : beyondM > 0 ? excuse : 'inside',
        counted: counted.has(ping.id),
      };
    });
}
