import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useScoreHistory } from '../../hooks/useMhvProfile';
import type { MhvProfile } from '../../services/mhvs/mhv-profile';
import { ScoreFigures } from '../scoreboard/ScoreFigures';
import { Divider, QueryBoundary, SectionCard, Skeleton, Text } from '../ui';
import { ScoreChart, type MonthSelectionProps } from './ScoreChart';

interface MhvScoreCardProps extends MonthSelectionProps {
  profile: MhvProfile;
}

export function MhvScoreCard({ profile, ...selection }: MhvScoreCardProps): ReactElement {
  const { t } = useTranslation('mhvs');
  const { formatMonth } = useFormat();
  const query = useScoreHistory(profile.mhv.id, selection.selectedMonth);
  return (
    <SectionCard title={t('history.title')}>
      <QueryBoundary query={query} skeleton={<Skeleton className="h-36" />}>
        {(scores) => <ScoreChart scores={scores} {...selection} />}
      </QueryBoundary>
      <Divider />
      <Text variant="label" className="-mb-1">
        {formatMonth(selection.selectedMonth)}
      </Text>
      <ScoreFigures score={profile.score} />
    </SectionCard>
  );
}
