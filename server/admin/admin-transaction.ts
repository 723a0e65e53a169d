import { sql } from 'kysely';

import type { DatabaseTransaction, Queryable } from '../db/database';

/** Serializes imports and transfers, so that what one has checked still holds when it writes. */
export function runAdminTransaction<Result>(
  database: Queryable,
  write: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext('shanko-admin'))`.execute(transaction);
    return write(transaction);
  });
}
