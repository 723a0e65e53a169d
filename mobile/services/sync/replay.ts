import {
  applyChange,
  createEmptyRecordSet,
  getChangeSource,
  mergeRecords,
  RECORD_COLLECTIONS,
  type ChangeEvaluation,
  type CurrentRecords,
  type RecordSet,
} from '@shanko/domain';
import { sql } from 'kysely';

import { encodeJson } from '../../lib/database/json';
import type { LocalDatabase } from '../../lib/database/schema';
import { loadCurrentRecords, upsertRecords } from '../store/records';
import { listUnsentEntries, type OutboxEntry } from './outbox';

// The record tables hold what screens show: the server's records with the unsent changes applied.
// `serverCopies` holds what those changes overwrote. Call these functions inside a transaction.

export function evaluateEntry(records: CurrentRecords, entry: OutboxEntry): ChangeEvaluation {
  const { change, authorId } = entry;
  return applyChange(records, change, { authorId, receivedAt: change.createdAt });
}

/** Shows the effect of unsent changes, and saves the server copies that it overwrites. */
export async function writeUnsentEffect(
  transaction: LocalDatabase,
  writes: Partial<RecordSet>,
): Promise<void> {
  for (const collection of RECORD_COLLECTIONS) {
    const ids = writes[collection]?.map((record) => record.id);
    if (!ids?.length) continue;
    await sql`
      insert or ignore into serverCopies (collection, id, data)
      select ${collection}, ids.value, stored.data
      from json_each(${encodeJson(ids)}) as ids
      left join ${sql.table(collection)} as stored on stored.id = ids.value
    `.execute(transaction);
  }
  await upsertRecords(transaction, writes);
}

async function restoreServerCopies(transaction: LocalDatabase): Promise<void> {
  const rows = await transaction
    .selectFrom('serverCopies')
    .select('collection')
    .distinct()
    .execute();
  for (const { collection } of rows) {
    const table = sql.table(collection);
    await sql`
      delete from ${table} where id in (select id from serverCopies where collection = ${collection})
    `.execute(transaction);
    await sql`
      insert into ${table} (id, data)
      select id, data from serverCopies where collection = ${collection} and data is not null
    `.execute(transaction);
  }
  await transaction.deleteFrom('serverCopies').execute();
}

/** A change that no longer fits is skipped here and still pushed: only the server decides. */
async function replayUnsentChanges(transaction: LocalDatabase): Promise<void> {
  const unsentEntries = await listUnsentEntries(transaction, null);
  const entries = unsentEntries.filter((entry) => entry.status !== 'refused');
  const sources = entries.map((entry) => getChangeSource(entry.change));
  let records = await loadCurrentRecords(transaction, sources);
  let writes = createEmptyRecordSet();
  for (const entry of entries) {
    const evaluation = evaluateEntry(records, entry);
    if (evaluation.outcome !== 'applied') continue;
    records = mergeRecords(records, evaluation.writes);
    writes = mergeRecords(writes, evaluation.writes);
  }
  await writeUnsentEffect(transaction, writes);
}

/** Runs `update` on the server's records alone, then replays the changes that are still unsent. */
export async function rebaseUnsentChanges(
  transaction: LocalDatabase,
  update: () => Promise<unknown>,
): Promise<void> {
  await restoreServerCopies(transaction);
  await update();
  await replayUnsentChanges(transaction);
}
