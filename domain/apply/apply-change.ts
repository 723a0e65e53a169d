import type { Change } from '../changes';
import type { CurrentRecords } from '../records';
import { applyMeetingChange } from './apply-meeting-change';
import { applyReferralChange } from './apply-referral-change';
import type { ChangeContext, ChangeEvaluation } from './evaluation';

/**
 * Evaluates one change against the current records. The phone calls it to show a change at once
 * and the server calls it to decide, so the two cannot disagree about a rule.
 *
 * Only the status is compared, never `baseVersion`: edits to other fields therefore merge.
 */
export function applyChange(
  records: CurrentRecords,
  change: Change,
  context: ChangeContext,
): ChangeEvaluation {
  return change.entity === 'meeting'
    ? applyMeetingChange(records, change, context)
    : applyReferralChange(records, change, context);
}
