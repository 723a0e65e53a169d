import { foldForSearch, type CalendarMonth } from '@shanko/domain';

import type { Queryable } from '../../db/database';
import { EVERY_ROW, isAnyOf, type Condition } from '../../db/expressions';
import { CommandError } from '../command-error';

export const CURSOR_FETCH_SIZE = 1000;

export interface ExportFilter {
  month: CalendarMonth;
  upazila?: string;
}

/** A condition on `clinics`. An unknown name is an error, since an empty export would mislead. */
export async function buildUpazilaCondition(
  database: Queryable,
  upazila: string | undefined,
): Promise<Condition> {
  if (upazila === undefined) return EVERY_ROW;
  const rows = await database.selectFrom('clinics').select('upazila').distinct().execute();
  const spellings = rows
    .map((row) => row.upazila)
    .filter((spelling) => foldForSearch(spelling) === foldForSearch(upazila));
  if (spellings.length === 0) {
    throw new CommandError(
      `No clinic is in upazila "${upazila}". Spell it as the clinics file does.`,
    );
  }
  return isAnyOf('clinics.upazila', spellings);
}
