import type { Patient, Referral, ReferralStatus, Timestamp } from '@shanko/domain';
import { sql, type RawBuilder } from 'kysely';

import { decodeJson, type JsonText } from '../../lib/database/json';
import type { LocalDatabase } from '../../lib/database/schema';
import { buildMatchQuery } from '../search/match-query';
import type { Page } from '../store/page';
import { loadSyncState } from '../sync/sync-state';

export interface InboxFilter {
  status: ReferralStatus;
  searchText: string;
}

export interface InboxRow {
  referral: Referral;
  patient: Patient;
  mhvName: string;
  /** One of `MATCH_RANKS`, or null outside a search. */
  rank: number | null;
}

export type InboxCounts = Record<ReferralStatus, number>;

export interface InboxResults extends InboxFilter {
  rows: InboxRow[];
  /** The matches under each status. Null before the first download, when 0 would be false. */
  counts: InboxCounts | null;
}

export interface OpenReferralSummary {
  pendingCount: number;
  urgentPendingCount: number;
  oldestPendingAt: Timestamp | null;
  approvedCount: number;
}

interface StoredInboxRow extends Pick<InboxRow, 'mhvName' | 'rank'> {
  referral: JsonText<Referral>;
  patient: JsonText<Patient>;
}

const ALL_REFERRALS = sql`
  select rowid as referralRowid, status, urgency, createdAt, null as rank from referrals
`;
// 'urgent' sorts after 'routine'.
const INBOX_ORDER = sql`listed.urgency desc, listed.createdAt, listed.referralRowid`;

/** Urgent referrals first, then the oldest. A search orders by how well they match before that. */
async function listRows(
  database: LocalDatabase,
  matchQuery: RawBuilder<unknown> | null,
  status: ReferralStatus,
  { limit, offset }: Page,
): Promise<InboxRow[]> {
  const order = matchQuery ? sql`listed.rank, ${INBOX_ORDER}` : INBOX_ORDER;
  // The page is cut from indexes alone, and only its own records are read.
  const { rows } = await sql<StoredInboxRow>`
    select referrals.data as referral, patients.data as patient, mhvs.name as mhvName, rank
    from (
      select * from (${matchQuery ?? ALL_REFERRALS}) as listed
      where status = ${status}
      order by ${order} limit ${limit} offset ${offset}
    ) as listed
    cross join referrals on referrals.rowid = referralRowid
    cross join patients on patients.id = referrals.patientId
    cross join mhvs on mhvs.id = referrals.mhvId
    order by ${order}
  `.execute(database);

  return rows.map(({ referral, patient, mhvName, rank }) => ({
    referral: decodeJson(referral),
    patient: decodeJson(patient),
    mhvName,
    rank,
  }));
}

async function countRows(
  database: LocalDatabase,
  matchQuery: RawBuilder<unknown> | null,
): Promise<InboxCounts> {
  const { rows } = await sql<{ status: ReferralStatus; rowCount: number }>`
    select status, count(*) as rowCount from (${matchQuery ?? ALL_REFERRALS}) group by status
  `.execute(database);

  const counts = { pending: 0, approved: 0, served: 0, escalated: 0, rejected: 0 };
  for (const { status, rowCount } of rows) counts[status] = rowCount;
  return counts;
}

async function hasDownloaded(database: LocalDatabase): Promise<boolean> {
  return (await loadSyncState(database)).lastSyncAt !== null;
}

export async function loadInboxPage(
  database: LocalDatabase,
  filter: InboxFilter,
  page: Page,
): Promise<InboxResults> {
  if (!(await hasDownloaded(database))) return { ...filter, rows: [], counts: null };
  const matchQuery = await buildMatchQuery(database, filter.searchText);
  const counts = await countRows(database, matchQuery);
  const hasRows = counts[filter.status] > page.offset;
  const rows = hasRows ? await listRows(database, matchQuery, filter.status, page) : [];
  return { ...filter, rows, counts };
}

/** Returns null before the first download. */
export async function summarizeOpenReferrals(
  database: LocalDatabase,
): Promise<OpenReferralSummary | null> {
  if (!(await hasDownloaded(database))) return null;
  return database
    .selectFrom('referrals')
    .select(({ fn }) => {
      const pendingCount = fn.countAll<number>().filterWhere('status', '=', 'pending');
      return [
        pendingCount.as('pendingCount'),
        pendingCount.filterWhere('urgency', '=', 'urgent').as('urgentPendingCount'),
        fn.min('createdAt').filterWhere('status', '=', 'pending').as('oldestPendingAt'),
        fn.countAll<number>().filterWhere('status', '=', 'approved').as('approvedCount'),
      ];
    })
    .where('status', 'in', ['pending', 'approved'])
    .executeTakeFirstOrThrow();
}
