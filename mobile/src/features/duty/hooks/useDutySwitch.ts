import { CHECK_IN_ACCURACY_M, MINUTE_MS, type Point } from '@workforce/domain';
import { useRef, useState } from 'react';
import { toFailure, type Failure } from '../../../services/api';
import { location } from '../../../services/device/location';
import { notifications } from '../../../services/device/notifications';
import { permissions } from '../../../services/device/permissions';
import { queueWork } from '../../../services/outbox';
import { useFixRequest, type FixRequester } from '../../../shared/location';

/** One button does both jobs, so the second tap of a double tap would undo the first. */
const SETTLE_MS = 1000;
const FRESH_POSITION_MS = MINUTE_MS;

export interface DutySwitch {
  fix: FixRequester;
  failure: Failure | null;
  /** Each resolves true once the change is stored on the phone. */
  checkIn(): Promise<boolean>;
  checkOut(): Promise<boolean>;
}

/** Check-out never waits for a position, and never records an old one as the place it happened. */
async function freshPosition(): Promise<Point | null> {
  const fix = await location.lastKnown().catch(() => null);
  return fix && Math.abs(Date.now() - fix.at) <= FRESH_POSITION_MS ? fix : null;
}

export function useDutySwitch(): DutySwitch {
  const fix = useFixRequest(CHECK_IN_ACCURACY_M);
  const [failure, setFailure] = useState<Failure | null>(null);
  const busy = useRef(false);
  const changedAt = useRef(0);

  async function once(change: () => Promise<boolean>): Promise<boolean> {
    if (busy.current || Math.abs(Date.now() - changedAt.current) < SETTLE_MS) {
      return false;
    }
    busy.current = true;
    setFailure(null);
    try {
      const changed = await change();
      changedAt.current = changed ? Date.now() : 0;
      return changed;
    } catch (error) {
      setFailure(toFailure(error));
      return false;
    } finally {
      busy.current = false;
    }
  }

  async function checkIn(): Promise<boolean> {
    const found = await fix.request();
    if (found) {
      await queueWork({ kind: 'checkIn', fix: found });
      if (notifications.canSchedule) {
        // For the "On duty" notice and the warnings. Duty does not depend on the answer.
        permissions.request('notifications').catch(console.warn);
      }
    }
    return found !== null;
  }

  async function checkOut(): Promise<boolean> {
    await queueWork({ kind: 'checkOut', point: await freshPosition() });
    return true;
  }

  return { fix, failure, checkIn: () => once(checkIn), checkOut: () => once(checkOut) };
}
