import { describeIssue } from '@shanko/domain';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';

import type { FileProblem } from './file-problems';
import type { Table, TableColumns, TableRow } from './parse-table';

const MAX_QUOTED_CELL_LENGTH = 60;

/** An object schema whose keys are the file's columns and whose fields parse cell text. */
export type RowSchema<T> = z.ZodType<T> & Pick<z.ZodObject, 'shape'>;

export interface RecordRow<T> {
  line: number;
  record: T;
}

export interface ParsedRecords<T> {
  rows: RecordRow<T>[];
  problems: FileProblem[];
}

export function getColumns({ shape }: RowSchema<unknown>): TableColumns {
  const columns = Object.keys(shape);
  const optional = columns.filter((column) => shape[column] instanceof z.ZodOptional);
  return { required: columns.filter((column) => !optional.includes(column)), optional };
}

export function getRecordKey<T>(record: T, keyColumns: (keyof T)[]): string {
  return JSON.stringify(keyColumns.map((column) => record[column]));
}

function toCellProblem({ line, cells }: TableRow, issue: z.core.$ZodIssue): FileProblem {
  const column = String(issue.path[0]);
  const cell = cells[column];
  if (!cell) return { line, column, message: 'must not be empty' };
  const quotedCell = JSON.stringify(cell.slice(0, MAX_QUOTED_CELL_LENGTH));
  return { line, column, message: `${quotedCell} ${describeIssue({ ...issue, path: [] })}` };
}

/** Parses every row. Rows with equal `keyColumns` must be identical, and count once. */
export function parseRecords<T>(
  table: Table,
  schema: RowSchema<T>,
  keyColumns: (keyof T & string)[],
): ParsedRecords<T> {
  const problems = [...table.problems];
  const rowsByKey = new Map<string, RecordRow<T>>();
  for (const row of table.rows) {
    const result = schema.safeParse(row.cells);
    if (!result.success) {
      problems.push(...result.error.issues.map((issue) => toCellProblem(row, issue)));
      continue;
    }
    const key = getRecordKey(result.data, keyColumns);
    const earlierRow = rowsByKey.get(key);
    if (!earlierRow) {
      rowsByKey.set(key, { line: row.line, record: result.data });
    } else if (!isDeepStrictEqual(earlierRow.record, result.data)) {
      const message = `repeats line ${earlierRow.line} with different values. Keep one of the rows.`;
      problems.push({ line: row.line, column: keyColumns.join(' and '), message });
    }
  }
  return { rows: [...rowsByKey.values()], problems };
}
