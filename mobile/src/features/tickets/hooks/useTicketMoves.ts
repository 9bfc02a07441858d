import { type Ticket, type TicketStatus, allowedTicketMoves } from '@workforce/domain';
import { queueWork } from '../../../services/outbox';
import { useAccount } from '../../../services/session';
import { useFeedback } from '../../../shared';
import { type Attempt, NEXT_STEP_PAUSE_MS, useAttempt } from '../../../shared/work';

interface TicketMoves extends Pick<Attempt, 'busy' | 'failure'> {
  /** The usual next move comes first. */
  allowed: TicketStatus[];
  move(status: TicketStatus): Promise<void>;
}

export function useTicketMoves(ticket: Ticket): TicketMoves {
  const { role } = useAccount().user;
  const { confirm } = useFeedback();
  const { busy, failure, run } = useAttempt(NEXT_STEP_PAUSE_MS);

  async function move(status: TicketStatus): Promise<void> {
    const agreed =
      status !== 'closed' ||
      (await confirm({
        title: `Close ticket #${ticket.number}?`,
        message: 'A closed ticket cannot be reopened.',
        icon: 'archive-outline',
        confirmLabel: 'Close ticket',
      }));
    if (agreed) await run(() => queueWork({ kind: 'ticketMove', ticket, status }));
  }

  return { busy, failure, allowed: allowedTicketMoves(ticket.status, role), move };
}
