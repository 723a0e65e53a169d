import type { CalendarMonth, ScoreboardRow } from '@shanko/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { loadScoreboard } from '../services/scoreboard/scoreboard-queries';
import { useLocalQuery } from './useLocalQuery';

export function useScoreboard(month: CalendarMonth): UseQueryResult<ScoreboardRow[]> {
  return useLocalQuery(['scoreboard', month], ({ database }) => loadScoreboard(database, month), {
    keepsPreviousData: true,
  });
}
