import { createApi } from '@reduxjs/toolkit/query/react';
import { MAX_PAGE_SIZE, type Page } from '@workforce/domain';
import { type AccountScope, requireScope } from '../state';
import { type Failure, toFailure } from './failure';
import { type Call, request } from './http';

export type Outcome<Data> = { data: Data } | { error: Failure };

/** Runs a query's work as the signed-in account and reports it as RTK Query expects. */
export async function asAccount<Data>(
  work: (scope: AccountScope) => Promise<Data>,
): Promise<Outcome<Data>> {
  try {
    return { data: await work(requireScope()) };
  } catch (error) {
    return { error: toFailure(error) };
  }
}

export const TAGS = [
  'Staff',
  'Team',
  'Customer',
  'Duty',
  'Ticket',
  'Visit',
  'Task',
  'Collection',
  'Alert',
] as const;
export type Tag = (typeof TAGS)[number];

export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery: (call: Call): Promise<Outcome<unknown>> => asAccount(scope => request(call, scope)),
  tagTypes: TAGS,
  // One request that hangs on a poor signal must not hold back every other refresh.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: 30,
  keepUnusedDataFor: 300,
  endpoints: () => ({}),
});

export type Cursor = string | null;

export const byCursor = {
  initialPageParam: null as Cursor,
  getNextPageParam: (page: { nextCursor: Cursor }): Cursor => page.nextCursor,
};

interface PagedQuery<Query> {
  infiniteQueryOptions: typeof byCursor;
  query(args: { queryArg: Query; pageParam: Cursor }): Call;
}

/** The part of an infinite query that every list of the server shares. */
export function paged<Query extends object | void>(url: string): PagedQuery<Query> {
  return {
    infiniteQueryOptions: byCursor,
    query: ({ queryArg, pageParam }) => ({ url, params: { ...queryArg, cursor: pageParam } }),
  };
}

/** Reads a short list whole, or its first `maxPages` pages. */
export async function readPages<Item>(
  scope: AccountScope,
  call: Call<Page<Item>>,
  maxPages: number = Infinity,
): Promise<Page<Item>> {
  const items: Item[] = [];
  let cursor: Cursor = null;
  let pages = 0;
  do {
    const params: object = { limit: MAX_PAGE_SIZE, ...call.params, cursor };
    const page: Page<Item> = await request({ ...call, params }, scope);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor && ++pages < maxPages);
  return { items, nextCursor: cursor };
}
