import { MINUTE_MS } from '@workforce/domain';
import type { Listed } from '../../services/api';
import { useRefreshOnReturn } from '../hooks/useRefreshOnReturn';

export interface ListPaging<Item> {
  items: Item[] | undefined;
  error: unknown;
  onRefresh: () => unknown;
  onMore?: () => unknown;
  loadingMore: boolean;
}

/** A list as `PagedList` takes it. One's own changes show at once, so only an old list is refetched. */
export function useListPaging<Item>(list: Listed<Item>): ListPaging<Item> {
  useRefreshOnReturn(() => Date.now() - (list.fetchedAt ?? 0) > MINUTE_MS && list.refresh());
  return {
    items: list.loading ? undefined : list.items,
    error: list.error,
    onRefresh: list.refresh,
    onMore: list.hasMore ? list.loadMore : undefined,
    loadingMore: list.loadingMore,
  };
}
