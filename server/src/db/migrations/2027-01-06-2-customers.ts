import { tenantTable } from './walls';

export default `
-- The counter stays locked until the commit, so revisions become visible in their own order.
-- Lock the customer's row before calling this.
create function next_customer_revision() returns bigint language sql as $$
  insert into counters (name, value) values ('customer', 1)
  on conflict (org_id, name) do update set value = counters.value + 1
  returning value
$$;

${tenantTable(
  'customers',
  `id uuid not null default gen_random_uuid(),
  name text not null,
  account_no text collate "C" not null,
  account_key text collate "C" generated always as (lower(ltrim(account_no, '0'))) stored,
  phone text not null default '',
  address_text text not null default '',
  lat double precision,
  lng double precision,
  place_imported boolean not null default false,
  balance_due_minor bigint not null default 0,
  active boolean not null default true,
  search_text text collate "C" not null default '',
  revision bigint not null default 0,
  updated_at timestamptz(3) not null,
  primary key (org_id, id),
  foreign key (org_id) references organisations,
  check ((lat is null) = (lng is null))`,
)}
-- These conditions hold for every row. They keep each index for the query that names it: to the
-- planner a new organisation has no rows, so it would walk any of them to find one id.
create unique index customers_account_taken on customers (org_id, account_key, account_no)
  where account_no <> '';
create index on customers (org_id, name, id) where name <> '';
create index on customers (org_id, revision, id) where revision >= 0;

-- An index of customers.search_text. It has no foreign key, since checking one for each of a
-- customer's rows would double an import's time; customers are never deleted.
${tenantTable(
  'customer_terms',
  `term text collate "C" not null,
  partner text collate "C" not null,
  customer_id uuid not null,
  head boolean not null,
  primary key (org_id, term, partner, customer_id)`,
)}

-- The latest import's progress, in the database so that any server process can report it.
${tenantTable(
  'import_progress',
  `run_id uuid,
  done integer not null,
  total integer not null,
  primary key (org_id),
  foreign key (org_id) references organisations`,
)}
`;
