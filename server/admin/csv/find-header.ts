import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_ROW_INDEX = 50;

export interface HeaderLocation {
  delimiter: string;
  rowIndex: number;
}

function foldColumnName(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** The column that a header cell names: `Clinic ID` and `clinic_id` both name `clinicId`. */
export function matchColumn(headerCell: string, columns: string[]): string | undefined {
  return columns.find((column) => foldColumnName(column) === foldColumnName(headerCell));
}

/**
 * Finds the row and the delimiter that yield the most of `columns`. Papa Parse's own delimiter
 * detection counts cells, so title rows and lists inside a cell mislead it.
 */
export function findHeader(text: string, columns: string[]): HeaderLocation | undefined {
  let bestLocation: HeaderLocation | undefined;
  let bestMatchCount = 0;
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_INDEX + 1 });
    for (const [rowIndex, cells] of data.entries()) {
      const matchCount = cells.filter((cell) => matchColumn(cell, columns)).length;
      if (matchCount > bestMatchCount) {
        bestLocation = { delimiter, rowIndex };
        bestMatchCount = matchCount;
      }
    }
  }
  return bestLocation;
}
