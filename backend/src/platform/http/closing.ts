import type { Socket } from 'node:net';
import { SECOND_MS } from '@school-wallet/contract';
import type { FastifyInstance } from 'fastify';

/** On a slow link, a request's first byte can come well after its connection opens. */
const FIRST_BYTE_GRACE_MS = 2 * SECOND_MS;

/**
 * Answers a function that stops the server. Node closes only the connections that are between two requests when it
 * starts to stop. The sweeps close the rest as they finish, and those that have never sent a byte.
 */
export function closerOf(app: FastifyInstance): () => Promise<void> {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));
  function closeUnused() {
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }
  return async () => {
    const sweeps = [
      setInterval(() => app.server.closeIdleConnections(), 100),
      setInterval(closeUnused, FIRST_BYTE_GRACE_MS),
    ];
    await app.close().finally(() => sweeps.forEach(clearInterval));
  };
}
