import {
  LIMIT_WARNING_MS,
  MINUTE_MS,
  OUTSIDE_LIMIT_MS,
  hourLimitOf,
  type DutySession,
} from '@workforce/domain';
import type { ReactElement } from 'react';
import type { Shown } from '../../../services/records';
import { dutyNow } from '../../../services/tracking';
import { ActionButton, ListRow, Notice, RowGroup, durationText, useOrgTime } from '../../../shared';
import { LocationNeeded } from '../../../shared/location';
import { useTrackingHealth, type TrackingHealth } from '../hooks/useTrackingHealth';

const OUTSIDE_MINUTES = OUTSIDE_LIMIT_MS / MINUTE_MS;

interface Props {
  session: Shown<DutySession>;
  now: number;
}

function LimitNotice({ session, now }: Props): ReactElement | null {
  const leftMs = hourLimitOf(session) - dutyNow(session, now);
  if (leftMs > LIMIT_WARNING_MS) {
    return null;
  }
  return leftMs > 0 ? (
    <Notice
      tone="warning"
      title="Duty stops soon"
      message="To keep working, check in again when it stops."
    />
  ) : (
    <Notice
      tone="warning"
      title={`The ${session.autoStopHours}-hour limit has passed`}
      message="Your position is no longer recorded. To keep working, check out and check in again."
    />
  );
}

function PowerNotice({ health }: { health: TrackingHealth }): ReactElement | null {
  const { batterySaver, powerManager, wasSilenced } = health;
  if (batterySaver) {
    return (
      <Notice
        tone="warning"
        icon="battery-alert-variant-outline"
        title={
          wasSilenced ? 'Battery saving has been stopping pings' : 'Battery saving can stop pings'
        }
        message="Set ISP Workforce to Unrestricted, or Not optimised."
        action={{ label: 'Open battery settings', onPress: health.openBatterySettings }}
      />
    );
  }
  return wasSilenced && health.source === 'device' && !health.needsOpenPage && !health.obstacle ? (
    <Notice
      tone="warning"
      title="Pings stopped for a while"
      message="Leave the app running in the background, and keep location on."
      action={
        powerManager
          ? { label: 'Open power settings', onPress: health.openPowerManager }
          : undefined
      }
    />
  ) : null;
}

function pingHint({ waitingPings, source, needsOpenPage }: TrackingHealth): string {
  if (waitingPings > 0) {
    return `${waitingPings} saved on this phone, waiting to be sent`;
  }
  if (source === 'another_device') {
    return 'Pings come from the device that you checked in on';
  }
  if (source === 'simulated') {
    return 'Every 5 minutes, from the simulated position';
  }
  return needsOpenPage ? 'Every 5 minutes while this page stays open' : 'Every 5 minutes';
}

/** When duty will stop by itself, whether pings are going out, and what to do if they are not. */
export function TrackingPanel({ session, now }: Props): ReactElement {
  const health = useTrackingHealth(session, now);
  const { time } = useOrgTime();
  const fence = session.geofence
    ? `, or after ${OUTSIDE_MINUTES} minutes outside the work area`
    : '';

  return (
    <>
      {health.obstacle && (
        <>
          <LocationNeeded
            obstacle={health.obstacle}
            consequence="You are still on duty, but no pings are being sent."
          />
          <ActionButton label="Try again" icon="refresh" kind="outline" onPress={health.retry} />
        </>
      )}
      {health.storageFull && (
        <Notice
          tone="danger"
          title="Pings are not being saved"
          message="Free some space on this phone."
        />
      )}
      {health.outsideMs !== null && (
        <Notice
          tone="warning"
          title={`Outside the work area for ${durationText(health.outsideMs)}`}
          message={`Duty stops after ${OUTSIDE_MINUTES} minutes outside. Go back to stay on duty.`}
        />
      )}
      <LimitNotice session={session} now={now} />
      <PowerNotice health={health} />
      <RowGroup>
        <ListRow
          icon="timer-sand"
          tone="neutral"
          title={`Stops by itself at ${time(hourLimitOf(session))}`}
          meta={`After ${session.autoStopHours} h${fence}`}
        />
        <ListRow
          icon="access-point"
          tone="neutral"
          title={
            session.lastPingAt
              ? `Last ping sent at ${time(session.lastPingAt)}`
              : 'No ping sent yet'
          }
          meta={pingHint(health)}
        />
      </RowGroup>
    </>
  );
}
