import { type Connection, errorCode, rowsOf } from './engines/engine';
import { MIGRATIONS } from './migrations';
import { CROSSING_ROLE, TENANT_ROLE } from './migrations/walls';

const MIGRATION_LOCK = 7_270_106;
const NO_PRIVILEGE = '42501';

/** Roles belong to the whole cluster, so another database's server may be making them too. */
async function ensureRole(connection: Connection, role: string): Promise<void> {
  try {
    await connection.script(`do $$ begin
      if to_regrole('${role}') is null then
        create role ${role} nologin;
      end if;
      begin
        set local role ${role};
        reset role;
      exception when insufficient_privilege then
        grant ${role} to current_user;
      end;
    exception when duplicate_object or unique_violation then null;
    end $$`);
  } catch (error) {
    if (errorCode(error) !== NO_PRIVILEGE) {
      throw error;
    }
    throw new Error(
      `The database user cannot take the role ${role}. As a superuser, run: ` +
        `CREATE ROLE ${role} NOLOGIN; GRANT ${role} TO <the user>;`,
    );
  }
}

/** Brings the database up to date in one transaction, while other servers wait their turn. */
export async function migrate(connection: Connection): Promise<void> {
  await connection.script(`begin; select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
  await ensureRole(connection, TENANT_ROLE);
  await ensureRole(connection, CROSSING_ROLE);
  await connection.script(`
    create schema if not exists platform;
    create table if not exists platform.migrations (name text primary key)`);
  const rows = await rowsOf<{ name: string }>(connection, 'select name from platform.migrations');
  const applied = rows.map(row => row.name);
  const unknown = applied.find(name => !(name in MIGRATIONS));
  if (unknown) {
    throw new Error(`A newer release wrote this database (${unknown}). Upgrade the server.`);
  }
  for (const [name, script] of Object.entries(MIGRATIONS)) {
    if (!applied.includes(name)) {
      await connection.script(script);
      await rowsOf(connection, 'insert into platform.migrations values ($1)', [name]);
    }
  }
  await connection.script('commit');
}
