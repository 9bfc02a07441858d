import { instantSchema } from '@workforce/domain';
import { z } from 'zod';
import type { Gatekeeper } from './db/gate';
import { type Route, platformRoute } from './http';
import type { JobRunner } from './jobs';

export function healthRoute(keeper: Gatekeeper, jobs: JobRunner, sampleData: boolean): Route {
  return platformRoute({
    call: 'GET /health',
    summary: 'Whether the database answers, and when each job last finished',
    access: 'public',
    returns: z.object({
      status: z.literal('ok'),
      engine: z.enum(['embedded', 'postgresql']),
      sampleData: z.boolean(),
      jobsFinishedAt: z.record(z.string(), instantSchema.nullable()),
    }),
    async handle() {
      await keeper.borrow('health', connection => connection.run([{ text: 'select 1' }]));
      const { kind: engine } = keeper.engine;
      return { status: 'ok' as const, engine, sampleData, jobsFinishedAt: jobs.lastFinishedAt };
    },
  });
}
