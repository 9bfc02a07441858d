import type { NotificationPage, NotificationQuery } from '@workforce/domain';
import { type Cursor, paged, serverApi } from '../serverApi';

export const notificationsApi = serverApi.injectEndpoints({
  endpoints: build => ({
    alerts: build.infiniteQuery<NotificationPage, Partial<NotificationQuery>, Cursor>({
      ...paged<Partial<NotificationQuery>>('/notifications'),
      providesTags: ['Alert'],
    }),
    markAlertRead: build.mutation<unknown, string>({
      query: id => ({ url: `/notifications/${id}/read`, method: 'POST' }),
      invalidatesTags: (_reply, error) => (error ? [] : ['Alert']),
    }),
    markAllAlertsRead: build.mutation<unknown, void>({
      query: () => ({ url: '/notifications/read', method: 'POST' }),
      invalidatesTags: (_reply, error) => (error ? [] : ['Alert']),
    }),
  }),
});

export const { useAlertsInfiniteQuery, useMarkAlertReadMutation, useMarkAllAlertsReadMutation } =
  notificationsApi;
