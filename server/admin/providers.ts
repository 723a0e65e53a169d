import { describeIssue, newPasswordSchema } from '@shanko/domain';

import type { Account } from '../auth/accounts';
import { setPassword } from '../auth/set-password';
import { revokeProviderTokens } from '../auth/tokens';
import { lockClinicClocks } from '../db/clinic-transaction';
import type { Queryable } from '../db/database';
import { runAdminTransaction } from './admin-transaction';
import { CommandError } from './command-error';

function getAccount(database: Queryable, providerId: string): Promise<Account> {
  return database
    .selectFrom('providers')
    .selectAll()
    .where('id', '=', providerId)
    .executeTakeFirstOrThrow(() => new CommandError(`No provider has the id "${providerId}".`));
}

export async function setProviderPassword(
  database: Queryable,
  providerId: string,
  typedPassword: string,
): Promise<void> {
  const account = await getAccount(database, providerId);
  if (!typedPassword) throw new CommandError('No password was given on standard input.');
  const { data: password, error } = newPasswordSchema.safeParse(typedPassword);
  if (error) {
    throw new CommandError(`The password ${error.issues.map(describeIssue).join(' and ')}.`);
  }
  await database
    .transaction()
    .execute((transaction) => setPassword(transaction, account, password));
}

/** Returns the account as it was before the change. */
export async function setProviderDisabled(
  database: Queryable,
  providerId: string,
  disabled: boolean,
): Promise<Account> {
  const account = await getAccount(database, providerId);
  await database.updateTable('providers').set({ disabled }).where('id', '=', providerId).execute();
  return account;
}

/** Returns the account as it was before the change. */
export function transferProvider(
  database: Queryable,
  providerId: string,
  clinicId: string,
): Promise<Account> {
  return runAdminTransaction(database, async (transaction) => {
    const account = await getAccount(transaction, providerId);
    await transaction
      .selectFrom('clinics')
      .select('id')
      .where('id', '=', clinicId)
      .executeTakeFirstOrThrow(() => new CommandError(`No clinic has the id "${clinicId}".`));
    // The old clinic's lock lets a push that is in progress finish first.
    await lockClinicClocks(transaction, [account.clinicId, clinicId]);
    await transaction
      .updateTable('providers')
      .set({ clinicId })
      .where('id', '=', providerId)
      .execute();
    return account;
  });
}

/** Returns the number of sessions that were revoked. */
export async function signOutProvider(database: Queryable, providerId: string): Promise<number> {
  const account = await getAccount(database, providerId);
  return revokeProviderTokens(database, account.id);
}
