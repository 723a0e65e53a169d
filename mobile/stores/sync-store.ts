import { create } from 'zustand';

import type { SyncOutcome } from '../services/sync/sync-engine';
import type { SyncErrorKind } from '../services/sync/sync-errors';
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

/** A reconnect clears the network error that the lost signal caused. */
export function setOnlineState(isOnline: boolean): void {
  useSyncStore.setState((state) => ({ isOnline, error: selectSyncError(state) }));
}

/** The error to show. A request that fails while the phone is offline is not one. */
export function selectSyncError({ error, isOnline }: SyncState): SyncErrorKind | null {
  return error === 'network' && !isOnline ? null : error;
}
