import { MINUTE_MS } from '@workforce/domain';
import { type Failure, NO_NETWORK } from '../api';

const FIRST_BACKOFF_MS = 2000;
const LONGEST_BACKOFF_MS = 5 * MINUTE_MS;
const LONGEST_HOLD_MS = 15 * MINUTE_MS;

const EVERY_REQUEST_WOULD_FAIL = [401, 408, 429, 502, 503, 504];

/**
 * `reject`: our server refused it. `stop`: nothing will get through now. `stall`: the fault may lie
 * with this one item, so its record waits and the others go on.
 */
export type Verdict = 'reject' | 'stop' | 'stall';

export function verdictOn({ status, code, details }: Failure): Verdict {
  if (code === NO_NETWORK) {
    const { foreignStatus } = details;
    return typeof foreignStatus !== 'number' || EVERY_REQUEST_WOULD_FAIL.includes(foreignStatus)
      ? 'stop'
      : 'stall';
  }
  if (EVERY_REQUEST_WOULD_FAIL.includes(status)) {
    return 'stop';
  }
  return status >= 400 && status < 500 ? 'reject' : 'stall';
}

/** Doubles with each failed pass. The jitter keeps a whole staff from returning in step. */
export function backoffMs(failedPasses: number, random: number): number {
  const longest = Math.min(LONGEST_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** (failedPasses - 1));
  return longest * (0.5 + random / 2);
}

/** How long the server asked to be left alone. Not even new work is sent before then. */
export function holdMs({ status, details: { retryAfterS } }: Failure): number {
  return status === 429 && typeof retryAfterS === 'number'
    ? Math.min(LONGEST_HOLD_MS, retryAfterS * 1000)
    : 0;
}
