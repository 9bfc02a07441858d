import type { User } from '@workforce/domain';
import type { ReactElement } from 'react';
import { useTickets, useVisits } from '../../../services/records';
import { Notice } from '../../../shared';
import { TicketCard } from '../../tickets';
import { VisitCard } from '../../visits';
import { WorkSection } from './WorkSection';

export function HeldWork({ user }: { user: User }): ReactElement {
  const tickets = useTickets({ scope: 'team', assigneeId: user.id, active: true });
  const visits = useVisits({ scope: 'team', technicianId: user.id, when: 'unfinished' });
  const stranded = !user.active && tickets.items.length + visits.items.length > 0;
  return (
    <>
      {stranded && (
        <Notice
          tone="warning"
          title={`${user.name} still holds this work`}
          message="Open each one and give it to someone else."
        />
      )}
      <WorkSection title="Open tickets" list={tickets} none="No open tickets">
        {ticket => <TicketCard ticket={ticket} />}
      </WorkSection>
      <WorkSection title="Unfinished visits" list={visits} none="No unfinished visits">
        {visit => <VisitCard visit={visit} />}
      </WorkSection>
    </>
  );
}
