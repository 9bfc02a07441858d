import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { type Client, type Json, type TestServer } from '../support';

/** An ISP that cases fill with records. Its names and account numbers repeat in every other one. */
export async function addWorld(server: TestServer, newId: () => string = randomUUID) {
  let count = 0;
  return { ...(await server.addIsp()), server, newId, next: () => (count += 1) };
}

export type World = Awaited<ReturnType<typeof addWorld>>;

export interface Request {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: Json;
  headers?: Record<string, string>;
  /** Someone to send it as, where the call would spoil the person's own token. */
  client?: Client;
}

export function send(person: Client, call: string, request: Request) {
  const [method, pattern] = call.split(' ') as [string, string];
  const path = pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(request.params![name]!));
  const url = `${path}?${new URLSearchParams(request.query)}`;
  return (request.client ?? person).send(method, url, request.body, request.headers);
}

/** Every row of one organisation, by table. */
export async function rowsOfOrganisation(server: TestServer, orgId: string) {
  const tables = await server.sql(
    orgId,
    sql`select tablename from pg_tables where schemaname = 'public' order by tablename`,
  );
  const dump: Record<string, Json[]> = {};
  for (const { tablename } of tables) {
    const rows = await server.sql(
      orgId,
      sql`select row_to_json(t)::text as json from ${sql.id(tablename)} t where org_id = ${orgId}`,
    );
    dump[tablename] = rows
      .map(row => row.json)
      .sort()
      .map(json => JSON.parse(json));
  }
  return dump;
}

export const UUIDS = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const RANDOM_FIELDS = ['nextCursor', 'since', 'token', 'hash', 'password_hash'];

/** A value without what is random in it: ids, secrets, and the order of rows that tie. */
export function shapeOf(value: Json): Json {
  if (Array.isArray(value)) {
    return value
      .map(item => JSON.stringify(shapeOf(item)))
      .sort()
      .map(json => JSON.parse(json));
  }
  if (value && typeof value === 'object') {
    return Object.fromEntries(
      Object.entries(value).map(([key, field]) => [
        key,
        RANDOM_FIELDS.includes(key) ? Boolean(field) : shapeOf(field),
      ]),
    );
  }
  return typeof value === 'string'
    ? value.replace(UUIDS, '<id>').replace(/\b(ISP |[a-z]+-)[0-9a-f]{8}\b/g, '$1<random>')
    : value;
}
