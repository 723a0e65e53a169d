import { isDeepStrictEqual } from 'node:util';

import type { Queryable } from '../../db/database';
import { runAdminTransaction } from '../admin-transaction';
import { InvalidFileError } from '../csv/file-problems';
import { getColumns, getRecordKey, parseRecords, type RecordRow } from '../csv/parse-records';
import { parseTable } from '../csv/parse-table';
import { findUnknownClinics } from './clinic-membership';
import type { Importer, ImportOptions, ImportRow } from './importer';

export interface ImportSummary {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
}

function attachStoredRecords<T>(
  rows: RecordRow<T>[],
  storedRecords: T[],
  keyColumns: (keyof T)[],
): ImportRow<T>[] {
  const recordsByKey = new Map(
    storedRecords.map((record) => [getRecordKey(record, keyColumns), record]),
  );
  return rows.map(({ line, record }) => {
    const storedRecord = recordsByKey.get(getRecordKey(record, keyColumns));
    // An optional column that the file lacks keeps its stored value.
    return { line, record: { ...storedRecord, ...record }, storedRecord };
  });
}

/** Adds and updates the records of a CSV file, or throws InvalidFileError and writes nothing. */
export async function runImport<T>(
  database: Queryable,
  importer: Importer<T>,
  text: string,
  { dryRun, reportProgress }: ImportOptions,
): Promise<ImportSummary> {
  const table = parseTable(text, getColumns(importer.schema));
  if (table.ignoredColumns.length > 0) {
    reportProgress(`Ignoring unknown columns: ${table.ignoredColumns.join(', ')}`);
  }
  reportProgress(`Checking ${table.rows.length} rows`);
  const file = parseRecords(table, importer.schema, importer.keyColumns);

  return runAdminTransaction(database, async (transaction) => {
    const storedRecords = await importer.selectStored(transaction);
    const rows = attachStoredRecords(file.rows, storedRecords, importer.keyColumns);
    const problems = file.problems.concat(
      await findUnknownClinics(transaction, table.rows),
      (await importer.findProblems?.(rows, transaction)) ?? [],
    );
    if (problems.length > 0) throw new InvalidFileError(problems);

    const changedRecords = rows
      .filter(({ record, storedRecord }) => !isDeepStrictEqual(record, storedRecord))
      .map((row) => row.record);
    if (!dryRun && changedRecords.length > 0) {
      await importer.save(transaction, changedRecords, reportProgress);
    }
    const addedCount = rows.filter((row) => !row.storedRecord).length;
    return {
      addedCount,
      updatedCount: changedRecords.length - addedCount,
      unchangedCount: rows.length - changedRecords.length,
    };
  });
}
