import { getDhakaDate, type Timestamp } from '../calendar';
import { getChangeSource, getTargetStatus, type ReferralChange } from '../changes';
import type { Patient, Referral } from '../entities';
import { VALIDATION_MESSAGES } from '../fields';
import { deriveIncomeEntry } from '../income';
import { findById, type CurrentRecords, type RecordSet } from '../records';
import {
  canReachStatus,
  getPreviousStepTime,
  isFollowUpDateValid,
  isLegalTransition,
  listAllowedStatuses,
} from '../referral-rules';
import {
  clampActionTime,
  createRefusal,
  type ChangeContext,
  type ChangeEvaluation,
  type Refusal,
} from './evaluation';

interface ReferralAction {
  change: ReferralChange;
  referral: Referral;
  authorId: string;
  time: Timestamp;
}

export function applyReferralChange(
  records: CurrentRecords,
  change: ReferralChange,
  context: ChangeContext,
): ChangeEvaluation {
  const refusal = validateChange(change);
  if (refusal) return refusal;

  const { from } = change.payload;
  const { sourceId } = getChangeSource(change);
  const referral = findById(records.referrals, sourceId);
  if (!referral || canReachStatus(referral.status, from)) {
    return createRefusal('not_yet', `The clinic has no referral ${sourceId} that is ${from} yet.`);
  }

  const status = getTargetStatus(change);
  const time = clampActionTime(change, getPreviousStepTime(referral, records.services), context);
  const action = { change, referral, authorId: context.authorId, time };
  const allowedStatuses = listAllowedStatuses(referral, records.services, time);
  if (referral.status !== from || !allowedStatuses.includes(status)) {
    const writes = createCareRecords(action, { applied: false });
    return { outcome: 'conflict', record: referral, writes };
  }

  const movedReferral: Referral = {
    ...referral,
    ...getDecisionFields(action),
    status,
    version: referral.version + 1,
    updatedAt: context.receivedAt,
  };
  return {
    outcome: 'applied',
    version: movedReferral.version,
    writes: {
      patients: correctPatientAge(action, records.patients),
      referrals: [movedReferral],
      ...createCareRecords(action, { applied: true }),
      incomeEntries: [deriveIncomeEntry(movedReferral, records)],
    },
  };
}

/** Checks the rules that depend on the change alone. */
function validateChange(change: ReferralChange): Refusal | null {
  const { from } = change.payload;
  const to = getTargetStatus(change);
  if (!isLegalTransition(from, to)) {
    return createRefusal('illegal_transition', `A referral cannot move from ${from} to ${to}.`);
  }
  if (
    change.entity === 'service' &&
    !isFollowUpDateValid(change.payload.followUpDate, getDhakaDate(change.createdAt))
  ) {
    return createRefusal(
      'invalid_change',
      `payload.followUpDate: ${VALIDATION_MESSAGES.follow_up_too_early}`,
    );
  }
  return null;
}

function getDecisionFields({ change, authorId, time }: ReferralAction): Partial<Referral> {
  if (change.entity !== 'referral') return {};
  const rejectReason = change.payload.status === 'rejected' ? change.payload.rejectReason : null;
  return { rejectReason, decidedAt: time, decidedBy: authorId };
}

function correctPatientAge({ change, referral }: ReferralAction, patients: Patient[]): Patient[] {
  if (change.entity !== 'service') return [];
  const { ageYears } = change.payload;
  const patient = findById(patients, referral.patientId);
  return patient && typeof ageYears === 'number' ? [{ ...patient, ageYears }] : [];
}

function createCareRecords(
  { change, referral, authorId, time }: ReferralAction,
  { applied }: { applied: boolean },
): Partial<RecordSet> {
  const header = {
    id: change.recordId,
    clinicId: referral.clinicId,
    providerId: authorId,
    applied,
  };
  switch (change.entity) {
    case 'referral':
      return {};
    case 'service': {
      const { from, ageYears, ...fields } = change.payload;
      return { services: [{ ...header, ...fields, servedAt: time }] };
    }
    case 'escalation': {
      const { from, ...fields } = change.payload;
      return { escalations: [{ ...header, ...fields, createdAt: time }] };
    }
  }
}
