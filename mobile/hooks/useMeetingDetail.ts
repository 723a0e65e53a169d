import type { UseQueryResult } from '@tanstack/react-query';

import { loadMeetingDetail, type MeetingDetail } from '../services/meetings/meeting-queries';
import { useLocalQuery } from './useLocalQuery';

export function useMeetingDetail(meetingId: string): UseQueryResult<MeetingDetail | null> {
  return useLocalQuery(['meeting-detail', meetingId], (context) =>
    loadMeetingDetail(context, meetingId),
  );
}
