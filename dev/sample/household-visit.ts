import type { Patient, Referral, Timestamp, Urgency, Vitals } from '@shanko/domain';

import { ADULT_CONDITIONS } from './content/adult-conditions';
import { CHILD_CONDITIONS } from './content/child-conditions';
import type { Condition, RoutineCondition } from './content/condition';
import { VISIT_REMARKS } from './content/phrases';
import { URGENT_CONDITIONS } from './content/urgent-conditions';
import { isInRange, pickInteger, type Random, type Range } from './random';
import type { ClinicStaff } from './staff';

export const CONDITIONS: Record<Urgency, (Condition | RoutineCondition)[]> = {
  routine: [...CHILD_CONDITIONS, ...ADULT_CONDITIONS],
  urgent: URGENT_CONDITIONS,
};

const NORMAL_TEMP_C: Range = [36.4, 37.1];
const NORMAL_BP_SYS: Range = [106, 128];
// MHVs carry an adult cuff only.
const MIN_BLOOD_PRESSURE_AGE_YEARS = 15;

/** A pending referral, and the condition that the provider will find. */
export interface HouseholdVisit {
  referral: Referral;
  condition: Condition & Partial<RoutineCondition>;
}

function pickCondition(random: Random, patient: Patient, urgency: Urgency): Condition {
  const candidates = CONDITIONS[urgency].filter(
    ({ ageRange, sex }) => isInRange(patient.ageYears, ageRange) && (!sex || sex === patient.sex),
  );
  return random.helpers.weightedArrayElement(
    candidates.map((condition) => ({ weight: condition.weight, value: condition })),
  );
}

function getRestingPulseRange(ageYears: number): Range {
  if (ageYears < 5) return [100, 120];
  return ageYears < 13 ? [80, 100] : [68, 84];
}

function generateVitals(
  random: Random,
  { ageYears }: Patient,
  condition: Condition,
  urgency: Urgency,
): Vitals {
  const [min, max] = condition.tempC ?? NORMAL_TEMP_C;
  const tempC = random.number.float({ min, max, fractionDigits: 1 });
  const pulseIncrease = (condition.tempC ? 12 : 0) + (urgency === 'urgent' ? 18 : 0);
  const pulse = pickInteger(random, getRestingPulseRange(ageYears)) + pulseIncrease;
  if (ageYears < MIN_BLOOD_PRESSURE_AGE_YEARS) return { tempC, pulse };

  const bpSys = pickInteger(random, condition.bpSys ?? NORMAL_BP_SYS);
  const bpDia = Math.round(bpSys * 0.63) + pickInteger(random, [-3, 3]);
  return { tempC, bpSys, bpDia, pulse };
}

function generateVisitNotes(random: Random, condition: Condition, urgency: Urgency): string | null {
  const sentences = random.helpers.arrayElements(condition.observations, { min: 1, max: 3 });
  if (urgency === 'urgent') return sentences.join(' ');
  if (random.datatype.boolean(0.08)) return null;
  const remarks = random.helpers.arrayElements(VISIT_REMARKS, { min: 0, max: 1 });
  return [...sentences, ...remarks].join(' ');
}

export function generateHouseholdVisit(
  random: Random,
  staff: ClinicStaff,
  { patient, urgency, createdAt }: { patient: Patient; urgency: Urgency; createdAt: Timestamp },
): HouseholdVisit {
  const condition = pickCondition(random, patient, urgency);
  const [mainSymptom, ...otherSymptoms] = condition.symptoms;
  const villageMhvs = staff.mhvs.filter((mhv) => mhv.villages.includes(patient.village));
  const referral: Referral = {
    id: random.string.uuid(),
    patientId: patient.id,
    mhvId: random.helpers.arrayElement(villageMhvs).id,
    clinicId: staff.clinic.id,
    createdAt,
    reason: random.helpers.arrayElement(condition.reasons),
    visitNotes: generateVisitNotes(random, condition, urgency),
    symptoms: [mainSymptom, ...random.helpers.arrayElements(otherSymptoms)],
    vitals: generateVitals(random, patient, condition, urgency),
    urgency,
    status: 'pending',
    rejectReason: null,
    decidedAt: null,
    decidedBy: null,
    version: 1,
    updatedAt: createdAt,
  };
  return { referral, condition };
}
