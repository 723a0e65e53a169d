import type { Queryable } from '../db/database';
import { parsePosition } from '../db/paging';
import { ApiError } from '../http/api-error';

export async function selectNewestStamp(database: Queryable, clinicId: string): Promise<number> {
  const { stamp } = await database
    .selectFrom('clinicClocks')
    .select('stamp')
    .where('clinicId', '=', clinicId)
    .executeTakeFirstOrThrow();
  return stamp;
}

function createServerBehindError(): ApiError {
  return new ApiError(
    'server_behind',
    'The server never issued this stamp: its database was restored from a backup. Send recent records again and read from the start.',
  );
}

/** A client that holds a stamp unknown to this database has seen writes that it has lost. */
export async function assertStampIssued(
  database: Queryable,
  clinicId: string,
  stamp: number,
): Promise<void> {
  const issuedStamp = await database
    .selectFrom('issuedStamps')
    .select('stamp')
    .where('clinicId', '=', clinicId)
    .where('stamp', '=', stamp)
    .executeTakeFirst();
  if (!issuedStamp) throw createServerBehindError();
}

export async function assertSeenIssued(
  database: Queryable,
  clinicId: string,
  seen: string | null | undefined,
): Promise<void> {
  if (!seen) return;
  const position = parsePosition(seen);
  if (!position) throw createServerBehindError();
  await assertStampIssued(database, clinicId, position.stamp);
}
