import { sql } from 'kysely';

import type { DatabaseTransaction, Queryable } from './database';
import { isAnyOf } from './expressions';

/**
 * Must precede a transaction's first write to these clinics. The stamping trigger takes the same
 * locks, but only after the row's lock, and that order can deadlock with another writer.
 */
export async function lockClinicClocks(
  transaction: DatabaseTransaction,
  clinicIds: string[],
): Promise<void> {
  await transaction
    .selectFrom('clinicClocks')
    .select('clinicId')
    .where(isAnyOf('clinicId', clinicIds))
    .orderBy('clinicId')
    .forUpdate()
    .execute();
}

/** Runs `write` in a transaction that is the clinic's only writer until it ends. */
export function runClinicTransaction<Result>(
  database: Queryable,
  clinicId: string,
  write: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    // Otherwise a host that loses power would hold the lock until its TCP connection times out.
    await sql`set local idle_in_transaction_session_timeout = '60s'`.execute(transaction);
    await lockClinicClocks(transaction, [clinicId]);
    return write(transaction);
  });
}

/** Runs `read` in a transaction whose queries all see the same committed state. */
export function runSnapshotTransaction<Result>(
  database: Queryable,
  read: (snapshot: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(read);
}
