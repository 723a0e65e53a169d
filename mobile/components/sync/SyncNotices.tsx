import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncSummary } from '../../hooks/useSyncSummary';
import { SessionExpiryNotice } from '../auth/SessionExpiryNotice';
import { Notice } from '../ui';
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
      <SyncErrorNotice action={{ label: t('openStatus'), onPress: openSyncStatus }} />
      {reviewCount > 0 && (
        <Notice
          tone="danger"
          title={t('review.title', { count: reviewCount })}
          action={{ label: t('review.action'), onPress: openSyncStatus }}
        />
      )}
      {heldCount > 0 && (
        <Notice
          tone="primary"
          icon="users"
          title={t('held.notice', { count: heldCount })}
          action={{ label: t('held.review'), onPress: openSyncStatus }}
        />
      )}
      <SessionExpiryNotice />
      <WrongClockNotice />
      <HistoryNotice />
    </>
  );
}
