import type { Ping } from '@workforce/domain';
import { asAccount, readPages, serverApi } from '../serverApi';

export const dutyApi = serverApi.injectEndpoints({
  endpoints: build => ({
    sessionPings: build.query<Ping[], string>({
      queryFn: id =>
        asAccount(
          async scope =>
            (await readPages<Ping>(scope, { url: `/duty/sessions/${id}/pings` })).items,
        ),
      providesTags: ['Duty'],
    }),
  }),
});

export const { useSessionPingsQuery } = dutyApi;
