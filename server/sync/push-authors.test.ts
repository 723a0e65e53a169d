import { expect, test } from 'vitest';

import { buildApproveChange } from '../../test/support/record-factories';
import { SERVER_TIME, setUpServerFixture } from '../../test/support/server-fixture';
import { insertTestProvider } from '../../test/support/test-clinic';

const fixture = setUpServerFixture();

function selectAuditTrail(clinicId) {
  return fixture.database
    .selectFrom('changeOutcomes')
    .selectAll()
    .where('clinicId', '=', clinicId)
    .execute();
}

test('records the author, the sender and the arrival time', async () => {
  const { phone, provider, clinicId } = await fixture.createClinic();
  const authorId = (await insertTestProvider(fixture.database, { clinicId })).provider.id;
  const change = buildApproveChange({ authorId });

  await phone.push([change]);

  expect(await selectAuditTrail(clinicId)).toMatchObject([
    { change, authorId, senderId: provider.id, receivedAt: SERVER_TIME },
  ]);
});

test('accepts an author who has been transferred away', async () => {
  const { phone, clinicId, selectRows } = await fixture.createClinic();
  const author = await fixture.createClinic();
  await author.updateProvider({ clinicId });
  await author.updateProvider({ clinicId: author.clinicId });

  await phone.push([buildApproveChange({ authorId: author.provider.id })]);

  expect(await selectRows('referrals')).toMatchObject([{ decidedBy: author.provider.id }]);
});

test('refuses an author who never worked at the clinic', async () => {
  const { phone } = await fixture.createClinic();
  const { provider } = await fixture.createClinic();

  const { results } = await phone.push([buildApproveChange({ authorId: provider.id })]);

  expect(results).toMatchObject([{ error: { code: 'unknown_author' } }]);
});
