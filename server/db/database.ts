import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import { userInfo } from 'node:os';
import pg from 'pg';
import Cursor from 'pg-cursor';

import type { Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 30_000;

/** A database or one of its transactions. */
export type Queryable = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

/** Exposes its pool for what Kysely cannot do: prepared statements and LISTEN. */
export class Database extends Kysely<Tables> {
  readonly pool: pg.Pool;

  constructor(pool: pg.Pool) {
    super({
      dialect: new PostgresDialect({ pool, cursor: Cursor }),
      plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });
    this.pool = pool;
  }

  // Kysely ends the pool only if it has run a query itself.
  override async destroy(): Promise<void> {
    if (!this.pool.ending) await this.pool.end();
  }
}

function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(NUMERIC, Number);
  parsers.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  return parsers;
}

// pg takes its default user from USER, which containers and service managers leave unset.
function addDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (url.username || url.searchParams.has('user') || process.env.PGUSER) return databaseUrl;
  url.searchParams.set('user', userInfo().username);
  return url.href;
}

/** Connections open on demand. Close them with `destroy()`. */
export function connectDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: addDefaultUser(databaseUrl),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types: createTypeParsers(),
  });
  // An unhandled error event would end the process. The pool replaces a dropped connection, and
  // a query that was using it rejects.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Database(pool);
}
