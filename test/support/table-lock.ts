import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';

import type { Database } from '../../server/db/database';
import { POLL_OPTIONS } from './server-fixture';

/** Holds writers of `table` in the middle of their transactions until `release` is called. */
export async function blockTableWrites(database: Database, table: string) {
  const transaction = await database.startTransaction().execute();
  await sql`lock table ${sql.table(table)} in share mode`.execute(transaction);

  async function release(): Promise<void> {
    if (!transaction.isRolledBack) await transaction.rollback().execute();
  }
  onTestFinished(release);

  async function findBlockedBackendId(): Promise<number | undefined> {
    const { rows } = await sql<{ pid: number }>`
      select pid from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))
    `.execute(transaction);
    return rows[0]?.pid;
  }

  /** Returns the process id of the blocked writer's backend. */
  async function waitForBlockedWriter(): Promise<number | undefined> {
    await expect.poll(findBlockedBackendId, POLL_OPTIONS).toBeDefined();
    return findBlockedBackendId();
  }
  return { waitForBlockedWriter, release };
}
