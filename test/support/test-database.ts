import { sql, type RawBuilder } from 'kysely';
import { randomBytes } from 'node:crypto';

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

/** Runs a statement, such as CREATE DATABASE, from the `postgres` maintenance database. */
export async function runMaintenanceStatement(statement: RawBuilder<unknown>): Promise<void> {
  const maintenanceDatabase = connectDatabase(getDatabaseUrl('postgres'));
  try {
    await statement.execute(maintenanceDatabase);
  } finally {
    await maintenanceDatabase.destroy();
  }
}

/** Creates a uniquely named copy of a database that has no connections. */
export async function copyTestDatabase(templateName: string): Promise<TestDatabase> {
  const name = `shanko_test_${randomBytes(8).toString('hex')}`;
  await runMaintenanceStatement(
    sql`create database ${sql.id(name)} template ${sql.id(templateName)}`,
  );
  const url = getDatabaseUrl(name);
  const database = connectDatabase(url);

  async function drop(): Promise<void> {
    await database.destroy();
    await runMaintenanceStatement(sql`drop database if exists ${sql.id(name)} with (force)`);
  }
  return { name, url, database, drop };
}

/** Creates a uniquely named database with no tables. */
export function createEmptyDatabase(): Promise<TestDatabase> {
  return copyTestDatabase('template1');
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
