import {
  addCalendarDays,
  APPROVAL_STATUSES,
  countDaysBetween,
  deriveIncomeEntry,
  getDhakaDate,
  getDhakaMonth,
  getMonthOfDate,
  listAllowedStatuses,
  REFERRAL_STATUSES,
} from '@shanko/domain';
import { differenceInHours } from 'date-fns/differenceInHours';
import { describe, expect, test } from 'vitest';

import { generateSampleClinic, ONE_YEAR_SIZE } from './generate-clinic';
import { SAMPLE_RATES } from './staff';

const OPTIONS = { seed: 1, now: new Date('2027-01-20T05:00:00Z') };

test('the same options give the same clinic', () => {
  expect(generateSampleClinic(OPTIONS)).toEqual(generateSampleClinic(OPTIONS));
});

test('another seed gives other patients', () => {
  const { patients } = generateSampleClinic({ ...OPTIONS, seed: 2 });
  expect(patients).not.toEqual(generateSampleClinic(OPTIONS).patients);
});

test('the counts of distinct records are those requested', () => {
  const { referrals, patients, meetings } = generateSampleClinic({ ...OPTIONS, ...ONE_YEAR_SIZE });
  const idCounts = [referrals, patients, meetings].map(
    (records) => new Set(records.map(({ id }) => id)).size,
  );
  expect(idCounts).toEqual([2000, 1500, 250]);
});

test('a count too small for the open work is an error', () => {
  expect(() => generateSampleClinic({ ...OPTIONS, referralCount: 3 })).toThrow(RangeError);
});

describe.each([
  { seed: 1, time: '2027-01-20T11:00:00+06:00' },
  { seed: 2, time: '2027-02-01T00:00:00+06:00' },
  { seed: 3, time: '2028-02-29T23:59:59+06:00' },
])('the clinic at $time', ({ seed, time }) => {
  const now = new Date(time);
  const today = getDhakaDate(now);
  const { providers, referrals, services, meetings, incomeEntries } = generateSampleClinic({
    seed,
    now,
  });

  test('has referrals in every status', () => {
    expect(new Set(referrals.map(({ status }) => status))).toEqual(new Set(REFERRAL_STATUSES));
  });

  test('has meetings in every status', () => {
    expect(new Set(meetings.map(({ status }) => status))).toEqual(new Set(APPROVAL_STATUSES));
  });

  test('has 6 pending referrals, 2 of them urgent', () => {
    const pendingReferrals = referrals.filter(({ status }) => status === 'pending');
    expect(pendingReferrals).toHaveLength(6);
    expect(pendingReferrals.filter(({ urgency }) => urgency === 'urgent')).toHaveLength(2);
  });

  test('has 4 approved referrals, 2 of them for over 2 days', () => {
    const waitingHours = referrals
      .filter(({ status }) => status === 'approved')
      .map(({ updatedAt }) => differenceInHours(now, updatedAt));
    expect(waitingHours).toHaveLength(4);
    expect(waitingHours.filter((hours) => hours > 48)).toHaveLength(2);
  });

  test('has a referral served 8 days ago that can no longer be escalated', () => {
    const allowedStatuses = referrals
      .filter(
        ({ status, updatedAt }) =>
          status === 'served' && countDaysBetween(getDhakaDate(updatedAt), today) === 8,
      )
      .map((referral) => listAllowedStatuses(referral, services, now.toISOString()));
    expect(allowedStatuses).toContainEqual([]);
  });

  test('has follow-ups due yesterday, today and in two days', () => {
    const expectedDates = [-1, 0, 2].map((dayCount) => addCalendarDays(today, dayCount));
    expect(services.map(({ followUpDate }) => followUpDate)).toEqual(
      expect.arrayContaining(expectedDates),
    );
  });

  test.each([{ attendees: 12 }, { attendees: 0 }, { date: addCalendarDays(today, 3) }])(
    'has a pending meeting with %j',
    (fields) => {
      expect(meetings).toContainEqual(expect.objectContaining({ status: 'pending', ...fields }));
    },
  );

  test('has approved income in the current month', () => {
    const approvedMonths = incomeEntries
      .filter(({ status }) => status === 'approved')
      .map(({ date }) => getMonthOfDate(date));
    expect(approvedMonths).toContain(getDhakaMonth(now));
  });

  test('has no activity after now', () => {
    const times = [
      ...referrals.map(({ updatedAt }) => updatedAt),
      ...meetings.map(({ decidedAt, createdAt }) => decidedAt ?? createdAt),
    ];
    expect(times.filter((activityTime) => activityTime > now.toISOString())).toEqual([]);
  });

  test('has decisions by both providers', () => {
    expect(referrals.map(({ decidedBy }) => decidedBy)).toEqual(
      expect.arrayContaining(providers.map(({ id }) => id)),
    );
  });

  test('has the income entry that each referral and meeting implies', () => {
    const expectedEntries = [...referrals, ...meetings].map((source) =>
      deriveIncomeEntry(source, { incomeEntries: [], incentiveRates: SAMPLE_RATES }),
    );
    expect(incomeEntries).toEqual(expectedEntries);
  });
});
