import type { IncentiveRate } from '@shanko/domain';
import { sql } from 'kysely';

import { decodeRows, encodeJson } from '../../lib/database/json';
import type { LocalDatabase } from '../../lib/database/schema';

/** In the order in which the server sent them. */
export async function listRates(database: LocalDatabase): Promise<IncentiveRate[]> {
  return decodeRows(
    await database.selectFrom('incentiveRates').select('data').orderBy('position').execute(),
  );
}

export async function replaceRates(database: LocalDatabase, rates: IncentiveRate[]): Promise<void> {
  await database.deleteFrom('incentiveRates').execute();
  await sql`
    insert into incentiveRates (position, data) select key, value from json_each(${encodeJson(rates)})
  `.execute(database);
}
