import { APPROVAL_STATUSES, sumIncomeByStatus } from '@shanko/domain';
import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import type { LocalDatabase } from '../../mobile/lib/database/schema';
import { listIncomeEntries, loadIncomeTotals } from '../../mobile/services/income/income-queries';
import { loadMhvProfile, loadScoreHistory } from '../../mobile/services/mhvs/mhv-profile';
import { loadScoreboard } from '../../mobile/services/scoreboard/scoreboard-queries';
import { listActivityMonths } from '../../mobile/services/store/months';
import {
  getExpectedIncomeTotals,
  getExpectedScore,
  hasActivity,
  listExpectedIncomeRows,
  listExpectedScoreboardRows,
} from './expected-totals';
import { createScenarioPhone, MHVS, MONTHS, scenarioArbitrary, type Scenario } from './scenario';

const TIME_ZONES = ['Asia/Dhaka', 'UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'];
const PAGE_SIZE = 4;
const MHV_SCOPES = MONTHS.flatMap((month) => MHVS.map(({ id }) => ({ month, mhvId: id })));
const ALL_SCOPES = [...MHV_SCOPES, ...MONTHS.map((month) => ({ month }))];

async function listAllPages(database, filter, offset = 0) {
  const rows = await listIncomeEntries(database, filter, { offset, limit: PAGE_SIZE });
  if (rows.length < PAGE_SIZE) return rows;
  return [...rows, ...(await listAllPages(database, filter, offset + PAGE_SIZE))];
}

afterEach(() => vi.unstubAllEnvs());

describe.each(['unsent', 'synced'])('for any data and time zone, with decisions %s', (state) => {
  function assertProperty(check: (database: LocalDatabase, scenario: Scenario) => Promise<void>) {
    const property = fc.asyncProperty(
      scenarioArbitrary,
      fc.constantFrom(...TIME_ZONES),
      async (scenario, timeZone) => {
        vi.stubEnv('TZ', timeZone);
        const phone = await createScenarioPhone(scenario);
        if (state === 'synced') {
          await phone.sync();
          expect(await phone.listUnsent()).toEqual([]);
        }
        await check(phone.context.database, scenario).finally(() => phone.close());
      },
    );
    return fc.assert(property, { numRuns: 20 });
  }

  it('Scoreboard equals an independent count', () =>
    assertProperty(async (database, scenario) => {
      for (const month of MONTHS) {
        const expectedRows = listExpectedScoreboardRows(scenario, month);
        expect(await loadScoreboard(database, month)).toMatchObject(expectedRows);
      }
    }));

  it('Income List shows each matching entry once, at the rate of its date', () =>
    assertProperty(async (database, scenario) => {
      for (const scope of ALL_SCOPES) {
        for (const status of [undefined, ...APPROVAL_STATUSES]) {
          const expectedRows = listExpectedIncomeRows(scenario, { ...scope, status });
          expect(await listAllPages(database, { ...scope, status })).toMatchObject(expectedRows);
        }
      }
    }));

  it('Income List totals equal an independent sum', () =>
    assertProperty(async (database, scenario) => {
      for (const scope of ALL_SCOPES) {
        const expectedTotals = getExpectedIncomeTotals(scenario, scope);
        expect(await loadIncomeTotals(database, scope)).toEqual(expectedTotals);
      }
    }));

  it('Profile agrees with Scoreboard', () =>
    assertProperty(async (database) => {
      for (const month of MONTHS) {
        for (const { mhv, rank, ...score } of await loadScoreboard(database, month)) {
          expect(await loadMhvProfile(database, mhv.id, month)).toMatchObject({ rank, score });
        }
      }
    }));

  it('Profile agrees with Income List', () =>
    assertProperty(async (database) => {
      for (const scope of MHV_SCOPES) {
        const profile = await loadMhvProfile(database, scope.mhvId, scope.month);
        const profileTotals = profile && sumIncomeByStatus(profile.incomeGroups);
        expect(profileTotals).toEqual(await loadIncomeTotals(database, scope));
      }
    }));

  it('Scoreboard counts as many approvals as Income List', () =>
    assertProperty(async (database) => {
      for (const month of MONTHS) {
        for (const row of await loadScoreboard(database, month)) {
          const { approved } = await loadIncomeTotals(database, { month, mhvId: row.mhv.id });
          expect(row.referralsApproved + row.meetingsApproved).toBe(approved.entryCount);
        }
      }
    }));

  it("Profile's chart equals an independent count", () =>
    assertProperty(async (database, scenario) => {
      for (const { id: mhvId } of MHVS) {
        const expectedScores = MONTHS.map((month) => getExpectedScore(scenario, { month, mhvId }));
        expect(await loadScoreHistory(database, mhvId, MONTHS)).toMatchObject(expectedScores);
      }
    }));

  it('the month picker offers exactly the months with data', () =>
    assertProperty(async (database, scenario) => {
      const expectedMonths = MONTHS.filter((month) => hasActivity(scenario, { month })).reverse();
      expect(await listActivityMonths(database)).toEqual(expectedMonths);
    }));
});
