import {
  isReferral,
  type Meeting,
  type Patient,
  type Referral,
  type Source,
  type Timestamp,
} from '@shanko/domain';

import type { IgnoredEdit, MeetingInput, PatientInput, ReferralInput } from './intake-schemas';

// A merge leaves `version` and `updatedAt` alone: a trigger advances them if the row changes.

export interface IntakeContext {
  clinicId: string;
  receivedAt: Timestamp;
}

interface Merge<Entity extends Source> {
  record: Entity;
  ignoredEdit?: IgnoredEdit;
}

const UNDECIDED = { status: 'pending', decidedAt: null, decidedBy: null, version: 1 } as const;

/** `lockedFields` are what a decision and its pay rest on, so they keep their decided values. */
function mergeEdit<Entity extends Source>(
  stored: Entity,
  edited: Entity,
  lockedFields: (keyof Entity & string)[],
): Merge<Entity> {
  const fields = lockedFields.filter((field) => edited[field] !== stored[field]);
  if (stored.status === 'pending' || fields.length === 0) return { record: edited };

  const record = { ...edited };
  for (const field of fields) record[field] = stored[field];
  const entity = isReferral(stored) ? 'referral' : 'meeting';
  return { record, ignoredEdit: { entity, id: stored.id, fields } };
}

export function mergeReferral(
  input: ReferralInput,
  stored: Referral | undefined,
  { clinicId, receivedAt }: IntakeContext,
): Merge<Referral> {
  if (!stored) {
    return {
      record: { ...input, ...UNDECIDED, clinicId, rejectReason: null, updatedAt: receivedAt },
    };
  }
  return mergeEdit(stored, { ...stored, ...input, clinicId }, ['patientId', 'mhvId', 'createdAt']);
}

export function mergeMeeting(
  input: MeetingInput,
  stored: Meeting | undefined,
  { clinicId, receivedAt }: IntakeContext,
): Merge<Meeting> {
  if (!stored) {
    const decision = { ...UNDECIDED, decisionReason: null, decisionId: null };
    return { record: { ...input, ...decision, clinicId, createdAt: receivedAt } };
  }
  return mergeEdit(stored, { ...stored, ...input, clinicId }, ['mhvId', 'date', 'attendees']);
}

/** An age equal to `reportedAge` is a resend, which must not undo a provider's correction. */
export function mergePatient(
  input: PatientInput,
  stored: Patient | undefined,
  reportedAge: number | undefined,
  { clinicId }: IntakeContext,
): Patient {
  const isResentAge = stored !== undefined && input.ageYears === reportedAge;
  return { ...input, clinicId, ageYears: isResentAge ? stored.ageYears : input.ageYears };
}
