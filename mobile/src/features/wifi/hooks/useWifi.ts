import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { WifiState } from '../../../services/device/lanTypes';
import { permissions } from '../../../services/device/permissions';
import { readWifi } from '../../../services/device/wifi';

/** Joining a Wi-Fi that has no internet raises no event, so the screen has to look. */
const POLL_MS = 2000;

export interface Wifi {
  state: WifiState | undefined;
  error: unknown;
  refresh: () => Promise<void>;
  /** Phones tell a network's name only to apps that may know the precise location. */
  allowName: () => Promise<void>;
}

function isSame(a: WifiState | undefined, b: WifiState): boolean {
  return a?.status === 'joined' && b.status === 'joined'
    ? shallowEqual(a.network, b.network)
    : a?.status === b.status;
}

export function useWifi(): Wifi {
  const [state, setState] = useState<WifiState>();
  const [error, setError] = useState<unknown>(null);

  const refresh = useCallback(async (): Promise<void> => {
    try {
      const fresh = await readWifi();
      setState(old => (isSame(old, fresh) ? old : fresh));
      setError(null);
    } catch (failure) {
      setError(failure);
    }
  }, []);

  useFocusEffect(
    useCallback(() => {
      refresh();
      const timer = setInterval(refresh, POLL_MS);
      return () => clearInterval(timer);
    }, [refresh]),
  );

  async function allowName(): Promise<void> {
    const permission = await permissions.request('location');
    if (permission === 'blocked' || permission === 'approximate') {
      await permissions.openSettings();
    }
    await refresh();
  }

  return { state, error, refresh, allowName };
}
