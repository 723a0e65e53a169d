import type { ServiceForm } from '@shanko/domain';

import { decideMeeting } from '../../mobile/services/meetings/meeting-actions';
import {
  decideReferral,
  escalateReferral,
  servePatient,
} from '../../mobile/services/referrals/referral-actions';
import type { SubmitOutcome } from '../../mobile/services/sync/submit-change';
import { buildPatient, ESCALATION_FIELDS, SERVICE_FIELDS } from './record-factories';
import type { TestPhone } from './test-phone';

// A provider's actions with valid form values. The default ids are those of the record factories.

type Phone = Pick<TestPhone, 'context'>;

export const DECISION_REASON = 'তথ্য মেলেনি';

export function approveReferral({ context }: Phone, referralId = 'referral-1'): Promise<void> {
  return decideReferral(context, { referralId, status: 'approved' });
}

export function rejectReferral({ context }: Phone, referralId = 'referral-1'): Promise<void> {
  return decideReferral(context, { referralId, status: 'rejected', rejectReason: DECISION_REASON });
}

export function saveService(
  { context }: Phone,
  referralId = 'referral-1',
  fields: Partial<ServiceForm> = {},
): Promise<SubmitOutcome> {
  const { ageYears } = buildPatient();
  const form = { ...SERVICE_FIELDS, ageYears, ...fields };
  const id = context.generateId();
  return servePatient(context, { id, referralId, form, prefilledAgeYears: ageYears });
}

export function saveEscalation(
  { context }: Phone,
  referralId = 'referral-1',
): Promise<SubmitOutcome> {
  const id = context.generateId();
  return escalateReferral(context, { id, referralId, form: ESCALATION_FIELDS });
}

export function approveMeeting({ context }: Phone, meetingId = 'meeting-1'): Promise<void> {
  return decideMeeting(context, { meetingId, status: 'approved' });
}

export function disapproveMeeting({ context }: Phone, meetingId = 'meeting-1'): Promise<void> {
  const decisionReason = DECISION_REASON;
  return decideMeeting(context, { meetingId, status: 'disapproved', decisionReason });
}
