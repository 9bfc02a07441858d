import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { location } from '../../../services/device/location';
import { notifications } from '../../../services/device/notifications';
import { permissions } from '../../../services/device/permissions';
import { scheduleReminders } from '../../../services/prayer';
import type { PrayerStore } from '../../../services/prayer';
import { useAccount } from '../../../services/session';
import { orgTime } from '../../../shared';
import { usePrayer } from './usePrayer';

/** Follows a traveller, without ever raising the permission question. */
async function followQuietly(store: PrayerStore, signal: AbortSignal): Promise<void> {
  if ((await permissions.check('location')) === 'granted') {
    const result = await location.waitForFix({ accuracyM: Infinity, signal });
    if (result.outcome === 'fix') {
      store.moveTo(result.fix);
    }
  }
}

/** Keeps the week's reminders scheduled: at launch, at each return to the app, and on any change. */
export function usePrayerReminders(): void {
  const { store, settings, context } = usePrayer();
  const { timeZone } = useAccount().organisation;
  const [openings, setOpenings] = useState(0);
  const anyOn = settings?.reminders.some(({ enabled }) => enabled) ?? false;

  useEffect(() => {
    const watch = AppState.addEventListener('change', state => {
      if (state === 'active') {
        setOpenings(count => count + 1);
      }
    });
    return () => watch.remove();
  }, []);

  useEffect(() => {
    store.load();
  }, [store, openings]);

  useEffect(() => {
    const following = new AbortController();
    if (anyOn) {
      followQuietly(store, following.signal).catch(console.warn);
    }
    return () => following.abort();
  }, [store, anyOn, openings]);

  useEffect(() => {
    if (settings && notifications.canSchedule) {
      const request = { context, reminders: settings.reminders, timeText: orgTime(timeZone).time };
      scheduleReminders(request).then(trouble => store.reportReminders(trouble));
    }
  }, [store, settings, context, timeZone, openings]);
}
