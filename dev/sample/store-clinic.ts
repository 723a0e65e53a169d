import {
  createEmptyRecordSet,
  getDhakaDate,
  type CalendarDate,
  type RecordSet,
} from '@shanko/domain';

import { hashPassword } from '../../server/auth/passwords';
import { runClinicTransaction } from '../../server/db/clinic-transaction';
import type { Database } from '../../server/db/database';
import { upsertRecords } from '../../server/db/records';
import type { SampleClinic } from './generate-clinic';
import { SAMPLE_RATES, type ClinicStaff } from './staff';

/** Stores the clinic, its providers and the rates. Rows that already exist are kept. */
export async function storeClinicAccounts(
  database: Database,
  { clinic, providers }: ClinicStaff,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await database
    .insertInto('incentiveRates')
    .values(SAMPLE_RATES)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await database
    .insertInto('clinics')
    .values(clinic)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await database
    .insertInto('providers')
    .values(providers.map((provider) => ({ ...provider, passwordHash })))
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}

/** Groups the records by the date of their referral's or meeting's last step, oldest first. */
function splitIntoDailyBatches(sample: SampleClinic): RecordSet[] {
  // Keyed by the id of a referral, meeting or patient. A patient goes with their first referral.
  const writeDates = new Map<string, CalendarDate>();
  const newestFirst = sample.referrals.toSorted((first, second) =>
    second.updatedAt.localeCompare(first.updatedAt),
  );
  for (const { id, patientId, updatedAt } of newestFirst) {
    const date = getDhakaDate(updatedAt);
    writeDates.set(id, date).set(patientId, date);
  }
  for (const { id, decidedAt, createdAt } of sample.meetings) {
    writeDates.set(id, getDhakaDate(decidedAt ?? createdAt));
  }

  const sortedDates = [...new Set(writeDates.values())].sort();
  const batches = new Map(sortedDates.map((date) => [date, createEmptyRecordSet()]));
  const unreferredPatientBatch = createEmptyRecordSet();
  function getBatch(id: string): RecordSet {
    const date = writeDates.get(id);
    return (date && batches.get(date)) || unreferredPatientBatch;
  }

  for (const record of sample.patients) getBatch(record.id).patients.push(record);
  for (const record of sample.referrals) getBatch(record.id).referrals.push(record);
  for (const record of sample.services) getBatch(record.referralId).services.push(record);
  for (const record of sample.escalations) getBatch(record.referralId).escalations.push(record);
  for (const record of sample.meetings) getBatch(record.id).meetings.push(record);
  for (const record of sample.incomeEntries) getBatch(record.sourceId).incomeEntries.push(record);
  return [unreferredPatientBatch, ...batches.values()];
}

/**
 * Stores the MHVs and records of a clinic whose accounts exist. Each day has its own transaction,
 * so that sync stamps are spread over the history as they are in real use.
 */
export async function storeClinicHistory(database: Database, sample: SampleClinic): Promise<void> {
  for (const mhv of sample.mhvs) {
    await database
      .insertInto('mhvs')
      .values(mhv)
      .onConflict((conflict) => conflict.columns(['clinicId', 'id']).doUpdateSet(mhv))
      .execute();
  }
  for (const batch of splitIntoDailyBatches(sample)) {
    await runClinicTransaction(database, sample.clinic.id, (transaction) =>
      upsertRecords(transaction, batch),
    );
  }
}
