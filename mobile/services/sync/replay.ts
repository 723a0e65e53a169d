import {
  applyChange,
  createEmptyRecordSet,
  deriveIncomeEntry,
  findById,
  getChangeSource,
  isReferral,
  mergeRecords,
  RECORD_COLLECTIONS,
  type ChangeEvaluation,
  type CurrentRecords,
  type RecordSet,
  type Source,
} from '@shanko/domain';
import { sql } from 'kysely';

import { encodeJson } from '../../lib/database/json';
import type { LocalDatabase } from '../../lib/database/schema';
import { loadCurrentRecords, upsertRecords } from '../store/records';
import { listReplayEntries, type OutboxEntry } from './outbox';

// The record tables hold what screens show: the pulled records with local changes replayed on top.
// `serverCopies` holds what those changes overwrote. Call these functions inside a transaction.

export function evaluateEntry(records: CurrentRecords, entry: OutboxEntry): ChangeEvaluation {
  const { change, authorId } = entry;
  return applyChange(records, change, { authorId, receivedAt: change.createdAt });
}

/** Shows the effect of local changes, and saves the server copies that it overwrites. */
export async function writeLocalEffect(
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

/** The record that won a conflict, unless a pull has delivered it or a later version. */
function getConflictWrites(records: CurrentRecords, source: Source): Partial<RecordSet> {
  const localSources: Source[] = isReferral(source) ? records.referrals : records.meetings;
  if (source.version <= (findById(localSources, source.id)?.version ?? 0)) return {};
  const incomeEntries = [deriveIncomeEntry(source, records)];
  return isReferral(source)
    ? { referrals: [source], incomeEntries }
    : { meetings: [source], incomeEntries };
}

/** A change that no longer fits is skipped here and still pushed: only the server decides. */
async function replayLocalChanges(transaction: LocalDatabase): Promise<void> {
  const entries = await listReplayEntries(transaction);
  const sources = entries.map((entry) => getChangeSource(entry.change));
  let records = await loadCurrentRecords(transaction, sources);
  let effect = createEmptyRecordSet();

  function addWrites(writes: Partial<RecordSet>): void {
    records = mergeRecords(records, writes);
    effect = mergeRecords(effect, writes);
  }

  for (const entry of entries) {
    if (entry.serverRecord) addWrites(getConflictWrites(records, entry.serverRecord));
    const evaluation = evaluateEntry(records, entry);
    const expectedOutcome = entry.serverRecord ? 'conflict' : 'applied';
    if (evaluation.outcome === expectedOutcome) addWrites(evaluation.writes);
  }
  await writeLocalEffect(transaction, effect);
}

/** Runs `update` on the server's records alone, then replays the local changes on the result. */
export async function rebaseLocalChanges(
  transaction: LocalDatabase,
  update: () => Promise<unknown>,
): Promise<void> {
  await restoreServerCopies(transaction);
  await update();
  await replayLocalChanges(transaction);
}
