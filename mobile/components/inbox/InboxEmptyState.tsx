import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClinicServices } from '../../contexts/ClinicServicesContext';
import { useFormat } from '../../hooks/useFormat';
import { useInboxCounts } from '../../hooks/useInbox';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import type { InboxFilter } from '../../services/referrals/inbox';
import { useSyncStore } from '../../stores/sync-store';
import { useTimeStore } from '../../stores/time-store';
import { EmptyState, REFERRAL_STATUS_APPEARANCE } from '../ui';

export function InboxEmptyState({ status, searchText }: InboxFilter): ReactElement | null {
  const { t } = useTranslation('inbox');
  const { formatDayAndTime } = useFormat();
  const { requestSync } = useClinicServices();
  const now = useTimeStore((state) => state.now);
  const isSyncing = useSyncStore((state) => state.isSyncing);
  const { data: counts } = useInboxCounts(searchText);
  const lastSyncAt = useSyncSummary().data?.lastSyncAt;
  const syncNow = { label: t('syncNow'), onPress: () => void requestSync('manual') };

  if (counts === null) {
    return isSyncing ? (
      <EmptyState
        icon="download-cloud"
        title={t('downloading.title')}
        text={t('downloading.text')}
      />
    ) : (
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title={t('notDownloaded.title')}
        text={t('notDownloaded.text')}
        action={syncNow}
      />
    );
  }
  // The rows of the previous filter are still on screen if this one has a count.
  if (!counts || !lastSyncAt || counts[status] > 0) return null;

  const hasRowsInOtherTabs = Object.values(counts).some((count) => count > 0);
  if (searchText && hasRowsInOtherTabs) return null;
  if (searchText) {
    const text = t('noMatch.text', { time: formatDayAndTime(lastSyncAt, now) });
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('noMatch.title')}
        text={text}
        action={syncNow}
      />
    );
  }
  return hasRowsInOtherTabs ? (
    <EmptyState {...REFERRAL_STATUS_APPEARANCE[status]} text={t(`emptyTab.${status}`)} />
  ) : (
    <EmptyState icon="inbox" text={t('empty')} />
  );
}
