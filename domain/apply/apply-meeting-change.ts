import type { MeetingChange } from '../changes';
import type { Meeting } from '../entities';
import { deriveIncomeEntry } from '../income';
import { findApprovalBlocker } from '../meeting-rules';
import { findById, type CurrentRecords } from '../records';
import {
  clampActionTime,
  createRefusal,
  type ChangeContext,
  type ChangeEvaluation,
} from './evaluation';

export function applyMeetingChange(
  records: CurrentRecords,
  change: MeetingChange,
  context: ChangeContext,
): ChangeEvaluation {
  const { payload } = change;
  if (payload.from !== 'pending') {
    return createRefusal('illegal_transition', `A meeting cannot move from ${payload.from}.`);
  }

  const meeting = findById(records.meetings, change.recordId);
  if (!meeting) return createRefusal('not_yet', `The clinic has no meeting ${change.recordId}.`);

  const replacesLatestDecision = payload.replaces?.some((id) => id === meeting.decisionId);
  if (meeting.status !== 'pending' && !replacesLatestDecision) {
    return { outcome: 'conflict', record: meeting, writes: {} };
  }

  const actionTime = clampActionTime(change, meeting.decidedAt ?? meeting.createdAt, context);
  const blocker = payload.status === 'approved' && findApprovalBlocker(meeting, actionTime);
  if (blocker) {
    return createRefusal(
      blocker,
      `A meeting with date ${meeting.date} and attendees ${meeting.attendees} cannot be approved at ${actionTime}.`,
    );
  }

  const decidedMeeting: Meeting = {
    ...meeting,
    status: payload.status,
    decisionReason: payload.status === 'disapproved' ? payload.decisionReason : null,
    decidedAt: actionTime,
    decidedBy: context.authorId,
    decisionId: change.id,
    version: meeting.version + 1,
  };
  return {
    outcome: 'applied',
    version: decidedMeeting.version,
    writes: {
      meetings: [decidedMeeting],
      incomeEntries: [deriveIncomeEntry(decidedMeeting, records)],
    },
  };
}
