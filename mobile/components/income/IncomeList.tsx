import { getSourceKey } from '@shanko/domain';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useIncomeEntries } from '../../hooks/useIncomeEntries';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import type { IncomeFilter } from '../../services/income/income-queries';
import { NotDownloadedState } from '../sync/NotDownloadedState';
import { EmptyState, ListCardItem, PagedList } from '../ui';
import { IncomeRow } from './IncomeRow';

interface IncomeListProps extends Pick<ComponentProps<typeof IncomeRow>, 'titleField'> {
  filter: IncomeFilter;
}

export function IncomeList({ filter, titleField }: IncomeListProps): ReactElement {
  const query = useIncomeEntries(filter);
  const markers = useSyncSummary().data?.markersBySourceKey;
  const pullToRefresh = usePullToRefresh();
  const lastIndex = (query.data?.length ?? 0) - 1;
  return (
    <PagedList
      filterKey={JSON.stringify(filter)}
      {...pullToRefresh}
      query={query}
      hasRowGap={false}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === lastIndex}>
          <IncomeRow entry={item} titleField={titleField} marker={markers?.[getSourceKey(item)]} />
        </ListCardItem>
      )}
      empty={<EmptyIncomeList filter={filter} />}
    />
  );
}

function EmptyIncomeList({ filter }: { filter: IncomeFilter }): ReactElement {
  const { t } = useTranslation('income');
  const month = useFormat().formatMonth(filter.month);
  const isHistoryComplete = useSyncSummary().data?.isHistoryComplete;
  if (!isHistoryComplete) return <NotDownloadedState />;
  if (filter.status) {
    const title = t(`noMatches.${filter.status}`, { month });
    return <EmptyState icon="filter" title={title} text={t('noMatches.text')} />;
  }
  return (
    <EmptyState icon="credit-card" title={t('empty.title', { month })} text={t('empty.text')} />
  );
}
