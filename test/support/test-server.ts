import { API_PREFIX } from '@shanko/domain';
import type { FastifyInstance } from 'fastify';

import { buildServer, type ServerOptions } from '../../server/app';
import { systemClock } from '../../server/context';
import type { Database } from '../../server/db/database';

export interface TestServer {
  server: FastifyInstance;
  /** The origin, for `/health` and Socket.IO. */
  url: string;
  /** The origin with the API prefix. */
  apiUrl: string;
  close(): Promise<void>;
}

export type TestServerOptions = Partial<ServerOptions>;

export function buildTestServer(
  database: Database,
  options: TestServerOptions,
): Promise<FastifyInstance> {
  return buildServer({
    database,
    clock: systemClock,
    // Every test client has the same address.
    authRequestsPerMinute: Number.MAX_SAFE_INTEGER,
    ...options,
  });
}

/** Starts the real server in this process, on a free loopback port. */
export async function startTestServer(
  database: Database,
  options: TestServerOptions = {},
): Promise<TestServer> {
  const server = await buildTestServer(database, options);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { server, url, apiUrl: `${url}${API_PREFIX}`, close: () => server.close() };
}
