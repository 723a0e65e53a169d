import type { ApprovalStatus } from '@shanko/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DisapprovalList } from '../../../../components/mhvs/DisapprovalList';
import { MhvContactCard } from '../../../../components/mhvs/MhvContactCard';
import { MhvIncomeCard } from '../../../../components/mhvs/MhvIncomeCard';
import { MhvScoreCard } from '../../../../components/mhvs/MhvScoreCard';
import { MhvTotalTiles } from '../../../../components/mhvs/MhvTotalTiles';
import { MonthSelect } from '../../../../components/months/MonthSelect';
import { HistoryNotice } from '../../../../components/sync/HistoryNotice';
import { RecordNotFound } from '../../../../components/sync/RecordNotFound';
import { Button, QueryBoundary, Screen, ScreenHeader } from '../../../../components/ui';
import { useMhvProfile } from '../../../../hooks/useMhvProfile';
import { useMonthSelection } from '../../../../hooks/useMonthSelection';

export default function MhvProfileScreen(): ReactElement {
  const { t } = useTranslation('mhvs');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { month, selectMonth } = useMonthSelection();
  const query = useMhvProfile(id, month);

  function openIncome(status?: ApprovalStatus): void {
    router.navigate({ pathname: '/mhv/[id]/income', params: { id, month, status } });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          right={<MonthSelect month={month} onChange={selectMonth} />}
        />
      }
      footer={
        query.data && <Button icon="credit-card" label={t('openIncome')} onPress={openIncome} />
      }
    >
      <QueryBoundary query={query}>
        {(profile) =>
          profile ? (
            <>
              <MhvContactCard mhv={profile.mhv} />
              <HistoryNotice hasMonthTotals />
              <MhvTotalTiles profile={profile} />
              <MhvScoreCard profile={profile} selectedMonth={month} onSelectMonth={selectMonth} />
              <MhvIncomeCard groups={profile.incomeGroups} />
              <DisapprovalList profile={profile} onSeeAll={() => openIncome('disapproved')} />
            </>
          ) : (
            <RecordNotFound recordType="mhv" />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
