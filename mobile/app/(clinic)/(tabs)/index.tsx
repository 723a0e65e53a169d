import type { ReactElement } from 'react';

import { SyncBadge } from '../../../components/sync/SyncBadge';
import { SyncNotices } from '../../../components/sync/SyncNotices';
import { Screen, TabHeader } from '../../../components/ui';
import { useClinicServices } from '../../../contexts/ClinicServicesContext';

export default function HomeScreen(): ReactElement {
  const { session } = useClinicServices();
  return (
    <Screen header={<TabHeader title={session.clinic.name} right={<SyncBadge />} />}>
      <SyncNotices />
    </Screen>
  );
}
