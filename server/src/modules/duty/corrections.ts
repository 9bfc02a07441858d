import { randomUUID } from 'node:crypto';
import {
  type CorrectionInput,
  type DutySession,
  type SessionTimes,
  admitCorrection,
  applyCorrection,
  correctedTimes,
  explainCorrection,
  isManager,
  refuse,
  toInstant,
} from '@workforce/domain';
import { type Tx, isRepeat } from '../../db';
import type { Caller } from '../../http';
import { notify } from '../notifications';
import { toSession } from './queries/sessionRow';
import {
  lockLatestSession,
  lockPerson,
  lockSession,
  readSession,
  saveSession,
  sessionsAround,
} from './queries/sessions';
import { within } from './queries/statements';
import { settleDue, settled } from './settle';
import { viewSession, visibleTo } from './shifts';

async function record(
  tx: Tx,
  session: DutySession,
  by: Caller,
  { clientId, reason }: CorrectionInput,
  after: SessionTimes,
  now: number,
): Promise<DutySession> {
  const correction = { id: clientId, at: toInstant(now), byId: by.id, byName: by.name, reason };
  const corrected = applyCorrection(session, { ...correction, after }, by.timeZone);
  await saveSession(tx, corrected);
  return corrected;
}

export async function correctSession(
  tx: Tx,
  by: Caller,
  id: string,
  input: CorrectionInput,
  now: number,
): Promise<DutySession> {
  const { userId } = visibleTo(by, await readSession(tx, id));
  if (!isManager(by.role)) {
    throw refuse.forbidden('Only a manager can correct duty hours');
  }
  const action = { clientId: input.clientId, userId: by.id, kind: 'duty.correct', targetId: id };
  if (!(await isRepeat(tx, action))) {
    await lockPerson(tx, userId);
    await settleDue(within(tx), { userId }, now);
    const session = toSession(await settled(tx, await lockSession(tx, id), now));
    const times = correctedTimes(session, input, now);
    admitCorrection(session, times, await sessionsAround(tx, session, times));
    const { corrections } = await record(tx, session, by, input, times, now);
    const title = 'Your duty hours were corrected';
    const body = explainCorrection(corrections.at(-1)!, by.timeZone);
    if (userId !== by.id) {
      await notify(tx, [{ userId, title, body, targetType: 'duty', targetId: id }], now);
    }
  }
  return viewSession(tx, by, id, now);
}

/** Disabling an account ends its open session, unless the hour limit already had. */
export async function endDutyOfDisabledUser(
  tx: Tx,
  userId: string,
  by: Caller,
  now: number,
): Promise<void> {
  await lockPerson(tx, userId);
  const latest = await lockLatestSession(tx, userId);
  const session = latest && toSession(await settled(tx, latest, now));
  if (session?.status === 'open') {
    const input = { clientId: randomUUID(), reason: 'Account disabled' };
    await record(tx, session, by, input, correctedTimes(session, { endAt: 'now' }, now), now);
  }
}
