import type { CalendarMonth } from '@shanko/domain';
import { sql } from 'kysely';

import type { LocalDatabase } from '../../lib/database/schema';

/**
 * The months with a referral or a meeting, newest first. Each of those has an income entry with
 * its Dhaka date, so this costs one index lookup per month.
 */
export async function listActivityMonths(database: LocalDatabase): Promise<CalendarMonth[]> {
  const latestMonth = sql`select substr(max(date), 1, 7) from incomeEntries`;
  const { rows } = await sql<{ month: CalendarMonth }>`
    with recursive months (month) as (
      select (${latestMonth})
      union all
      select (${latestMonth} where date < month) from months where month is not null
    )
    select month from months where month is not null order by month desc
  `.execute(database);
  return rows.map(({ month }) => month);
}
