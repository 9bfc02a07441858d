import type { Account } from '@workforce/domain';
import { Platform } from 'react-native';
import { z } from 'zod';
import { isInForeground, onForeground } from '../device/appState';
import { pollAlerts } from '../records';
import { accountStorage } from '../storage';
import type { MessageHandler, PushChannel } from './PushChannel';

export const POLL_EVERY_MS = 60_000;

const BOOKMARK = 'push/bookmark';

/** Where the last poll ended. The next one overlaps it, so `seen` tells the repeats. */
const bookmarkSchema = z.object({ after: z.string(), seen: z.array(z.string()) });
type Bookmark = z.infer<typeof bookmarkSchema>;

interface Registration {
  account: Account;
  bookmark?: Bookmark | null;
  polling?: Promise<void>;
  stop: () => void;
}

export interface PollingChannel extends PushChannel {
  /** One check now. Needs no timer, so it works in Android's background, and never rejects. */
  poll(): Promise<void>;
}

/** A pocketed phone spares its data and is polled by the location callback. A hidden tab is not. */
const worthPolling = (): boolean => Platform.OS === 'web' || isInForeground();

export function createPollingChannel(): PollingChannel {
  const handlers = new Set<MessageHandler>();
  let current: Registration | undefined;

  async function deliverNew(registration: Registration): Promise<void> {
    const storage = accountStorage(registration.account, 'kept');
    const bookmark = (registration.bookmark ??= await storage.get(BOOKMARK, bookmarkSchema));
    if (registration !== current) return;

    const { items, nextAfter } = await pollAlerts(bookmark?.after);
    // The first poll on a phone only sets the bookmark: what came before is history, not news.
    const fresh = bookmark
      ? items.filter(({ id, readAt }) => !readAt && !bookmark.seen.includes(id))
      : [];

    for (const alert of fresh.reverse()) {
      if (registration !== current) return;
      await Promise.allSettled([...handlers].map(async handler => handler(alert)));
    }
    registration.bookmark = { after: nextAfter, seen: items.map(({ id }) => id) };
    await storage.set(BOOKMARK, registration.bookmark);
  }

  async function poll(): Promise<void> {
    const registration = current;
    if (!registration) return;
    registration.polling ??= deliverNew(registration)
      // With no signal the bookmark stays put, and the next poll fetches what this one missed.
      .catch(() => undefined)
      .finally(() => {
        registration.polling = undefined;
      });
    await registration.polling;
  }

  function unregister(): void {
    current?.stop();
    current = undefined;
  }

  return {
    poll,
    unregister,

    register(account: Account): Promise<void> {
      unregister();
      const timer = setInterval(() => worthPolling() && poll(), POLL_EVERY_MS);
      const stopWatching = onForeground(poll);
      current = {
        account,
        stop: () => {
          clearInterval(timer);
          stopWatching();
        },
      };
      return poll();
    },

    onMessage(handler: MessageHandler): () => void {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
