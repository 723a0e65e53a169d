import type { ScoreboardRow } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { InactivePill } from '../mhvs/InactivePill';
import { Card, Icon, Text, TINT_CLASSES } from '../ui';
import { ScoreBar } from './ScoreBar';
import { ScoreFigures } from './ScoreFigures';

interface ScoreboardCardProps {
  row: ScoreboardRow;
  maxScore: number;
  onPress: () => void;
}

export function ScoreboardCard({ row, maxScore, onPress }: ScoreboardCardProps): ReactElement {
  const { t } = useTranslation('scoreboard');
  const { formatNumber } = useFormat();
  const { mhv, rank, score } = row;
  const rankTone = rank === 1 && score > 0 ? 'warning' : 'neutral';
  return (
    <Card
      aria-label={t('rowLabel', { ...row, name: mhv.name })}
      onPress={onPress}
      className="gap-2.5"
    >
      <View className="flex-row items-center gap-2.5">
        <View
          className={`min-h-9 min-w-9 items-center justify-center rounded-full ${TINT_CLASSES[rankTone]}`}
        >
          <Text bold tone={rankTone}>
            {formatNumber(rank)}
          </Text>
        </View>
        <View className="flex-1">
          <Text variant="heading">{mhv.name}</Text>
          {!mhv.active && <InactivePill />}
        </View>
        <View className="-mr-1 flex-row items-center gap-1">
          <View className="-my-1 items-center">
            <Text variant="headline">{formatNumber(score)}</Text>
            <Text variant="small" tone="neutral" className="-mt-2">
              {t('score')}
            </Text>
          </View>
          <Icon name="chevron-right" size={18} tone="neutral" />
        </View>
      </View>
      <ScoreBar score={row} maxScore={maxScore} />
      <ScoreFigures score={row} />
    </Card>
  );
}
