import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineStrip } from '../../../components/sync/OfflineStrip';
import { TabBar, type IconName } from '../../../components/ui';

const TAB_ICONS: Record<string, IconName> = {
  index: 'home',
  referrals: 'inbox',
  meetings: 'users',
  scoreboard: 'award',
  income: 'credit-card',
};

// A month picker takes the place of the sync badge in these tabs' headers.
const TABS_WITHOUT_BADGE = ['scoreboard', 'income'];

function renderTabBar(props: BottomTabBarProps): ReactElement {
  const selectedTab = props.state.routes[props.state.index]?.name ?? '';
  return (
    <>
      {TABS_WITHOUT_BADGE.includes(selectedTab) && <OfflineStrip />}
      <TabBar {...props} icons={TAB_ICONS} />
    </>
  );
}

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tabs.Screen name="index" options={{ title: t('tabs.home') }} />
      <Tabs.Screen name="referrals" options={{ title: t('tabs.referrals') }} />
      <Tabs.Screen name="meetings" options={{ title: t('tabs.meetings') }} />
      <Tabs.Screen name="scoreboard" options={{ title: t('tabs.scoreboard') }} />
      <Tabs.Screen name="income" options={{ title: t('tabs.income') }} />
    </Tabs>
  );
}
