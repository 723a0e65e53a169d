import { approvalStatusSchema, type ApprovalStatus, type CalendarMonth } from '@shanko/domain';
import { router, useLocalSearchParams } from 'expo-router';

import type { IncomeFilter } from '../services/income/income-queries';
import { useMonthSelection } from './useMonthSelection';

interface IncomeFilterSelection {
  filter: IncomeFilter;
  selectMonth: (month: CalendarMonth) => void;
  selectStatus: (status: ApprovalStatus | undefined) => void;
}

/** Combines `mhvId` with the route's `month` and `status` parameters. */
export function useIncomeFilter(mhvId: string | undefined): IncomeFilterSelection {
  const { month, selectMonth } = useMonthSelection();
  const status = approvalStatusSchema.safeParse(useLocalSearchParams().status).data;
  return {
    filter: { month, mhvId, status },
    selectMonth,
    selectStatus: (nextStatus) => router.setParams({ status: nextStatus }),
  };
}
