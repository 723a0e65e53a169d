import {
  getMonthRange,
  sumIncomeByStatus,
  type ApprovalStatus,
  type CalendarMonth,
  type IncomeEntry,
  type IncomeGroup,
  type IncomeTotals,
} from '@shanko/domain';
import { sql, type SelectQueryBuilder } from 'kysely';

import { decodeJson } from '../../lib/database/json';
import type { LocalDatabase, LocalSchema } from '../../lib/database/schema';
import type { Page } from '../store/page';

/** What a total covers. Without `mhvId`, it covers every MHV. */
export interface IncomeScope {
  month: CalendarMonth;
  mhvId?: string;
}

export interface IncomeFilter extends IncomeScope {
  status?: ApprovalStatus;
}

export interface IncomeListItem extends IncomeEntry {
  mhvName: string | null;
  /** The patient's name or the meeting's topic. */
  sourceTitle: string | null;
  disapprovalReason: string | null;
}

function selectEntries(
  database: LocalDatabase,
  { month, mhvId, status }: IncomeFilter,
): SelectQueryBuilder<LocalSchema, 'incomeEntries', object> {
  const { startDate, endDate } = getMonthRange(month);
  return database
    .selectFrom('incomeEntries')
    .where('date', '>=', startDate)
    .where('date', '<', endDate)
    .where(({ and }) => and({ mhvId, status }));
}

export function listIncomeGroups(
  database: LocalDatabase,
  { month, mhvId }: IncomeScope,
): Promise<IncomeGroup[]> {
  return selectEntries(database, { month, mhvId })
    .select(({ fn }) => ['sourceType', 'status', 'amountBdt', fn.countAll<number>().as('count')])
    .groupBy(['sourceType', 'status', 'amountBdt'])
    .orderBy('sourceType', 'desc')
    .orderBy(({ fn }) => fn.min('date'))
    .execute();
}

export async function loadIncomeTotals(
  database: LocalDatabase,
  scope: IncomeScope,
): Promise<IncomeTotals> {
  return sumIncomeByStatus(await listIncomeGroups(database, scope));
}

/** Newest first. */
export async function listIncomeEntries(
  database: LocalDatabase,
  filter: IncomeFilter,
  { offset, limit }: Page,
): Promise<IncomeListItem[]> {
  // A subquery, so that only the page's rows are joined.
  const entryPage = selectEntries(database, filter)
    .selectAll()
    .orderBy('date', 'desc')
    .orderBy('id')
    .limit(limit)
    .offset(offset);
  const rows = await database
    .selectFrom(entryPage.as('entry'))
    .leftJoin('mhvs', 'mhvs.id', 'entry.mhvId')
    .leftJoin('referrals', (join) =>
      join.on('entry.sourceType', '=', 'referral').onRef('referrals.id', '=', 'entry.sourceId'),
    )
    .leftJoin('patients', 'patients.id', 'referrals.patientId')
    .leftJoin('meetings', (join) =>
      join.on('entry.sourceType', '=', 'meeting').onRef('meetings.id', '=', 'entry.sourceId'),
    )
    .select([
      'entry.data',
      'mhvs.name as mhvName',
      sql<string | null>`coalesce(patients.name, meetings.data ->> 'topic')`.as('sourceTitle'),
      sql<string | null>`
        coalesce(referrals.data ->> 'rejectReason', meetings.data ->> 'decisionReason')
      `.as('disapprovalReason'),
    ])
    .orderBy('entry.date', 'desc')
    .orderBy('entry.id')
    .execute();
  return rows.map(({ data, ...details }) => ({ ...decodeJson(data), ...details }));
}
