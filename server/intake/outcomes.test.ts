import { expect, test } from 'vitest';

import {
  ACTED_AT,
  buildApproveChange,
  buildMeetingChange,
  buildPatient,
  buildReferral,
  buildRejectChange,
  buildServeChange,
} from '../../test/support/record-factories';
import { setUpServerFixture } from '../../test/support/server-fixture';

const fixture = setUpServerFixture({ pageSize: 4 });

test('a served referral has its follow-up date and no clinical details', async () => {
  const { phone, getOutcomes } = await fixture.createClinic();
  await phone.push([
    buildApproveChange(),
    buildServeChange({ payload: { followUpDate: '2027-03-01' } }),
  ]);

  expect((await getOutcomes()).body.referrals).toEqual([
    {
      id: 'referral-1',
      mhvId: 'mhv-1',
      status: 'served',
      rejectReason: null,
      decidedAt: ACTED_AT,
      followUpDate: '2027-03-01',
    },
  ]);
});

test('decisions come with their reasons and income', async () => {
  const { phone, getOutcomes } = await fixture.createClinic();
  const { since } = (await getOutcomes()).body;
  const rejection = buildRejectChange();
  await phone.push([rejection, buildMeetingChange()]);

  expect((await getOutcomes(since)).body).toMatchObject({
    referrals: [{ status: 'rejected', rejectReason: rejection.payload.rejectReason }],
    meetings: [{ status: 'approved' }],
    incomeEntries: [
      { status: 'disapproved', amountBdt: 50 },
      { status: 'approved', amountBdt: 100 },
    ],
  });
});

test('pages continue from since without a gap or a repeat', async () => {
  const referrals = [...'abcdef'].map((id) => buildReferral({ id }));
  const { getOutcomes } = await fixture.createClinic({ patients: [buildPatient()], referrals });

  const firstPage = (await getOutcomes()).body;
  const secondPage = (await getOutcomes(firstPage.since)).body;

  expect(firstPage).toMatchObject({ referrals: [...'abcd'].map((id) => ({ id })), more: true });
  expect(secondPage).toMatchObject({ referrals: [{ id: 'e' }, { id: 'f' }], more: false });
});

test('a since that was never issued gets server_behind', async () => {
  const { getOutcomes } = await fixture.createClinic();

  expect(await getOutcomes('1')).toMatchObject({
    status: 409,
    body: { error: { code: 'server_behind' } },
  });
});
