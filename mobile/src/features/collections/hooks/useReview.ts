import type { DayTotals } from '@workforce/domain';
import { useState } from 'react';
import { type Listed, type Loaded, useLoaded } from '../../../services/api';
import { useDayTotalsQuery } from '../../../services/api/endpoints/collections.api';
import { type ShownCollection, useCollections } from '../../../services/records';
import { useOrgTime, useRefreshOnReturn } from '../../../shared';

interface Review {
  day: string;
  setDay(day: string): void;
  /** Undefined is everyone. */
  collectorId: string | undefined;
  setCollectorId(id: string | undefined): void;
  totals: Loaded<DayTotals>;
  list: Listed<ShownCollection>;
  refresh(): Promise<unknown>;
}

export function useReview(): Review {
  const { dayKey } = useOrgTime();
  const [day, setDay] = useState(() => dayKey(Date.now()));
  const [collectorId, setCollectorId] = useState<string>();
  const totals = useLoaded(useDayTotalsQuery({ scope: 'all', day }));
  const list = useCollections({ scope: 'all', day, collectorId });
  const refresh = (): Promise<unknown> => Promise.all([totals.refresh(), list.refresh()]);
  useRefreshOnReturn(refresh);
  return {
    day,
    setDay(next: string): void {
      setDay(next);
      setCollectorId(undefined);
    },
    collectorId,
    setCollectorId,
    totals,
    list,
    refresh,
  };
}
