import type { NewVisit, Visit, VisitChanges } from '@workforce/domain';
import { serverApi } from '../serverApi';

/** The writes that need the server's answer. Steps and ticks go through the outbox. */
export const visitsApi = serverApi.injectEndpoints({
  endpoints: build => ({
    scheduleVisit: build.mutation<Visit, NewVisit>({
      query: data => ({ url: '/visits', method: 'POST', data }),
      invalidatesTags: ['Visit'],
    }),
    changeVisit: build.mutation<Visit, VisitChanges & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/visits/${id}`, method: 'PATCH', data }),
      invalidatesTags: ['Visit'],
    }),
  }),
});

export const { useChangeVisitMutation, useScheduleVisitMutation } = visitsApi;
