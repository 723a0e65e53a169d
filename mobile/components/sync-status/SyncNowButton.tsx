import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClinicServices } from '../../contexts/ClinicServicesContext';
import { useSyncStore } from '../../stores/sync-store';
import { Button, Text } from '../ui';

export function SyncNowButton(): ReactElement {
  const { t } = useTranslation(['syncStatus', 'sync']);
  const { requestSync } = useClinicServices();
  const manualSync = useMutation({ mutationFn: () => requestSync('manual') });
  const hasError = useSyncStore((state) => state.error !== null);
  return (
    <>
      {manualSync.isSuccess && hasError && (
        <Text
          role="alert"
          aria-live="polite"
          variant="caption"
          tone="warning"
          className="text-center"
        >
          {t('syncNowFailed')}
        </Text>
      )}
      <Button
        icon="refresh-cw"
        label={t('sync:syncNow')}
        loading={manualSync.isPending}
        onPress={manualSync.mutate}
      />
    </>
  );
}
