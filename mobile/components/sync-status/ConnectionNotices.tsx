import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSyncStore } from '../../stores/sync-store';
import { HistoryNotice } from '../sync/HistoryNotice';
import { SyncErrorNotice } from '../sync/SyncErrorNotice';
import { WrongClockNotice } from '../sync/WrongClockNotice';
import { Notice } from '../ui';

export function ConnectionNotices(): ReactElement {
  const { t } = useTranslation(['syncStatus', 'sync']);
  const isOnline = useSyncStore((state) => state.isOnline);
  return (
    <View className="gap-3 pb-1.5">
      {!isOnline && (
        <Notice
          tone="warning"
          icon="wifi-off"
          title={t('sync:badge.offline')}
          text={t('offline')}
        />
      )}
      <SyncErrorNotice />
      <WrongClockNotice />
      <HistoryNotice />
    </View>
  );
}
