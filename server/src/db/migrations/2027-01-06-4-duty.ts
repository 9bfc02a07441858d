import { crossingColumns, tenantTable } from './walls';

export default `
${tenantTable(
  'duty_sessions',
  `id uuid not null,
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
  check ((end_at is null) = (end_reason is null) and (end_at is null) = (settle_at is not null))`,
)}
-- An upload changes no indexed column, so with room on the page it writes to no index here.
alter table duty_sessions set (fillfactor = 80);
create unique index duty_sessions_one_open on duty_sessions (org_id, user_id) where end_at is null;
create index on duty_sessions (org_id, user_id, start_at, end_at, id);
create index on duty_sessions (settle_at) where settle_at is not null;
create index on duty_sessions (org_id, end_at) where end_at is not null and not trail_deleted;
${crossingColumns('duty_sessions', 'org_id, id, settle_at, start_at, auto_stop_hours')}

${tenantTable(
  'pings',
  `session_id uuid not null,
  id uuid not null,
  at timestamptz(3) not null,
  received_at timestamptz(3) not null,
  lat double precision not null,
  lng double precision not null,
  accuracy_m double precision not null,
  mocked boolean not null default false,
  during_visit boolean not null default false,
  primary key (org_id, session_id, id),
  foreign key (org_id, session_id) references duty_sessions`,
)}
create index on pings (org_id, session_id, at);

create index on visits (org_id, technician_id, finished_at) where travel_started_at is not null;
`;
