import Papa from 'papaparse';

import { InvalidFileError, type FileProblem } from './file-problems';
import { findHeader, matchColumn } from './find-header';

export interface TableColumns {
  required: string[];
  optional: string[];
}

export interface TableRow {
  line: number;
  /** Trimmed cells by column name. An optional column that the file lacks has no entry. */
  cells: Record<string, string>;
}

export interface Table {
  rows: TableRow[];
  problems: FileProblem[];
  ignoredColumns: string[];
}

interface RawRow {
  line: number;
  cells: string[];
  hasQuoteError: boolean;
  /** After a space, quotation marks are read as part of the cell's text. */
  hasSpaceBeforeQuote: boolean;
}

function splitRows(text: string, delimiter: string): RawRow[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const errorRowIndexes = new Set(errors.map((error) => error.row));
  let nextLine = 1;
  return data.map((cells, rowIndex) => {
    const line = nextLine;
    // A quoted cell may span lines.
    nextLine += cells.join('').split('\n').length;
    return {
      line,
      cells: cells.map((cell) => cell.trim()),
      hasQuoteError: errorRowIndexes.has(rowIndex),
      hasSpaceBeforeQuote: cells.some((cell) => /^\s+"/.test(cell)),
    };
  });
}

function getColumnIndexes(header: RawRow, columns: TableColumns): [string, number][] {
  const columnNames = [...columns.required, ...columns.optional];
  const headerColumns = header.cells.map((cell) => matchColumn(cell, columnNames));
  const { line } = header;
  const problems = [
    ...columns.required
      .filter((column) => !headerColumns.includes(column))
      .map((column) => ({ line, column, message: 'is missing from the header' })),
    ...columnNames
      .filter((column) => headerColumns.indexOf(column) !== headerColumns.lastIndexOf(column))
      .map((column) => ({ line, column, message: 'appears more than once in the header' })),
  ];
  if (problems.length > 0) throw new InvalidFileError(problems);
  return headerColumns.flatMap((column, index) => (column ? [[column, index]] : []));
}

function findRowProblem(row: RawRow, header: RawRow): string | undefined {
  if (row.hasQuoteError) {
    return 'has an unbalanced quotation mark. Inside a quoted cell, write " as "".';
  }
  if (row.hasSpaceBeforeQuote) return 'has a space before a quoted cell. Remove the space.';
  // Checked beyond the last header only: exports often lead with an unnamed row number column.
  if (row.cells.findLastIndex(Boolean) > header.cells.findLastIndex(Boolean)) {
    return 'has more cells than the header. Put a cell that contains the delimiter in quotes.';
  }
  return undefined;
}

function isDataRow(row: RawRow, header: RawRow): boolean {
  const repeatsHeader = header.cells.every((cell, index) => cell === row.cells[index]);
  return row.cells.some(Boolean) && !repeatsHeader;
}

/** Reads the rows below the header. Throws InvalidFileError when the header is unusable. */
export function parseTable(fileText: string, columns: TableColumns): Table {
  const text = fileText.replace(/\r\n?/g, '\n');
  const columnNames = [...columns.required, ...columns.optional];
  const location = findHeader(text, columnNames);
  const [header, ...bodyRows] = location
    ? splitRows(text, location.delimiter).slice(location.rowIndex)
    : [];
  if (!header || header.hasQuoteError) {
    const message =
      `expected a header with the columns ${columns.required.join(', ')}, ` +
      'separated by commas, semicolons or tabs';
    throw new InvalidFileError([{ line: header?.line ?? 1, message }]);
  }

  const columnIndexes = getColumnIndexes(header, columns);
  const dataRows = bodyRows.filter((row) => isDataRow(row, header));
  if (dataRows.length === 0) {
    throw new InvalidFileError([{ line: header.line, message: 'no rows follow the header' }]);
  }

  const ignoredColumns = header.cells.filter((cell) => cell && !matchColumn(cell, columnNames));
  const table: Table = { rows: [], problems: [], ignoredColumns };
  for (const row of dataRows) {
    const message = findRowProblem(row, header);
    if (message) {
      table.problems.push({ line: row.line, message });
    } else {
      const entries = columnIndexes.map(([column, index]) => [column, row.cells[index] ?? '']);
      table.rows.push({ line: row.line, cells: Object.fromEntries(entries) });
    }
  }
  return table;
}
