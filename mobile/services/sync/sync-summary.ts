import type { Timestamp } from '@shanko/domain';

import type { ClinicContext } from '../dependencies';
import { listConflictEntries, listUnsentEntries } from './outbox';
import { loadSyncState } from './sync-state';

export type SyncMarker = 'unsent' | 'review';

export interface SyncSummary {
  /** Null until the first page has been downloaded. */
  lastSyncAt: Timestamp | null;
  isHistoryComplete: boolean;
  /** Every change that the server does not have, refused and held ones included. */
  unsentCount: number;
  heldCount: number;
  /** Referrals and meetings with a conflict or a refusal. */
  reviewCount: number;
  markersBySourceKey: Record<string, SyncMarker>;
}

export async function loadSyncSummary({
  database,
  providerId,
}: ClinicContext): Promise<SyncSummary> {
  const { lastSyncAt, isHistoryComplete } = await loadSyncState(database);
  const unsentEntries = await listUnsentEntries(database, providerId);
  const reviewEntries = [
    ...unsentEntries.filter((entry) => entry.status === 'refused'),
    ...(await listConflictEntries(database)),
  ];

  const markersBySourceKey: Record<string, SyncMarker> = {};
  for (const { sourceKey } of unsentEntries) markersBySourceKey[sourceKey] = 'unsent';
  for (const { sourceKey } of reviewEntries) markersBySourceKey[sourceKey] = 'review';

  return {
    lastSyncAt,
    isHistoryComplete: Boolean(isHistoryComplete),
    unsentCount: unsentEntries.length,
    heldCount: unsentEntries.filter((entry) => entry.status === 'held').length,
    reviewCount: new Set(reviewEntries.map((entry) => entry.sourceKey)).size,
    markersBySourceKey,
  };
}
