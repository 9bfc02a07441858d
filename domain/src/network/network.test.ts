import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import {
  addressToNumber,
  HOSTS_AT_ONCE,
  isHostAddress,
  neighbourAddresses,
  networkReportText,
  plainNetworkName,
  sweepAddresses,
} from '.';

describe('the addresses to scan', () => {
  it.each([
    ['192.168.0.23', '255.255.255.0', 253, '192.168.0.1', '192.168.0.254'],
    ['192.168.0.23', null, 253, '192.168.0.1', '192.168.0.254'],
    ['10.4.7.9', '255.0.0.0', 253, '10.4.7.1', '10.4.7.254'],
    ['10.4.7.255', '255.255.0.0', 254, '10.4.7.1', '10.4.7.254'],
    ['172.20.10.19', '255.255.255.240', 13, '172.20.10.17', '172.20.10.30'],
    ['192.0.0.2', '255.255.255.255', 0, undefined, undefined],
  ])('for %s with mask %s are %i, from %s to %s', (ip, mask, count, first, last) => {
    const addresses = neighbourAddresses(ip, mask);
    expect([addresses.length, addresses[0], addresses.at(-1)]).toEqual([count, first, last]);
  });

  it('never leave the subnet or the /24', () => {
    fc.assert(
      fc.property(fc.ipV4(), fc.integer({ min: 8, max: 32 }), (ip, bits) => {
        const size = 2 ** (32 - bits);
        const mask = [3, 2, 1, 0].map(i => Math.floor((2 ** 32 - size) / 256 ** i) % 256).join('.');
        const block = (address: string) =>
          Math.floor(addressToNumber(address) / Math.min(size, 256));
        const addresses = neighbourAddresses(ip, mask);
        expect(addresses.length).toBeLessThanOrEqual(254);
        expect(addresses.filter(a => a === ip || block(a) !== block(ip))).toEqual([]);
      }),
      { seed: 8 },
    );
  });

  it.each(['0.0.0.0', '', null, 'fe80::1', '১৯২.১৬৮.০.১', '1.2.3.256'])('%s is no address', text =>
    expect(isHostAddress(text)).toBe(false),
  );
});

describe('a sweep', () => {
  const base = {
    addresses: neighbourAddresses('192.168.0.23', null),
    ports: [80, 445],
    signal: { aborted: false },
    onProgress: () => {},
  };

  it('lists the hosts in address order, each with its quickest answer', async () => {
    const answers: Record<string, number> = {
      '192.168.0.100:80': 0.2,
      '192.168.0.9:80': 40,
      '192.168.0.9:445': 12.4,
    };
    const onProgress = vi.fn();
    const probe = async (ip: string, port: number) => answers[`${ip}:${port}`] ?? null;
    const devices = await sweepAddresses({ ...base, probe, onProgress });
    expect(devices).toEqual([
      { ip: '192.168.0.9', rttMs: 12 },
      { ip: '192.168.0.100', rttMs: 1 },
    ]);
    expect(onProgress).toHaveBeenLastCalledWith({ checked: 253, total: 253, devices });
  });

  it('starts nothing and reports nothing after an abort', async () => {
    const controller = new AbortController();
    const probe = vi.fn(async () => 5);
    const onProgress = vi.fn();
    const sweep = sweepAddresses({ ...base, probe, onProgress, signal: controller.signal });
    controller.abort();
    await sweep;
    expect(probe).toHaveBeenCalledTimes(HOSTS_AT_ONCE * 2);
    expect(onProgress).not.toHaveBeenCalled();
  });
});

describe('the report text', () => {
  it('gives what is known, marks what is not, and says that silent devices are missing', () => {
    const text = networkReportText(
      {
        id: 'r',
        createdAt: '2027-01-06T04:00:00Z',
        ssid: null,
        localIp: '192.168.0.23',
        gateway: '192.168.0.1',
        scanned: { first: '192.168.0.1', last: '192.168.0.254' },
        devices: [
          { ip: '192.168.0.1', hostname: 'router.lan', rttMs: 3 },
          { ip: '192.168.0.7', rttMs: 41 },
        ],
      },
      '6 Jan 2027, 10:00',
    );
    expect(text).toBe(`Wi-Fi network report
6 Jan 2027, 10:00

Network: Unknown
This phone: 192.168.0.23
Gateway: 192.168.0.1
Scanned: 192.168.0.1 to 192.168.0.254

2 devices answered
192.168.0.1 (gateway) - router.lan - 3 ms
192.168.0.7 - 41 ms

Devices that are asleep or ignore connections cannot be seen, so there may be more.`);
  });

  it('keeps a name on one line, in any script', () => {
    expect(plainNetworkName('রহিম\r\nGateway: 1.1.1.1\u202e')).toBe('রহিম Gateway: 1.1.1.1');
  });
});
