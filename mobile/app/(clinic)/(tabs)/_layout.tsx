import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar, type IconName } from '../../../components/ui';

const TAB_ICONS: Record<string, IconName> = {
  index: 'home',
  referrals: 'inbox',
  meetings: 'users',
  scoreboard: 'award',
  income: 'credit-card',
};

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} />}
    >
      <Tabs.Screen name="index" options={{ title: t('tabs.home') }} />
    </Tabs>
  );
}
