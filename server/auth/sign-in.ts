import { providerSchema, type SignInRequest, type SignInResponse } from '@shanko/domain';

import type { Database, DatabaseTransaction } from '../db/database';
import { selectClinic, selectRecords } from '../db/records';
import { ApiError } from '../http/api-error';
import { findAccount, getAccountKey, type Account } from './accounts';
import { verifyPassword } from './passwords';
import { consumeAttempt, resetAttempts, SIGN_IN_THROTTLE } from './throttle';
import { createToken } from './tokens';

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'The identifier or the password is wrong.');
}

async function startSession(
  transaction: DatabaseTransaction,
  verifiedAccount: Account,
  now: Date,
): Promise<SignInResponse> {
  // Read again under a lock, so that a concurrent password change cannot miss this token.
  const account = await transaction
    .selectFrom('providers')
    .selectAll()
    .where('id', '=', verifiedAccount.id)
    .where('passwordHash', '=', verifiedAccount.passwordHash)
    .forShare()
    .executeTakeFirst();
  if (!account) throw createCredentialsError();
  if (account.disabled) throw new ApiError('forbidden', 'The provider is disabled.');

  return {
    token: await createToken(transaction, account, now),
    provider: providerSchema.parse(account),
    clinic: await selectClinic(transaction, account.clinicId),
    mhvs: await selectRecords(transaction, 'mhvs', account.clinicId),
    serverTime: now.toISOString(),
  };
}

export async function signIn(
  database: Database,
  { identifier, password }: SignInRequest,
  now: Date,
): Promise<SignInResponse> {
  const account = await findAccount(database, identifier);
  const accountKey = getAccountKey(account, identifier);
  await consumeAttempt(database, SIGN_IN_THROTTLE, accountKey, now);

  const isPasswordCorrect = await verifyPassword(account?.passwordHash ?? null, password);
  if (!account || !isPasswordCorrect) throw createCredentialsError();

  await resetAttempts(database, SIGN_IN_THROTTLE, accountKey);
  return database.transaction().execute((transaction) => startSession(transaction, account, now));
}
