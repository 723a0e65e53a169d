import { getSourceKey } from '@shanko/domain';
import { memo, useCallback, type ReactElement } from 'react';

import { useInboxRows } from '../../hooks/useInbox';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import type { InboxRow } from '../../services/referrals/inbox';
import { PagedList } from '../ui';
import { InboxEmptyState } from './InboxEmptyState';
import type { InboxViewProps } from './InboxTabs';
import { OtherTabMatches } from './OtherTabMatches';
import { ReferralCard } from './ReferralCard';

function getRowKey({ referral }: InboxRow): string {
  return getSourceKey({ sourceType: 'referral', sourceId: referral.id });
}

/** Memoized, so that a keystroke is drawn before the deferred search renders its results. */
export const InboxList = memo(function InboxList(props: InboxViewProps): ReactElement {
  const { status, searchText } = props;
  const query = useInboxRows({ status, searchText });
  const pullToRefresh = usePullToRefresh();
  const markers = useSyncSummary().data?.markersBySourceKey;
  const renderRow = useCallback(
    ({ item }: { item: InboxRow }) => (
      <ReferralCard row={item} marker={markers?.[getRowKey(item)]} />
    ),
    [markers],
  );

  return (
    <PagedList
      {...pullToRefresh}
      query={query}
      filterKey={`${status}:${searchText}`}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      empty={<InboxEmptyState status={status} searchText={searchText} />}
      footer={searchText ? <OtherTabMatches {...props} /> : null}
    />
  );
});
