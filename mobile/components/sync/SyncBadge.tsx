import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { useSyncStore } from '../../stores/sync-store';
import { StatusPill } from '../ui';

export function SyncBadge(): ReactElement | null {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const { isOnline, isSyncing } = useSyncStore();
  const { data: summary } = useSyncSummary();
  if (!isOnline)
    return <StatusPill isOnPage tone="warning" icon="wifi-off" label={t('badge.offline')} />;
  if (isSyncing)
    return <StatusPill isOnPage tone="primary" icon="refresh-cw" label={t('badge.syncing')} />;
  if (!summary) return null;
  if (summary.unsentCount > 0 || !summary.lastSyncAt) {
    return <StatusPill isOnPage tone="warning" icon="upload-cloud" label={t('badge.waiting')} />;
  }
  const label = t('badge.synced', { time: format.formatTime(summary.lastSyncAt) });
  return <StatusPill isOnPage tone="success" icon="check-circle" label={label} />;
}
