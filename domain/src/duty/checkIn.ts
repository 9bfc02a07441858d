import {
  type ActionTime,
  CLOCK_TOLERANCE_MS,
  type Fix,
  HOUR_MS,
  dayOf,
  refuse,
  toInstant,
} from '../common';
import type { Organisation, User } from '../people';
import { overlap } from './corrections';
import { refuseDuty } from './refusals';
import { CHECK_IN_ACCURACY_M, type DutySession, type SessionTimes } from './schemas';
import { hourLimitOf } from './stop';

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

/**
 * As `admitCheckIn`, for one that waited on a phone while later sessions were worked on another.
 * Its check-out is yet to come, so the whole hour limit must have passed and be clear of `others`:
 * the session before it and all after it, every one of them closed.
 */
export function admitOvertakenCheckIn(
  { fix, time, organisation }: Pick<CheckInFacts, 'fix' | 'time' | 'organisation'>,
  others: readonly SessionTimes[],
): string {
  const previous = others.find(other => other.startAt < time.at) ?? null;
  const startAt = admitCheckIn({ fix, time, latest: previous });
  const endAt = toInstant(hourLimitOf({ startAt, autoStopHours: organisation.autoStopHours }));
  const reached = others.find(
    other => other !== previous && (endAt >= time.receivedAt || overlap({ startAt, endAt }, other)),
  );
  if (reached) {
    throw refuseDuty.overlaps(reached);
  }
  return startAt;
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
