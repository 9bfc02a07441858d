import { type ActionTime, CLOCK_TOLERANCE_MS, type Point, toInstant } from '../common';
import { endCorrectionOf } from './corrections';
import { refuseDuty } from './refusals';
import type { DutySession } from './schemas';
import { hourLimitOf } from './stop';

/**
 * A settled session after its own check-out; the same object when that changes nothing. It
 * replaces a later automatic end. An end that a manager set stands, with the check-out noted.
 */
export function applyCheckOut(
  session: DutySession,
  time: ActionTime,
  place: Point | null,
): DutySession {
  if (session.checkOut || (session.endAt !== null && session.endAt < time.at)) {
    return session;
  }
  const recordedOffline = session.recordedOffline || time.recordedOffline;
  if (endCorrectionOf(session)) {
    return { ...session, recordedOffline, checkOut: { at: time.at, receivedAt: time.receivedAt } };
  }
  // Network delay can put a check-out a few seconds before its check-in.
  if (Date.parse(session.startAt) - Date.parse(time.at) > CLOCK_TOLERANCE_MS) {
    throw refuseDuty.beforeCheckIn();
  }
  const claimed = Math.max(Date.parse(time.at), Date.parse(session.startAt));
  // A phone's clock may run a little ahead, so an open session still ends by its limit.
  const at = toInstant(session.endAt ? claimed : Math.min(claimed, hourLimitOf(session)));
  return {
    ...session,
    status: 'closed',
    endAt: at,
    endLat: place?.lat ?? null,
    endLng: place?.lng ?? null,
    endReason: 'manual',
    evidence: null,
    checkOut: { at, receivedAt: time.receivedAt },
    recordedOffline,
  };
}
