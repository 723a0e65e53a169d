import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IncomeFooter } from '../../../components/income/IncomeFooter';
import { IncomeList } from '../../../components/income/IncomeList';
import { IncomeStatusTabs } from '../../../components/income/IncomeStatusTabs';
import { MhvSelect } from '../../../components/income/MhvSelect';
import { MonthSelect } from '../../../components/months/MonthSelect';
import { Screen, TabHeader } from '../../../components/ui';
import { useIncomeFilter } from '../../../hooks/useIncomeFilter';

export default function IncomeScreen(): ReactElement {
  const { t } = useTranslation('income');
  const params = useLocalSearchParams<{ mhvId?: string }>();
  const { filter, selectMonth, selectStatus } = useIncomeFilter(params.mhvId);
  return (
    <Screen
      scroll={false}
      header={
        <>
          <TabHeader
            title={t('title')}
            right={<MonthSelect month={filter.month} onChange={selectMonth} />}
          />
          <MhvSelect mhvId={filter.mhvId} onChange={(mhvId) => router.setParams({ mhvId })} />
          <IncomeStatusTabs status={filter.status} onChange={selectStatus} />
        </>
      }
      footer={<IncomeFooter scope={filter} />}
    >
      <IncomeList filter={filter} titleField="mhvName" />
    </Screen>
  );
}
