import type { Timestamp } from '@shanko/domain';
import { subHours } from 'date-fns/subHours';

import type { LocalDatabase } from '../../lib/database/schema';
import { ANSWERED_STATES } from './outbox';

// An answered change is replayed until a complete pull confirms it by delivering its records.
// It then stays in the outbox for RETENTION_HOURS, in case the server is restored from a backup.

const RETENTION_HOURS = 30 * 24;

export async function hasUnconfirmedChanges(database: LocalDatabase): Promise<boolean> {
  const row = await database
    .selectFrom('outbox')
    .select('id')
    .where('state', 'in', ANSWERED_STATES)
    .where('confirmedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

export async function confirmAnsweredChanges(
  transaction: LocalDatabase,
  serverTime: Timestamp,
): Promise<void> {
  await transaction
    .updateTable('outbox')
    .set({ confirmedAt: serverTime })
    .where('state', 'in', ANSWERED_STATES)
    .where('confirmedAt', 'is', null)
    .execute();
}

/** Retention is counted in server time, so that a wrong phone clock cannot shorten it. */
export async function expireAnsweredChanges(
  transaction: LocalDatabase,
  serverTime: Timestamp,
): Promise<void> {
  await transaction
    .deleteFrom('outbox')
    .where('confirmedAt', '<', subHours(serverTime, RETENTION_HOURS).toISOString())
    .where((builder) => builder.or({ state: 'applied', isReviewed: 1 }))
    .execute();
}
