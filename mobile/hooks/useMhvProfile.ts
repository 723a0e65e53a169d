import type { CalendarMonth } from '@shanko/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import {
  listHistoryMonths,
  loadMhvProfile,
  loadScoreHistory,
  type MhvProfile,
  type MonthScore,
} from '../services/mhvs/mhv-profile';
import { useCurrentMonth } from './useCurrentMonth';
import { useLocalQuery } from './useLocalQuery';

export function useMhvProfile(
  mhvId: string,
  month: CalendarMonth,
): UseQueryResult<MhvProfile | null> {
  return useLocalQuery(
    ['mhv-profile', mhvId, month],
    ({ database }) => loadMhvProfile(database, mhvId, month),
    { keepsPreviousData: true },
  );
}

export function useScoreHistory(
  mhvId: string,
  selectedMonth: CalendarMonth,
): UseQueryResult<MonthScore[]> {
  const months = listHistoryMonths(selectedMonth, useCurrentMonth());
  return useLocalQuery(
    ['score-history', mhvId, months],
    ({ database }) => loadScoreHistory(database, mhvId, months),
    { keepsPreviousData: true },
  );
}
