import { getDhakaDate, type Timestamp } from './calendar';
import type { Meeting } from './entities';

export type MeetingApprovalBlocker = 'meeting_has_no_attendees' | 'meeting_in_future';

/** Returns why the meeting cannot be approved at `time`, or null when it can. */
export function findApprovalBlocker(
  meeting: Meeting,
  time: Timestamp,
): MeetingApprovalBlocker | null {
  if (meeting.attendees < 1) return 'meeting_has_no_attendees';
  if (meeting.date > getDhakaDate(time)) return 'meeting_in_future';
  return null;
}
