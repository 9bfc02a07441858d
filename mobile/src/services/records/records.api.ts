import type { Page } from '@workforce/domain';
import { type Cursor, type Tag, asAccount, byCursor, request, serverApi } from '../api';
import { type Held, KINDS, type Kind, type Stamp, stampNow } from '../copy';
import { FETCH_AHEAD, fetchRecord } from './fetchAhead';

export interface Identified {
  id: string;
}

export type StampedPage<Row = Identified> = Page<Row> & Stamp;

/** What screens have open. Invalidating it leaves the fetching ahead alone; the bare tag hits both. */
export const shownTag = (kind: Kind): { type: Tag; id: string } => ({
  type: KINDS[kind].tag,
  id: 'shown',
});

export const recordsApi = serverApi.injectEndpoints({
  endpoints: build => ({
    fetchAhead: build.query<null, Kind>({
      queryFn: kind =>
        asAccount(async scope => {
          await FETCH_AHEAD[kind](scope);
          return null;
        }),
      providesTags: (_data, _error, kind) => [KINDS[kind].tag],
    }),
    oneRecord: build.query<Held<Identified>, { kind: Kind; id: string }>({
      queryFn: ({ kind, id }) => asAccount(scope => fetchRecord(scope, kind, id)),
      providesTags: (_data, _error, { kind }) => [shownTag(kind)],
    }),
    recordList: build.infiniteQuery<StampedPage, { kind: Kind; filter: object }, Cursor>({
      infiniteQueryOptions: byCursor,
      queryFn: ({ queryArg: { kind, filter }, pageParam: cursor }) =>
        asAccount(async scope => {
          const stamp = stampNow();
          const call = { url: KINDS[kind].url, params: { ...filter, cursor } };
          return { ...(await request<Page<Identified>>(call, scope)), ...stamp };
        }),
      providesTags: (_data, _error, { kind }) => [shownTag(kind)],
    }),
  }),
});
