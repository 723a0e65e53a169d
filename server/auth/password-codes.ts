import type { PasswordRequest } from '@shanko/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { randomInt } from 'node:crypto';

import type { Queryable } from '../db/database';
import { ApiError } from '../http/api-error';
import { findAccount, getAccountKey, type Account } from './accounts';
import { hashPassword, verifyPassword } from './passwords';
import { hashSecret } from './secrets';
import { setPassword } from './set-password';
import { consumeAttempt, type ThrottleRule } from './throttle';

// An unknown identifier gets a code too, which is never sent. Every request therefore does the
// same work, and neither its reply nor its timing reveals whether an account exists.

export const CODE_LIFETIME_MINUTES = 10;
const CODE_DIGIT_COUNT = 6;
const MAX_ATTEMPTS_PER_CODE = 5;

const CODE_THROTTLES: ThrottleRule[] = [
  { action: 'code', maxAttempts: 3, windowMs: 15 * millisecondsInMinute },
  // Bounds an account's guesses and SMS cost over a long attack.
  { action: 'code-daily', maxAttempts: 10, windowMs: millisecondsInDay },
];

/** Changes with the account's contact details and password, which invalidates an outstanding code. */
function hashCodeKey(account: Account | undefined, identifier: string): string {
  const accountKey = getAccountKey(account, identifier);
  return hashSecret(
    JSON.stringify([accountKey, account?.id, account?.email, account?.passwordHash]),
  );
}

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'The code is wrong, expired or already used.');
}

/** Replaces the identifier's code. Returns undefined when there is nobody to send it to. */
export async function issueCode(
  database: Queryable,
  identifier: string,
  now: Date,
): Promise<{ account: Account; code: string } | undefined> {
  const account = await findAccount(database, identifier);
  for (const rule of CODE_THROTTLES) {
    await consumeAttempt(database, rule, getAccountKey(account, identifier), now);
  }

  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  const row = {
    keyHash: hashCodeKey(account, identifier),
    // A fast hash of six digits could be reversed at once.
    codeHash: await hashPassword(code),
    attemptCount: 0,
    expiresAt: addMinutes(now, CODE_LIFETIME_MINUTES).toISOString(),
  };
  await database
    .insertInto('passwordCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('keyHash').doUpdateSet(row))
    .execute();
  return account && !account.disabled ? { account, code } : undefined;
}

/** Returns the hash of a valid code. One statement, so concurrent attempts cannot pass the limit. */
async function consumeCodeAttempt(
  database: Queryable,
  keyHash: string,
  now: Date,
): Promise<string | null> {
  const row = await database
    .updateTable('passwordCodes')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('keyHash', '=', keyHash)
    .where('expiresAt', '>', now.toISOString())
    .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .returning('codeHash')
    .executeTakeFirst();
  return row?.codeHash ?? null;
}

/** Sets the account's password and deletes the code, or throws `invalid_code`. */
export async function redeemCode(
  database: Queryable,
  { identifier, code, password }: PasswordRequest,
  now: Date,
): Promise<void> {
  const account = await findAccount(database, identifier);
  const keyHash = hashCodeKey(account, identifier);
  const codeHash = await consumeCodeAttempt(database, keyHash, now);
  const isCodeCorrect = await verifyPassword(codeHash, code);
  if (!isCodeCorrect || !account || account.disabled) throw createInvalidCodeError();

  await database.transaction().execute(async (transaction) => {
    await transaction
      .deleteFrom('passwordCodes')
      .where('keyHash', '=', keyHash)
      .where('codeHash', '=', codeHash)
      .returning('keyHash')
      .executeTakeFirstOrThrow(() => createInvalidCodeError());
    await setPassword(transaction, account, password);
  });
}
