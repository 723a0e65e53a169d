import type { CalendarMonth } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import type { MonthScore } from '../../services/mhvs/mhv-profile';
import { ScoreBar } from '../scoreboard/ScoreBar';
import { Text } from '../ui';

// The largest scale at which six month names fit across a 320 dp screen.
const MAX_LABEL_SCALE = 1.15;

export interface MonthSelectionProps {
  selectedMonth: CalendarMonth;
  onSelectMonth: (month: CalendarMonth) => void;
}

export function ScoreChart({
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
