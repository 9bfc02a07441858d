import type {
  Board,
  BoardQuery,
  CorrectionInput,
  DutySession,
  FencePreview,
  Geofence,
  HoursQuery,
  Organisation,
  OrganisationChanges,
  User,
} from '@workforce/domain';
import { request } from '../http';
import { type Cursor, paged, serverApi } from '../serverApi';

type BoardFilter = Pick<BoardQuery, 'show' | 'search'>;

const EXPORT_TIMEOUT_MS = 120_000;

export const teamApi = serverApi.injectEndpoints({
  endpoints: build => ({
    dutyBoard: build.infiniteQuery<Board, BoardFilter, Cursor>({
      ...paged<BoardFilter>('/duty/team'),
      providesTags: ['Duty', 'Staff'],
    }),
    correctSession: build.mutation<DutySession, CorrectionInput & { sessionId: string }>({
      query: ({ sessionId, ...data }) => ({
        url: `/duty/sessions/${sessionId}/corrections`,
        method: 'POST',
        data,
      }),
      invalidatesTags: ['Duty'],
    }),
    fencePreview: build.query<FencePreview, Geofence>({
      query: data => ({ url: '/duty/fence-preview', method: 'POST', data }),
      providesTags: ['Customer'],
    }),
    saveDutySettings: build.mutation<Organisation, OrganisationChanges>({
      query: data => ({ url: '/organisation', method: 'PATCH', data }),
    }),
    setFenceExempt: build.mutation<User, Pick<User, 'id' | 'fenceExempt'>>({
      query: ({ id, ...data }) => ({ url: `/users/${id}`, method: 'PATCH', data }),
      invalidatesTags: ['Staff'],
    }),
  }),
});

/** Decoding drops the byte order mark, which Excel needs for names that are not in Latin letters. */
export async function fetchHoursCsv(params: HoursQuery): Promise<string> {
  const call = { url: '/duty/hours', params, timeout: EXPORT_TIMEOUT_MS };
  const text = await request<string>({ ...call, responseType: 'text' });
  return text.replace(/^\uFEFF?/, '\uFEFF');
}
