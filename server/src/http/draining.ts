import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const GRACE_MS = 20_000;
const SWEEP_MS = 50;

/**
 * Lets a closing server finish its requests and no more. Node drops only the connections that are
 * idle at that instant, and would wait on those that fall idle later or have never spoken.
 */
export function drainOnClose(app: FastifyInstance): void {
  const { server } = app;
  const sockets = new Set<Socket>();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  app.addHook('preClose', async () => {
    const deadline = performance.now() + GRACE_MS;
    const sweep = setInterval(() => {
      server.closeIdleConnections();
      for (const socket of sockets) {
        if (socket.bytesRead === 0 || performance.now() > deadline) {
          socket.destroy();
        }
      }
      if (sockets.size === 0) {
        clearInterval(sweep);
      }
    }, SWEEP_MS).unref();
  });
}
