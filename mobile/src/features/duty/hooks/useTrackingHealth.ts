import { isSilentNow, type DutySession } from '@workforce/domain';
import { useEffect, useState } from 'react';
import { onForeground } from '../../../services/device/appState';
import { backgroundWork } from '../../../services/device/backgroundWork';
import { permissions } from '../../../services/device/permissions';
import type { PowerLimits } from '../../../services/device/types';
import { useOutboxSummary, type Shown } from '../../../services/outbox';
import {
  dutyNow,
  resumeTracking,
  useTrackingStatus,
  type TrackingStatus,
} from '../../../services/tracking';

export interface TrackingHealth extends TrackingStatus, PowerLimits {
  waitingPings: number;
  /** Pings stopped for a stretch, and not for want of a signal. */
  wasSilenced: boolean;
  needsOpenPage: boolean;
  retry(): Promise<void>;
  openBatterySettings(): Promise<void>;
  openPowerManager(): Promise<void>;
}

export function useTrackingHealth(session: Shown<DutySession>, now: number): TrackingHealth {
  const status = useTrackingStatus();
  const { pings } = useOutboxSummary();
  const [limits, setLimits] = useState<PowerLimits>({ batterySaver: false, powerManager: false });

  useEffect(() => {
    const read = (): Promise<void> => backgroundWork.powerLimits().then(setLimits, console.warn);
    read();
    return onForeground(read);
  }, []);

  return {
    ...status,
    ...limits,
    waitingPings: pings,
    wasSilenced:
      session.silences.length > 0 || (pings === 0 && isSilentNow(session, dutyNow(session, now))),
    needsOpenPage: !backgroundWork.survivesScreenOff && status.source === 'device',
    retry: () => permissions.request('location').then(resumeTracking),
    openBatterySettings: backgroundWork.openBatterySettings,
    openPowerManager: backgroundWork.openPowerManager,
  };
}
