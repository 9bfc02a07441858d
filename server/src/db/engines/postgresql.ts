import pg from 'pg';
import { type Connection, DatabaseUnreachable, type Engine, type Rows } from './engine';
import { Pipeline, type Prepared, type Wire } from './pipeline';

const unreachable = (cause: unknown): DatabaseUnreachable =>
  new DatabaseUnreachable(`PostgreSQL cannot be reached: ${(cause as Error).message}`, { cause });

const preparedOn = new WeakMap<pg.PoolClient, Prepared>();

function submit(client: pg.PoolClient, pipeline: Pipeline): Promise<void> {
  return new Promise((resolve, reject) =>
    client.query({
      submit(wire: pg.Connection): void {
        // Corked, the whole pipeline leaves in one write.
        wire.stream.cork();
        pipeline.writeTo(wire as unknown as Wire);
        wire.stream.uncork();
      },
      handleRowDescription: pipeline.accept,
      handleDataRow: pipeline.accept,
      handleCommandComplete: pipeline.accept,
      handleReadyForQuery: () => resolve(),
      handleError: (cause: unknown) =>
        reject(cause instanceof pg.DatabaseError ? cause : unreachable(cause)),
    }),
  );
}

function wrap(client: pg.PoolClient): Connection {
  const prepared: Prepared = preparedOn.get(client) ?? new Map();
  preparedOn.set(client, prepared);
  return {
    async run(statements): Promise<Rows[]> {
      const pipeline = new Pipeline(statements, prepared);
      await submit(client, pipeline);
      return pipeline.results();
    },
    async script(text): Promise<void> {
      await client.query(text);
    },
    release: broken => client.release(broken),
  };
}

export function openPostgresql(connectionString: string, size: number): Engine {
  const pool = new pg.Pool({
    connectionString,
    max: size,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: 5000,
    idleTimeoutMillis: 60_000,
    application_name: 'isp-workforce',
  });
  // A lost connection fails its own queries and leaves the pool. Unheard, it would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', () => undefined));
  return {
    kind: 'postgresql',
    size,
    connect: () =>
      pool.connect().then(wrap, (error: unknown) => {
        throw unreachable(error);
      }),
    close: () => pool.end(),
  };
}
