import { MINUTE_MS } from '@workforce/domain';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { version } from '../../package.json';
import { Crossings } from './db/crossings';
import { type Engine, withConnection } from './db/engines/engine';
import { Gatekeeper } from './db/gate';
import { migrate } from './db/migrate';
import { checkWalls } from './db/wallCheck';
import { healthRoute } from './health';
import { Admission } from './http/admission';
import { buildApp } from './http/app';
import type { Route } from './http/route';
import { type Job, JobRunner } from './jobs';
import { DEFAULT_LIMITS, type Limits } from './limits';
import { MODULE_JOBS, moduleRoutes } from './modules';

export interface ServerOptions {
  engine: Engine;
  operatorToken: string;
  log: FastifyBaseLogger;
  /** The browser build's folder. */
  appDir?: string;
  limits?: Partial<Limits>;
  sampleData?: boolean;
  clock?: () => number;
}

export interface Server {
  /** Not yet listening, so hooks can still be added. */
  app: FastifyInstance;
  routes: Route[];
  /** Not yet started. */
  jobs: JobRunner;
  crossings: Crossings;
  keeper: Gatekeeper;
  /** Finishes the requests and jobs in flight, then closes the database. */
  close(): Promise<void>;
}

function upkeepJobs(keeper: Gatekeeper): Job[] {
  const { tidy } = keeper.engine;
  return tidy
    ? [{ name: 'upkeep', everyMs: MINUTE_MS, run: () => keeper.borrow('upkeep', tidy) }]
    : [];
}

export async function createServer(options: ServerOptions): Promise<Server> {
  const { engine, log, appDir, clock = Date.now } = options;
  await withConnection(engine, async connection => {
    await migrate(connection);
    await checkWalls(connection);
  });

  const limits = { ...DEFAULT_LIMITS, ...options.limits };
  const keeper = new Gatekeeper(engine, limits.fairShare);
  const crossings = new Crossings(keeper);
  const platform = { crossings, limits };
  const admission = new Admission(keeper, platform, options.operatorToken);
  const jobs = new JobRunner([...MODULE_JOBS, ...upkeepJobs(keeper)], { crossings, clock, log });
  const routes = [healthRoute(keeper, jobs, options.sampleData ?? false), ...moduleRoutes()];
  const app = await buildApp({ routes, admission, platform, clock, log, version, appDir });

  return {
    app,
    routes,
    jobs,
    crossings,
    keeper,
    async close(): Promise<void> {
      await Promise.all([app.close(), jobs.stop()]);
      await engine.close();
    },
  };
}
