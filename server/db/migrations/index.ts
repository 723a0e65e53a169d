import type { Migration } from 'kysely';

import { clinicsMigration } from './001-clinics';
import { recordsMigration } from './002-records';
import { syncMigration } from './003-sync';
import { accessMigration } from './004-access';
import { diagnosesMigration } from './005-diagnoses';
import { passwordCodesMigration } from './006-password-codes';

/** Migrations run in the order of their names. Never edit or rename a released one. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-clinics': clinicsMigration,
  '002-records': recordsMigration,
  '003-sync': syncMigration,
  '004-access': accessMigration,
  '005-diagnoses': diagnosesMigration,
  '006-password-codes': passwordCodesMigration,
};
