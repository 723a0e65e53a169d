import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useLastSyncText } from '../../hooks/useLastSyncText';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { getSyncPhase } from '../../services/sync-status/sync-phase';
import { useSyncStore } from '../../stores/sync-store';
import { StatusPill } from '../ui';
import { openSyncStatus } from './navigation';
import { OfflineLabel } from './OfflineLabel';

const PHASE_APPEARANCE = {
  syncing: { tone: 'primary', icon: 'refresh-cw' },
  review: { tone: 'danger', icon: 'alert-circle' },
  waiting: { tone: 'warning', icon: 'upload-cloud' },
  failed: { tone: 'danger', icon: 'cloud-off' },
  never: { tone: 'neutral', icon: 'cloud' },
  synced: { tone: 'success', icon: 'check-circle' },
} as const;

export function SyncBadge(): ReactElement {
  const { t } = useTranslation('sync');
  const activity = useSyncStore();
  const { data: summary } = useSyncSummary();
  const syncedText = useLastSyncText('synced');
  if (!summary) return <View className="h-12" />;

  const phase = getSyncPhase(activity, summary);
  const count = phase === 'review' ? summary.reviewCount : summary.unsentCount;
  return (
    <Pressable
      role="button"
      accessibilityHint={t('openStatus')}
      onPress={openSyncStatus}
      className="min-h-12 max-w-full items-start justify-center active:opacity-60"
    >
      {phase === 'offline' ? (
        <OfflineLabel layout="badge" />
      ) : (
        <StatusPill
          isOnPage
          {...PHASE_APPEARANCE[phase]}
          label={phase === 'synced' ? syncedText : t(`badge.${phase}`, { count })}
        />
      )}
    </Pressable>
  );
}
