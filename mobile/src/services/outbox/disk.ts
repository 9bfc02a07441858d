import type { Account } from '@workforce/domain';
import { photoStore } from '../device/photoStore';
import { accountKey, accountStorage, bestEffort } from '../storage';
import { type OutboxItem, outboxItemSchema, photosOf } from './items';

export interface SavedOutbox {
  items: OutboxItem[];
  /** Damaged, or written by a later release. They stay on disk for one that can read them. */
  unreadable: number;
}

export async function readOutbox(account: Account): Promise<SavedOutbox> {
  const outbox = accountStorage(account, 'outbox');
  const names = await outbox.names();
  const items = Object.values(await outbox.getAll('', outboxItemSchema));
  return { items: items.sort((a, b) => a.seq - b.seq), unreadable: names.length - items.length };
}

export function writeItems(account: Account, items: OutboxItem[]): Promise<void> {
  const values = Object.fromEntries(items.map(item => [item.id, item]));
  return accountStorage(account, 'outbox').setMany(values);
}

export async function removePhotos(account: Account, keys: string[]): Promise<void> {
  await Promise.all(keys.map(key => bestEffort(photoStore.remove(accountKey(account), key))));
}

export async function eraseItems(account: Account, items: OutboxItem[]): Promise<void> {
  await accountStorage(account, 'outbox').removeMany(items.map(item => item.id));
  await removePhotos(account, items.flatMap(photosOf));
}
