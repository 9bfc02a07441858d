import { Platform } from 'react-native';
import { isInForeground } from './appState';
import { keyValue } from './keyValue';
import { permissions } from './permissions';
import { watchPositions } from './positionSource';
import type { Fix, PermissionState, PositionWatch, Unsubscribe } from './types';

export type { Fix } from './types';

export const FIX_DEADLINE_MS = 30_000;
const LIVE_INTERVAL_MS = 1000;
const REMEMBER_EVERY_MS = 60_000;

export interface FixRequest {
  accuracyM: number;
  onProgress?(fix: Fix): void;
  signal?: AbortSignal;
}

export type FixResult =
  | { outcome: 'fix'; fix: Fix }
  | { outcome: 'poor'; best: Fix | null }
  | { outcome: 'no_permission'; permission: PermissionState }
  | { outcome: 'switched_off' }
  | { outcome: 'cancelled' };

const listeners = new Set<PositionWatch>();
let stopWatch: Unsubscribe | null = null;
let lastKnownKey = 'location.lastKnown';
let latest: Fix | null = null;
let rememberedAt = 0;

function remember(fix: Fix): void {
  latest = fix;
  if (Math.abs(fix.at - rememberedAt) >= REMEMBER_EVERY_MS) {
    rememberedAt = fix.at;
    keyValue.set(lastKnownKey, JSON.stringify(fix)).catch(() => {
      // A full disk must not cost the fix itself; the next one tries again.
      rememberedAt = 0;
    });
  }
}

/** The device's one watch runs at the pace of its most demanding listener. */
function restartWatch(): void {
  // iOS keeps only a watch that began in the foreground, so one that is too fast is left to run.
  if (stopWatch && listeners.size > 0 && Platform.OS === 'ios' && !isInForeground()) {
    return;
  }
  stopWatch?.();
  const [fastest] = [...listeners].sort((a, b) => a.intervalMs - b.intervalMs);
  stopWatch = fastest
    ? watchPositions({
        pace: fastest.pace,
        intervalMs: fastest.intervalMs,
        onFix: fix => {
          remember(fix);
          [...listeners].forEach(listener => listener.onFix(fix));
        },
        onFault: fault => [...listeners].forEach(listener => listener.onFault(fault)),
      })
    : null;
}

function listen(listener: PositionWatch): Unsubscribe {
  listeners.add(listener);
  restartWatch();
  return () => {
    if (listeners.delete(listener)) {
      restartWatch();
    }
  };
}

function raceDeadline({ accuracyM, onProgress, signal }: FixRequest): Promise<FixResult> {
  return new Promise(resolve => {
    let best: Fix | null = null;
    const finish = (result: FixResult): void => {
      clearTimeout(deadline);
      signal?.removeEventListener('abort', cancel);
      stop();
      resolve(result);
    };
    const cancel = (): void => finish({ outcome: 'cancelled' });
    const deadline = setTimeout(() => finish({ outcome: 'poor', best }), FIX_DEADLINE_MS);
    signal?.addEventListener('abort', cancel);

    const stop = listen({
      pace: 'live',
      intervalMs: LIVE_INTERVAL_MS,
      onFix: fix => {
        best = best && best.accuracyM < fix.accuracyM ? best : fix;
        onProgress?.(fix);
        if (fix.accuracyM <= accuracyM) {
          finish({ outcome: 'fix', fix });
        }
      },
      onFault: fault =>
        finish(
          fault === 'no_permission'
            ? { outcome: fault, permission: 'blocked' }
            : { outcome: fault },
        ),
    });
  });
}

export const location = {
  /** Asks for permission, then waits up to 30 s for a fix of `accuracyM` or better. */
  async waitForFix(request: FixRequest): Promise<FixResult> {
    const permission = await permissions.request('location');
    if (request.signal?.aborted) {
      return { outcome: 'cancelled' };
    }
    const anyFixWillDo = permission === 'approximate' && request.accuracyM === Infinity;
    return permission === 'granted' || anyFixWillDo
      ? raceDeadline(request)
      : { outcome: 'no_permission', permission };
  },

  /** Each account has its own last position, so that nobody sees where the last person was. */
  rememberFor(accountKey: string): void {
    lastKnownKey = `location.lastKnown/${accountKey}`;
    latest = null;
    rememberedAt = 0;
  },

  async lastKnown(): Promise<Fix | null> {
    return latest ?? JSON.parse((await keyValue.get(lastKnownKey)) ?? 'null');
  },

  /** Fixes may come faster than `intervalMs`; the listener throttles. Never asks for permission. */
  watchOnDuty(watch: Omit<PositionWatch, 'pace'>): Unsubscribe {
    return listen({ ...watch, pace: 'duty' });
  },
};
