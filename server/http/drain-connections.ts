import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * Node closes only the connections that are idle when `close()` begins. One whose request ends
 * later would hold the server open until its keep-alive timeout.
 */
export function drainConnectionsOnClose(server: FastifyInstance): void {
  let timer: NodeJS.Timeout | undefined;
  server.addHook('preClose', async () => {
    timer = setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  });
  server.addHook('onClose', async () => clearInterval(timer));
}
