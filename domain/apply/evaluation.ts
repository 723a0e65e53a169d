import type { Timestamp } from '../calendar';
import type { Change } from '../changes';
import type { Source } from '../income';
import type { MeetingApprovalBlocker } from '../meeting-rules';
import type { RecordSet } from '../records';

export interface ChangeContext {
  authorId: string;
  /** When the change reached the side that evaluates it. */
  receivedAt: Timestamp;
}

export type RefusalCode =
  | 'invalid_change'
  | 'illegal_transition'
  | 'not_yet'
  | 'unknown_author'
  | 'duplicate_record'
  | MeetingApprovalBlocker;

export interface Refusal {
  outcome: 'refused';
  error: { code: RefusalCode; message: string };
}

export type ChangeEvaluation =
  | { outcome: 'applied'; version: number; writes: Partial<RecordSet> }
  /** `writes` holds the service or escalation that lost, with `applied: false`. */
  | { outcome: 'conflict'; record: Source; writes: Partial<RecordSet> }
  | Refusal;

export function createRefusal(code: RefusalCode, message: string): Refusal {
  return { outcome: 'refused', error: { code, message } };
}

/** Phone clocks can be wrong, so an action is dated between its record's last step and arrival. */
export function clampActionTime(
  change: Change,
  previousStepTime: Timestamp,
  { receivedAt }: ChangeContext,
): Timestamp {
  const actionTime = change.createdAt < previousStepTime ? previousStepTime : change.createdAt;
  return actionTime > receivedAt ? receivedAt : actionTime;
}
