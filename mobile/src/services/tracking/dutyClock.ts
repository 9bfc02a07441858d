import type { AxiosResponse } from 'axios';
import { http } from '../api';
import { keyValue } from '../device/keyValue';
import { bestEffort } from '../storage';

const KEY = 'tracking.serverAheadMs';
/** A smaller difference is more likely a slow link than a wrong clock. */
const TOLERANCE_MS = 5000;

let serverAheadMs: number | undefined;

/**
 * The present, on the clock that a session's times were written by: the phone's while its check-in
 * is waiting, and the server's after. A phone set an hour wrong still shows the true running time.
 */
export function dutyNow(session: { waiting: boolean }, phoneNow: number = Date.now()): number {
  return session.waiting ? phoneNow : phoneNow + (serverAheadMs ?? 0);
}

function readDate(response: AxiosResponse): AxiosResponse {
  const differenceMs = Date.parse(response.headers.date) - Date.now();
  // A captive portal answers with HTML, and with a clock of its own.
  const isOurs = String(response.headers['content-type']).includes('json');
  if (isOurs && Math.abs(differenceMs - (serverAheadMs ?? 0)) > TOLERANCE_MS) {
    serverAheadMs = Math.abs(differenceMs) > TOLERANCE_MS ? differenceMs : 0;
    bestEffort(keyValue.set(KEY, String(serverAheadMs)));
  }
  return response;
}

/** Learns the server's clock from its replies, and remembers it for a launch with no signal. */
export function followServerClock(): () => void {
  serverAheadMs = undefined;
  bestEffort(keyValue.get(KEY).then(saved => (serverAheadMs ??= Number(saved))));
  const interceptor = http.interceptors.response.use(readDate);
  return () => http.interceptors.response.eject(interceptor);
}
