import type { Queryable } from '../db/database';
import { selectRecords, selectRecordsById } from '../db/records';
import { ApiError } from '../http/api-error';
import { summarizeProblems } from '../http/validation';
import type { IntakeRequest } from './intake-schemas';

export async function assertClinicExists(database: Queryable, clinicId: string): Promise<void> {
  const clinic = await database
    .selectFrom('clinics')
    .select('id')
    .where('id', '=', clinicId)
    .executeTakeFirst();
  if (!clinic) throw new ApiError('unknown_reference', `clinicId: no clinic has id ${clinicId}`);
}

function listUnknownReferences<Field extends string>(
  collection: string,
  inputs: Record<Field, string>[],
  field: Field,
  targets: { id: string }[],
): string[] {
  const targetIds = new Set(targets.map((target) => target.id));
  return inputs.flatMap((input, index) =>
    targetIds.has(input[field])
      ? []
      : `${collection}.${index}.${field}: ${input[field]} is unknown at this clinic`,
  );
}

export async function assertReferencesExist(
  database: Queryable,
  { clinicId, patients, referrals, meetings }: IntakeRequest,
): Promise<void> {
  await assertClinicExists(database, clinicId);
  const mhvs = await selectRecords(database, 'mhvs', clinicId);
  const patientIds = referrals.map((referral) => referral.patientId);
  const storedPatients = await selectRecordsById(database, 'patients', clinicId, patientIds);

  const problems = [
    ...listUnknownReferences('referrals', referrals, 'patientId', [...storedPatients, ...patients]),
    ...listUnknownReferences('referrals', referrals, 'mhvId', mhvs),
    ...listUnknownReferences('meetings', meetings, 'mhvId', mhvs),
  ];
  if (problems.length > 0) throw new ApiError('unknown_reference', summarizeProblems(problems));
}
