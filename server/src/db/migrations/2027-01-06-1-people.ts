import { TENANT_ROLE, crossingColumns, tenantTable } from './walls';

export default `
create function current_org() returns uuid language sql stable parallel safe
  return nullif(current_setting('workforce.org_id', true), '')::uuid;

-- A time as the API writes it, for JSON that is built in SQL.
create function iso(instant timestamptz) returns text language sql stable parallel safe
  return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

${tenantTable(
  'organisations',
  `name text not null,
  currency text not null,
  currency_decimals smallint not null,
  time_zone text not null,
  country text not null,
  suspended boolean not null default false,
  auto_stop_hours integer not null default 12,
  geofence jsonb,
  pause_fence_during_visits boolean not null default false,
  ping_retention_days integer not null default 90,
  visit_checklist jsonb not null default '[]',
  sample_position jsonb,
  created_at timestamptz(3) not null,
  primary key (org_id)`,
)}
${crossingColumns('organisations', 'org_id, name, country, time_zone, suspended, created_at')}

${tenantTable(
  'users',
  `id uuid not null default gen_random_uuid(),
  name text not null,
  email text,
  phone text,
  phone_tail text generated always as (right(phone, 6)) stored,
  password_hash text not null,
  role text not null
    check (role in ('owner', 'manager', 'support', 'technician', 'contractor', 'field')),
  active boolean not null default true,
  fence_exempt boolean not null default false,
  primary key (org_id, id),
  foreign key (org_id) references organisations,
  constraint users_email_taken unique (org_id, email),
  constraint users_phone_taken unique (org_id, phone),
  check (email is not null or phone is not null)`,
)}
create index on users (org_id, name, id);
create index on users (email);
create index on users (phone_tail);
${crossingColumns('users', 'org_id, id, email, phone, phone_tail, password_hash, active')}

${tenantTable(
  'tokens',
  `hash text collate "C" not null,
  user_id uuid not null,
  expires_at timestamptz(3) not null,
  primary key (org_id, hash),
  foreign key (org_id, user_id) references users`,
)}
create index on tokens (hash);
create index on tokens (org_id, user_id);
${crossingColumns('tokens', 'org_id, hash, user_id')}

${tenantTable(
  'teams',
  `id uuid not null default gen_random_uuid(),
  name text not null,
  primary key (org_id, id),
  foreign key (org_id) references organisations,
  constraint teams_name_taken unique (org_id, name)`,
)}

${tenantTable(
  'team_members',
  `user_id uuid not null,
  team_id uuid not null,
  primary key (org_id, user_id, team_id),
  foreign key (org_id, user_id) references users,
  foreign key (org_id, team_id) references teams`,
)}

${tenantTable(
  'notifications',
  `id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  title text not null,
  body text not null,
  target_type text not null
    check (target_type in ('ticket', 'visit', 'receipt', 'duty', 'task', 'general')),
  target_id uuid,
  created_at timestamptz(3) not null,
  read_at timestamptz(3),
  primary key (org_id, id),
  foreign key (org_id, user_id) references users`,
)}
create index on notifications (org_id, user_id, created_at, id);
create index on notifications (org_id, user_id) where read_at is null;

${tenantTable(
  'counters',
  `name text not null,
  value bigint not null,
  primary key (org_id, name),
  foreign key (org_id) references organisations`,
)}

${tenantTable(
  'actions',
  `client_id uuid not null,
  user_id uuid not null,
  kind text not null,
  target_id uuid not null,
  primary key (org_id, client_id),
  foreign key (org_id, user_id) references users`,
)}

-- The gate's first statement. Its settings last until the transaction ends.
create function enter_organisation(org uuid, token_hash text, moment timestamptz) returns void
language plpgsql as $$
declare
  ignored text;
begin
  ignored := set_config('role', '${TENANT_ROLE}', true);
  ignored := set_config('workforce.org_id', org::text, true);
  ignored := set_config('statement_timeout', '30s', true);
  -- Plans are made for an average organisation, whose rows it is cheap to gather and sort. In a
  -- large one that reads them all, where a walk along the index would stop after one page.
  ignored := set_config('enable_bitmapscan', 'off', true);
  if token_hash is not null then
    perform from tokens where hash = token_hash and expires_at > moment;
    if not found then
      raise exception 'token refused' using errcode = 'WF401';
    end if;
  end if;
end $$;
`;
