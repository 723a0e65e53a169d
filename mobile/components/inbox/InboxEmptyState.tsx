import { isOpenStatus } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClinicServices } from '../../contexts/ClinicServicesContext';
import { useLastSyncText } from '../../hooks/useLastSyncText';
import type { InboxResults } from '../../services/referrals/inbox';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { NotDownloadedState } from '../sync/NotDownloadedState';
import { EmptyState, REFERRAL_STATUS_APPEARANCE } from '../ui';

export function InboxEmptyState({ results }: { results: InboxResults }): ReactElement | null {
  const { t } = useTranslation(['inbox', 'sync']);
  const { requestSync } = useClinicServices();
  const isHistoryComplete = useSyncSummary().data?.isHistoryComplete;
  const lastSyncText = useLastSyncText();
  const { status, searchText, counts } = results;
  if (counts === null) return <NotDownloadedState />;

  const hasRowsInOtherTabs = Object.values(counts).some((count) => count > 0);
  if (searchText && hasRowsInOtherTabs) return null;
  if (searchText) {
    const text = `${t('noMatch.text')}\n${lastSyncText}`;
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('noMatch.title')}
        text={text}
        action={{ label: t('sync:syncNow'), onPress: () => void requestSync('manual') }}
      />
    );
  }
  if (!isOpenStatus(status) && !isHistoryComplete) return <NotDownloadedState />;
  return hasRowsInOtherTabs ? (
    <EmptyState
      {...REFERRAL_STATUS_APPEARANCE[status]}
      title={t(`emptyTab.${status}.title`)}
      text={t(`emptyTab.${status}.text`)}
    />
  ) : (
    <EmptyState icon="inbox" text={t('empty')} />
  );
}
