import type { CalendarMonth } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useScoreHistory } from '../../hooks/useMhvProfile';
import type { MonthScore } from '../../services/mhvs/mhv-profile';
import { ScoreBar } from '../scoreboard/ScoreBar';
import { Card, QueryBoundary, Skeleton, Text } from '../ui';

// The largest scale at which six month names fit across a 320 dp screen.
const MAX_LABEL_SCALE = 1.15;

interface MonthSelectionProps {
  selectedMonth: CalendarMonth;
  onSelectMonth: (month: CalendarMonth) => void;
}

export function ScoreHistoryCard({
  mhvId,
  ...selection
}: MonthSelectionProps & { mhvId: string }): ReactElement {
  const { t } = useTranslation('mhvs');
  const query = useScoreHistory(mhvId, selection.selectedMonth);
  return (
    <Card className="gap-2.5">
      <Text role="heading" aria-level={2} variant="heading">
        {t('history.title')}
      </Text>
      <QueryBoundary query={query} skeleton={<Skeleton className="h-40" />}>
        {(scores) => <ScoreChart scores={scores} {...selection} />}
      </QueryBoundary>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        <LegendItem fillClass="bg-primary" label={t('history.referralPoints')} />
        <LegendItem fillClass="bg-success" label={t('history.meetingPoints')} />
      </View>
    </Card>
  );
}

function ScoreChart({
  scores,
  selectedMonth,
  onSelectMonth,
}: MonthSelectionProps & { scores: MonthScore[] }): ReactElement {
  const { t } = useTranslation('mhvs');
  const { formatMonth, formatNumber, formatShortMonth } = useFormat();
  const maxScore = Math.max(...scores.map(({ score }) => score));
  return (
    <View role="radiogroup" aria-label={t('history.title')} className="-mx-1.5 flex-row">
      {scores.map((monthScore) => {
        const { month, score } = monthScore;
        const isSelected = month === selectedMonth;
        return (
          <Pressable
            key={month}
            role="radio"
            aria-checked={isSelected}
            aria-label={t('history.monthLabel', { month: formatMonth(month), score })}
            onPress={() => onSelectMonth(month)}
            className={`flex-1 items-center gap-1 rounded-field border py-1.5 active:opacity-60 ${isSelected ? 'border-primary' : 'border-card'}`}
          >
            <Text variant="label" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {formatNumber(score)}
            </Text>
            <ScoreBar direction="vertical" score={monthScore} maxScore={maxScore} />
            <Text
              variant="small"
              bold={isSelected}
              tone={isSelected ? 'primary' : 'neutral'}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {formatShortMonth(month)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

function LegendItem({ fillClass, label }: { fillClass: string; label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-2.5 w-2.5 rounded-full ${fillClass}`} />
      <Text variant="caption" tone="neutral">
        {label}
      </Text>
    </View>
  );
}
