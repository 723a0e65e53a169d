import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentMonth } from '../../hooks/useCurrentMonth';
import { useFormat } from '../../hooks/useFormat';
import { useIncomeTotals } from '../../hooks/useIncomeTotals';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useScoreboard } from '../../hooks/useScoreboard';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import type { Tone } from '../../lib/theme/tokens';
import { Card, IconTile, SectionHeader, Text, type IconName } from '../ui';

export function MonthTiles(): ReactElement {
  const { t } = useTranslation(['scoreboard', 'income']);
  const { formatMonth, formatTaka } = useFormat();
  const month = useCurrentMonth();
  const { data: rows } = useScoreboard(month);
  const { data: totals } = useIncomeTotals({ month });
  const isHistoryComplete = useSyncSummary().data?.isHistoryComplete;

  function describeScoreboard(): string | undefined {
    if (!rows || isHistoryComplete === undefined) return undefined;
    if (!isHistoryComplete) return t('tile.incomplete');
    const [leader] = rows;
    if (!leader?.score) return t('tile.noScores');
    return t('tile.leader', { name: leader.mhv.name, score: leader.score });
  }

  function describeIncome(): string | undefined {
    if (!totals || isHistoryComplete === undefined) return undefined;
    if (!isHistoryComplete) return t('tile.incomplete');
    const { amountBdt, missingRateCount } = totals.approved;
    const amount = formatTaka(amountBdt);
    return missingRateCount > 0
      ? t('income:tile.approvedWithMissingRates', { amount, missingRateCount })
      : t('income:tile.approved', { amount });
  }

  return (
    <View className="-mt-1 gap-2">
      <SectionHeader title={formatMonth(month)} />
      <View className="flex-row flex-wrap gap-2">
        <MonthTile
          href="/scoreboard"
          icon="award"
          tone="escalated"
          title={t('title')}
          summary={describeScoreboard()}
        />
        <MonthTile
          href="/income"
          icon="credit-card"
          tone="success"
          title={t('income:title')}
          summary={describeIncome()}
        />
      </View>
    </View>
  );
}

interface MonthTileProps {
  href: Href;
  icon: IconName;
  tone: Tone;
  title: string;
  summary: string | undefined;
}

function MonthTile({ href, icon, tone, title, summary }: MonthTileProps): ReactElement {
  const widthClass = useIsNarrowScreen() ? 'w-full' : 'flex-1';
  return (
    <Card onPress={() => router.navigate(href)} className={`gap-1 ${widthClass}`}>
      <View className="flex-row flex-wrap items-center gap-2">
        <IconTile icon={icon} tone={tone} size="small" />
        <Text bold>{title}</Text>
      </View>
      <Text variant="caption" tone="neutral" className="min-h-5">
        {summary}
      </Text>
    </Card>
  );
}
