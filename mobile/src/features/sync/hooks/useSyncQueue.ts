import { useMemo } from 'react';
import { toFailure } from '../../../services/api';
import { shareText } from '../../../services/device/share';
import {
  type OutboxItem,
  type OutboxSummary,
  discardItem,
  entryKeyOf,
  flushOutbox,
  retryItem,
  selectItems,
  useOutboxSummary,
} from '../../../services/outbox';
import { useAppSelector } from '../../../services/state';
import { useFeedback } from '../../../shared';

export interface QueueEntry {
  key: string;
  item: OutboxItem;
  /** More than one only for a session's positions. */
  count: number;
}

export interface EntryActions {
  retry(item: OutboxItem): void;
  discard(item: OutboxItem): void;
  copy(text: string): void;
}

interface SyncQueue extends EntryActions {
  /** Rejected ones first, since they need the person. */
  entries: QueueEntry[];
  summary: OutboxSummary;
  sendNow(): Promise<void>;
}

function toEntries(items: OutboxItem[]): QueueEntry[] {
  const entries = new Map<string, QueueEntry>();
  for (const item of [
    ...items.filter(one => one.rejection),
    ...items.filter(one => !one.rejection),
  ]) {
    const key = entryKeyOf(item);
    const entry = entries.get(key) ?? { key, item, count: 0 };
    entries.set(key, { ...entry, count: entry.count + 1 });
  }
  return [...entries.values()];
}

export function useSyncQueue(): SyncQueue {
  const items = useAppSelector(selectItems);
  const summary = useOutboxSummary();
  const { confirm, toast } = useFeedback();
  const tell = (error: unknown): void => toast(toFailure(error).message);

  return {
    entries: useMemo(() => toEntries(items), [items]),
    summary,
    sendNow: flushOutbox,
    retry: item => retryItem(item.id).catch(tell),
    async discard(item: OutboxItem): Promise<void> {
      const agreed = await confirm({
        icon: 'delete-outline',
        title: 'Discard this item?',
        message: 'The server does not have it, and it cannot be brought back.',
        confirmLabel: 'Discard',
      });
      if (agreed) {
        await discardItem(item.id).catch(tell);
      }
    },
    async copy(text: string): Promise<void> {
      const outcome = await shareText({ title: 'Note', text }).catch(tell);
      if (outcome === 'copied') {
        toast('Copied');
      }
    },
  };
}
