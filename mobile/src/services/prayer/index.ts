import type { Account } from '@workforce/domain';
import { whileSignedIn } from '../session';
import { accountKey } from '../storage';
import { PrayerStore } from './prayerStore';

export type { PrayerPlace, PrayerState, PrayerStore, ReminderTrouble } from './prayerStore';
export { scheduleReminders } from './scheduleReminders';

let current: { key: string; store: PrayerStore } | null = null;

whileSignedIn(account => () => {
  if (current?.key === accountKey(account)) {
    current = null;
  }
});

export function prayerStoreFor(account: Account): PrayerStore {
  const key = accountKey(account);
  if (current?.key !== key) {
    current = { key, store: new PrayerStore(account) };
  }
  return current.store;
}
