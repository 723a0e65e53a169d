import { findById } from '@shanko/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IncomeFooter } from '../../../../components/income/IncomeFooter';
import { IncomeList } from '../../../../components/income/IncomeList';
import { IncomeStatusTabs } from '../../../../components/income/IncomeStatusTabs';
import { MonthSelect } from '../../../../components/months/MonthSelect';
import { Screen, ScreenHeader } from '../../../../components/ui';
import { useDirectory } from '../../../../hooks/useDirectory';
import { useIncomeFilter } from '../../../../hooks/useIncomeFilter';

export default function MhvIncomeScreen(): ReactElement {
  const { t } = useTranslation('income');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { filter, selectMonth, selectStatus } = useIncomeFilter(id);
  const mhv = findById(useDirectory().data?.mhvs ?? [], id);
  return (
    <Screen
      scroll={false}
      header={
        <>
          <ScreenHeader title={t('title')} subtitle={mhv?.name} />
          <MonthSelect variant="field" month={filter.month} onChange={selectMonth} />
          <IncomeStatusTabs status={filter.status} onChange={selectStatus} />
        </>
      }
      footer={<IncomeFooter scope={filter} />}
    >
      <IncomeList filter={filter} titleField="sourceTitle" />
    </Screen>
  );
}
