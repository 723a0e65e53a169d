import { getDhakaMonth, getMonthOfDate, getMonthRange, type CalendarMonth } from '@shanko/domain';

import type { LocalDatabase } from '../../lib/database/schema';

async function findLatestMonth(
  database: LocalDatabase,
  beforeMonth?: CalendarMonth,
): Promise<CalendarMonth | undefined> {
  let referrals = database.selectFrom('referrals').select('createdAt').orderBy('createdAt', 'desc');
  let meetings = database.selectFrom('meetings').select('date').orderBy('date', 'desc');
  if (beforeMonth) {
    const { startTime, startDate } = getMonthRange(beforeMonth);
    referrals = referrals.where('createdAt', '<', startTime);
    meetings = meetings.where('date', '<', startDate);
  }
  const { createdAt, date } = await database
    .selectNoFrom([referrals.limit(1).as('createdAt'), meetings.limit(1).as('date')])
    .executeTakeFirstOrThrow();

  const months: CalendarMonth[] = [];
  if (createdAt) months.push(getDhakaMonth(createdAt));
  if (date) months.push(getMonthOfDate(date));
  return months.sort().pop();
}

/** The months with a referral or a meeting, newest first. Costs one index lookup per month. */
export async function listActivityMonths(database: LocalDatabase): Promise<CalendarMonth[]> {
  const months: CalendarMonth[] = [];
  let month = await findLatestMonth(database);
  while (month) {
    months.push(month);
    month = await findLatestMonth(database, month);
  }
  return months;
}
