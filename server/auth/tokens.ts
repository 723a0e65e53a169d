import { SESSION_DURATION_DAYS, type Provider } from '@shanko/domain';

import { millisecondsInDay } from 'date-fns/constants';
import type { Queryable } from '../db/database';
import { generateSecret, hashSecret } from './secrets';

export const TOKEN_LIFETIME_MS = SESSION_DURATION_DAYS * millisecondsInDay;

/** Returns a new session token. Only its hash is stored. */
export async function createToken(
  database: Queryable,
  provider: Pick<Provider, 'id' | 'clinicId'>,
  now: Date,
): Promise<string> {
  const token = generateSecret();
  await database
    .insertInto('sessionTokens')
    .values({
      tokenHash: hashSecret(token),
      providerId: provider.id,
      clinicId: provider.clinicId,
      expiresAt: new Date(now.getTime() + TOKEN_LIFETIME_MS).toISOString(),
    })
    .execute();
  return token;
}

export async function revokeToken(database: Queryable, token: string): Promise<void> {
  await database.deleteFrom('sessionTokens').where('tokenHash', '=', hashSecret(token)).execute();
}

/** Returns the number of tokens revoked. */
export async function revokeProviderTokens(
  database: Queryable,
  providerId: string,
): Promise<number> {
  const { numDeletedRows } = await database
    .deleteFrom('sessionTokens')
    .where('providerId', '=', providerId)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}
