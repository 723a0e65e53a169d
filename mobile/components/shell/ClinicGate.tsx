import type { ReactElement, ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { ClinicServicesProvider } from '../../contexts/ClinicServicesContext';
import { useClinicDatabase } from '../../hooks/useClinicDatabase';
import { useSyncTriggers } from '../../hooks/useSyncTriggers';
import type { Session } from '../../services/session';
import { QueryBoundary } from '../ui';

function SyncTriggers(): null {
  useSyncTriggers();
  return null;
}

interface ClinicGateProps {
  session: Session;
  children: ReactNode;
}

/** Opens the clinic's database and starts syncing before it shows `children`. */
export function ClinicGate({ session, children }: ClinicGateProps): ReactElement {
  const databaseQuery = useClinicDatabase(session.clinic.id);
  return (
    <QueryBoundary query={databaseQuery} skeleton={null}>
      {(database) => (
        <ClinicServicesProvider key={session.provider.id} session={session} database={database}>
          <SyncTriggers />
          {/* Sheets render at the nearest host, and theirs must be inside the provider. */}
          <Portal.Host>{children}</Portal.Host>
        </ClinicServicesProvider>
      )}
    </QueryBoundary>
  );
}
