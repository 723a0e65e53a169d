import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncSummary } from '../../hooks/useSyncSummary';
import { SessionExpiryNotice } from '../auth/SessionExpiryNotice';
import { Banner } from '../ui';
import { HistoryNotice } from './HistoryNotice';
import { openSyncStatus } from './navigation';
import { SyncErrorNotice } from './SyncErrorNotice';
import { WrongClockNotice } from './WrongClockNotice';

/** Home's banners. */
export function SyncNotices(): ReactElement {
  const { t } = useTranslation('sync');
  const { reviewCount = 0, heldCount = 0 } = useSyncSummary().data ?? {};
  return (
    <>
      <SyncErrorNotice onPress={openSyncStatus} />
      {reviewCount > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t('review.title', { count: reviewCount })}
          text={t('review.tapHint')}
          onPress={openSyncStatus}
        />
      )}
      {heldCount > 0 && (
        <Banner
          tone="primary"
          icon="users"
          title={t('held.notice', { count: heldCount })}
          text={t('held.review')}
          onPress={openSyncStatus}
        />
      )}
      <SessionExpiryNotice />
      <WrongClockNotice />
      <HistoryNotice />
    </>
  );
}
