import { getSourceKey, type RecordSet } from '@shanko/domain';

import type { Queryable } from '../db/database';
import { selectRecordsById } from '../db/records';

/** The patients of `referrals`, and the income entries of `referrals` and `meetings`. */
export async function selectRelatedRecords(
  database: Queryable,
  clinicId: string,
  { referrals, meetings }: Pick<RecordSet, 'referrals' | 'meetings'>,
): Promise<Pick<RecordSet, 'patients' | 'incomeEntries'>> {
  const patientIds = referrals.map((referral) => referral.patientId);
  return {
    patients: await selectRecordsById(database, 'patients', clinicId, patientIds),
    incomeEntries: await selectIncomeEntries(database, clinicId, { referrals, meetings }),
  };
}

export function selectIncomeEntries(
  database: Queryable,
  clinicId: string,
  { referrals, meetings }: Pick<RecordSet, 'referrals' | 'meetings'>,
): Promise<RecordSet['incomeEntries']> {
  return selectRecordsById(database, 'incomeEntries', clinicId, [
    ...referrals.map(({ id }) => getSourceKey({ sourceType: 'referral', sourceId: id })),
    ...meetings.map(({ id }) => getSourceKey({ sourceType: 'meeting', sourceId: id })),
  ]);
}
