import { sexSchema, urgencySchema } from '@shanko/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { readCommonDiagnoses } from '../../server/icd11/common-diagnoses';
import { buildPatient, REFERRED_AT } from '../../test/support/record-factories';
import { CONDITIONS, generateHouseholdVisit } from './household-visit';
import { createRandom, isInRange } from './random';
import { createSampleStaff } from './staff';

const anyVisit = fc
  .record({
    seed: fc.nat(),
    ageYears: fc.nat(120),
    sex: fc.constantFrom(...sexSchema.options),
    urgency: fc.constantFrom(...urgencySchema.options),
  })
  .map(({ seed, urgency, ...patientFields }) => {
    const patient = buildPatient(patientFields);
    const details = { patient, urgency, createdAt: REFERRED_AT };
    return { patient, ...generateHouseholdVisit(createRandom(seed), createSampleStaff(), details) };
  });

test("the condition fits the patient's age and sex", () => {
  fc.assert(
    fc.property(anyVisit, ({ patient, condition }) => {
      expect(isInRange(patient.ageYears, condition.ageRange)).toBe(true);
      expect([undefined, patient.sex]).toContain(condition.sex);
    }),
  );
});

test('a patient whose symptoms include fever has a high temperature', () => {
  const anyFeverVisit = anyVisit.filter(({ referral }) => referral.symptoms.includes('জ্বর'));
  fc.assert(
    fc.property(anyFeverVisit, ({ referral }) => {
      expect(referral.vitals.tempC).toBeGreaterThanOrEqual(38);
    }),
  );
});

test('every diagnosis has the code and title of a built-in ICD-11 entry', async () => {
  const builtInDiagnoses = (await readCommonDiagnoses()).map(({ code, title }) => [code, title]);
  const diagnoses = Object.values(CONDITIONS)
    .flat()
    .map(({ diagnosis }) => diagnosis);
  expect(builtInDiagnoses).toEqual(expect.arrayContaining(diagnoses));
});
