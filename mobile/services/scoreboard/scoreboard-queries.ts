import {
  getMonthRange,
  rankMhvs,
  type CalendarMonth,
  type MonthActivity,
  type ScoreboardRow,
} from '@shanko/domain';

import type { LocalDatabase } from '../../lib/database/schema';
import { loadDirectory } from '../store/directory';

/** Counts the month's referrals and meetings: those of `mhvId`, or else those of every MHV. */
export async function countMonthActivity(
  database: LocalDatabase,
  month: CalendarMonth,
  mhvId?: string,
): Promise<MonthActivity> {
  const { startDate, endDate, startTime, endTime } = getMonthRange(month);
  const referralCounts = await database
    .selectFrom('referrals')
    .select(({ fn }) => ['mhvId', 'status', fn.countAll<number>().as('count')])
    .where('createdAt', '>=', startTime)
    .where('createdAt', '<', endTime)
    .where(({ and }) => and({ mhvId }))
    .groupBy(['mhvId', 'status'])
    .execute();
  const meetingCounts = await database
    .selectFrom('meetings')
    .select(({ fn }) => ['mhvId', 'status', fn.countAll<number>().as('count')])
    .where('date', '>=', startDate)
    .where('date', '<', endDate)
    .where(({ and }) => and({ mhvId }))
    .groupBy(['mhvId', 'status'])
    .execute();
  return { referralCounts, meetingCounts };
}

export async function loadScoreboard(
  database: LocalDatabase,
  month: CalendarMonth,
): Promise<ScoreboardRow[]> {
  const { mhvs } = await loadDirectory(database);
  return rankMhvs(mhvs, await countMonthActivity(database, month));
}
