import { findApprovalBlocker, type Meeting, type MeetingApprovalBlocker } from '@shanko/domain';

import { useTimeStore } from '../stores/time-store';

export function useApprovalBlocker(meeting: Meeting): MeetingApprovalBlocker | null {
  return useTimeStore((state) => findApprovalBlocker(meeting, state.now));
}
