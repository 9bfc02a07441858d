import { crossingColumns, tenantTable } from './walls';

export default `
${tenantTable(
  'duty_sessions',
  `id uuid not null,
  user_id uuid not null,
  settle_at timestamptz(3),
  primary key (org_id, id),
  foreign key (org_id, user_id) references users`,
)}
create index on duty_sessions (settle_at) where settle_at is not null;
${crossingColumns('duty_sessions', 'org_id, id, settle_at')}
`;
