import { getReferralNumber } from '@shanko/domain';

import { LOCAL_API_URL } from './addresses';
import { exitWithError } from './exit';
import { sendIntake } from './intake-client';
import { generateHouseholdVisit } from './sample/household-visit';
import { SAMPLE_INTAKE_KEY } from './sample/logins';
import { generatePatient } from './sample/patients';
import { createRandom, pickInteger, type Range } from './sample/random';
import { createSampleStaff } from './sample/staff';

// Above the numbers of the sample patients, so that none of them is overwritten.
const NEW_PATIENT_NUMBERS: Range = [100_000, 999_999];

const random = createRandom(Date.now());
const staff = createSampleStaff();
const patient = generatePatient(random, staff, pickInteger(random, NEW_PATIENT_NUMBERS));
const { referral } = generateHouseholdVisit(random, staff, {
  patient,
  urgency: random.datatype.boolean(0.3) ? 'urgent' : 'routine',
  createdAt: new Date().toISOString(),
});

await sendIntake(
  { serverUrl: LOCAL_API_URL, key: SAMPLE_INTAKE_KEY, clinicId: staff.clinic.id },
  { patients: [patient], referrals: [referral] },
).catch((error: Error) =>
  exitWithError(
    `Cannot send the referral to ${LOCAL_API_URL}: ${error.message}`,
    '`npm run dev` must be running with the sample clinic.',
  ),
);
console.log(
  `Sent ${referral.urgency} referral ${getReferralNumber(referral.id)}: ${patient.name}, ${referral.reason}`,
);
