import type { ReactElement, ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { ClinicServicesProvider } from '../../contexts/ClinicServicesContext';
import { useClinicDatabase } from '../../hooks/useClinicDatabase';
import { useSyncTriggers } from '../../hooks/useSyncTriggers';
import type { Session } from '../../services/session';
import { SyncToasts } from '../sync/SyncToasts';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';

function SyncTriggers(): null {
  useSyncTriggers();
  return null;
}

interface ClinicGateProps {
  session: Session;
  children: ReactNode;
}

/** Opens the clinic's database and starts syncing before it shows `children`. */
export function ClinicGate({ session, children }: ClinicGateProps): ReactElement | null {
  const { clinic, provider } = session;
  const { data: database, isError, refetch } = useClinicDatabase(clinic.id);
  if (isError) return <DatabaseErrorScreen onRetry={() => void refetch()} />;
  if (!database) return null;
  return (
    <ClinicServicesProvider
      key={`${clinic.id}/${provider.id}`}
      session={session}
      database={database}
    >
      <SyncTriggers />
      <SyncToasts />
      {/* Sheets render at the nearest host, and theirs must be inside the provider. */}
      <Portal.Host>{children}</Portal.Host>
    </ClinicServicesProvider>
  );
}
