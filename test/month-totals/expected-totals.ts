// Counts a scenario record by record. It imports nothing from the app, so it shares no bug with it.

import { formatDhakaDate, MHVS, type Report, type Scenario } from './scenario';

interface EntryFilter {
  month: string;
  mhvId?: string;
  status?: string;
}

function getFinalStatus({ serverStatus, localDecision }: Report<string>): string {
  if (serverStatus === 'pending') return localDecision ?? 'pending';
  return ['rejected', 'disapproved'].includes(serverStatus) ? 'disapproved' : 'approved';
}

function findRatePoisha({ rates }: Scenario, sourceType: string, date: string): number | null {
  const ratesSoFar = rates
    .filter((rate) => rate.sourceType === sourceType && rate.effectiveFrom <= date)
    .sort((first, second) => first.effectiveFrom.localeCompare(second.effectiveFrom));
  return ratesSoFar.at(-1)?.amountPoisha ?? null;
}

function listSourceEntries(
  scenario: Scenario,
  sourceType: 'referral' | 'meeting',
  filter: EntryFilter,
) {
  const reports: Report<string>[] = scenario[`${sourceType}s`];
  return reports
    .map((report, index) => {
      const date = formatDhakaDate(report.timeMs);
      return {
        id: `${sourceType}:${index}`,
        mhvId: report.mhvId,
        date,
        status: getFinalStatus(report),
        amountPoisha: findRatePoisha(scenario, sourceType, date),
      };
    })
    .filter(({ date }) => date.startsWith(filter.month))
    .filter(({ mhvId }) => !filter.mhvId || mhvId === filter.mhvId)
    .filter(({ status }) => !filter.status || status === filter.status);
}

function listEntries(scenario: Scenario, filter: EntryFilter) {
  return [
    ...listSourceEntries(scenario, 'referral', filter),
    ...listSourceEntries(scenario, 'meeting', filter),
  ];
}

export function listExpectedIncomeRows(scenario: Scenario, filter: EntryFilter) {
  return listEntries(scenario, filter)
    .sort(
      (first, second) => second.date.localeCompare(first.date) || first.id.localeCompare(second.id),
    )
    .map(({ amountPoisha, ...entry }) => ({
      ...entry,
      amountBdt: amountPoisha === null ? null : amountPoisha / 100,
    }));
}

export function getExpectedIncomeTotals(scenario: Scenario, filter: EntryFilter) {
  function getTotal(status: string) {
    const entries = listEntries(scenario, { ...filter, status });
    return {
      amountBdt: entries.reduce((total, entry) => total + (entry.amountPoisha ?? 0), 0) / 100,
      entryCount: entries.length,
      missingRateCount: entries.filter((entry) => entry.amountPoisha === null).length,
    };
  }
  return {
    pending: getTotal('pending'),
    approved: getTotal('approved'),
    disapproved: getTotal('disapproved'),
  };
}

export function getExpectedScore(scenario: Scenario, filter: EntryFilter) {
  const approvedFilter = { ...filter, status: 'approved' };
  const referralsApproved = listSourceEntries(scenario, 'referral', approvedFilter).length;
  const meetingsApproved = listSourceEntries(scenario, 'meeting', approvedFilter).length;
  return {
    referralsSent: listSourceEntries(scenario, 'referral', filter).length,
    referralsApproved,
    meetingsApproved,
    score: 2 * referralsApproved + 3 * meetingsApproved,
  };
}

export function hasActivity(scenario: Scenario, filter: EntryFilter): boolean {
  return listEntries(scenario, filter).length > 0;
}

export function listExpectedScoreboardRows(scenario: Scenario, month: string) {
  if (!hasActivity(scenario, { month })) return [];
  const listedMhvs = MHVS.filter(
    ({ id }) =>
      !scenario.inactiveMhvIds.includes(id) || hasActivity(scenario, { month, mhvId: id }),
  );
  // The sort is stable, so remaining ties keep the name order of MHVS.
  return listedMhvs
    .map((mhv) => ({ mhv, ...getExpectedScore(scenario, { month, mhvId: mhv.id }) }))
    .sort(
      (first, second) => second.score - first.score || second.referralsSent - first.referralsSent,
    )
    .map((row, index) => ({ ...row, rank: index + 1 }));
}
