import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../context';
import type { Queryable } from '../db/database';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

export async function deleteExpiredRows(database: Queryable, now: Date): Promise<void> {
  for (const table of ['sessionTokens', 'attemptCounters', 'passwordCodes'] as const) {
    await database.deleteFrom(table).where('expiresAt', '<=', now.toISOString()).execute();
  }
}

export function scheduleExpiryCleanup(
  server: FastifyInstance,
  { database, clock }: ServerContext,
): void {
  const timer = setInterval(() => {
    deleteExpiredRows(database, clock.now()).catch((error: unknown) =>
      server.log.warn({ err: error }, 'failed to delete expired rows'),
    );
  }, CLEANUP_INTERVAL_MS);
  server.addHook('onClose', async () => clearInterval(timer));
}
