begin;
create schema platform;
create table platform.migrations (name text primary key);
-- 2027-01-06-1-people

create function current_org() returns uuid language sql stable parallel safe
  return nullif(current_setting('workforce.org_id', true), '')::uuid;

-- A time as the API writes it, for JSON that is built in SQL.
create function iso(instant timestamptz) returns text language sql stable parallel safe
  return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');


    create table organisations (org_id uuid not null default current_org(), name text not null,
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
  primary key (org_id));
    alter table organisations enable row level security, force row level security;
    create policy tenant on organisations to workforce_tenant using (org_id = (select current_org()));
    grant select, insert, update, delete on organisations to workforce_tenant;

    create policy crossing on organisations for select to workforce_crossing using (true);
    grant select (org_id, name, country, time_zone, suspended, created_at) on organisations to workforce_crossing;


    create table users (org_id uuid not null default current_org(), id uuid not null default gen_random_uuid(),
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
  check (email is not null or phone is not null));
    alter table users enable row level security, force row level security;
    create policy tenant on users to workforce_tenant using (org_id = (select current_org()));
    grant select, insert, update, delete on users to workforce_tenant;
create index on users (org_id, name, id);
create index on users (email);
create index on users (phone_tail);

    create policy crossing on users for select to workforce_crossing using (true);
    grant select (org_id, id, email, phone, phone_tail, password_hash, active) on users to workforce_crossing;


    create table tokens (org_id uuid not null default current_org(), hash text collate "C" not null,
  user_id uuid not null,
  expires_at timestamptz(3) not null,
  primary key (org_id, hash),
  foreign key (org_id, user_id) references users);
    alter table tokens enable row level security, force row level security;
    create policy tenant on tokens to workforce_tenant using (org_id = (select current_org()));
    grant select, insert, update, delete on tokens to workforce_tenant;
create index on tokens (hash);
create index on tokens (org_id, user_id);

    create policy crossing on tokens for select to workforce_crossing using (true);
    grant select (org_id, hash, user_id) on tokens to workforce_crossing;


    create table teams (org_id uuid not null default current_org(), id uuid not null default gen_random_uuid(),
  name text not null,
  primary key (org_id, id),
  foreign key (org_id) references organisations,
  constraint teams_name_taken unique (org_id, name));
    alter table teams enable row level security, force row level security;
    create policy tenant on teams to workforce_tenant using (org_id = (select current_org()));
    grant select, insert, update, delete on teams to workforce_tenant;


    create table team_members (org_id uuid not null default current_org(), user_id uuid not null,
  team_id uuid not null,
  primary key (org_id, user_id, team_id),
  foreign key (org_id, user_id) references users,
  foreign key (org_id, team_id) references teams);
    alter table team_members enable row level security, force row level security;
    create policy tenant on team_members to workforce_tenant using (org_id = (select current_org()));
    grant select, insert, update, delete on team_members to workforce_tenant;


    create table notifications (org_id uuid not null default current_org(), id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  title text not null,
  body text not null,
  target_type text not null
    check (target_type in ('ticket', 'visit', 'receipt', 'duty', 'task', 'general')),
  target_id uuid,
  created_at timestamptz(3) not null,
  read_at timestamptz(3),
  primary key (org_id, id),
  foreign key (org_id, user_id) references users);
    alter table notifications enable row level security, force row level security;
    create policy tenant on notifications to workforce_tenant using (org_id = (select current_org()));
    grant select, insert, update, delete on notifications to workforce_tenant;
create index on notifications (org_id, user_id, created_at, id);
create index on notifications (org_id, user_id) where read_at is null;


    create table counters (org_id uuid not null default current_org(), name text not null,
  value bigint not null,
  primary key (org_id, name),
  foreign key (org_id) references organisations);
    alter table counters enable row level security, force row level security;
    create policy tenant on counters to workforce_tenant using (org_id = (select current_org()));
    grant select, insert, update, delete on counters to workforce_tenant;


    create table actions (org_id uuid not null default current_org(), client_id uuid not null,
  user_id uuid not null,
  kind text not null,
  target_id uuid not null,
  primary key (org_id, client_id),
  foreign key (org_id, user_id) references users);
    alter table actions enable row level security, force row level security;
    create policy tenant on actions to workforce_tenant using (org_id = (select current_org()));
    grant select, insert, update, delete on actions to workforce_tenant;

-- The gate's first statement. Its settings last until the transaction ends.
create function enter_organisation(org uuid, token_hash text, moment timestamptz) returns void
language plpgsql as $$
declare
  ignored text;
begin
  ignored := set_config('role', 'workforce_tenant', true);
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
;
insert into platform.migrations values ('2027-01-06-1-people');
-- 2027-01-06-2-customers

-- The counter stays locked until the commit, so revisions become visible in their own order.
-- Lock the customer's row before calling this.
create function next_customer_revision() returns bigint language sql as $$
  insert into counters (name, value) values ('customer', 1)
  on conflict (org_id, name) do update set value = counters.value + 1
  returning value
$$;


    create table customers (org_id uuid not null default current_org(), id uuid not null default gen_random_uuid(),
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
  check ((lat is null) = (lng is null)));
    alter table customers enable row level security, force row level security;
    create policy tenant on customers to workforce_tenant using (org_id = (select current_org()));
    grant select, insert, update, delete on customers to workforce_tenant;
-- These conditions hold for every row. They keep each index for the query that names it: to the
-- planner a new organisation has no rows, so it would walk any of them to find one id.
create unique index customers_account_taken on customers (org_id, account_key, account_no)
  where account_no <> '';
create index on customers (org_id, name, id) where name <> '';
create index on customers (org_id, revision, id) where revision >= 0;

-- An index of customers.search_text. It has no foreign key, since checking one for each of a
-- customer's rows would double an import's time; customers are never deleted.

    create table customer_terms (org_id uuid not null default current_org(), term text collate "C" not null,
  partner text collate "C" not null,
  customer_id uuid not null,
  head boolean not null,
  primary key (org_id, term, partner, customer_id));
    alter table customer_terms enable row level security, force row level security;
    create policy tenant on customer_terms to workforce_tenant using (org_id = (select current_org()));
    grant select, insert, update, delete on customer_terms to workforce_tenant;

-- The latest import's progress, in the database so that any server process can report it.

    create table import_progress (org_id uuid not null default current_org(), run_id uuid,
  done integer not null,
  total integer not null,
  primary key (org_id),
  foreign key (org_id) references organisations);
    alter table import_progress enable row level security, force row level security;
    create policy tenant on import_progress to workforce_tenant using (org_id = (select current_org()));
    grant select, insert, update, delete on import_progress to workforce_tenant;
;
insert into platform.migrations values ('2027-01-06-2-customers');
-- 2027-01-06-3-jobs


    create table tickets (org_id uuid not null default current_org(), id uuid not null default gen_random_uuid(),
  number integer not null,
  customer_id uuid not null,
  subject text not null,
  description text not null,
  priority text collate "C" not null check (priority in ('low', 'normal', 'high', 'urgent')),
  status text collate "C" not null
    check (status in ('open', 'in_progress', 'on_hold', 'resolved', 'closed')),
  assignee_id uuid,
  team_id uuid not null,
  raised_by uuid not null,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  primary key (org_id, id),
  unique (org_id, number),
  foreign key (org_id, customer_id) references customers,
  foreign key (org_id, assignee_id) references users,
  foreign key (org_id, raised_by) references users,
  foreign key (org_id, team_id) references teams);
    alter table tickets enable row level security, force row level security;
    create policy tenant on tickets to workforce_tenant using (org_id = (select current_org()));
    grant select, insert, update, delete on tickets to workforce_tenant;
-- Each list has one index for its plain form, and one whose runs are merged for any filter.
create index on tickets (org_id, status, priority, number);
create index on tickets (org_id, assignee_id, number);
create index on tickets (org_id, assignee_id, status, priority, number);
create index on tickets (org_id, team_id, number);
create index on tickets (org_id, team_id, status, priority, number);
create index on tickets (org_id, raised_by, number);
create index on tickets (org_id, raised_by, status, priority, number);
create index on tickets (org_id, customer_id, number);
create index on tickets (org_id, assignee_id) where status in ('open', 'in_progress', 'on_hold');


    create table ticket_events (org_id uuid not null default current_org(), id uuid not null,
  ticket_id uuid not null,
  position integer not null,
  user_id uuid not null,
  type text not null check (type in ('note', 'status', 'assign')),
  text text,
  from_status text,
  to_status text,
  photo_keys jsonb not null,
  at timestamptz(3) not null,
  received_at timestamptz(3) not null,
  recorded_offline boolean not null,
  primary key (org_id, id),
  unique (org_id, ticket_id, position),
  foreign key (org_id, ticket_id) references tickets,
  foreign key (org_id, user_id) references users);
    alter table ticket_events enable row level security, force row level security;
    create policy tenant on ticket_events to workforce_tenant using (org_id = (select current_org()));
    grant select, insert, update, delete on ticket_events to workforce_tenant;

-- Those whom a ticket was taken from, and its status then. Their offline notes are still kept.

    create table ticket_handovers (org_id uuid not null default current_org(), ticket_id uuid not null,
  user_id uuid not null,
  status text not null,
  primary key (org_id, ticket_id, user_id),
  foreign key (org_id, ticket_id) references tickets,
  foreign key (org_id, user_id) references users);
    alter table ticket_handovers enable row level security, force row level security;
    create policy tenant on ticket_handovers to workforce_tenant using (org_id = (select current_org()));
    grant select, insert, update, delete on ticket_handovers to workforce_tenant;


    create table photos (org_id uuid not null default current_org(), key uuid not null default gen_random_uuid(),
  uploaded_by uuid not null,
  uploaded_at timestamptz(3) not null,
  ticket_id uuid,
  jpeg bytea not null,
  primary key (org_id, key),
  foreign key (org_id, uploaded_by) references users,
  foreign key (org_id, ticket_id) references tickets);
    alter table photos enable row level security, force row level security;
    create policy tenant on photos to workforce_tenant using (org_id = (select current_org()));
    grant select, insert, update, delete on photos to workforce_tenant;
alter table photos alter column jpeg set storage external;
create index on photos (org_id, uploaded_at) where ticket_id is null;


    create table visits (org_id uuid not null default current_org(), id uuid not null default gen_random_uuid(),
  customer_id uuid not null,
  ticket_id uuid,
  technician_id uuid not null,
  scheduled_at timestamptz(3) not null,
  status text not null
    check (status in ('scheduled', 'travelling', 'on_site', 'completed', 'failed', 'cancelled')),
  checklist jsonb not null,
  travel_started_at timestamptz(3),
  arrived_at timestamptz(3),
  finished_at timestamptz(3),
  arrived_lat double precision,
  arrived_lng double precision,
  arrived_accuracy_m double precision,
  mocked boolean not null default false,
  override_distance_m integer,
  override_note text,
  note text,
  fail_reason text,
  received_late jsonb not null default '{}',
  primary key (org_id, id),
  foreign key (org_id, customer_id) references customers,
  foreign key (org_id, ticket_id) references tickets,
  foreign key (org_id, technician_id) references users);
    alter table visits enable row level security, force row level security;
    create policy tenant on visits to workforce_tenant using (org_id = (select current_org()));
    grant select, insert, update, delete on visits to workforce_tenant;
create index on visits (org_id, scheduled_at, id);
create index on visits (org_id, scheduled_at, id) where status in ('scheduled', 'travelling', 'on_site');
create index on visits (org_id, technician_id, scheduled_at, id);
create index on visits (org_id, technician_id, scheduled_at, id) where status in ('scheduled', 'travelling', 'on_site');
create index on visits (org_id, customer_id, scheduled_at, id);
create index on visits (org_id, ticket_id, scheduled_at, id) where ticket_id is not null;

-- A visit as it stood when it was taken from a technician, to answer their repeated calls with.

    create table visit_handovers (org_id uuid not null default current_org(), visit_id uuid not null,
  user_id uuid not null,
  visit jsonb not null,
  primary key (org_id, visit_id, user_id),
  foreign key (org_id, visit_id) references visits,
  foreign key (org_id, user_id) references users);
    alter table visit_handovers enable row level security, force row level security;
    create policy tenant on visit_handovers to workforce_tenant using (org_id = (select current_org()));
    grant select, insert, update, delete on visit_handovers to workforce_tenant;
;
insert into platform.migrations values ('2027-01-06-3-jobs');
-- 2027-01-06-4-duty


    create table duty_sessions (org_id uuid not null default current_org(), id uuid not null,
  user_id uuid not null,
  day date not null,
  start_at timestamptz(3) not null,
  start_lat double precision not null,
  start_lng double precision not null,
  start_accuracy_m double precision not null,
  start_mocked boolean not null default false,
  received_at timestamptz(3) not null,
  recorded_offline boolean not null default false,
  auto_stop_hours integer not null,
  geofence jsonb,
  pause_fence_during_visits boolean not null default false,
  -- The first instant at which an open session is overdue.
  settle_at timestamptz(3),
  end_at timestamptz(3),
  end_lat double precision,
  end_lng double precision,
  end_reason text check (end_reason in ('manual', 'auto_time', 'auto_geofence')),
  check_out jsonb,
  evidence jsonb,
  corrections jsonb not null default '[]',
  late_excursions jsonb not null default '[]',
  -- A summary of the pings, kept up as they arrive so that no list has to read them.
  ping_count integer not null default 0,
  last_ping_at timestamptz(3),
  pings_mocked boolean not null default false,
  -- The union of [ping, ping + the silence limit) in ms: the same in any order of arrival.
  heard int8multirange not null default '{}',
  -- The newest ping that is not outside the fence. Judging starts after it.
  clear_at timestamptz(3),
  trail_deleted boolean not null default false,
  primary key (org_id, id),
  foreign key (org_id, user_id) references users,
  check (end_at >= start_at),
  check ((end_at is null) = (end_reason is null) and (end_at is null) = (settle_at is not null)));
    alter table duty_sessions enable row level security, force row level security;
    create policy tenant on duty_sessions to workforce_tenant using (org_id = (select current_org()));
    grant select, insert, update, delete on duty_sessions to workforce_tenant;
-- An upload changes no indexed column, so with room on the page it writes to no index here.
alter table duty_sessions set (fillfactor = 80);
create unique index duty_sessions_one_open on duty_sessions (org_id, user_id) where end_at is null;
create index on duty_sessions (org_id, user_id, start_at, end_at, id);
create index on duty_sessions (settle_at) where settle_at is not null;
create index on duty_sessions (org_id, end_at) where end_at is not null and not trail_deleted;

    create policy crossing on duty_sessions for select to workforce_crossing using (true);
    grant select (org_id, id, settle_at, start_at, auto_stop_hours) on duty_sessions to workforce_crossing;


    create table pings (org_id uuid not null default current_org(), session_id uuid not null,
  id uuid not null,
  at timestamptz(3) not null,
  received_at timestamptz(3) not null,
  lat double precision not null,
  lng double precision not null,
  accuracy_m double precision not null,
  mocked boolean not null default false,
  during_visit boolean not null default false,
  primary key (org_id, session_id, id),
  foreign key (org_id, session_id) references duty_sessions);
    alter table pings enable row level security, force row level security;
    create policy tenant on pings to workforce_tenant using (org_id = (select current_org()));
    grant select, insert, update, delete on pings to workforce_tenant;
create index on pings (org_id, session_id, at);

create index on visits (org_id, technician_id, finished_at) where travel_started_at is not null;
;
insert into platform.migrations values ('2027-01-06-4-duty');
-- 2027-01-06-5-money


    create table collections (org_id uuid not null default current_org(), id uuid not null,
  receipt_no text not null,
  customer_id uuid not null,
  customer_name text not null,
  account_no text not null,
  collector_id uuid not null,
  collector_name text not null,
  amount_minor bigint not null check (amount_minor > 0),
  currency text not null,
  method text not null check (method in ('cash', 'other')),
  note text,
  remaining_due_minor bigint not null,
  created_at timestamptz(3) not null,
  received_at timestamptz(3) not null,
  recorded_offline boolean not null,
  primary key (org_id, id),
  unique (org_id, receipt_no),
  foreign key (org_id, customer_id) references customers,
  foreign key (org_id, collector_id) references users);
    alter table collections enable row level security, force row level security;
    create policy tenant on collections to workforce_tenant using (org_id = (select current_org()));
    grant select, insert, update, delete on collections to workforce_tenant;
create index on collections (org_id, created_at, id);
create index on collections (org_id, collector_id, created_at, id);


    create table location_tasks (org_id uuid not null default current_org(), id uuid not null default gen_random_uuid(),
  customer_id uuid not null,
  assignee_id uuid,
  -- A task that is no longer needed is dropped. No call shows it, but a repeat can be answered.
  status text not null default 'pending'
    check (status in ('pending', 'captured', 'skipped', 'dropped')),
  changed_at timestamptz(3) not null,
  received_at timestamptz(3),
  captured_lat double precision,
  captured_lng double precision,
  captured_accuracy_m double precision,
  placed_by_hand boolean not null default false,
  mocked boolean not null default false,
  recorded_offline boolean not null default false,
  captured_by uuid,
  captured_by_name text,
  captured_at timestamptz(3),
  skipped_by uuid,
  skipped_by_name text,
  skipped_at timestamptz(3),
  skip_reason text,
  primary key (org_id, id),
  foreign key (org_id, customer_id) references customers,
  foreign key (org_id, assignee_id) references users,
  foreign key (org_id, captured_by) references users,
  foreign key (org_id, skipped_by) references users);
    alter table location_tasks enable row level security, force row level security;
    create policy tenant on location_tasks to workforce_tenant using (org_id = (select current_org()));
    grant select, insert, update, delete on location_tasks to workforce_tenant;
create unique index on location_tasks (org_id, customer_id) where status not in ('captured', 'dropped');
create index on location_tasks (org_id, customer_id) where status = 'captured';

create index on location_tasks (org_id, changed_at, id) where status = 'pending';
create index on location_tasks (org_id, changed_at, id)
  where status = 'pending' and assignee_id is null;
create index on location_tasks (org_id, assignee_id, changed_at, id)
  where status = 'pending' and assignee_id is not null;
create index on location_tasks (org_id, changed_at, id) where status = 'skipped';
create index on location_tasks (org_id, changed_at, id)
  where status = 'skipped' and assignee_id is null;
create index on location_tasks (org_id, assignee_id, changed_at, id)
  where status = 'skipped' and assignee_id is not null;
create index on location_tasks (org_id, changed_at, id) where status = 'captured';
create index on location_tasks (org_id, changed_at, id)
  where status = 'captured' and assignee_id is null;
create index on location_tasks (org_id, assignee_id, changed_at, id)
  where status = 'captured' and assignee_id is not null;
;
insert into platform.migrations values ('2027-01-06-5-money');
select enter_organisation('7faa158c-5a1e-47dc-8fb4-4617f30f9407', null, null);
insert into organisations ("org_id", "name", "currency", "currency_decimals", "time_zone", "country", "suspended", "auto_stop_hours", "geofence", "pause_fence_during_visits", "ping_retention_days", "visit_checklist", "sample_position", "created_at") select "org_id", "name", "currency", "currency_decimals", "time_zone", "country", "suspended", "auto_stop_hours", "geofence", "pause_fence_during_visits", "ping_retention_days", "visit_checklist", "sample_position", "created_at"
from json_populate_recordset(null::organisations, $rows$[{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","name":"ISP f7028514","currency":"BDT","currency_decimals":2,"time_zone":"Asia/Dhaka","country":"BD","suspended":false,"auto_stop_hours":12,"geofence":{"lat":23.81,"lng":90.41,"radiusM":900},"pause_fence_during_visits":false,"ping_retention_days":90,"visit_checklist":[],"sample_position":null,"created_at":"2027-01-06T04:00:00+00:00"}]$rows$);
insert into users ("org_id", "id", "name", "email", "phone", "password_hash", "role", "active", "fence_exempt") select "org_id", "id", "name", "email", "phone", "password_hash", "role", "active", "fence_exempt"
from json_populate_recordset(null::users, $rows$[{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","id":"097f01d8-979f-41aa-abcf-04fc67df430c","name":"The Owner","email":"owner-80bd84d2@example.com","phone":null,"password_hash":"$argon2id$v=19$m=19456,t=2,p=1$dQeQw8R4i4lJJXUgFMG/+A$Qd6qg1Uvibc0pR66/BwH0uq4JMqtxeBvAvtJxb3uRzw","role":"owner","active":true,"fence_exempt":false},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","id":"27cca87c-36be-4957-bf80-0d6602fec04f","name":"The Manager","email":"manager-77ac345f@example.com","phone":null,"password_hash":"$argon2id$v=19$m=19456,t=2,p=1$kmh9Xx763pg1FqeCl9pnDg$QqOKsYXjjIgLRLMwEBQnImDtGIJWIu6uOMtjBYblZN0","role":"manager","active":true,"fence_exempt":false},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","id":"525be885-df52-4326-9794-75731b751bc7","name":"The Technician","email":"technician-51b15fd6@example.com","phone":null,"password_hash":"$argon2id$v=19$m=19456,t=2,p=1$r9AGSQ7W7VqLIFWctihMCw$oD03kis7gKAiF7t0ZUBE/y6zG50N5KTZ/+OnnAkO6lw","role":"technician","active":true,"fence_exempt":false}]$rows$);
insert into actions ("org_id", "client_id", "user_id", "kind", "target_id") select "org_id", "client_id", "user_id", "kind", "target_id"
from json_populate_recordset(null::actions, $rows$[{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","client_id":"13614169-537f-4457-bec6-b90ab96bb332","user_id":"525be885-df52-4326-9794-75731b751bc7","kind":"collection","target_id":"279b2e44-d109-41e9-9ea1-cbdc028852d5"},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","client_id":"7debfb95-9c8c-4489-8331-b8ac4fa9758d","user_id":"525be885-df52-4326-9794-75731b751bc7","kind":"duty.in","target_id":"7debfb95-9c8c-4489-8331-b8ac4fa9758d"},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","client_id":"99d651c6-5da1-434b-a36e-4421ac885779","user_id":"27cca87c-36be-4957-bf80-0d6602fec04f","kind":"ticket.raise","target_id":"99d651c6-5da1-434b-a36e-4421ac885779"},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","client_id":"bc71d922-4467-4c93-bb35-800b45d7d856","user_id":"27cca87c-36be-4957-bf80-0d6602fec04f","kind":"visit.schedule","target_id":"bc71d922-4467-4c93-bb35-800b45d7d856"},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","client_id":"eb533f21-1001-4e4a-97ca-a7f499b61f07","user_id":"525be885-df52-4326-9794-75731b751bc7","kind":"ticket.note","target_id":"99d651c6-5da1-434b-a36e-4421ac885779"}]$rows$);
insert into customers ("org_id", "id", "name", "account_no", "phone", "address_text", "lat", "lng", "place_imported", "balance_due_minor", "active", "search_text", "revision", "updated_at") select "org_id", "id", "name", "account_no", "phone", "address_text", "lat", "lng", "place_imported", "balance_due_minor", "active", "search_text", "revision", "updated_at"
from json_populate_recordset(null::customers, $rows$[{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","id":"279b2e44-d109-41e9-9ea1-cbdc028852d5","name":"Customer 5","account_no":"A-6","phone":"01700000001","address_text":"House 1, Road 2","lat":23.8103,"lng":90.4125,"place_imported":false,"balance_due_minor":50000,"active":true,"search_text":" #1700000001 5 =6 =a6 customer","revision":4,"updated_at":"2027-01-06T04:00:00+00:00"},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","id":"3234dcab-3ee7-4233-b935-7129a2bb8f25","name":"Customer 3","account_no":"A-4","phone":"01700000001","address_text":"House 1, Road 2","lat":null,"lng":null,"place_imported":false,"balance_due_minor":200000,"active":true,"search_text":" #1700000001 3 =4 =a4 customer","revision":2,"updated_at":"2027-01-06T04:00:00+00:00"},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","id":"493314f1-5d06-4fb4-8a6e-c3a350a323cf","name":"Customer 1","account_no":"A-2","phone":"01700000001","address_text":"House 1, Road 2","lat":23.8103,"lng":90.4125,"place_imported":false,"balance_due_minor":200000,"active":true,"search_text":" #1700000001 1 =2 =a2 customer","revision":1,"updated_at":"2027-01-06T04:00:00+00:00"}]$rows$);
insert into collections ("org_id", "id", "receipt_no", "customer_id", "customer_name", "account_no", "collector_id", "collector_name", "amount_minor", "currency", "method", "note", "remaining_due_minor", "created_at", "received_at", "recorded_offline") select "org_id", "id", "receipt_no", "customer_id", "customer_name", "account_no", "collector_id", "collector_name", "amount_minor", "currency", "method", "note", "remaining_due_minor", "created_at", "received_at", "recorded_offline"
from json_populate_recordset(null::collections, $rows$[{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","id":"13614169-537f-4457-bec6-b90ab96bb332","receipt_no":"000001","customer_id":"279b2e44-d109-41e9-9ea1-cbdc028852d5","customer_name":"Customer 5","account_no":"A-6","collector_id":"525be885-df52-4326-9794-75731b751bc7","collector_name":"The Technician","amount_minor":150000,"currency":"BDT","method":"cash","note":"For January","remaining_due_minor":50000,"created_at":"2027-01-06T04:00:00+00:00","received_at":"2027-01-06T04:00:00+00:00","recorded_offline":false}]$rows$);
insert into counters ("org_id", "name", "value") select "org_id", "name", "value"
from json_populate_recordset(null::counters, $rows$[{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","name":"customer","value":4},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","name":"receipt","value":1},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","name":"ticket","value":1}]$rows$);
insert into customer_terms ("org_id", "term", "partner", "customer_id", "head") select "org_id", "term", "partner", "customer_id", "head"
from json_populate_recordset(null::customer_terms, $rows$[{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","term":"#1700000001","partner":"","customer_id":"279b2e44-d109-41e9-9ea1-cbdc028852d5","head":true},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","term":"#1700000001","partner":"","customer_id":"3234dcab-3ee7-4233-b935-7129a2bb8f25","head":true},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","term":"#1700000001","partner":"","customer_id":"493314f1-5d06-4fb4-8a6e-c3a350a323cf","head":true},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","term":"1","partner":"customer","customer_id":"493314f1-5d06-4fb4-8a6e-c3a350a323cf","head":true},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","term":"3","partner":"customer","customer_id":"3234dcab-3ee7-4233-b935-7129a2bb8f25","head":true},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","term":"5","partner":"customer","customer_id":"279b2e44-d109-41e9-9ea1-cbdc028852d5","head":true},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","term":"=2","partner":"","customer_id":"493314f1-5d06-4fb4-8a6e-c3a350a323cf","head":true},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","term":"=4","partner":"","customer_id":"3234dcab-3ee7-4233-b935-7129a2bb8f25","head":true},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","term":"=6","partner":"","customer_id":"279b2e44-d109-41e9-9ea1-cbdc028852d5","head":true},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","term":"=a2","partner":"","customer_id":"493314f1-5d06-4fb4-8a6e-c3a350a323cf","head":true},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","term":"=a4","partner":"","customer_id":"3234dcab-3ee7-4233-b935-7129a2bb8f25","head":true},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","term":"=a6","partner":"","customer_id":"279b2e44-d109-41e9-9ea1-cbdc028852d5","head":true},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","term":"customer","partner":"1","customer_id":"493314f1-5d06-4fb4-8a6e-c3a350a323cf","head":true},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","term":"customer","partner":"3","customer_id":"3234dcab-3ee7-4233-b935-7129a2bb8f25","head":true},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","term":"customer","partner":"5","customer_id":"279b2e44-d109-41e9-9ea1-cbdc028852d5","head":true}]$rows$);
insert into duty_sessions ("org_id", "id", "user_id", "day", "start_at", "start_lat", "start_lng", "start_accuracy_m", "start_mocked", "received_at", "recorded_offline", "auto_stop_hours", "geofence", "pause_fence_during_visits", "settle_at", "end_at", "end_lat", "end_lng", "end_reason", "check_out", "evidence", "corrections", "late_excursions", "ping_count", "last_ping_at", "pings_mocked", "heard", "clear_at", "trail_deleted") select "org_id", "id", "user_id", "day", "start_at", "start_lat", "start_lng", "start_accuracy_m", "start_mocked", "received_at", "recorded_offline", "auto_stop_hours", "geofence", "pause_fence_during_visits", "settle_at", "end_at", "end_lat", "end_lng", "end_reason", "check_out", "evidence", "corrections", "late_excursions", "ping_count", "last_ping_at", "pings_mocked", "heard", "clear_at", "trail_deleted"
from json_populate_recordset(null::duty_sessions, $rows$[{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","id":"7debfb95-9c8c-4489-8331-b8ac4fa9758d","user_id":"525be885-df52-4326-9794-75731b751bc7","day":"2027-01-06","start_at":"2027-01-06T04:00:00+00:00","start_lat":23.8103,"start_lng":90.4125,"start_accuracy_m":10,"start_mocked":false,"received_at":"2027-01-06T04:00:00+00:00","recorded_offline":false,"auto_stop_hours":12,"geofence":{"lat":23.81,"lng":90.41,"radiusM":900},"pause_fence_during_visits":false,"settle_at":"2027-01-06T16:00:00.001+00:00","end_at":null,"end_lat":null,"end_lng":null,"end_reason":null,"check_out":null,"evidence":null,"corrections":[],"late_excursions":[],"ping_count":1,"last_ping_at":"2027-01-06T04:00:00+00:00","pings_mocked":false,"heard":"{[1799208000000,1799209800000)}","clear_at":"2027-01-06T04:00:00+00:00","trail_deleted":false}]$rows$);
insert into location_tasks ("org_id", "id", "customer_id", "assignee_id", "status", "changed_at", "received_at", "captured_lat", "captured_lng", "captured_accuracy_m", "placed_by_hand", "mocked", "recorded_offline", "captured_by", "captured_by_name", "captured_at", "skipped_by", "skipped_by_name", "skipped_at", "skip_reason") select "org_id", "id", "customer_id", "assignee_id", "status", "changed_at", "received_at", "captured_lat", "captured_lng", "captured_accuracy_m", "placed_by_hand", "mocked", "recorded_offline", "captured_by", "captured_by_name", "captured_at", "skipped_by", "skipped_by_name", "skipped_at", "skip_reason"
from json_populate_recordset(null::location_tasks, $rows$[{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","id":"b9ae4aed-565f-44b1-98bf-53cd17f3a632","customer_id":"3234dcab-3ee7-4233-b935-7129a2bb8f25","assignee_id":null,"status":"pending","changed_at":"2027-01-06T04:00:00+00:00","received_at":null,"captured_lat":null,"captured_lng":null,"captured_accuracy_m":null,"placed_by_hand":false,"mocked":false,"recorded_offline":false,"captured_by":null,"captured_by_name":null,"captured_at":null,"skipped_by":null,"skipped_by_name":null,"skipped_at":null,"skip_reason":null}]$rows$);
insert into notifications ("org_id", "id", "user_id", "title", "body", "target_type", "target_id", "created_at", "read_at") select "org_id", "id", "user_id", "title", "body", "target_type", "target_id", "created_at", "read_at"
from json_populate_recordset(null::notifications, $rows$[{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","id":"5ce63c2b-7af7-4b18-b3ba-cfa5a2b7e9a9","user_id":"525be885-df52-4326-9794-75731b751bc7","title":"Ticket #1 assigned to you","body":"No internet","target_type":"ticket","target_id":"99d651c6-5da1-434b-a36e-4421ac885779","created_at":"2027-01-06T04:00:00+00:00","read_at":null},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","id":"78c0161a-39f6-4300-83e3-c83986b4e663","user_id":"525be885-df52-4326-9794-75731b751bc7","title":"Visit assigned to you","body":"Customer 1, Wed 6 Jan, 10:00 AM","target_type":"visit","target_id":"bc71d922-4467-4c93-bb35-800b45d7d856","created_at":"2027-01-06T04:00:00+00:00","read_at":null}]$rows$);
insert into teams ("org_id", "id", "name") select "org_id", "id", "name"
from json_populate_recordset(null::teams, $rows$[{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","id":"28211742-0b46-4764-be1c-3d3f98fd50a2","name":"North"}]$rows$);
insert into tickets ("org_id", "id", "number", "customer_id", "subject", "description", "priority", "status", "assignee_id", "team_id", "raised_by", "created_at", "updated_at") select "org_id", "id", "number", "customer_id", "subject", "description", "priority", "status", "assignee_id", "team_id", "raised_by", "created_at", "updated_at"
from json_populate_recordset(null::tickets, $rows$[{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","id":"99d651c6-5da1-434b-a36e-4421ac885779","number":1,"customer_id":"493314f1-5d06-4fb4-8a6e-c3a350a323cf","subject":"No internet","description":"The router shows a red light.","priority":"normal","status":"open","assignee_id":"525be885-df52-4326-9794-75731b751bc7","team_id":"28211742-0b46-4764-be1c-3d3f98fd50a2","raised_by":"27cca87c-36be-4957-bf80-0d6602fec04f","created_at":"2027-01-06T04:00:00+00:00","updated_at":"2027-01-06T04:00:00.001+00:00"}]$rows$);
insert into photos ("org_id", "key", "uploaded_by", "uploaded_at", "ticket_id", "jpeg") select "org_id", "key", "uploaded_by", "uploaded_at", "ticket_id", "jpeg"
from json_populate_recordset(null::photos, $rows$[{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","key":"2553dc22-fdd2-4e66-b9e0-dd5e36ad104e","uploaded_by":"525be885-df52-4326-9794-75731b751bc7","uploaded_at":"2027-01-06T04:00:00+00:00","ticket_id":"99d651c6-5da1-434b-a36e-4421ac885779","jpeg":"\\xffd8ffdb00430006040506050406060506070706080a100a0a09090a140e0f0c1017141818171416161a1d251f1a1b231c1616202c20232627292a29191f2d302d283025282928ffdb0043010707070a080a130a0a13281a161a2828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828282828ffc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000507ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c00ca6cffd9"}]$rows$);
insert into pings ("org_id", "session_id", "id", "at", "received_at", "lat", "lng", "accuracy_m", "mocked", "during_visit") select "org_id", "session_id", "id", "at", "received_at", "lat", "lng", "accuracy_m", "mocked", "during_visit"
from json_populate_recordset(null::pings, $rows$[{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","session_id":"7debfb95-9c8c-4489-8331-b8ac4fa9758d","id":"52242f6e-988d-4ec1-8041-43762daf7f65","at":"2027-01-06T04:00:00+00:00","received_at":"2027-01-06T04:00:00+00:00","lat":23.8103,"lng":90.4125,"accuracy_m":10,"mocked":false,"during_visit":false}]$rows$);
insert into team_members ("org_id", "user_id", "team_id") select "org_id", "user_id", "team_id"
from json_populate_recordset(null::team_members, $rows$[{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","user_id":"525be885-df52-4326-9794-75731b751bc7","team_id":"28211742-0b46-4764-be1c-3d3f98fd50a2"}]$rows$);
insert into ticket_events ("org_id", "id", "ticket_id", "position", "user_id", "type", "text", "from_status", "to_status", "photo_keys", "at", "received_at", "recorded_offline") select "org_id", "id", "ticket_id", "position", "user_id", "type", "text", "from_status", "to_status", "photo_keys", "at", "received_at", "recorded_offline"
from json_populate_recordset(null::ticket_events, $rows$[{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","id":"eb533f21-1001-4e4a-97ca-a7f499b61f07","ticket_id":"99d651c6-5da1-434b-a36e-4421ac885779","position":1,"user_id":"525be885-df52-4326-9794-75731b751bc7","type":"note","text":"তার কাটা ছিল","from_status":null,"to_status":null,"photo_keys":["2553dc22-fdd2-4e66-b9e0-dd5e36ad104e"],"at":"2027-01-06T04:00:00+00:00","received_at":"2027-01-06T04:00:00+00:00","recorded_offline":false}]$rows$);
insert into visits ("org_id", "id", "customer_id", "ticket_id", "technician_id", "scheduled_at", "status", "checklist", "travel_started_at", "arrived_at", "finished_at", "arrived_lat", "arrived_lng", "arrived_accuracy_m", "mocked", "override_distance_m", "override_note", "note", "fail_reason", "received_late") select "org_id", "id", "customer_id", "ticket_id", "technician_id", "scheduled_at", "status", "checklist", "travel_started_at", "arrived_at", "finished_at", "arrived_lat", "arrived_lng", "arrived_accuracy_m", "mocked", "override_distance_m", "override_note", "note", "fail_reason", "received_late"
from json_populate_recordset(null::visits, $rows$[{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","id":"bc71d922-4467-4c93-bb35-800b45d7d856","customer_id":"493314f1-5d06-4fb4-8a6e-c3a350a323cf","ticket_id":"99d651c6-5da1-434b-a36e-4421ac885779","technician_id":"525be885-df52-4326-9794-75731b751bc7","scheduled_at":"2027-01-06T04:00:00+00:00","status":"scheduled","checklist":[{"done":false,"label":"Test the line"}],"travel_started_at":null,"arrived_at":null,"finished_at":null,"arrived_lat":null,"arrived_lng":null,"arrived_accuracy_m":null,"mocked":false,"override_distance_m":null,"override_note":null,"note":null,"fail_reason":null,"received_late":{}}]$rows$);
insert into tokens ("org_id", "hash", "user_id", "expires_at") select "org_id", "hash", "user_id", "expires_at"
from json_populate_recordset(null::tokens, $rows$[{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","hash":"8AyWGDJwKX4mX-9Oqaw1x3Qil2nThrZAVMADl7t4Udg","user_id":"097f01d8-979f-41aa-abcf-04fc67df430c","expires_at":"2027-02-05T04:00:00+00:00"},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","hash":"G7wmUPAXim6F_ifLNSPLuNeI23XnVgRmuqruhB4exeg","user_id":"27cca87c-36be-4957-bf80-0d6602fec04f","expires_at":"2027-02-05T04:00:00+00:00"},{"org_id":"7faa158c-5a1e-47dc-8fb4-4617f30f9407","hash":"a2wRU726mdfS6vR0pRKf_d67IomqCceeoZFHDkihb3k","user_id":"525be885-df52-4326-9794-75731b751bc7","expires_at":"2027-02-05T04:00:00+00:00"}]$rows$);
commit;
