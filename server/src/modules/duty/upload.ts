import {
  type PingReply,
  type Sifted,
  type TimedPing,
  fitPings,
  siftPings,
} from '@workforce/domain';
import type { Tx } from '../../db';
import type { Caller, Pass } from '../../http';
import { lockOwnSession } from './shifts';
import { type UploadRow, plainUpload, storePings } from './queries/pings';
import { toSession } from './queries/sessionRow';
import { judge } from './settle';

function repeatsIn(pings: TimedPing[], { storedIds }: UploadRow): Sifted['rejected'] {
  if (storedIds === null) {
    return [];
  }
  const stored = new Set(storedIds.slice(1, -1).split(','));
  return pings.filter(({ id }) => !stored.has(id)).map(({ id }) => ({ id, code: 'duplicate' }));
}

async function storeAndJudge(
  tx: Tx,
  caller: Caller,
  sessionId: string,
  offered: TimedPing[],
  now: number,
): Promise<PingReply> {
  const before = await lockOwnSession(tx, caller, sessionId, now);
  const { pings, rejected } = fitPings(toSession(before), offered, before.pingCount);
  if (pings.length === 0) {
    return { session: toSession(before), rejected };
  }
  const stored = await storePings(tx, { sessionId, userId: caller.id, pings }, now);
  const after = await judge(tx, stored, Math.min(...pings.map(ping => ping.time)), now);
  return { session: toSession(after), rejected: [...rejected, ...repeatsIn(pings, stored)] };
}

/** The usual batch takes one round trip. Any other is stored and judged in one transaction. */
export async function uploadPings(
  { userId, gate, identify }: Pass,
  batch: Parameters<typeof siftPings>[0],
  now: number,
): Promise<PingReply> {
  const { sessionId } = batch;
  const { pings, rejected } = siftPings(batch, now);
  const [row] =
    pings.length > 0 ? await gate.trip(plainUpload({ sessionId, userId, pings }, now)) : [];
  if (row) {
    return { session: toSession(row), rejected: [...rejected, ...repeatsIn(pings, row)] };
  }
  const caller = await identify();
  const reply = await gate.transaction(tx => storeAndJudge(tx, caller, sessionId, pings, now));
  return { session: reply.session, rejected: [...rejected, ...reply.rejected] };
}
