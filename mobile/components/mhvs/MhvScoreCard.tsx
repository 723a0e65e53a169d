import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import type { MhvProfile } from '../../services/mhvs/mhv-profile';
import { ScoreFigures } from '../scoreboard/ScoreFigures';
import { Card, Divider, IconTile, Text } from '../ui';

export function MhvScoreCard({ profile }: { profile: MhvProfile }): ReactElement {
  const { t } = useTranslation(['mhvs', 'scoreboard']);
  const { formatNumber } = useFormat();
  const { score, rank, rankedMhvCount } = profile;
  return (
    <Card role="group" aria-label={t('scoreboard:score')} className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon="award" tone="warning" />
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="heading">
            {t('scoreboard:score')}
          </Text>
          <Text variant="caption" tone="neutral">
            {rank === null ? t('noActivity') : t('rank', { rank, rankedMhvCount })}
          </Text>
        </View>
        <Text variant="display">{formatNumber(score.score)}</Text>
      </View>
      <Divider />
      <ScoreFigures score={score} />
    </Card>
  );
}
