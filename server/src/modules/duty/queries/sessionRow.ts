import { type DutySession, type HeardSpan, SILENCE_MS, findSilences } from '@workforce/domain';

type Stored = Omit<DutySession, 'status' | 'silences'>;

export interface SessionRow extends Stored {
  heard: string;
  pingCount: number;
  clearAt: string | null;
}

/** The columns of a `SessionRow`, from `duty_sessions s`. */
export const SESSION_COLUMNS = `
  s.id, s.org_id as "orgId", s.user_id as "userId", s.day, s.start_at as "startAt",
  s.start_lat as "startLat", s.start_lng as "startLng", s.start_accuracy_m as "startAccuracyM",
  s.end_at as "endAt", s.end_lat as "endLat", s.end_lng as "endLng", s.end_reason as "endReason",
  s.auto_stop_hours as "autoStopHours", s.geofence,
  s.pause_fence_during_visits as "pauseFenceDuringVisits", s.last_ping_at as "lastPingAt",
  s.received_at as "receivedAt", s.check_out as "checkOut",
  s.recorded_offline as "recordedOffline", s.start_mocked or s.pings_mocked as mocked,
  s.late_excursions as "lateExcursions", s.evidence, s.corrections,
  s.trail_deleted as "trailDeleted", s.heard::text, s.ping_count as "pingCount",
  s.clear_at as "clearAt"`;

/** Newest first. Two sessions share a start only when the earlier one has no length. */
export const NEWEST_FIRST = 's.start_at desc, s.end_at desc nulls first, s.id desc';

const MS = `(date_part('epoch', at) * 1000)::bigint`;

/** The `heard` of a set of pings. */
export const HEARD = `coalesce(range_agg(int8range(${MS}, ${MS} + ${SILENCE_MS})), '{}')`;

const heardSpans = (heard: string): HeardSpan[] =>
  [...heard.matchAll(/(\d+),(\d+)/g)].map(([, from, to]) => [
    Number(from),
    Number(to) - SILENCE_MS,
  ]);

export function toSession(row: SessionRow): DutySession {
  return {
    id: row.id,
    orgId: row.orgId,
    userId: row.userId,
    status: row.endAt === null ? 'open' : 'closed',
    day: row.day,
    startAt: row.startAt,
    startLat: row.startLat,
    startLng: row.startLng,
    startAccuracyM: row.startAccuracyM,
    endAt: row.endAt,
    endLat: row.endLat,
    endLng: row.endLng,
    endReason: row.endReason,
    autoStopHours: row.autoStopHours,
    geofence: row.geofence,
    pauseFenceDuringVisits: row.pauseFenceDuringVisits,
    lastPingAt: row.lastPingAt,
    receivedAt: row.receivedAt,
    checkOut: row.checkOut,
    recordedOffline: row.recordedOffline,
    mocked: row.mocked,
    silences: findSilences(row, heardSpans(row.heard)),
    lateExcursions: row.lateExcursions,
    evidence: row.evidence,
    corrections: row.corrections,
    trailDeleted: row.trailDeleted,
  };
}
