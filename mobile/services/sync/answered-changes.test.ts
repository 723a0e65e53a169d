import { millisecondsInDay } from 'date-fns/constants';
import { expect, it } from 'vitest';

import { approveReferral } from '../../../test/support/phone-actions';
import { buildRecords, buildRejectChange } from '../../../test/support/record-factories';
import { createSyncedPhone } from '../../../test/support/synced-phone';
import { listConflictEntries } from './outbox';

function listOutboxRows({ context }) {
  return context.database.selectFrom('outbox').select('id').execute();
}

it.each([
  { dayCount: 30, isKept: true },
  { dayCount: 31, isKept: false },
])('keeps an applied change after $dayCount days: $isKept', async ({ dayCount, isKept }) => {
  const { phone, server } = await createSyncedPhone(buildRecords());
  await approveReferral(phone);
  await phone.sync();
  server.advanceTime(dayCount * millisecondsInDay);
  await phone.signIn(server.getCredentials());

  await phone.sync();

  expect(await listOutboxRows(phone)).toHaveLength(isKept ? 1 : 0);
});

it('keeps a conflict for as long as it is not reviewed', async () => {
  const { phone, server } = await createSyncedPhone(buildRecords());
  await approveReferral(phone);
  server.receiveChange(buildRejectChange());
  await phone.sync();
  server.advanceTime(365 * millisecondsInDay);
  await phone.signIn(server.getCredentials());

  await phone.sync();

  expect(await listConflictEntries(phone.context.database)).toHaveLength(1);
});
