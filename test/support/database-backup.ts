import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../../server/db/database';

/** Every row of each table that holds clinic data, stamps and tokens included. */
export type DatabaseBackup = { table: string; rowsJson: string }[];

export async function createBackup(database: Database): Promise<DatabaseBackup> {
  const { rows: tables } = await sql<{ name: string }>`
    select table_name as name from information_schema.columns
    where table_schema = current_schema() and column_name = 'clinic_id'
    union select 'clinics'
  `.execute(database);
  const dumps = tables.map(
    ({ name }) => sql`
      select ${sql.lit(name)} as table, coalesce(jsonb_agg(stored), '[]')::text as rows_json
      from ${sql.table(name)} as stored`,
  );
  const query = sql<DatabaseBackup[number]>`${sql.join(dumps, sql` union all `)}`;
  return (await query.execute(database)).rows;
}

// Foreign keys are checked at the end of a statement, so one statement needs no table order.
function combineStatements(statements: RawBuilder<unknown>[]): RawBuilder<unknown> {
  const parts = statements.map((part, index) => sql`${sql.id(`part${index}`)} as (${part})`);
  return sql`with ${sql.join(parts)} select`;
}

/** Like `pg_restore --data-only --disable-triggers` into emptied tables, while the server runs. */
export async function restoreBackup(database: Database, backup: DatabaseBackup): Promise<void> {
  const tables = backup.map(({ table }) => sql.table(table));
  const inserts = backup.map(
    ({ table, rowsJson }) => sql`
      insert into ${sql.table(table)}
      select * from jsonb_populate_recordset(null::${sql.table(table)}, ${rowsJson})`,
  );
  const statements = [
    ...tables.map((table) => sql`alter table ${table} disable trigger user`),
    combineStatements(tables.map((table) => sql`delete from ${table}`)),
    combineStatements(inserts),
    ...tables.map((table) => sql`alter table ${table} enable trigger user`),
  ];
  await database.transaction().execute(async (transaction) => {
    for (const statement of statements) await statement.execute(transaction);
  });
}
