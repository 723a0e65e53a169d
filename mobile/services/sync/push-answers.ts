import {
  createEmptyRecordSet,
  getChangeSource,
  mergeRecords,
  type ChangeResult,
} from '@shanko/domain';
import type { Updateable } from 'kysely';

import { encodeJson, toSqlList } from '../../lib/database/json';
import type { LocalDatabase, OutboxTable } from '../../lib/database/schema';
import { loadCurrentRecords, upsertRecords } from '../store/records';
import { getAnswerEffect } from './answer-effect';
import type { OutboxEntry } from './outbox';
import { rebaseUnsentChanges } from './replay';
import { updateSyncState } from './sync-state';

export interface Answer {
  entry: OutboxEntry;
  result: ChangeResult;
}

/** Takes answered changes out of the queue and writes their effects, in one transaction. */
export async function storeAnswers(
  database: LocalDatabase,
  answers: Answer[],
  seen: string,
): Promise<void> {
  await database.transaction().execute((transaction) =>
    rebaseUnsentChanges(transaction, async () => {
      await writeEffects(transaction, answers);
      await writeOutcomes(transaction, answers);
      await updateSyncState(transaction, { seen });
    }),
  );
}

async function writeEffects(transaction: LocalDatabase, answers: Answer[]): Promise<void> {
  const sources = answers.map(({ entry }) => getChangeSource(entry.change));
  let records = await loadCurrentRecords(transaction, sources);
  let writes = createEmptyRecordSet();
  for (const { entry, result } of answers) {
    const effect = getAnswerEffect(records, entry, result);
    records = mergeRecords(records, effect);
    writes = mergeRecords(writes, effect);
  }
  await upsertRecords(transaction, writes);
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
  await markAnswered(transaction, appliedIds, { state: 'applied' });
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
