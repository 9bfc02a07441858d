import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

/** The time in milliseconds, renewed every `stepMs` while the screen is in front. */
export function useNow(stepMs: number = 1000): number {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const back = Date.now();
      // A transition, so that the screen shows before its clocks catch up.
      startTransition(() => setNow(last => (Math.abs(back - last) < stepMs / 10 ? last : back)));
      const timer = setInterval(() => setNow(Date.now()), stepMs);
      return () => clearInterval(timer);
    }, [stepMs]),
  );
  return now;
}
