import {
  getSourceKey,
  RECORD_COLLECTIONS,
  type CurrentRecords,
  type SourceReference,
  type SourceType,
} from '@shanko/domain';
import { sql } from 'kysely';

import { decodeRows, encodeJson, toSqlList } from '../../lib/database/json';
import type { LocalDatabase, LocalSchema } from '../../lib/database/schema';
import { listRates } from './rates';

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

async function selectRows<Table extends SyncedTable>(
  database: LocalDatabase,
  table: Table,
  column: keyof LocalSchema[Table] & string,
  values: string[],
): Promise<Pick<LocalSchema[Table], 'data'>[]> {
  if (values.length === 0) return [];
  const { rows } = await sql<Pick<LocalSchema[Table], 'data'>>`
    select data from ${sql.table(table)} where ${sql.ref(column)} in ${toSqlList(values)}
  `.execute(database);
  return rows;
}

function listSourceIds(sources: SourceReference[], sourceType: SourceType): string[] {
  return sources
    .filter((source) => source.sourceType === sourceType)
    .map(({ sourceId }) => sourceId);
}

/** Loads each referral or meeting of `sources` together with every record that belongs to it. */
export async function loadCurrentRecords(
  database: LocalDatabase,
  sources: SourceReference[],
): Promise<CurrentRecords> {
  const referralIds = listSourceIds(sources, 'referral');
  const meetingIds = listSourceIds(sources, 'meeting');
  const sourceKeys = sources.map(getSourceKey);
  const referrals = decodeRows(await selectRows(database, 'referrals', 'id', referralIds));
  const patientIds = referrals.map((referral) => referral.patientId);
  return {
    referrals,
    patients: decodeRows(await selectRows(database, 'patients', 'id', patientIds)),
    services: decodeRows(await selectRows(database, 'services', 'referralId', referralIds)),
    escalations: decodeRows(await selectRows(database, 'escalations', 'referralId', referralIds)),
    meetings: decodeRows(await selectRows(database, 'meetings', 'id', meetingIds)),
    incomeEntries: decodeRows(await selectRows(database, 'incomeEntries', 'id', sourceKeys)),
    incentiveRates: await listRates(database),
  };
}
