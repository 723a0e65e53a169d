import { toSqlList } from '../../lib/database/json';
import type { ClinicContext } from '../dependencies';
import { rebaseLocalChanges } from './replay';

// What a provider can do about a change on Sync Status. None of it deletes a record of the server.

export async function retryRefusedChange(
  { database }: ClinicContext,
  changeId: string,
): Promise<void> {
  await database
    .transaction()
    .execute((transaction) =>
      rebaseLocalChanges(transaction, () =>
        transaction
          .updateTable('outbox')
          .set({ state: 'queued', error: null })
          .where('id', '=', changeId)
          .where('state', '=', 'refused')
          .execute(),
      ),
    );
}

export async function discardRefusedChange(
  { database }: ClinicContext,
  changeId: string,
): Promise<void> {
  await database
    .deleteFrom('outbox')
    .where('id', '=', changeId)
    .where('state', '=', 'refused')
    .execute();
}

/** Lets the signed-in provider send a colleague's changes, with their ids, times and author. */
export async function releaseHeldChanges(
  { database }: ClinicContext,
  changeIds: string[],
): Promise<void> {
  await database
    .updateTable('outbox')
    .set({ isReleased: 1 })
    .where('id', 'in', toSqlList(changeIds))
    .execute();
}

export async function markConflictsReviewed(
  { database }: ClinicContext,
  changeIds: string[],
): Promise<void> {
  await database
    .updateTable('outbox')
    .set({ isReviewed: 1 })
    .where('id', 'in', toSqlList(changeIds))
    .execute();
}
