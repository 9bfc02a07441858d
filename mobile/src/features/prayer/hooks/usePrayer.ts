import { resolvePrayerSettings } from '@workforce/domain';
import type { PrayerContext, PrayerSettings } from '@workforce/domain';
import { useMemo, useSyncExternalStore } from 'react';
import { prayerStoreFor } from '../../../services/prayer';
import type { PrayerState, PrayerStore } from '../../../services/prayer';
import { useAccount } from '../../../services/session';

export interface Prayer extends Omit<PrayerState, 'choices'> {
  store: PrayerStore;
  /** Undefined until read from the phone. */
  settings: PrayerSettings | undefined;
  /** Null until the settings and a position are known. */
  context: PrayerContext | null;
}

export function usePrayer(): Prayer {
  const account = useAccount();
  const { country, timeZone } = account.organisation;
  const store = prayerStoreFor(account);
  const { choices, ...state } = useSyncExternalStore(store.subscribe, store.read);
  const point = state.place?.point;

  const settings = useMemo(
    () => choices && resolvePrayerSettings(choices, country),
    [choices, country],
  );
  const context = useMemo(
    () =>
      settings && point
        ? { ...point, timeZone, method: settings.method, asrSchool: settings.asrSchool }
        : null,
    [settings, point, timeZone],
  );
  return { ...state, store, settings, context };
}
