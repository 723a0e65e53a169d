import { requiredLongTextSchema, type Diagnosis } from '@shanko/domain';
import { z } from 'zod';

import type { Queryable } from '../../db/database';
import { replaceDiagnoses } from '../../icd11/replace-diagnoses';
import { runAdminTransaction } from '../admin-transaction';
import { CommandError } from '../command-error';
import { InvalidFileError } from '../csv/file-problems';
import { getColumns, parseRecords } from '../csv/parse-records';
import { parseTable } from '../csv/parse-table';
import type { ImportOptions } from './importer';

// Chapters and blocks have no code. S is traditional medicine, V functioning and X extensions.
const NON_DIAGNOSIS_CODE = /^$|^[SVX]/;

const tabulationRowSchema = z.object({
  Code: z
    .string()
    .regex(
      /^[\dA-Z][A-Z]\d[\dA-Z](\.[\dA-Z]{1,2})?$/,
      "is not an ICD-11 code. Import WHO's text file as downloaded: a spreadsheet alters codes.",
    ),
  Title: z
    .string()
    // Leading dashes show the depth in the hierarchy.
    .overwrite((title) => title.replace(/^(-\s+)+/, ''))
    .pipe(requiredLongTextSchema),
  'Linearization URI': z.url('is not a URI'),
});

/** Reads the diagnoses of WHO's "Simple Tabulation" text file. */
export function parseTabulation(text: string): Diagnosis[] {
  const table = parseTable(text, getColumns(tabulationRowSchema));
  const diagnosisRows = table.rows.filter(
    ({ cells }) => !NON_DIAGNOSIS_CODE.test(cells.Code ?? ''),
  );
  const { rows, problems } = parseRecords({ ...table, rows: diagnosisRows }, tabulationRowSchema, [
    'Code',
  ]);
  if (problems.length > 0) throw new InvalidFileError(problems);
  if (rows.length === 0) {
    throw new CommandError('The file holds no diagnoses. Nothing was imported.');
  }
  return rows.map(({ record }) => ({
    code: record.Code,
    title: record.Title,
    uri: record['Linearization URI'],
  }));
}

/** Replaces the classification and returns its number of diagnoses. */
export async function importIcd11(
  database: Queryable,
  text: string,
  { dryRun, reportProgress }: ImportOptions,
): Promise<number> {
  const classification = parseTabulation(text);
  if (!dryRun) {
    reportProgress(`Indexing ${classification.length} diagnoses`);
    await runAdminTransaction(database, (transaction) =>
      replaceDiagnoses(transaction, classification),
    );
  }
  return classification.length;
}
