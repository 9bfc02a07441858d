import { HOUR_MS, dayOf, isInFuture, toInstant } from '../common';
import { refuseDuty } from './refusals';
import type { Correction, CorrectionInput, DutySession, SessionTimes } from './schemas';

export const MAX_CORRECTIONS = 20;
/** Twice the highest hour limit. Anything longer is a slip in the date. */
export const LONGEST_CORRECTED_HOURS = 48;

/** The newest correction that set the end, if a manager ever did. */
export function endCorrectionOf(session: Pick<DutySession, 'corrections'>): Correction | undefined {
  return session.corrections.filter(({ before, after }) => before.endAt !== after.endAt).pop();
}

const endOf = ({ endAt }: SessionTimes): number => (endAt === null ? Infinity : Date.parse(endAt));

/** Sessions that only touch do not overlap. An open one has no end. */
export const overlap = (a: SessionTimes, b: SessionTimes): boolean =>
  Date.parse(a.startAt) < endOf(b) && Date.parse(b.startAt) < endOf(a);

/** The times that a correction asks for, or the refusal. */
export function correctedTimes(
  session: SessionTimes,
  input: Pick<CorrectionInput, 'startAt' | 'endAt'>,
  now: number,
): SessionTimes {
  if (input.endAt === 'now' && session.endAt !== null) {
    throw refuseDuty.alreadyEnded();
  }
  const start = Date.parse(input.startAt ?? session.startAt);
  const end =
    input.endAt === 'now'
      ? Math.max(now, start)
      : endOf({ ...session, endAt: input.endAt ?? session.endAt });
  const closed = end !== Infinity;
  const field = input.endAt ? 'endAt' : 'startAt';
  if (isInFuture(start, now)) {
    throw refuseDuty.badTime('The start cannot be in the future', 'startAt');
  }
  if (closed && isInFuture(end, now)) {
    throw refuseDuty.badTime('The end cannot be in the future', 'endAt');
  }
  if (end < start) {
    throw refuseDuty.badTime('The end cannot be before the start', field);
  }
  if ((closed ? end : now) - start > LONGEST_CORRECTED_HOURS * HOUR_MS) {
    throw refuseDuty.badTime(`A session can last at most ${LONGEST_CORRECTED_HOURS} hours`, field);
  }
  const times = { startAt: toInstant(start), endAt: closed ? toInstant(end) : null };
  if (times.startAt === session.startAt && times.endAt === session.endAt) {
    throw refuseDuty.nothingChanged();
  }
  return times;
}

/** Refuses times that run into another session of the same person, or a correction too many. */
export function admitCorrection(
  session: DutySession,
  times: SessionTimes,
  others: readonly SessionTimes[],
): void {
  const other = others.find(candidate => overlap(times, candidate));
  if (other) {
    throw refuseDuty.overlaps(other, other.startAt < session.startAt ? 'startAt' : 'endAt');
  }
  if (session.corrections.length >= MAX_CORRECTIONS) {
    throw refuseDuty.tooManyCorrections(MAX_CORRECTIONS);
  }
}

/** The session with its new times and the old ones kept. A stop keeps its reason and evidence. */
export function applyCorrection(
  session: DutySession,
  correction: Omit<Correction, 'before'>,
  timeZone: string,
): DutySession {
  const { startAt, endAt } = correction.after;
  const before = { startAt: session.startAt, endAt: session.endAt };
  return {
    ...session,
    startAt,
    endAt,
    day: dayOf(startAt, timeZone),
    status: endAt === null ? 'open' : 'closed',
    endReason: endAt === null ? null : (session.endReason ?? 'manual'),
    corrections: [...session.corrections, { ...correction, before }],
  };
}
