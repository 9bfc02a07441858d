import { tenantTable } from './walls';

export default `
${tenantTable(
  'customers',
  `id uuid not null default gen_random_uuid(),
  name text not null,
  account_no text not null,
  phone text not null default '',
  address_text text not null default '',
  lat double precision,
  lng double precision,
  balance_due_minor bigint not null default 0,
  active boolean not null default true,
  updated_at timestamptz(3) not null,
  primary key (org_id, id),
  foreign key (org_id) references organisations,
  constraint customers_account_taken unique (org_id, account_no),
  check ((lat is null) = (lng is null))`,
)}
`;
