import type { DayTotals, DayTotalsQuery } from '@workforce/domain';
import { serverApi } from '../serverApi';

export const collectionsApi = serverApi.injectEndpoints({
  endpoints: build => ({
    dayTotals: build.query<DayTotals, DayTotalsQuery>({
      query: params => ({ url: '/collections/totals', params }),
      providesTags: ['Collection'],
    }),
  }),
});

export const { useDayTotalsQuery } = collectionsApi;
