import type { Point } from '@workforce/domain';
import { useEffect, useRef, useState } from 'react';
import { location } from '../../services/device/location';
import type { Fix, PermissionState } from '../../services/device/types';
import { useAccount } from '../../services/session';

const SIMULATED_ACCURACY_M = 10;

export interface FixState {
  phase: 'idle' | 'waiting' | 'poor' | 'no_permission' | 'switched_off';
  /** The newest fix while waiting; the best one after the wait has run out. */
  best: Fix | null;
  permission?: PermissionState;
}

export interface FixRequester {
  accuracyM: number;
  state: FixState;
  waiting: boolean;
  /** Null when it failed, was cancelled, or is already being waited for. */
  request(): Promise<Fix | null>;
  cancel(): void;
  /** With sample data only: answers the running request, or else the next, with a mocked fix. */
  simulate: (() => void) | null;
}

const IDLE: FixState = { phase: 'idle', best: null };

export function useFixRequest(
  accuracyM: number,
  options: { simulateAt?: Point | null } = {},
): FixRequester {
  const { samplePosition } = useAccount().organisation;
  const [state, setState] = useState(IDLE);
  const answer = useRef<((fix: Fix | null) => void) | null>(null);
  const simulatedAt = useRef<Point | null>(null);

  useEffect(() => () => answer.current?.(null), []);

  function takeSimulated(): Fix | null {
    const point = simulatedAt.current;
    simulatedAt.current = null;
    return (
      point && {
        lat: point.lat,
        lng: point.lng,
        accuracyM: SIMULATED_ACCURACY_M,
        at: Date.now(),
        mocked: true,
      }
    );
  }

  function request(): Promise<Fix | null> {
    if (answer.current) {
      return Promise.resolve(null);
    }
    return new Promise(resolve => {
      const search = new AbortController();
      const finish = (fix: Fix | null, next: FixState = IDLE): void => {
        if (!search.signal.aborted) {
          search.abort();
          answer.current = null;
          setState(next);
          resolve(fix);
        }
      };
      if (simulatedAt.current) {
        return finish(takeSimulated());
      }
      answer.current = finish;
      setState({ phase: 'waiting', best: null });
      const onProgress = (best: Fix): void => setState({ phase: 'waiting', best });
      location.waitForFix({ accuracyM, onProgress, signal: search.signal }).then(
        result => {
          if (result.outcome === 'fix') {
            finish(result.fix);
          } else if (result.outcome !== 'cancelled') {
            const { outcome, ...details } = result;
            finish(null, { phase: outcome, best: null, ...details });
          }
        },
        () => finish(null, { phase: 'poor', best: null }),
      );
    });
  }

  function cancel(): void {
    answer.current?.(null);
    setState(IDLE);
  }

  function simulate(): void {
    simulatedAt.current = options.simulateAt ?? samplePosition;
    answer.current?.(takeSimulated());
  }

  return {
    accuracyM,
    state,
    waiting: state.phase === 'waiting',
    request,
    cancel,
    simulate: samplePosition ? simulate : null,
  };
}
