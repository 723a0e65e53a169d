import { deriveIncomeEntry, findById } from '@shanko/domain';

import type { ServerContext } from '../context';
import { runClinicTransaction } from '../db/clinic-transaction';
import type { Queryable } from '../db/database';
import { isAnyOf } from '../db/expressions';
import { selectIncentiveRates, selectRecordsById, upsertRecords } from '../db/records';
import { selectIncomeEntries } from '../sync/source-records';
import type { IgnoredEdit, IntakeRequest, IntakeResponse, PatientInput } from './intake-schemas';
import { mergeMeeting, mergePatient, mergeReferral, type IntakeContext } from './merge-inputs';
import { assertReferencesExist } from './references';

function listIds(records: { id: string }[]): string[] {
  return records.map((record) => record.id);
}

async function savePatients(
  transaction: Queryable,
  inputs: PatientInput[],
  context: IntakeContext,
): Promise<void> {
  if (inputs.length === 0) return;
  const { clinicId } = context;
  const stored = await selectRecordsById(transaction, 'patients', clinicId, listIds(inputs));
  const ageRows = await transaction
    .selectFrom('reportedAges')
    .selectAll()
    .where('clinicId', '=', clinicId)
    .where(isAnyOf('patientId', listIds(inputs)))
    .execute();
  const reportedAges = new Map(ageRows.map((row) => [row.patientId, row.ageYears]));

  const patients = inputs.map((input) =>
    mergePatient(input, findById(stored, input.id), reportedAges.get(input.id), context),
  );
  await upsertRecords(transaction, { patients });
  await transaction
    .insertInto('reportedAges')
    .values(inputs.map(({ id, ageYears }) => ({ clinicId, patientId: id, ageYears })))
    .onConflict((conflict) =>
      conflict
        .columns(['clinicId', 'patientId'])
        .doUpdateSet(({ ref }) => ({ ageYears: ref('excluded.ageYears') })),
    )
    .execute();
}

async function saveSources(
  transaction: Queryable,
  request: IntakeRequest,
  context: IntakeContext,
): Promise<IgnoredEdit[]> {
  const { clinicId } = context;
  const referralIds = listIds(request.referrals);
  const meetingIds = listIds(request.meetings);
  const stored = {
    referrals: await selectRecordsById(transaction, 'referrals', clinicId, referralIds),
    meetings: await selectRecordsById(transaction, 'meetings', clinicId, meetingIds),
  };
  const incomeRecords = {
    incomeEntries: await selectIncomeEntries(transaction, clinicId, stored),
    incentiveRates: await selectIncentiveRates(transaction),
  };

  const referralMerges = request.referrals.map((input) =>
    mergeReferral(input, findById(stored.referrals, input.id), context),
  );
  const meetingMerges = request.meetings.map((input) =>
    mergeMeeting(input, findById(stored.meetings, input.id), context),
  );
  const merges = [...referralMerges, ...meetingMerges];

  await upsertRecords(transaction, {
    referrals: referralMerges.map(({ record }) => record),
    meetings: meetingMerges.map(({ record }) => record),
    incomeEntries: merges.map(({ record }) => deriveIncomeEntry(record, incomeRecords)),
  });
  return merges.flatMap(({ ignoredEdit }) => ignoredEdit ?? []);
}

/** Adds and edits the MHV system's records, all or nothing. */
export function receiveIntake(
  { database, clock }: ServerContext,
  request: IntakeRequest,
): Promise<IntakeResponse> {
  const { clinicId } = request;
  return runClinicTransaction(database, clinicId, async (transaction) => {
    await assertReferencesExist(transaction, request);
    const context = { clinicId, receivedAt: clock.now().toISOString() };
    await savePatients(transaction, request.patients, context);
    return { ignored: await saveSources(transaction, request, context) };
  });
}
