import { getSourceKey, type ApprovalStatus } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMeetingList } from '../../hooks/useMeetingList';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { NotDownloadedState } from '../sync/NotDownloadedState';
import { EmptyState, PagedList } from '../ui';
import { MeetingCard } from './MeetingCard';

export function MeetingList({ status }: { status: ApprovalStatus }): ReactElement {
  const { t } = useTranslation('meetings');
  const query = useMeetingList(status);
  const { data: syncSummary } = useSyncSummary();
  // The first pull brings every pending meeting; the decided ones come with the history.
  const isDownloaded =
    status === 'pending' ? Boolean(syncSummary?.lastSyncAt) : syncSummary?.isHistoryComplete;
  const markers = syncSummary?.markersBySourceKey;
  const pullToRefresh = usePullToRefresh();
  return (
    <PagedList
      filterKey={status}
      {...pullToRefresh}
      query={query}
      keyExtractor={(meeting) => meeting.id}
      renderItem={({ item }) => (
        <MeetingCard
          meeting={item}
          marker={markers?.[getSourceKey({ sourceType: 'meeting', sourceId: item.id })]}
        />
      )}
      empty={
        isDownloaded ? (
          <EmptyState
            icon="users"
            title={t(`empty.${status}.title`)}
            text={t(`empty.${status}.text`)}
          />
        ) : (
          <NotDownloadedState />
        )
      }
    />
  );
}
