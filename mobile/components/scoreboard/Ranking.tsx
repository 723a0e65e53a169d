import {
  POINTS_PER_MEETING,
  POINTS_PER_REFERRAL,
  type CalendarMonth,
  type ScoreboardRow,
} from '@shanko/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDirectory } from '../../hooks/useDirectory';
import { useFormat } from '../../hooks/useFormat';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { NotDownloadedState } from '../sync/NotDownloadedState';
import { EmptyState, Text } from '../ui';
import { ScoreboardCard } from './ScoreboardCard';

interface RankingProps {
  rows: ScoreboardRow[];
  month: CalendarMonth;
}

export function Ranking({ rows, month }: RankingProps): ReactElement {
  const { t } = useTranslation('scoreboard');
  const [leader] = rows;
  if (!leader) return <EmptyRanking month={month} />;

  const ruleLines = [
    t('rule.referral', { points: POINTS_PER_REFERRAL }),
    t('rule.meeting', { points: POINTS_PER_MEETING }),
    t('rule.tie'),
  ];
  return (
    <>
      {rows.map((row) => (
        <ScoreboardCard
          key={row.mhv.id}
          row={row}
          maxScore={leader.score}
          onPress={() =>
            router.navigate({ pathname: '/mhv/[id]', params: { id: row.mhv.id, month } })
          }
        />
      ))}
      <Text variant="caption" tone="neutral" className="px-4 text-center">
        {ruleLines.join('\n')}
      </Text>
    </>
  );
}

function EmptyRanking({ month }: { month: CalendarMonth }): ReactElement {
  const { t } = useTranslation('scoreboard');
  const { formatMonth } = useFormat();
  const hasNoMhvs = useDirectory().data?.mhvs.length === 0;
  const isHistoryComplete = useSyncSummary().data?.isHistoryComplete;
  if (!isHistoryComplete) return <NotDownloadedState />;
  if (hasNoMhvs) {
    return <EmptyState icon="users" title={t('noMhvs.title')} text={t('noMhvs.text')} />;
  }
  return (
    <EmptyState
      icon="award"
      title={t('empty.title', { month: formatMonth(month) })}
      text={t('empty.text')}
    />
  );
}
