import type { CalendarMonth } from '@shanko/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { useCurrentMonth } from './useCurrentMonth';

const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

interface MonthSelection {
  month: CalendarMonth;
  selectMonth: (month: CalendarMonth) => void;
}

/** The route's `month` parameter. It is left out for the current month, which then follows today. */
export function useMonthSelection(): MonthSelection {
  const currentMonth = useCurrentMonth();
  const params = useLocalSearchParams();
  return {
    month: monthSchema.safeParse(params.month).data ?? currentMonth,
    selectMonth: (month) => router.setParams({ month: month === currentMonth ? undefined : month }),
  };
}
