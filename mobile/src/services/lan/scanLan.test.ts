import { Buffer } from 'buffer';
import { readFileSync } from 'fs';
import { Platform } from 'react-native';
import { fakeLan } from '../../../__mocks__/react-native-tcp-socket';
import { dnsAnswering } from '../../../test/lan';
import { scanLan } from './scanLan';

const network = {
  ssid: 'Rahim Home',
  localIp: '192.168.0.23',
  mask: '255.255.255.0',
  gateway: '192.168.0.1',
};

async function scan(signal = new AbortController().signal) {
  const startedAt = Date.now();
  const findings = scanLan(network, { signal, onProgress: () => {} }).then(({ devices }) => ({
    devices,
    elapsedMs: Date.now() - startedAt,
  }));
  await Promise.allSettled([findings, jest.runAllTimersAsync()]);
  return findings;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe.each(['android', 'ios'] as const)('a scan on %s', os => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', os));

  it('finds hosts that accept or refuse within 300 ms, on a Wi-Fi without internet', async () => {
    fakeLan.reset(
      {
        '192.168.0.1': { rttMs: 4, open: { 53: dnsAnswering({ '192.168.0.7': 'tv\n2.lan' }) } },
        '192.168.0.7': { rttMs: 35, open: { 80: () => null } },
        '192.168.0.8': { rttMs: 20, firewalled: true, open: { 445: () => null } },
        '192.168.0.9': { rttMs: 5, firewalled: true },
        '192.168.0.10': { rttMs: 301 },
        '192.168.0.254': { rttMs: 299 },
      },
      false,
    );
    expect((await scan()).devices).toEqual([
      { ip: '192.168.0.1', rttMs: 4 },
      { ip: '192.168.0.7', rttMs: 35, hostname: 'tv 2.lan' },
      { ip: '192.168.0.8', rttMs: 20 },
      { ip: '192.168.0.254', rttMs: 299 },
    ]);
    expect(fakeLan.unclosed()).toBe(0);
  });

  it("covers a silent subnet in 8 s of simulated time, inside the library's pool", async () => {
    fakeLan.reset();
    const { devices, elapsedMs } = await scan();
    expect(devices).toEqual([]);
    expect(elapsedMs).toBeLessThanOrEqual(8000);
    expect(new Set(fakeLan.attempts().map(attempt => attempt.split(':')[0])).size).toBe(253);
    expect(fakeLan.peakConnecting()).toBeLessThan(fakeLan.threads);
    expect(fakeLan.unclosed()).toBe(0);
  });

  it('fails, and does not report silence, when the Wi-Fi goes', async () => {
    fakeLan.reset();
    setTimeout(fakeLan.dropWifi, 1000);
    await expect(scan()).rejects.toThrow(/unreachable/);
  });
});

it.each([
  ['says nothing', () => null],
  ['answers with rubbish', () => Buffer.from([0, 3, 255, 255, 255])],
])('lists a full subnet without names, within 8 s, when the router %s', async (_case, dns) => {
  const hosts = Array.from({ length: 254 }, (_, i) => [`192.168.0.${i + 1}`, { rttMs: 290 }]);
  fakeLan.reset({ ...Object.fromEntries(hosts), '192.168.0.1': { rttMs: 4, open: { 53: dns } } });
  const { devices, elapsedMs } = await scan();
  expect(devices.filter(device => !device.hostname)).toHaveLength(253);
  expect(elapsedMs).toBeLessThanOrEqual(8000);
});

it('opens no socket after a cancel, and closes those that were open', async () => {
  fakeLan.reset({ '192.168.0.1': { rttMs: 299 } });
  const controller = new AbortController();
  let attemptsAtCancel = 0;
  setTimeout(() => {
    controller.abort();
    attemptsAtCancel = fakeLan.attempts().length;
  }, 450);
  await scan(controller.signal);
  expect(fakeLan.attempts()).toHaveLength(attemptsAtCancel);
  expect(fakeLan.unclosed()).toBe(0);
});

it('is tested against a pool of the size that the patch sets', () => {
  const patch = `${__dirname}/../../../../patches/react-native-tcp-socket+6.4.3.patch`;
  expect(readFileSync(patch, 'utf8')).toContain(`N_THREADS = ${fakeLan.threads};`);
});
