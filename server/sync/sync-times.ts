import type { FastifyInstance } from 'fastify';

import type { Session } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { Queryable } from '../db/database';
import { isAnyOf } from '../db/expressions';

const LAST_SYNC_RESOLUTION_MS = 60_000;
const FLUSH_DELAY_MS = 100;

export type SyncTimeRecorder = (session: Session) => void;

async function updateSyncTimes(
  database: Queryable,
  providerIds: string[],
  now: Date,
): Promise<void> {
  // Waiting for a row could deadlock with an import. The provider's next pull makes up for a skip.
  const unlockedIds = database
    .selectFrom('providers')
    .select('id')
    .where(isAnyOf('id', providerIds))
    .forNoKeyUpdate()
    .skipLocked();
  await database
    .updateTable('providers')
    .set({ lastSyncAt: now.toISOString() })
    .where('id', 'in', unlockedIds)
    .execute();
}

/** Writes `lastSyncAt` in batches. A commit for each pull would cost more than the pull itself. */
export function createSyncTimeRecorder(
  server: FastifyInstance,
  { database, clock }: ServerContext,
): SyncTimeRecorder {
  const queuedProviderIds: string[] = [];

  async function flushQueue(): Promise<void> {
    if (queuedProviderIds.length === 0) return;
    await updateSyncTimes(database, queuedProviderIds.splice(0), clock.now()).catch(
      (error: unknown) => server.log.warn({ err: error }, 'failed to record sync times'),
    );
  }
  server.addHook('onClose', flushQueue);

  return ({ providerId, lastSyncAt }) => {
    const elapsedMs = lastSyncAt ? clock.now().getTime() - Date.parse(lastSyncAt) : Infinity;
    if (elapsedMs < LAST_SYNC_RESOLUTION_MS) return;
    if (queuedProviderIds.length === 0) setTimeout(flushQueue, FLUSH_DELAY_MS);
    queuedProviderIds.push(providerId);
  };
}
