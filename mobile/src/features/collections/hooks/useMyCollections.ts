import { type Takings, takingsOf } from '@workforce/domain';
import { useEffect, useState } from 'react';
import type { Listed } from '../../../services/api';
import { type ShownCollection, useCollections } from '../../../services/records';
import { useOrgTime, useRefreshOnReturn } from '../../../shared';

interface MyCollections {
  day: string;
  isToday: boolean;
  setDay(day: string): void;
  list: Listed<ShownCollection>;
  /** Undefined until the whole day is known. Pending payments count; rejected ones do not. */
  takings: Takings | undefined;
  rejected: Takings;
}

export function useMyCollections(): MyCollections {
  const today = useOrgTime().dayKey(Date.now());
  const [chosen, setChosen] = useState<string | null>(null);
  const day = chosen ?? today;
  const list = useCollections({ scope: 'mine', day, limit: 200 });
  const { items, hasMore, loadMore, loadingMore, stale } = list;
  useRefreshOnReturn(list.refresh);

  // The total is added up on the phone so that it includes unsent payments, so it needs every page.
  useEffect(() => {
    if (hasMore && !loadingMore && !stale) {
      loadMore();
    }
  }, [hasMore, loadMore, loadingMore, stale]);

  const isWhole = !list.loading && !list.error && !hasMore;
  return {
    day,
    isToday: day === today,
    setDay: next => setChosen(next === today ? null : next),
    list,
    takings: isWhole ? takingsOf(items.filter(item => item.syncState !== 'rejected')) : undefined,
    rejected: takingsOf(items.filter(item => item.syncState === 'rejected')),
  };
}
