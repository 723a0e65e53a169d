import type { UseQueryResult } from '@tanstack/react-query';

import { useClinicServices } from '../contexts/ClinicServicesContext';
import { loadReferralDetail } from '../services/referrals/referral-detail';
import { createSlip, type Slip } from '../services/slip/slip-content';
import { loadDirectory } from '../services/store/directory';
import { useLocalQuery } from './useLocalQuery';

/** `data` is null when this phone has no escalation of the referral. */
export function useSlip(referralId: string): UseQueryResult<Slip | null> {
  const { provider } = useClinicServices().session;
  return useLocalQuery(['slip', referralId, provider], async ({ database }) => {
    const detail = await loadReferralDetail(database, referralId);
    return detail && createSlip(detail, await loadDirectory(database), provider);
  });
}
