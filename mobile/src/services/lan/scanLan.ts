import { neighbourAddresses, SCAN_PORTS, sweepAddresses } from '@workforce/domain';
import type { NetworkReport, SweepProgress } from '@workforce/domain';
import { lanSocket } from '../device/lanSocket';
import type { WifiNetwork } from '../device/lanTypes';
import { addHostnames } from './hostnames';

const DNS_PORT = 53;

export type LanFindings = Omit<NetworkReport, 'id' | 'createdAt'>;

interface ScanOptions {
  signal: AbortSignal;
  onProgress: (progress: SweepProgress) => void;
  ports?: readonly number[];
  dnsPort?: number;
}

/** Sweeps the phone's subnet, then names what it found. After an abort, the result is partial. */
export async function scanLan(
  { ssid, localIp, mask, gateway }: WifiNetwork,
  { signal, onProgress, ports = SCAN_PORTS, dnsPort = DNS_PORT }: ScanOptions,
): Promise<LanFindings> {
  const addresses = neighbourAddresses(localIp, mask);
  const found = await sweepAddresses({
    addresses,
    ports,
    probe: lanSocket.probe,
    signal,
    onProgress,
  });
  return {
    ssid,
    localIp,
    gateway,
    scanned: { first: addresses[0] ?? localIp, last: addresses[addresses.length - 1] ?? localIp },
    devices: gateway ? await addHostnames(found, { ip: gateway, port: dnsPort }, signal) : found,
  };
}
