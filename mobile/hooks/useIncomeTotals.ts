import type { IncomeTotals } from '@shanko/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { loadIncomeTotals, type IncomeScope } from '../services/income/income-queries';
import { useLocalQuery } from './useLocalQuery';

export function useIncomeTotals({ month, mhvId }: IncomeScope): UseQueryResult<IncomeTotals> {
  return useLocalQuery(
    ['income-totals', month, mhvId],
    ({ database }) => loadIncomeTotals(database, { month, mhvId }),
    { keepsPreviousData: true },
  );
}
