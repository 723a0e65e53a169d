import { sql, type RawBuilder } from 'kysely';

import { decodeJson, type JsonText } from './json';
import type { LocalDatabase } from './schema';

/**
 * Runs queries that each select a JSON column named `data`, and returns their decoded rows under
 * the same keys. They share one statement, because each costs round trips to SQLite's thread.
 */
export async function selectLists<Lists>(
  database: LocalDatabase,
  queries: Record<keyof Lists, RawBuilder<unknown>>,
): Promise<Lists> {
  const fields = Object.entries(queries).map(
    ([key, query]) => sql`${key}, json((select json_group_array(json(data)) from (${query})))`,
  );
  const { lists } = await database
    .selectNoFrom(sql<JsonText<Lists>>`json_object(${sql.join(fields)})`.as('lists'))
    .executeTakeFirstOrThrow();
  return decodeJson(lists);
}
