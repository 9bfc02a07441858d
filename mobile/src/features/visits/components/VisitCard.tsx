import { isManager } from '@workforce/domain';
import { type ReactElement, memo } from 'react';
import { useAccount } from '../../../services/session';
import {
  AppText,
  RecordCard,
  StatusChip,
  statusLooks,
  useAppNavigation,
  useOrgTime,
} from '../../../shared';
import { visitIcons } from '../looks';
import { type ListedVisit, VisitChips } from './VisitChips';

interface Props {
  visit: ListedVisit;
  /** In a list with day headings the card shows only the time. */
  underDay?: boolean;
}

export const VisitCard = memo(function Summary({ visit, underDay }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { time, dayAndTime } = useOrgTime();
  const manages = isManager(useAccount().user.role);
  const { customer, status, scheduledAt } = visit;
  const facts = [
    !underDay && dayAndTime(scheduledAt),
    manages && visit.technicianName,
    visit.ticketNumber && `Ticket #${visit.ticketNumber}`,
  ].filter(Boolean);
  return (
    <RecordCard
      icon={visitIcons[status]}
      tone={statusLooks[status].tone}
      title={underDay ? `${time(scheduledAt)} · ${customer.name}` : customer.name}
      meta={customer.addressText}
      chips={
        <>
          <VisitChips visit={visit} />
          {manages && visit.overrideNote !== null && (
            <StatusChip label="Override" tone="warning" icon="map-marker-alert-outline" />
          )}
          {manages && visit.mocked && (
            <StatusChip label="Mocked" tone="warning" icon="crosshairs-question" />
          )}
        </>
      }
      onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
    >
      {facts.length > 0 && <AppText variant="meta">{facts.join(' · ')}</AppText>}
    </RecordCard>
  );
});
