import {
  LIMIT_WARNING_MS,
  MINUTE_MS,
  OUTSIDE_LIMIT_MS,
  currentRun,
  deservesWarning,
  hourLimitOf,
  toInstant,
  type Account,
  type DutySession,
} from '@workforce/domain';
import { notifications } from '../device/notifications';
import type { Fix, Notice, NoticeData } from '../device/types';
import { selectOverlays, showVisit, type Shown } from '../outbox';
import { getStore } from '../state';
import { dutyNow } from './dutyClock';
import type { ShiftMemory } from './shiftMemory';
import { reportStatus } from './status';

const LIMIT_ID = 'duty-limit';
const FENCE_ID = 'duty-fence';

export function linkTo(session: DutySession): NoticeData {
  return { userId: session.userId, targetType: 'duty', targetId: session.id };
}

function limitNotice(session: DutySession): Notice {
  return {
    id: LIMIT_ID,
    channel: 'duty',
    title: 'Duty stops soon',
    body: `You are close to the ${session.autoStopHours}-hour limit. To keep working, check in again when duty stops.`,
    data: linkTo(session),
  };
}

const msToLimitWarning = (session: Shown<DutySession>): number =>
  hourLimitOf(session) - LIMIT_WARNING_MS - dutyNow(session);

/** An alarm, so that it comes also when the app has been closed. */
export async function scheduleLimitWarning(session: Shown<DutySession>): Promise<void> {
  await notifications.schedule(
    limitNotice(session),
    new Date(Date.now() + msToLimitWarning(session)),
  );
}

/** An inexact alarm can be an hour late, and a browser has none. Says whether the user now knows. */
export async function warnOfLimitIfLate(session: Shown<DutySession>): Promise<boolean> {
  if (msToLimitWarning(session) > 0) {
    return false;
  }
  if (!notifications.canSchedule || (await notifications.scheduledIds()).includes(LIMIT_ID)) {
    await notifications.cancel([LIMIT_ID]);
    await notifications.show(limitNotice(session));
  }
  return true;
}

function isOnVisit(account: Account): boolean {
  const state = getStore().getState();
  return Object.values(state.copy.tables.visit)
    .map(({ record }) => showVisit(record, selectOverlays(state).get(record.id) ?? [], account))
    .some(
      ({ technicianId, status }) =>
        technicianId === account.user.id && (status === 'travelling' || status === 'on_site'),
    );
}

/** Warns once in each run outside the work area. Returns the run, to be given back next time. */
export async function warnOfFence(
  session: DutySession,
  account: Account,
  earlier: ShiftMemory['outside'],
  fix: Fix,
): Promise<ShiftMemory['outside']> {
  const duringVisit = session.pauseFenceDuringVisits && isOnVisit(account);
  const run = currentRun(session.geofence, [
    ...earlier,
    { ...fix, at: toInstant(fix.at), duringVisit },
  ]);
  const wasWarned = deservesWarning(currentRun(session.geofence, earlier));
  reportStatus({ outsideMs: run && deservesWarning(run) ? run.countedMs : null });

  if (deservesWarning(run) && !wasWarned) {
    await notifications.show({
      id: FENCE_ID,
      channel: 'duty',
      title: 'You are outside the work area',
      body: `Duty stops after ${OUTSIDE_LIMIT_MS / MINUTE_MS} minutes outside. Go back to stay on duty.`,
      data: linkTo(session),
    });
  } else if (!run && wasWarned) {
    await notifications.cancel([FENCE_ID]);
  }
  return run?.pings ?? [];
}

export function withdrawWarnings(): Promise<void> {
  return notifications.cancel([LIMIT_ID, FENCE_ID]);
}
