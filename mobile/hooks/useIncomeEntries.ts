import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import {
  listIncomeEntries,
  type IncomeFilter,
  type IncomeListItem,
} from '../services/income/income-queries';
import { usePagedLocalQuery } from './useLocalQuery';

export function useIncomeEntries(filter: IncomeFilter): UseInfiniteQueryResult<IncomeListItem[]> {
  return usePagedLocalQuery(['income-entries', filter], ({ database }, page) =>
    listIncomeEntries(database, filter, page),
  );
}
