import { type StopEvidence, type StopTerms, explainStop, toInstant } from '@workforce/domain';
import { prepared } from '../../../db';
import type { Runner } from './statements';

export interface OpenSession extends StopTerms {
  id: string;
  timeZone: string;
}

export interface Stop {
  session: OpenSession;
  evidence: StopEvidence;
}

export const STOP_ALERT_TITLE = 'Duty stopped automatically';

// `is true` keeps the planner off the settle_at index, which spans every organisation.
const DUE = `
  select id, start_at as "startAt", auto_stop_hours as "autoStopHours", geofence,
    (select time_zone from organisations) as "timeZone"
  from duty_sessions where (settle_at <= $1) is true`;

const dueById = prepared<OpenSession>(`${DUE} and id = $2`);
const dueOfPerson = prepared<OpenSession>(`${DUE} and end_at is null and user_id = $2`);
const dueOfAll = prepared<OpenSession>(`${DUE} and end_at is null limit $2`);

/** Which of an organisation's sessions to look at. */
export type Scope = { id: string } | { userId: string } | { upTo: number };

export function findDue(run: Runner, scope: Scope, now: number): Promise<OpenSession[]> {
  if ('id' in scope) {
    return run(dueById(toInstant(now), scope.id));
  }
  return run(
    'userId' in scope
      ? dueOfPerson(toInstant(now), scope.userId)
      : dueOfAll(toInstant(now), scope.upTo),
  );
}

// A session that was ended or corrected since it was read is left alone. So is one that another
// transaction holds, which settles it itself; not waiting also rules out a deadlock between jobs.
const close = prepared<{ id: string }>(`
  with held as materialized (
    select id from duty_sessions where id = any($1) for no key update skip locked
  ), closed as (
    update duty_sessions s
    set end_at = stop.at, end_lat = stop.lat, end_lng = stop.lng, end_reason = stop.reason,
      evidence = stop.evidence, settle_at = null
    from jsonb_to_recordset($2::jsonb) as stop (id uuid, "startAt" timestamptz, at timestamptz,
      lat float8, lng float8, reason text, evidence jsonb, body text)
    where s.id = any(array(select id from held)) and s.id = stop.id
      and s.end_reason is null and s.start_at = stop."startAt"
    returning s.id, s.user_id, stop.body
  )
  insert into notifications (user_id, title, body, target_type, target_id, created_at)
  select user_id, '${STOP_ALERT_TITLE}', body, 'duty', id, $3 from closed
  returning target_id as id`);

/** Ends the sessions and writes each one's alert, in one statement. */
export async function closeSessions(run: Runner, stops: Stop[], now: number): Promise<void> {
  const rows = stops.map(({ session: { id, startAt, timeZone }, evidence }) => {
    const place = evidence.reason === 'auto_geofence' ? evidence.pings.at(-1) : undefined;
    const { at, reason } = evidence;
    const body = explainStop(evidence, timeZone);
    return { id, startAt, at, lat: place?.lat, lng: place?.lng, reason, evidence, body };
  });
  if (rows.length > 0) {
    const ids = rows.map(row => row.id);
    await run(close(ids, JSON.stringify(rows), toInstant(now)));
  }
}
