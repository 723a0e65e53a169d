import { useState } from 'react';

import { useClinicServices } from '../contexts/ClinicServicesContext';

interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Props for PagedList or RefreshControl that run Sync Now. Automatic syncs show no spinner. */
export function usePullToRefresh(): PullToRefreshProps {
  const { requestSync } = useClinicServices();
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void requestSync('manual').finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
