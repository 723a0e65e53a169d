import type { LocalDatabase, SyncStateTable } from '../../lib/database/schema';

export function loadSyncState(database: LocalDatabase): Promise<SyncStateTable> {
  return database.selectFrom('syncState').selectAll().executeTakeFirstOrThrow();
}

export async function updateSyncState(
  database: LocalDatabase,
  values: Partial<SyncStateTable>,
): Promise<void> {
  await database.updateTable('syncState').set(values).execute();
}
