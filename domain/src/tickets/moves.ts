import { refuse, statusWords } from '../common';
import { type Role, isManager } from '../people';
import { ACTIVE_TICKET_STATUSES, type TicketStatus } from './schemas';

const MOVES: Record<TicketStatus, readonly TicketStatus[]> = {
  open: ['in_progress'],
  in_progress: ['resolved', 'on_hold'],
  on_hold: ['in_progress'],
  resolved: ['closed', 'in_progress'],
  closed: [],
};

const mayEnter = (status: TicketStatus, role: Role): boolean =>
  status !== 'closed' || isManager(role);

export function allowedTicketMoves(from: TicketStatus, role: Role): TicketStatus[] {
  return MOVES[from].filter(to => mayEnter(to, role));
}

/** Throws the refusal for a move that the role or the current status forbids. */
export function checkTicketMove(from: TicketStatus, to: TicketStatus, role: Role): void {
  if (!mayEnter(to, role)) {
    throw refuse.forbidden('Only a manager can close a ticket');
  }
  if (!MOVES[from].includes(to)) {
    throw refuse.illegalMove('ticket', from, `it cannot be set to ${statusWords(to)}`);
  }
}

/** The moves that take a ticket to resolved; none when it is there already, or past it. */
export function movesToResolve(from: TicketStatus): TicketStatus[] {
  if (!ACTIVE_TICKET_STATUSES.includes(from)) {
    return [];
  }
  return MOVES[from].includes('resolved') ? ['resolved'] : ['in_progress', 'resolved'];
}
