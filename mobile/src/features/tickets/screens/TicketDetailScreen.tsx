import { ACTIVE_TICKET_STATUSES, isManager } from '@workforce/domain';
import type { ReactElement } from 'react';
import { useTicket } from '../../../services/records';
import { useAccount } from '../../../services/session';
import { Screen, useRouteParams } from '../../../shared';
import { AbsentJob, CustomerPanel } from '../../../shared/work';
import { DataAgeLine, RejectedNotice } from '../../sync';
import { TicketVisits } from '../../visits';
import { TicketFooter } from '../components/TicketFooter';
import { TicketSummary } from '../components/TicketSummary';
import { TicketTimeline } from '../components/TicketTimeline';

export function TicketDetailScreen(): ReactElement {
  const { ticketId } = useRouteParams<'TicketDetail'>();
  const manages = isManager(useAccount().user.role);
  const loaded = useTicket(ticketId);
  const ticket = loaded.data;
  if (!ticket || ticket.withdrawn) return <AbsentJob noun="ticket" of={loaded} />;
  return (
    <Screen
      key={ticketId}
      title={`Ticket #${ticket.number}`}
      onRefresh={loaded.refresh}
      footer={<TicketFooter ticket={ticket} />}
    >
      <DataAgeLine of={loaded} />
      <RejectedNotice recordId={ticketId} />
      <TicketSummary ticket={ticket} manages={manages} />
      <CustomerPanel customer={ticket.customer} />
      <TicketVisits
        ticketId={ticketId}
        needsWork={ACTIVE_TICKET_STATUSES.includes(ticket.status)}
      />
      <TicketTimeline ticket={ticket} audit={manages} />
    </Screen>
  );
}
