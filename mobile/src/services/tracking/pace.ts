import { PING_INTERVAL_MS } from '@workforce/domain';

/** Android's five-minute fix can come a little early, and the next is five minutes off. */
const EARLY_MS = 30_000;

export function isPingDue(dueAt: number, now: number): boolean {
  const clockWentBack = dueAt - now > PING_INTERVAL_MS + EARLY_MS;
  return clockWentBack || now >= dueAt - EARLY_MS;
}

/** Counts from the due time when the ping was early, so that the pace does not creep up. */
export function nextDueAt(dueAt: number, now: number): number {
  const wasEarly = now < dueAt && dueAt - now <= EARLY_MS;
  return (wasEarly ? dueAt : now) + PING_INTERVAL_MS;
}
