import { tenantTable } from './walls';

const UNFINISHED = `status in ('scheduled', 'travelling', 'on_site')`;

export default `
${tenantTable(
  'tickets',
  `id uuid not null default gen_random_uuid(),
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
  foreign key (org_id, team_id) references teams`,
)}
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

${tenantTable(
  'ticket_events',
  `id uuid not null,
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
  foreign key (org_id, user_id) references users`,
)}

-- Those whom a ticket was taken from, and its status then. Their offline notes are still kept.
${tenantTable(
  'ticket_handovers',
  `ticket_id uuid not null,
  user_id uuid not null,
  status text not null,
  primary key (org_id, ticket_id, user_id),
  foreign key (org_id, ticket_id) references tickets,
  foreign key (org_id, user_id) references users`,
)}

${tenantTable(
  'photos',
  `key uuid not null default gen_random_uuid(),
  uploaded_by uuid not null,
  uploaded_at timestamptz(3) not null,
  ticket_id uuid,
  jpeg bytea not null,
  primary key (org_id, key),
  foreign key (org_id, uploaded_by) references users,
  foreign key (org_id, ticket_id) references tickets`,
)}
alter table photos alter column jpeg set storage external;
create index on photos (org_id, uploaded_at) where ticket_id is null;

${tenantTable(
  'visits',
  `id uuid not null default gen_random_uuid(),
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
  foreign key (org_id, technician_id) references users`,
)}
create index on visits (org_id, scheduled_at, id);
create index on visits (org_id, scheduled_at, id) where ${UNFINISHED};
create index on visits (org_id, technician_id, scheduled_at, id);
create index on visits (org_id, technician_id, scheduled_at, id) where ${UNFINISHED};
create index on visits (org_id, customer_id, scheduled_at, id);
create index on visits (org_id, ticket_id, scheduled_at, id) where ticket_id is not null;

-- A visit as it stood when it was taken from a technician, to answer their repeated calls with.
${tenantTable(
  'visit_handovers',
  `visit_id uuid not null,
  user_id uuid not null,
  visit jsonb not null,
  primary key (org_id, visit_id, user_id),
  foreign key (org_id, visit_id) references visits,
  foreign key (org_id, user_id) references users`,
)}
`;
