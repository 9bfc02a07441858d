import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useAppSelector } from '../state';
import { type Failure, noNetwork, toFailure } from './failure';

export interface Freshness {
  /** There is nothing to show yet. */
  loading: boolean;
  /** True only while `refresh` runs, so that a quiet refetch shows no spinner. */
  refreshing: boolean;
  /** Set only when there is nothing to show. */
  error: Failure | null;
  /** Why what is shown could not be brought up to date. */
  stale: Failure | null;
  fetchedAt: number | null;
  refresh(): Promise<void>;
}

export interface Loaded<Data> extends Freshness {
  data: Data | undefined;
}

export interface Paging {
  hasMore: boolean;
  loadingMore: boolean;
  loadMore(): void;
}

export interface Listed<Item> extends Freshness, Paging {
  items: Item[];
}

/** As much of an RTK Query hook's result as these wrappers read. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  fulfilledTimeStamp?: number;
  refetch(): unknown;
}

export interface PagedResult<Item> extends QueryResult<{ pages: { items: Item[] }[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}

const OFFLINE = toFailure(noNetwork());

function useLatest<Value>(value: Value): { readonly current: Value } {
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  });
  return latest;
}

/** `shown` is null when there is nothing to show, whether from this query or from elsewhere. */
export function useFreshness(
  query: QueryResult<unknown>,
  shown: { fetchedAt: number | null } | null,
  alsoRefresh?: () => Promise<unknown>,
): Freshness {
  const { down, recoveries } = useAppSelector(state => state.link);
  const [refreshing, setRefreshing] = useState(false);
  const latest = useLatest({ query, alsoRefresh });
  const failure = useMemo(() => (query.error ? toFailure(query.error) : null), [query.error]);

  useEffect(() => {
    const { error, isFetching, isUninitialized, refetch } = latest.current.query;
    if (error && !isFetching && !isUninitialized) {
      refetch();
    }
  }, [latest, recoveries]);

  const refresh = useCallback(async (): Promise<void> => {
    const now = latest.current;
    setRefreshing(true);
    await Promise.all([now.query.isUninitialized || now.query.refetch(), now.alsoRefresh?.()]);
    setRefreshing(false);
  }, [latest]);

  return {
    loading: !shown && query.isFetching,
    refreshing,
    error: shown || query.isFetching ? null : failure,
    stale: shown ? (failure ?? (down ? OFFLINE : null)) : null,
    fetchedAt: shown?.fetchedAt ?? null,
    refresh,
  };
}

export function usePaging(query: PagedResult<unknown>): Paging {
  const latest = useLatest(query);
  const loadMore = useCallback((): void => {
    if (latest.current.hasNextPage && !latest.current.isFetching) {
      latest.current.fetchNextPage();
    }
  }, [latest]);
  return { hasMore: query.hasNextPage, loadingMore: query.isFetchingNextPage, loadMore };
}

function ownData(query: QueryResult<unknown>): { fetchedAt: number | null } | null {
  return query.currentData === undefined ? null : { fetchedAt: query.fulfilledTimeStamp ?? null };
}

export function useLoaded<Data>(query: QueryResult<Data>): Loaded<Data> {
  return { ...useFreshness(query, ownData(query)), data: query.currentData };
}

export function useListed<Item>(query: PagedResult<Item>): Listed<Item> {
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);
  return { ...useFreshness(query, ownData(query)), ...usePaging(query), items };
}
