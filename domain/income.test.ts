import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildMeeting, buildRecords, buildReferral, RATES } from '../test/support/record-factories';
import type { IncentiveRate } from './entities';
import { deriveIncomeEntry, findRateAmount, type Source } from './income';

const RAISED_RATES: IncentiveRate[] = [
  ...RATES,
  { sourceType: 'referral', amountBdt: 60, effectiveFrom: '2027-01-01' },
  { sourceType: 'referral', amountBdt: 75.5, effectiveFrom: '2027-02-01' },
];

describe('findRateAmount', () => {
  test.each([
    ['2019-12-31', null],
    ['2026-12-31', 50],
    ['2027-01-01', 60],
    ['2027-02-01', 75.5],
  ])('the referral rate on %s is %s', (date, expected) => {
    expect(findRateAmount(RAISED_RATES, 'referral', date)).toBe(expected);
  });

  test('ignores the rates of the other source type', () => {
    expect(findRateAmount(RAISED_RATES, 'meeting', '2027-02-01')).toBe(100);
  });

  test('does not depend on the order of the rates', () => {
    fc.assert(
      fc.property(
        fc.shuffledSubarray(RAISED_RATES, { minLength: RAISED_RATES.length }),
        (rates) => {
          expect(findRateAmount(rates, 'referral', '2027-01-15')).toBe(60);
        },
      ),
    );
  });
});

describe('deriveIncomeEntry', () => {
  function deriveAfterRateChange(source: Source, oldRates: IncentiveRate[]) {
    const entry = deriveIncomeEntry(source, { incomeEntries: [], incentiveRates: oldRates });
    return deriveIncomeEntry(source, { incomeEntries: [entry], incentiveRates: RAISED_RATES });
  }

  test('a new meeting has a pending entry on its own date', () => {
    expect(deriveIncomeEntry(buildMeeting({ date: '2026-12-30' }), buildRecords())).toEqual({
      id: 'meeting:meeting-1',
      clinicId: 'clinic-1',
      mhvId: 'mhv-1',
      sourceType: 'meeting',
      sourceId: 'meeting-1',
      amountBdt: 100,
      status: 'pending',
      date: '2026-12-30',
    });
  });

  test('a referral and a meeting with the same id have different entries', () => {
    const referralEntry = deriveIncomeEntry(buildReferral({ id: '17' }), buildRecords());
    const meetingEntry = deriveIncomeEntry(buildMeeting({ id: '17' }), buildRecords());
    expect(referralEntry.id).not.toBe(meetingEntry.id);
  });

  test.each([
    ['pending', 'pending'],
    ['approved', 'approved'],
    ['served', 'approved'],
    ['escalated', 'approved'],
    ['rejected', 'disapproved'],
  ] as const)('the entry of a referral that is %s is %s', (status, expected) => {
    expect(deriveIncomeEntry(buildReferral({ status }), buildRecords()).status).toBe(expected);
  });

  test('a referral takes the date and rate of its creation day in Dhaka', () => {
    const referral = buildReferral({ createdAt: '2027-01-31T18:30:00.000Z' });
    const entry = deriveIncomeEntry(referral, buildRecords({ incentiveRates: RAISED_RATES }));
    expect(entry).toMatchObject({ date: '2027-02-01', amountBdt: 75.5 });
  });

  test('a pending entry follows a new rate', () => {
    expect(deriveAfterRateChange(buildReferral(), RATES).amountBdt).toBe(60);
  });

  test('a pending entry follows a corrected date', () => {
    const records = buildRecords({ incentiveRates: RAISED_RATES });
    const incomeEntries = [deriveIncomeEntry(buildReferral(), records)];
    const correctedReferral = buildReferral({ createdAt: '2026-12-20T03:00:00.000Z' });
    expect(deriveIncomeEntry(correctedReferral, { ...records, incomeEntries })).toMatchObject({
      date: '2026-12-20',
      amountBdt: 50,
    });
  });

  test.each(['approved', 'rejected'] as const)(
    'a new rate does not change the amount once %s',
    (status) => {
      expect(deriveAfterRateChange(buildReferral({ status }), RATES).amountBdt).toBe(50);
    },
  );

  test('a decided amount of zero stays zero', () => {
    const zeroRates = RATES.map((rate) => ({ ...rate, amountBdt: 0 }));
    expect(deriveAfterRateChange(buildReferral({ status: 'approved' }), zeroRates).amountBdt).toBe(
      0,
    );
  });

  test('loading a rate fills in an entry that was decided without one', () => {
    expect(deriveAfterRateChange(buildReferral({ status: 'approved' }), []).amountBdt).toBe(60);
  });
});
