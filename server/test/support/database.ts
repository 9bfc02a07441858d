import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { openInMemory } from '../../src/db/engines/embedded';
import { openPostgresql } from '../../src/db/engines/postgresql';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on the PostgreSQL server that TEST_DATABASE_URL names. */
export async function createDatabase() {
  if (!POSTGRES_URL) {
    throw new Error('Set TEST_DATABASE_URL to a PostgreSQL user that may create databases.');
  }
  const name = `workforce_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

export type EngineKind = 'embedded' | 'postgresql';

/** An empty database that is gone once the engine closes. */
export async function openTestEngine(
  kind: EngineKind = POSTGRES_URL ? 'postgresql' : 'embedded',
  poolSize = 32,
) {
  if (kind === 'embedded') {
    return openInMemory();
  }
  const database = await createDatabase();
  const engine = openPostgresql(database.url, poolSize);
  return { ...engine, close: () => engine.close().then(database.drop) };
}
