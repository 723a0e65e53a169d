import { getDhakaTimeOfDay, type Timestamp } from '@shanko/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClinicServices } from '../../contexts/ClinicServicesContext';
import { useDirectory } from '../../hooks/useDirectory';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useTimeStore } from '../../stores/time-store';
import { SyncBadge } from '../sync/SyncBadge';
import { IconButton, Text } from '../ui';

function getDayPeriod(time: Timestamp): 'morning' | 'afternoon' | 'evening' {
  const hour = Number.parseInt(getDhakaTimeOfDay(time), 10);
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation(['home', 'settings']);
  const { session } = useClinicServices();
  const clinic = useDirectory().data?.clinic ?? session.clinic;
  const isNarrow = useIsNarrowScreen();
  const dayPeriod = useTimeStore((state) => getDayPeriod(state.now));

  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1 items-start">
        <Text variant="caption" tone="neutral" numberOfLines={1} className="max-w-full">
          {t(`greeting.${dayPeriod}`, { name: session.provider.name })}
        </Text>
        <Text role="heading" variant={isNarrow ? 'heading' : 'title'} numberOfLines={2}>
          {clinic.name}
        </Text>
        <View className="-mb-3 -mt-2 max-w-full">
          <SyncBadge />
        </View>
      </View>
      <IconButton
        icon="settings"
        label={t('settings:title')}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}
