import type { User } from '@workforce/domain';
import { asAccount, readPages, serverApi } from '../serverApi';

export const staffApi = serverApi.injectEndpoints({
  endpoints: build => ({
    staff: build.query<User[], void>({
      queryFn: () =>
        asAccount(async scope => (await readPages<User>(scope, { url: '/users' })).items),
      providesTags: ['Staff'],
    }),
  }),
});

export const { useStaffQuery } = staffApi;
