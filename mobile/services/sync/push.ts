import { MAX_CHANGES_PER_PUSH, type Change, type PushResponse } from '@shanko/domain';

import { toSqlList } from '../../lib/database/json';
import { NetworkError } from '../../lib/http/errors';
import type { ClinicContext } from '../dependencies';
import { isSendable, listUnsentEntries, type UnsentEntry } from './outbox';
import { storeAnswers, type Answer } from './push-answers';
import { isRetryableError } from './sync-errors';
import { loadSyncState } from './sync-state';

/** The changes of the next push request, oldest first. */
export async function loadNextBatch({
  database,
  providerId,
}: ClinicContext): Promise<UnsentEntry[]> {
  const entries = await listUnsentEntries(database, providerId);
  return entries.filter((entry) => isSendable(entry.status)).slice(0, MAX_CHANGES_PER_PUSH);
}

export async function pushBatch(context: ClinicContext, batch: UnsentEntry[]): Promise<void> {
  const { api, database, providerId, token } = context;
  const { seen } = await loadSyncState(database);
  const changes = batch.map(({ change, authorId }): Change =>
    authorId === providerId ? change : { ...change, authorId },
  );
  try {
    const response = await api.push(token, { changes, seen: seen ?? undefined });
    await storeAnswers(database, matchResults(batch, response), response.seen);
  } catch (error) {
    if (isRetryableError(error)) await recordFailedAttempt(context, changes);
    throw error;
  }
}

function matchResults(batch: UnsentEntry[], { results }: PushResponse): Answer[] {
  return batch.map((entry, index) => {
    const result = results[index];
    if (result?.id !== entry.change.id) {
      throw new NetworkError(`results[${index}] does not answer change ${entry.change.id}.`);
    }
    return { entry, result };
  });
}

async function recordFailedAttempt(
  { database, clock }: ClinicContext,
  changes: Change[],
): Promise<void> {
  await database
    .updateTable('outbox')
    .set((builder) => ({
      attempts: builder('attempts', '+', 1),
      lastAttemptAt: clock.getDeviceTimeMs(),
    }))
    .where('id', 'in', toSqlList(changes.map((change) => change.id)))
    .execute();
}
