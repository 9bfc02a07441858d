import { type Visit, isVisitOverdue } from '@workforce/domain';
import type { ReactElement } from 'react';
import { StatusChip, useOrgTime } from '../../../shared';
import { WaitingMark } from '../../sync';

export type ListedVisit = Visit & { waiting?: boolean };

export function VisitChips({ visit }: { visit: ListedVisit }): ReactElement {
  const { zone } = useOrgTime();
  return (
    <>
      <StatusChip status={visit.status} />
      {isVisitOverdue(visit, Date.now(), zone) && (
        <StatusChip label="Overdue" tone="danger" icon="clock-alert-outline" />
      )}
      {visit.waiting && <WaitingMark />}
    </>
  );
}
