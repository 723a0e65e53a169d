import { sql } from 'kysely';
import sqlite, { type Database } from 'node-sqlite3-wasm';

import type { LocalDatabase } from '../../mobile/lib/database/schema';
import type { SqliteConnection } from '../../mobile/lib/database/sqlite-driver';

export type SqliteFile = Database;

/** A real SQLite database in memory. Like a file, it outlives the connections to it. */
export function createSqliteFile(): SqliteFile {
  return new sqlite.Database(':memory:');
}

/** `beforeStatement` can throw to fail a statement without running it. */
export function connectSqlite(
  file: SqliteFile = createSqliteFile(),
  beforeStatement: () => void = () => {},
): SqliteConnection {
  return {
    async getAllAsync<Row>(statement: string, parameters: (string | number | null)[]) {
      beforeStatement();
      return file.all(statement, parameters) as Row[];
    },
    isInTransactionAsync: async () => file.inTransaction,
    closeAsync: async () => file.close(),
  };
}

/** Makes SQLite report a full disk once the database has grown by `freePageCount` pages. */
export async function limitFreePages(
  database: LocalDatabase,
  freePageCount: number,
): Promise<void> {
  const { rows } = await sql<{ page_count: number }>`pragma page_count`.execute(database);
  const maxPageCount = (rows[0]?.page_count ?? 0) + freePageCount;
  await sql`pragma max_page_count = ${sql.lit(maxPageCount)}`.execute(database);
}
