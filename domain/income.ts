import { getDhakaDate, type CalendarDate } from './calendar';
import type {
  ApprovalStatus,
  IncentiveRate,
  IncomeEntry,
  Meeting,
  Referral,
  ReferralStatus,
  SourceType,
} from './entities';
import { findById, type CurrentRecords } from './records';

/** A record that an MHV reports, a provider decides on and an income entry pays for. */
export type Source = Referral | Meeting;

export interface SourceReference {
  sourceType: SourceType;
  sourceId: string;
}

/** How each referral status counts for income and score. */
export const REFERRAL_APPROVAL_STATUSES: Record<ReferralStatus, ApprovalStatus> = {
  pending: 'pending',
  approved: 'approved',
  served: 'approved',
  escalated: 'approved',
  rejected: 'disapproved',
};

export function isReferral(source: Source): source is Referral {
  return 'patientId' in source;
}

/** Identifies a source across both types. It is also the id of the source's income entry. */
export function getSourceKey({ sourceType, sourceId }: SourceReference): string {
  return `${sourceType}:${sourceId}`;
}

export function listSourceIds(sources: SourceReference[], sourceType: SourceType): string[] {
  return sources
    .filter((source) => source.sourceType === sourceType)
    .map(({ sourceId }) => sourceId);
}

/** The amount of the rate in force on `date`, or null when there is none. */
export function findRateAmount(
  rates: IncentiveRate[],
  sourceType: SourceType,
  date: CalendarDate,
): number | null {
  const [latestRate] = rates
    .filter((rate) => rate.sourceType === sourceType && rate.effectiveFrom <= date)
    .sort((first, second) => (first.effectiveFrom < second.effectiveFrom ? 1 : -1));
  return latestRate?.amountBdt ?? null;
}

function getIncomeTerms(source: Source): Pick<IncomeEntry, 'sourceType' | 'status' | 'date'> {
  if (isReferral(source)) {
    return {
      sourceType: 'referral',
      status: REFERRAL_APPROVAL_STATUSES[source.status],
      date: getDhakaDate(source.createdAt),
    };
  }
  return { sourceType: 'meeting', status: source.status, date: source.date };
}

/** The one income entry of `source`. It follows the rates until it has a decided amount. */
export function deriveIncomeEntry(
  source: Source,
  records: Pick<CurrentRecords, 'incomeEntries' | 'incentiveRates'>,
): IncomeEntry {
  const { sourceType, status, date } = getIncomeTerms(source);
  const id = getSourceKey({ sourceType, sourceId: source.id });
  const existingEntry = findById(records.incomeEntries, id);
  const decidedAmount = existingEntry?.status === 'pending' ? null : existingEntry?.amountBdt;
  return {
    id,
    clinicId: source.clinicId,
    mhvId: source.mhvId,
    sourceType,
    sourceId: source.id,
    amountBdt: decidedAmount ?? findRateAmount(records.incentiveRates, sourceType, date),
    status,
    date,
  };
}
