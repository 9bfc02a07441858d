import { plainNetworkName } from '@workforce/domain';
import type { NetworkDevice } from '@workforce/domain';
import type { Buffer } from 'buffer';
import { RECURSION_DESIRED, streamDecode, streamEncode } from 'dns-packet';
import { lanSocket } from '../device/lanSocket';

const LOOKUPS_AT_ONCE = 4;
const LOOKUP_TIMEOUT_MS = 700;
/** No lookup starts after this long, so a router that stays silent cannot hold up the scan. */
const BUDGET_MS = 2000;

export interface NameServer {
  ip: string;
  port: number;
}

/** Over TCP, a DNS message follows two bytes that give its length. */
function isWholeMessage(received: Buffer): boolean {
  return received.length >= 2 && received.length >= 2 + received.readUInt16BE(0);
}

function hostnameIn(reply: Buffer, question: string): string | undefined {
  try {
    const answer = streamDecode(reply)?.answers?.find(
      ({ type, name }) => type === 'PTR' && name.toLowerCase() === question,
    );
    return answer?.type === 'PTR' ? plainNetworkName(answer.data) : undefined;
  } catch {
    // Whatever listens there does not speak DNS, so it has no name to tell.
    return undefined;
  }
}

async function lookUp(ip: string, server: NameServer): Promise<string | undefined> {
  const name = `${ip.split('.').reverse().join('.')}.in-addr.arpa`;
  const reply = await lanSocket.exchange({
    ...server,
    request: streamEncode({
      type: 'query',
      id: 1,
      flags: RECURSION_DESIRED,
      questions: [{ type: 'PTR', name }],
    }),
    isComplete: isWholeMessage,
    timeoutMs: LOOKUP_TIMEOUT_MS,
  });
  return reply ? hostnameIn(reply, name) : undefined;
}

/**
 * Adds the names that the router knows from its DHCP leases. It is asked directly, because the
 * phone's own resolver belongs to the mobile network when the Wi-Fi has no internet.
 */
export async function addHostnames(
  devices: readonly NetworkDevice[],
  server: NameServer,
  signal: AbortSignal,
): Promise<NetworkDevice[]> {
  const waiting = [...devices].reverse();
  const names = new Map<string, string | undefined>();
  const deadline = performance.now() + BUDGET_MS;
  const hasTime = (): boolean => !signal.aborted && performance.now() < deadline;

  async function work(): Promise<void> {
    for (let device = waiting.pop(); device && hasTime(); device = waiting.pop()) {
      names.set(device.ip, await lookUp(device.ip, server));
    }
  }

  await Promise.all(Array.from({ length: LOOKUPS_AT_ONCE }, work));
  return devices.map(device => {
    const hostname = names.get(device.ip);
    return hostname ? { ...device, hostname } : device;
  });
}
