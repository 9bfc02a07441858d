import { explainSession, totalWorkedMs } from '@workforce/domain';
import type { ReactElement } from 'react';
import { dutyNow } from '../../../services/tracking';
import {
  AppText,
  ErrorNotice,
  IconAction,
  ListRow,
  Loaded,
  Notice,
  RowGroup,
  Screen,
  Section,
  durationText,
  useAppNavigation,
  useOrgTime,
} from '../../../shared';
import { FixProgress, PlaceMap } from '../../../shared/location';
import { RejectedNotice, WaitingLine } from '../../sync';
import { DutyDial } from '../components/DutyDial';
import { SessionRow } from '../components/SessionRow';
import { sessionLook } from '../components/sessionLook';
import { TrackingPanel } from '../components/TrackingPanel';
import { useDutyDay } from '../hooks/useDutyDay';
import { useDutySwitch } from '../hooks/useDutySwitch';

export function DutyScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { zone, time } = useOrgTime();
  const { current, today, recentStop, refusedIds, now, refresh } = useDutyDay();
  const dutySwitch = useDutySwitch();
  const [latest] = today;
  const totalMs = latest ? totalWorkedMs(today, dutyNow(latest, now)) : 0;

  return (
    <Screen
      onRefresh={refresh}
      actions={
        <IconAction
          icon="history"
          label="Duty history"
          onPress={() => navigation.navigate('DutyHistory')}
        />
      }
    >
      <WaitingLine />
      <Loaded data={current.data} error={current.error} onRetry={current.refresh}>
        {session => (
          <>
            <DutyDial session={session} dutySwitch={dutySwitch} />
            {!session && <FixProgress fix={dutySwitch.fix} onRetry={dutySwitch.checkIn} />}
            <ErrorNotice error={dutySwitch.failure} />
            {refusedIds.map(id => (
              <RejectedNotice key={id} recordId={id} />
            ))}
            {recentStop && (
              <Notice
                tone="warning"
                icon={sessionLook(recentStop).icon}
                title="Duty stopped automatically"
                message={explainSession(recentStop, zone)}
                action={{
                  label: 'See details',
                  onPress: () => navigation.navigate('DutySession', { sessionId: recentStop.id }),
                }}
              />
            )}
            {session && <TrackingPanel session={session} now={now} />}

            <Section
              title="Today"
              action={
                latest && (
                  <AppText
                    variant="label"
                    tone="muted"
                  >{`${durationText(totalMs)} in all`}</AppText>
                )
              }
            >
              <RowGroup>
                {today.map(each => (
                  <SessionRow key={each.id} session={each} now={now} />
                ))}
                {!latest && (
                  <ListRow
                    icon="calendar-blank-outline"
                    tone="neutral"
                    title="No duty today"
                    meta="Check in to start your day"
                  />
                )}
              </RowGroup>
              {latest && (
                <PlaceMap
                  height={160}
                  showNavigate={false}
                  pins={[
                    {
                      id: latest.id,
                      lat: latest.startLat,
                      lng: latest.startLng,
                      label: `Check-in point, ${time(latest.startAt)}`,
                    },
                  ]}
                  circle={latest.geofence}
                />
              )}
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
