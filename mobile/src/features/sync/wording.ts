import type { OutboxSummary } from '../../services/outbox';

export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** `2 changes and 5 positions` */
export function waitingText({ waiting, pings }: OutboxSummary): string {
  return [waiting > 0 && counted(waiting, 'change'), pings > 0 && counted(pings, 'position')]
    .filter(Boolean)
    .join(' and ');
}
