import type { ReactElement } from 'react';

import { useSyncStore } from '../../stores/sync-store';
import { OfflineLabel } from './OfflineLabel';

/** For a tab whose header has no SyncBadge. */
export function OfflineStrip(): ReactElement | null {
  const isOnline = useSyncStore((state) => state.isOnline);
  return isOnline ? null : <OfflineLabel layout="strip" />;
}
