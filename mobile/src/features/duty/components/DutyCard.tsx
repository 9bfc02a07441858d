import type { ReactElement } from 'react';
import { useCurrentSession } from '../../../services/records';
import { useTrackingStatus } from '../../../services/tracking';
import {
  AppText,
  Column,
  Icon,
  IconTile,
  Panel,
  Row,
  useOpenTab,
  useOrgTime,
} from '../../../shared';
import { RunningTime } from './RunningTime';

export function DutyCard(): ReactElement {
  const { data: session, error } = useCurrentSession();
  const { obstacle, outsideMs } = useTrackingStatus();
  const { time } = useOrgTime();
  const openTab = useOpenTab();
  const unknown = error ? 'Could not check your duty' : 'Checking…';
  const trouble = obstacle ? 'Location needed' : outsideMs !== null && 'Outside the work area';

  return (
    <Panel onPress={() => openTab('Duty')}>
      <Row gap="md">
        <IconTile
          icon={session ? 'timer' : 'timer-outline'}
          tone={session ? 'success' : 'neutral'}
          size={44}
        />
        <Row grow wrap spread>
          <Column gap="xs">
            <AppText variant="subtitle" tone={session ? 'success' : 'ink'}>
              {session ? 'On duty' : session === null ? 'Off duty' : 'Duty'}
            </AppText>
            <AppText variant="meta">
              {session
                ? `Since ${time(session.startAt)}`
                : session === null
                  ? 'Tap to check in'
                  : unknown}
            </AppText>
          </Column>
          {session && <RunningTime session={session} variant="figure" />}
        </Row>
        <Icon name="chevron-right" />
      </Row>
      {trouble && (
        <Row>
          <Icon name="alert-outline" tone="warning" />
          <AppText variant="label" tone="warning">
            {trouble}
          </AppText>
        </Row>
      )}
    </Panel>
  );
}
