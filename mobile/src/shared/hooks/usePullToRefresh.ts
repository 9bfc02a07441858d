import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { usePalette } from '../../theme';

/** Props for a `RefreshControl` that spins only for a pull, never for a background refetch. */
export function usePullToRefresh(
  refresh: (() => unknown) | undefined,
): RefreshControlProps | undefined {
  const [refreshing, setRefreshing] = useState(false);
  const { solid } = usePalette().tones.accent;
  if (!refresh) return undefined;
  return {
    refreshing,
    colors: [solid],
    tintColor: solid,
    onRefresh: async () => {
      setRefreshing(true);
      try {
        await refresh();
      } finally {
        setRefreshing(false);
      }
    },
  };
}
