import type { SyncErrorKind } from '../sync/sync-errors';
import type { SyncSummary } from '../sync/sync-summary';

export type SyncPhase =
  'offline' | 'syncing' | 'review' | 'waiting' | 'failed' | 'never' | 'synced';

interface SyncActivity {
  isOnline: boolean;
  isSyncing: boolean;
  error: SyncErrorKind | null;
}

/** The first phase that applies, so `synced` means that nothing waits, failed or needs review. */
export function getSyncPhase(activity: SyncActivity, summary: SyncSummary): SyncPhase {
  if (!activity.isOnline) return 'offline';
  if (activity.isSyncing) return 'syncing';
  if (summary.reviewCount > 0) return 'review';
  if (summary.unsentCount > 0) return 'waiting';
  if (activity.error) return 'failed';
  return summary.lastSyncAt ? 'synced' : 'never';
}
