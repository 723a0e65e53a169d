import { create } from 'zustand';

import type { SyncOutcome } from '../services/sync/sync-engine';
import { POLL_INTERVAL_MS } from '../services/sync/sync-timer';

interface SyncState extends SyncOutcome {
  isOnline: boolean;
  isSyncing: boolean;
}

const IDLE_STATE = { isSyncing: false, error: null, nextSyncDelayMs: POLL_INTERVAL_MS };

export const useSyncStore = create<SyncState>(() => ({ ...IDLE_STATE, isOnline: true }));

export function resetSyncStore(): void {
  useSyncStore.setState(IDLE_STATE);
}
