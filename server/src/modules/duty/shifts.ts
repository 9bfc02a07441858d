import {
  type Actor,
  CLOCK_TOLERANCE_MS,
  type CheckInFacts,
  type CheckInInput,
  type CheckOutInput,
  type DutySession,
  admitCheckIn,
  admitOvertakenCheckIn,
  applyCheckOut,
  beginSession,
  maySeeDutyOf,
  pointOf,
  refuse,
  refuseDuty,
  resolveActionTime,
} from '@workforce/domain';
import { type Tx, isRepeat } from '../../db';
import { withdrawNotices } from '../notifications';
import { readOrganisation } from '../organisation';
import { dropPingsAfter } from './queries/pings';
import { type SessionRow, toSession } from './queries/sessionRow';
import {
  insertSession,
  lockLatestSession,
  lockPerson,
  lockSession,
  readSession,
  saveSession,
  sessionsAround,
} from './queries/sessions';
import { within } from './queries/statements';
import { STOP_ALERT_TITLE } from './queries/stops';
import { judge, settleDue, settled } from './settle';

export function visibleTo(actor: Actor, row: SessionRow): SessionRow {
  if (!maySeeDutyOf(actor, row.userId)) {
    throw refuse.notFound('Duty session');
  }
  return row;
}

export async function viewSession(
  tx: Tx,
  actor: Actor,
  id: string,
  now: number,
): Promise<DutySession> {
  await settleDue(within(tx), { id }, now);
  return toSession(visibleTo(actor, await readSession(tx, id)));
}

export async function lockOwnSession(
  tx: Tx,
  actor: Actor,
  id: string,
  now: number,
): Promise<SessionRow> {
  const row = visibleTo(actor, await lockSession(tx, id));
  if (row.userId !== actor.id) {
    throw refuseDuty.notYours();
  }
  return settled(tx, row, now);
}

async function startOf(tx: Tx, facts: CheckInFacts): Promise<string> {
  const { id, user, time, latest } = facts;
  if (!latest?.endAt || Date.parse(latest.startAt) - Date.parse(time.at) <= CLOCK_TOLERANCE_MS) {
    return admitCheckIn(facts);
  }
  const since = { startAt: time.at, endAt: null };
  return admitOvertakenCheckIn(facts, await sessionsAround(tx, { id, userId: user.id }, since));
}

export async function checkIn(
  tx: Tx,
  actor: Actor,
  input: CheckInInput,
  now: number,
): Promise<DutySession> {
  const id = input.clientId;
  if (!(await isRepeat(tx, { clientId: id, userId: actor.id, kind: 'duty.in', targetId: id }))) {
    const time = resolveActionTime(input, now);
    const user = await lockPerson(tx, actor.id);
    if (!user.active) {
      throw refuse.signedOut();
    }
    const newest = await lockLatestSession(tx, actor.id);
    const latest = newest ? await settled(tx, newest, now) : null;
    const facts = { id, fix: input, time, user, latest, organisation: await readOrganisation(tx) };
    const at = await startOf(tx, facts);
    await insertSession(tx, beginSession({ ...facts, time: { ...time, at } }));
  }
  // A check-in that waited long enough in a queue is overdue on arrival.
  return viewSession(tx, actor, id, now);
}

export async function checkOut(
  tx: Tx,
  actor: Actor,
  input: CheckOutInput,
  now: number,
): Promise<DutySession> {
  const { clientId, sessionId } = input;
  const action = { clientId, userId: actor.id, kind: 'duty.out', targetId: sessionId };
  const repeat = await isRepeat(tx, action);
  const before = toSession(await lockOwnSession(tx, actor, sessionId, now));
  const after = repeat
    ? before
    : applyCheckOut(before, resolveActionTime(input, now), pointOf(input));
  if (after === before) {
    return before;
  }
  await saveSession(tx, after);
  if (before.evidence && !after.evidence) {
    await withdrawNotices(tx, { userId: actor.id, targetId: sessionId, title: STOP_ALERT_TITLE });
  }
  const endsByCheckOut = after.endAt === after.checkOut?.at;
  const dropped = endsByCheckOut && (await dropPingsAfter(tx, sessionId, after.endAt!));
  const row = await readSession(tx, sessionId);
  return toSession(dropped || before.evidence ? await judge(tx, row, 0, now) : row);
}
