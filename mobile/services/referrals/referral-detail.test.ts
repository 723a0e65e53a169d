import { describe, expect, it } from 'vitest';

import {
  buildMhv,
  buildPatient,
  buildRecords,
  buildReferral,
  buildReferrals,
  buildService,
} from '../../../test/support/record-factories';
import { createTestContext } from '../../../test/support/synced-phone';
import { loadReferralDetail } from './referral-detail';

describe('loadReferralDetail', () => {
  it("loads the referral's own records, unapplied care included", async () => {
    const ownService = buildService({ applied: false });
    const services = [ownService, buildService({ id: 'service-2', referralId: 'referral-2' })];
    const { database } = await createTestContext(
      buildRecords({ referrals: buildReferrals(2), services }),
    );

    expect(await loadReferralDetail(database, 'referral-1')).toEqual({
      referral: buildReferral(),
      patient: buildPatient(),
      mhv: buildMhv(),
      services: [ownService],
      escalations: [],
    });
  });

  it('returns null for an unknown id', async () => {
    const { database } = await createTestContext(buildRecords());

    expect(await loadReferralDetail(database, 'unknown')).toBeNull();
  });
});
