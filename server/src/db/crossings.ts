import { batched } from './batched';
import type { Gate, Gatekeeper, TokenHolder } from './gate';
import { CROSSING_ROLE } from './migrations/walls';
import { type Query, prepared } from './prepared';
import type { Tx } from './queryBuilder';

export interface SignInCandidate {
  orgId: string;
  userId: string;
  phone: string | null;
  passwordHash: string;
  active: boolean;
  organisationName: string;
  country: string;
  suspended: boolean;
}

export interface OrganisationEntry {
  id: string;
  name: string;
  country: string;
  suspended: boolean;
  createdAt: string;
}

export interface DueSession {
  orgId: string;
  id: string;
  startAt: string;
  autoStopHours: number;
  timeZone: string;
}

const enterCrossing = prepared(`select set_config('role', '${CROSSING_ROLE}', true)`)();

const candidates = prepared<SignInCandidate>(`
  select u.org_id as "orgId", u.id as "userId", u.phone, u.password_hash as "passwordHash",
    u.active, o.name as "organisationName", o.country, o.suspended
  from users u join organisations o using (org_id)
  where u.email = $1 or u.phone_tail = right($2, 6) order by o.name`);

const holders = prepared<TokenHolder>(`
  select org_id as "orgId", user_id as "userId", hash as "tokenHash"
  from tokens where hash = any($1)`);

// Materialized, or with stale statistics the sort could walk the whole primary key.
const due = prepared<DueSession>(`
  with due as materialized (
    select org_id, id, start_at, auto_stop_hours from duty_sessions
    where settle_at <= $1 and (org_id, id) > ($2, $3))
  select org_id as "orgId", id, start_at as "startAt", auto_stop_hours as "autoStopHours",
    (select time_zone from organisations o where o.org_id = slice.org_id) as "timeZone"
  from (select * from due order by org_id, id limit $4) slice order by org_id, id`);

const organisations = prepared<OrganisationEntry>(`
  select org_id as id, name, country, suspended, created_at as "createdAt"
  from organisations order by name, org_id`);

const NIL = '00000000-0000-0000-0000-000000000000';

/**
 * Every exception to the gate. These reads span organisations, under a role that can write
 * nothing and sees only the columns that they name. Staff routes are never handed this object.
 */
export class Crossings {
  private readonly keeper: Gatekeeper;

  constructor(keeper: Gatekeeper) {
    this.keeper = keeper;
  }

  /** Sign-in: the accounts with this e-mail, or whose number ends as this one does. */
  signInCandidates(email: string | null, phone: string | null): Promise<SignInCandidate[]> {
    return this.read('sign-in', candidates(email, phone));
  }

  /** Whose token this is. The gate still checks that it is valid. */
  readonly tokenHolder = batched(async (hashes: string[]) => {
    const found = await this.read('tokens', holders(hashes));
    return new Map(found.map(holder => [holder.tokenHash, holder]));
  });

  /** The stop job: a slice of the sessions that are due, by organisation, following `after`. */
  dueSessions(
    now: string,
    limit: number,
    after?: Pick<DueSession, 'orgId' | 'id'>,
  ): Promise<DueSession[]> {
    return this.read('jobs', due(now, after?.orgId ?? NIL, after?.id ?? NIL, limit));
  }

  /** The operator's list, and the jobs that visit each organisation. */
  organisations(): Promise<OrganisationEntry[]> {
    return this.read('jobs', organisations());
  }

  /** A gate opened without a token: by sign-in, the jobs and the operator. */
  gateOf(orgId: string): Gate {
    return this.keeper.forOrganisation(orgId);
  }

  /** The operator's export. */
  snapshotOf<Result>(orgId: string, work: (tx: Tx) => Promise<Result>): Promise<Result> {
    return this.keeper.snapshot(orgId, work);
  }

  private read<Row>(lane: string, query: Query<Row>): Promise<Row[]> {
    return this.keeper.gate(lane, enterCrossing).trip(query);
  }
}
