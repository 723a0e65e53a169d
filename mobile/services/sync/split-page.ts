import { RECORD_COLLECTIONS, type PullResponse } from '@shanko/domain';

/** A tap waits for the transaction in progress, so this bounds its delay during a download. */
export const MAX_RECORDS_PER_TRANSACTION = 150;

/**
 * Splits a page into parts that can be stored one after another, like pages of their own. Patients
 * come before their referrals, and only the last part can complete the pull.
 */
export function splitPage(page: PullResponse): PullResponse[] {
  const recordCount = RECORD_COLLECTIONS.reduce(
    (count, collection) => count + (page[collection]?.length ?? 0),
    0,
  );
  const partCount = Math.max(1, Math.ceil(recordCount / MAX_RECORDS_PER_TRANSACTION));
  return Array.from({ length: partCount }, (_, index) => ({
    ...sliceRecords(page, index * MAX_RECORDS_PER_TRANSACTION),
    more: page.more || index < partCount - 1,
  }));
}

/** `startIndex` counts through all collections as if they were one list. */
function sliceRecords(page: PullResponse, startIndex: number): PullResponse {
  let part = page;
  let offset = startIndex;
  for (const collection of RECORD_COLLECTIONS) {
    const records = page[collection] ?? [];
    const endIndex = Math.max(0, offset + MAX_RECORDS_PER_TRANSACTION);
    part = { ...part, [collection]: records.slice(Math.max(0, offset), endIndex) };
    offset -= records.length;
  }
  return part;
}
