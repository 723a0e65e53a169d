import type { UseQueryResult } from '@tanstack/react-query';

import { countMeetings, type MeetingCounts } from '../services/meetings/meeting-queries';
import { useLocalQuery } from './useLocalQuery';

export function useMeetingCounts(): UseQueryResult<MeetingCounts> {
  return useLocalQuery(['meeting-counts'], ({ database }) => countMeetings(database));
}
