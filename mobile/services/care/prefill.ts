import type { Service } from '@shanko/domain';

import type { ReferralDetail } from '../referrals/referral-detail';
import type { DraftValues } from '../store/drafts';
import { findCurrentCare } from './care-records';

export function prefillService({ referral, patient }: ReferralDetail): DraftValues['service'] {
  return {
    complaint: referral.reason,
    ageYears: String(patient.ageYears),
    prefilledAgeYears: patient.ageYears,
    diagnosisCode: null,
    diagnosisText: '',
    treatment: '',
    medicines: [],
    advice: '',
    followUpDate: null,
  };
}

function describeTreatment({ treatment, medicines }: Service): string {
  const medicineNames = medicines.map(({ name }) => name).join(', ');
  return medicineNames ? `${treatment}\n${medicineNames}` : treatment;
}

export function prefillEscalation(detail: ReferralDetail): DraftValues['escalation'] {
  const escalation = findCurrentCare(detail.escalations);
  if (escalation) {
    return {
      emergency: escalation.emergency,
      reason: escalation.reason,
      provisionalDiagnosis: escalation.provisionalDiagnosis,
      pretransferTreatment: escalation.pretransferTreatment,
      transportArranged: escalation.transportArranged,
    };
  }
  const service = findCurrentCare(detail.services);
  return {
    emergency: false,
    reason: service?.complaint ?? detail.referral.reason,
    provisionalDiagnosis: service?.diagnosisText ?? '',
    pretransferTreatment: service ? describeTreatment(service) : '',
    transportArranged: false,
  };
}
