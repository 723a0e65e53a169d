import {
  addCalendarDays,
  getDhakaDate,
  type CalendarDate,
  type Change,
  type EscalationChange,
  type Patient,
  type RecordSet,
  type ReferralDecisionChange,
  type ReferralStatus,
  type ServiceChange,
} from '@shanko/domain';

import { applyCaseHistory, type GeneratorContext } from './case-history';
import { REJECT_REASONS } from './content/phrases';
import { generateHouseholdVisit, type HouseholdVisit } from './household-visit';
import type { Random } from './random';
import type { ReferralPlan, ReferralStep } from './referral-plans';

function generateDecisionPayload(
  random: Random,
  status: 'approved' | 'rejected',
): ReferralDecisionChange['payload'] {
  if (status === 'approved') return { from: 'pending', status };
  return { from: 'pending', status, rejectReason: random.helpers.arrayElement(REJECT_REASONS) };
}

function pickFollowUpDate(
  random: Random,
  { condition }: HouseholdVisit,
  step: ReferralStep,
): CalendarDate | null {
  if (condition.followUpDays === undefined || random.datatype.boolean(0.7)) return null;
  return addCalendarDays(getDhakaDate(step.time), condition.followUpDays);
}

function createServicePayload(
  { referral, condition }: HouseholdVisit,
  followUpDate: CalendarDate | null,
): ServiceChange['payload'] {
  const [diagnosisCode, diagnosisText] = condition.diagnosis;
  return {
    from: 'approved',
    referralId: referral.id,
    complaint: referral.symptoms.join(', '),
    diagnosisCode,
    diagnosisText,
    treatment: condition.treatment,
    medicines: condition.medicines ?? [],
    advice: condition.advice ?? null,
    followUpDate,
  };
}

function generateEscalationPayload(
  random: Random,
  { referral, condition }: HouseholdVisit,
  from: ReferralStatus,
): EscalationChange['payload'] {
  const emergency = referral.urgency === 'urgent';
  const [, provisionalDiagnosis] = condition.diagnosis;
  return {
    from,
    referralId: referral.id,
    emergency,
    reason: condition.escalationReason,
    provisionalDiagnosis,
    pretransferTreatment: emergency ? condition.treatment : null,
    transportArranged: random.datatype.boolean(emergency ? 0.9 : 0.2),
  };
}

export function generateChanges(
  random: Random,
  visit: HouseholdVisit,
  plan: ReferralPlan,
): Change[] {
  return plan.steps.map((step, index): Change => {
    const header = { id: random.string.uuid(), baseVersion: index + 1, createdAt: step.time };
    const careHeader = { ...header, op: 'create', recordId: header.id } as const;
    switch (step.status) {
      case 'served': {
        const followUpDate = plan.followUpDate ?? pickFollowUpDate(random, visit, step);
        const payload = createServicePayload(visit, followUpDate);
        return { ...careHeader, entity: 'service', payload };
      }
      case 'escalated': {
        const from = plan.steps[index - 1]?.status ?? 'pending';
        const payload = generateEscalationPayload(random, visit, from);
        return { ...careHeader, entity: 'escalation', payload };
      }
      default: {
        const payload = generateDecisionPayload(random, step.status);
        return {
          ...header,
          entity: 'referral',
          op: 'update',
          recordId: visit.referral.id,
          payload,
        };
      }
    }
  });
}

/** One referral of `patient` with its services, escalations and income entry. */
export function generateReferralRecords(
  context: GeneratorContext,
  patient: Patient,
  plan: ReferralPlan,
): RecordSet {
  const { random, staff } = context;
  const visit = generateHouseholdVisit(random, staff, { patient, ...plan });
  return applyCaseHistory(context, visit.referral, generateChanges(random, visit, plan));
}
