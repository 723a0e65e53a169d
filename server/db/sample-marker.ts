import type { Queryable } from './database';

/** Marks a database that holds sample logins. The production server refuses to start on it. */
export async function markSampleDatabase(database: Queryable): Promise<void> {
  await database
    .insertInto('sampleMarker')
    .values({ isSample: true })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function isSampleDatabase(database: Queryable): Promise<boolean> {
  const marker = await database.selectFrom('sampleMarker').select('isSample').executeTakeFirst();
  return marker !== undefined;
}
