import type { Customer } from '@workforce/domain';
import type { ReactElement } from 'react';
import { useTickets, useVisits } from '../../../services/records';
import { ActionButton, useAppNavigation } from '../../../shared';
import { TicketCard } from '../../tickets';
import { VisitCard } from '../../visits';
import { WorkSection } from './WorkSection';

export function CustomerWork({ customer }: { customer: Customer }): ReactElement {
  const navigation = useAppNavigation();
  const customerId = customer.id;
  const tickets = useTickets({ scope: 'team', customerId });
  const visits = useVisits({ scope: 'team', customerId, when: 'all' });
  const opening = (label: string, route: 'TicketNew' | 'VisitEdit'): ReactElement => (
    <ActionButton
      kind="plain"
      icon="plus"
      label={label}
      onPress={() => navigation.navigate(route, { customerId })}
    />
  );
  return (
    <>
      <WorkSection
        title="Tickets"
        list={tickets}
        none="No tickets"
        action={opening('Raise a ticket', 'TicketNew')}
      >
        {ticket => <TicketCard ticket={ticket} />}
      </WorkSection>
      <WorkSection
        title="Visits"
        list={visits}
        none="No visits"
        action={opening('Schedule a visit', 'VisitEdit')}
      >
        {visit => <VisitCard visit={visit} />}
      </WorkSection>
    </>
  );
}
