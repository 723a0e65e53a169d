import {
  applyChange,
  createEmptyRecordSet,
  deriveIncomeEntry,
  isReferral,
  mergeRecords,
  type Change,
  type CurrentRecords,
  type RecordSet,
  type Source,
} from '@shanko/domain';

import type { Random } from './random';
import { SAMPLE_RATES, type ClinicStaff } from './staff';

export interface GeneratorContext {
  random: Random;
  now: Date;
  staff: ClinicStaff;
}

function createPendingRecords(source: Source): CurrentRecords {
  const records = { ...createEmptyRecordSet(), incentiveRates: SAMPLE_RATES };
  return mergeRecords(records, {
    ...(isReferral(source) ? { referrals: [source] } : { meetings: [source] }),
    incomeEntries: [deriveIncomeEntry(source, records)],
  });
}

/** The records of one pending referral or meeting after a provider has made `changes` to it. */
export function applyCaseHistory(
  { random, staff }: GeneratorContext,
  source: Source,
  changes: Change[],
): RecordSet {
  const author = random.datatype.boolean(0.7)
    ? staff.providers[0]
    : random.helpers.arrayElement(staff.providers);
  let records = createPendingRecords(source);
  for (const change of changes) {
    const context = { authorId: author.id, receivedAt: change.createdAt };
    const evaluation = applyChange(records, change, context);
    if (evaluation.outcome !== 'applied') {
      throw new Error(`A generated change did not apply: ${JSON.stringify(evaluation)}`);
    }
    records = mergeRecords(records, evaluation.writes);
  }
  return records;
}
