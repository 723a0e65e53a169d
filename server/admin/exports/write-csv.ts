import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import Papa from 'papaparse';

// Without it, Excel reads the file in the system's code page and garbles Bangla.
const BYTE_ORDER_MARK = '\uFEFF';
const ROWS_PER_WRITE = 1000;
// Text that a spreadsheet would run as a formula, or damage by reading it as a number: an id with
// a leading zero or over 11 digits, or an ICD-11 code such as 1E90.
const UNSAFE_TEXT = /^\s*[=+\-@]|^[\t\r]|^(0\d+|\d{12,}|\d+E\d+)$/i;

function formatRows(rows: unknown[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: UNSAFE_TEXT })}\r\n`;
}

/** Streams `rows` as CSV that Excel opens correctly. Leaves `output` open. */
export async function writeCsv<Row>(
  output: Writable,
  columns: readonly (keyof Row)[],
  rows: AsyncIterable<Row>,
): Promise<void> {
  async function* generateChunks(): AsyncGenerator<string> {
    yield BYTE_ORDER_MARK + formatRows([[...columns]]);
    const bufferedRows: unknown[][] = [];
    for await (const row of rows) {
      bufferedRows.push(columns.map((column) => row[column]));
      if (bufferedRows.length === ROWS_PER_WRITE) yield formatRows(bufferedRows.splice(0));
    }
    if (bufferedRows.length > 0) yield formatRows(bufferedRows);
  }
  await pipeline(generateChunks, output, { end: false });
}
