import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Account } from '@workforce/domain';
import { useMemo } from 'react';
import {
  type Freshness,
  type Listed,
  type Loaded,
  toFailure,
  useFreshness,
  usePaging,
} from '../api';
import type { Held, Kind, Records, Table } from '../copy';
import { type OutboxItem, type Overlay, selectActions, selectOverlays } from '../outbox';
import { useAccount, useAppSelector } from '../state';
import { type ListView, composeList, newerOf } from './compose';
import { type Viewer, viewerOf } from './filters';
import { type Identified, type StampedPage, recordsApi } from './records.api';
import { refreshCopy } from './refresh';

interface Source<K extends Kind, Row> {
  kind: K;
  /** The record that an item creates, if it creates one. */
  unsent?(item: OutboxItem, account: Account): Row[];
}

export function useViewer(): Viewer {
  const account = useAccount();
  const { today } = viewerOf(account, Date.now());
  return useMemo(() => ({ ...account, today }), [account, today]);
}

export function useRecordList<
  K extends Kind,
  Filter extends object,
  Row extends Identified,
  Result extends Row,
>(
  view: Source<K, Row> & ListView<Filter, Row, Result>,
  wanted: Filter,
  table: Table<Row>,
): Listed<Result> {
  const { kind } = view;
  const filterText = JSON.stringify(wanted);
  const filter = useMemo((): Filter => JSON.parse(filterText), [filterText]);
  const query = recordsApi.useRecordListInfiniteQuery({ kind, filter });
  const pages = query.currentData?.pages as StampedPage<Row>[] | undefined;
  const viewer = useViewer();
  const actions = useAppSelector(selectActions);
  const overlays = useAppSelector(selectOverlays);
  const sweep = useAppSelector(state => state.copy.sweeps[kind]);

  const rows = useMemo(() => {
    const unsent = actions.flatMap(item => view.unsent?.(item, viewer) ?? []);
    return composeList({ pages, held: table, unsent, overlays }, view, filter, viewer);
  }, [actions, filter, overlays, pages, table, view, viewer]);

  const ahead = view.isFetchedAhead(filter, viewer);
  const isKnown = pages !== undefined || (ahead && sweep !== undefined);
  const isBetterThanNothing = rows.some(row => query.error || overlays.has(row.id));
  const times = [pages?.[0]?.fetchedAt, ahead || !pages ? sweep?.at : undefined];
  const fetchedAt = Math.max(...times.map(time => time ?? 0)) || null;
  const shown = isKnown || isBetterThanNothing ? { fetchedAt } : null;
  const freshness = useFreshness(query, shown, () => refreshCopy(ahead ? [kind] : []));
  const hidden = useMemo((): Result[] => [], []);
  return { ...freshness, ...usePaging(query), items: shown ? rows : hidden };
}

export function useRecord<K extends Kind, Result>(
  { kind, unsent }: Source<K, Records[K]>,
  show: Overlay<Records[K], Result>,
  id: string | null,
): Loaded<Result> {
  const account = useAccount();
  const held = useAppSelector(state => (id ? state.copy.tables[kind][id] : undefined));
  const items = useAppSelector(state => (id ? selectOverlays(state).get(id) : undefined));
  const created = useMemo(
    () => items?.flatMap(item => unsent?.(item, account) ?? [])[0],
    [account, items, unsent],
  );
  const query = recordsApi.useOneRecordQuery(id && !created ? { kind, id } : skipToken);
  const isGone = query.error !== undefined && toFailure(query.error).status === 404;
  const fetched = isGone ? undefined : (query.currentData as Held<Records[K]> | undefined);
  const newest = newerOf(held, fetched);
  const record = newest?.record ?? created;
  const data = useMemo(
    () => record && show(record, items ?? [], account),
    [account, items, record, show],
  );
  return { ...useFreshness(query, record ? { fetchedAt: newest?.fetchedAt ?? null } : null), data };
}

/** For what is read from the copy alone. */
export function useCopyFreshness(kind: Kind, hasLocalWord: boolean = false): Freshness {
  const query = recordsApi.useFetchAheadQuery(kind, { refetchOnMountOrArgChange: false });
  const sweep = useAppSelector(state => state.copy.sweeps[kind]);
  return useFreshness(query, sweep || hasLocalWord ? { fetchedAt: sweep?.at ?? null } : null);
}
