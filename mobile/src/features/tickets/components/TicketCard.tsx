import { ACTIVE_TICKET_STATUSES, MINUTE_MS, type Ticket } from '@workforce/domain';
import { type ReactElement, memo } from 'react';
import {
  AppText,
  RecordCard,
  StatusChip,
  ageText,
  statusLooks,
  useAppNavigation,
  useNow,
  useOrgTime,
} from '../../../shared';
import { WaitingMark } from '../../sync';
import { ticketIcons } from '../looks';

interface Props {
  ticket: Ticket & { waiting?: boolean };
}

/** How long a ticket has been open; once it is done, the day that it was raised. */
function Age({ ticket: { status, createdAt } }: Props): ReactElement {
  const now = useNow(MINUTE_MS);
  const { day } = useOrgTime();
  const age = ageText(now - Date.parse(createdAt));
  const active = ACTIVE_TICKET_STATUSES.includes(status);
  return (
    <AppText variant="meta" accessibilityHint={active ? 'Time since it was raised' : 'Raised'}>
      {active ? age : day(createdAt)}
    </AppText>
  );
}

function Summary({ ticket }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { status, priority } = ticket;
  return (
    <RecordCard
      icon={ticketIcons[status]}
      tone={statusLooks[status].tone}
      title={ticket.subject}
      meta={`#${ticket.number} · ${ticket.customer.name}`}
      trailing={<Age ticket={ticket} />}
      chips={
        <>
          <StatusChip status={status} />
          {priority !== 'normal' && <StatusChip status={priority} />}
          {!ticket.assigneeId && ACTIVE_TICKET_STATUSES.includes(status) && (
            <StatusChip label="Unassigned" tone="neutral" icon="account-question-outline" />
          )}
          {ticket.waiting && <WaitingMark />}
        </>
      }
      onPress={() => navigation.navigate('TicketDetail', { ticketId: ticket.id })}
    />
  );
}

const versionOf = ({ ticket }: Props): string =>
  [ticket.id, ticket.updatedAt, ticket.status, ticket.waiting, ticket.customer.name].join();

/** A list makes every row anew when any record changes, so rows are compared by what they say. */
export const TicketCard = memo(Summary, (before, after) => versionOf(before) === versionOf(after));
