import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLastSyncText } from '../../hooks/useLastSyncText';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { openSyncStatus } from '../sync/navigation';
import { IconTile, ListRow, Text } from '../ui';

export function SyncStatusRow(): ReactElement {
  const { t } = useTranslation('sync');
  const lastSyncText = useLastSyncText();
  const unsentCount = useSyncSummary().data?.unsentCount ?? 0;
  return (
    <ListRow
      leading={<IconTile icon="refresh-cw" />}
      title={t('title')}
      subtitle={lastSyncText}
      onPress={openSyncStatus}
    >
      {unsentCount > 0 && (
        <Text variant="caption" bold tone="warning">
          {t('badge.waiting', { count: unsentCount })}
        </Text>
      )}
    </ListRow>
  );
}
