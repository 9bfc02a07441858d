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
  phone text not null default '',
  address_text text not null default '',
  lat double precision,
  lng double precision,
  balance_due_minor bigint not null default 0,
  active boolean not null default true,
  search_text text collate "C" not null default '',
  revision bigint not null default 0,
  updated_at timestamptz(3) not null,
  primary key (org_id, id),
  foreign key (org_id) references organisations,
  constraint customers_account_taken unique (org_id, account_no),
  check ((lat is null) = (lng is null))`,
)}
create index on customers (org_id, name, id);
create index on customers (org_id, revision, id);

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
`;
