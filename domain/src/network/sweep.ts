import type { NetworkDevice } from './report';
import { addressToNumber } from './subnet';

export const HOST_TIMEOUT_MS = 300;

/** Routers and cameras answer on 80. Windows ignores closed ports, but may answer on 445. */
export const SCAN_PORTS: readonly number[] = [80, 445];

/** Times the ports, this must stay under the thread pool in the react-native-tcp-socket patch. */
export const HOSTS_AT_ONCE = 16;

/** Resolves with the milliseconds that the host took to accept or refuse, or null for silence. */
export type PortProbe = (ip: string, port: number, timeoutMs: number) => Promise<number | null>;

export interface SweepProgress {
  checked: number;
  total: number;
  /** In address order. The array is replaced only when a device is added. */
  devices: NetworkDevice[];
}

export interface SweepOptions {
  addresses: readonly string[];
  ports: readonly number[];
  probe: PortProbe;
  signal: { readonly aborted: boolean };
  onProgress: (progress: SweepProgress) => void;
}

async function quickestAnswer(ip: string, { ports, probe }: SweepOptions): Promise<number | null> {
  const answers = await Promise.all(ports.map(port => probe(ip, port, HOST_TIMEOUT_MS)));
  const times = answers.filter(ms => ms !== null);
  return times.length > 0 ? Math.max(1, Math.round(Math.min(...times))) : null;
}

/** Finds the hosts that answer. An abort or a failed probe stops new probes and all progress. */
export async function sweepAddresses(options: SweepOptions): Promise<NetworkDevice[]> {
  const { addresses, signal, onProgress } = options;
  const waiting = [...addresses].reverse();
  let devices: NetworkDevice[] = [];
  let checked = 0;
  let failed = false;
  const stopped = (): boolean => failed || signal.aborted;

  async function work(): Promise<void> {
    for (let ip = waiting.pop(); ip && !stopped(); ip = waiting.pop()) {
      const rttMs = await quickestAnswer(ip, options);
      if (stopped()) {
        return;
      }
      if (rttMs !== null) {
        devices = [...devices, { ip, rttMs }].sort(
          (a, b) => addressToNumber(a.ip) - addressToNumber(b.ip),
        );
      }
      checked += 1;
      onProgress({ checked, total: addresses.length, devices });
    }
  }

  try {
    await Promise.all(Array.from({ length: HOSTS_AT_ONCE }, work));
  } catch (error) {
    failed = true;
    throw error;
  }
  return devices;
}
