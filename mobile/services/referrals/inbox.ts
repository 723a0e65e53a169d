import type { Patient, Referral, ReferralStatus, Timestamp } from '@shanko/domain';
import { sql } from 'kysely';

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
export async function listInboxRows(
  database: LocalDatabase,
  { status, searchText }: InboxFilter,
  { limit, offset }: Page,
): Promise<InboxRow[]> {
  const matchQuery = await buildMatchQuery(database, searchText);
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

async function hasDownloaded(database: LocalDatabase): Promise<boolean> {
  return (await loadSyncState(database)).lastSyncAt !== null;
}

/** Returns null before the first download, when a count of 0 would be false. */
export async function countInboxRows(
  database: LocalDatabase,
  searchText: string,
): Promise<InboxCounts | null> {
  if (!(await hasDownloaded(database))) return null;
  const matchQuery = await buildMatchQuery(database, searchText);
  const { rows } = await sql<{ status: ReferralStatus; rowCount: number }>`
    select status, count(*) as rowCount from (${matchQuery ?? ALL_REFERRALS}) group by status
  `.execute(database);

  const counts = { pending: 0, approved: 0, served: 0, escalated: 0, rejected: 0 };
  for (const { status, rowCount } of rows) counts[status] = rowCount;
  return counts;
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
