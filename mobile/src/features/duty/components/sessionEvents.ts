import {
  CLOCK_TOLERANCE_MS,
  END_LABELS,
  MARK_LABELS,
  distanceText,
  explainStop,
  isSilentNow,
  lastSeenAt,
  type Correction,
  type DutySession,
  type SessionTimes,
} from '@workforce/domain';
import type { IconName, OrgTime } from '../../../shared';
import type { Tone } from '../../../theme';
import { spanText } from './sessionLook';

export interface SessionEvent {
  /** Orders the events. */
  at: string;
  icon: IconName;
  tone: Tone;
  title: string;
  lines: string[];
  meta: string;
}

function correctionEvent(correction: Correction, clock: OrgTime): SessionEvent {
  const { at, byName, reason, before, after } = correction;
  const change = (name: string, key: keyof SessionTimes): string[] => {
    const [was, is] = [before[key], after[key]].map(time =>
      time ? clock.dayAndTime(time) : 'still on duty',
    );
    return before[key] === after[key] ? [] : [`${name} was: ${was}`, `${name} now: ${is}`];
  };
  return {
    at,
    icon: 'pencil-outline',
    tone: 'info',
    title: `Corrected by ${byName}`,
    lines: [`“${reason}”`, ...change('Start', 'startAt'), ...change('End', 'endAt')],
    meta: clock.dayAndTime(at),
  };
}

/** What happened in a session as it was recorded, with the corrections after it. */
export function sessionEvents(session: DutySession, clock: OrgTime, now: number): SessionEvent[] {
  const { checkOut, evidence, corrections } = session;
  const startAt = corrections[0]?.before.startAt ?? session.startAt;
  const arrival = (at: string, receivedAt: string): string[] =>
    Date.parse(receivedAt) - Date.parse(at) > CLOCK_TOLERANCE_MS
      ? [`${MARK_LABELS.offline}. It reached the server: ${clock.dayAndTime(receivedAt)}`]
      : [];
  const silences = isSilentNow(session, now)
    ? [...session.silences, { from: lastSeenAt(session), to: null }]
    : session.silences;

  const events: (SessionEvent | null)[] = [
    {
      at: startAt,
      icon: 'login',
      tone: 'success',
      title: 'Checked in',
      lines: arrival(startAt, session.receivedAt),
      meta: `${clock.dayAndTime(startAt)} · accurate to ${distanceText(session.startAccuracyM)}`,
    },
    ...silences.map(({ from, to }): SessionEvent => ({
      at: from,
      icon: 'access-point-off',
      tone: 'warning',
      title: MARK_LABELS.silent,
      lines: ['No pings came. The time still counts.'],
      meta: spanText(from, to, clock),
    })),
    ...session.lateExcursions.map(({ from, to }): SessionEvent => ({
      at: from,
      icon: 'map-marker-distance',
      tone: 'warning',
      title: MARK_LABELS.late_excursion,
      lines: [
        'Outside the work area. The pings came too late to stop duty, so the time still counts.',
      ],
      meta: spanText(from, to, clock),
    })),
    evidence && {
      at: evidence.at,
      icon: 'timer-off-outline',
      tone: 'warning',
      title: `Stopped automatically: ${END_LABELS[evidence.reason].toLowerCase()}`,
      // Without a correction, the page's headline is this same sentence.
      lines: corrections.length > 0 ? [explainStop(evidence, clock.zone)] : [],
      meta: clock.dayAndTime(evidence.at),
    },
    checkOut && {
      at: checkOut.at,
      icon: 'logout',
      tone: 'neutral',
      title: END_LABELS.manual,
      lines: arrival(checkOut.at, checkOut.receivedAt),
      meta: clock.dayAndTime(checkOut.at),
    },
    ...corrections.map(correction => correctionEvent(correction, clock)),
  ];
  return events.filter(event => event !== null).sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}
