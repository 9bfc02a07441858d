import type { LocationTask, TaskAssignment } from '@workforce/domain';
import { serverApi } from '../serverApi';

export const tasksApi = serverApi.injectEndpoints({
  endpoints: build => ({
    assignTask: build.mutation<LocationTask, TaskAssignment & { id: string }>({
      query: ({ id, ...data }) => ({ url: `/tasks/${id}/assign`, method: 'POST', data }),
      invalidatesTags: ['Task'],
    }),
  }),
});

export const { useAssignTaskMutation } = tasksApi;
