import { once } from 'events';
import net from 'net';
import { dnsAnswering } from '../../../test/lan';
import { scanLan } from './scanLan';

const mockOwnEndpoints = new Set<string>();

// Node's sockets have the library's interface. They may reach only what this test has bound.
jest.mock('react-native-tcp-socket', () => ({
  createConnection({ host, port }: { host: string; port: number }, onConnect: () => void) {
    if (!mockOwnEndpoints.has(`${host}:${port}`)) {
      throw new Error(`${host}:${port} is not one of this test's listeners.`);
    }
    return jest.requireActual('net').createConnection({ host, port }, onConnect);
  },
}));

const servers: net.Server[] = [];

async function listen(host: string, port: number, onSocket: (socket: net.Socket) => void) {
  const server = net.createServer(socket => onSocket(socket.on('error', () => {})));
  servers.push(server);
  await once(server.listen(port, host), 'listening');
  const bound = (server.address() as net.AddressInfo).port;
  mockOwnEndpoints.add(`${host}:${bound}`);
  return { server, port: bound };
}

const close = (server: net.Server) => new Promise(resolve => server.close(resolve));

// The deadlines stand still, so a busy machine cannot turn an answer into silence.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'performance'] }));
// Closing waits for every connection to end, so this also fails if the scanner leaves one open.
afterEach(() => Promise.all(servers.map(close)));

it('finds and names loopback listeners over real sockets', async () => {
  const accepted: string[] = [];
  const accept = (socket: net.Socket) => accepted.push(socket.resume().localAddress!);
  const { port } = await listen('127.8.0.1', 0, accept);
  await listen('127.8.0.3', port, accept);
  await listen('127.8.0.4', port, accept);
  await listen('127.8.0.5', port, accept);
  await close((await listen('127.8.0.6', port, accept)).server);

  const answer = dnsAnswering({ '127.8.0.1': 'router.lan', '127.8.0.4': 'camera.lan' });
  const dns = await listen('127.8.0.1', 0, socket =>
    socket.setNoDelay().on('data', request => {
      const reply = answer(request);
      socket.write(reply.subarray(0, 1), () => setImmediate(() => socket.end(reply.subarray(1))));
    }),
  );

  const { devices, scanned } = await scanLan(
    { ssid: null, localIp: '127.8.0.2', mask: '255.255.255.248', gateway: '127.8.0.1' },
    { signal: new AbortController().signal, onProgress() {}, ports: [port], dnsPort: dns.port },
  );

  const rttMs = expect.any(Number);
  expect(scanned).toEqual({ first: '127.8.0.1', last: '127.8.0.6' });
  expect(devices).toEqual([
    { ip: '127.8.0.1', hostname: 'router.lan', rttMs },
    { ip: '127.8.0.3', rttMs },
    { ip: '127.8.0.4', hostname: 'camera.lan', rttMs },
    { ip: '127.8.0.5', rttMs },
    { ip: '127.8.0.6', rttMs },
  ]);
  expect(accepted.sort()).toEqual(['127.8.0.1', '127.8.0.3', '127.8.0.4', '127.8.0.5']);
});
