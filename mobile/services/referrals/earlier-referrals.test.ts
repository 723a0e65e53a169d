import { expect, it } from 'vitest';

import { buildPatient, buildReferral } from '../../../test/support/record-factories';
import { createTestContext } from '../../../test/support/synced-phone';
import { listEarlierReferrals } from './earlier-referrals';

it("lists the same patient's earlier referrals, newest first", async () => {
  const referral = buildReferral();
  const { database } = await createTestContext({
    patients: [buildPatient(), buildPatient({ id: 'patient-2' })],
    referrals: [
      referral,
      buildReferral({ id: 'november', createdAt: '2026-11-01T03:00:00.000Z' }),
      buildReferral({ id: 'december', createdAt: '2026-12-01T03:00:00.000Z' }),
      buildReferral({ id: 'later', createdAt: '2027-01-10T04:00:00.000Z' }),
      buildReferral({ id: 'other', createdAt: '2026-12-01T03:00:00.000Z', patientId: 'patient-2' }),
    ],
  });

  const earlierReferrals = await listEarlierReferrals(database, referral);

  expect(earlierReferrals.map(({ id }) => id)).toEqual(['december', 'november']);
});
