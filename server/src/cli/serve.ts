import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import type { Engine } from '../db/engines/engine';
import { type Server, createServer } from '../server';
import { type Settings, ensureOperatorToken } from '../settings';
import { logOutput } from './logOutput';

/** Longer than requests in flight are given, for a database that has stopped answering. */
const STOP_LIMIT_MS = 30_000;

/** For the last log lines, which a reader that has stalled would never take. */
const LAST_LINES_MS = 1000;

/** Only the engine in use is loaded. */
async function openEngine(settings: Settings): Promise<Engine> {
  if (settings.DATABASE_URL) {
    const { openPostgresql } = await import('../db/engines/postgresql');
    return openPostgresql(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  }
  const { openEmbedded } = await import('../db/engines/embedded');
  return openEmbedded(settings.DATA_DIR);
}

export async function openServer(settings: Settings, sampleData: boolean): Promise<Server> {
  const engine = await openEngine(settings);
  try {
    return await createServer({
      engine,
      sampleData,
      operatorToken: ensureOperatorToken(settings),
      appDir: settings.APP_DIR ?? fileURLToPath(new URL('../app', import.meta.url)),
      log: pino({ level: settings.LOG_LEVEL }, logOutput(process.stdout)),
      limits: {
        organisationRequestsPerMinute: settings.ORGANISATION_REQUESTS_PER_MINUTE,
        accountRequestsPerMinute: settings.ACCOUNT_REQUESTS_PER_MINUTE,
      },
    });
  } catch (error) {
    await engine.close();
    throw error;
  }
}

async function stop(server: Server, exitCode: number): Promise<void> {
  setTimeout(() => process.exit(1), STOP_LIMIT_MS).unref();
  await server.close();
  process.exitCode = exitCode;
  setTimeout(() => process.exit(), LAST_LINES_MS).unref();
}

/** Listens and runs the jobs until a signal comes or the engine halts. Returns the address. */
export async function listen(server: Server, settings: Settings): Promise<string> {
  const address = await server.app
    .listen({ port: settings.PORT, host: settings.HOST })
    .catch(async (error: NodeJS.ErrnoException) => {
      await server.close();
      throw error.code === 'EADDRINUSE'
        ? new Error(`Port ${settings.PORT} is in use. Choose another with PORT.`)
        : error;
    });
  server.jobs.start();
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= stop(server, 0)));
  }
  server.keeper.engine.halted?.then(error => {
    console.error(`${error.message}\nMend the cause and start the server again.`);
    stopping ??= stop(server, 1);
  });
  return address;
}

export async function serve(settings: Settings): Promise<void> {
  const address = await listen(await openServer(settings, false), settings);
  console.log(`ISP Field Workforce is serving at ${address}`);
}
