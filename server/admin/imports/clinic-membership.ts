import type { Queryable } from '../../db/database';
import { idCellSchema } from '../csv/cells';
import type { FileProblem } from '../csv/file-problems';
import type { TableRow } from '../csv/parse-table';
import type { ImportRow } from './importer';

export async function selectClinicIds(database: Queryable): Promise<string[]> {
  const clinics = await database.selectFrom('clinics').select('id').execute();
  return clinics.map((clinic) => clinic.id);
}

/** Reads cells and not records, so that it also checks the rows that have other errors. */
export async function findUnknownClinics(
  database: Queryable,
  rows: TableRow[],
): Promise<FileProblem[]> {
  const clinicIds = new Set(await selectClinicIds(database));
  return rows.flatMap(({ line, cells }) => {
    const clinicId = cells.clinicId && idCellSchema.safeParse(cells.clinicId).data;
    if (!clinicId || clinicIds.has(clinicId)) return [];
    const message = `no clinic has the id "${clinicId}". Import the clinic first.`;
    return { line, column: 'clinicId', message };
  });
}

export function findClinicChanges(
  rows: ImportRow<{ id: string; clinicId: string }>[],
  advice: string,
): FileProblem[] {
  return rows.flatMap(({ line, record, storedRecord }) => {
    if (!storedRecord || storedRecord.clinicId === record.clinicId) return [];
    const message = `"${record.id}" belongs to clinic "${storedRecord.clinicId}". ${advice}`;
    return { line, column: 'clinicId', message };
  });
}
