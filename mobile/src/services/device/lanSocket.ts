import { Buffer } from 'buffer';
import TcpSocket from 'react-native-tcp-socket';
import type { LanSocket } from './lanTypes';

/**
 * Deadlines are kept in JavaScript, since iOS rounds the library's own down to whole seconds.
 * This one only frees Android's thread should that timer not run.
 */
const NATIVE_CONNECT_TIMEOUT_MS = 1000;

// The library reports errors as bare text: errno names on Android, their descriptions on iOS.
const REFUSED = /ECONNREFUSED|Connection refused/;
const CANNOT_SEND =
  /Interface wifi unreachable|Binding socket|E(PERM|ACCES|MFILE|NETUNREACH)|Network is (unreachable|down)|Too many open files|not permitted/;

function connect(host: string, port: number, onConnect: () => void): TcpSocket.Socket {
  // Android would otherwise use mobile data whenever the Wi-Fi has no internet.
  return TcpSocket.createConnection(
    { host, port, interface: 'wifi', connectTimeout: NATIVE_CONNECT_TIMEOUT_MS },
    onConnect,
  );
}

export const lanSocket: LanSocket = {
  probe: (ip, port, timeoutMs) =>
    new Promise((resolve, reject) => {
      const startedAt = performance.now();
      const socket = connect(ip, port, () => finish(performance.now() - startedAt));
      const deadline = setTimeout(() => finish(null), timeoutMs);

      function finish(elapsedMs: number | null): void {
        clearTimeout(deadline);
        socket.destroy();
        resolve(elapsedMs);
      }

      socket.on('error', error => {
        const reason = String(error);
        if (CANNOT_SEND.test(reason)) {
          reject(new Error(reason));
        }
        // Only a host that is there can refuse.
        finish(REFUSED.test(reason) ? performance.now() - startedAt : null);
      });
    }),

  exchange: ({ ip, port, request, isComplete, timeoutMs }) =>
    new Promise(resolve => {
      let received = Buffer.alloc(0);
      const socket = connect(ip, port, () => {
        if (!socket.destroyed) {
          socket.write(request);
        }
      });
      const deadline = setTimeout(() => finish(null), timeoutMs);

      function finish(reply: Buffer | null): void {
        clearTimeout(deadline);
        socket.destroy();
        resolve(reply);
      }

      socket.on('data', chunk => {
        received = Buffer.concat([received, Buffer.from(chunk)]);
        if (isComplete(received)) {
          finish(received);
        }
      });
      socket.on('error', () => finish(null));
      socket.on('close', () => finish(null));
    }),
};
