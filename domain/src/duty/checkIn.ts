import { type ActionTime, CLOCK_TOLERANCE_MS, type Fix, HOUR_MS, dayOf, refuse } from '../common';
import type { Organisation, User } from '../people';
import { refuseDuty } from './refusals';
import { CHECK_IN_ACCURACY_M, type DutySession, type SessionTimes } from './schemas';

export const OLDEST_CHECK_IN_HOURS = 72;

export interface CheckInFacts {
  id: string;
  fix: Fix;
  time: ActionTime;
  /** The person's newest session, already settled. */
  latest: SessionTimes | null;
  user: Pick<User, 'id' | 'fenceExempt'>;
  organisation: Pick<
    Organisation,
    'id' | 'timeZone' | 'autoStopHours' | 'geofence' | 'pauseFenceDuringVisits'
  >;
}

/** When the session starts, or the refusal. */
export function admitCheckIn({
  fix,
  time,
  latest,
}: Pick<CheckInFacts, 'fix' | 'time' | 'latest'>): string {
  if (latest && latest.endAt === null) {
    throw refuseDuty.alreadyOnDuty();
  }
  if (fix.accuracyM > CHECK_IN_ACCURACY_M) {
    throw refuse.poorAccuracy(fix.accuracyM, CHECK_IN_ACCURACY_M);
  }
  const at = Date.parse(time.at);
  if (Date.parse(time.receivedAt) - at > OLDEST_CHECK_IN_HOURS * HOUR_MS) {
    throw refuseDuty.tooOld(OLDEST_CHECK_IN_HOURS);
  }
  if (!latest?.endAt || Date.parse(latest.endAt) <= at) {
    return time.at;
  }
  // Each request's times move by its own network delay, so a small overlap is not a real one.
  if (Date.parse(latest.endAt) - at > CLOCK_TOLERANCE_MS) {
    throw refuseDuty.overlaps(latest);
  }
  return latest.endAt;
}

/** The session that a check-in opens, with the organisation's terms frozen into it. */
export function beginSession(facts: Omit<CheckInFacts, 'latest'>): DutySession {
  const { id, fix, time, user, organisation } = facts;
  return {
    id,
    orgId: organisation.id,
    userId: user.id,
    status: 'open',
    day: dayOf(time.at, organisation.timeZone),
    startAt: time.at,
    startLat: fix.lat,
    startLng: fix.lng,
    startAccuracyM: fix.accuracyM,
    endAt: null,
    endLat: null,
    endLng: null,
    endReason: null,
    autoStopHours: organisation.autoStopHours,
    geofence: user.fenceExempt ? null : organisation.geofence,
    pauseFenceDuringVisits: organisation.pauseFenceDuringVisits,
    lastPingAt: null,
    receivedAt: time.receivedAt,
    checkOut: null,
    recordedOffline: time.recordedOffline,
    mocked: fix.mocked ?? false,
    silences: [],
    lateExcursions: [],
    evidence: null,
    corrections: [],
    trailDeleted: false,
  };
}
