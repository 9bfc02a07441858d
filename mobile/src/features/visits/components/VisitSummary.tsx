import type { VisitStatus } from '@workforce/domain';
import { type ReactElement, memo } from 'react';
import { AppText, Column, Panel, Row, StepTrack, useOrgTime } from '../../../shared';
import { type ListedVisit, VisitChips } from './VisitChips';

const steps = ['Travel', 'Arrive', 'Work', 'Done'];

const stepInHand: Partial<Record<VisitStatus, number>> = {
  scheduled: 0,
  travelling: 1,
  on_site: 2,
  completed: steps.length,
};

export const VisitSummary = memo(function Summary({
  visit,
  own,
}: {
  visit: ListedVisit;
  own: boolean;
}): ReactElement {
  const { dayAndTime } = useOrgTime();
  const current = stepInHand[visit.status];
  return (
    <Panel>
      <Row spread wrap>
        <Column gap="xs">
          <AppText variant="subtitle">{dayAndTime(visit.scheduledAt)}</AppText>
          {!own && <AppText tone="muted">{visit.technicianName}</AppText>}
        </Column>
        <Row wrap>
          <VisitChips visit={visit} />
        </Row>
      </Row>
      {current !== undefined && <StepTrack steps={steps} current={current} />}
    </Panel>
  );
});
