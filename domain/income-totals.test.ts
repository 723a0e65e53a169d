import { describe, expect, it } from 'vitest';

import { sumIncome, sumIncomeByStatus, type IncomeGroup } from './income-totals';

function buildGroup(overrides: Partial<IncomeGroup>): IncomeGroup {
  return { sourceType: 'referral', status: 'approved', amountBdt: 50, count: 1, ...overrides };
}

describe('sumIncome', () => {
  it('has no floating-point error', () => {
    const groups = [buildGroup({ amountBdt: 0.1, count: 3 }), buildGroup({ amountBdt: 1.15 })];
    expect(sumIncome(groups.slice(0, 1)).amountBdt).toBe(0.3);
    expect(sumIncome(groups).amountBdt).toBe(1.45);
  });

  it('counts the entries that it leaves out for lack of a rate', () => {
    const groups = [buildGroup({ count: 2 }), buildGroup({ amountBdt: null, count: 3 })];
    expect(sumIncome(groups)).toEqual({ amountBdt: 100, entryCount: 5, missingRateCount: 3 });
  });

  it('does not count a rate of zero as missing', () => {
    expect(sumIncome([buildGroup({ amountBdt: 0 })]).missingRateCount).toBe(0);
  });
});

describe('sumIncomeByStatus', () => {
  it('sums each status separately', () => {
    const groups = [buildGroup({ count: 2 }), buildGroup({ status: 'pending', count: 3 })];
    expect(sumIncomeByStatus(groups)).toMatchObject({
      approved: { amountBdt: 100 },
      pending: { amountBdt: 150 },
      disapproved: { amountBdt: 0 },
    });
  });
});
