import type { DatabaseTransaction } from '../db/database';
import { getAccountKey, type Account } from './accounts';
import { hashPassword } from './passwords';
import { resetAttempts, SIGN_IN_THROTTLE } from './throttle';
import { revokeProviderTokens } from './tokens';

/** Also revokes the provider's tokens and resets their sign-in throttle. */
export async function setPassword(
  transaction: DatabaseTransaction,
  account: Account,
  password: string,
): Promise<void> {
  await transaction
    .updateTable('providers')
    .set({ passwordHash: await hashPassword(password) })
    .where('id', '=', account.id)
    .execute();
  await revokeProviderTokens(transaction, account.id);
  await resetAttempts(transaction, SIGN_IN_THROTTLE, getAccountKey(account, account.phone));
}
