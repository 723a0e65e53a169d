import {
  addCalendarMonths,
  calculateScore,
  findById,
  rankMhvs,
  type CalendarMonth,
  type IncomeGroup,
  type Mhv,
  type MhvScore,
} from '@shanko/domain';

import type { LocalDatabase } from '../../lib/database/schema';
import { listIncomeEntries, listIncomeGroups, type IncomeListItem } from '../income/income-queries';
import { countMonthActivity } from '../scoreboard/scoreboard-queries';
import { loadDirectory } from '../store/directory';

const HISTORY_MONTH_COUNT = 6;
const DISAPPROVAL_PAGE = { offset: 0, limit: 10 };

export interface MonthScore extends MhvScore {
  month: CalendarMonth;
}

export interface MhvProfile {
  mhv: Mhv;
  score: MhvScore;
  /** Null when the month's scoreboard does not list the MHV. */
  rank: number | null;
  rankedMhvCount: number;
  incomeGroups: IncomeGroup[];
  /** The newest few. */
  disapprovedEntries: IncomeListItem[];
}

/** Null when the clinic has no such MHV. */
export async function loadMhvProfile(
  database: LocalDatabase,
  mhvId: string,
  month: CalendarMonth,
): Promise<MhvProfile | null> {
  const { mhvs } = await loadDirectory(database);
  const mhv = findById(mhvs, mhvId);
  if (!mhv) return null;
  const activity = await countMonthActivity(database, month);
  const rows = rankMhvs(mhvs, activity);
  return {
    mhv,
    score: calculateScore(activity, mhvId),
    rank: rows.find((row) => row.mhv.id === mhvId)?.rank ?? null,
    rankedMhvCount: rows.length,
    incomeGroups: await listIncomeGroups(database, { month, mhvId }),
    disapprovedEntries: await listIncomeEntries(
      database,
      { month, mhvId, status: 'disapproved' },
      DISAPPROVAL_PAGE,
    ),
  };
}

function listMonthsUpTo(lastMonth: CalendarMonth): CalendarMonth[] {
  return Array.from({ length: HISTORY_MONTH_COUNT }, (_, index) =>
    addCalendarMonths(lastMonth, index + 1 - HISTORY_MONTH_COUNT),
  );
}

/** The last six months, or the six that end at `selectedMonth` if it is not among them. */
export function listHistoryMonths(
  selectedMonth: CalendarMonth,
  currentMonth: CalendarMonth,
): CalendarMonth[] {
  const recentMonths = listMonthsUpTo(currentMonth);
  return recentMonths.includes(selectedMonth) ? recentMonths : listMonthsUpTo(selectedMonth);
}

export function loadScoreHistory(
  database: LocalDatabase,
  mhvId: string,
  months: CalendarMonth[],
): Promise<MonthScore[]> {
  return Promise.all(
    months.map(async (month) => ({
      month,
      ...calculateScore(await countMonthActivity(database, month, mhvId), mhvId),
    })),
  );
}
