import { type Connection, rowsOf } from './engines/engine';
import { CROSSING_ROLE, TENANT_ROLE } from './migrations/walls';

/** Each query names what is wrong. `ours` is every relation outside the migration ledger. */
const CHECKS = [
  `select relname || ' lacks forced row-level security' from ours
   where relkind in ('r', 'p') and not (relrowsecurity and relforcerowsecurity)`,

  `select relname || ' is a view, sequence or foreign table, which the policies do not cover'
   from ours where relkind in ('v', 'm', 'S', 'f')`,

  `select relname || ' has no org_id that is never null' from ours
   where relkind in ('r', 'p') and org_column is null`,

  `select relname || ' lacks the tenant policy' from ours
   where relkind in ('r', 'p') and not exists (select from policies where polrelid = ours.oid and sound)`,

  `select relname || ' has the extra policy ' || polname
   from ours join policies on polrelid = ours.oid
   where polpermissive and not sound and not (polcmd = 'r' and polroles = array[crossing])`,

  `select relname || ' has no primary key' from ours where relkind in ('r', 'p')
   and not exists (select from pg_index where indrelid = ours.oid and indisprimary)`,

  `select 'The key ' || indexrelid::regclass || ' does not start with org_id'
   from ours join pg_index on indrelid = ours.oid
   where (indisunique or indisexclusion) and indkey[0] is distinct from org_column`,

  `select 'The foreign key ' || conname || ' does not start with org_id'
   from pg_constraint join ours child on child.oid = conrelid
   left join ours parent on parent.oid = confrelid
   where contype = 'f' and (conkey[1] is distinct from child.org_column
     or confkey[1] is distinct from parent.org_column)`,

  `select 'The function ' || proname || ' runs with its owner''s rights' from pg_proc
   where prosecdef and pronamespace = 'public'::regnamespace`,

  `select 'The role ' || rolname || ' could bypass row-level security' from pg_roles, roles
   where oid in (tenant, crossing) and (rolsuper or rolbypassrls
     or exists (select from pg_auth_members where member = pg_roles.oid)
     or exists (select from ours where relowner = pg_roles.oid))`,

  `select 'A working role has more rights on ' || relname || ' than it should' from ours, roles
   where relkind in ('r', 'p') and (has_table_privilege(tenant, ours.oid, 'truncate')
     or has_table_privilege(crossing, ours.oid, 'select, insert, update, delete, truncate'))`,
];

const CATALOGUE = `
  with roles as (
    select '${TENANT_ROLE}'::regrole::oid as tenant, '${CROSSING_ROLE}'::regrole::oid as crossing
  ), ours as (
    select c.*, (select attnum from pg_attribute
      where attrelid = c.oid and attname = 'org_id' and attnotnull) as org_column
    from pg_class c join pg_namespace n on n.oid = c.relnamespace
    where nspname !~ '^pg_' and nspname <> 'information_schema'
      and c.oid <> 'platform.migrations'::regclass
      and not exists (select from pg_depend
        where classid = 'pg_class'::regclass and objid = c.oid and deptype = 'e')
  ), policies as (
    select pg_policy.*, crossing, polpermissive and polcmd = '*' and polroles = array[tenant]
      and polwithcheck is null
      and coalesce(pg_get_expr(polqual, polrelid), '')
        = '(org_id = ( SELECT current_org() AS current_org))' as sound
    from pg_policy, roles
  )`;

/** Reads the database's own catalogue and names each gap in the separation of organisations. */
export async function findWallGaps(connection: Connection): Promise<string[]> {
  const rows = await rowsOf<{ gap: string }>(
    connection,
    `${CATALOGUE} select gap from (${CHECKS.join(' union all ')}) as found (gap)`,
  );
  return rows.map(row => row.gap);
}

export async function checkWalls(connection: Connection): Promise<void> {
  const gaps = await findWallGaps(connection);
  if (gaps.length > 0) {
    throw new Error(`Organisations would not be kept apart:\n- ${gaps.join('\n- ')}`);
  }
}
