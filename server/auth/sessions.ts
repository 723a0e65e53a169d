import type { Timestamp } from '@shanko/domain';

import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import { hashSecret } from './secrets';

export interface Session {
  providerId: string;
  clinicId: string;
  expiresAt: Timestamp;
  lastSyncAt: Timestamp | null;
  /** The provider was disabled or transferred after signing in. */
  isForbidden: boolean;
}

/** Selects the `Session` of the token hash `$1`. Plain SQL, so that it can be prepared. */
export const SESSION_QUERY = `
  select
    token.provider_id as "providerId",
    token.clinic_id as "clinicId",
    token.expires_at as "expiresAt",
    provider.last_sync_at as "lastSyncAt",
    provider.disabled or provider.clinic_id <> token.clinic_id as "isForbidden"
  from session_tokens as token
  join providers as provider on provider.id = token.provider_id
  where token.token_hash = $1`;

/**
 * Throws an `ApiError` unless `token` belongs to an active session. Pass a `statement` that wraps
 * `SESSION_QUERY` to read more columns in the same round trip.
 */
export async function authenticateToken<Row extends Session = Session>(
  database: Database,
  token: string,
  now: Date,
  statement = { name: 'select-session', text: SESSION_QUERY },
): Promise<Row> {
  const { rows } = await database.pool.query<Row>({ ...statement, values: [hashSecret(token)] });
  const [session] = rows;
  if (!session || session.expiresAt <= now.toISOString()) {
    throw new ApiError('unauthorized', 'The session token is unknown, expired or revoked.');
  }
  if (session.isForbidden) {
    throw new ApiError('forbidden', 'The provider is disabled or has left this clinic.');
  }
  return session;
}
