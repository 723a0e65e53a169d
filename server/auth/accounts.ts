import type { Selectable } from 'kysely';

import type { Queryable } from '../db/database';
import type { Tables } from '../db/tables';
import { normalizeIdentifier } from './identifiers';

export type Account = Selectable<Tables['providers']>;

/** `identifier` is a phone number or e-mail address as the provider typed it. */
export function findAccount(database: Queryable, identifier: string): Promise<Account | undefined> {
  const value = normalizeIdentifier(identifier);
  return database
    .selectFrom('providers')
    .selectAll()
    .where((where) => where.or({ phone: value, email: value }))
    .executeTakeFirst();
}

/** Names an account for throttling. An unknown identifier is throttled like a known one. */
export function getAccountKey(account: Account | undefined, identifier: string): string {
  return account?.phone ?? normalizeIdentifier(identifier);
}
