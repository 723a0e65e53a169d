import type { Clinic, Colleague, Mhv } from '@shanko/domain';

import { decodeJson, decodeRows } from '../../lib/database/json';
import type { LocalDatabase } from '../../lib/database/schema';

/** The clinic and its people: a few rows that almost every screen names. */
export interface Directory {
  clinic: Clinic;
  /** Active and inactive, by name. */
  mhvs: Mhv[];
  /** Current and former providers. */
  providers: Colleague[];
}

export async function loadDirectory(database: LocalDatabase): Promise<Directory> {
  const clinicRow = await database.selectFrom('clinics').select('data').executeTakeFirstOrThrow();
  return {
    clinic: decodeJson(clinicRow.data),
    mhvs: decodeRows(await database.selectFrom('mhvs').select('data').orderBy('name').execute()),
    providers: decodeRows(await database.selectFrom('providers').select('data').execute()),
  };
}
