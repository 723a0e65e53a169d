import { expect, onTestFinished, test } from 'vitest';

import { createEmptyDatabase } from '../test/support/test-database';
import { openDevDatabase } from './dev-database';

test('a missing database is created and migrated', async () => {
  const { url, drop } = await createEmptyDatabase();
  await drop();
  onTestFinished(drop);

  const database = await openDevDatabase(url);
  onTestFinished(() => database.destroy());

  expect(await database.selectFrom('clinics').selectAll().execute()).toEqual([]);
});
