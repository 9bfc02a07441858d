import { fenceSeries } from '@workforce/domain';
import type { ReactElement } from 'react';
import {
  ActionButton,
  ErrorNotice,
  Loaded,
  Row,
  Screen,
  Section,
  useRouteParams,
} from '../../../shared';
import { FixProgress } from '../../../shared/location';
import { DataAgeLine, RejectedNotice } from '../../sync';
import { FencePlot } from '../components/FencePlot';
import { SessionSummary, SessionTimeline } from '../components/SessionSummary';
import { SessionTrail } from '../components/SessionTrail';
import { useSessionPage } from '../hooks/useSessionPage';

export function DutySessionScreen(): ReactElement {
  const { sessionId } = useRouteParams<'DutySession'>();
  const { session, pings, personName, dutySwitch, checkInAgain, correct, refresh } =
    useSessionPage(sessionId);

  const footer = (checkInAgain || correct) && (
    <>
      {checkInAgain && <FixProgress fix={dutySwitch.fix} onRetry={checkInAgain} />}
      <ErrorNotice error={dutySwitch.failure} />
      <Row wrap>
        {correct && (
          <ActionButton
            grow
            kind="outline"
            icon="pencil-outline"
            label={session.data?.status === 'open' ? 'Correct or end' : 'Correct'}
            onPress={correct}
          />
        )}
        {checkInAgain && dutySwitch.fix.state.phase === 'idle' && (
          <ActionButton
            grow
            icon="login"
            tone="success"
            label="Check in again"
            onPress={checkInAgain}
          />
        )}
      </Row>
    </>
  );

  return (
    <Screen title={personName && `Duty session: ${personName}`} onRefresh={refresh} footer={footer}>
      <DataAgeLine of={session} />
      <RejectedNotice recordId={sessionId} />
      <Loaded data={session.data} error={session.error} onRetry={refresh}>
        {shown => {
          const points = fenceSeries(shown, pings.data ?? []);
          return (
            <>
              <SessionSummary session={shown} />
              {shown.geofence && points.length > 0 && (
                <Section title="Distance from the work area">
                  <FencePlot
                    points={points}
                    radiusM={shown.geofence.radiusM}
                    startAt={shown.startAt}
                  />
                </Section>
              )}
              <SessionTimeline session={shown} />
              <SessionTrail session={shown} pings={pings.data} />
              <ErrorNotice error={pings.error} onRetry={pings.refresh} />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
