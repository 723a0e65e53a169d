import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';

import { connectSqlite } from '../../../test/support/test-sqlite';
import { openDatabase } from './open-database';

function insertClinic(database, id) {
  return database.insertInto('clinics').values({ id, data: '{}' }).execute();
}

function selectClinicIds(database) {
  return database.selectFrom('clinics').select('id').execute();
}

/** Starts `query` in the middle of another caller's transaction, which then rolls back. */
async function runDuringFailingTransaction(database, query) {
  let result;
  const failingTransaction = database.transaction().execute(async (transaction) => {
    await insertClinic(transaction, 'rolled-back');
    result = query();
    await setImmediate();
    throw new Error('The transaction failed.');
  });
  await expect(failingTransaction).rejects.toThrow('The transaction failed.');
  return result;
}

it("does not roll back an unrelated write with another caller's transaction", async () => {
  const database = await openDatabase(connectSqlite());

  await runDuringFailingTransaction(database, () => insertClinic(database, 'kept'));

  expect(await selectClinicIds(database)).toEqual([{ id: 'kept' }]);
});

it("does not show a reader another caller's uncommitted rows", async () => {
  const database = await openDatabase(connectSqlite());

  expect(await runDuringFailingTransaction(database, () => selectClinicIds(database))).toEqual([]);
});
