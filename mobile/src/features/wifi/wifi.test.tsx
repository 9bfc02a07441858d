import { act, screen } from '@testing-library/react-native';
import { MAX_NETWORK_REPORTS } from '@workforce/domain';
import { Share } from 'react-native';
import { fakeGateway } from '../../../__mocks__/react-native-network-info';
import { fakeLan } from '../../../__mocks__/react-native-tcp-socket';
import { anAccount, phone, testApp } from '../../../test/app';
import { dnsAnswering } from '../../../test/lan';
import { listReports, newReport, saveReport } from '../../services/lan/savedReports';

const home = { ssid: 'Rahim Home', ipAddress: '192.168.0.23', subnet: '255.255.255.0' };
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

function joinWifi({ internet = true } = {}) {
  phone.network.set(internet ? 'wifi' : 'cellular', home);
  fakeGateway.set('192.168.0.1');
  fakeLan.reset(
    {
      '192.168.0.1': { rttMs: 4, open: { 53: dnsAnswering({ '192.168.0.107': 'smart-tv.lan' }) } },
      '192.168.0.107': { rttMs: 38 },
    },
    internet,
  );
}

async function scanned(app = testApp()) {
  await app.start('WifiScan');
  await app.tap('Scan network');
  await wait(8000);
  return app;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-06T10:00:00+06:00') });
  phone.permissions.set('location', 'granted');
});

test('acceptance check 10: a scan lists the devices, and its report opens in the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  joinWifi();
  const app = await scanned();

  for (const text of ['Rahim Home', '192.168.0.23', '192.168.0.107', 'smart-tv.lan', '38 ms']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await app.tap('Create report');
  await app.tap('Share');

  expect(share.mock.calls[0]![0].message).toBe(`Wi-Fi network report
6 Jan 2027, 10:00 AM

Network: Rahim Home
This phone: 192.168.0.23
Gateway: 192.168.0.1
Scanned: 192.168.0.1 to 192.168.0.254

2 devices answered
192.168.0.1 (gateway) - 4 ms
192.168.0.107 - smart-tv.lan - 38 ms

Devices that are asleep or ignore connections cannot be seen, so there may be more.`);
});

test('on mobile data it asks for Wi-Fi, then scans one that has no internet', async () => {
  phone.network.set('cellular', { ipAddress: '0.0.0.0' });
  const app = testApp();
  await app.start('WifiScan');
  expect(await screen.findByText('Connect to Wi-Fi to scan')).toBeOnTheScreen();
  expect(screen.queryByText('Scan network')).toBeNull();

  joinWifi({ internet: false });
  app.server.offline = true;
  await app.tap('Scan network');
  await wait(8000);
  expect(screen.getByText('2 devices answered')).toBeOnTheScreen();
});

test('a name and gateway that the phone withholds are unknown, not guessed', async () => {
  joinWifi();
  fakeGateway.set(null);
  phone.permissions.set('location', 'unasked');
  const app = testApp();
  await app.start('WifiScan');
  expect(await screen.findByText('Network name unknown')).toBeOnTheScreen();
  expect(screen.getByText('Unknown')).toBeOnTheScreen();

  await app.tap('Allow location');
  expect(await screen.findByText('Rahim Home')).toBeOnTheScreen();
});

test.each([
  ['Cancel', (app: ReturnType<typeof testApp>) => app.tap('Cancel')],
  ['leaving the app', (app: ReturnType<typeof testApp>) => app.moveTo('background')],
])('%s stops the scan, keeps what it found and offers no report', async (_how, stop) => {
  joinWifi();
  const app = testApp();
  await app.start('WifiScan');
  await app.tap('Scan network');
  await wait(1000);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 18 });

  await stop(app);
  const attempts = fakeLan.attempts().length;
  await wait(8000);
  expect(screen.getByText('Scan stopped')).toBeOnTheScreen();
  expect(screen.getByText('1 device answered so far')).toBeOnTheScreen();
  expect(screen.queryByText('Create report')).toBeNull();
  expect(fakeLan.attempts()).toHaveLength(attempts);
});

test('a scan that ends on another network makes no report', async () => {
  joinWifi();
  setTimeout(() => phone.network.set('wifi', { ...home, ipAddress: '10.0.0.5' }), 3000);
  await scanned();
  expect(screen.getByText('The scan could not finish')).toBeOnTheScreen();
  expect(screen.queryByText('Create report')).toBeNull();
});

test('a report that cannot be saved says so, and is saved once by trying again', async () => {
  joinWifi();
  const app = await scanned();
  phone.storage.failWrites(true);
  await app.tap('Create report');
  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();

  phone.storage.failWrites(false);
  await app.tap('Create report');
  expect(app.currentRoute()?.name).toBe('WifiReport');
  await app.tap('Back');
  await app.tap('Create report');
  expect(await listReports(app.account)).toHaveLength(1);
});

test('reports outlast a restart, and belong to one user of one organisation', async () => {
  joinWifi();
  const app = await scanned();
  await app.tap('Create report');
  await app.launch();
  await screen.findByRole('tab', { name: 'Home' });
  await app.open('WifiReports');
  await app.tap(/Rahim Home/);
  expect(await screen.findByText('smart-tv.lan')).toBeOnTheScreen();

  const { user, organisation } = app.account;
  expect(await listReports(anAccount({}, { id: organisation.id }))).toEqual([]);
  expect(await listReports(anAccount({ id: user.id }))).toEqual([]);
});

test('past the limit, the oldest report makes room', async () => {
  const account = anAccount();
  const findings = {
    localIp: '10.0.0.2',
    gateway: null,
    scanned: { first: '10.0.0.1', last: '10.0.0.254' },
    devices: [],
  };
  for (let i = 0; i <= MAX_NETWORK_REPORTS; i++) {
    jest.setSystemTime(Date.now() + 1000);
    await saveReport(account, newReport({ ...findings, ssid: `Network ${i}` }));
  }
  const names = (await listReports(account)).map(({ ssid }) => ssid);
  expect([names.length, names[0], names.at(-1)]).toEqual([100, 'Network 100', 'Network 1']);
});
