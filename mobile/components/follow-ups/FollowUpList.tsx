import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFollowUps } from '../../hooks/useFollowUps';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { NotDownloadedState } from '../sync/NotDownloadedState';
import { EmptyState, ListCardItem, PagedList } from '../ui';
import { FollowUpRow } from './FollowUpRow';

export function FollowUpList(): ReactElement {
  const { t } = useTranslation('followUps');
  const query = useFollowUps();
  const pullToRefresh = usePullToRefresh();
  const isHistoryComplete = useSyncSummary().data?.isHistoryComplete;

  return (
    <PagedList
      {...pullToRefresh}
      query={query}
      hasRowGap={false}
      keyExtractor={(followUp) => followUp.referral.id}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index + 1 === query.data?.length}>
          <FollowUpRow followUp={item} />
        </ListCardItem>
      )}
      empty={
        isHistoryComplete ? (
          <EmptyState icon="check" tone="success" title={t('empty.title')} text={t('empty.text')} />
        ) : (
          <NotDownloadedState />
        )
      }
    />
  );
}
