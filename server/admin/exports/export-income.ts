import { getMonthRange } from '@shanko/domain';
import type { Writable } from 'node:stream';

import type { Queryable } from '../../db/database';
import { buildUpazilaCondition, CURSOR_FETCH_SIZE, type ExportFilter } from './export-filter';
import { writeCsv } from './write-csv';

const COLUMNS = [
  'upazila',
  'union',
  'clinicId',
  'clinicName',
  'mhvId',
  'mhvName',
  'date',
  'sourceType',
  'sourceId',
  'status',
  'amountBdt',
] as const;

/** Writes one row for each income entry of the month. It holds no patient details. */
export async function exportIncome(
  database: Queryable,
  { month, upazila }: ExportFilter,
  output: Writable,
): Promise<void> {
  const { startDate, endDate } = getMonthRange(month);
  const rows = database
    .selectFrom('incomeEntries as entries')
    .innerJoin('clinics', 'clinics.id', 'entries.clinicId')
    .innerJoin('mhvs', (join) =>
      join.onRef('mhvs.clinicId', '=', 'clinics.id').onRef('mhvs.id', '=', 'entries.mhvId'),
    )
    .selectAll('entries')
    .select(['upazila', 'union', 'clinics.name as clinicName', 'mhvs.name as mhvName'])
    .where('date', '>=', startDate)
    .where('date', '<', endDate)
    .where(await buildUpazilaCondition(database, upazila))
    .orderBy('clinics.id')
    .orderBy('mhvId')
    .orderBy('date')
    .orderBy('entries.id')
    .stream(CURSOR_FETCH_SIZE);
  await writeCsv(output, COLUMNS, rows);
}
