import { useEffect, useEffectEvent, useState } from 'react';
import { permissions } from '../../../services/device/permissions';
import type { PrayerStore } from '../../../services/prayer';
import { useFixRequest } from '../../../shared/location';

export interface Locate {
  fix: ReturnType<typeof useFixRequest>;
  /** False while only the screen's own attempt has run, which need not explain itself. */
  asked: boolean;
  start: () => Promise<void>;
}

/** Any fix will do. One is taken on opening the screen, if that needs no question. */
export function useLocate(store: PrayerStore): Locate {
  const fix = useFixRequest(Infinity);
  const [asked, setAsked] = useState(false);

  async function locate(): Promise<void> {
    const found = await fix.request();
    if (found) {
      store.moveTo(found);
    }
  }

  function start(): Promise<void> {
    setAsked(true);
    return locate();
  }

  const onAllowed = useEffectEvent(locate);
  useEffect(() => {
    let open = true;
    store.load();
    permissions
      .check('location')
      .then(permission => (open && permission === 'granted' ? onAllowed() : undefined))
      .catch(console.warn);
    return () => {
      open = false;
    };
  }, [store]);

  return { fix, asked, start };
}
