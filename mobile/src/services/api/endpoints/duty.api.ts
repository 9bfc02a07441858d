import type { StoredPing } from '@workforce/domain';
import { asAccount, readPages, serverApi } from '../serverApi';

export const dutyApi = serverApi.injectEndpoints({
  endpoints: build => ({
    sessionPings: build.query<StoredPing[], string>({
      queryFn: id =>
        asAccount(
          async scope =>
            (await readPages<StoredPing>(scope, { url: `/duty/sessions/${id}/pings` })).items,
        ),
      providesTags: ['Duty'],
    }),
  }),
});

export const { useSessionPingsQuery } = dutyApi;
