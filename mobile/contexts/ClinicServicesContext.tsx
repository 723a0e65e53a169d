import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  use,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';

import type { LocalDatabase } from '../lib/database/schema';
import { refreshNetworkState } from '../lib/platform/network';
import {
  createQueryClient,
  invalidateLocalQueries,
  SYNC_SUMMARY_QUERY_NAME,
} from '../lib/query-client';
import type { ClinicContext } from '../services/dependencies';
import { createClinicContext, type Session } from '../services/session';
import { startSyncEngine, type SyncEngine } from '../services/sync/sync-engine';
import { resetSyncStore, useSyncStore } from '../stores/sync-store';
import { refreshTimeStore } from '../stores/time-store';
import { useSession } from './SessionContext';

interface ClinicServices {
  session: Session;
  context: ClinicContext;
  requestSync: SyncEngine['requestSync'];
}

interface ClinicServicesProviderProps {
  session: Session;
  database: LocalDatabase;
  children: ReactNode;
}

const ClinicServicesContext = createContext<ClinicServices | null>(null);

/** Owns the sync engine and a query cache, neither of which outlives the provider's session. */
export function ClinicServicesProvider({
  session,
  database,
  children,
}: ClinicServicesProviderProps): ReactNode {
  const { dependencies, signOut } = useSession();
  const [queryClient] = useState(createQueryClient);
  const engineRef = useRef<SyncEngine>(null);

  const services = useMemo<ClinicServices>(
    () => ({
      session,
      context: createClinicContext(dependencies, session, database),
      requestSync: async (trigger) => engineRef.current?.requestSync(trigger),
    }),
    [database, dependencies, session],
  );

  // A layout effect, so that the engine exists before the effects of children request a sync.
  useLayoutEffect(() => {
    const engine = startSyncEngine(services.context, {
      onSyncStart: () => useSyncStore.setState({ isSyncing: true }),
      onSyncEnd(outcome) {
        useSyncStore.setState({ ...outcome, isSyncing: false });
        refreshTimeStore(services.context.clock);
        void invalidateLocalQueries(queryClient, SYNC_SUMMARY_QUERY_NAME);
        if (!outcome.error && !services.context.isOnline()) refreshNetworkState();
      },
      onDataChange: () => void invalidateLocalQueries(queryClient),
      onSessionEnd: (code) => void signOut(code),
    });
    engineRef.current = engine;
    return () => {
      engine.stop();
      resetSyncStore();
    };
  }, [queryClient, services, signOut]);

  return (
    <QueryClientProvider client={queryClient}>
      <ClinicServicesContext value={services}>{children}</ClinicServicesContext>
    </QueryClientProvider>
  );
}

export function useClinicServices(): ClinicServices {
  const services = use(ClinicServicesContext);
  if (!services) throw new Error('useClinicServices was called outside ClinicServicesProvider.');
  return services;
}
