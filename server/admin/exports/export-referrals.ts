import { getMonthRange } from '@shanko/domain';
import { sql, type RawBuilder } from 'kysely';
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
  'id',
  'createdAt',
  'patientId',
  'patientName',
  'ageYears',
  'sex',
  'village',
  'urgency',
  'reason',
  'status',
  'rejectReason',
  'decidedAt',
  'decidedBy',
  'servedAt',
  'diagnosisCode',
  'diagnosisText',
  'followUpDate',
  'escalatedAt',
  'emergency',
] as const;

function selectDhakaTime(column: string): RawBuilder<string | null> {
  return sql`to_char(${sql.ref(column)} at time zone 'Asia/Dhaka', 'YYYY-MM-DD HH24:MI')`;
}

/** Writes one row for each referral created in the month, with the care that followed. */
export async function exportReferrals(
  database: Queryable,
  { month, upazila }: ExportFilter,
  output: Writable,
): Promise<void> {
  const { startTime, endTime } = getMonthRange(month);
  const rows = database
    .selectFrom('referrals')
    .innerJoin('clinics', 'clinics.id', 'referrals.clinicId')
    .innerJoin('mhvs', (join) =>
      join.onRef('mhvs.clinicId', '=', 'clinics.id').onRef('mhvs.id', '=', 'mhvId'),
    )
    .innerJoin('patients', (join) =>
      join.onRef('patients.clinicId', '=', 'clinics.id').onRef('patients.id', '=', 'patientId'),
    )
    .leftJoin('services', (join) =>
      join
        .onRef('services.clinicId', '=', 'referrals.clinicId')
        .onRef('services.referralId', '=', 'referrals.id')
        .on('services.applied', '=', true),
    )
    .leftJoin('escalations', (join) =>
      join
        .onRef('escalations.clinicId', '=', 'referrals.clinicId')
        .onRef('escalations.referralId', '=', 'referrals.id')
        .on('escalations.applied', '=', true),
    )
    .select(['upazila', 'union', 'referrals.clinicId', 'clinics.name as clinicName'])
    .select(['mhvId', 'mhvs.name as mhvName'])
    .select(['patientId', 'patients.name as patientName', 'ageYears', 'sex', 'village'])
    .select(['referrals.id', 'urgency', 'referrals.reason', 'status', 'rejectReason', 'decidedBy'])
    .select(['diagnosisCode', 'diagnosisText', 'followUpDate', 'emergency'])
    .select([
      selectDhakaTime('referrals.createdAt').as('createdAt'),
      selectDhakaTime('decidedAt').as('decidedAt'),
      selectDhakaTime('servedAt').as('servedAt'),
      selectDhakaTime('escalations.createdAt').as('escalatedAt'),
    ])
    .where('referrals.createdAt', '>=', startTime)
    .where('referrals.createdAt', '<', endTime)
    .where(await buildUpazilaCondition(database, upazila))
    .orderBy('clinics.id')
    .orderBy('referrals.createdAt')
    .orderBy('referrals.id')
    .stream(CURSOR_FETCH_SIZE);
  await writeCsv(output, COLUMNS, rows);
}
