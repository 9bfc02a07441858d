import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { z } from 'zod';
import { useAccount } from '../state';
import { accountKey, accountStorage, bestEffort } from '../storage';

export interface Draft<Value> {
  value: Value;
  set(value: Value): void;
  clear(): void;
  /** The saved draft has been read. */
  ready: boolean;
}

/** Typed text that outlives its screen and a restart, for this account alone. */
export function useDraft<Value>(
  name: string,
  schema: z.ZodType<Value>,
  empty: Value,
): Draft<Value> {
  const owner = accountKey(useAccount());
  const storage = useMemo(() => accountStorage(owner, 'kept'), [owner]);
  const stored = `draft/${name}`;
  const key = `${owner}/${stored}`;
  const [draft, setDraft] = useState<{ key: string; value: Value | null }>();
  const firstSchema = useRef(schema);

  useEffect(() => {
    let wanted = true;
    storage.get(stored, firstSchema.current).then(value => {
      if (wanted) {
        // What was typed while the draft was being read is newer.
        setDraft(typed => (typed?.key === key ? typed : { key, value }));
      }
    });
    return () => {
      wanted = false;
    };
  }, [key, storage, stored]);

  const set = useCallback(
    (value: Value): void => {
      setDraft({ key, value });
      bestEffort(storage.set(stored, value));
    },
    [key, storage, stored],
  );
  const clear = useCallback((): void => {
    setDraft({ key, value: null });
    bestEffort(storage.remove(stored));
  }, [key, storage, stored]);

  const ready = draft?.key === key;
  return { value: (ready ? draft.value : null) ?? empty, set, clear, ready };
}
