import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** The time in milliseconds, renewed every `stepMs` while the screen is in front. */
export function useNow(stepMs: number = 1000): number {
  const [now, setNow] = useState(Date.now);
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return undefined;
    setNow(Date.now());
    const timer = setInterval(() => setNow(Date.now()), stepMs);
    return () => clearInterval(timer);
  }, [focused, stepMs]);
  return now;
}
