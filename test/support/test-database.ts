import { sql, type RawBuilder } from 'kysely';
import { randomBytes } from 'node:crypto';

import { executeOnServer, UTF8_DATABASE_OPTIONS } from '../../dev/dev-database';
import { connectDatabase, type Database } from '../../server/db/database';
import { migrateDatabase } from '../../server/db/migrate';

export interface TestDatabase {
  name: string;
  url: string;
  database: Database;
  /** Closes `database` and drops it, even while other processes are connected to it. */
  drop(): Promise<void>;
}

/** The URL of database `name` on the server that DATABASE_URL names, or else on localhost. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost');
  url.pathname = `/${name}`;
  return url.href;
}

export function runMaintenanceStatement(statement: RawBuilder<unknown>): Promise<void> {
  return executeOnServer(getDatabaseUrl('postgres'), statement);
}

/** Creates a uniquely named database. `options` are those of CREATE DATABASE. */
export async function createDatabaseWithOptions(
  options: RawBuilder<unknown>,
): Promise<TestDatabase> {
  const name = `shanko_test_${randomBytes(8).toString('hex')}`;
  await runMaintenanceStatement(sql`create database ${sql.id(name)} ${options}`);
  const url = getDatabaseUrl(name);
  const database = connectDatabase(url);

  async function drop(): Promise<void> {
    await database.destroy();
    await runMaintenanceStatement(sql`drop database if exists ${sql.id(name)} with (force)`);
  }
  return { name, url, database, drop };
}

/** Creates a uniquely named copy of a database that has no connections. */
export function copyTestDatabase(templateName: string): Promise<TestDatabase> {
  return createDatabaseWithOptions(sql`template ${sql.id(templateName)}`);
}

/** Creates a uniquely named database with no tables. */
export function createEmptyDatabase(): Promise<TestDatabase> {
  return createDatabaseWithOptions(UTF8_DATABASE_OPTIONS);
}

/** Creates a uniquely named, migrated database. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const testDatabase = await createEmptyDatabase();
  try {
    await migrateDatabase(testDatabase.database);
  } catch (error) {
    await testDatabase.drop();
    throw error;
  }
  return testDatabase;
}
