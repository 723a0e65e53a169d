import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useClinicServices } from '../contexts/ClinicServicesContext';
import { openCareForm, type OpenFormResult } from '../services/care/open-care-form';
import type { DraftEntity } from '../services/store/drafts';

/** Reads once for each visit. It is not a local query, so that a pull never resets the form. */
export function useOpenCareForm<Entity extends DraftEntity>(
  entity: Entity,
  referralId: string,
): UseQueryResult<OpenFormResult<Entity>> {
  const { context } = useClinicServices();
  return useQuery({
    queryKey: ['care-form', entity, referralId],
    queryFn: () => openCareForm(context, entity, referralId),
    gcTime: 0,
  });
}
