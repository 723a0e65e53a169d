import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { MonthSelect } from '../../../components/months/MonthSelect';
import { Ranking } from '../../../components/scoreboard/Ranking';
import { HistoryNotice } from '../../../components/sync/HistoryNotice';
import { QueryBoundary, Screen, TabHeader } from '../../../components/ui';
import { useMonthSelection } from '../../../hooks/useMonthSelection';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useScoreboard } from '../../../hooks/useScoreboard';

export default function ScoreboardScreen(): ReactElement {
  const { t } = useTranslation('scoreboard');
  const { month, selectMonth } = useMonthSelection();
  const query = useScoreboard(month);
  const pullToRefresh = usePullToRefresh();
  return (
    <Screen
      header={
        <TabHeader
          title={t('title')}
          right={<MonthSelect month={month} onChange={selectMonth} />}
        />
      }
      refreshControl={<RefreshControl {...pullToRefresh} />}
    >
      <HistoryNotice hasMonthTotals />
      <QueryBoundary query={query}>{(rows) => <Ranking rows={rows} month={month} />}</QueryBoundary>
    </Screen>
  );
}
