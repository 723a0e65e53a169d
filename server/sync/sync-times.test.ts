import { expect, onTestFinished, test } from 'vitest';

import { createApiClient } from '../../test/support/api-client';
import { POLL_OPTIONS, SERVER_TIME, setUpServerFixture } from '../../test/support/server-fixture';
import { findAccount } from '../auth/accounts';

const fixture = setUpServerFixture();

async function selectSyncTime({ provider }) {
  return (await findAccount(fixture.database, provider.phone)).lastSyncAt;
}

async function pullAndCloseServer(...clinics) {
  const server = await fixture.startServer();
  await Promise.all(clinics.map(({ token }) => createApiClient(server.apiUrl, token).pull()));
  await server.close();
}

test('each pull has its time recorded while the server runs', async () => {
  for (const clinic of [await fixture.createClinic(), await fixture.createClinic()]) {
    await clinic.phone.pull();

    await expect.poll(() => selectSyncTime(clinic), POLL_OPTIONS).toBe(SERVER_TIME);
  }
});

test.each([
  [59_000, SERVER_TIME],
  [60_000, '2027-01-10T06:01:00.000Z'],
])('a pull %i ms after the last leaves lastSyncAt at %s', async (durationMs, expected) => {
  const clinic = await fixture.createClinic();
  await clinic.updateProvider({ lastSyncAt: SERVER_TIME });
  fixture.advanceClock(durationMs);

  await pullAndCloseServer(clinic);

  await expect.poll(() => selectSyncTime(clinic), POLL_OPTIONS).toBe(expected);
});

test("a locked provider row blocks neither a pull nor another provider's time", async () => {
  const [lockedClinic, otherClinic] = [await fixture.createClinic(), await fixture.createClinic()];
  const transaction = await fixture.database.startTransaction().execute();
  onTestFinished(() => transaction.rollback().execute());
  await transaction
    .selectFrom('providers')
    .select('id')
    .where('id', '=', lockedClinic.provider.id)
    .forUpdate()
    .execute();

  await pullAndCloseServer(lockedClinic, otherClinic);

  await expect.poll(() => selectSyncTime(otherClinic), POLL_OPTIONS).toBe(SERVER_TIME);
});
