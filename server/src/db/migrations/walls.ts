/** The role of every transaction that the gate opens. */
export const TENANT_ROLE = 'workforce_tenant';

/** The role of the reads in `crossings.ts`. */
export const CROSSING_ROLE = 'workforce_crossing';

/**
 * A table behind the walls: it gets an `org_id` that fills itself in, forced row-level security
 * and the policy. Its keys and foreign keys must start with `org_id`; the server checks at start.
 *
 * The subselect makes the planner assume an average organisation. Otherwise it takes one that is
 * newer than the statistics to have no rows, and may pick any index for it.
 */
export function tenantTable(name: string, definition: string): string {
  return `
    create table ${name} (org_id uuid not null default current_org(), ${definition});
    alter table ${name} enable row level security, force row level security;
    create policy tenant on ${name} to ${TENANT_ROLE} using (org_id = (select current_org()));
    grant select, insert, update, delete on ${name} to ${TENANT_ROLE};`;
}

/** Lets the crossing role read some columns of a table in every organisation. */
export function crossingColumns(name: string, columns: string): string {
  return `
    create policy crossing on ${name} for select to ${CROSSING_ROLE} using (true);
    grant select (${columns}) on ${name} to ${CROSSING_ROLE};`;
}
