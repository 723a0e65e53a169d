import { splitIntoBatches } from '../../db/batches';
import type { DatabaseTransaction } from '../../db/database';
import type { FileProblem } from '../csv/file-problems';
import type { RecordRow, RowSchema } from '../csv/parse-records';

export type ReportProgress = (message: string) => void;

export interface ImportOptions {
  dryRun?: boolean;
  reportProgress: ReportProgress;
}

export interface ImportRow<T> extends RecordRow<T> {
  /** Undefined for a new record. */
  storedRecord: T | undefined;
}

/** What `runImport` needs to know about one kind of record. */
export interface Importer<T> {
  schema: RowSchema<T>;
  keyColumns: (keyof T & string)[];
  selectStored(transaction: DatabaseTransaction): Promise<T[]>;
  /** Checks the rules that involve other rows or the database. */
  findProblems?(rows: ImportRow<T>[], transaction: DatabaseTransaction): Promise<FileProblem[]>;
  /** `records` are the new and changed ones, and there is at least one. */
  save(
    transaction: DatabaseTransaction,
    records: T[],
    reportProgress: ReportProgress,
  ): Promise<void>;
}

export async function saveInBatches<T>(
  records: T[],
  reportProgress: ReportProgress,
  saveBatch: (batch: T[]) => Promise<unknown>,
): Promise<void> {
  let savedCount = 0;
  for (const batch of splitIntoBatches(records)) {
    await saveBatch(batch);
    savedCount += batch.length;
    reportProgress(`Wrote ${savedCount} of ${records.length} rows`);
  }
}
