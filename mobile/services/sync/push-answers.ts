import type { ChangeResult } from '@shanko/domain';
import type { Updateable } from 'kysely';

import { encodeJson, toSqlList } from '../../lib/database/json';
import type { LocalDatabase, OutboxTable } from '../../lib/database/schema';
import type { OutboxEntry } from './outbox';
import { rebaseLocalChanges } from './replay';
import { updateSyncState } from './sync-state';

export interface Answer {
  entry: OutboxEntry;
  result: ChangeResult;
}

/** Takes answered changes out of the queue and shows their outcomes, in one transaction. */
export async function storeAnswers(
  database: LocalDatabase,
  answers: Answer[],
  seen: string,
): Promise<void> {
  await database.transaction().execute((transaction) =>
    rebaseLocalChanges(transaction, async () => {
      await writeOutcomes(transaction, answers);
      await updateSyncState(transaction, { seen });
    }),
  );
}

async function writeOutcomes(transaction: LocalDatabase, answers: Answer[]): Promise<void> {
  const appliedIds: string[] = [];
  const refusedSourceKeys = new Set<string>();
  for (const { entry, result } of answers) {
    const { id } = entry.change;
    if (result.outcome === 'applied') {
      appliedIds.push(id);
    } else if (result.outcome === 'conflict') {
      const conflictRecord = encodeJson(result.record);
      await markAnswered(transaction, [id], { state: 'conflict', conflictRecord });
    } else if (!refusedSourceKeys.has(entry.sourceKey)) {
      // Later refusals on this source follow from the first. Those changes stay queued behind it.
      refusedSourceKeys.add(entry.sourceKey);
      await markAnswered(transaction, [id], { state: 'refused', error: result.error.code });
    }
  }
  await markAnswered(transaction, appliedIds, { state: 'applied', isReviewed: 0 });
}

async function markAnswered(
  transaction: LocalDatabase,
  ids: string[],
  outcome: Updateable<OutboxTable>,
): Promise<void> {
  // A change that was sent once needs no colleague's review to be sent again.
  await transaction
    .updateTable('outbox')
    .set({ ...outcome, attempts: 0, isReleased: 1 })
    .where('id', 'in', toSqlList(ids))
    .execute();
}
