import {
  getMonthRange,
  rankMhvs,
  type CalendarMonth,
  type MonthActivity,
  type ScoreboardRow,
} from '@shanko/domain';
import { sql } from 'kysely';

import type { LocalDatabase } from '../../lib/database/schema';
import { selectLists } from '../../lib/database/select-lists';
import { loadDirectory } from '../store/directory';

/** Counts the month's referrals and meetings: those of `mhvId`, or else those of every MHV. */
export function countMonthActivity(
  database: LocalDatabase,
  month: CalendarMonth,
  mhvId?: string,
): Promise<MonthActivity> {
  const { startDate, endDate, startTime, endTime } = getMonthRange(month);
  const selectCount = sql`select json_object('mhvId', mhvId, 'status', status, 'count', count(*)) as data`;
  const isOfMhv = mhvId === undefined ? sql`true` : sql`mhvId = ${mhvId}`;
  return selectLists<MonthActivity>(database, {
    referralCounts: sql`
      ${selectCount} from referrals
      where createdAt >= ${startTime} and createdAt < ${endTime} and ${isOfMhv}
      group by mhvId, status
    `,
    meetingCounts: sql`
      ${selectCount} from meetings
      where date >= ${startDate} and date < ${endDate} and ${isOfMhv}
      group by mhvId, status
    `,
  });
}

export async function loadScoreboard(
  database: LocalDatabase,
  month: CalendarMonth,
): Promise<ScoreboardRow[]> {
  const { mhvs } = await loadDirectory(database);
  return rankMhvs(mhvs, await countMonthActivity(database, month));
}
