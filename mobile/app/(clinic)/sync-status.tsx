import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncNowButton } from '../../components/sync-status/SyncNowButton';
import { SyncStatusList } from '../../components/sync-status/SyncStatusList';
import { WriteErrorNotice } from '../../components/sync/WriteErrorNotice';
import { QueryBoundary, Screen, ScreenHeader } from '../../components/ui';
import { useLastSyncText } from '../../hooks/useLastSyncText';
import { useOutboxReview } from '../../hooks/useOutboxReview';
import { useSyncStatus } from '../../hooks/useSyncStatus';

export default function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const lastSyncText = useLastSyncText();
  const statusQuery = useSyncStatus();
  const review = useOutboxReview();
  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title={t('title')} subtitle={lastSyncText} />}
      footer={
        <>
          <WriteErrorNotice error={review.error} />
          <SyncNowButton />
        </>
      }
    >
      <QueryBoundary query={statusQuery}>
        {(status) => <SyncStatusList status={status} review={review} />}
      </QueryBoundary>
    </Screen>
  );
}
