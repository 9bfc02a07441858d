import { useEffect, useState } from 'react';

/** The value once it has stopped changing, for searches that go to the server. */
export function useDebounced<Value>(value: Value, waitMs: number = 250): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), waitMs);
    return () => clearTimeout(timer);
  }, [value, waitMs]);
  return settled;
}
