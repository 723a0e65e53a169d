import {
  APPROVAL_STATUSES,
  deriveIncomeEntry,
  REFERRAL_STATUSES,
  type ApprovalStatus,
  type ReferralStatus,
  type SourceType,
} from '@shanko/domain';
import fc from 'fast-check';

import {
  approveMeeting,
  approveReferral,
  disapproveMeeting,
  rejectReferral,
} from '../support/phone-actions';
import { buildMeeting, buildMhv, buildPatient, buildReferral } from '../support/record-factories';
import { createSyncedPhone } from '../support/synced-phone';
import type { TestPhone } from '../support/test-phone';

export const MONTHS = ['2026-11', '2026-12', '2027-01', '2027-02', '2027-03'];
/** In name order, which differs from id order. */
export const MHVS = [
  { id: 'mhv-3', name: 'আমেনা' },
  { id: 'mhv-1', name: 'রফিক' },
  { id: 'mhv-2', name: 'রিনা' },
];

const HOUR_MS = 3_600_000;

export interface Report<Status> {
  mhvId: string;
  timeMs: number;
  serverStatus: Status;
  /** Made offline on the phone, if `serverStatus` is pending. */
  localDecision: 'approved' | 'disapproved' | null;
}

export interface Scenario {
  referrals: Report<ReferralStatus>[];
  meetings: Report<ApprovalStatus>[];
  rates: { sourceType: SourceType; amountPoisha: number; effectiveFrom: string }[];
  inactiveMhvIds: string[];
}

const DHAKA_DATE_FORMAT = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Asia/Dhaka' });

/** Uses the time zone database, and so is independent of the app's calendar. */
export function formatDhakaDate(timeMs: number): string {
  return DHAKA_DATE_FORMAT.format(timeMs);
}

// Half of the times fall on either side of a month's first instant, in Dhaka or in UTC.
const timeArbitrary = fc
  .tuple(
    fc.constantFrom(...MONTHS.slice(1)),
    fc.oneof(
      fc.constantFrom(-1, 0, 6 * HOUR_MS - 1, 6 * HOUR_MS),
      fc.integer({ min: -400 * HOUR_MS, max: 400 * HOUR_MS }),
    ),
  )
  .map(([month, offsetMs]) => Date.parse(`${month}-01T00:00:00+06:00`) + offsetMs);

function createReportsArbitrary<Status>(
  statuses: readonly Status[],
): fc.Arbitrary<Report<Status>[]> {
  const reportArbitrary = fc.record({
    mhvId: fc.constantFrom(...MHVS.map(({ id }) => id)),
    timeMs: timeArbitrary,
    serverStatus: fc.constantFrom(...statuses),
    localDecision: fc.constantFrom('approved', 'disapproved', null),
  });
  return fc.array(reportArbitrary, { maxLength: 30, size: 'max' });
}

export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  referrals: createReportsArbitrary(REFERRAL_STATUSES),
  meetings: createReportsArbitrary(APPROVAL_STATUSES),
  rates: fc.uniqueArray(
    fc.record({
      sourceType: fc.constantFrom('referral', 'meeting'),
      amountPoisha: fc.integer({ min: 0, max: 50_000 }),
      effectiveFrom: timeArbitrary.map(formatDhakaDate),
    }),
    { selector: ({ sourceType, effectiveFrom }) => `${sourceType}:${effectiveFrom}` },
  ),
  inactiveMhvIds: fc.subarray(MHVS.map(({ id }) => id)),
});

const DECISION_ACTIONS = {
  referrals: { approved: approveReferral, disapproved: rejectReferral },
  meetings: { approved: approveMeeting, disapproved: disapproveMeeting },
};

/** A phone that has downloaded the scenario and holds its local decisions unsent. */
export async function createScenarioPhone(scenario: Scenario): Promise<TestPhone> {
  // A record's id is its index, so referrals and meetings share ids.
  const referrals = scenario.referrals.map(({ mhvId, timeMs, serverStatus: status }, index) =>
    buildReferral({ id: `${index}`, mhvId, status, createdAt: new Date(timeMs).toISOString() }),
  );
  const meetings = scenario.meetings.map(({ mhvId, timeMs, serverStatus: status }, index) =>
    buildMeeting({ id: `${index}`, mhvId, status, date: formatDhakaDate(timeMs) }),
  );
  const incentiveRates = scenario.rates.map(({ amountPoisha, ...rate }) => ({
    ...rate,
    amountBdt: amountPoisha / 100,
  }));
  const { phone } = await createSyncedPhone({
    now: '2027-04-01T00:00:00.000Z',
    mhvs: MHVS.map((mhv) =>
      buildMhv({ ...mhv, active: !scenario.inactiveMhvIds.includes(mhv.id) }),
    ),
    patients: [buildPatient()],
    referrals,
    meetings,
    incentiveRates,
    incomeEntries: [...referrals, ...meetings].map((source) =>
      deriveIncomeEntry(source, { incentiveRates, incomeEntries: [] }),
    ),
  });

  for (const collection of ['referrals', 'meetings'] as const) {
    for (const [index, { serverStatus, localDecision }] of scenario[collection].entries()) {
      if (serverStatus !== 'pending' || !localDecision) continue;
      await DECISION_ACTIONS[collection][localDecision](phone, `${index}`);
    }
  }
  return phone;
}
