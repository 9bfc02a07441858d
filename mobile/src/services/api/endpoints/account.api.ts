import type { PasswordChange } from '@workforce/domain';
import { serverApi } from '../serverApi';

export const accountApi = serverApi.injectEndpoints({
  endpoints: build => ({
    changePassword: build.mutation<unknown, PasswordChange>({
      query: data => ({ url: '/auth/password', method: 'POST', data }),
    }),
  }),
});

export const { useChangePasswordMutation } = accountApi;
