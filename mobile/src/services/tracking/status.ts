import { useSyncExternalStore } from 'react';
import type { PermissionState } from '../device/types';

export interface TrackingStatus {
  source: 'none' | 'device' | 'simulated' | 'another_device';
  /** Why no positions are coming. */
  obstacle: PermissionState | 'switched_off' | null;
  storageFull: boolean;
  /** Counted time outside the work area, once it deserves a warning. */
  outsideMs: number | null;
}

export const NOT_TRACKING: TrackingStatus = {
  source: 'none',
  obstacle: null,
  storageFull: false,
  outsideMs: null,
};

let status = NOT_TRACKING;
const listeners = new Set<() => void>();

export function reportStatus(change: Partial<TrackingStatus>): void {
  const next = { ...status, ...change };
  if (JSON.stringify(next) !== JSON.stringify(status)) {
    status = next;
    listeners.forEach(listener => listener());
  }
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useTrackingStatus(): TrackingStatus {
  return useSyncExternalStore(subscribe, () => status);
}
