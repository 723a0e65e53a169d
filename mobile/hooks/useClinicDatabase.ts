import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../contexts/SessionContext';
import type { LocalDatabase } from '../lib/database/schema';

export function useClinicDatabase(clinicId: string): UseQueryResult<LocalDatabase> {
  const { dependencies } = useSession();
  return useQuery({
    queryKey: ['database', clinicId],
    queryFn: () => dependencies.openClinicDatabase(clinicId),
  });
}
