import type { Timestamp } from '@shanko/domain';

import type { Queryable } from '../db/database';
import { generateSecret, hashSecret } from './secrets';

/** Returns a new key for the MHV system, or null if `name` is taken. Only its hash is stored. */
export async function createKey(database: Queryable, name: string): Promise<string | null> {
  const key = generateSecret();
  const insertedRow = await database
    .insertInto('intakeKeys')
    .values({ name, keyHash: hashSecret(key) })
    .onConflict((conflict) => conflict.column('name').doNothing())
    .returning('name')
    .executeTakeFirst();
  return insertedRow ? key : null;
}

export function listKeys(database: Queryable): Promise<{ name: string; createdAt: Timestamp }[]> {
  return database.selectFrom('intakeKeys').select(['name', 'createdAt']).orderBy('name').execute();
}

/** Returns false if no key is named `name`. */
export async function revokeKey(database: Queryable, name: string): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('intakeKeys')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function isKeyValid(database: Queryable, key: string): Promise<boolean> {
  const row = await database
    .selectFrom('intakeKeys')
    .select('name')
    .where('keyHash', '=', hashSecret(key))
    .executeTakeFirst();
  return row !== undefined;
}
