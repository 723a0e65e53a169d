import type { UseQueryResult } from '@tanstack/react-query';

import { loadReferralDetail, type ReferralDetail } from '../services/referrals/referral-detail';
import { useLocalQuery } from './useLocalQuery';

export function useReferralDetail(referralId: string): UseQueryResult<ReferralDetail | null> {
  return useLocalQuery(['referral-detail', referralId], ({ database }) =>
    loadReferralDetail(database, referralId),
  );
}
