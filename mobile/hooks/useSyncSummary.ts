import type { UseQueryResult } from '@tanstack/react-query';

import { SYNC_SUMMARY_QUERY_NAME } from '../lib/query-client';
import { loadSyncSummary, type SyncSummary } from '../services/sync/sync-summary';
import { useLocalQuery } from './useLocalQuery';

export function useSyncSummary(): UseQueryResult<SyncSummary> {
  return useLocalQuery([SYNC_SUMMARY_QUERY_NAME], loadSyncSummary);
}
