import { useQueryClient } from '@tanstack/react-query';

import { LOCAL_QUERY_KEY } from '../lib/query-client';
import type { ClinicContext } from '../services/dependencies';
import type { CareSubmission } from '../services/referrals/referral-actions';
import type { SubmitOutcome } from '../services/sync/submit-change';
import { useLocalWrite, type LocalWrite } from './useLocalWrite';

export type SaveCare<Form> = (
  context: ClinicContext,
  submission: CareSubmission<Form>,
) => Promise<SubmitOutcome>;

/**
 * Reads the referral again before the form closes. Its detail screen would otherwise reappear with
 * the old status, and with the old actions where the Save button was.
 */
export function useCareWrite<Form>(
  saveCare: SaveCare<Form>,
): LocalWrite<CareSubmission<Form>, SubmitOutcome> {
  const queryClient = useQueryClient();
  return useLocalWrite(async (context, submission) => {
    const outcome = await saveCare(context, submission);
    await queryClient.refetchQueries({
      queryKey: [LOCAL_QUERY_KEY],
      predicate: ({ queryKey }) => queryKey.includes(submission.referralId),
    });
    return outcome;
  });
}
