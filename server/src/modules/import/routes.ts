import { importProgressSchema, importQuerySchema, importResultSchema } from '@workforce/domain';
import { type Route, route, stagedRoute } from '../../http';
import { Intake, readUpload } from './intake';
import { readProgress } from './queries';
import { importCustomers } from './run';

const intake = new Intake();

export const importRoutes: Route[] = [
  stagedRoute({
    call: 'POST /customers/import',
    summary: 'Import customers from a CSV or xlsx file, or preview the import',
    access: 'manager',
    upload: 'bytes',
    query: importQuerySchema,
    returns: importResultSchema,
    handle: ({ gate, caller, query, request, now }) =>
      intake.admit(caller.orgId, async () => {
        const bytes = await readUpload(request.raw, Number(request.headers['content-length']));
        return importCustomers(bytes, { gate, query, now });
      }),
  }),
  route({
    call: 'GET /customers/import',
    summary: "How far the organisation's latest import has come",
    access: 'manager',
    returns: importProgressSchema,
    handle: ({ tx }) => readProgress(tx),
  }),
];
