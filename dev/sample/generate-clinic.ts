import type { Patient, RecordSet } from '@shanko/domain';

import type { GeneratorContext } from './case-history';
import { generateClosedMeeting, generateRecentMeetings } from './meetings';
import { generatePatients } from './patients';
import { createRandom } from './random';
import { planClosedReferral, planRecentReferrals } from './referral-plans';
import { generateReferralRecords } from './referrals';
import { createSampleStaff, type ClinicStaff } from './staff';

export interface SampleSize {
  referralCount: number;
  patientCount: number;
  meetingCount: number;
  /** How many days of history end at `now`. */
  dayCount: number;
}

export interface SampleOptions extends Partial<SampleSize> {
  seed: number;
  now: Date;
  clinicId?: string;
  /** Replaces the sample providers, whose phone numbers can occur only once in a database. */
  providers?: ClinicStaff['providers'];
}

export interface SampleClinic extends ClinicStaff, RecordSet {}

const THREE_MONTH_SIZE: SampleSize = {
  referralCount: 480,
  patientCount: 400,
  meetingCount: 62,
  dayCount: 90,
};

export const ONE_YEAR_SIZE: SampleSize = {
  referralCount: 2000,
  patientCount: 1500,
  meetingCount: 250,
  dayCount: 365,
};

/** Appends generated items to `requiredItems` until there are `totalCount`. */
function fillToCount<T>(requiredItems: T[], totalCount: number, generateItem: () => T): T[] {
  if (totalCount < requiredItems.length) {
    throw new RangeError(
      `Expected a count of at least ${requiredItems.length}, got ${totalCount}.`,
    );
  }
  const length = totalCount - requiredItems.length;
  return [...requiredItems, ...Array.from({ length }, generateItem)];
}

function generateReferralCases(
  context: GeneratorContext,
  patients: Patient[],
  { referralCount, dayCount }: SampleSize,
): RecordSet[] {
  const { helpers } = context.random;
  const plans = fillToCount(planRecentReferrals(context), referralCount, () =>
    planClosedReferral(context, dayCount),
  );
  // Every patient is referred once before any is referred again.
  const shuffledPatients = helpers.shuffle(patients);
  return plans.map((plan, index) => {
    const patient = shuffledPatients[index] ?? helpers.arrayElement(patients);
    return generateReferralRecords(context, patient, plan);
  });
}

/** Pure: the same options always give the same clinic. */
export function generateSampleClinic(options: SampleOptions): SampleClinic {
  const { seed, now, clinicId, providers, ...sizeOverrides } = options;
  const size = { ...THREE_MONTH_SIZE, ...sizeOverrides };
  const sampleStaff = createSampleStaff(clinicId);
  const staff = { ...sampleStaff, providers: providers ?? sampleStaff.providers };
  const context = { random: createRandom(seed), now, staff };

  const patients = generatePatients(context.random, staff, size.patientCount);
  const referralCases = generateReferralCases(context, patients, size);
  const meetingCases = fillToCount(generateRecentMeetings(context), size.meetingCount, () =>
    generateClosedMeeting(context, size.dayCount),
  );
  return {
    ...staff,
    patients,
    referrals: referralCases.flatMap((records) => records.referrals),
    services: referralCases.flatMap((records) => records.services),
    escalations: referralCases.flatMap((records) => records.escalations),
    meetings: meetingCases.flatMap((records) => records.meetings),
    incomeEntries: [...referralCases, ...meetingCases].flatMap((records) => records.incomeEntries),
  };
}
