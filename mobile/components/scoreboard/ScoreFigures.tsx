import type { MhvScore } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { Text } from '../ui';

const FIGURES = [
  { field: 'referralsSent', tone: 'default' },
  { field: 'referralsApproved', tone: 'primary' },
  { field: 'meetingsApproved', tone: 'success' },
] as const;

export function ScoreFigures({ score }: { score: MhvScore }): ReactElement {
  const { t } = useTranslation('scoreboard');
  const { formatNumber } = useFormat();
  return (
    <View className="flex-row flex-wrap justify-between gap-1">
      {FIGURES.map(({ field, tone }) => (
        <View key={field} className="flex-row items-center gap-1">
          <Text variant="heading" tone={tone} className="min-w-5 text-center">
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
