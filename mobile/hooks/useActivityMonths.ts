import type { CalendarMonth } from '@shanko/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { listActivityMonths } from '../services/store/months';
import { useLocalQuery } from './useLocalQuery';

export function useActivityMonths(): UseQueryResult<CalendarMonth[]> {
  return useLocalQuery(['activity-months'], ({ database }) => listActivityMonths(database));
}
