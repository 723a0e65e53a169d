import type { PullResponse } from '@shanko/domain';
import { sql } from 'kysely';

import type { Queryable } from '../db/database';
import { isAnyOf } from '../db/expressions';
import {
  isAfter,
  isAtOrBefore,
  listPageIds,
  selectChangePage,
  selectPage,
  type Page,
  type Position,
} from '../db/paging';
import {
  selectClinic,
  selectRecords,
  selectRecordsById,
  type ClinicTable,
  type Entity,
} from '../db/records';
import type { PullCursor } from './cursor';
import {
  CHANGE_FILTERS,
  createHistoryFilters,
  IS_OPEN_MEETING,
  IS_OPEN_REFERRAL,
  isPatientUndelivered,
} from './pull-filters';
import { selectRelatedRecords } from './source-records';

export interface PullScope {
  snapshot: Queryable;
  clinicId: string;
  /** The end of the clinic's writes in `snapshot`. */
  newest: Position;
  pageSize: number;
}

export interface PullPage {
  records: Omit<PullResponse, 'incentiveRates' | 'since' | 'seen' | 'more' | 'serverTime'>;
  cursor: PullCursor;
  more: boolean;
}

async function selectHistoryPage(
  { snapshot, clinicId }: PullScope,
  cursor: PullCursor,
  pageSize: number,
): Promise<Page & Pick<PullCursor, 'history'>> {
  if (!cursor.history) return { keys: [] };
  const page = await selectPage(snapshot, {
    clinicId,
    filters: createHistoryFilters(cursor),
    range: isAtOrBefore(cursor.history.next),
    direction: 'desc',
    pageSize,
  });
  return { ...page, history: page.nextKey && { ...cursor.history, next: page.nextKey } };
}

async function selectPageRecords(
  { snapshot, clinicId }: PullScope,
  cursor: PullCursor,
  pages: Page[],
): Promise<PullPage['records']> {
  function selectTable<Table extends ClinicTable>(table: Table): Promise<Entity<Table>[]> {
    return selectRecordsById(snapshot, table, clinicId, listPageIds(pages, table));
  }

  const referrals = await selectTable('referrals');
  const pagePatientIds = listPageIds(pages, 'patients');
  const patientIds = [...pagePatientIds, ...referrals.map((referral) => referral.patientId)];
  const isPatientNeeded = sql<boolean>`${isAnyOf('id', patientIds)}
    and (${isAnyOf('id', pagePatientIds)} or ${isPatientUndelivered(cursor)})`;
  const changedClinic = await snapshot
    .selectFrom('clinics')
    .select('id')
    .where('id', '=', clinicId)
    .where(isAfter(cursor.changes))
    .executeTakeFirst();

  return {
    referrals,
    patients: await selectRecords(snapshot, 'patients', clinicId, isPatientNeeded),
    services: await selectTable('services'),
    escalations: await selectTable('escalations'),
    meetings: await selectTable('meetings'),
    incomeEntries: await selectTable('incomeEntries'),
    mhvs: await selectTable('mhvs'),
    providers: await selectTable('colleagues'),
    clinic: changedClinic && (await selectClinic(snapshot, clinicId)),
  };
}

/** The open work: all that a provider needs before history has arrived. */
export async function readFirstPage(scope: PullScope): Promise<PullPage> {
  const { snapshot, clinicId, newest } = scope;
  const sources = {
    referrals: await selectRecords(snapshot, 'referrals', clinicId, IS_OPEN_REFERRAL),
    meetings: await selectRecords(snapshot, 'meetings', clinicId, IS_OPEN_MEETING),
  };
  const records = {
    ...sources,
    ...(await selectRelatedRecords(snapshot, clinicId, sources)),
    mhvs: await selectRecords(snapshot, 'mhvs', clinicId),
    providers: await selectRecords(snapshot, 'colleagues', clinicId),
    clinic: await selectClinic(snapshot, clinicId),
  };
  // A page of size 0 only finds out whether there is any history.
  const initialCursor = { changes: newest, history: { firstPull: newest, next: newest } };
  const { history } = await selectHistoryPage(scope, initialCursor, 0);
  return { records, cursor: { changes: newest, history }, more: history !== undefined };
}

/** New changes, oldest first, and in the space that remains history, newest first. */
export async function readNextPage(scope: PullScope, cursor: PullCursor): Promise<PullPage> {
  const { snapshot, clinicId, newest, pageSize } = scope;
  const changePage = await selectChangePage(snapshot, {
    clinicId,
    filters: CHANGE_FILTERS,
    since: cursor.changes,
    newest,
    pageSize,
  });
  const historySize = changePage.nextKey ? 0 : pageSize - changePage.keys.length;
  const historyPage = await selectHistoryPage(scope, cursor, historySize);
  return {
    records: await selectPageRecords(scope, cursor, [changePage, historyPage]),
    cursor: { changes: changePage.end, history: historyPage.history },
    more: changePage.nextKey !== undefined || historyPage.nextKey !== undefined,
  };
}
