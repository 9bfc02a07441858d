import { z } from 'zod';

const SLASH_24 = 256;
const ADDRESS_COUNT = 2 ** 32;

/** Phones report "no address" as 0.0.0.0, so that does not count. */
export function isHostAddress(text: unknown): text is string {
  return text !== '0.0.0.0' && z.ipv4().safeParse(text).success;
}

export function addressToNumber(ip: string): number {
  return ip.split('.').reduce((sum, octet) => sum * 256 + Number(octet), 0);
}

/**
 * The addresses to scan, in order: the /24 around the phone, less the phone itself. A smaller
 * subnet narrows it, since anything beyond would be sent to the router and leave the premises.
 */
export function neighbourAddresses(localIp: string, mask: string | null): string[] {
  const subnetSize = mask ? ADDRESS_COUNT - addressToNumber(mask) : SLASH_24;
  const size = Math.min(subnetSize, SLASH_24);
  const prefix = localIp.slice(0, localIp.lastIndexOf('.') + 1);
  const ownOctet = addressToNumber(localIp) % SLASH_24;
  const first = ownOctet - (ownOctet % size) + 1;
  return Array.from({ length: Math.max(size - 2, 0) }, (_, i) => `${prefix}${first + i}`).filter(
    ip => ip !== localIp,
  );
}
