import moment from 'moment-timezone';
import { MINUTE_MS, dayOf } from '../common';
import { endCorrectionOf } from './corrections';
import { OUTSIDE_LIMIT_MS } from './fence';
import type { Correction, DutySession, EndReason, StopEvidence } from './schemas';
import { hourLimitOf } from './stop';

export const END_LABELS: Record<EndReason, string> = {
  manual: 'Checked out',
  auto_time: 'Hour limit',
  auto_geofence: 'Left the work area',
};

const clock = (time: string | number, timeZone: string, format: string = 'h:mm A'): string =>
  moment.utc(new Date(time).getTime()).tz(timeZone).locale('en').format(format);

export const distanceText = (metres: number): string =>
  Math.round(metres) < 1000
    ? `${Math.round(metres)} m`
    : `${Number((metres / 1000).toFixed(1))} km`;

/** A few words for a list row. */
export function endLabelOf(session: DutySession): string {
  if (session.endReason === null) {
    return 'On duty';
  }
  const byManager = session.corrections.some(({ before, after }) => !before.endAt && after.endAt);
  return byManager ? 'Ended by a manager' : END_LABELS[session.endReason];
}

/** One sentence, fit for the person and for a manager. */
export function explainStop(evidence: StopEvidence, timeZone: string): string {
  const stopped = `Duty stopped at ${clock(evidence.at, timeZone)} because`;
  if (evidence.reason === 'auto_time') {
    return `${stopped} it reached the ${evidence.limitHours}-hour limit.`;
  }
  const { fence, pings } = evidence;
  const since = clock(pings[0]!.at, timeZone);
  const beyond = distanceText(pings[pings.length - 1]!.distanceM - fence.radiusM);
  return (
    `${stopped} the phone had been outside the work area for more than ` +
    `${OUTSIDE_LIMIT_MS / MINUTE_MS} minutes, since ${since}, and was ${beyond} beyond its edge.`
  );
}

/** Who changed what, and why. A date is given only where a time moved to another day. */
export function explainCorrection(
  { byName, reason, before, after }: Correction,
  timeZone: string,
): string {
  const moved = (what: string, from: string, to: string): string => {
    const format = dayOf(from, timeZone) === dayOf(to, timeZone) ? 'h:mm A' : 'D MMM, h:mm A';
    const [was, is] = [from, to].map(time => clock(time, timeZone, format));
    return `changed the ${what} from ${was} to ${is}`;
  };
  const changes: string[] = [];
  if (before.startAt !== after.startAt) {
    changes.push(moved('start', before.startAt, after.startAt));
  }
  if (after.endAt !== null && before.endAt !== after.endAt) {
    changes.push(
      before.endAt === null
        ? `ended this session at ${clock(after.endAt, timeZone)}`
        : moved('end', before.endAt, after.endAt),
    );
  }
  return `${byName} ${changes.join(' and ')}: “${reason}”`;
}

/** How a session ended, or when it will at the latest, in one sentence. */
export function explainSession(session: DutySession, timeZone: string): string {
  if (session.endAt === null) {
    return `On duty, and stops by itself at ${clock(hourLimitOf(session), timeZone)} at the latest.`;
  }
  const correction = endCorrectionOf(session);
  if (correction) {
    return explainCorrection(correction, timeZone);
  }
  return session.evidence
    ? explainStop(session.evidence, timeZone)
    : `Checked out at ${clock(session.endAt, timeZone)}.`;
}
