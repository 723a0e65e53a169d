import { useEffect, useState } from 'react';
import type { UseFormSubscribe } from 'react-hook-form';

import { useClinicServices } from '../contexts/ClinicServicesContext';
import type { CareFormSetup } from '../services/care/open-care-form';
import { saveDraft, type DraftEntity, type DraftValues } from '../services/store/drafts';

export type DraftStatus = 'none' | 'kept' | 'failed';

/** Saves every edit at once, because Android can kill the app without any event. */
export function useDraft<Entity extends DraftEntity>(
  { draftKey, recordId, hasDraft }: CareFormSetup<Entity>,
  subscribeToForm: UseFormSubscribe<DraftValues[Entity]>,
): DraftStatus {
  const { database } = useClinicServices().context;
  const [status, setStatus] = useState<DraftStatus>(hasDraft ? 'kept' : 'none');

  useEffect(() => {
    let pendingValues: DraftValues[Entity] | null = null;
    let isSaving = false;

    // Edits made during a write share the next one, so that slow storage builds up no queue.
    async function savePendingValues(): Promise<void> {
      isSaving = true;
      while (pendingValues) {
        const values = pendingValues;
        pendingValues = null;
        await saveDraft(database, draftKey, values, recordId).then(
          () => setStatus('kept'),
          () => setStatus('failed'),
        );
      }
      isSaving = false;
    }

    return subscribeToForm({
      formState: { values: true },
      callback({ values }) {
        pendingValues = values;
        if (!isSaving) void savePendingValues();
      },
    });
  }, [database, draftKey, recordId, subscribeToForm]);

  return status;
}
