import type { LocationTask } from '@workforce/domain';
import type { ReactElement } from 'react';
import type { Shown } from '../../../services/records';
import { RecordCard, StatusChip, statusLooks, useAppNavigation } from '../../../shared';
import { WaitingMark } from '../../sync';

const ICONS = {
  pending: 'map-marker-question-outline',
  skipped: 'map-marker-off-outline',
  captured: 'map-marker-check-outline',
} as const;

export function TaskCard({ task }: { task: Shown<LocationTask> }): ReactElement {
  const navigation = useAppNavigation();
  const { customer, status, assigneeName, waiting } = task;
  const mocked = status === 'captured' && task.mocked;
  return (
    <RecordCard
      icon={ICONS[status]}
      tone={statusLooks[status].tone}
      title={customer.name}
      meta={[customer.accountNo, customer.addressText].filter(Boolean).join(' · ')}
      chips={
        (assigneeName || mocked || waiting) && (
          <>
            {assigneeName && <StatusChip label={assigneeName} tone="info" icon="account-outline" />}
            {mocked && <StatusChip label="Mocked position" tone="warning" icon="alert-outline" />}
            {waiting && <WaitingMark />}
          </>
        )
      }
      onPress={() => navigation.navigate('LocationDetail', { taskId: task.id })}
    />
  );
}
