import type { Clinic, Colleague, Mhv } from '@shanko/domain';
import { sql } from 'kysely';

import type { LocalDatabase } from '../../lib/database/schema';
import { selectLists } from '../../lib/database/select-lists';

/** The clinic and its people: a few rows that almost every screen names. */
export interface Directory {
  clinic: Clinic;
  /** Active and inactive, by name. */
  mhvs: Mhv[];
  /** Current and former providers. */
  providers: Colleague[];
}

type DirectoryLists = Omit<Directory, 'clinic'> & { clinics: Clinic[] };

export async function loadDirectory(database: LocalDatabase): Promise<Directory> {
  const {
    clinics: [clinic],
    ...people
  } = await selectLists<DirectoryLists>(database, {
    clinics: sql`select data from clinics`,
    mhvs: sql`select data from mhvs order by name`,
    providers: sql`select data from providers`,
  });
  if (!clinic) throw new Error('The clinics table is empty.');
  return { clinic, ...people };
}
