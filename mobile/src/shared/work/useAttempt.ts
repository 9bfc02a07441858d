import { useRef, useState } from 'react';
import { type Failure, toFailure } from '../../services/api';

/** How long a button that has just turned into the next step ignores the second tap of a pair. */
export const NEXT_STEP_PAUSE_MS = 600;

export interface Attempt {
  busy: boolean;
  failure: Failure | null;
  /** Resolves true when the work succeeded; false when it failed or another is under way. */
  run(work: () => Promise<unknown>): Promise<boolean>;
  reset(): void;
}

/** One save at a time, and why the last one failed. */
export function useAttempt(pauseMs: number = 0): Attempt {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const running = useRef(false);

  function release(): void {
    running.current = false;
    setBusy(false);
  }

  async function run(work: () => Promise<unknown>): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    setFailure(null);
    try {
      await work();
      setTimeout(release, pauseMs);
      return true;
    } catch (error) {
      setFailure(toFailure(error));
      release();
      return false;
    }
  }

  return { busy, failure, run, reset: () => setFailure(null) };
}
