import fastifyStatic from '@fastify/static';
import { API_PREFIX } from '@shanko/domain';
import type { FastifyInstance } from 'fastify';

import type { ServerOptions } from '../../server/app';
import type { Database } from '../../server/db/database';
import type { MailMessage, SmsMessage } from '../../server/messaging/senders';
import { createTestDatabase } from './test-database';
import { buildTestServer } from './test-server';
import { WEB_EXPORT_DIRECTORY } from './web-export';

export interface AppServer {
  /** The origin of both the app and the API. */
  url: string;
  database: Database;
  /** Every mail and SMS that the server has sent, oldest first. */
  sentMessages: (MailMessage | SmsMessage)[];
  /** Stops the server and drops its database. */
  close(): Promise<void>;
}

async function serveWebExport(server: FastifyInstance): Promise<void> {
  // A phone reads these files from its own storage, so compressing them would only add time.
  server.addHook('onRequest', async (request) => {
    delete request.headers['accept-encoding'];
  });
  await server.register(fastifyStatic, { root: WEB_EXPORT_DIRECTORY, wildcard: false });
  server.get('/*', (request, reply) => {
    const isAppRoute =
      !request.url.startsWith(API_PREFIX) && request.headers.accept?.includes('html');
    return isAppRoute ? reply.sendFile('index.html') : reply.callNotFound();
  });
}

/** Serves the real API, on a new database, and the last `exportWebApp()` on one free port. */
export async function startAppServer(
  options: Partial<ServerOptions> = {},
  createDatabase = () => createTestDatabase(),
): Promise<AppServer> {
  const { database, drop } = await createDatabase();
  const sentMessages: AppServer['sentMessages'] = [];
  async function recordMessage(message: MailMessage | SmsMessage): Promise<void> {
    sentMessages.push(message);
  }

  const server = await buildTestServer(database, {
    mailer: { sendMail: recordMessage },
    smsSender: { sendSms: recordMessage },
    ...options,
  });
  await server.register(serveWebExport);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, database, sentMessages, close: () => server.close().finally(drop) };
}
