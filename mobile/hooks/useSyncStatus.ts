import type { UseQueryResult } from '@tanstack/react-query';

import { loadSyncStatus, type SyncStatus } from '../services/sync-status/sync-status';
import { useTimeStore } from '../stores/time-store';
import { useLocalQuery } from './useLocalQuery';

export function useSyncStatus(): UseQueryResult<SyncStatus> {
  const now = useTimeStore((state) => state.now);
  return useLocalQuery(['sync-status', now], (context) => loadSyncStatus(context, now), {
    keepsPreviousData: true,
  });
}
