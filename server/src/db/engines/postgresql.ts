import pg from 'pg';
import {
  type Connection,
  DatabaseUnreachable,
  type Engine,
  type Rows,
  VALUE_PARSERS,
} from './engine';

const unreachable = (cause: unknown): DatabaseUnreachable =>
  new DatabaseUnreachable(`PostgreSQL cannot be reached: ${(cause as Error).message}`, { cause });

const types = new pg.TypeOverrides();
for (const [typeId, parse] of Object.entries(VALUE_PARSERS)) {
  types.setTypeParser(Number(typeId), parse);
}

function wrap(client: pg.PoolClient): Connection {
  const { stream } = (client as unknown as pg.Client).connection;
  return {
    async run(statements): Promise<Rows[]> {
      // Corked, the whole pipeline leaves in one write.
      stream.cork();
      const replies = statements.map(({ text, values, name }) =>
        client.query({ text, name, values: values as unknown[] }),
      );
      stream.uncork();
      return (await Promise.allSettled(replies)).map(reply => {
        if (reply.status === 'rejected') {
          throw reply.reason instanceof pg.DatabaseError ? reply.reason : unreachable(reply.reason);
        }
        return { rows: reply.value.rows, rowCount: reply.value.rowCount ?? 0 };
      });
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
    pipeline: true,
    types,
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
