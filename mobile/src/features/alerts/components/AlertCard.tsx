import type { NotificationTarget, StaffNotification } from '@workforce/domain';
import type { ReactElement } from 'react';
import { AppText, RecordCard, Row, StatusChip, useOrgTime, type IconName } from '../../../shared';
import type { Tone } from '../../../theme';

const targetLooks: Record<NotificationTarget, { icon: IconName; tone: Tone }> = {
  ticket: { icon: 'ticket-confirmation-outline', tone: 'accent' },
  visit: { icon: 'map-marker-radius-outline', tone: 'info' },
  receipt: { icon: 'receipt-text-outline', tone: 'success' },
  duty: { icon: 'timer-outline', tone: 'progress' },
  task: { icon: 'map-marker-question-outline', tone: 'warning' },
  general: { icon: 'bell-outline', tone: 'info' },
};

interface Props {
  alert: StaffNotification;
  onOpen: (alert: StaffNotification) => void;
}

export function AlertCard({ alert, onOpen }: Props): ReactElement {
  const { dayAndTime } = useOrgTime();
  const { icon, tone } = targetLooks[alert.targetType];
  const unread = alert.readAt === null;
  return (
    <RecordCard
      icon={icon}
      tone={unread ? tone : 'neutral'}
      title={alert.title}
      onPress={() => onOpen(alert)}
    >
      <AppText tone={unread ? 'ink' : 'muted'}>{alert.body}</AppText>
      <Row spread wrap>
        <AppText variant="meta">{dayAndTime(alert.createdAt)}</AppText>
        {unread && <StatusChip label="New" tone="accent" />}
      </Row>
    </RecordCard>
  );
}
