import { type Visit, isManager, isVisitUnfinished, movesToResolve } from '@workforce/domain';
import { toFailure } from '../../../services/api';
import { queueWork } from '../../../services/outbox';
import { type ShownTicket, useTicket } from '../../../services/records';
import { useAccount } from '../../../services/session';
import { useFeedback } from '../../../shared';
import { type Attempt, NEXT_STEP_PAUSE_MS, useAttempt } from '../../../shared/work';

export interface VisitWork extends Pick<Attempt, 'busy' | 'failure'> {
  /** The user is the visit's technician. */
  own: boolean;
  manages: boolean;
  mayChange: boolean;
  ticket: ShownTicket | undefined;
  offersResolve: boolean;
  startTravel(): void;
  tick(index: number, done: boolean): void;
  resolveTicket(): void;
  cancel(): Promise<void>;
}

export function useVisitWork(visit: Visit): VisitWork {
  const { user } = useAccount();
  const { confirm, toast } = useFeedback();
  const { busy, failure, run } = useAttempt(NEXT_STEP_PAUSE_MS);
  const ticket = useTicket(visit.ticketId).data;
  const own = visit.technicianId === user.id;
  const manages = isManager(user.role);
  const moves = ticket ? movesToResolve(ticket.status) : [];

  async function resolve(): Promise<void> {
    if (!ticket) return;
    for (const status of moves) {
      await queueWork({ kind: 'ticketMove', ticket, status });
    }
    toast(`Ticket #${ticket.number} resolved`);
  }

  async function cancel(): Promise<void> {
    const agreed = await confirm({
      title: 'Cancel this visit?',
      message: `${own ? '' : `${visit.technicianName} will be told. `}This cannot be undone.`,
      icon: 'calendar-remove-outline',
      tone: 'danger',
      confirmLabel: 'Cancel visit',
      cancelLabel: 'Keep it',
    });
    if (agreed)
      await run(() => queueWork({ kind: 'visitStep', visit, step: { status: 'cancelled' } }));
  }

  return {
    busy,
    failure,
    own,
    manages,
    mayChange: manages && isVisitUnfinished(visit),
    ticket,
    offersResolve: own && visit.status === 'completed' && moves.length > 0,
    startTravel: () =>
      run(() => queueWork({ kind: 'visitStep', visit, step: { status: 'travelling' } })),
    tick: (index, done) =>
      queueWork({ kind: 'visitTick', visit, index, done }).catch((error: unknown) =>
        toast(toFailure(error).message),
      ),
    resolveTicket: () => run(resolve),
    cancel,
  };
}
