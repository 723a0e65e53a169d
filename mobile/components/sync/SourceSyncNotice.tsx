import { getSourceKey, type SourceReference } from '@shanko/domain';
import type { ReactElement } from 'react';

import { useSyncSummary } from '../../hooks/useSyncSummary';
import { SyncMarkerPill } from './SyncMarkerPill';

/** For detail screens: says when the referral or meeting has an unsent change or needs review. */
export function SourceSyncNotice(source: SourceReference): ReactElement | null {
  const marker = useSyncSummary().data?.markersBySourceKey[getSourceKey(source)];
  return marker ? <SyncMarkerPill marker={marker} /> : null;
}
