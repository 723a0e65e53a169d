import { sql } from 'kysely';
import pg from 'pg';

import { connectDatabase, type Database } from '../server/db/database';
import { migrateDatabase } from '../server/db/migrate';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

async function createDatabase(databaseUrl: string): Promise<void> {
  const maintenanceUrl = new URL(databaseUrl);
  const name = decodeURIComponent(maintenanceUrl.pathname.slice(1));
  maintenanceUrl.pathname = '/postgres';
  const maintenanceDatabase = connectDatabase(maintenanceUrl.href);
  await sql`create database ${sql.id(name)}`
    .execute(maintenanceDatabase)
    .finally(() => maintenanceDatabase.destroy());
}

async function isDatabaseMissing(database: Database): Promise<boolean> {
  try {
    await sql`select 1`.execute(database);
    return false;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_SQLSTATE) return true;
    throw error;
  }
}

/** Creates the database that `databaseUrl` names if it is missing, and migrates it. */
export async function openDevDatabase(databaseUrl: string): Promise<Database> {
  const database = connectDatabase(databaseUrl);
  if (await isDatabaseMissing(database)) await createDatabase(databaseUrl);
  await migrateDatabase(database);
  return database;
}
