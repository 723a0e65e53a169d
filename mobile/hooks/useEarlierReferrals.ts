import type { Referral } from '@shanko/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { listEarlierReferrals } from '../services/referrals/earlier-referrals';
import { useLocalQuery } from './useLocalQuery';

export function useEarlierReferrals(referral: Referral): UseQueryResult<Referral[]> {
  return useLocalQuery(
    ['earlier-referrals', referral.patientId, referral.createdAt],
    ({ database }) => listEarlierReferrals(database, referral),
  );
}
