import { getSourceKey, type ReferralStatus } from '@shanko/domain';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { memo, useCallback, type ReactElement } from 'react';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import type { InboxResults, InboxRow } from '../../services/referrals/inbox';
import { ScreenList } from '../ui';
import { InboxEmptyState } from './InboxEmptyState';
import { OtherTabMatches } from './OtherTabMatches';
import { ReferralCard } from './ReferralCard';

interface InboxListProps extends Pick<UseInfiniteQueryResult, 'fetchNextPage'> {
  results: InboxResults;
  onSelectStatus: (status: ReferralStatus) => void;
}

function getRowKey({ referral }: InboxRow): string {
  return getSourceKey({ sourceType: 'referral', sourceId: referral.id });
}

export const InboxList = memo(function InboxList({
  results,
  fetchNextPage,
  onSelectStatus,
}: InboxListProps): ReactElement {
  const { status, searchText, rows, counts } = results;
  const pullToRefresh = usePullToRefresh();
  const markers = useSyncSummary().data?.markersBySourceKey;
  const renderRow = useCallback(
    ({ item }: { item: InboxRow }) => (
      <ReferralCard row={item} marker={markers?.[getRowKey(item)]} />
    ),
    [markers],
  );

  function loadNextPage(): void {
    if (counts && rows.length < counts[status]) void fetchNextPage({ cancelRefetch: false });
  }

  return (
    <ScreenList
      {...pullToRefresh}
      data={rows}
      filterKey={`${status}:${searchText}`}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      onEndReached={loadNextPage}
      empty={<InboxEmptyState results={results} />}
      footer={<OtherTabMatches results={results} onSelectStatus={onSelectStatus} />}
    />
  );
});
