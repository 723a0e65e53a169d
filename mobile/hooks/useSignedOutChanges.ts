import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../contexts/SessionContext';
import { listChangeSummaries, type ChangeSummary } from '../services/sync-status/change-summary';

/** The unsent changes of the clinic that was last signed in, without patient details. */
export function useSignedOutChanges(): UseQueryResult<ChangeSummary[]> {
  const { dependencies, lastSignOut } = useSession();
  const clinicId = lastSignOut?.clinicId;
  return useQuery({
    queryKey: ['signed-out-changes', clinicId],
    queryFn: async () =>
      clinicId ? listChangeSummaries(await dependencies.openClinicDatabase(clinicId)) : [],
    // The next session changes the outbox without invalidating this cache.
    gcTime: 0,
  });
}
