import pg from 'pg';
import { type Connection, DatabaseUnreachable, type Engine } from './engine';
import { runPipeline } from './pipeline';

const unreachable = (cause: unknown): DatabaseUnreachable =>
  new DatabaseUnreachable(`PostgreSQL cannot be reached: ${(cause as Error).message}`, { cause });

const explain = (cause: unknown): unknown =>
  cause instanceof pg.DatabaseError ? cause : unreachable(cause);

function wrap(client: pg.PoolClient): Connection {
  return {
    run: statements => runPipeline(client, statements, explain),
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
