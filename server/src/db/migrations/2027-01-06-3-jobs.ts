import { tenantTable } from './walls';

export default `
${tenantTable(
  'tickets',
  `id uuid not null default gen_random_uuid(),
  number integer not null,
  customer_id uuid not null,
  subject text not null,
  description text not null,
  priority text not null check (priority in ('low', 'normal', 'high', 'urgent')),
  status text not null check (status in ('open', 'in_progress', 'on_hold', 'resolved', 'closed')),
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
  override_distance_m integer,
  override_note text,
  note text,
  fail_reason text,
  primary key (org_id, id),
  foreign key (org_id, customer_id) references customers,
  foreign key (org_id, ticket_id) references tickets,
  foreign key (org_id, technician_id) references users`,
)}
`;
