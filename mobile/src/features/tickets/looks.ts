import { PRIORITIES, type TicketStatus } from '@workforce/domain';
import { type IconName, statusLooks } from '../../shared';

export const ticketIcons: Record<TicketStatus, IconName> = {
  open: 'ticket-outline',
  in_progress: 'progress-wrench',
  on_hold: 'pause',
  resolved: 'check',
  closed: 'archive-outline',
};

export const priorityOptions = PRIORITIES.map(value => ({
  value,
  label: statusLooks[value].label,
}));

/** What a move is called on its button, and on the timeline once it is made. */
export function moveWords(from: TicketStatus | null, to: TicketStatus): [string, string] {
  switch (to) {
    case 'on_hold':
      return ['Hold', 'Put on hold'];
    case 'resolved':
      return ['Resolve', 'Marked as resolved'];
    case 'closed':
      return ['Close ticket', 'Closed the ticket'];
    default:
      return from === 'resolved'
        ? ['Reopen', 'Reopened']
        : from === 'on_hold'
          ? ['Resume work', 'Resumed work']
          : ['Start work', 'Started work'];
  }
}
