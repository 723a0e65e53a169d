import { getMonthOfDate, type CalendarMonth } from '@shanko/domain';

import { useTimeStore } from '../stores/time-store';

export function useCurrentMonth(): CalendarMonth {
  return useTimeStore((state) => getMonthOfDate(state.today));
}
