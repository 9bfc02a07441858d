import { tenantTable } from './walls';

/** A set for each status, so that a look-up by customer cannot be planned as a walk along one. */
const taskListIndexes = (status: string): string => `
create index on location_tasks (org_id, changed_at, id) where status = '${status}';
create index on location_tasks (org_id, changed_at, id)
  where status = '${status}' and assignee_id is null;
create index on location_tasks (org_id, assignee_id, changed_at, id)
  where status = '${status}' and assignee_id is not null;`;

export default `
${tenantTable(
  'collections',
  `id uuid not null,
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
  foreign key (org_id, collector_id) references users`,
)}
create index on collections (org_id, created_at, id);
create index on collections (org_id, collector_id, created_at, id);

${tenantTable(
  'location_tasks',
  `id uuid not null default gen_random_uuid(),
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
  foreign key (org_id, skipped_by) references users`,
)}
create unique index on location_tasks (org_id, customer_id) where status not in ('captured', 'dropped');
create index on location_tasks (org_id, customer_id) where status = 'captured';
${['pending', 'skipped', 'captured'].map(taskListIndexes).join('')}
`;
