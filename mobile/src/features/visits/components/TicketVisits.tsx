import { isManager } from '@workforce/domain';
import type { ReactElement } from 'react';
import { useVisits } from '../../../services/records';
import { useAccount } from '../../../services/session';
import { ListRow, RowGroup, statusLooks, useAppNavigation, useOrgTime } from '../../../shared';
import { visitIcons } from '../looks';

interface Props {
  ticketId: string;
  /** A manager is offered a new visit. */
  needsWork: boolean;
}

/** The visits of a ticket that the user may open. */
export function TicketVisits({ ticketId, needsWork }: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const { dayAndTime } = useOrgTime();
  const manages = isManager(useAccount().user.role);
  const { items } = useVisits({ ticketId, when: 'all', scope: manages ? 'team' : 'mine' });
  const maySchedule = manages && needsWork;
  if (items.length === 0 && !maySchedule) return null;
  return (
    <RowGroup>
      {items.map(visit => (
        <ListRow
          key={visit.id}
          icon={visitIcons[visit.status]}
          tone={statusLooks[visit.status].tone}
          title={`Visit: ${statusLooks[visit.status].label.toLowerCase()}`}
          meta={`${dayAndTime(visit.scheduledAt)} · ${visit.technicianName}`}
          onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
        />
      ))}
      {maySchedule && (
        <ListRow
          icon="calendar-plus"
          title="Schedule a visit"
          onPress={() => navigation.navigate('VisitEdit', { ticketId })}
        />
      )}
    </RowGroup>
  );
}
