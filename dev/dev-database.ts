import { sql, type RawBuilder } from 'kysely';
import pg from 'pg';

import { connectDatabase, type Database } from '../server/db/database';
import { migrateDatabase } from '../server/db/migrate';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

/** For CREATE DATABASE. A server's default encoding may be unable to store Bangla. */
export const UTF8_DATABASE_OPTIONS = sql`template template0 encoding 'UTF8'`;

/** Runs a statement, such as CREATE DATABASE, in the `postgres` database of the same server. */
export async function executeOnServer(
  databaseUrl: string,
  statement: RawBuilder<unknown>,
): Promise<void> {
  const maintenanceUrl = new URL(databaseUrl);
  maintenanceUrl.pathname = '/postgres';
  const maintenanceDatabase = connectDatabase(maintenanceUrl.href);
  await statement.execute(maintenanceDatabase).finally(() => maintenanceDatabase.destroy());
}

function createDatabase(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return executeOnServer(
    databaseUrl,
    sql`create database ${sql.id(name)} ${UTF8_DATABASE_OPTIONS}`,
  );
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
