import { type RawBuilder } from 'kysely';
import { pino } from 'pino';
import { type ServerOptions, createServer } from '../../src/server';
import { type Json, clientOf } from './client';
import { openTestEngine } from './database';
import { OPERATOR_TOKEN, addIsp } from './isp';

/** The real time until a test sets it; from then on it moves only when the test moves it. */
function testClock() {
  let frozen: number | undefined;
  const now = () => frozen ?? Date.now();
  return {
    now,
    iso: (offsetMs = 0) => new Date(now() + offsetMs).toISOString(),
    set: (time: string | number) => (frozen = new Date(time).getTime()),
    advance: (ms: number) => (frozen = now() + ms),
    release: () => (frozen = undefined),
  };
}

/**
 * The real server on an empty database: PGlite in memory, or PostgreSQL when TEST_DATABASE_URL is
 * set. Its jobs run only when a test runs them. An answer that breaks its route's schema is a 500.
 */
export async function startServer(options: Partial<ServerOptions> = {}) {
  const clock = testClock();
  const server = await createServer({
    engine: options.engine ?? (await openTestEngine()),
    operatorToken: OPERATOR_TOKEN,
    log: pino({ level: 'error' }),
    clock: clock.now,
    ...options,
    limits: {
      signInFloorMs: 0,
      fairShare: 1000,
      accountRequestsPerMinute: 1e9,
      organisationRequestsPerMinute: 1e9,
      ...options.limits,
    },
  });
  const { app } = server;
  app.addHook('onSend', async (request, reply, payload) => {
    const returns = request.routeOptions.config.route?.returns;
    if (returns && reply.statusCode === 200 && typeof payload === 'string') {
      const { error } = returns.safeParse(JSON.parse(payload));
      if (error) {
        throw new Error(`The answer breaks its schema: ${error.message}`);
      }
    }
    return payload;
  });
  let address: Promise<string> | undefined;

  return {
    ...server,
    clock,
    anonymous: clientOf(app),
    operator: clientOf(app, OPERATOR_TOKEN),
    addIsp: (fields?: Json) => addIsp(app, fields),
    /** Starts listening on a free loopback port, once, and gives the address. */
    listen: () => (address ??= app.listen({ port: 0, host: '127.0.0.1' })),
    /** Runs Kysely's sql`…` inside one organisation and gives the rows. */
    sql: async (orgId: string, query: RawBuilder<unknown>): Promise<Json[]> =>
      (await server.crossings.gateOf(orgId).transaction(tx => query.execute(tx))).rows,
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
