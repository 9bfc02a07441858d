export interface Statement {
  text: string;
  values?: readonly unknown[];
  /** A named statement is planned once per connection. */
  name?: string;
}

export interface Rows<Row = Record<string, unknown>> {
  rows: Row[];
  rowCount: number;
}

export interface Connection {
  /** Runs the statements in order, in one round trip, and rejects with the first error. */
  run(statements: readonly Statement[]): Promise<Rows[]>;
  /** Runs several commands that take no values. */
  script(text: string): Promise<void>;
  /** A broken connection is closed instead of being used again. */
  release(broken?: boolean): void;
}

/** PostgreSQL, embedded or on a server. Callers never hold more than `size` connections. */
export interface Engine {
  kind: 'embedded' | 'postgresql';
  size: number;
  connect(): Promise<Connection>;
  /** The upkeep that a PostgreSQL server would do by itself. */
  tidy?(connection: Connection): Promise<void>;
  /** Resolves if the engine has stopped for good, so that only a new process can serve again. */
  halted?: Promise<Error>;
  close(): Promise<void>;
}

/** The database could not be reached, or went away during a call. */
export class DatabaseUnreachable extends Error {}

/** By type id, so that both engines give the same values: those that the API sends. */
export const VALUE_PARSERS: Record<number, (text: string) => unknown> = {
  17: text => Buffer.from(text.slice(2), 'hex'), // bytea
  20: Number, // bigint
  1082: text => text, // date
  1184: text => new Date(text).toISOString(), // timestamptz
  1700: Number, // numeric
};

/** The SQLSTATE of a database error, or the system's code for a failed socket. */
export function errorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

/** The name of the unique key or check that a database error broke. */
export function brokenConstraint(error: unknown): string {
  return error instanceof Error && 'constraint' in error ? String(error.constraint) : '';
}

/** Runs work on a connection outside the gate: for migrations and start-up checks only. */
export async function withConnection<Result>(
  engine: Engine,
  work: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const connection = await engine.connect();
  try {
    const result = await work(connection);
    connection.release();
    return result;
  } catch (error) {
    await connection.script('rollback').catch(() => undefined);
    connection.release(true);
    throw error;
  }
}

export async function rowsOf<Row>(
  connection: Connection,
  text: string,
  values: readonly unknown[] = [],
): Promise<Row[]> {
  const [result] = await connection.run([{ text, values }]);
  return result!.rows as Row[];
}
