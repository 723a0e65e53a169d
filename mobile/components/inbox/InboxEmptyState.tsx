import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClinicServices } from '../../contexts/ClinicServicesContext';
import { useLastSyncText } from '../../hooks/useLastSyncText';
import type { InboxResults } from '../../services/referrals/inbox';
import { useSyncStore } from '../../stores/sync-store';
import { EmptyState, REFERRAL_STATUS_APPEARANCE } from '../ui';

export function InboxEmptyState({ results }: { results: InboxResults }): ReactElement | null {
  const { t } = useTranslation('inbox');
  const { requestSync } = useClinicServices();
  const isSyncing = useSyncStore((state) => state.isSyncing);
  const lastSyncText = useLastSyncText();
  const { status, searchText, counts } = results;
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
