import type { Patient } from '@shanko/domain';

import { HINDU_NAMES, MUSLIM_NAMES, type NamingTradition } from './content/names';
import { pickInteger, type Random, type Range } from './random';
import { formatSamplePhone, type ClinicStaff } from './staff';

const FIRST_PATIENT_NUMBER = 1001;
const ADULT_AGE_YEARS = 18;

const AGE_GROUPS: { weight: number; value: Range }[] = [
  { weight: 18, value: [0, 4] },
  { weight: 14, value: [5, 17] },
  { weight: 34, value: [18, 39] },
  { weight: 22, value: [40, 59] },
  { weight: 12, value: [60, 84] },
];

interface Household extends Pick<Patient, 'householdId' | 'village' | 'phone' | 'clinicId'> {
  tradition: NamingTradition;
  familyName: string;
}

function generateHousehold(random: Random, staff: ClinicStaff, serial: number): Household {
  const tradition = random.datatype.boolean(0.8) ? MUSLIM_NAMES : HINDU_NAMES;
  const hasPhone = random.datatype.boolean(0.75);
  return {
    clinicId: staff.clinic.id,
    householdId: `HH-${String(serial).padStart(4, '0')}`,
    village: random.helpers.arrayElement(staff.mhvs.flatMap((mhv) => mhv.villages)),
    phone: hasPhone ? formatSamplePhone(pickInteger(random, [200, 999])) : null,
    tradition,
    familyName: random.helpers.arrayElement(tradition.familyNames),
  };
}

function generateName(
  random: Random,
  { tradition, familyName }: Household,
  sex: 'male' | 'female',
  ageYears: number,
): string {
  const { prefix, adultNames, childNames, secondNames } = tradition[sex];
  // Muslim women in a village seldom carry the family name.
  const mayUseFamilyName = sex === 'male' || tradition === HINDU_NAMES;
  const usesFamilyName = mayUseFamilyName && random.datatype.boolean();
  return [
    random.datatype.boolean(0.3) ? prefix : null,
    random.helpers.arrayElement(ageYears < ADULT_AGE_YEARS ? childNames : adultNames),
    usesFamilyName ? familyName : random.helpers.arrayElement(secondNames),
  ]
    .filter((part) => part !== null)
    .join(' ');
}

function generateMember(random: Random, household: Household, patientNumber: number): Patient {
  const { clinicId, householdId, village, phone } = household;
  const sex = random.datatype.boolean(0.6) ? 'female' : 'male';
  const ageYears = pickInteger(random, random.helpers.weightedArrayElement(AGE_GROUPS));
  const name = generateName(random, household, sex, ageYears);
  return { id: `P-${patientNumber}`, clinicId, name, ageYears, sex, village, householdId, phone };
}

/** A patient in a household of their own. `serial` numbers both. */
export function generatePatient(random: Random, staff: ClinicStaff, serial: number): Patient {
  return generateMember(random, generateHousehold(random, staff, serial), serial);
}

/** Patients in households whose members share a village, a phone and a naming tradition. */
export function generatePatients(
  random: Random,
  staff: ClinicStaff,
  patientCount: number,
): Patient[] {
  const households = Array.from({ length: patientCount }, (_, index) =>
    generateHousehold(random, staff, index + 1),
  );
  return Array.from({ length: patientCount }, (_, index) =>
    generateMember(random, random.helpers.arrayElement(households), FIRST_PATIENT_NUMBER + index),
  );
}
