import { Kysely, sql, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';

import { MIGRATIONS } from './migrations';
import type { LocalDatabase } from './schema';
import { createSqliteDriver, type SqliteConnection } from './sqlite-driver';

export async function openDatabase(
  sqlite: SqliteConnection,
  migrations: string[][] = MIGRATIONS,
): Promise<LocalDatabase> {
  const database: LocalDatabase = new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createSqliteDriver(sqlite),
      createIntrospector: (kysely) => new SqliteIntrospector(kysely),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
  await sql`pragma journal_mode = wal`.execute(database);
  // A committed change must survive a battery that runs out.
  await sql`pragma synchronous = full`.execute(database);
  await migrateDatabase(database, migrations);
  return database;
}

async function migrateDatabase(database: LocalDatabase, migrations: string[][]): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  const pendingStatements = migrations.slice(rows[0]?.user_version).flat();
  if (pendingStatements.length === 0) return;

  await database.transaction().execute(async (transaction) => {
    for (const statement of pendingStatements) await sql.raw(statement).execute(transaction);
    await sql`pragma user_version = ${sql.lit(migrations.length)}`.execute(transaction);
  });
}
