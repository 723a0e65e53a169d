import { z } from 'zod';

import { approvalStatusSchema, referralStatusSchema, type ReferralStatus } from './entities';
import {
  ageYearsSchema,
  calendarDateSchema,
  idSchema,
  medicineDaysSchema,
  optionalLongTextSchema,
  optionalShortTextSchema,
  reasonSchema,
  requiredLongTextSchema,
  requiredShortTextSchema,
  timestampInputSchema,
} from './fields';
import type { SourceReference } from './income';
import { toAsciiDigits } from './text';

export const MAX_MEDICINES_PER_SERVICE = 30;
const MAX_REPLACED_DECISIONS = 1000;

const referralDecisionPayloadSchema = z.discriminatedUnion('status', [
  z.object({ from: referralStatusSchema, status: z.literal('approved') }),
  z.object({
    from: referralStatusSchema,
    status: z.literal('rejected'),
    rejectReason: reasonSchema,
  }),
]);

export const medicinePayloadSchema = z.object({
  name: requiredShortTextSchema,
  dose: requiredShortTextSchema.overwrite(toAsciiDigits),
  days: medicineDaysSchema,
});

export const servicePayloadSchema = z.object({
  from: referralStatusSchema,
  referralId: idSchema,
  complaint: requiredLongTextSchema,
  diagnosisCode: optionalShortTextSchema,
  diagnosisText: requiredLongTextSchema,
  treatment: requiredLongTextSchema,
  medicines: z.array(medicinePayloadSchema).max(MAX_MEDICINES_PER_SERVICE),
  advice: optionalLongTextSchema,
  followUpDate: calendarDateSchema.nullable().default(null),
  /** Present only when the provider corrected the patient's age. */
  ageYears: ageYearsSchema.nullish(),
});

export const escalationPayloadSchema = z.object({
  from: referralStatusSchema,
  referralId: idSchema,
  emergency: z.boolean(),
  reason: requiredLongTextSchema,
  provisionalDiagnosis: requiredLongTextSchema,
  pretransferTreatment: optionalLongTextSchema,
  transportArranged: z.boolean(),
});

const meetingPayloadSchema = z.object({
  from: approvalStatusSchema,
  /** The ids of every unanswered decision that this one supersedes. */
  replaces: z.array(idSchema).max(MAX_REPLACED_DECISIONS).nullish(),
});

const meetingDecisionPayloadSchema = z.discriminatedUnion('status', [
  meetingPayloadSchema.extend({ status: z.literal('approved') }),
  meetingPayloadSchema.extend({ status: z.literal('disapproved'), decisionReason: reasonSchema }),
]);

const changeHeaderSchema = z.object({
  id: idSchema,
  recordId: idSchema,
  baseVersion: z.int32().nonnegative(),
  createdAt: timestampInputSchema,
  /** Defaults to the sender. */
  authorId: idSchema.nullish(),
});

export const changeSchema = z.discriminatedUnion('entity', [
  changeHeaderSchema.extend({
    entity: z.literal('referral'),
    op: z.literal('update'),
    payload: referralDecisionPayloadSchema,
  }),
  changeHeaderSchema.extend({
    entity: z.literal('service'),
    op: z.literal('create'),
    payload: servicePayloadSchema,
  }),
  changeHeaderSchema.extend({
    entity: z.literal('escalation'),
    op: z.literal('create'),
    payload: escalationPayloadSchema,
  }),
  changeHeaderSchema.extend({
    entity: z.literal('meeting'),
    op: z.literal('update'),
    payload: meetingDecisionPayloadSchema,
  }),
]);

/** One action of a provider. `payload.from` is the status that the provider saw. */
export type Change = z.infer<typeof changeSchema>;
export type ReferralDecisionChange = Extract<Change, { entity: 'referral' }>;
export type ServiceChange = Extract<Change, { entity: 'service' }>;
export type EscalationChange = Extract<Change, { entity: 'escalation' }>;
export type MeetingChange = Extract<Change, { entity: 'meeting' }>;
export type ReferralChange = Exclude<Change, MeetingChange>;

/** The referral or meeting whose status the change moves. */
export function getChangeSource(change: Change): SourceReference {
  if (change.op === 'create') {
    return { sourceType: 'referral', sourceId: change.payload.referralId };
  }
  return { sourceType: change.entity, sourceId: change.recordId };
}

export function getTargetStatus(change: ReferralChange): ReferralStatus {
  switch (change.entity) {
    case 'referral':
      return change.payload.status;
    case 'service':
      return 'served';
    case 'escalation':
      return 'escalated';
  }
}
