import { pointOf, type DutySession, type Ping } from '@workforce/domain';
import type { ReactElement } from 'react';
import { AppText, Section, useOrgTime } from '../../../shared';
import { PlaceMap } from '../../../shared/location';

interface Props {
  session: DutySession;
  /** Oldest first. Undefined when they could not be loaded. */
  pings: Ping[] | undefined;
}

function trailNote(session: DutySession, pings: Ping[]): string {
  if (session.trailDeleted) {
    return "The pings have been deleted, as the organisation's settings require.";
  }
  const mocked = pings.filter(ping => ping.mocked).length;
  const count = pings.length === 1 ? '1 ping' : `${pings.length || 'No'} pings`;
  return `${count}${mocked > 0 ? `, ${mocked} mocked` : ''}.${session.geofence ? ' The circle is the work area.' : ''}`;
}

export function SessionTrail({ session, pings }: Props): ReactElement {
  const { time } = useOrgTime();
  const start = { lat: session.startLat, lng: session.startLng };
  const checkOut = pointOf({ lat: session.endLat, lng: session.endLng });
  const lastPing = pings?.[pings.length - 1];
  const end =
    checkOut && session.endReason === 'manual'
      ? { ...checkOut, label: 'Check-out point' }
      : lastPing && {
          lat: lastPing.lat,
          lng: lastPing.lng,
          label: `Last ping, ${time(lastPing.at)}`,
        };

  return (
    <Section title="Trail">
      <PlaceMap
        height={240}
        pins={[
          { ...start, id: 'start', label: 'Check-in point' },
          ...(end ? [{ ...end, id: 'end' }] : []),
        ]}
        trail={[start, ...(pings ?? []), ...(end ? [end] : [])]}
        circle={session.geofence}
        showNavigate={false}
      />
      {pings && <AppText variant="meta">{trailNote(session, pings)}</AppText>}
    </Section>
  );
}
