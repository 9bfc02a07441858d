import { refuse } from '../common';
import { type Actor, isManager } from '../people';

/** Everything that ties a person to a ticket. */
export interface TicketTies {
  assigneeId: string | null;
  raisedBy: string;
  teamId: string;
  /** The technicians of the visits that are linked to it. */
  visitorIds: readonly string[];
}

export function maySeeTicket(ticket: TicketTies, actor: Actor): boolean {
  return (
    isManager(actor.role) ||
    ticket.assigneeId === actor.id ||
    ticket.raisedBy === actor.id ||
    actor.teamIds.includes(ticket.teamId) ||
    ticket.visitorIds.includes(actor.id)
  );
}

/** Anyone may take the ticket that they raise; giving it to a colleague is for managers. */
export function checkFirstAssignee(assigneeId: string | null | undefined, actor: Actor): void {
  if (assigneeId && assigneeId !== actor.id && !isManager(actor.role)) {
    throw refuse.forbidden('Only a manager can assign a ticket to someone else');
  }
}

/** Stands for the team or the person that has work which the reader may no longer see. */
export const NO_ID = '00000000-0000-0000-0000-000000000000';
