import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClinicServices } from '../../contexts/ClinicServicesContext';
import { useSyncStore } from '../../stores/sync-store';
import { EmptyState } from '../ui';

/** Replaces a list's empty state while the server may still hold rows for it. */
export function NotDownloadedState(): ReactElement {
  const { t } = useTranslation('sync');
  const { requestSync } = useClinicServices();
  const isDownloading = useSyncStore((state) => state.isSyncing && state.isOnline);
  if (isDownloading) {
    return (
      <EmptyState
        icon="download-cloud"
        title={t('downloading.title')}
        text={t('downloading.text')}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-off"
      tone="warning"
      title={t('notDownloaded.title')}
      text={t('notDownloaded.text')}
      action={{ label: t('syncNow'), onPress: () => void requestSync('manual') }}
    />
  );
}
