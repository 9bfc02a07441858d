import { type Currency, type VisitStatus, moneyText } from '@workforce/domain';
import type { OutboxItem } from './items';

const VISIT_STEPS: Record<VisitStatus, string> = {
  scheduled: 'Visit scheduled',
  travelling: 'Start travel',
  on_site: 'Arrived',
  completed: 'Complete visit',
  failed: 'Fail visit',
  cancelled: 'Cancel visit',
};

export function titleOf(item: OutboxItem, money: Currency): string {
  switch (item.kind) {
    case 'checkIn':
      return 'Check-in';
    case 'ping':
      return 'Duty positions';
    case 'checkOut':
      return 'Check-out';
    case 'ticketMove':
      return `Set to ${item.body.status.replace('_', ' ')}`;
    case 'ticketNote': {
      const photos = item.body.photoKeys.length;
      return photos === 0 ? 'Note' : `Note with ${photos} ${photos === 1 ? 'photo' : 'photos'}`;
    }
    case 'visitStep':
      return VISIT_STEPS[item.body.status];
    case 'visitTick':
      return `Checklist step ${item.body.index + 1} ${item.body.done ? 'done' : 'not done'}`;
    case 'collection':
      return `Payment of ${moneyText(item.body.amountMinor, money)}`;
    case 'capture':
      return 'Customer location';
    case 'skip':
      return 'Skip location';
  }
}

/** Whatever the person typed, which must not be lost with a rejection. */
export function typedTextOf(item: OutboxItem): string | null {
  switch (item.kind) {
    case 'ticketNote':
      return item.body.text;
    case 'visitStep':
      return item.body.note || item.body.failReason || item.body.overrideNote || null;
    case 'collection':
      return item.body.note || null;
    case 'skip':
      return item.body.reason || null;
    default:
      return null;
  }
}
