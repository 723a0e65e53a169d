import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';

export type SqliteValue = string | number | null;

/** The part of expo-sqlite's async API that the app uses. */
export interface SqliteConnection {
  getAllAsync<Row>(statement: string, parameters: SqliteValue[]): Promise<Row[]>;
  isInTransactionAsync(): Promise<boolean>;
  closeAsync(): Promise<void>;
}

/**
 * A Kysely driver that lends its one connection to one caller at a time. Without the queue, an
 * unrelated statement could run inside another caller's transaction and be rolled back with it.
 */
export function createSqliteDriver(sqlite: SqliteConnection): Driver {
  let queueTail = Promise.resolve();
  let releaseLock: (() => void) | undefined;

  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      return { rows: await sqlite.getAllAsync<Row>(sql, parameters as SqliteValue[]) };
    },
    streamQuery() {
      throw new Error('The SQLite driver does not support streaming.');
    },
  };

  return {
    async init() {},
    async acquireConnection() {
      const previousHolder = queueTail;
      let resolveTail: (() => void) | undefined;
      queueTail = new Promise((resolve) => (resolveTail = resolve));
      await previousHolder;
      releaseLock = resolveTail;
      return connection;
    },
    async releaseConnection() {
      releaseLock?.();
    },
    async beginTransaction() {
      await sqlite.getAllAsync('begin', []);
    },
    async commitTransaction() {
      await sqlite.getAllAsync('commit', []);
    },
    async rollbackTransaction() {
      // SQLite rolls back by itself on a full disk. A second rollback would mask that error.
      if (await sqlite.isInTransactionAsync()) await sqlite.getAllAsync('rollback', []);
    },
    destroy: () => sqlite.closeAsync(),
  };
}

export function isDiskFullError(error: unknown): boolean {
  return error instanceof Error && error.message.includes('database or disk is full');
}
