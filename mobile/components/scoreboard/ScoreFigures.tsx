import type { MhvScore } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { Text } from '../ui';

const FIGURES = [
  { field: 'referralsSent', tone: 'default' },
  { field: 'referralsApproved', tone: 'primary' },
  { field: 'meetingsApproved', tone: 'success' },
] as const;

export function ScoreFigures({ score }: { score: MhvScore }): ReactElement {
  const { t } = useTranslation('scoreboard');
  const { formatNumber } = useFormat();
  // In a tight row, a figure would sit as near to the previous label as to its own.
  const figureClass = useIsNarrowScreen() ? 'items-start' : 'flex-row items-center gap-1.5';
  return (
    <View className="flex-row gap-1">
      {FIGURES.map(({ field, tone }) => (
        <View key={field} className={`flex-1 ${figureClass}`}>
          <Text variant="heading" tone={tone}>
            {formatNumber(score[field])}
          </Text>
          <Text variant="small" tone="neutral" className="leading-[17px]">
            {t(field)}
          </Text>
        </View>
      ))}
    </View>
  );
}
