import {
  clinicSchema,
  colleagueSchema,
  escalationSchema,
  incomeEntrySchema,
  meetingSchema,
  mhvSchema,
  patientSchema,
  RECORD_COLLECTIONS,
  referralSchema,
  serviceSchema,
  type Clinic,
  type IncentiveRate,
  type RecordCollection,
  type RecordSet,
} from '@shanko/domain';
import { sql, type RawBuilder } from 'kysely';
import type { z } from 'zod';

import { splitIntoBatches } from './batches';
import type { Queryable } from './database';
import { EVERY_ROW, isAnyOf, type Condition } from './expressions';

const ENTITY_SCHEMAS = {
  colleagues: colleagueSchema,
  mhvs: mhvSchema,
  patients: patientSchema,
  referrals: referralSchema,
  services: serviceSchema,
  escalations: escalationSchema,
  meetings: meetingSchema,
  incomeEntries: incomeEntrySchema,
};

/** A table whose primary key is `(clinicId, id)`. */
export type ClinicTable = keyof typeof ENTITY_SCHEMAS;
export type Entity<Table extends ClinicTable> = z.infer<(typeof ENTITY_SCHEMAS)[Table]>;

function joinEntityColumns(table: ClinicTable, alias?: string): RawBuilder<unknown> {
  const columns = Object.keys(ENTITY_SCHEMAS[table].shape);
  return sql.join(columns.map((column) => sql.ref(alias ? `${alias}.${column}` : column)));
}

/** Reads a clinic's rows as domain entities, in the order in which they were last written. */
export async function selectRecords<Table extends ClinicTable>(
  database: Queryable,
  table: Table,
  clinicId: string,
  condition: Condition = EVERY_ROW,
): Promise<Entity<Table>[]> {
  const { rows } = await sql<Entity<Table>>`
    select ${joinEntityColumns(table)} from ${sql.table(table)}
    where clinic_id = ${clinicId} and (${condition})
    order by stamp, ordinal
  `.execute(database);
  return rows;
}

export async function selectRecordsById<Table extends ClinicTable>(
  database: Queryable,
  table: Table,
  clinicId: string,
  ids: string[],
): Promise<Entity<Table>[]> {
  return ids.length > 0 ? selectRecords(database, table, clinicId, isAnyOf('id', ids)) : [];
}

export function selectClinic(database: Queryable, clinicId: string): Promise<Clinic> {
  return database
    .selectFrom('clinics')
    .select(clinicSchema.keyof().options)
    .where('id', '=', clinicId)
    .executeTakeFirstOrThrow();
}

export function selectIncentiveRates(database: Queryable): Promise<IncentiveRate[]> {
  return database.selectFrom('incentiveRates').selectAll().execute();
}

function toSnakeCaseRow(record: object): object {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [
      key.replace(/[A-Z]/g, '_$&').toLowerCase(),
      value,
    ]),
  );
}

// Unchanged records are filtered out before the insert, because its trigger would take a stamp
// and notify the clinic even for a row that ON CONFLICT then leaves as it is.
async function upsertBatch(
  transaction: Queryable,
  table: RecordCollection,
  records: object[],
): Promise<void> {
  const rowsJson = JSON.stringify(records.map(toSnakeCaseRow));
  const columns = joinEntityColumns(table);
  await sql`
    insert into ${sql.table(table)} (${columns})
    select ${columns}
    from jsonb_populate_recordset(null::${sql.table(table)}, ${rowsJson}) as incoming
    where row(${joinEntityColumns(table, 'incoming')}) is distinct from (
      select row(${columns}) from ${sql.table(table)}
      where clinic_id = incoming.clinic_id and id = incoming.id
    )
    on conflict (clinic_id, id)
    do update set (${columns}) = (${joinEntityColumns(table, 'excluded')})
  `.execute(transaction);
}

/** Inserts or replaces records. One that equals its stored row is not written. */
export async function upsertRecords(
  transaction: Queryable,
  recordSet: Partial<RecordSet>,
): Promise<void> {
  for (const collection of RECORD_COLLECTIONS) {
    for (const batch of splitIntoBatches<object>(recordSet[collection] ?? [])) {
      await upsertBatch(transaction, collection, batch);
    }
  }
}
