import type { ApprovalStatus } from '@shanko/domain';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { listMeetings, type MeetingListItem } from '../services/meetings/meeting-queries';
import { usePagedLocalQuery } from './useLocalQuery';

export function useMeetingList(status: ApprovalStatus): UseInfiniteQueryResult<MeetingListItem[]> {
  return usePagedLocalQuery(['meeting-list', status], ({ database }, page) =>
    listMeetings(database, status, page),
  );
}
