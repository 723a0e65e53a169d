import { getChangeSource, type SourceReference } from '@shanko/domain';
import { sql } from 'kysely';

import { toSqlList } from '../../lib/database/json';
import type { LocalDatabase } from '../../lib/database/schema';
import { loadCurrentRecords, SYNCED_TABLES, type RecordsByTable } from '../store/records';
import { ANSWERED_STATES, listUnsentEntries } from './outbox';
import { updateSyncState } from './sync-state';

const SOURCE_TABLES = { referral: 'referrals', meeting: 'meetings' } as const;

/**
 * Reacts to a server that was restored from a backup: queues the answered changes again and
 * restarts the download. Records stay on screen, marked stale, until the download is complete.
 */
export async function startBackupRecovery(database: LocalDatabase): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('outbox')
      .set({ state: 'queued', conflictRecord: null, confirmedAt: null })
      .where('state', 'in', ANSWERED_STATES)
      .execute();
    for (const table of SYNCED_TABLES) {
      await sql`
        insert or ignore into staleRecords (collection, id)
        select ${table}, id from ${sql.table(table)}
      `.execute(transaction);
    }
    await updateSyncState(transaction, { since: null, seen: null, isHistoryComplete: 0 });
  });
}

export async function hasStaleRecords(database: LocalDatabase): Promise<boolean> {
  const row = await database.selectFrom('staleRecords').select('id').limit(1).executeTakeFirst();
  return row !== undefined;
}

export async function unmarkStaleRecords(
  transaction: LocalDatabase,
  pulledRecords: RecordsByTable,
): Promise<void> {
  for (const table of SYNCED_TABLES) {
    const ids = pulledRecords[table]?.map((record) => record.id) ?? [];
    await transaction
      .deleteFrom('staleRecords')
      .where('collection', '=', table)
      .where('id', 'in', toSqlList(ids))
      .execute();
  }
}

/** The referrals and meetings that unsent changes refer to and the restored server lacks. */
async function listMissingSources(transaction: LocalDatabase): Promise<SourceReference[]> {
  const entries = await listUnsentEntries(transaction, null);
  const sources = entries.map((entry) => getChangeSource(entry.change));
  const staleRows = await transaction
    .selectFrom('staleRecords')
    .selectAll()
    .where('id', 'in', toSqlList(sources.map((source) => source.sourceId)))
    .execute();
  return sources.filter(({ sourceType, sourceId }) =>
    staleRows.some((row) => row.collection === SOURCE_TABLES[sourceType] && row.id === sourceId),
  );
}

/** Deletes the records that the restored server lacks, except those that unsent changes need. */
export async function deleteStaleRecords(transaction: LocalDatabase): Promise<void> {
  const records = await loadCurrentRecords(transaction, await listMissingSources(transaction));
  const mhvs = [...records.referrals, ...records.meetings].map(({ mhvId }) => ({ id: mhvId }));
  const neededRecords: RecordsByTable = { ...records, mhvs };
  for (const table of SYNCED_TABLES) {
    const neededIds = toSqlList(neededRecords[table]?.map((record) => record.id) ?? []);
    const unneededRows = sql`staleRecords where collection = ${table} and id not in ${neededIds}`;
    await sql`delete from ${sql.table(table)} where id in (select id from ${unneededRows})`.execute(
      transaction,
    );
    await sql`delete from ${unneededRows}`.execute(transaction);
  }
}
