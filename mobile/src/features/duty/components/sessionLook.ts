import { endLabelOf, type DutySession, type EndReason } from '@workforce/domain';
import type { IconName, OrgTime } from '../../../shared';
import type { Tone } from '../../../theme';

interface SessionLook {
  label: string;
  tone: Tone;
  icon: IconName;
}

const LOOKS: Record<EndReason | 'open', Omit<SessionLook, 'label'>> = {
  open: { tone: 'success', icon: 'timer' },
  manual: { tone: 'neutral', icon: 'logout' },
  auto_time: { tone: 'warning', icon: 'timer-sand-complete' },
  auto_geofence: { tone: 'warning', icon: 'map-marker-alert-outline' },
};

export function sessionLook(session: DutySession): SessionLook {
  return { ...LOOKS[session.endReason ?? 'open'], label: endLabelOf(session) };
}

/** `10:00 PM – 6:00 AM next day` */
export function spanText(from: string, to: string | null, clock: OrgTime): string {
  // A narrow row must not part a time from its AM or PM.
  const time = (at: string): string => clock.time(at).replace(' ', '\u00a0');
  if (to === null) {
    return `Since ${time(from)}`;
  }
  return `${time(from)} – ${time(to)}${clock.dayKey(from) === clock.dayKey(to) ? '' : ' next day'}`;
}
