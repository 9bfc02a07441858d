import type {
  Customer,
  CustomerChanges,
  ImportProgress,
  ImportQuery,
  ImportResult,
  NewCustomer,
  NewUser,
  Organisation,
  Team,
  TeamInput,
  User,
  UserChanges,
} from '@workforce/domain';
import { MINUTE_MS } from '@workforce/domain';
import { type Call, request } from '../http';
import { serverApi } from '../serverApi';

const IMPORT_TIMEOUT_MS = 20 * MINUTE_MS;

/** Without an id, a new record. */
type Saving<Added, Changes> = { id?: string } & (Added | Changes);

const saving =
  (list: string) =>
  ({ id, ...data }: { id?: string }): Call =>
    id ? { url: `${list}/${id}`, method: 'PATCH', data } : { url: list, method: 'POST', data };

export const officeApi = serverApi.injectEndpoints({
  endpoints: build => ({
    saveUser: build.mutation<User, Saving<NewUser, UserChanges>>({
      query: saving('/users'),
      invalidatesTags: ['Staff', 'Duty'],
    }),
    saveTeam: build.mutation<Team, Saving<TeamInput, TeamInput>>({
      query: saving('/teams'),
      invalidatesTags: ['Team'],
    }),
    saveCustomer: build.mutation<Customer, Saving<NewCustomer, CustomerChanges>>({
      query: saving('/customers'),
      invalidatesTags: ['Customer', 'Task', 'Ticket', 'Visit'],
    }),
    saveVisitChecklist: build.mutation<Organisation, string[]>({
      query: visitChecklist => ({
        url: '/organisation',
        method: 'PATCH',
        data: { visitChecklist },
      }),
    }),
    importProgress: build.query<ImportProgress, void>({
      query: () => ({ url: '/customers/import' }),
    }),
  }),
});

export const {
  useSaveUserMutation,
  useSaveTeamMutation,
  useSaveCustomerMutation,
  useSaveVisitChecklistMutation,
  useImportProgressQuery,
} = officeApi;

/** Not a mutation, which would put the file in the store. */
export function sendImport(file: Blob, query: Partial<ImportQuery>): Promise<ImportResult> {
  return request({
    url: '/customers/import',
    method: 'POST',
    params: { ...query, columns: query.columns?.join() },
    data: file,
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: IMPORT_TIMEOUT_MS,
  });
}
