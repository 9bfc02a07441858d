import { useFocusEffect } from '@react-navigation/native';
import { prayerOutlook } from '@workforce/domain';
import type { PrayerContext, PrayerOutlook } from '@workforce/domain';
import { useCallback, useMemo, useState } from 'react';

/**
 * Renders again only when a prayer or midnight passes. It watches the clock, since a timer set for
 * that moment would stand still while the phone sleeps or has its time changed.
 */
export function useOutlook(context: PrayerContext): PrayerOutlook {
  const [since, setSince] = useState(Date.now);
  const outlook = useMemo(() => prayerOutlook(context, since), [context, since]);

  useFocusEffect(
    useCallback(() => {
      function check(): void {
        const now = Date.now();
        if (now >= outlook.validUntil || now < since) {
          setSince(now);
        }
      }
      check();
      const timer = setInterval(check, 1000);
      return () => clearInterval(timer);
    }, [outlook, since]),
  );
  return outlook;
}
