import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useClinicServices } from '../contexts/ClinicServicesContext';
import { subscribeToForeground } from '../lib/platform/foreground';
import { useSyncStore } from '../stores/sync-store';

/** Syncs at the start of a session, on a timer, on foreground and on reconnect. Mount it once. */
export function useSyncTriggers(): void {
  const { session, requestSync } = useClinicServices();

  useQuery({
    queryKey: ['sync-cycle', session.signedInAt],
    queryFn: () => requestSync('automatic').then(() => null),
    refetchInterval: useSyncStore((state) => state.nextSyncDelayMs),
  });

  useEffect(() => subscribeToForeground(() => void requestSync('automatic')), [requestSync]);

  useEffect(
    () =>
      useSyncStore.subscribe((state, previousState) => {
        if (state.isOnline && !previousState.isOnline) void requestSync('reconnect');
      }),
    [requestSync],
  );
}
