import {
  getSourceKey,
  listSourceIds,
  RECORD_COLLECTIONS,
  type CurrentRecords,
  type SourceReference,
} from '@shanko/domain';
import { sql } from 'kysely';

import { encodeJson, toSqlList } from '../../lib/database/json';
import type { LocalDatabase } from '../../lib/database/schema';
import { selectLists } from '../../lib/database/select-lists';

export const SYNCED_TABLES = [...RECORD_COLLECTIONS, 'clinics', 'providers', 'mhvs'] as const;

export type SyncedTable = (typeof SYNCED_TABLES)[number];
export type RecordsByTable = Partial<Record<SyncedTable, { id: string }[]>>;

export async function upsertRecords(
  database: LocalDatabase,
  recordsByTable: RecordsByTable,
): Promise<void> {
  for (const table of SYNCED_TABLES) {
    const records = recordsByTable[table];
    if (!records?.length) continue;
    // SQLite needs the `where` to parse `on conflict` after a select.
    await sql`
      insert into ${sql.table(table)} (id, data)
      select value ->> 'id', value from json_each(${encodeJson(records)}) where true
      on conflict (id) do update set data = excluded.data
    `.execute(database);
  }
}

/** Loads each referral or meeting of `sources` together with every record that belongs to it. */
export function loadCurrentRecords(
  database: LocalDatabase,
  sources: SourceReference[],
): Promise<CurrentRecords> {
  const referralIds = toSqlList(listSourceIds(sources, 'referral'));
  const meetingIds = toSqlList(listSourceIds(sources, 'meeting'));
  const sourceKeys = toSqlList(sources.map(getSourceKey));
  const patientIds = sql`(select patientId from referrals where id in ${referralIds})`;
  return selectLists<CurrentRecords>(database, {
    referrals: sql`select data from referrals where id in ${referralIds}`,
    patients: sql`select data from patients where id in ${patientIds}`,
    services: sql`select data from services where referralId in ${referralIds}`,
    escalations: sql`select data from escalations where referralId in ${referralIds}`,
    meetings: sql`select data from meetings where id in ${meetingIds}`,
    incomeEntries: sql`select data from incomeEntries where id in ${sourceKeys}`,
    incentiveRates: sql`select data from incentiveRates order by position`,
  });
}
