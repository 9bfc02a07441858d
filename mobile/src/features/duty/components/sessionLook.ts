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
export function spanText(from: string, to: string | null, { time, dayKey }: OrgTime): string {
  if (to === null) {
    return `Since ${time(from)}`;
  }
  return `${time(from)} – ${time(to)}${dayKey(from) === dayKey(to) ? '' : ' next day'}`;
}
