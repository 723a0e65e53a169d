import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { CountTiles } from '../../../components/home/CountTiles';
import { FollowUpSection } from '../../../components/home/FollowUpSection';
import { HomeHeader } from '../../../components/home/HomeHeader';
import { MonthTiles } from '../../../components/home/MonthTiles';
import { PendingReferralsCard } from '../../../components/home/PendingReferralsCard';
import { SyncNotices } from '../../../components/sync/SyncNotices';
import { Screen } from '../../../components/ui';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';

export default function HomeScreen(): ReactElement {
  const pullToRefresh = usePullToRefresh();
  return (
    <Screen header={<HomeHeader />} refreshControl={<RefreshControl {...pullToRefresh} />}>
      <SyncNotices />
      <PendingReferralsCard />
      <CountTiles />
      <FollowUpSection />
      <MonthTiles />
    </Screen>
  );
}
