import type { ApprovalStatus, IncomeEntry } from './entities';
import { sumCounts } from './scoreboard';

const POISHA_PER_TAKA = 100;

/** `count` income entries of `amountBdt` each. */
export interface IncomeGroup extends Pick<IncomeEntry, 'sourceType' | 'status' | 'amountBdt'> {
  count: number;
}

export interface IncomeTotal {
  amountBdt: number;
  entryCount: number;
  /** Entries that `amountBdt` leaves out, because no rate is in force on their date. */
  missingRateCount: number;
}

export type IncomeTotals = Record<ApprovalStatus, IncomeTotal>;

/** Sums in whole poisha, so that no floating-point error accumulates. */
export function sumIncome(groups: IncomeGroup[]): IncomeTotal {
  const totalPoisha = groups.reduce(
    (total, { amountBdt, count }) => total + Math.round((amountBdt ?? 0) * POISHA_PER_TAKA) * count,
    0,
  );
  return {
    amountBdt: totalPoisha / POISHA_PER_TAKA,
    entryCount: sumCounts(groups),
    missingRateCount: sumCounts(groups.filter(({ amountBdt }) => amountBdt === null)),
  };
}

export function sumIncomeByStatus(groups: IncomeGroup[]): IncomeTotals {
  return {
    pending: sumIncome(groups.filter(({ status }) => status === 'pending')),
    approved: sumIncome(groups.filter(({ status }) => status === 'approved')),
    disapproved: sumIncome(groups.filter(({ status }) => status === 'disapproved')),
  };
}
