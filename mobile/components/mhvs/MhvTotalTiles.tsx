import { sumIncomeByStatus } from '@shanko/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import type { MhvProfile } from '../../services/mhvs/mhv-profile';
import { MissingRateNote } from '../income/MissingRateNote';
import { StatTile } from '../ui';

export function MhvTotalTiles({ profile }: { profile: MhvProfile }): ReactElement {
  const { t } = useTranslation(['mhvs', 'scoreboard']);
  const { formatTaka } = useFormat();
  const { score, rank, rankedMhvCount, incomeGroups } = profile;
  const { approved } = sumIncomeByStatus(incomeGroups);
  return (
    <>
      <View className="flex-row gap-2">
        <StatTile
          icon="award"
          tone="escalated"
          label={
            rank === null ? t('scoreboard:score') : t('scoreAndRank', { rank, rankedMhvCount })
          }
          value={score.score}
        />
        <StatTile
          icon="credit-card"
          tone="success"
          label={t('approvedIncome')}
          value={formatTaka(approved.amountBdt)}
        />
      </View>
      <MissingRateNote count={approved.missingRateCount} />
    </>
  );
}
