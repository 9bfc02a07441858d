import type {
  Correction,
  DutySession,
  EndReason,
  Geofence,
  StopEvidence,
  Stretch,
} from '@workforce/domain';
import type { Generated } from 'kysely';
import type { Json, TenantRow } from './columns';

export interface DutyTables {
  dutySessions: TenantRow & {
    id: string;
    userId: string;
    day: string;
    startAt: string;
    startLat: number;
    startLng: number;
    startAccuracyM: number;
    startMocked: boolean;
    receivedAt: string;
    recordedOffline: boolean;
    autoStopHours: number;
    geofence: Json<Geofence | null, string | null>;
    pauseFenceDuringVisits: boolean;
    settleAt: string | null;
    endAt: string | null;
    endLat: number | null;
    endLng: number | null;
    endReason: EndReason | null;
    checkOut: Json<DutySession['checkOut'], string | null>;
    evidence: Json<StopEvidence | null, string | null>;
    corrections: Json<Correction[]>;
    lateExcursions: Json<Stretch[]>;
    pingCount: Generated<number>;
    lastPingAt: string | null;
    pingsMocked: Generated<boolean>;
    heard: Generated<string>;
    clearAt: string | null;
    trailDeleted: Generated<boolean>;
  };
  pings: TenantRow & {
    sessionId: string;
    id: string;
    at: string;
    receivedAt: string;
    lat: number;
    lng: number;
    accuracyM: number;
    mocked: boolean;
    duringVisit: Generated<boolean>;
  };
}
