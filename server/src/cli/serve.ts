import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import type { Engine } from '../db/engines/engine';
import { type Server, createServer } from '../server';
import { type Settings, ensureOperatorToken } from '../settings';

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
      log: pino({ level: settings.LOG_LEVEL }, pino.destination({ sync: false })),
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

/** Listens and runs the jobs until SIGINT or SIGTERM. Returns the address. */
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
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= server.close()));
  }
  return address;
}

export async function serve(settings: Settings): Promise<void> {
  const address = await listen(await openServer(settings, false), settings);
  console.log(`ISP Field Workforce is serving at ${address}`);
}
