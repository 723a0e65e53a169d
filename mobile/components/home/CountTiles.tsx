import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenReferralSummary } from '../../hooks/useInbox';
import { useMeetingCounts } from '../../hooks/useMeetingCounts';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { openSyncStatus } from '../sync/navigation';
import { StatTile } from '../ui';

export function CountTiles(): ReactElement {
  const { t } = useTranslation('home');
  const { data: referralSummary } = useOpenReferralSummary();
  const { data: meetingCounts } = useMeetingCounts();
  const { data: syncSummary } = useSyncSummary();

  return (
    <View className="flex-row gap-2">
      <StatTile
        icon="user-check"
        tone="primary"
        label={t('tiles.approved')}
        value={referralSummary?.approvedCount}
        onPress={() => router.navigate('/referrals?status=approved')}
      />
      <StatTile
        icon="users"
        tone="warning"
        label={t('tiles.meetings')}
        value={syncSummary?.lastSyncAt ? meetingCounts?.pending : undefined}
        onPress={() => router.navigate('/meetings?status=pending')}
      />
      <StatTile
        icon="upload-cloud"
        tone={syncSummary?.unsentCount ? 'warning' : 'neutral'}
        label={t('tiles.unsynced', { count: syncSummary?.unsentCount ?? 0 })}
        value={syncSummary?.unsentCount}
        onPress={openSyncStatus}
      />
    </View>
  );
}
